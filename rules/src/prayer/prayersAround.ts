import { dayAt, type Zone } from '../clock';
import { MINUTE_MS } from '../zones';
import { windowsOfDays, type Timetable } from './timetable';
import type { PrayerWindow } from './windows';

export interface NearPrayer {
  name: PrayerWindow['name'];
  at: number;
  /** Whole minutes to go, rounded up. 0 or less once it has begun. */
  inMin: number;
}

export interface PrayersAround {
  /** The latest to have begun, until its window ends. */
  underWay: NearPrayer | null;
  next: NearPrayer;
}

export function prayersAround(timetable: Timetable, zone: Zone, now: number): PrayersAround {
  const today = dayAt(now, zone);
  const windows = windowsOfDays(timetable, today - 1, today + 1).sort((a, b) => a.at - b.at);
  const near = ({ name, at }: PrayerWindow) => ({ name, at, inMin: Math.ceil((at - now) / MINUTE_MS) });
  const begun = windows.filter(({ at, end }) => at <= now && now < end);
  // Isha and Tarawih share their start, and Isha comes first.
  const underWay = begun.find(({ at }) => at === begun.at(-1)?.at);
  const next = windows.reduceRight((soonest, window) => (window.at > now ? window : soonest));
  return { underWay: underWay ? near(underWay) : null, next: near(next) };
}
