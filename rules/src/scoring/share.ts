import type { ActivityLine, ShareChange } from '../contract/activities';
import type { HouseTotal } from '../contract/leaderboards';
import { HOUSE_IDS, perHouse, type HouseId } from '../houses';

export type HousePoints = Record<HouseId, number>;

const fraction = (part: number, whole: number) => (whole > 0 ? part / whole : 0);
const allPoints = (points: HousePoints) => HOUSE_IDS.reduce((sum, houseId) => sum + points[houseId], 0);

export function houseShares(points: HousePoints): HouseTotal[] {
  const all = allPoints(points);
  return HOUSE_IDS.map((houseId) => ({
    houseId,
    points: points[houseId],
    share: fraction(points[houseId], all),
  }));
}

/** A House's share without and with an activity, from totals that include it. */
export function shareChangeOf(points: HousePoints, houseId: HouseId, activityPoints: number): ShareChange {
  const all = allPoints(points);
  return {
    before: fraction(points[houseId] - activityPoints, all - activityPoints),
    after: fraction(points[houseId], all),
  };
}

type Counted = Pick<ActivityLine, 'month' | 'houseIdAtTime' | 'points'>;

/** The phone's estimate of a month's totals, once the server has heard of these activities. */
export function housePointsWith(
  points: HousePoints,
  month: string,
  added: Counted[],
  removed: Counted[] = [],
): HousePoints {
  const sumOf = (activities: Counted[], houseId: HouseId) =>
    activities.reduce(
      (sum, each) => sum + (each.month === month && each.houseIdAtTime === houseId ? each.points : 0),
      0,
    );
  return perHouse(
    (houseId) => Math.max(0, points[houseId] - sumOf(removed, houseId)) + sumOf(added, houseId),
  );
}
