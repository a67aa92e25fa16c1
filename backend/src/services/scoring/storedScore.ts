import { pointLinesOf, pointsOfKind, type Score } from '@charity/rules/scoring/formula';
import { eq } from 'drizzle-orm';
import { givenRows } from '../../db/preparedSql';
import { activities, type ActivityRow } from '../../db/schema/activities';
import type { Db } from '../../db/types';

const { points, distancePoints, pacePoints, planPoints, streakPoints, zeroReason, startsStreak } = activities;
export const scoreColumns = {
  points,
  distancePoints,
  pacePoints,
  planPoints,
  streakPoints,
  zeroReason,
  startsStreak,
};

export type StoredScore = Pick<ActivityRow, keyof typeof scoreColumns>;
export type NewScore = StoredScore & { id: string };

const SCORE_KEYS = Object.keys(scoreColumns) as (keyof StoredScore)[];

export const isSameScore = (a: StoredScore, b: StoredScore) => SCORE_KEYS.every((key) => a[key] === b[key]);

export function toStored(score: Score): StoredScore {
  return {
    points: score.points,
    distancePoints: pointsOfKind(score.pointLines, 'distance'),
    pacePoints: pointsOfKind(score.pointLines, 'pace'),
    planPoints: pointsOfKind(score.pointLines, 'plan'),
    streakPoints: pointsOfKind(score.pointLines, 'streak'),
    zeroReason: score.zeroReason,
    startsStreak: score.startsStreak,
  };
}

export const storedPointLines = (row: StoredScore) =>
  pointLinesOf({
    distance: row.distancePoints,
    pace: row.pacePoints,
    plan: row.planPoints,
    streak: row.streakPoints,
  });

const given = givenRows({ id: activities.id, ...scoreColumns });

export async function updateScores(tx: Db, scores: NewScore[]): Promise<void> {
  if (scores.length === 0) return;
  const { id, ...score } = given.row;
  await tx
    .update(activities)
    .set(score)
    .from(given.table)
    .where(eq(activities.id, id))
    .execute(given.values(scores));
}
