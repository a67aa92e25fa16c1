import { gregorianToHijri } from '@tabby_ai/hijri-converter';
import { calendarOf, type Day } from '../clock';

const RAMADAN = 9;

/** The Umm al-Qura date of a day's daylight hours, from a table: Hermes's `Intl` may lack this calendar. */
export function hijriDate(day: Day, shiftDays: number): { year: number; month: number; day: number } {
  return gregorianToHijri(calendarOf(day + shiftDays));
}

export const isRamadan = (day: Day, shiftDays: number) => hijriDate(day, shiftDays).month === RAMADAN;
