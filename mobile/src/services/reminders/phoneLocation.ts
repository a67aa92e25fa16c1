import type { Place } from '@charity/rules/prayer/settings';
import * as Location from 'expo-location';
import { phoneZoneName } from './phoneZone';

/** Short enough that a fix from before a flight is never taken for the present one. */
const MAX_AGE_MS = 15 * 60_000;
const GIVE_UP_MS = 20_000;

/** `ask` may prompt; `quietly` never does; `lastKnown` is all that a background task is allowed. */
export type Effort = 'ask' | 'quietly' | 'lastKnown';

/** About a kilometre: within seconds for prayer times, and no one's front door. */
const coarse = (degrees: number) => Math.round(degrees * 100) / 100;

async function currentFix(effort: Effort): Promise<Location.LocationObject | null> {
  if (effort === 'lastKnown') return Location.getLastKnownPositionAsync({ maxAge: MAX_AGE_MS });
  // `maximumAge` is for browsers, where Expo would otherwise accept a fix of any age.
  const options = {
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: effort === 'ask',
    maximumAge: MAX_AGE_MS,
  };
  let timer: ReturnType<typeof setTimeout> | undefined;
  const givenUp = new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), GIVE_UP_MS)));
  return Promise.race([Location.getCurrentPositionAsync(options), givenUp]).finally(() =>
    clearTimeout(timer),
  );
}

export async function locate(effort: Effort): Promise<Place | 'denied' | 'unavailable'> {
  try {
    const { status } = await (effort === 'ask'
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (status !== Location.PermissionStatus.GRANTED) return 'denied';
    const fix = await currentFix(effort);
    if (!fix) return 'unavailable';
    const { latitude, longitude } = fix.coords;
    return { source: 'gps', lat: coarse(latitude), lon: coarse(longitude), timeZone: phoneZoneName() };
  } catch (error) {
    // Location switched off, or no signal, comes as a rejection.
    console.warn('No location for prayer times', error);
    return 'unavailable';
  }
}
