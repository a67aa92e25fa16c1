import { tasks } from './taskManager';

export const { LocationAccuracy: Accuracy, LocationActivityType: ActivityType } = jest.requireActual(
  'expo-location/src/Location.types',
);

export const PermissionStatus = { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' };

const fresh = () => ({
  servicesEnabled: true,
  permission: { granted: true, status: 'granted', canAskAgain: true },
  /** The options of each running background task, by name. */
  updates: new Map(),
  watchers: new Set(),
  requestCount: 0,
  /** Android's "Location Accuracy" setting, which the runner declines to switch on. */
  networkLocation: true,
  /** What a one-off request finds. */
  fix: null,
});

/** The phone's location system, for tests to set and inspect. */
export const gps = fresh();
export const resetGps = () => void Object.assign(gps, fresh());

export const locationOf = ({
  t,
  lat,
  lon,
  accuracyM = 5,
  altitudeM = null,
  speedMps = null,
  mocked = undefined,
}) => ({
  timestamp: t,
  mocked,
  coords: {
    latitude: lat,
    longitude: lon,
    accuracy: accuracyM,
    altitude: altitudeM,
    altitudeAccuracy: null,
    speed: speedMps,
  },
});

/** Hands fixes to whatever is listening, as the system would. */
export async function deliver(fixes) {
  const locations = fixes.map(locationOf);
  for (const watcher of gps.watchers) locations.forEach((location) => watcher(location));
  for (const name of gps.updates.keys()) await tasks.get(name)({ data: { locations }, error: null });
}

export const hasServicesEnabledAsync = async () => gps.servicesEnabled;
export const getForegroundPermissionsAsync = async () => gps.permission;
export const hasStartedLocationUpdatesAsync = async (name) => gps.updates.has(name);
export const getLastKnownPositionAsync = async () => gps.fix && locationOf(gps.fix);

export async function requestForegroundPermissionsAsync() {
  gps.requestCount++;
  return gps.permission;
}

export async function getCurrentPositionAsync() {
  if (!gps.fix) throw new Error('Current location is unavailable');
  return locationOf(gps.fix);
}

export async function watchPositionAsync({ mayShowUserSettingsDialog = true }, watcher) {
  if (mayShowUserSettingsDialog && !gps.networkLocation) throw new Error('Unsatisfied device settings');
  gps.watchers.add(watcher);
  return { remove: () => gps.watchers.delete(watcher) };
}

export async function startLocationUpdatesAsync(name, options) {
  if (!gps.permission.granted) throw new Error('Not authorized to use location services');
  gps.updates.set(name, options);
}

export async function stopLocationUpdatesAsync(name) {
  if (!gps.updates.delete(name)) throw new Error(`Task '${name}' not found`);
}
