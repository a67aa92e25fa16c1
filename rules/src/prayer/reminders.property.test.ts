import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clockAt, dayAt, instantAt, weekdayOf } from '../clock';
import { DAY_MS, MINUTE_MS } from '../zones';
import { ASR_SCHOOLS, byPrayer, HIGH_LATITUDE_RULES, PRAYERS } from './convention';
import { METHODS } from './methods';
import { asScheduled, planReminders, reminderOn } from './reminders';
import { RAMADAN_TIMINGS, RANGES } from './settings';
import { EVERY_DAY, PLACES, runnerIn } from './testing/places';
import { windowsOfDays } from './timetable';

const COUNT = 10;
const HOUR_MS = 60 * MINUTE_MS;
const place = fc.constantFrom(...Object.keys(PLACES));
const prayer = fc.constantFrom(...PRAYERS);
const time = fc
  .integer({ min: 0, max: 1439 })
  .map((min) => new Date(min * MINUTE_MS).toISOString().slice(11, 16));
const between = (from: string, to: string) =>
  fc.noBias(fc.integer({ min: Date.parse(from), max: Date.parse(to) }));
/** Half fall in or beside Ramadan. */
const instant = fc.oneof(between('2027-01-01', '2030-12-31'), between('2027-02-01', '2027-03-10'));
const weekdayTime = fc.oneof(
  fc.record({ kind: fc.constant('clock'), time }),
  fc.record({ kind: fc.constant('after'), prayer, minutes: fc.integer(RANGES.afterPrayerMin) }),
  fc.record({ kind: fc.constant('before'), prayer }),
);
const basics = {
  weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
  time,
  method: fc.option(fc.constantFrom(...METHODS)),
  bufferMin: fc.integer(RANGES.bufferMin),
};
/** The options that move a run without asking for another. */
const nudges = {
  bufferMin: basics.bufferMin,
  method: basics.method,
  asr: fc.option(fc.constantFrom(...ASR_SCHOOLS)),
  highLatitudeRule: fc.option(fc.constantFrom(...HIGH_LATITUDE_RULES)),
  offsetsMin: fc.record(byPrayer(() => fc.integer(RANGES.offsetMin))),
  jumuah: fc.record({ on: fc.boolean(), start: time, lengthMin: fc.integer(RANGES.jumuahLengthMin) }),
  tarawih: fc.record({ on: fc.boolean(), lengthMin: fc.integer(RANGES.tarawihLengthMin) }),
  runLengthMin: fc.integer(RANGES.runLengthMin),
  afterIftarMin: fc.integer(RANGES.afterIftarMin),
};
const everything = {
  ...basics,
  ...nudges,
  weekdayTimes: fc.dictionary(fc.constantFrom(...'0123456'), weekdayTime),
  ramadanTiming: fc.constantFrom(...RAMADAN_TIMINGS),
  hijriShiftDays: fc.integer(RANGES.hijriShiftDays),
  table: fc.array(fc.record({ on: instant, ...byPrayer(() => fc.integer({ min: -70, max: 70 })) }), {
    maxLength: 2,
  }),
};

/** `table` stands for a mosque's: on each of its days, so many minutes from the computed times. */
function runnerWith(name, { table = [], ...settings }) {
  const { timetable, zone } = runnerIn(name);
  const typedDays = table.map((row) => ({
    day: dayAt(row.on, zone),
    times: byPrayer((each) =>
      clockAt(timetable(dayAt(row.on, zone)).times[each] + row[each] * MINUTE_MS, zone),
    ),
  }));
  return runnerIn(name, { ...settings, typedDays });
}

const windowsMet = ({ timetable }, { day, at }, runMs = 0) =>
  windowsOfDays(timetable, day - 2, day + 2).filter(({ start, end }) => at < end && at + runMs > start);

