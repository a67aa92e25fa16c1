import fc from 'fast-check';
import { expect, test } from 'vitest';
import { METRES_PER_DEGREE, routeLengthM } from './route';
import { withoutEnds } from './routeEnds';

const north = (...metres) => metres.map((each) => ({ lat: each / METRES_PER_DEGREE, lon: 2 }));
const inMetres = (segments) =>
  segments.map((segment) => segment.map(({ lat }) => Math.round(lat * METRES_PER_DEGREE)));

test('exactly 200 m go from each end, even between far-apart points', () => {
  expect(inMetres(withoutEnds([north(0, 1600, 3200)]))).toEqual([[200, 1600, 3000]]);
});

test('a short route keeps its middle third', () => {
  expect(inMetres(withoutEnds([north(0, 300)]))).toEqual([[100, 200]]);
});

test('a pause stays a gap, and its length is not counted as hidden', () => {
  const route = [north(0, 50), north(900, 1500), north(2300, 3000)];
  expect(inMetres(withoutEnds(route))).toEqual([
    [1050, 1500],
    [2300, 2800],
  ]);
});

test('any route keeps a line, of its length less the two ends', () => {
  const segment = fc.array(fc.integer({ min: 0, max: 2000 }), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(fc.array(segment, { minLength: 1, maxLength: 4 }), (stretches) => {
      const route = stretches.map((metres) => north(...metres));
      const lengthM = routeLengthM(route);
      const kept = withoutEnds(route);
      expect(kept.length).toBeGreaterThan(0);
      expect(routeLengthM(kept)).toBeCloseTo(Math.max(lengthM - 400, lengthM / 3), 3);
    }),
    { seed: 22 },
  );
});
