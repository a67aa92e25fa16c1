import type { Position } from '../route';

/** One reading of the location source. `t` is in milliseconds since 1970. */
export interface Fix extends Position {
  t: number;
  accuracyM?: number;
  altitudeM?: number;
}

/** `interrupt` stands where the app died: like a pause, but no time is counted up to it. */
export const MARKS = ['pause', 'resume', 'interrupt', 'finish'] as const;
export interface Mark {
  mark: (typeof MARKS)[number];
  t: number;
}

/** A recording is a list of these; everything else is computed from it. */
export type Entry = Fix | Mark;

export const MAX_ACCURACY_M = 30;

/** A fix older than this no longer says where the runner is. */
export const FIX_LIFETIME_MS = 10_000;

/** Whether a reading has a time and a place on Earth, and is accurate enough to measure with. */
export function isUsable({ t, lat, lon, accuracyM = 0 }: Fix): boolean {
  const placed = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && [t, lat, lon].every(Number.isFinite);
  // iOS marks an invalid position with a negative accuracy.
  return placed && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

export const secondsBetween = (from: Fix, to: Fix) => (to.t - from.t) / 1000;
