import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { clockAt, dayOfDate, parseTime } from '../clock';
import { prayersAround } from './prayersAround';
import { planReminders } from './reminders';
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
    expect(paris.reminder('2027-04-16')).toBe('2027-04-16 13:15 jumuah');
    expect(paris.reminder('2027-04-15')).toBe('2027-04-15 12:30');
    expect(runnerIn('paris', { time: '12:30' }).reminder('2027-04-16')).toBe('2027-04-16 12:30');
  });

  test("the Friday block is read on the city's clock and calendar", () => {
    const block = runnerIn('apia', { jumuah }).day('2027-04-16').windows.at(-1);
    expect(block).toMatchObject({ name: 'jumuah', start: Date.parse('2027-04-15T23:00Z') });
  });

  test('a usual run length makes the whole run clear the next prayer', () => {
    const at = (time: string) => runnerIn('birmingham', { time, runLengthMin: 45 }).reminder('2027-04-10');
    expect(at('12:05')).toBe('2027-04-10 12:05');
    expect(at('12:06')).toBe('2027-04-10 13:30 dhuhr');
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
  expect(parseTime('١٩:٣٠')).toBe('19:30');
  for (const bad of ['', '24:00', '7:60', '7:3', '13pm', 'noon']) expect(parseTime(bad)).toBeNull();
});
