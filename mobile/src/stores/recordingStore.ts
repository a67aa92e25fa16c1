import type { ActivityType } from '@charity/rules/contract/activities';
import type { Training } from '@charity/rules/cues/training';
import type { Fix } from '@charity/rules/recording/fix';
import { create } from 'zustand';
import { isInBackground, onForeground } from '../services/foreground';
import { currentTracker, trackerStore } from '../services/recording/currentTracker';
import type { RecordingEdit } from '../services/recording/header';
import { askToNotify } from '../services/recording/notifications';
import type { SaveEdit } from '../services/recording/recording';
import { playSimulatedRun } from '../services/recording/simulate';

/** It changes with every fix, so select only what a component draws. */
export const useRecordingStore = create(() => trackerStore.getState());

// Android holds back every redraw made while the phone is locked, and would play a whole run's on unlocking.
function show(): void {
  if (!isInBackground()) useRecordingStore.setState(trackerStore.getState());
}
trackerStore.subscribe(show);
onForeground(show);

/** Null unless an activity is finished and waits to be saved. */
export const useFinishedRecording = () => useRecordingStore(({ recording }) => recording?.finished ?? null);

export async function startRecording(type: ActivityType, training?: Training, here?: Fix): Promise<void> {
  await currentTracker().start(type, training, here);
  // Only now: Android starts no location service while its permission dialog covers the app.
  askToNotify().catch((error: unknown) => console.warn('Notifications are unavailable', error));
}

export const reloadRecording = () => currentTracker().load();
export const simulateRecording = (training?: Training) => playSimulatedRun(currentTracker(), training);
export const pauseRecording = () => currentTracker().pause();
/** Also the way back into the run after Finish. */
export const resumeRecording = () => currentTracker().resume();
export const finishRecording = () => currentTracker().finish();
export const editRecording = (edit: RecordingEdit) => void currentTracker().amend(edit);
/** Queues the upload, and only then clears the recording. */
export const saveRecording = (edit: SaveEdit) => currentTracker().save(edit);
export const discardRecording = () => currentTracker().discard();
