import { cityAt } from '@charity/rules/prayer/cities';
import { createCitySearch } from '@charity/rules/prayer/citySearch';
import { dayAt, dayOfDate, instantAt, zoneNamed } from '@charity/rules/clock';
import { conventionIn } from '@charity/rules/prayer/localConvention';
import { prayerDay } from '@charity/rules/prayer/prayerDay';
import { MID_MORNING } from '@charity/rules/prayer/reminders';
import { DEFAULT_REMINDER_SETTINGS } from '@charity/rules/prayer/settings';
import { isKnownZone, MINUTE_MS } from '@charity/rules/zones';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const table = JSON.parse(readFileSync(new URL('../mobile/src/data/cities.json', import.meta.url), 'utf8'));
const search = createCitySearch(table);
const found = (typed: string) =>
  search(typed).map(({ mainName, countryCode }) => `${mainName} ${countryCode}`);
const timesIn = (city, day, zone) =>
  prayerDay(
    day,
    { ...city, zone, hijriShiftDays: 0 },
    conventionIn(city.countryCode, DEFAULT_REMINDER_SETTINGS),
  ).times;

test.each([
  ['Makkah', 'Mecca SA'],
  ['la mecque', 'Mecca SA'],
  ['مكة', 'Mecca SA'],
  ['Londres', 'London GB'],
  ['alger', 'Algiers DZ'],
  ['  TROMSO ', 'Tromsø NO'],
  ['Tromsø', 'Tromsø NO'],
  ['trappes', 'Trappes FR'],
  ['clichy sous bois', 'Clichy-sous-Bois FR'],
  ['clichysousbois', 'Clichy-sous-Bois FR'],
  ['St. Etienne', 'Saint-Étienne FR'],
  ['İstanbul', 'Istanbul TR'],
  ['ndjamena', "N'Djamena TD"],
  ['birm', 'Birmingham GB'],
  ['Birmingham, Alabama', 'Birmingham US'],
  ['st denis france', 'Saint-Denis FR'],
  ['londres royaume-uni', 'London GB'],
  ['Houston TX', 'Houston US'],
  ['Paris, TX 75460, USA', 'Paris US'],
  ['London ON', 'London CA'],
  ['Paris 15', 'Paris FR'],
  ['Paris 15ème arrondissement', 'Paris FR'],
  ['75015', 'Paris FR'],
  ['Saint-Denis 93200', 'Saint-Denis FR'],
  ['97400 Saint-Denis', 'Saint-Denis RE'],
  ['BD8 7AA', 'Bradford GB'],
  ['Bradford, West Yorkshire', 'Bradford GB'],
  ['Blackburn, Lancashire', 'Blackburn GB'],
  ['Sparkbrook, Birmingham', 'Birmingham GB'],
  ['Neukölln', 'Neukölln DE'],
  ['الصويرة', 'Essaouira MA'],
  ['صويرة', 'Essaouira MA'],
  ['المنستير', 'Monastir TN'],
])('"%s" finds %s first', (typed, city) => {
  expect(found(typed)[0]).toBe(city);
});

test('shows a city under the name that was typed', () => {
  const shown = ['londres', 'la mecque', 'munchen', 'الصويرة', 'lond'].map((typed) => search(typed)[0].name);
  expect(shown).toEqual(['Londres', 'La Mecque', 'München', 'الصويرة', 'London']);
});

test("a state's code beats a state that begins with the same letters", () => {
  expect(search('Jackson MI').map(({ region }) => region)).toEqual(['Michigan', 'Mississippi']);
});

test('tells namesakes apart by region and country', () => {
  expect(search('Saint-Denis').slice(0, 2)).toMatchObject([
    { countryCode: 'RE', timeZone: 'Indian/Reunion' },
    { region: 'Île-de-France', country: { en: 'France', fr: 'France' }, timeZone: 'Europe/Paris' },
  ]);
});

test('lists no numbered district and no city twice, and nothing for nonsense', () => {
  expect(found('marseille')).toEqual(['Marseille FR']);
  expect(new Set(search('s').map(({ id }) => id)).size).toBe(40);
  for (const typed of ['', ' - ', '.*', 'zzzzqq', 'xq '.repeat(5000)]) expect(found(typed)).toEqual([]);
});

test('in every bundled city Dhuhr falls on the date asked for', () => {
  const wrong = table.names
    .map((_, id) => cityAt(table, id))
    .filter((city) => {
      const [day, zone] = [dayOfDate('2027-01-01') + (city.id % 365), zoneNamed(city.timeZone)];
      const { dhuhr } = timesIn(city, day, zone);
      return !isKnownZone(city.timeZone) || dayAt(dhuhr, zone) !== day;
    });
  expect(table.names.length).toBeGreaterThan(25_000);
  expect(wrong).toEqual([]);
});

test.each(['2027-01-01', '2027-11-03'])(
  'on %s mid-morning is half an hour clear of prayers in every city',
  (date) => {
    const tooNear = table.names
      .map((_, id) => cityAt(table, id))
      .filter((city) => {
        const [day, zone] = [dayOfDate(date), zoneNamed(city.timeZone)];
        const { fajr, dhuhr } = timesIn(city, day, zone);
        const at = instantAt(day, MID_MORNING, zone);
        return Math.min(at - fajr, dhuhr - at) < 30 * MINUTE_MS;
      });
    expect(tooNear).toEqual([]);
  },
);
