import { z } from 'zod';
import { pointConfig } from '../scoring/config';
import { activityLine, activityType, flaw } from './activities';
import { endpoint } from './endpoint';
import { count, cursor, houseId, id, instant, month, planId } from './fields';

export const getMyPoints = endpoint({
  method: 'GET',
  path: '/me/points',
  access: 'member',
  summary: "A month's totals, and its activities line by line, newest first, 50 a page",
  query: z.object({ month: month.optional(), cursor: cursor.optional() }),
  response: z.object({
    month,
    points: count,
    distanceM: count,
    activityCount: count,
    activities: z.array(activityLine),
    nextCursor: cursor.nullable(),
  }),
});

const scoringFacts = z.object({
  id,
  type: activityType,
  startedAtMs: z.number(),
  endedAtMs: z.number(),
  timeZone: z.string(),
  distanceM: count,
  movingSeconds: count,
  flaw: flaw.nullable(),
  voided: z.boolean(),
});
export type ScoringFacts = z.infer<typeof scoringFacts>;

const scoringBasis = z.object({
  asOf: instant,
  config: pointConfig,
  plan: planId,
  planExpiresAt: instant.nullable(),
  /** Of the month that `asOf` is in. */
  housePoints: z.record(houseId, count),
  /** The caller's activities that can bear on a new one's bonuses. */
  recent: z.array(scoringFacts),
});
export type ScoringBasis = z.infer<typeof scoringBasis>;

export const getScoringBasis = endpoint({
  method: 'GET',
  path: '/me/scoring-basis',
  access: 'member',
  summary: 'What the app keeps in order to estimate points and share offline',
  response: scoringBasis,
});
