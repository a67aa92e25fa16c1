// Every option beyond the buffer starts switched off. These say when one has come to matter.
import { clockAt, nextWeekday, weekdayOf, type Day, type Zone } from '../clock';
import { MINUTE_MS } from '../zones';
import { ramadanFrom, type Ramadan } from './hijri';
import { reminderOn, type Planner, type Reminder } from './reminders';
import type { Place, ReminderSettings } from './settings';
import { createTimetable, FRIDAY } from './timetable';

/** Mosques hold Jumu'ah at a set hour within these, or else near Dhuhr. */
const [JUMUAH_FROM, JUMUAH_UNTIL] = ['11:30', '15:00'];
const NEAR_DHUHR_MS = 90 * MINUTE_MS;
const RAMADAN_NOTICE_DAYS = 7;
const IFTAR_MS = 60 * MINUTE_MS;

/** The coming Friday's run is around noon, and the user has not yet said whether to keep Jumu'ah free. */
export function shouldOfferJumuah(planner: Planner, today: Day): boolean {
  const { settings, timetable, zone } = planner;
  if (!timetable || !settings.avoidPrayer || settings.jumuah.on || settings.jumuahAnswered) return false;
  if (!settings.weekdays.includes(FRIDAY)) return false;
  const friday = nextWeekday(today, FRIDAY);
  const { at, runMs } = reminderOn(friday, planner);
  return (
    (clockAt(at + runMs, zone) >= JUMUAH_FROM && clockAt(at, zone) <= JUMUAH_UNTIL) ||
    Math.abs(at - timetable(friday).times.dhuhr) <= NEAR_DHUHR_MS
  );
}

/** The Ramadan that is under way or a week off, until the user has said how to plan it. */
export function ramadanToPlan({ settings, timetable }: Planner, today: Day): Ramadan | null {
  if (!timetable || !settings.avoidPrayer || settings.weekdays.length === 0) return null;
  const ramadan = ramadanFrom(today, settings.hijriShiftDays);
  const isNear = ramadan.first - today <= RAMADAN_NOTICE_DAYS;
  return isNear && ramadan.hijriYear !== settings.ramadanAnsweredYear ? ramadan : null;
}

export interface RamadanPreview {
  first: Reminder;
  last: Reminder;
  /** How many would ring in the hour after Maghrib. */
  duringIftar: number;
}

/** The reminders that these settings give in what is left of Ramadan, or in the next. */
export function previewRamadan(
  settings: ReminderSettings,
  place: Place,
  zone: Zone,
  today: Day,
): RamadanPreview | null {
  const ramadan = ramadanFrom(today, settings.hijriShiftDays);
  const timetable = createTimetable(place, zone, settings);
  const reminders: Reminder[] = [];
  for (let day = Math.max(today, ramadan.first); day <= ramadan.last; day++) {
    if (settings.weekdays.includes(weekdayOf(day)))
      reminders.push(reminderOn(day, { settings, zone, timetable }));
  }
  const [first, last] = [reminders[0], reminders.at(-1)];
  const afterMaghribMs = reminders.map(({ day, at }) => at - timetable(day).times.maghrib);
  const duringIftar = afterMaghribMs.filter((ms) => ms >= 0 && ms < IFTAR_MS).length;
  return first && last ? { first, last, duringIftar } : null;
}
