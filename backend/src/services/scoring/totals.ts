import type { HouseId } from '@charity/rules/houses';
import { monthOf } from '@charity/rules/months';
import type { ActivityRow } from '../../db/schema/activities';
import { bandOfPoints, houseTotals, rankBands, runnerTotals, SLOT_COUNT } from '../../db/schema/totals';
import type { Db } from '../../db/types';
import { runningTotals } from './runningTotals';

/** What is added to one runner's totals; negative to take away. */
export interface Delta {
  userId: string;
  month: string;
  houseId: HouseId;
  points: number;
  distanceM: number;
  activityCount: number;
}

/** What an activity adds to the totals, or with a sign of -1 takes from them. */
export function deltaOf(row: ActivityRow, sign: 1 | -1): Delta {
  return {
    userId: row.userId,
    month: monthOf(row.startedAt),
    houseId: row.houseIdAtTime,
    points: sign * row.points,
    distanceM: sign * row.distanceM,
    activityCount: sign,
  };
}

const perRunner = runningTotals(runnerTotals, ['points', 'distanceM', 'activityCount']);
const perBand = runningTotals(rankBands, ['runners']);
const perHouse = runningTotals(houseTotals, ['points']);

let lastSlot = 0;

/** Call it once, late in a transaction that holds these runners' locks: it takes rows that all runners share. */
export async function addToTotals(tx: Db, deltas: Delta[]): Promise<void> {
  const slot = (lastSlot = (lastSlot + 1) % SLOT_COUNT);

  const onBoards = deltas.flatMap(({ userId, month, houseId, points, distanceM, activityCount }) =>
    (['community', houseId] as const).map((board) => ({
      userId,
      month,
      board,
      points,
      distanceM,
      activityCount,
    })),
  );
  const runners = await perRunner.addAndRead(tx, onBoards);

  const moves = runners.flatMap(({ total: { month, board, points }, added }) => {
    const left = { month, board, band: bandOfPoints(points - added.points), slot, runners: -1 };
    const entered = { month, board, band: bandOfPoints(points), slot, runners: 1 };
    // Band 0 would hold the runners with no points, who are not ranked.
    return left.band === entered.band ? [] : [left, entered].filter(({ band }) => band > 0);
  });
  await perBand.add(tx, moves);

  const earned = deltas.flatMap(({ month, houseId, points }) =>
    points ? { month, houseId, slot, points } : [],
  );
  await perHouse.add(tx, earned);
}
