import { perHouse } from '@charity/rules/houses';
import type { HousePoints } from '@charity/rules/scoring/share';
import { eq, sql, sum, type SQL } from 'drizzle-orm';
import { oncePerDatabase } from '../../db/prepared';
import { houseTotals } from '../../db/schema/totals';
import type { Db } from '../../db/types';

/** Holds only the Houses that have had points. */
export type StoredHousePoints = Partial<HousePoints> | null;

/** A subquery, so that a statement can read the totals from the same snapshot as the rest. */
export function housePointsOf(month: SQL) {
  const sums = sql`
    select ${houseTotals.houseId}, ${sum(houseTotals.points)} from ${houseTotals}
    where ${eq(houseTotals.month, month)} group by ${houseTotals.houseId}`;
  return sql<StoredHousePoints>`(select json_object_agg(house, total) from (${sums}) as sums (house, total))`;
}

export const allFourHouses = (stored: StoredHousePoints | undefined): HousePoints =>
  perHouse((houseId) => stored?.[houseId] ?? 0);

const selectHousePoints = oncePerDatabase((db) =>
  db
    .select({ houseId: houseTotals.houseId, points: sum(houseTotals.points).mapWith(Number) })
    .from(houseTotals)
    .where(eq(houseTotals.month, sql.placeholder('month')))
    .groupBy(houseTotals.houseId)
    .prepare('house_points'),
);

/** A month's live points. */
export async function readHousePoints(db: Db, month: string): Promise<HousePoints> {
  const rows = await selectHousePoints(db).execute({ month });
  return perHouse((houseId) => rows.find((row) => row.houseId === houseId)?.points ?? 0);
}
