import { POINT_KINDS, type PointLine, type PointReasons, type ZeroReason } from '../contract/activities';
import type { PlanId } from '../contract/fields';
import type { ScoringFacts } from '../contract/points';
import type { PointConfig } from './config';

/** The parameters and the plan that stood when an activity started. */
export interface Terms {
  config: PointConfig;
  plan: PlanId;
}

export interface Score {
  points: number;
  /** All four kinds, in order; they sum to `points`. */
  pointLines: PointLine[];
  zeroReason: ZeroReason | null;
  /** Null with a `zeroReason`. */
  reasons: PointReasons | null;
  /** It scores, and nothing did earlier on its day or on the day before. */
  startsStreak: boolean;
}

/** How an activity compares with those that scored before it. */
export interface Comparison extends Pick<PointReasons, 'usualSecPerKm' | 'bonusesUsedUp'> {
  isFasterThanUsual: boolean;
  followsActiveDay: boolean;
  startsStreak: boolean;
}

export const pointLinesOf = (byKind: Record<PointLine['kind'], number>): PointLine[] =>
  POINT_KINDS.map((kind) => ({ kind, points: byKind[kind] }));

export const pointsOfKind = (lines: readonly PointLine[], kind: PointLine['kind']) =>
  lines.find((line) => line.kind === kind)?.points ?? 0;

export function zeroScore(zeroReason: ZeroReason): Score {
  const pointLines = pointLinesOf({ distance: 0, pace: 0, plan: 0, streak: 0 });
  return { points: 0, pointLines, zeroReason, reasons: null, startsStreak: false };
}

/** Over 100 km, so that it is a whole number at any walk factor. */
export const pointsPer100Km = (config: PointConfig, type: ScoringFacts['type']) =>
  config.ptsPerKmRun * (type === 'run' ? 100 : Math.round(config.walkFactor * 100));

/** Integers throughout, with one floor a line: in floats, 4.1 km × 100 would floor to 409. */
export function earnedScore(
  { type, distanceM }: Pick<ScoringFacts, 'type' | 'distanceM'>,
  { config, plan }: Terms,
  { usualSecPerKm, bonusesUsedUp, isFasterThanUsual, followsActiveDay, startsStreak }: Comparison,
): Score {
  const distance = Math.floor((distanceM * pointsPer100Km(config, type)) / 100_000);
  const pointLines = pointLinesOf({
    distance,
    pace: isFasterThanUsual && !bonusesUsedUp ? config.paceBonusPts : 0,
    plan: plan === 'free' ? 0 : Math.floor((distance * config.planBonusPct[plan]) / 100),
    streak: followsActiveDay && !bonusesUsedUp ? config.streakBonusPts : 0,
  });
  return {
    points: pointLines.reduce((sum, line) => sum + line.points, 0),
    pointLines,
    zeroReason: null,
    reasons: { config, plan, usualSecPerKm, bonusesUsedUp },
    startsStreak,
  };
}
