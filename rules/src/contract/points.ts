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
    /** The same totals for each House that the month's activities count for. Absent from what release 1.0 cached. */
    houses: z.array(z.object({ houseId, points: count, distanceM: count })).optional(),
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
  // These three tell what stood when an activity started. They are absent from what release 1.0 cached.
  /** The changes of the last month, and the one before them; newest first. */
  configs: z.array(z.object({ effectiveAtMs: z.number(), config: pointConfig })).optional(),
  plans: z.array(z.object({ plan: planId, startsAtMs: z.number(), endsAtMs: z.number() })).optional(),
  /** Oldest first. */
  housePicks: z.array(z.object({ sinceMs: z.number(), houseId })).optional(),
});
export type ScoringBasis = z.infer<typeof scoringBasis>;

export const getScoringBasis = endpoint({
  method: 'GET',
  path: '/me/scoring-basis',
  access: 'member',
  summary: 'What the app keeps in order to estimate points and share offline',
  response: scoringBasis,
});
