import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { clockAt, dayOfDate, parseTime } from '../clock';
import { prayersAround } from './prayersAround';
import { planReminders, reminderOn } from './reminders';
import { runnerIn } from './testing/places';
import { moveLater } from './windows';

describe('moving a reminder', () => {
  test('check 6: 13:00, with Dhuhr at 13:10 and a buffer of 20, becomes 13:30', () => {
    const birmingham = runnerIn('birmingham', { time: '13:00' });
    expect(birmingham.clocks('2027-04-10').dhuhr).toBe('13:10');
    expect(birmingham.reminder('2027-04-10')).toBe('2027-04-10 13:30 dhuhr');
  });

  test.each([
    ['12:49', 20, '12:49'],
    ['12:50', 20, '13:30 dhuhr'],
    ['13:29', 20, '13:30 dhuhr'],
    ['13:30', 20, '13:30'],
    ['13:10', 0, '13:10'],
    ['06:20', 20, '06:20'],
  ])('%s with a buffer of %d is %s', (time, bufferMin, expected) => {
    expect(runnerIn('birmingham', { time, bufferMin }).reminder('2027-04-10')).toBe(`2027-04-10 ${expected}`);
  });

  test('goes on through windows that overlap, and stops where two only touch', () => {
    const paris = runnerIn('paris', { method: 'France', time: '18:30', bufferMin: 60 });
    expect(paris.reminder('2027-10-05')).toBe('2027-10-05 21:30 maghrib isha');
    const makkah = runnerIn('makkah', { method: 'UmmAlQura', time: '18:30', bufferMin: 45 });
    expect(makkah.reminder('2027-05-04')).toBe('2027-05-04 19:32 maghrib');
  });

  test('stays put with avoidance off, whatever else is set', () => {
    const off = runnerIn('birmingham', { time: '12:20', avoidPrayer: false, ramadanTiming: 'afterIftar' });
    expect(off.reminder('2027-02-20')).toBe('2027-02-20 12:20');
  });

  test('an Isha after midnight blocks the night it falls in', () => {
    const berlin = runnerIn('berlin', { time: '00:50', highLatitudeRule: 'middleofthenight' });
    expect(berlin.local(berlin.day('2027-06-01').times.isha)).toBe('2027-06-02 01:04');
    expect(berlin.reminder('2027-06-02')).toMatch(/^2027-06-02 01:2\d (isha|fajr)/);
    expect(runnerIn('oslo', { time: '00:05' }).reminder('2027-06-22')).toBe('2027-06-22 00:32 isha');
  });

  test('the order of the prayers makes no difference', () => {
    const { windows, times } = runnerIn('bodo', { bufferMin: 60 }).day('2027-12-10');
    const expected = moveLater(times.dhuhr, 0, windows);
    expect(expected.movedBy.map(({ name }) => name)).toEqual(['dhuhr', 'asr', 'maghrib']);
    const shuffled = fc.shuffledSubarray(windows, { minLength: windows.length });
    fc.assert(
      fc.property(shuffled, (each) => void expect(moveLater(times.dhuhr, 0, each)).toEqual(expected)),
      { seed: 14 },
    );
  });
});

