import { perHouse } from '@charity/rules/houses';
import type { HousePoints } from '@charity/rules/scoring/share';
import { sql, type SQL } from 'drizzle-orm';
import { preparedSql } from '../../db/preparedSql';
import type { Db } from '../../db/types';

/** Holds only the Houses that have had points. */
export type StoredHousePoints = Partial<HousePoints> | null;

/** A subquery, so that a statement can read the totals from the same snapshot as the rest. */
export const housePointsOf = (month: SQL) => sql<StoredHousePoints>`(
  select json_object_agg(house_id, points)
  from (select house_id, sum(points) as points from house_totals where month = ${month} group by house_id) sums
)`;

export const allFourHouses = (stored: StoredHousePoints | undefined): HousePoints =>
  perHouse((houseId) => stored?.[houseId] ?? 0);

const selectHousePoints = preparedSql<{ month: string }, { points: StoredHousePoints }>(
  'house_points',
  (value) => sql`select ${housePointsOf(value('month', 'text'))} as points`,
);

/** A month's live points. */
export async function readHousePoints(db: Db, month: string): Promise<HousePoints> {
  const [row] = await selectHousePoints(db, { month });
  return allFourHouses(row?.points);
}
