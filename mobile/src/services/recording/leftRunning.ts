import { LONG_STILL_MS } from '@charity/rules/recording/live';
import { Mutex } from 'async-mutex';
import { noteRecording, trackerStore } from './currentTracker';
import { clearNotifications, notify } from './notifications';
import type { RecordingSnapshot } from './recording';

/*
 * Asks a runner who has stopped whether the activity is over. The question is always scheduled, and put off for as
 * long as the runner moves, so it comes with no fix, no timer and even no living app.
 */
const PUT_OFF_EVERY_MS = 60_000;
/** iOS refuses a time that has passed by the moment it is scheduled. */
const LEAD_MS = 2000;

const posting = new Mutex();
/** Null when nothing is scheduled, and undefined until this process knows. */
let dueAt: number | null | undefined;

function post(change: () => Promise<void>): void {
  posting.runExclusive(change).catch((error: unknown) => console.warn('No recording notification', error));
}

function askOnceStill({ reading }: RecordingSnapshot): void {
  const at = PUT_OFF_EVERY_MS * Math.ceil((reading.movedAt + LONG_STILL_MS) / PUT_OFF_EVERY_MS);
  if (at === dueAt) return;
  dueAt = at;
  if (at > Date.now() + LEAD_MS) post(() => notify('still', at));
}

/** Once a journey, however many stops it has. */
function askInVehicle({ header: { askedInVehicleAt = 0 }, reading }: RecordingSnapshot): void {
  const now = Date.now();
  if (reading.phase !== 'recording' || !reading.inVehicle) return;
  if (reading.movedAt < askedInVehicleAt || now - askedInVehicleAt < LONG_STILL_MS) return;
  void noteRecording({ askedInVehicleAt: now });
  post(() => notify('vehicle'));
}

trackerStore.subscribe(({ status, recording }, before) => {
  if (status === 'loading' && !before.recording) return;
  if (recording && !recording.finished && !recording.header.simulated) {
    askOnceStill(recording);
    askInVehicle(recording);
  } else if (dueAt !== null) {
    dueAt = null;
    post(clearNotifications);
  }
});

export const questionsPosted = () => posting.waitForUnlock();
