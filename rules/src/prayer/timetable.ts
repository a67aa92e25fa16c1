import { instantAt, weekdayOf, type Day, type Zone } from '../clock';
import { MINUTE_MS } from '../zones';
import { PRAYERS } from './convention';
import { isRamadan } from './hijri';
import { conventionIn, countryOf } from './localConvention';
import { createCorrections, mosqueAt } from './mosque';
import { prayerDay, type Observer, type PrayerDay } from './prayerDay';
import type { Place, ReminderSettings } from './settings';
import type { PrayerWindow } from './windows';

export interface TimetableDay extends PrayerDay {
  windows: PrayerWindow[];
}

/** One place's prayers and windows on any day. Each day is computed once, when first asked for. */
export type Timetable = (day: Day) => TimetableDay;

export const FRIDAY = 5;

/** Around a mosque its own position is used, so that its table holds across the city. */
export function observerAt(
  place: Place,
  zone: Zone,
  { mosques, hijriShiftDays }: ReminderSettings,
): Observer {
  const { lat, lon } = mosqueAt(mosques, place) ?? place;
  return { lat, lon, zone, hijriShiftDays };
}

/** Tarawih is prayed on the eve of each fast. */
export const isTarawihNight = (day: Day, hijriShiftDays: number) => isRamadan(day + 1, hijriShiftDays);

export const keepsTarawih = ({ tarawih, ramadanTiming }: ReminderSettings) =>
  tarawih.on || ramadanTiming === 'afterTarawih';

function windowsOn(day: Day, times: PrayerDay['times'], zone: Zone, settings: ReminderSettings) {
  const { bufferMin, jumuah, tarawih, hijriShiftDays } = settings;
  const windowOf = (name: PrayerWindow['name'], at: number, lengthMin = 0): PrayerWindow => ({
    name,
    at,
    start: at - bufferMin * MINUTE_MS,
    end: at + (lengthMin + bufferMin) * MINUTE_MS,
  });
  const windows = PRAYERS.map((name) => windowOf(name, times[name]));
  if (jumuah.on && weekdayOf(day) === FRIDAY) {
    windows.push(windowOf('jumuah', instantAt(day, jumuah.start, zone), jumuah.lengthMin));
  }
  if (keepsTarawih(settings) && isTarawihNight(day, hijriShiftDays)) {
    windows.push(windowOf('tarawih', times.isha, tarawih.lengthMin));
  }
  return windows;
}

export function createTimetable(place: Place, zone: Zone, settings: ReminderSettings): Timetable {
  const known = new Map<Day, TimetableDay>();
  const mosque = mosqueAt(settings.mosques, place);
  const observer = observerAt(place, zone, settings);
  const convention = mosque?.convention ?? conventionIn(countryOf(place), settings);
  const correctionsOn = mosque && createCorrections(mosque, settings.hijriShiftDays);

  function compute(day: Day): TimetableDay {
    const { times, estimated, ramadanIsha } = prayerDay(day, observer, convention);
    if (correctionsOn) {
      const correctionsMin = correctionsOn(day);
      for (const prayer of PRAYERS) times[prayer] += correctionsMin[prayer] * MINUTE_MS;
    }
    return { times, estimated, ramadanIsha, windows: windowsOn(day, times, zone, settings) };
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
