import { COURSE_START } from '@charity/rules/recording/testing/courses';
import { rows } from '../../../testing/mocks/androidStorage';
import { resetGps } from '../../../testing/mocks/location';
import { Tracker } from '../tracker';

export const EDIT = { title: 'Morning', type: 'run' };
export const clock = { nowMs: COURSE_START };

beforeEach(() => {
  resetGps();
  jest.spyOn(Date, 'now').mockImplementation(() => clock.nowMs);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

/** A new process: it knows only what storage holds. */
export async function launch(accountId = 'runner') {
  const tracker = new Tracker(accountId, () => {});
  await tracker.load();
  return tracker;
}

export async function started({ type = 'run', accountId = 'runner' } = {}) {
  const tracker = await launch(accountId);
  clock.nowMs = COURSE_START - 3000;
  await tracker.start(type);
  return tracker;
}

export async function play(tracker, fixes) {
  clock.nowMs = fixes.at(-1).t;
  await tracker.receive(fixes);
}

export const recordingRows = () => [...rows].filter(([key]) => key.includes('/recording/'));
