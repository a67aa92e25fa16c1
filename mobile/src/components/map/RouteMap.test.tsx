import { setTelemetryEnabled } from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n/i18n';
import { RouteMap } from './RouteMap';

jest.mock('../../config/map', () => ({ MAPBOX_TOKEN: 'pk.test' }));

const at = (lat, lon) => ({ lat, lon });
const SEGMENTS = [
  [at(48, 2), at(48.01, 2)],
  [at(48.02, 2), at(48.02, 2.03)],
];
const map = () => screen.UNSAFE_queryByType('MapboxMapView');
const camera = () => screen.UNSAFE_getByType('MapboxCamera').props;
const outline = () => screen.queryByLabelText('Route outline');

it('frames the route, joins no segments, keeps the credits and sends no telemetry', () => {
  render(<RouteMap segments={SEGMENTS} />);
  const [route] = screen.UNSAFE_getAllByType('MapboxShapeSource');
  expect(route.props.shape.coordinates.map((line) => line.length)).toEqual([2, 2]);
  expect(camera().bounds).toEqual({ sw: [2, 48], ne: [2.03, 48.02] });
  expect(map().props).not.toHaveProperty('attributionEnabled');
  expect(map().props).not.toHaveProperty('logoEnabled');
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('keeps the whole route in view while a part of it is shown', () => {
  render(<RouteMap segments={SEGMENTS.slice(0, 1)} behind={SEGMENTS} />);
  expect(camera().bounds).toEqual({ sw: [2, 48], ne: [2.03, 48.02] });
});

it('follows the runner of a live route', () => {
  render(<RouteMap segments={SEGMENTS} runner={at(48.5, 2.5)} />);
  expect(camera().centerCoordinate).toEqual([2.5, 48.5]);
});

it('shows the outline for as long as the map does not load', () => {
  render(<RouteMap segments={SEGMENTS} />);
  fireEvent(map(), 'mapLoadingError', { error: 'Failed to load style' });
  fireEvent(outline(), 'layout', { nativeEvent: { layout: { width: 300, height: 200 } } });
  expect(screen.getByTestId('route-line').props.d.match(/M/g)).toHaveLength(2);
});

it('keeps the map when a tile fails, before it has loaded or after', () => {
  render(<RouteMap segments={SEGMENTS} />);
  const failTile = () => fireEvent(map(), 'mapLoadingError', { error: 'Failed to load tile' });
  failTile();
  fireEvent(map(), 'didFinishLoadingMap');
  failTile();
  expect(map()).not.toBeNull();
  expect(outline()).toBeNull();
});
