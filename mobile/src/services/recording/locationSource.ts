import type { Fix } from '@charity/rules/recording/fix';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { LIGHT } from '../../theme/palettes';
import { fixOf, type LocationAccess } from './locationFix';

export const LOCATION_TASK = 'record-activity';

/**
 * How long fixes are gathered while the screen is off. On Android each delivery is a job, and from Android 16
 * jobs are rationed even beside a foreground service. A kill loses what has been gathered, so it is kept short.
 */
export const BATCH_MS = Platform.OS === 'android' ? 10_000 : 0;

/** Android otherwise reports only after some metres of movement, which would look like a lost signal. */
const EVERY_SECOND = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

function accessOf({ granted, ios, android }: Location.LocationPermissionResponse): LocationAccess {
  if (!granted) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

/** `ask` lets the system show its permission dialog, if it still will. */
export async function locationAccess(ask: boolean): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const known = await Location.getForegroundPermissionsAsync();
  // Android pauses the app for each request, even one with nothing to ask.
  if (accessOf(known) === 'granted') return 'granted';
  // Not asked yet, because location was off when the screen opened.
  const unasked = known.status === Location.PermissionStatus.UNDETERMINED;
  return accessOf(ask || unasked ? await Location.requestForegroundPermissionsAsync() : known);
}

/** Null in a browser, which lets no page open its settings. */
export const openLocationSettings: ((access: LocationAccess) => Promise<void>) | null = (access) =>
  access === 'off' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();

/** Before Start, while the screen is open. Resolves to the function that stops it. */
export async function watchSignal(onFix: (fix: Fix) => void): Promise<() => void> {
  // Android would otherwise ask for Google's network location, and give no GPS fix to whoever says no.
  const options = { ...EVERY_SECOND, mayShowUserSettingsDialog: false };
  const watch = await Location.watchPositionAsync(options, (location) => onFix(fixOf(location)));
  return () => watch.remove();
}

/** On a phone the fixes go to the background task, not to `_onFixes`. */
export function startUpdates(_onFixes: (fixes: Fix[]) => void): Promise<void> {
  return Location.startLocationUpdatesAsync(LOCATION_TASK, {
    ...EVERY_SECOND,
    deferredUpdatesInterval: BATCH_MS,
    activityType: Location.ActivityType.Fitness,
    // On iOS this defaults to true, and updates paused in the background never start again.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    // With this service, Android needs no "all the time" permission.
    foregroundService: {
      notificationTitle: i18n.t('recording.service.title'),
      notificationBody: i18n.t('recording.service.body'),
      notificationColor: LIGHT.brand,
      killServiceOnDestroy: false,
    },
  });
}

export async function stopUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK))
    await Location.stopLocationUpdatesAsync(LOCATION_TASK);
}
