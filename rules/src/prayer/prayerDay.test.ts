import { afterEach, describe, expect, test, vi } from 'vitest';
import { MINUTE_MS } from '../zones';
import { dayAt, dayOfDate, zoneNamed } from '../clock';
import { isRamadan, ramadanFrom } from './hijri';
import { conventionIn } from './localConvention';
import { prayerDay } from './prayerDay';
import { DEFAULT_REMINDER_SETTINGS } from './settings';
import { runnerIn } from './testing/places';

const MWL = conventionIn('', DEFAULT_REMINDER_SETTINGS);
const YEAR = Array.from({ length: 365 }, (_, index) => dayOfDate('2027-01-01') + index);

function ishaGapMin(runner: ReturnType<typeof runnerIn>, date: string) {
  const { isha, maghrib } = runner.day(date).times;
  return (isha - maghrib) / MINUTE_MS;
}

afterEach(() => vi.unstubAllEnvs());

describe('clocks and zones', () => {
  test('the day the clocks change already has the new offset', () => {
    const paris = runnerIn('paris', { method: 'France' });
    expect(['2027-03-27', '2027-03-28'].map((date) => paris.clocks(date).dhuhr)).toEqual(['12:56', '13:56']);
    expect(['2027-10-30', '2027-10-31'].map((date) => paris.clocks(date).dhuhr)).toEqual(['13:34', '12:34']);
  });

  test('that day has the same times whether asked at 00:30 or at noon', () => {
    const askedAt = (instant: string) => {
      const { timetable, zone } = runnerIn('paris');
      return timetable(dayAt(Date.parse(instant), zone)).times;
    };
    expect(askedAt('2027-03-28T00:30+01:00')).toEqual(askedAt('2027-03-28T12:00+02:00'));
    expect(askedAt('2027-10-31T00:30+02:00')).toEqual(askedAt('2027-10-31T12:00+01:00'));
  });

  test("Cairo's summer time starts on 30 April", () => {
    const cairo = runnerIn('cairo', { method: 'Egypt' });
    expect(['2027-04-29', '2027-04-30'].map((date) => cairo.clocks(date).dhuhr)).toEqual(['11:53', '12:53']);
  });

  test('a city has the same times under any phone zone', () => {
    const answers = ['Europe/Istanbul', 'America/Los_Angeles', 'Pacific/Kiritimati'].map((phoneZone) => {
      vi.stubEnv('TZ', phoneZone);
      return {
        phoneOffset: new Date().getTimezoneOffset(),
        times: runnerIn('istanbul').day('2027-04-14').times,
      };
    });
    expect(new Set(answers.map(({ phoneOffset }) => phoneOffset)).size).toBe(3);
    for (const { times } of answers) expect(times).toEqual(answers[0].times);
  });

  test.each(['apia', 'chatham', 'suva'] as const)('%s gets the day it asked for', (name) => {
    const { timetable, zone } = runnerIn(name);
    expect(YEAR.map((day) => dayAt(timetable(day).times.dhuhr, zone))).toEqual(YEAR);
  });
});

describe('methods and latitude', () => {
  test("offsets bring the times to a mosque's table", () => {
    const offsetsMin = { fajr: -35, maghrib: 3, isha: 20 };
    expect(runnerIn('paris', { method: 'France', offsetsMin }).clocks('2027-04-13')).toMatchObject({
      fajr: '05:16',
      dhuhr: '13:51',
      maghrib: '20:42',
      isha: '22:13',
    });
  });

  test('France and MWL differ in Paris on 21 June', () => {
    expect(runnerIn('paris', { method: 'France' }).clocks('2027-06-21')).toMatchObject({
      fajr: '04:13',
      isha: '23:32',
    });
    expect(runnerIn('paris').clocks('2027-06-21')).toMatchObject({ fajr: '03:26', isha: '00:11' });
  });

  test.each(['tromso', 'bodo', 'longyearbyen'] as const)('%s has ordered times all year', (name) => {
    const { timetable, day } = runnerIn(name);
    for (const times of YEAR.map((each) => Object.values(timetable(each).times))) {
      expect(times.every((at) => at % MINUTE_MS === 0)).toBe(true);
      expect(times).toEqual(times.toSorted((a, b) => a - b));
    }
    expect(['2027-06-21', '2027-03-21'].map((date) => day(date).estimated)).toEqual([true, false]);
  });

  test('Hanafi moves Asr and nothing else', () => {
    const standard = runnerIn('paris').clocks('2027-04-13');
    expect(standard.asr).toBe('17:37');
    expect(runnerIn('paris', { asr: 'hanafi' }).clocks('2027-04-13')).toEqual({ ...standard, asr: '18:35' });
  });

  test.each([
    [53.919, '2027-07-28'],
    [58.507, '2027-08-14'],
  ])('Isha holds steady at %d° on the night the sun only grazes its angle', (lat, date) => {
    const [before, graze, after] = [-1, 0, 1].map((shift) =>
      prayerDay(dayOfDate(date) + shift, { lat, lon: 5, zone: zoneNamed('UTC'), hijriShiftDays: 0 }, MWL),
    );
    expect(graze.estimated).toBe(true);
    expect(Math.abs(graze.times.isha - (before.times.isha + after.times.isha) / 2)).toBeLessThan(
      3 * MINUTE_MS,
    );
  });
});

describe('Ramadan', () => {
  const EVE_FIRST_LAST_EID = ['2027-02-07', '2027-02-08', '2027-03-08', '2027-03-09'];

  test("Umm al-Qura's Isha is 120 minutes after Maghrib from the first day to the last", () => {
    const makkah = runnerIn('makkah', { method: 'UmmAlQura' });
    expect(EVE_FIRST_LAST_EID.map((date) => ishaGapMin(makkah, date))).toEqual([90, 120, 120, 90]);
  });

  test('the Ramadan in view is this one until Eid, and then the next', () => {
    const inView = EVE_FIRST_LAST_EID.map((date) => ramadanFrom(dayOfDate(date), 0));
    const thisOne = { hijriYear: 1448, first: dayOfDate('2027-02-08'), last: dayOfDate('2027-03-08') };
    const next = { hijriYear: 1449, first: dayOfDate('2028-01-28'), last: dayOfDate('2028-02-25') };
    expect(inView).toEqual([thisOne, thisOne, thisOne, next]);
  });

  test('an Isha offset adds to the Ramadan half hour', () => {
    const makkah = runnerIn('makkah', { method: 'UmmAlQura', offsetsMin: { isha: 5 } });
    expect(ishaGapMin(makkah, '2027-02-20')).toBe(125);
  });

  test('a one-day correction moves both ends of Ramadan', () => {
    const fasting = (shift: number) => EVE_FIRST_LAST_EID.map((date) => isRamadan(dayOfDate(date), shift));
    expect(fasting(0)).toEqual([false, true, true, false]);
    expect(fasting(-1)).toEqual([false, false, true, true]);
    expect(fasting(1)).toEqual([true, true, false, false]);
    expect(ishaGapMin(runnerIn('makkah', { method: 'UmmAlQura', hijriShiftDays: -1 }), '2027-03-09')).toBe(
      120,
    );
  });
});
