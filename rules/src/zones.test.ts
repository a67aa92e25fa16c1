import { expect, test } from 'vitest';
import { dateAt, zoneNamed } from './clock';
import { countryOfZone, isKnownZone, utcOffsetMinutes } from './zones';

test.each([
  ['Europe/Paris', '2027-03-28T00:59:00Z', 60],
  ['Europe/Paris', '2027-03-28T01:00:00Z', 120],
  ['Asia/Calcutta', '2027-01-01T00:00:00Z', 330],
  ['America/St_Johns', '2027-01-01T00:00:00Z', -210],
  ['UTC', '2027-01-01T00:00:00Z', 0],
  ['GMT+01:00', '2027-07-01T00:00:00Z', 60],
  ['-03:30', '2027-07-01T00:00:00Z', -210],
])('%s at %s is %i minutes from UTC', (zone, instant, minutes) => {
  expect([isKnownZone(zone), utcOffsetMinutes(Date.parse(instant), zone)]).toEqual([true, minutes]);
});

test.each(['Mars/Olympus_Mons', 'constructor', ''])('"%s" is unknown and counts as UTC', (zone) => {
  expect([isKnownZone(zone), utcOffsetMinutes(0, zone)]).toEqual([false, 0]);
});

test('a zone shared between countries, or known by an old name, gives the country of its own city', () => {
  const zones = [
    'Asia/Riyadh',
    'Asia/Kuwait',
    'Asia/Singapore',
    'America/Toronto',
    'Asia/Calcutta',
    'GMT+01:00',
  ];
  expect(zones.map(countryOfZone)).toEqual(['SA', 'KW', 'SG', 'CA', 'IN', '']);
});

test('beyond its table, a zone keeps its winter offset', () => {
  expect(utcOffsetMinutes(Date.parse('2090-07-01T00:00:00Z'), 'Europe/Paris')).toBe(60);
});

test('the day turns at local midnight', () => {
  const midnightMs = Date.parse('2026-12-31T23:00:00Z');
  expect([midnightMs - 1, midnightMs].map((ms) => dateAt(ms, zoneNamed('Europe/Paris')))).toEqual([
    '2026-12-31',
    '2027-01-01',
  ]);
});
