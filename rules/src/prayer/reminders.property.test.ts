import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../zones';
import { dayAt, weekdayOf } from '../clock';
import { planReminders, reminderOn } from './reminders';
import { HIGH_LATITUDE_RULES, METHODS, PRAYERS, RAMADAN_TIMINGS, RANGES } from './settings';
import { EVERY_DAY, PLACES, runnerIn } from './testing/places';
import { windowsOfDays } from './timetable';

const COUNT = 10;
const time = fc
  .integer({ min: 0, max: 1439 })
  .map((min) => new Date(min * MINUTE_MS).toISOString().slice(11, 16));
const basics = {
  weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
  time,
  method: fc.constantFrom(...METHODS),
  bufferMin: fc.integer(RANGES.bufferMin),
};
const extras = {
  asr: fc.constantFrom('standard', 'hanafi'),
  highLatitudeRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
  offsetsMin: fc.record(Object.fromEntries(PRAYERS.map((name) => [name, fc.integer(RANGES.offsetMin)]))),
  jumuah: fc.record({ on: fc.boolean(), start: time, lengthMin: fc.integer(RANGES.jumuahLengthMin) }),
  runLengthMin: fc.integer(RANGES.runLengthMin),
  ramadanTiming: fc.constantFrom(...RAMADAN_TIMINGS),
  afterIftarMin: fc.integer(RANGES.afterIftarMin),
  hijriShiftDays: fc.integer(RANGES.hijriShiftDays),
};
const instant = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2030-12-31') });

function faultsOf(runner: ReturnType<typeof runnerIn>, now: number, count: number): string[] {
  const { settings, timetable, zone, local } = runner;
  const plan = planReminders(runner, now, count);
  const faults = plan.flatMap(({ day, at, wanted, iftar }) => {
    const runEnd = at + settings.runLengthMin * MINUTE_MS;
    const met = windowsOfDays(timetable, day - 2, day + 2).filter(
      ({ start, end }) => at < end && runEnd > start,
    );
    return [
      at % MINUTE_MS !== 0 && 'is no whole minute',
      at <= now && 'is in the past',
      Math.abs(at - wanted) >= DAY_MS && 'moved by a whole day',
      (iftar?.timing === 'beforeIftar' ? runEnd > iftar.maghrib : at < wanted) && 'moved the wrong way',
      ...met.map(({ name }) => `meets ${name}`),
    ].flatMap((fault) => (fault ? `${local(at)} ${fault}` : []));
  });

  const first = dayAt(now, zone) - 3;
  const due = Array.from({ length: 7 * count + 14 }, (_, index) => first + index)
    .filter((day) => settings.weekdays.includes(weekdayOf(day)))
    .filter((day) => day > first + 6 || reminderOn(day, runner).at > now)
    .slice(0, count);
  if (plan.map(({ day }) => day).join() !== due.join())
    faults.push('is not one reminder for each chosen day');
  return faults;
}

test.each([
  ['the basic settings', basics],
  ['every setting', { ...basics, ...extras }],
])('with %s: one reminder per chosen day, valid, in the future and outside every window', (_, fields) => {
  const runners = fc.tuple(fc.constantFrom(...Object.keys(PLACES)), fc.record(fields));
  fc.assert(
    fc.property(runners, instant, ([place, settings], now) => {
      expect(faultsOf(runnerIn(place, settings), now, COUNT)).toEqual([]);
    }),
    { seed: 1448, numRuns: 2000 },
  );
});

test.each(['00:10', '11:45', '23:30'])('a Tromsø year at %s loses no reminder', (at) => {
  expect(faultsOf(runnerIn('tromso', { time: at }), Date.parse('2027-01-01'), 365)).toEqual([]);
});
