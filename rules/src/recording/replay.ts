import type { ActivityType } from '../contract/activities';
import { asStored } from './codec';
import { type Entry, type Fix, isUsable } from './fix';
import { Recorder } from './recorder';
import type { Totals } from './totals';

/** Measures a stored recording, under the type that it was started with or any other. */
export function measureEntries(type: ActivityType, startedAt: number, entries: readonly Entry[]): Totals {
  const recorder = new Recorder(type, startedAt);
  for (const entry of entries) recorder.add(entry);
  return recorder.totals;
}

/** Measures a whole track as the app would, had it been started at the first fix and finished at the last. */
export function measureTrack(type: ActivityType, fixes: readonly Fix[]): Totals | null {
  const usable = fixes.map(asStored).filter(isUsable);
  const [first] = usable;
  if (!first) return null;
  return measureEntries(type, first.t, [...usable, { mark: 'finish', t: (usable.at(-1) ?? first).t }]);
}
