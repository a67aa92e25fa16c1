import { expect, test } from 'vitest';
import { completesSession, progressOf } from './programs';

const NONE = { targetDistanceM: null, targetSeconds: null, intervals: null };
const halfHour = { ...NONE, targetSeconds: 1800 };
const repeats = { ...halfHour, intervals: { repeats: 6, workSeconds: 60, recoverySeconds: 90 } };

test.each([
  ['a false start', halfHour, [0, 40, 40], false],
  ['a false start left open for an hour', repeats, [0, 40, 3600], false],
  ['a second short of 80% of the time', halfHour, [4000, 1439, 1800], false],
  ['80% of the time', halfHour, [4000, 1440, 1440], true],
  ['80% of the distance', { ...NONE, targetDistanceM: 21_100 }, [16_880, 6000, 6000], true],
  ['the distance, well inside the time', { ...halfHour, targetDistanceM: 5000 }, [5000, 1200, 1200], true],
  ['intervals with every recovery taken standing', repeats, [3500, 1260, 1800], true],
  ['intervals given up after 21 minutes', repeats, [3500, 1260, 1260], false],
])('%s', (_, workout, [distanceM, movingSeconds, elapsedSeconds], completes) => {
  const [startedAt, endedAt] = [0, elapsedSeconds].map((seconds) => new Date(seconds * 1000).toISOString());
  expect(completesSession(workout, { distanceM, movingSeconds, startedAt, endedAt })).toBe(completes);
});

test.each([
  [[], 'a'],
  [['b', 'gone'], 'c'],
  [['a', 'c'], 'b'],
  [['a', 'b', 'c'], undefined],
])('with %j done, the next session is %s', (done, next) => {
  const sessions = [...['a', 'b', 'c'].map((id) => ({ id, kind: 'easy' })), { id: 'off', kind: 'rest' }];
  expect(progressOf(sessions, done).next?.id).toBe(next);
});