function faultsOf(runner, now: number, count: number): string[] {
  const { settings, zone, local } = runner;
  const plan = planReminders(runner, now, count);
  const faults = plan.flatMap((reminder) => {
    const { day, at, wanted, runMs, tie, cutShortBy } = reminder;
    const isNight =
      at > Math.max(wanted, instantAt(day, '22:00', zone)) ||
      at < Math.min(wanted, instantAt(day, '05:00', zone));
    const dayStarts = Array.from(
      { length: 60 },
      (_, step) => instantAt(day, '05:00', zone) + step * 15 * MINUTE_MS,
    );
    const freeStarts = () =>
      dayStarts.filter((start) => windowsMet(runner, { day, at: start }, runMs).length === 0);
    const isFreeToMove =
      runMs > 0 &&
      settings.ramadanTiming === 'keep' &&
      (settings.weekdayTimes[weekdayOf(day)]?.kind ?? 'clock') === 'clock';
    const isBetter = (start) => isNight || cutShortBy || Math.abs(start - wanted) < Math.abs(at - wanted);
    return [
      at % MINUTE_MS !== 0 && 'is no whole minute',
      at <= now && 'is in the past',
      Math.abs(at - wanted) >= DAY_MS && 'moved by a whole day',
      runMs === 0 && at < wanted && 'moved earlier with no run length',
      tie?.kind === 'after' && at < tie.prayerAt && 'is not after its prayer',
      tie?.kind === 'before' && at + runMs > tie.prayerAt && 'does not finish before its prayer',
      isFreeToMove &&
        (at !== wanted || cutShortBy) &&
        freeStarts().some(isBetter) &&
        'passed over a better slot by day',
      ...windowsMet(runner, reminder, cutShortBy ? 0 : runMs).map(({ name }) => `meets ${name}`),
    ].flatMap((fault) => (fault ? `${local(at)} ${fault}` : []));
  });

  const first = dayAt(now, zone) - 3;
  const due = Array.from({ length: 7 * count + 14 }, (_, index) => first + index)
    .filter((day) => settings.weekdays.includes(weekdayOf(day)))
    .filter((day) => day > first + 6 || reminderOn(day, runner).at > now)
    .slice(0, count);
  const days = plan.map(({ day }) => day).sort((a, b) => a - b);
  return days.join() === due.join() ? faults : [...faults, 'is not one reminder for each chosen day'];
}

test.each([
  ['the basic settings', basics],
  ['every setting', everything],
])('with %s: one reminder per chosen day, valid, in the future and outside every window', (_, fields) => {
  fc.assert(
    fc.property(place, fc.record(fields), instant, (name, settings, now) => {
      expect(faultsOf(runnerWith(name, settings), now, COUNT)).toEqual([]);
    }),
    { seed: 1448, numRuns: 600 },
  );
});

test('settings changed around its time neither lose a reminder, repeat it, nor leave it in a window', () => {
  const changes = fc.array(
    fc.record({ afterMin: fc.integer({ min: 0, max: 90 }), to: fc.record(nudges, { requiredKeys: [] }) }),
    { minLength: 1, maxLength: 4 },
  );
  fc.assert(
    fc.property(place, fc.record(everything), instant, changes, (name, chosen, around, steps) => {
      let settings = { ...chosen, weekdays: EVERY_DAY };
      let runner = runnerWith(name, settings);
      const day = dayAt(around, runner.zone);
      let now = reminderOn(day, runner).at - HOUR_MS;
      let scheduled = [];
      for (const { afterMin, to } of [{ afterMin: 0, to: {} }, ...steps]) {
        now += afterMin * MINUTE_MS;
        runner = runnerWith(name, (settings = { ...settings, ...to }));
        const plan = planReminders(runner, now, 4, scheduled);
        expect(plan.flatMap((reminder) => windowsMet(runner, reminder))).toEqual([]);
        scheduled = [
          ...scheduled.filter(({ at }) => at <= now),
          ...plan.map((each) => asScheduled(each, runner)),
        ];
        expect(scheduled.filter((each) => each.day === day)).toHaveLength(1);
      }
    }),
    { seed: 1448, numRuns: 200 },
  );
});

test.each(['00:10', '11:45', '23:30'])('a Tromsø year at %s loses no reminder', (at) => {
  expect(faultsOf(runnerIn('tromso', { time: at }), Date.parse('2027-01-01'), 365)).toEqual([]);
});
