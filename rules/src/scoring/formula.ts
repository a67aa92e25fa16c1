import { POINT_KINDS, type PointLine, type ZeroReason } from '../contract/activities';
import type { PlanId } from '../contract/fields';
import type { ScoringFacts } from '../contract/points';
import type { PointConfig } from './config';

/** An activity, with the parameters and the plan that stood when it started. */
export interface Scorable extends ScoringFacts {
  config: PointConfig;
  plan: PlanId;
}

export interface Score {
  points: number;
  /** All four kinds, in order; they sum to `points`. */
  pointLines: PointLine[];
  zeroReason: ZeroReason | null;
}

type PointsByKind = Record<PointLine['kind'], number>;

export function scoreFrom(byKind: PointsByKind, zeroReason: ZeroReason | null): Score {
  const pointLines = POINT_KINDS.map((kind) => ({ kind, points: byKind[kind] }));
  return { points: pointLines.reduce((sum, line) => sum + line.points, 0), pointLines, zeroReason };
}

export function zeroScore(reason: ZeroReason): Score {
  return scoreFrom({ distance: 0, pace: 0, plan: 0, streak: 0 }, reason);
}

/** Integers throughout, with one floor a line: in floats, 4.1 km × 100 would floor to 409. */
export function earnedScore(activity: Scorable, bonuses: { pace: boolean; streak: boolean }): Score {
  const { type, distanceM, config, plan } = activity;
  const factorPct = type === 'run' ? 100 : Math.round(config.walkFactor * 100);
  const distance = Math.floor((distanceM * config.ptsPerKmRun * factorPct) / 100_000);
  return scoreFrom(
    {
      distance,
      pace: bonuses.pace ? config.paceBonusPts : 0,
      plan: plan === 'free' ? 0 : Math.floor((distance * config.planBonusPct[plan]) / 100),
      streak: bonuses.streak ? config.streakBonusPts : 0,
    },
    null,
  );
}
