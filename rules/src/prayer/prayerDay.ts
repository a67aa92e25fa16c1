import type { Day, Zone } from '../clock';
import { DAY_MS, MINUTE_MS } from '../zones';
import { type Convention, type Twilight } from './convention';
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

const SHORTEST_MS = 300 * MINUTE_MS;

const isDiyanet = (twilight: Twilight) => twilight.kind === 'angle' && twilight.rule === 'diyanet';

function withMargins(times: SunTimes['times'], marginsMin: Convention['marginsMin'] = {}): SunTimes['times'] {
  const { fajr = 0, sunrise = 0, dhuhr = 0, asr = 0, maghrib = 0, isha = 0 } = marginsMin;
  return {
    fajr: times.fajr + fajr * MINUTE_MS,
    sunrise: times.sunrise + sunrise * MINUTE_MS,
    dhuhr: times.dhuhr + dhuhr * MINUTE_MS,
    asr: times.asr + asr * MINUTE_MS,
    maghrib: times.maghrib + maghrib * MINUTE_MS,
    isha: times.isha + isha * MINUTE_MS,
  };
}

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
  const sun = sunTimes(day, observer, observer.zone, convention);
  const { estimated } = sun;
  // adhan is seasonal at both ends of the night or at neither.
  if (fajr.kind !== 'minutes' && (fajr.kind === 'seasonal') !== (isha.kind === 'seasonal')) {
    sun.times.fajr = sunTimes(day, observer, observer.zone, { ...convention, isha: fajr }).times.fajr;
  }
  const times = withMargins(sun.times, marginsMin);
  if (isDiyanet(fajr) && isDiyanet(isha)) keepFiveHours(times);

  if (fajr.kind === 'minutes') times.fajr = times.sunrise - fajr.minutes * MINUTE_MS;
  if (isha.kind !== 'minutes') return { times, estimated, ramadanIsha: false };
  const ramadanMinutes = isRamadan(day, observer.hijriShiftDays) ? isha.ramadanMinutes : undefined;
  times.isha = times.maghrib + (ramadanMinutes ?? isha.minutes) * MINUTE_MS;
  return { times, estimated, ramadanIsha: ramadanMinutes !== undefined };
}
