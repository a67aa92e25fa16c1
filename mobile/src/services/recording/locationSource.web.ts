import type { Fix } from '@charity/rules/recording/fix';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { fixOf, type LocationAccess } from './locationFix';

// expo-location's web watch never asks for high accuracy and drops errors, so the browser is called directly.
const PRECISE = { enableHighAccuracy: true, maximumAge: 0 };
const PERMISSION_DENIED = 1;
const STILL_POLL_MS = 5000;

let refused = false;
let stopRecordingWatch: (() => void) | undefined;

/** Any other error is a missing signal, which the screen shows once the fixes stop. */
function noteRefusal({ code }: GeolocationPositionError): void {
  refused = code === PERMISSION_DENIED;
}

function watch(onFix: (fix: Fix) => void): () => void {
  const id = navigator.geolocation.watchPosition((position) => onFix(fixOf(position)), noteRefusal, PRECISE);
  return () => navigator.geolocation.clearWatch(id);
}

/** A browser asks by itself when a watch starts, so `ask` only forgets its last answer. */
export async function locationAccess(ask: boolean): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (ask || state === 'granted') refused = false;
  return refused || state === 'denied' ? 'denied' : 'granted';
}

export const openLocationSettings = null;

export function watchSignal(onFix: (fix: Fix) => void): Promise<() => void> {
  // A watch stays silent while the device is still, and its last fix would soon be too old to start on.
  const poll = setInterval(
    () =>
      navigator.geolocation.getCurrentPosition((position) => onFix(fixOf(position)), noteRefusal, PRECISE),
    STILL_POLL_MS,
  );
  const stop = watch(onFix);
  return Promise.resolve(() => {
    clearInterval(poll);
    stop();
  });
}

const warnOfSleep = (error: unknown) => console.warn('The screen lock could not be changed', error);

/** A browser stops locating when the screen sleeps, and drops the lock whenever the page is hidden. */
function keepScreenOn(): void {
  if (document.visibilityState === 'visible') activateKeepAwakeAsync().catch(warnOfSleep);
}

export function startUpdates(onFixes: (fixes: Fix[]) => void): Promise<void> {
  keepScreenOn();
  stopRecordingWatch?.();
  stopRecordingWatch = watch((fix) => onFixes([fix]));
  document.addEventListener('visibilitychange', keepScreenOn);
  return Promise.resolve();
}

export async function stopUpdates(): Promise<void> {
  if (!stopRecordingWatch) return;
  stopRecordingWatch();
  stopRecordingWatch = undefined;
  document.removeEventListener('visibilitychange', keepScreenOn);
  await deactivateKeepAwake().catch(warnOfSleep);
}
