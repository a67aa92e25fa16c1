/** A public Mapbox token, set when the phone app is built. Without one, routes are drawn as plain outlines. */
export const MAPBOX_TOKEN = String(process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '');