describe('beyond the five windows', () => {
  const jumuah = { on: true, start: '12:00', lengthMin: 75 };

  test('the Friday block moves a reminder on Fridays only', () => {
    const paris = runnerIn('paris', { time: '12:30', jumuah });
    expect(paris.reminder('2027-04-16')).toBe('2027-04-16 14:11 jumuah dhuhr');
    expect(paris.reminder('2027-04-15')).toBe('2027-04-15 12:30');
    expect(runnerIn('paris', { time: '12:30' }).reminder('2027-04-16')).toBe('2027-04-16 12:30');
  });

  test("the Friday block is read on the city's clock and calendar", () => {
    const block = runnerIn('apia', { jumuah }).day('2027-04-16').windows.at(-1);
    expect(block).toMatchObject({ name: 'jumuah', at: Date.parse('2027-04-15T23:00Z') });
  });

  test("Jumu'ah has the buffer on both sides", () => {
    const at = (time: string) =>
      runnerIn('birmingham', { time, jumuah: { on: true, start: '13:30', lengthMin: 60 } }).reminder(
        '2027-01-15',
      );
    expect(at('13:09')).toBe('2027-01-15 13:09');
    expect(at('13:18')).toBe('2027-01-15 14:50 jumuah');
  });

  test('a usual run length takes the nearest slot that holds the whole run', () => {
    const at = (time: string) => runnerIn('birmingham', { time, runLengthMin: 45 }).reminder('2027-04-10');
    expect(at('12:05')).toBe('2027-04-10 12:05');
    expect(at('12:06')).toBe('2027-04-10 12:05 dhuhr');
    expect(at('12:55')).toBe('2027-04-10 13:30 dhuhr');
  });

  test('a run goes earlier, however far, sooner than into the night', () => {
    const paris = runnerIn('paris', { method: 'France', time: '21:45', runLengthMin: 60 });
    expect(paris.clocks('2027-05-01')).toMatchObject({ maghrib: '21:06', isha: '22:26' });
    expect(paris.reminder('2027-05-01')).toBe('2027-05-01 19:46 isha maghrib');
  });

  test('a dawn run waits for Fajr sooner than start in the night', () => {
    const birmingham = runnerIn('birmingham', { time: '05:10', runLengthMin: 60 });
    expect(birmingham.clocks('2027-01-15').fajr).toBe('06:08');
    expect(birmingham.reminder('2027-01-15')).toBe('2027-01-15 06:28 fajr');
  });

  test('Tarawih is kept free from the eve of the first fast to the eve of the last', () => {
    const makkah = runnerIn('makkah', { time: '20:30', tarawih: { on: true, lengthMin: 90 } });
    const nights = ['2027-02-06', '2027-02-07', '2027-03-07', '2027-03-08'];
    expect(nights.map((date) => makkah.reminder(date).endsWith('tarawih'))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  test('a run after Tarawih follows Isha, and follows iftar on the eve of Eid', () => {
    const makkah = runnerIn('makkah', {
      method: 'UmmAlQura',
      ramadanTiming: 'afterTarawih',
      afterIftarMin: 60,
    });
    expect(makkah.reminder('2027-02-20')).toBe('2027-02-20 22:11');
    expect([makkah.clocks('2027-03-08').maghrib, makkah.reminder('2027-03-08')]).toEqual([
      '18:27',
      '2027-03-08 19:27',
    ]);
  });

  test('Ramadan timing follows Maghrib, on fasting days only', () => {
    const before = runnerIn('makkah', { time: '10:00', ramadanTiming: 'beforeIftar' });
    expect(before.clocks('2027-02-20').maghrib).toBe('18:21');
    expect(before.reminder('2027-02-20')).toBe('2027-02-20 17:16');
    expect(before.reminder('2027-03-09')).toBe('2027-03-09 10:00');
    const after = runnerIn('makkah', { method: 'UmmAlQura', ramadanTiming: 'afterIftar' });
    expect(after.reminder('2027-02-20')).toBe('2027-02-20 20:41 isha');
  });

  test('a run that must end before iftar gives way to Asr by starting earlier', () => {
    const makkah = runnerIn('makkah', { ramadanTiming: 'beforeIftar', bufferMin: 50, runLengthMin: 60 });
    expect(makkah.clocks('2027-02-20').asr).toBe('15:54');
    expect(makkah.reminder('2027-02-20')).toBe('2027-02-20 14:04 asr');
  });
});

describe('a time for each weekday', () => {
  const weekdayTimes = {
    1: { kind: 'clock', time: '07:00' },
    2: { kind: 'after', prayer: 'fajr', minutes: 30 },
    6: { kind: 'before', prayer: 'maghrib' },
  };

  test('is on the clock, after a prayer or before one, and other days keep the preferred time', () => {
    const { reminder, clocks } = runnerIn('birmingham', { weekdayTimes });
    expect([clocks('2027-04-10').maghrib, clocks('2027-04-13').fajr]).toEqual(['19:57', '04:05']);
    const times = ['10', '11', '12', '13'].map((date) => reminder(`2027-04-${date}`).slice(11));
    expect(times).toEqual(['18:52', '18:00', '07:00', '04:35']);
  });

  test('falls back on the preferred time where the prayers are not known', () => {
    const { settings, zone } = runnerIn('birmingham', { weekdayTimes, weekdays: [1, 2] });
    const plan = planReminders({ settings, zone, timetable: null }, Date.parse('2027-04-11'), 2);
    expect(plan.map(({ at }) => clockAt(at, zone))).toEqual(['07:00', '18:00']);
  });

  test('a run after Maghrib that cannot end before Isha stays after Maghrib, and says so', () => {
    const after = { 6: { kind: 'after', prayer: 'maghrib', minutes: 30 } };
    const paris = runnerIn('paris', { method: 'France', weekdayTimes: after, runLengthMin: 60 });
    const { at, cutShortBy } = reminderOn(dayOfDate('2027-05-01'), paris);
    expect([paris.local(at), cutShortBy.name]).toEqual(['2027-05-01 21:36', 'isha']);
  });
});

describe('planning', () => {
  test('reminders keep their local time across both clock changes', () => {
    const paris = runnerIn('paris', { time: '10:00' });
    const plan = planReminders(paris, Date.parse('2027-03-20T00:00Z'), 240);
    expect(paris.local(plan[239].at)).toBe('2027-11-14 10:00');
    expect(new Set(plan.map(({ at }) => clockAt(at, paris.zone)))).toEqual(new Set(['10:00']));
  });

  test('a skipped time moves on an hour, and a repeated one fires the first time', () => {
    const paris = runnerIn('paris', { time: '02:30' });
    expect(paris.reminder('2027-03-28')).toBe('2027-03-28 03:30');
    const autumn = planReminders(paris, Date.parse('2027-10-30T12:00Z'), 2).map(({ at }) => at);
    expect(autumn).toEqual([Date.parse('2027-10-31T00:30Z'), Date.parse('2027-11-01T01:30Z')]);
    expect(runnerIn('cairo', { time: '00:30' }).reminder('2027-04-30')).toBe('2027-04-30 01:30');
  });

  test("keeps last night's reminder while it is still to come after midnight", () => {
    const paris = runnerIn('paris', { method: 'France', time: '23:00', bufferMin: 60, weekdays: [2] });
    const [next] = planReminders(paris, Date.parse('2027-07-21T00:05+02:00'), 1);
    expect([next.day, paris.local(next.at)]).toEqual([dayOfDate('2027-07-20'), '2027-07-21 00:17']);
  });

  test('plans nothing without a weekday', () => {
    expect(planReminders(runnerIn('paris', { weekdays: [] }), 0, 60)).toEqual([]);
  });
});

test.each([
  ['19:32', null, 'maghrib 25'],
  ['19:57', 'maghrib 0', 'isha 120'],
  ['20:07', 'maghrib -10', 'isha 110'],
  ['20:17', null, 'isha 100'],
  ['23:11', null, 'fajr 300'],
])('at %s the prayer under way is %s, and the next is %s', (time, ...expected) => {
  const { timetable, zone } = runnerIn('birmingham');
  const { underWay, next } = prayersAround(timetable, zone, Date.parse(`2027-04-10T${time}+01:00`));
  expect([underWay, next].map((prayer) => prayer && `${prayer.name} ${prayer.inMin}`)).toEqual(expected);
});

test('reads a time as people type it', () => {
  const typed = ['7', '730', ' 07:30 ', '7h30', '19h', '19.30', '7:30 PM', '12am', '1930'];
  expect(typed.map(parseTime).join(' ')).toBe('07:00 07:30 07:30 07:30 19:00 19:30 19:30 00:00 19:30');
  for (const each of ['١٩:٣٠', '\u200f٧٫٣٠ م', '19,30', '19:30:00']) expect(parseTime(each)).toBe('19:30');
  for (const bad of ['', '24:00', '7:60', '7:3', '13pm', 'noon']) expect(parseTime(bad)).toBeNull();
});
