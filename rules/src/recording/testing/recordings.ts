import type { ActivityType } from '../../contract/activities';
import { finishedRecording, type FinishedRecording } from '../finish';
import type { Entry, Fix, Mark } from '../fix';
import { Recorder } from '../recorder';
import { measureTrack } from '../replay';
import { COURSE_START } from './courses';

export const at = (seconds: number) => COURSE_START + 1000 * seconds;
export const press = (mark: Mark['mark'], seconds: number): Mark => ({ mark, t: at(seconds) });

export function fed(entries: readonly Entry[], type: ActivityType = 'run'): Recorder {
  const recorder = new Recorder(type, COURSE_START);
  for (const entry of entries) recorder.add(entry);
  return recorder;
}

export function finish(fixes: readonly Fix[], type: ActivityType = 'run'): FinishedRecording {
  const totals = measureTrack(type, fixes);
  if (!totals) throw new Error('The course has no usable fix.');
  return finishedRecording({ id: '6f1c1b9e-3a52-4c0e-9d55-0d6a2f6f7a10', type, timeZone: 'UTC' }, totals);
}

export const percentOff = (value: number, truth: number) => 100 * Math.abs(value / truth - 1);
