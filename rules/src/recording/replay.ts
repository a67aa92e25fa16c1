import type { ActivityType } from '../contract/activities';
import { asStored } from './codec';
import { type Fix, isUsable } from './fix';
import { Recorder, type Totals } from './recorder';

/** Measures a whole track as the app would, had it been started at the first fix and finished at the last. */
export function measureTrack(type: ActivityType, fixes: readonly Fix[]): Totals | null {
  const usable = fixes.map(asStored).filter(isUsable);
  const [first] = usable;
  if (!first) return null;
  const recorder = new Recorder(type, first.t);
  for (const fix of usable) recorder.add(fix);
  recorder.add({ mark: 'finish', t: (usable.at(-1) ?? first).t });
  return recorder.totals;
}
