import { course, COURSE_START } from '@charity/rules/recording/testing/courses';
import '../services/recording/locationTask';
import { startSession } from '../services/session';
import { moveApp } from '../testing/appState';
import { deliver } from '../testing/mocks/location';
import { startRecording, useRecordingStore } from './recordingStore';

it('tells the screens nothing while the phone is locked, and everything on unlocking', async () => {
  await startSession('runner', 'token');
  jest.spyOn(Date, 'now').mockReturnValue(COURSE_START - 3000);
  await startRecording('run');
  const redraw = jest.fn();
  useRecordingStore.subscribe(redraw);

  moveApp('background');
  await deliver(course([400, 0, 2.5]));
  expect(redraw).not.toHaveBeenCalled();

  moveApp('active');
  expect(useRecordingStore.getState().recording.reading.distanceM).toBe(1000);
});
