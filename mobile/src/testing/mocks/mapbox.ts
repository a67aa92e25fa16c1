// The real package throws on import without its native code. Host components keep their props for tests to read.
export const MapView = 'MapboxMapView';
export const Camera = 'MapboxCamera';
export const ShapeSource = 'MapboxShapeSource';
export const LineLayer = 'MapboxLineLayer';
export const CircleLayer = 'MapboxCircleLayer';
export const StyleURL = {
  Light: 'mapbox://styles/mapbox/light-v10',
  Dark: 'mapbox://styles/mapbox/dark-v10',
};
export const setAccessToken = jest.fn(async (token) => token);
export const setTelemetryEnabled = jest.fn();
