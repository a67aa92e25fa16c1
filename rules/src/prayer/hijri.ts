import { gregorianToHijri } from '@tabby_ai/hijri-converter';
import { calendarOf, type Day } from '../clock';

const RAMADAN = 9;

/** The Umm al-Qura date of a day's daylight hours, from a table: Hermes's `Intl` may lack this calendar. */
export function hijriDate(day: Day, shiftDays: number): { year: number; month: number; day: number } {
  return gregorianToHijri(calendarOf(day + shiftDays));
}

export const isRamadan = (day: Day, shiftDays: number) => hijriDate(day, shiftDays).month === RAMADAN;

export interface Ramadan {
  hijriYear: number;
  /** The first and last days of fasting. */
  first: Day;
  last: Day;
}

/** The Ramadan under way on a day, or else the next. */
export function ramadanFrom(day: Day, shiftDays: number): Ramadan {
  const monthStart = (within: Day) => within - hijriDate(within, shiftDays).day + 1;
  // A month has 29 or 30 days, so 30 days after its start is always in the next.
  const nextMonth = (start: Day) => monthStart(start + 30);
  let first = monthStart(day);
  while (!isRamadan(first, shiftDays)) first = nextMonth(first);
  return { hijriYear: hijriDate(first, shiftDays).year, first, last: nextMonth(first) - 1 };
}
