import type { RecordingLock } from './recordingLock';

/** Tabs share storage, so a second one could overwrite or discard a run under way. Closing a tab frees its lock. */
export function recordingLock(accountId: string): RecordingLock {
  const name = `recording/${accountId}`;
  let letGo: (() => void) | null = null;
  return {
    claim: () =>
      new Promise((resolve, reject) => {
        // A page on plain HTTP has no locks, and no location to record either.
        if (letGo || !isSecureContext) return resolve(true);
        navigator.locks
          .request(name, { ifAvailable: true }, (lock) => {
            resolve(lock !== null);
            return lock && new Promise<void>((release) => (letGo = release));
          })
          .catch(reject);
      }),
    release() {
      letGo?.();
      letGo = null;
    },
    whenFree: () => navigator.locks.request(name, () => undefined),
  };
}
