import { toLatinDigits } from './digits';
import { DAY_MS, MINUTE_MS, utcOffsetMinutes } from './zones';

/** A calendar date as days since 1 January 1970, so that "tomorrow" is + 1 whatever the clocks do. */
export type Day = number;

/** A place's clock. The phone supplies its own for the zone it is in; others come from `zoneNamed`. */
export interface Zone {
  name: string;
  /** Minutes ahead of UTC at an instant. */
  offsetMin: (at: number) => number;
}

export function zoneNamed(name: string): Zone {
  return { name, offsetMin: (at) => utcOffsetMinutes(at, name) };
}

const wallMs = (at: number, zone: Zone) => at + zone.offsetMin(at) * MINUTE_MS;

export const dayAt = (at: number, zone: Zone): Day => Math.floor(wallMs(at, zone) / DAY_MS);

/** "HH:mm" on the zone's clock. */
export const clockAt = (at: number, zone: Zone) => new Date(wallMs(at, zone)).toISOString().slice(11, 16);

export const dayOfDate = (date: string): Day => Date.parse(`${date}T00:00:00Z`) / DAY_MS;

/** "YYYY-MM-DD". */
export const dateOfDay = (day: Day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

export const dateAt = (at: number, zone: Zone) => dateOfDay(dayAt(at, zone));

export function calendarOf(day: Day) {
  const date = new Date(day * DAY_MS);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

/** 0 is Sunday, as in `Date`. Day 0 was a Thursday. */
export const weekdayOf = (day: Day) => (((day + 4) % 7) + 7) % 7;

/** The first day from `from` on that is this weekday. */
export const nextWeekday = (from: Day, weekday: number): Day => from + ((weekday - weekdayOf(from) + 7) % 7);

/** "HH:mm" as minutes since midnight. */
export const minutesOfTime = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The instant of "HH:mm". A time the clocks skip is read an hour on; one they repeat, the first time. */
export function instantAt(day: Day, time: string, zone: Zone): number {
  const wall = day * DAY_MS + minutesOfTime(time) * MINUTE_MS;
  const beforeChange = wall - zone.offsetMin(wall - DAY_MS) * MINUTE_MS;
  if (wallMs(beforeChange, zone) === wall) return beforeChange;
  const afterChange = wall - zone.offsetMin(wall + DAY_MS) * MINUTE_MS;
  return wallMs(afterChange, zone) === wall ? afterChange : beforeChange;
}

/** Reads a time as people type it: "7", "730", "7h30", "19.30", "7:30 pm", "٧:٣٠ م". Null if it is no time of day. */
export function parseTime(typed: string): string | null {
  const plain = toLatinDigits(typed)
    // Text copied from an Arabic page carries invisible direction marks.
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace('ص', 'am')
    .replace('م', 'pm')
    .trim()
    .toLowerCase();
  const match = /^(\d{1,2})\s*[:：.,;٫،h]?\s*(?:(\d{2})(?::00)?)?\s*(?:([ap])\.?m?\.?)?$/.exec(plain);
  if (!match) return null;
  const [, hourText, minutes = '00', half] = match;
  const hour = Number(hourText);
  if (Number(minutes) > 59 || hour > (half ? 12 : 23)) return null;
  const hour24 = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${String(hour24).padStart(2, '0')}:${minutes}`;
}
