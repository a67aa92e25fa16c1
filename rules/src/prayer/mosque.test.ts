import { describe, expect, test } from 'vitest';
import { dateOfDay, dayOfDate } from '../clock';
import { MINUTE_MS } from '../zones';
import { byPrayer, PRAYERS } from './convention';
import { conventionIn } from './localConvention';
import { createCorrections, dayWorthTyping, hasSeasonChanged } from './mosque';
import { runnerIn, tableRow } from './testing/places';
import { createTimetable, observerAt } from './timetable';
import { readTypedTimes, unusualTimes } from './typedTimes';

const YEAR = Array.from({ length: 365 }, (_, index) => dayOfDate('2027-01-01') + index);
const JANUARY = tableRow('2027-01-15 06:25 12:20 14:40 16:27 17:57');

const typedFrom = (mosque, dates) =>
  dates.map((date) => ({ day: dayOfDate(date), times: byPrayer((prayer) => mosque.clocks(date)[prayer]) }));
const worstGapMin = (a, b) =>
  Math.max(
    ...YEAR.flatMap((day) =>
      PRAYERS.map((prayer) => Math.abs(a.timetable(day).times[prayer] - b.timetable(day).times[prayer])),
    ),
  ) / MINUTE_MS;

describe('fitting', () => {
  test('a typed day comes back exactly, and shows Hanafi Asr', () => {
    const runner = runnerIn('birmingham', { method: null, typedDays: [JANUARY] });
    expect(runner.clocks('2027-01-15')).toMatchObject(JANUARY.times);
    expect(runner.settings.mosques[0].convention.asr).toBe('hanafi');
  });

  test.each([
    ['paris', { method: 'MWL', offsetsMin: { maghrib: 4 } }, ['2027-01-15']],
    [
      'birmingham',
      { method: 'ISNA', asr: 'hanafi', highLatitudeRule: 'seventhofthenight' },
      ['2027-01-15', '2027-06-15'],
    ],
    ['berlin', { method: 'Moonsighting', offsetsMin: { dhuhr: 65 } }, ['2027-01-15', '2027-06-15']],
    ['dearborn', { method: 'UmmAlQura' }, ['2027-02-20', '2027-06-15']],
    ['oslo', { method: 'MWL' }, ['2027-06-21']],
  ])('in %s, a table made with %j is followed all year from %j', (name, custom, dates) => {
    const mosque = runnerIn(name, custom);
    expect(
      worstGapMin(mosque, runnerIn(name, { method: null, typedDays: typedFrom(mosque, dates) })),
    ).toBeLessThanOrEqual(3);
  });

  test('Fajr and Isha may follow different conventions', () => {
    const dates = ['2027-01-15', '2027-04-15', '2027-06-15'];
    const [dawn, dusk] = [runnerIn('birmingham'), runnerIn('birmingham', { method: 'Moonsighting' })];
    const mixed = { clocks: (date) => ({ ...dusk.clocks(date), fajr: dawn.clocks(date).fajr }) };
    const fitted = runnerIn('birmingham', { method: null, typedDays: typedFrom(mixed, dates) });
    expect(fitted.clocks('2027-09-01')).toEqual(mixed.clocks('2027-09-01'));
  });
});

describe('what is left over', () => {
  const mosqueWith = (ishaByDate) => ({
    offsetsMin: byPrayer(() => 0),
    days: Object.entries(ishaByDate).map(([date, isha]) => ({
      day: dayOfDate(date),
      leftOverMin: { ...byPrayer(() => 0), isha },
    })),
  });
  const ishaOn = (mosque, dates) => dates.map((date) => createCorrections(mosque, 0)(dayOfDate(date)).isha);

  test('runs in a straight line between typed days, round the year and into the next', () => {
    const mosque = mosqueWith({ '2027-01-01': 0, '2027-07-02': 40 });
    expect(ishaOn(mosque, ['2027-04-02', '2027-07-02', '2027-10-01', '2028-01-01', '2028-07-01'])).toEqual([
      20, 40, 20, 0, 40,
    ]);
  });

  test('stays with Ramadan if it was typed in Ramadan', () => {
    const mosque = mosqueWith({ '2027-01-15': 0, '2027-03-05': 30 });
    expect(ishaOn(mosque, ['2027-02-10', '2027-03-10', '2028-02-01', '2028-03-05'])).toEqual([30, 0, 30, 0]);
  });
});

