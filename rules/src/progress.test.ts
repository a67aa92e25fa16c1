import { expect, test } from 'vitest';
import { dayOfDate } from './clock';
import type { Progress } from './contract/progress';
import { bestSeconds, recentWeeks, streakDays } from './progress';

const NONE: Progress = { distanceM: 0, activityCount: 0, weeks: [], streak: null, bests: [] };

test('a best is the fastest stretch of whole kilometres, wherever it lies', () => {
  const splits = [400, 300, 310, 290, 305, 295, 500];
  expect([1, 5, 10].map((km) => bestSeconds(splits, km))).toEqual([290, 1500, null]);
});

test.each([
  ['2027-01-10', '2027-01-04'],
  ['2027-01-11', '2027-01-11'],
])('on %s the week began on %s, and empty weeks are shown', (today, monday) => {
  const weeks = recentWeeks({ ...NONE, weeks: [{ monday, distanceM: 5 }] }, dayOfDate(today));
  expect(weeks.map(({ distanceM }) => distanceM)).toEqual([0, 0, 0, 0, 0, 0, 0, 5]);
});

test('a streak stands through the day after its last activity, and no longer', () => {
  const progress = { ...NONE, streak: { firstDate: '2026-12-30', lastDate: '2027-01-01' } };
  const days = ['2027-01-01', '2027-01-02', '2027-01-03'].map((today) =>
    streakDays(progress, dayOfDate(today)),
  );
  expect(days).toEqual([3, 3, 0]);
});
