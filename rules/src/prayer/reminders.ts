import { MINUTE_MS } from '../zones';
import { dayAt, instantAt, weekdayOf, type Day, type Zone } from '../clock';
import { isRamadan } from './hijri';
import type { ReminderSettings } from './settings';
import { windowsOfDays, type Timetable } from './timetable';
import { moveEarlier, moveLater, type Move } from './windows';

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_PENDING = 60;

/** The run that "finish before iftar" allows for until the user gives their own length. */
export const IFTAR_RUN_MIN = 45;

/** Between Fajr and Dhuhr, for when the place is not known. In the far north either can be under an hour away. */
export const MID_MORNING = '09:30';

export interface Planner {
  settings: ReminderSettings;
  zone: Zone;
  /** Null with no known place: reminders then keep the chosen time. */
  timetable: Timetable | null;
}

export interface Reminder extends Move {
  /** The chosen day that it belongs to, even when it is pushed past midnight. */
  day: Day;
  /** Where it stood before any window moved it. */
  wanted: number;
  /** Set when Ramadan timing took the place of the chosen time. */
  iftar?: { timing: 'beforeIftar' | 'afterIftar'; maghrib: number };
}

/** A day's windows reach no further than the noons either side, so only the days around the move are computed. */
function clearOfPrayers(wanted: number, runMs: number, day: Day, timetable: Timetable): Move {
  const first = wanted < timetable(day).times.dhuhr ? day - 1 : day;
  for (let last = first + 1; ; last++) {
    const move = moveLater(wanted, runMs, windowsOfDays(timetable, first, last));
    if (move.at <= timetable(last).times.dhuhr) return move;
  }
}

export function reminderOn(day: Day, { settings, zone, timetable }: Planner): Reminder {
  const chosen = instantAt(day, settings.time, zone);
  if (!timetable || !settings.avoidPrayer) return { day, wanted: chosen, at: chosen, movedBy: [] };

  const runMs = settings.runLengthMin * MINUTE_MS;
  const timing = settings.ramadanTiming;
  if (timing === 'keep' || !isRamadan(day, settings.hijriShiftDays)) {
    return { day, wanted: chosen, ...clearOfPrayers(chosen, runMs, day, timetable) };
  }

  const iftar = { timing, maghrib: timetable(day).times.maghrib };
  if (timing === 'afterIftar') {
    const wanted = iftar.maghrib + settings.afterIftarMin * MINUTE_MS;
    return { day, wanted, iftar, ...clearOfPrayers(wanted, runMs, day, timetable) };
  }
  // Later would mean running through iftar, so this is the one case that gives way backwards.
  const fastingRunMs = runMs || IFTAR_RUN_MIN * MINUTE_MS;
  const wanted = iftar.maghrib - settings.bufferMin * MINUTE_MS - fastingRunMs;
  return { day, wanted, iftar, ...moveEarlier(wanted, fastingRunMs, windowsOfDays(timetable, day - 1, day)) };
}

/** The next `count` reminders after `now`: one for each chosen day, except a day already reminded. */
export function planReminders(planner: Planner, now: number, count: number, remindedDay?: Day) {
  const { weekdays } = planner.settings;
  const reminders: Reminder[] = [];
  // Yesterday's may have been pushed past midnight and still be to come.
  for (let day = dayAt(now, planner.zone) - 1; weekdays.length > 0 && reminders.length < count; day++) {
    if (!weekdays.includes(weekdayOf(day)) || day === remindedDay) continue;
    const reminder = reminderOn(day, planner);
    if (reminder.at > now) reminders.push(reminder);
  }
  return reminders.sort((a, b) => a.at - b.at);
}
