import type { ActivityType } from '@charity/rules/contract/activities';
import { create } from 'zustand';
import { isInBackground, onForeground } from '../services/foreground';
import { currentTracker, onTrackerChange, trackerState } from '../services/recording/currentTracker';
import type { Training } from '../services/recording/journal';
import type { SaveEdit } from '../services/recording/recording';
import { playSimulatedRun } from '../services/recording/simulate';

/** It changes with every fix, so select only what a component draws. */
export const useRecordingStore = create(trackerState);

// Android holds back every redraw made while the phone is locked, and would play a whole run's on unlocking.
function show(): void {
  if (!isInBackground()) useRecordingStore.setState(trackerState());
}
onTrackerChange(show);
onForeground(show);

/** Null unless an activity is finished and waits to be saved. */
export const useFinishedRecording = () => useRecordingStore(({ recording }) => recording?.finished ?? null);

export const reloadRecording = () => currentTracker().load();
export const startRecording = (type: ActivityType, training?: Training) =>
  currentTracker().start(type, training);
export const simulateRecording = () => playSimulatedRun(currentTracker());
export const pauseRecording = () => currentTracker().pause();
export const resumeRecording = () => currentTracker().resume();
export const finishRecording = () => currentTracker().finish();
/** Queues the upload, and only then clears the recording. */
export const saveRecording = (edit: SaveEdit) => currentTracker().save(edit);
export const discardRecording = () => currentTracker().discard();
