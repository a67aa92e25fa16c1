import { clockAt, parseTime } from '../clock';
import { MINUTE_MS } from '../zones';
import { byPrayer, PRAYERS, type Convention, type Prayer } from './convention';
import { MAX_CORRECTION_MIN } from './mosque';
import { fitMosque, minutesBetween, type TypedDay } from './mosqueFit';
import { prayerDay, type Observer } from './prayerDay';

export type TimeProblem =
  { kind: 'unreadable' | 'tooFar' } | { kind: 'mustFollow' | 'mustPrecede'; other: Prayer };

export interface TypedReading {
  /** What the local convention gives. */
  expected: Record<Prayer, string>;
  /** "HH:mm", with the expected time in place of one that is unreadable. */
  times: Record<Prayer, string>;
  problems: Partial<Record<Prayer, TimeProblem>>;
}

/** Further than this from every convention, a time is more often a slip than a mosque's custom. */
const UNUSUAL_MIN = 30;

/** Tables leave out "pm", so "1:15" is whichever of 01:15 and 13:15 lies nearer the prayer. */
function nearestReading(time: string, expected: string): string {
  const hour = Number(time.slice(0, 2));
  if (hour > 12 || Math.abs(minutesBetween(expected, time)) <= 6 * 60) return time;
  return `${String((hour + 12) % 24).padStart(2, '0')}${time.slice(2)}`;
}

/** Reads the five times of a day as they were typed from a mosque's table. */
export function readTypedTimes(
  { day, times: typed }: TypedDay,
  observer: Observer,
  local: Convention,
): TypedReading {
  const computed = prayerDay(day, observer, local).times;
  const expected = byPrayer((prayer) => clockAt(computed[prayer], observer.zone));
  const problems: TypedReading['problems'] = {};
  const times = byPrayer((prayer) => {
    const time = parseTime(typed[prayer]);
    if (time === null) problems[prayer] = { kind: 'unreadable' };
    return nearestReading(time ?? expected[prayer], expected[prayer]);
  });

  const offMin = byPrayer((prayer) => minutesBetween(expected[prayer], times[prayer]));
  const at = (prayer: Prayer) => computed[prayer] + offMin[prayer] * MINUTE_MS;
  PRAYERS.forEach((later, index) => {
    const earlier = PRAYERS[index - 1];
    if (!earlier || problems[earlier] || problems[later]) return;
    // Some northern mosques join Isha to Maghrib in summer.
    if (at(earlier) < at(later) || (later === 'isha' && at(earlier) === at(later))) return;
    // Of the two, the one further from the sun is the likelier slip.
    if (Math.abs(offMin[earlier]) > Math.abs(offMin[later]))
      problems[earlier] = { kind: 'mustPrecede', other: later };
    else problems[later] = { kind: 'mustFollow', other: earlier };
  });
  for (const prayer of PRAYERS) {
    if (Math.abs(offMin[prayer]) > MAX_CORRECTION_MIN) problems[prayer] ??= { kind: 'tooFar' };
  }
  return { expected, times, problems };
}

/** The times that no convention explains, though they may be right, as a congregation's are. It costs a fit. */
export function unusualTimes(typed: TypedDay, observer: Observer, local: Convention): Prayer[] {
  const { days } = fitMosque([typed], observer, local);
  return PRAYERS.filter((prayer) =>
    days.some(({ leftOverMin }) => Math.abs(leftOverMin[prayer]) > UNUSUAL_MIN),
  );
}
