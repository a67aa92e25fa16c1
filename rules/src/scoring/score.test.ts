import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { ScoringFacts } from '../contract/points';
import { uploadOf } from '../testing/uploads';
import { DAY_MS } from '../zones';
import { DEFAULT_POINT_CONFIG } from './config';
import { factsOf } from './flaws';
import type { Terms } from './formula';
import { SCORE_REACH, scoreActivities, scoreOf } from './score';

type Scorable = ScoringFacts & Terms;

const scoreAll = (activities: Scorable[]) => scoreActivities(activities, (activity) => activity);

function at(
  startedAt: string,
  upload: Partial<Parameters<typeof uploadOf>[0]> = {},
  terms: Partial<Scorable> = {},
): Scorable {
  const facts = factsOf(uploadOf({ startedAt: `2027-${startedAt}:00Z`, ...upload }), Infinity);
  return { ...facts, config: DEFAULT_POINT_CONFIG, plan: 'free', ...terms };
}

/** Each one's distance, pace, plan and streak points, or why it has none. */
function lines(...activities: Scorable[]) {
  const scores = scoreAll(activities);
  return activities.map(({ id }) => {
    const { zeroReason, pointLines } = scoreOf(scores, id);
    return zeroReason ?? pointLines.map(({ points }) => points).join(' ');
  });
}

describe('the formula', () => {
  const config = { ...DEFAULT_POINT_CONFIG, ptsPerKmRun: 100, walkFactor: 0.29 };
  test.each([
    ['3.20 km run', {}, {}, '32 0 0 0'],
    ['3.29 km run', { distanceM: 3299 }, {}, '32 0 0 0'],
    ['2 km walk', { type: 'walk', distanceM: 2000 }, {}, '10 0 0 0'],
    ['2.3 km hike', { type: 'hike', distanceM: 2300 }, {}, '11 0 0 0'],
    ['run with Essentiel', {}, { plan: 'essentiel' }, '32 0 3 0'],
    ['run with Solidaire', {}, { plan: 'solidaire' }, '32 0 6 0'],
    ['distance that floats round down', { distanceM: 4100 }, { config }, '410 0 0 0'],
    ['factor that floats round down', { type: 'walk', distanceM: 1000 }, { config }, '29 0 0 0'],
  ] as const)('a %s', (_, upload, terms, expected) => {
    expect(lines(at('01-10T08:00', upload, terms))).toEqual([expected]);
  });
});

describe('the pace bonus', () => {
  test('needs a pace strictly better than total time over total distance', () => {
    const history = [
      at('01-01T08:00', { distanceM: 9000, movingSeconds: 2700 }),
      at('01-03T08:00', { distanceM: 1000, movingSeconds: 600 }),
    ];
    const last = (movingSeconds: number) =>
      lines(...history, at('01-10T08:00', { distanceM: 1000, movingSeconds }))[2];
    expect([last(330), last(329)]).toEqual(['10 0 0 0', '10 5 0 0']);
  });

  test('looks back exactly 30 days', () => {
    const after = (start: string) => lines(at('01-01T08:00'), at(start, { movingSeconds: 1000 }))[1];
    expect([after('01-31T08:00'), after('01-31T08:01')]).toEqual(['32 5 0 0', '32 0 0 0']);
  });

  test('is neither earned by walks nor made easier by them, or by runs that earned nothing', () => {
    const slow = { movingSeconds: 3000 };
    const others = [at('01-01T08:00', { ...slow, type: 'walk' }), at('01-03T08:00', slow, { voided: true })];
    expect(
      lines(...others, at('01-10T08:00'), at('01-12T08:00', { type: 'walk', movingSeconds: 900 })).slice(2),
    ).toEqual(['32 0 0 0', '16 0 0 0']);
  });
});

describe('the streak bonus', () => {
  test("follows the calendar of the activity's own zone", () => {
    const next = (timeZone: string) => lines(at('01-09T08:00'), at('01-10T23:30', { timeZone }))[1];
    expect([next('UTC'), next('Europe/Paris')]).toEqual(['32 0 0 10', '32 0 0 0']);
  });

  test('holds across a day of 25 hours', () => {
    const paris = { timeZone: 'Europe/Paris' };
    expect(lines(at('10-29T22:01', paris), at('10-31T22:59', paris))[1]).toBe('32 0 0 10');
  });

  test('goes, like the pace bonus, to the first three scoring activities of a day', () => {
    const slices = ['08', '09', '10', '11', '12'].map((hour, i) =>
      at(`01-10T${hour}:00`, { distanceM: i === 1 ? 400 : 1000, movingSeconds: 300 - i }),
    );
    expect(lines(at('01-09T08:00'), ...slices).slice(1)).toEqual([
      '10 5 0 10',
      'too_short',
      '10 5 0 10',
      '10 5 0 10',
      '10 0 0 0',
    ]);
  });
});

describe('overlaps', () => {
  test('the shorter earns nothing, and of equals the later', () => {
    expect(lines(at('01-10T08:00'), at('01-10T08:10', { distanceM: 5000 }))).toEqual(['overlap', '50 0 0 0']);
    expect(lines(at('01-10T08:01'), at('01-10T08:00'))).toEqual(['overlap', '32 0 0 0']);
  });

  test('one may start as the other ends', () => {
    expect(
      lines(at('01-10T08:00', { movingSeconds: 1200 }), at('01-10T08:20', { movingSeconds: 1200 })),
    ).not.toContain('overlap');
  });

  test('an activity that earns nothing takes nothing from another', () => {
    const ride = at('01-10T08:00', { distanceM: 30_000, movingSeconds: 3600 });
    expect(lines(ride, at('01-10T08:10'))).toEqual(['too_fast', '32 0 0 0']);
  });

  test('a recording finished days later cancels nothing after its first day', () => {
    const forgotten = at('01-10T08:00', { distanceM: 9000, endedAt: '2027-01-20T08:00:00Z' });
    expect(lines(forgotten, at('01-15T08:00'))[1]).toBe('32 0 0 0');
  });
});

test('a score depends on no order, and on nothing beyond its reach', () => {
  const activity = fc
    .record({
      hour: fc.nat(70 * 24),
      hours: fc.integer({ min: 1, max: 40 }),
      distanceM: fc.integer({ min: 400, max: 6000 }),
    })
    .map(({ hour, hours, distanceM }) => {
      const startedAtMs = (hour * DAY_MS) / 24;
      return at(
        '01-01T00:00',
        { distanceM, movingSeconds: 1500 },
        { startedAtMs, endedAtMs: startedAtMs + (hours * DAY_MS) / 24 },
      );
    });
  const property = fc.property(fc.array(activity, { minLength: 20, maxLength: 50 }), (activities) => {
    const scores = scoreAll(activities);
    for (const { id, startedAtMs } of activities) {
      const near = activities.filter(
        (other) =>
          other.startedAtMs >= startedAtMs - SCORE_REACH.beforeMs &&
          other.startedAtMs <= startedAtMs + SCORE_REACH.afterMs,
      );
      expect(scoreAll(near.reverse()).get(id)).toEqual(scores.get(id));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});
