import type { Day, Zone } from '../clock';
import { DAY_MS, MINUTE_MS } from '../zones';
import { PRAYERS, type Convention, type Twilight } from './convention';
import { isRamadan } from './hijri';
import type { Coordinates } from './settings';
import { DIYANET_NIGHT_SHARES, sunTimes, type SunTimes } from './sunTimes';

/** Where, and by which clock and calendar, prayers are computed. */
export interface Observer extends Coordinates {
  zone: Zone;
  hijriShiftDays: number;
}

export interface PrayerDay extends SunTimes {
  /** Umm al-Qura's Isha is 120 minutes after Maghrib today, not 90. */
  ramadanIsha: boolean;
}

const EVENTS = [...PRAYERS, 'sunrise'] as const;
const SHORTEST_MS = 300 * MINUTE_MS;

const isDiyanet = (twilight: Twilight) => twilight.kind === 'angle' && twilight.rule === 'diyanet';

/** Diyanet lets neither the day nor the night be shorter than five hours, which matters from 60° north. */
function keepFiveHours(times: SunTimes['times']): void {
  const afternoonMs = times.maghrib - times.dhuhr;
  const keptMs = Math.min(Math.max(afternoonMs, SHORTEST_MS / 2), (DAY_MS - SHORTEST_MS) / 2);
  if (keptMs === afternoonMs) return;
  const shareMs = (share: number) => Math.round((share * SHORTEST_MS) / MINUTE_MS) * MINUTE_MS;
  times.sunrise = times.dhuhr - keptMs;
  times.maghrib = times.dhuhr + keptMs;
  if (keptMs > afternoonMs) return;
  times.fajr = times.sunrise - shareMs(DIYANET_NIGHT_SHARES.fajr);
  times.isha = times.maghrib + shareMs(DIYANET_NIGHT_SHARES.isha);
}

/** One day of the table that a convention gives. */
export function prayerDay(day: Day, observer: Observer, convention: Convention): PrayerDay {
  const { fajr, isha, marginsMin } = convention;
  const { times, estimated } = sunTimes(day, observer, observer.zone, convention);
  // adhan is seasonal at both ends of the night or at neither.
  if (fajr.kind !== 'minutes' && (fajr.kind === 'seasonal') !== (isha.kind === 'seasonal')) {
    times.fajr = sunTimes(day, observer, observer.zone, { ...convention, isha: fajr }).times.fajr;
  }
  for (const event of EVENTS) times[event] += (marginsMin?.[event] ?? 0) * MINUTE_MS;
  if (isDiyanet(fajr) && isDiyanet(isha)) keepFiveHours(times);

  if (fajr.kind === 'minutes') times.fajr = times.sunrise - fajr.minutes * MINUTE_MS;
  if (isha.kind !== 'minutes') return { times, estimated, ramadanIsha: false };
  const ramadanMinutes = isRamadan(day, observer.hijriShiftDays) ? isha.ramadanMinutes : undefined;
  times.isha = times.maghrib + (ramadanMinutes ?? isha.minutes) * MINUTE_MS;
  return { times, estimated, ramadanIsha: ramadanMinutes !== undefined };
}
