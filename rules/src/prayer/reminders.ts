import { dayAt, instantAt, weekdayOf, type Day, type Zone } from '../clock';
import { MINUTE_MS } from '../zones';
import { freeSlot, freeStart, type Slot, type WantedRun } from './freeSlot';
import { runTimeKey, runTimeOn, type RunTime } from './runTime';
import type { ReminderSettings } from './settings';
import type { Timetable } from './timetable';

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_PENDING = 60;

/** The run that "finish before" a prayer allows for until the user gives their own length. */
export const ASSUMED_RUN_MIN = 45;

/** Between Fajr and Dhuhr, for when the place is not known. In the far north either can be under an hour away. */
export const MID_MORNING = '09:30';

export interface Planner {
  settings: ReminderSettings;
  zone: Zone;
  /** Null with no known place: reminders then keep the chosen time. */
  timetable: Timetable | null;
}

export interface Reminder extends Slot, WantedRun {
  /** The chosen day that it belongs to, even when it is pushed past midnight. */
  day: Day;
  /** Where it stood before any window moved it. */
  wanted: number;
  /** Set when a prayer, not the clock, gave the time. */
  tie?: Exclude<RunTime, { kind: 'clock' }> & { prayerAt: number };
}

/** A reminder that was handed to the phone: delivered if its time has come, and otherwise pending. */
export interface Scheduled {
  day: Day;
  at: number;
  /** Its `runTimeKey` and the name of its zone. Release 1.0.0 stored neither. */
  runTime?: string;
  timeZone?: string;
}

function wantedOn(day: Day, { settings, zone, timetable }: Planner): WantedRun & Pick<Reminder, 'tie'> {
  const runTime = runTimeOn(day, settings);
  const runMs = settings.runLengthMin * MINUTE_MS;
  if (runTime.kind === 'clock') return { day, runMs, wanted: instantAt(day, runTime.time, zone) };
  if (!timetable) return { day, runMs, wanted: instantAt(day, settings.time, zone) };

  const prayerAt = timetable(day).times[runTime.prayer];
  const tie = { ...runTime, prayerAt };
  if (runTime.kind === 'after') {
    const wanted = prayerAt + runTime.minutes * MINUTE_MS;
    // Any earlier in Ramadan would cut into the meal.
    return { day, runMs, wanted, tie, notBefore: runTime.ramadan ? wanted : prayerAt };
  }
  const allowedMs = runMs || ASSUMED_RUN_MIN * MINUTE_MS;
  const wanted = prayerAt - settings.bufferMin * MINUTE_MS - allowedMs;
  return { day, runMs: allowedMs, wanted, tie, notAfter: wanted };
}

export function reminderOn(day: Day, planner: Planner): Reminder {
  const { settings, zone, timetable } = planner;
  const run = wantedOn(day, planner);
  const { at, movedBy, cutShortBy }: Slot =
    timetable && settings.avoidPrayer ? freeSlot(run, timetable, zone) : { at: run.wanted, movedBy: [] };
  // With no room before its prayer, the run no longer finishes before it.
  const tie = run.tie?.kind === 'before' && at + run.runMs > run.tie.prayerAt ? undefined : run.tie;
  return { day, wanted: run.wanted, runMs: run.runMs, tie, at, movedBy, cutShortBy };
}

export function asScheduled({ day, at }: Reminder, { settings, zone }: Planner): Scheduled {
  return { day, at, runTime: runTimeKey(runTimeOn(day, settings)), timeZone: zone.name };
}

/** A day's reminder unless it has come or passed. */
function stillToCome(day: Day, planner: Planner, now: number, scheduled: Scheduled[]): Reminder | null {
  const { settings, zone, timetable } = planner;
  const handed = scheduled.filter(
    (each) => each.day === day && (!each.runTime || each.runTime === runTimeKey(runTimeOn(day, settings))),
  );
  if (handed.some(({ at }) => at <= now)) return null;
  const reminder = reminderOn(day, planner);
  if (reminder.at > now) return reminder;

  // A smaller buffer, say, has moved a pending reminder into the past, so it keeps the time that it had.
  const pending = handed.find(({ timeZone = zone.name }) => timeZone === zone.name);
  if (!pending) return null;
  const run = { day, wanted: pending.at, runMs: reminder.runMs };
  return {
    ...run,
    ...(timetable && settings.avoidPrayer ? freeStart(run, timetable) : { at: pending.at, movedBy: [] }),
  };
}

/** The next `count` reminders after `now`: one for each chosen day, given those already `scheduled`. */
export function planReminders(planner: Planner, now: number, count: number, scheduled: Scheduled[] = []) {
  const { weekdays } = planner.settings;
  const reminders: Reminder[] = [];
  // Yesterday's may have been pushed past midnight and still be to come.
  for (let day = dayAt(now, planner.zone) - 1; weekdays.length > 0 && reminders.length < count; day++) {
    const reminder = weekdays.includes(weekdayOf(day)) && stillToCome(day, planner, now, scheduled);
    if (reminder) reminders.push(reminder);
  }
  return reminders.sort((a, b) => a.at - b.at);
}
