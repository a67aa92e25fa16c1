import type { Prayer } from './convention';

/** A stretch of time that reminders keep out of. All three times are instants. */
export interface PrayerWindow {
  name: Prayer | 'jumuah' | 'tarawih';
  /** When the prayer begins. Tarawih counts from Isha. */
  at: number;
  start: number;
  end: number;
}

export interface Move {
  at: number;
  /** The windows that pushed it, in the order it met them. */
  movedBy: PrayerWindow[];
}

/** Edges are free: a run may start as one window ends and finish as the next begins. */
export const overlaps = (at: number, runMs: number, { start, end }: PrayerWindow) =>
  at < end && at + runMs > start;

/** The first time from `wanted` on at which a run of `runMs` meets no window. */
export function moveLater(wanted: number, runMs: number, windows: PrayerWindow[]): Move {
  const move: Move = { at: wanted, movedBy: [] };
  for (const window of windows
    .filter(({ end }) => end > wanted)
    .sort((a, b) => a.start - b.start || a.end - b.end)) {
    // The chosen time counts as inside on a window's first minute; a time already moved stops at a join.
    const onFirstMinute = move.at === wanted && wanted === window.start && wanted < window.end;
    if (onFirstMinute || overlaps(move.at, runMs, window)) {
      move.at = window.end;
      move.movedBy.push(window);
    }
  }
  return move;
}

/** The last time up to `wanted` at which a run of `runMs` meets no window. */
export function moveEarlier(wanted: number, runMs: number, windows: PrayerWindow[]): Move {
  const move: Move = { at: wanted, movedBy: [] };
  for (const window of [...windows].sort((a, b) => b.end - a.end || b.start - a.start)) {
    if (overlaps(move.at, runMs, window)) {
      move.at = window.start - runMs;
      move.movedBy.push(window);
    }
  }
  return move;
}
