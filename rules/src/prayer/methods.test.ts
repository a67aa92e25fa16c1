import { CalculationMethod, Coordinates, PrayerTimes } from 'adhan';
import { expect, test } from 'vitest';
import { dayOfDate } from '../clock';
import { MINUTE_MS } from '../zones';
import { withMethod } from './localConvention';
import { METHOD_TABLE, METHODS, usualMethod } from './methods';
import { PLACES, runnerIn } from './testing/places';

const untouchedIn = (name) => runnerIn(name, { method: null });

test.each([
  ['MWL', 'MuslimWorldLeague'],
  ['ISNA', 'NorthAmerica'],
  ['UmmAlQura', 'UmmAlQura'],
  ['Egypt', 'Egyptian'],
  ['Karachi', 'Karachi'],
  ['Dubai', 'Dubai'],
  ['Moonsighting', 'MoonsightingCommittee'],
  ['Kuwait', 'Kuwait'],
  ['Qatar', 'Qatar'],
  ['Singapore', 'Singapore'],
  ['Tehran', 'Tehran'],
  ['Turkey', 'Turkey'],
])("%s gives the times of adhan's %s", (method, preset) => {
  const { times } = runnerIn('cairo', { method }).day('2027-10-12');
  const adhan = new PrayerTimes(
    new Coordinates(PLACES.cairo[0], PLACES.cairo[1]),
    new Date(2027, 9, 12),
    CalculationMethod[preset](),
  );
  expect(times).toEqual(Object.fromEntries(Object.keys(times).map((name) => [name, adhan[name].getTime()])));
});

test('a country has one usual method, and MWL where none is listed', () => {
  const listed = METHODS.flatMap((method) => METHOD_TABLE[method].usualIn);
  expect(new Set(listed).size).toBe(listed.length);
  expect(['GB', 'DE', 'AE', 'MA', 'ES', ''].map(usualMethod).join(' ')).toBe(
    'Moonsighting DiyanetEurope Dubai Morocco MWL MWL',
  );
});

test("Karachi's Asr is Hanafi until the user says otherwise, and Istanbul's is not", () => {
  const asr = (name, school) => runnerIn(name, { method: null, asr: school }).clocks('2027-01-15').asr;
  expect(asr('karachi', null)).toBe(asr('karachi', 'hanafi'));
  expect(asr('karachi', null)).not.toBe(asr('karachi', 'standard'));
  expect(asr('istanbul', null)).toBe(asr('istanbul', 'standard'));
});

test("Dubai's Isha does not wait two hours in Ramadan", () => {
  const { isha, maghrib } = untouchedIn('dubai').day('2027-02-20').times;
  expect((isha - maghrib) / MINUTE_MS).toBeLessThan(80);
});

test('Diyanet keeps a northern summer night, and a winter day, five hours long', () => {
  const hoursOfDay = (date) => {
    const { sunrise, maghrib } = untouchedIn('umea').day(date).times;
    return (maghrib - sunrise) / (60 * MINUTE_MS);
  };
  expect(['2027-06-21', '2027-12-21'].map(hoursOfDay)).toEqual([19, 5]);
});

test.each(METHODS)('%s gives ordered times all year, from the equator to 64° north', (method) => {
  for (const name of ['jakarta', 'berlin', 'umea']) {
    const { timetable } = runnerIn(name, { method });
    for (let day = dayOfDate('2027-01-01'); day < dayOfDate('2028-01-01'); day += 5) {
      const times = Object.values(timetable(day).times);
      expect(times, `${name}, day ${day}`).toEqual(times.filter(Number.isFinite).sort((a, b) => a - b));
    }
  }
});

test("taking the country's method brings its own Asr and summer rule, and undoes no other choice", () => {
  const chosen = { asr: 'standard', highLatitudeRule: 'seventhofthenight' };
  expect(withMethod(chosen, null, 'PK')).toEqual({ ...chosen, method: null, asr: null });
  expect(withMethod(chosen, null, 'DE')).toEqual({ ...chosen, method: null, highLatitudeRule: null });
  expect(withMethod(chosen, 'ISNA', 'PK')).toEqual({ ...chosen, method: 'ISNA' });
});
