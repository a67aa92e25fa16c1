import type { HouseId } from '@charity/rules/houses';
import { monthOf } from '@charity/rules/months';
import type { HousePoints } from '@charity/rules/scoring/share';
import { and, eq, sql } from 'drizzle-orm';
import { oncePerDatabase } from '../../db/prepared';
import { givenRows } from '../../db/preparedSql';
import type { ActivityRow } from '../../db/schema/activities';
import { bandOf, houseTotals, rankBands, runnerTotals, SLOT_COUNT } from '../../db/schema/totals';
import type { Db } from '../../db/types';
import { allFourHouses, housePointsOf } from './houseTotals';
import { addTo } from './runningTotals';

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

const given = givenRows({
  userId: runnerTotals.userId,
  month: runnerTotals.month,
  houseId: houseTotals.houseId,
  points: runnerTotals.points,
  distanceM: runnerTotals.distanceM,
  activityCount: runnerTotals.activityCount,
});
const { userId, month, houseId, points, distanceM, activityCount } = given.row;
const boards = sql`array['community', ${houseId}]`;
const slot = sql`${sql.placeholder('slot')}::smallint`;

const addToRunners = (db: Db) =>
  db.$with('runners').as(
    addTo(db, runnerTotals, {
      key: { userId, month, board: sql`board` },
      amounts: { points, distanceM, activityCount },
      from: sql`from ${given.table}, unnest(${boards}) as board`,
    }).returning(),
  );

/** Each runner leaves the band of their old points, and enters that of the new. */
function moveBetweenBands(db: Db, totals: ReturnType<typeof addToRunners>) {
  const isOnBoard = eq(totals.board, sql`any(${boards})`);
  const moves = db
    .select({
      month: totals.month,
      board: totals.board,
      oldBand: bandOf(sql`${totals.points} - sum(${points})`).as('old_band'),
      newBand: bandOf(sql`${totals.points}`).as('new_band'),
    })
    .from(totals)
    .innerJoin(given.table, and(eq(totals.userId, userId), eq(totals.month, month), isOnBoard))
    .groupBy(totals.userId, totals.month, totals.board, totals.points)
    .as('moves');
  return db.$with('bands').as(
    addTo(db, rankBands, {
      key: { month: moves.month, board: moves.board, band: sql`band`, slot },
      amounts: { runners: sql`step` },
      // Band 0 would hold the runners with no points, who are not ranked.
      from: sql`from ${moves}, lateral (values (${moves.oldBand}, -1), (${moves.newBand}, 1)) as steps (band, step)
        where ${moves.oldBand} <> ${moves.newBand} and band > 0`,
    }),
  );
}

const addToHouses = (db: Db) =>
  db.$with('houses').as(
    addTo(db, houseTotals, {
      key: { month, houseId, slot },
      amounts: { points },
      from: sql`from ${given.table} where ${points} <> 0`,
    }),
  );

/** All three in one round trip. A statement does not see its own writes, so it reads the points from before them. */
const addDeltas = oncePerDatabase((db) => {
  const runners = addToRunners(db);
  return db
    .with(runners, moveBetweenBands(db, runners), addToHouses(db))
    .select({ month: sql<string>`${month}`, before: housePointsOf(month) })
    .from(given.table)
    .groupBy(month)
    .prepare('add_to_totals');
});

let lastSlot = 0;

/**
 * Call it once, late in a transaction that holds these runners' locks: it takes rows that all runners share.
 * Returns the Houses' new points in each month of the deltas.
 */
export async function addToTotals(tx: Db, deltas: Delta[]): Promise<Map<string, HousePoints>> {
  if (deltas.length === 0) return new Map();
  lastSlot = (lastSlot + 1) % SLOT_COUNT;
  const months = await addDeltas(tx).execute({ slot: lastSlot, ...given.values(deltas) });
  return new Map(
    months.map(({ month, before }) => {
      const housePoints = allFourHouses(before);
      for (const delta of deltas) if (delta.month === month) housePoints[delta.houseId] += delta.points;
      return [month, housePoints];
    }),
  );
}
