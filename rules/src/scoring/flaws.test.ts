import { expect, test } from 'vitest';
import type { ActivityUpload } from '../contract/activities';
import { uploadOf } from '../testing/uploads';
import { factsOf } from './flaws';

const NOW_MS = Date.parse('2027-01-10T20:00:00Z');
const startedAt = '2027-01-10T08:00:00Z';
const threeKmRoute = uploadOf({ startedAt, distanceM: 3000 }).polyline;
const steady = (km: number, secondsPerKm: number) => ({
  distanceM: 1000 * km,
  movingSeconds: km * secondsPerKm,
  splitSeconds: Array<number>(km).fill(secondsPerKm),
});

test.each<[string, Partial<ActivityUpload>, string | null]>([
  ['499 m', { distanceM: 499 }, 'too_short'],
  ['500 m', { distanceM: 500 }, null],
  ['six hours', { movingSeconds: 21_600 }, null],
  ['a second over six hours', { movingSeconds: 21_601 }, 'too_long'],
  ['a long day with little moving', { endedAt: '2027-01-10T19:00:00Z' }, null],
  ['a clock ten minutes ahead', { startedAt: '2027-01-10T20:10:00Z' }, null],
  ['a start in an hour', { startedAt: '2027-01-10T21:00:00Z' }, 'future'],
  ['fast kilometres apart', { splitSeconds: [142, 600, 142] }, null],
  ['two fast kilometres in a row', { splitSeconds: [600, 142, 142] }, 'too_fast'],
  ['two just under 7 m/s', { splitSeconds: [600, 143, 143] }, null],
  ['a ride with its splits left out', { movingSeconds: 400, splitSeconds: [] }, 'too_fast'],
  ['sprints with long rests', { splitSeconds: [138, 138], endedAt: '2027-01-10T09:00:00Z' }, null],
  ['a ride with a long rest', { splitSeconds: [110, 110], endedAt: '2027-01-10T09:00:00Z' }, 'too_fast'],
  ['5 km in 14:30', steady(5, 174), null],
  ['a marathon at 2:15 pace', steady(42, 192), null],
  ['12 km at 24 km/h', steady(12, 150), 'too_fast'],
  ['30 km at 22 km/h', steady(30, 163), 'too_fast'],
  ['100 km at 20 km/h', steady(100, 180), 'too_fast'],
  [
    'a ride, then a long walk',
    { ...steady(35, 250), splitSeconds: [...steady(30, 160).splitSeconds, 790, 790, 790, 790, 790] },
    'too_fast',
  ],
  ['a route a little short', { polyline: threeKmRoute }, null],
  ['a route far too short', { distanceM: 4000, polyline: threeKmRoute }, 'inconsistent'],
  ['the same at a slow climb', { distanceM: 4000, movingSeconds: 6000, polyline: threeKmRoute }, null],
  ['no route, however slow', { movingSeconds: 21_000, polyline: '' }, 'inconsistent'],
  ['no route', { polyline: '' }, 'inconsistent'],
  ['a route that is all pauses', { segmentBreaks: [1, 2] }, 'inconsistent'],
  ['more moving time than time', { endedAt: '2027-01-10T08:10:00Z' }, 'inconsistent'],
  ['a distance in no time', { distanceM: 900, movingSeconds: 0 }, 'inconsistent'],
])('%s', (_, changes, flaw) => {
  expect(factsOf(uploadOf({ startedAt, ...changes }), NOW_MS).flaw).toBe(flaw);
});
