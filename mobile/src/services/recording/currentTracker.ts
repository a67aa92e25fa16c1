import { activityTitle } from '@charity/rules/contract/activities';
import { createStore } from 'zustand/vanilla';
import { currentAccountId, onAccountChange } from '../session';
import { deliverQueue } from '../sync/deliverQueue';
import type { Header } from './header';
import { stopUpdates } from './locationSource';
import { Tracker, type TrackerState } from './tracker';

const LOADING: TrackerState = { status: 'loading', recording: null };
let tracker: Tracker | null = null;

/** Hears every change of the recording, also with the phone locked and no screen mounted. */
export const trackerStore = createStore(() => LOADING);

const publish = () => trackerStore.setState(tracker?.state ?? LOADING);

/** Null in a process that has not opened the recording yet. */
export const openTracker = () => tracker;

/** The screens and the background task share one tracker, whichever of them asks first. */
export function trackerOf(accountId: string): Tracker {
  if (tracker?.accountId !== accountId) {
    tracker = new Tracker(accountId, publish);
    void tracker.load();
    publish();
  }
  return tracker;
}

export function currentTracker(): Tracker {
  const accountId = currentAccountId();
  if (accountId === null) throw new Error('Recording needs a signed-in account.');
  return trackerOf(accountId);
}

/** Keeps a note with the recording, through any kill. It needs no session. */
export async function noteRecording(note: Pick<Header, 'cues' | 'askedInVehicleAt'>): Promise<void> {
  await tracker?.amend(note);
}

/** Finishes and saves the recording with no screen, then tries to send it. False if there is none. */
export async function rescueRecording(): Promise<boolean> {
  const rescuer = tracker;
  if (!rescuer?.state.recording) return false;
  const { title, type } = rescuer.state.recording.header;
  await rescuer.finish();
  await rescuer.save({ type, title: activityTitle.safeParse(title).data ?? '' });
  deliverQueue(rescuer.accountId).catch((error: unknown) =>
    console.warn('The activity waits to be sent', error),
  );
  return true;
}

onAccountChange((accountId) => {
  if (tracker && tracker.accountId !== accountId) {
    tracker.close();
    tracker = null;
    stopUpdates().catch((error: unknown) => console.warn('Location updates did not stop', error));
    publish();
  }
  if (accountId !== null) trackerOf(accountId);
});
