import type { HouseId } from '@charity/rules/houses';
import { monthOf } from '@charity/rules/months';
import type { HousePoints } from '@charity/rules/scoring/share';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { activities, type ActivityRow } from '../../db/schema/activities';
import { bandOf, houseTotals, runnerTotals, slotOf } from '../../db/schema/totals';
import { givenRows, statement } from '../../db/statement';
import type { Db } from '../../db/types';
import { allFourHouses, housePointsOf, type StoredHousePoints } from '../houseTotals';
import { scoreColumns, type StoredScore } from './storedScore';

/** What is added to one runner's totals; negative to take away. */
export interface Delta {
  month: string;
  houseId: HouseId;
  points: number;
  distanceM: number;
  activityCount: number;
}

export interface Changes {
  added?: ActivityRow;
  scores: (StoredScore & { id: string })[];
  deltas: Delta[];
}

const activityColumns = getTableColumns(activities);
const { month, points, distanceM, activityCount } = runnerTotals;
const deltaColumns = { month, houseId: houseTotals.houseId, points, distanceM, activityCount };
const namesOf = (columns: object) => sql.raw(Object.keys(columns).map(toSnakeCase).join(', '));
const givenValuesOf = (columns: object) =>
  sql.raw(
    Object.keys(columns)
      .map((key) => `given."${key}"`)
      .join(', '),
  );

// Every part hangs on `claim`, so nothing is written unless the version still stands. Rows that runners share
// are written in one order, by this statement alone, so two commits cannot deadlock.
const writeChanges = statement<
  Record<'userId' | 'added' | 'scores' | 'deltas' | 'month', string> & Record<'version' | 'slot', number>,
  { housePoints: StoredHousePoints }
>(
  'commit_scores',
  (value) => sql`
    with claim as (
      update users set score_version = score_version + 1
      where id = ${value('userId', 'uuid')} and score_version = ${value('version', 'int')}
      returning id
    ), added as (
      insert into activities (${namesOf(activityColumns)})
      select given.* from claim, ${givenRows(value('added', 'json'), activityColumns)}
    ), rescored as (
      update activities set (${namesOf(scoreColumns)}) = (${givenValuesOf(scoreColumns)})
      from claim, ${givenRows(value('scores', 'json'), { id: activities.id, ...scoreColumns })}
      where activities.user_id = claim.id and activities.id = given.id
    ), deltas as (
      select claim.id as user_id, month, board, sum(points)::int as points,
        sum("distanceM") as distance_m, sum("activityCount") as activity_count
      from claim, ${givenRows(value('deltas', 'json'), deltaColumns)},
        lateral (values ('community'), ("houseId")) boards (board)
      group by claim.id, month, board
    ), totals as (
      insert into runner_totals as total (user_id, month, board, points, distance_m, activity_count)
      select * from deltas
      on conflict (user_id, month, board) do update set
        points = total.points + excluded.points,
        distance_m = total.distance_m + excluded.distance_m,
        activity_count = total.activity_count + excluded.activity_count
      returning month, board, points
    ), bands as (
      insert into rank_bands as band (month, board, band, slot, runners)
      select month, board, ${bandOf(sql`move.points`)}, ${value('slot', 'int')}, sum(move.runners)
      from totals join deltas using (month, board),
        lateral (values (totals.points, 1), (totals.points - deltas.points, -1)) move (points, runners)
      where move.points > 0
      group by 1, 2, 3 having sum(move.runners) <> 0 order by 1, 2, 3
      on conflict (month, board, band, slot) do update set runners = band.runners + excluded.runners
    ), houses as (
      insert into house_totals as total (month, house_id, slot, points)
      select month, board, ${value('slot', 'int')}, points from deltas
      where board <> 'community' and points <> 0 order by 1, 2
      on conflict (month, house_id, slot) do update set points = total.points + excluded.points
    )
    select ${housePointsOf(value('month', 'text'))} as "housePoints" from claim`,
);

/**
 * Writes scores and every total that sums them, in one statement. Returns the House points of the added
 * activity's month with the changes counted, or null, having written nothing, if `version` is out of date.
 */
export async function commitChanges(
  db: Db,
  { userId, version }: { userId: string; version: number },
  { added, scores, deltas }: Changes,
): Promise<HousePoints | null> {
  const addedMonth = added ? monthOf(added.startedAt) : '';
  const [written] = await writeChanges(db, {
    userId,
    version,
    slot: slotOf(userId),
    added: JSON.stringify(added ? [added] : []),
    scores: JSON.stringify(scores),
    deltas: JSON.stringify(deltas),
    month: addedMonth,
  });
  if (!written) return null;
  // A statement does not see its own writes.
  const housePoints = allFourHouses(written.housePoints);
  for (const delta of deltas) if (delta.month === addedMonth) housePoints[delta.houseId] += delta.points;
  return housePoints;
}
