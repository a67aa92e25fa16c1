import { MINUTE_MS } from '../zones';
import { instantAt, weekdayOf, type Day, type Zone } from '../clock';
import { prayerDay, type PrayerDay } from './prayerDay';
import { PRAYERS, type Coordinates, type ReminderSettings } from './settings';
import type { PrayerWindow } from './windows';

export interface TimetableDay extends PrayerDay {
  windows: PrayerWindow[];
}

/** One place's prayers and windows on any day. Each day is computed once, when first asked for. */
export type Timetable = (day: Day) => TimetableDay;

const FRIDAY = 5;

export function createTimetable(place: Coordinates, zone: Zone, settings: ReminderSettings): Timetable {
  const known = new Map<Day, TimetableDay>();
  const bufferMs = settings.bufferMin * MINUTE_MS;

  function compute(day: Day): TimetableDay {
    const { times, estimated, ramadanIsha } = prayerDay(day, place, zone, settings);
    const windows = PRAYERS.map((name): PrayerWindow => {
      const at = times[name];
      return { name, at, start: at - bufferMs, end: at + bufferMs };
    });
    if (settings.jumuah.on && weekdayOf(day) === FRIDAY) {
      const at = instantAt(day, settings.jumuah.start, zone);
      windows.push({ name: 'jumuah', at, start: at, end: at + settings.jumuah.lengthMin * MINUTE_MS });
    }
    return { times, estimated, ramadanIsha, windows };
  }

  return (day) => {
    const found = known.get(day) ?? compute(day);
    known.set(day, found);
    return found;
  };
}

export function windowsOfDays(timetable: Timetable, first: Day, last: Day): PrayerWindow[] {
  const windows: PrayerWindow[] = [];
  for (let day = first; day <= last; day++) windows.push(...timetable(day).windows);
  return windows;
}
