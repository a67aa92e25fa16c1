import { splitsOf } from './splits';

test('what is left after the last kilometre gets its own pace, and is never the fastest', () => {
  expect(splitsOf([360, 330, 350], 3200, 1100)).toMatchObject([
    { endM: 1000, elapsedSeconds: 360, secPerKm: 360, isFastest: false },
    { endM: 2000, elapsedSeconds: 690, secPerKm: 330, isFastest: true },
    { endM: 3000, elapsedSeconds: 1040, secPerKm: 350, isFastest: false },
    { endM: 3200, elapsedSeconds: 1100, secPerKm: 300, isFastest: false },
  ]);
});

test('a few metres over, or no distance at all, make no split', () => {
  expect(splitsOf([360], 1004, 362)).toHaveLength(1);
  expect(splitsOf([], 0, 30)).toEqual([]);
});