test('corrections hold across their city, and stay behind on a journey', () => {
  const home = runnerIn('birmingham', { typedDays: [JANUARY], offsetsMin: { isha: 65 } });
  const { place, mosques } = home.settings;
  const suburb = createTimetable({ ...place, lon: place.lon + 0.4 }, home.zone, home.settings);
  expect(home.clocks('2027-01-15').isha).toBe('19:02');
  expect(suburb(JANUARY.day).times).toEqual(home.day('2027-01-15').times);
  expect(runnerIn('paris', { mosques }).clocks('2027-01-15')).toEqual(runnerIn('paris').clocks('2027-01-15'));
});

describe('asking for another day', () => {
  const typedOn = (...dates) =>
    runnerIn('birmingham', { typedDays: typedFrom(runnerIn('birmingham'), dates) }).settings.mosques[0];
  const asksOn = (mosque, dates) =>
    dates.map((date) => hasSeasonChanged(mosque, dayOfDate(date), runnerIn('birmingham').zone));

  test('waits for the season or the clocks to change, and rests once declined', () => {
    expect(asksOn(typedOn('2027-01-15'), ['2027-02-20', '2027-03-15', '2028-01-20'])).toEqual([
      false,
      true,
      false,
    ]);
    expect(asksOn(typedOn('2027-03-20'), ['2027-03-27', '2027-03-28'])).toEqual([false, true]);
    const declined = { ...typedOn('2027-01-15'), declinedOn: dayOfDate('2027-03-15') };
    expect(asksOn(declined, ['2027-04-15', '2027-05-15'])).toEqual([false, true]);
  });

  test('points to the opposite season, until each has a day', () => {
    expect(dateOfDay(dayWorthTyping(typedOn('2027-01-15'), JANUARY.day))).toMatch(/^2027-07/);
    expect(
      dayWorthTyping(typedOn('2027-01-15', '2027-04-15', '2027-07-15', '2027-10-15'), JANUARY.day),
    ).toBeNull();
  });
});

describe('reading typed times', () => {
  const { settings, zone } = runnerIn('birmingham');
  const context = [observerAt(settings.place, zone, settings), conventionIn('GB', settings)];
  const read = (row) => readTypedTimes(tableRow(row), ...context);

  test.each([
    ['2027-01-15 5:42 1:15 2.40 04h27 ٥:٥٧', '05:42 13:15 14:40 16:27 17:57'],
    ['2027-01-15 05h42 12:20 1440 4:27pm 6', '05:42 12:20 14:40 16:27 18:00'],
    ['2027-06-21 2:40 1:10 5:35 9:37 12:05', '02:40 13:10 17:35 21:37 00:05'],
    ['2027-06-21 2:40 1:10 5:35 9:37 9:37', '02:40 13:10 17:35 21:37 21:37'],
  ])('"%s" is %s', (row, expected) => {
    const { times, problems } = read(row);
    expect([Object.values(times).join(' '), problems]).toEqual([expected, {}]);
  });

  test.each([
    ['2027-01-15 6:25 12:20 4:40 4:27 5:57', { asr: { kind: 'mustPrecede', other: 'maghrib' } }],
    ['2027-01-15 6:25 12:20 2:40 4:27 3:57', { isha: { kind: 'mustFollow', other: 'maghrib' } }],
    ['2027-01-15 6:2  2:40 4:27 5:57', { fajr: { kind: 'unreadable' }, dhuhr: { kind: 'unreadable' } }],
    ['2027-01-15 6:25 12:20 2:40 4:27 23:57', { isha: { kind: 'tooFar' } }],
  ])('"%s" is questioned', (row, problems) => {
    expect(read(row).problems).toEqual(problems);
  });

  test('sunrise typed for Fajr is unusual, and a Hanafi Asr is not', () => {
    expect(unusualTimes(JANUARY, ...context)).toEqual([]);
    expect(unusualTimes(tableRow('2027-01-15 08:10 12:20 14:40 16:27 17:57'), ...context)).toEqual(['fajr']);
  });
});
