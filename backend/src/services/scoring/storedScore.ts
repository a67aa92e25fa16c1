import { scoreFrom, type Score } from '@charity/rules/scoring/formula';
import { activities, type ActivityRow } from '../../db/schema/activities';

const { points, distancePoints, pacePoints, planPoints, streakPoints, zeroReason } = activities;
export const scoreColumns = { points, distancePoints, pacePoints, planPoints, streakPoints, zeroReason };

export type StoredScore = Pick<ActivityRow, keyof typeof scoreColumns>;

const SCORE_KEYS = Object.keys(scoreColumns) as (keyof StoredScore)[];

export const isSameScore = (a: StoredScore, b: StoredScore) => SCORE_KEYS.every((key) => a[key] === b[key]);

export function toStored(score: Score): StoredScore {
  const line = (kind: string) => score.pointLines.find((each) => each.kind === kind)?.points ?? 0;
  return {
    points: score.points,
    distancePoints: line('distance'),
    pacePoints: line('pace'),
    planPoints: line('plan'),
    streakPoints: line('streak'),
    zeroReason: score.zeroReason,
  };
}

export function fromStored(row: StoredScore): Score {
  return scoreFrom(
    { distance: row.distancePoints, pace: row.pacePoints, plan: row.planPoints, streak: row.streakPoints },
    row.zeroReason,
  );
}
