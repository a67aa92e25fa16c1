import type { Fix } from '@charity/rules/recording/fix';
import { currentAccountId, onAccountChange, readStoredAccountId } from '../session';
import { stopUpdates } from './locationSource';
import { Tracker, type TrackerState } from './tracker';

const listeners = new Set<() => void>();
let tracker: Tracker | null = null;

export function trackerState(): TrackerState {
  return tracker?.state ?? { status: 'loading', recording: null };
}

export function onTrackerChange(listener: () => void): void {
  listeners.add(listener);
}

function announce(): void {
  for (const listener of listeners) listener();
}

/** The screens and the background task share one tracker, whichever of them asks first. */
function trackerOf(accountId: string): Tracker {
  if (tracker?.accountId !== accountId) {
    tracker = new Tracker(accountId, announce);
    void tracker.load();
    announce();
  }
  return tracker;
}

export function currentTracker(): Tracker {
  const accountId = currentAccountId();
  if (accountId === null) throw new Error('Recording needs a signed-in account.');
  return trackerOf(accountId);
}

/** For the background task, which may run before any launch has restored the session. */
export async function receiveFixes(fixes: readonly Fix[], unattended: boolean): Promise<void> {
  const accountId = tracker?.accountId ?? (await readStoredAccountId());
  await (accountId === null ? stopUpdates() : trackerOf(accountId).receive(fixes, unattended));
}

onAccountChange((accountId) => {
  if (tracker && tracker.accountId !== accountId) {
    tracker.close();
    tracker = null;
    stopUpdates().catch((error: unknown) => console.warn('Location updates did not stop', error));
    announce();
  }
  if (accountId !== null) trackerOf(accountId);
});
