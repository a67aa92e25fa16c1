import fc from 'fast-check';
import { expect, test } from 'vitest';
import { overlapped } from './overlaps';

test('the losers are those found by comparing every pair', () => {
  const activity = fc
    .record({ startedAtMs: fc.nat(60), lasts: fc.nat(25), distanceM: fc.nat(6) })
    .map(({ lasts, ...rest }) => ({ ...rest, endedAtMs: rest.startedAtMs + lasts }));
  const property = fc.property(fc.array(activity, { maxLength: 20, size: 'max' }), (unsorted) => {
    const activities = [...unsorted].sort((a, b) => a.startedAtMs - b.startedAtMs);
    const expected = new Set();
    activities.forEach((earlier, index) => {
      for (const later of activities.slice(index + 1)) {
        if (earlier.endedAtMs > later.startedAtMs)
          expected.add(earlier.distanceM < later.distanceM ? earlier : later);
      }
    });
    const losers = overlapped(activities);
    expect(activities.map((each) => losers.has(each))).toEqual(activities.map((each) => expected.has(each)));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('ten times as many activities at the same time are not read a hundred times as often', () => {
  function readsFor(count: number) {
    let reads = 0;
    const activities = Array.from({ length: count }, (_, index) => ({
      startedAtMs: index,
      endedAtMs: count,
      get distanceM() {
        reads++;
        return (index * 7919) % 1000;
      },
    }));
    expect(overlapped(activities).size).toBe(count - 1);
    return reads;
  }
  expect(readsFor(5000) / readsFor(500)).toBeLessThan(15);
});
