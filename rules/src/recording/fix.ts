import { offsetBetween, type Position, shifted } from '../route';

/** One reading of the location source. Times are in milliseconds since 1970. */
export interface Fix extends Position {
  /** By the receiver's clock, which need not agree with the phone's. */
  t: number;
  accuracyM?: number;
  altitudeM?: number;
  /** The receiver's own speed, as it gave it: phones with none report 0 or -1. */
  speedMps?: number;
  /** The phone's clock when the app got it. Without it, the two clocks are taken to be one. */
  receivedAt?: number;
  /** Made up by another app. */
  mocked?: boolean;
}

/** `interrupt` stands where the app died: like a pause, but no time is counted up to it. */
export const MARKS = ['pause', 'resume', 'interrupt', 'finish'] as const;
export interface Mark {
  mark: (typeof MARKS)[number];
  /** By the phone's clock. */
  t: number;
}

/** A recording is a list of these; everything else is computed from it. */
export type Entry = Fix | Mark;

export const MAX_ACCURACY_M = 30;

/** A fix older than this no longer says where the runner is. */
export const FIX_LIFETIME_MS = 10_000;

/** Longer without a fix is a gap in the signal. */
export const SIGNAL_GAP_SECONDS = 15;

/** How long after Pause or Finish a fix can still close a gap in the signal. */
export const CLOSING_FIX_WAIT_MS = 30_000;

/** Whether a reading is real, has a time and a place on Earth, and is accurate enough to measure with. */
export function isUsable({ t, lat, lon, accuracyM = 0, mocked }: Fix): boolean {
  const placed = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && [t, lat, lon].every(Number.isFinite);
  // iOS marks an invalid position with a negative accuracy.
  return placed && !mocked && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

export const arrivalOf = (fix: Fix) => fix.receivedAt ?? fix.t;

export const secondsBetween = (from: Fix, to: Fix) => (to.t - from.t) / 1000;

/** The place and time at a share of the straight way from one fix to another. */
export function between(from: Fix, to: Fix, share: number): Fix {
  const { eastM, northM } = offsetBetween(from, to);
  const place = shifted(from, { eastM: share * eastM, northM: share * northM });
  return { ...to, ...place, t: Math.round(from.t + share * (to.t - from.t)) };
}
