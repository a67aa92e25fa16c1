import { instantAt, type Day, type Zone } from '../clock';
import { windowsOfDays, type Timetable } from './timetable';
import { moveEarlier, moveLater, overlaps, type Move, type PrayerWindow } from './windows';

export interface Slot extends Move {
  /** The prayer that the usual run would reach, on a day with no room for all of it. */
  cutShortBy?: PrayerWindow;
}

export interface WantedRun {
  day: Day;
  wanted: number;
  runMs: number;
  /** The bounds on its start that a tie to a prayer sets. */
  notBefore?: number;
  notAfter?: number;
}

/** A run is never moved to start before the first of these, start after the second, or end after the third. */
const [NIGHT_ENDS, LAST_START, LAST_FINISH] = ['05:00', '22:00', '23:00'];

/** A day's windows reach no further than the noons either side, so only the days around the move are computed. */
function endOfWindow({ day, wanted }: WantedRun, timetable: Timetable): Move {
  const first = wanted < timetable(day).times.dhuhr ? day - 1 : day;
  for (let last = first + 1; ; last++) {
    const move = moveLater(wanted, 0, windowsOfDays(timetable, first, last));
    if (move.at <= timetable(last).times.dhuhr) return move;
  }
}

/** Keeps the reminder itself out of the windows, and notes a prayer that the run would reach. */
export function freeStart(run: WantedRun, timetable: Timetable): Slot {
  const move = endOfWindow(run, timetable);
  if (run.runMs === 0) return move;
  const [cutShortBy] = windowsOfDays(timetable, run.day - 1, run.day + 1)
    .filter((window) => overlaps(move.at, run.runMs, window))
    .sort((a, b) => a.start - b.start);
  return { ...move, cutShortBy };
}

/** The nearest start, earlier or later, at which the whole run meets no window and is no further into the night. */
export function freeSlot(run: WantedRun, timetable: Timetable, zone: Zone): Slot {
  const { day, wanted, runMs, notBefore = -Infinity, notAfter = Infinity } = run;
  if (runMs === 0) return freeStart(run, timetable);
  const windows = windowsOfDays(timetable, day - 1, day + 1);
  const later = moveLater(wanted, runMs, windows);
  if (later.at === wanted) return later;

  const on = (time: string) => instantAt(day, time, zone);
  const earliest = Math.max(notBefore, Math.min(wanted, on(NIGHT_ENDS)));
  const latest = Math.min(notAfter, Math.max(wanted, Math.min(on(LAST_START), on(LAST_FINISH) - runMs)));
  const [nearest] = [later, moveEarlier(wanted, runMs, windows)]
    .filter(({ at }) => earliest <= at && at <= latest)
    .sort((a, b) => Math.abs(a.at - wanted) - Math.abs(b.at - wanted));
  return nearest ?? freeStart(run, timetable);
}
