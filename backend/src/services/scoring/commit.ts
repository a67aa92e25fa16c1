import type { HouseId } from '@charity/rules/houses';
import { monthOf } from '@charity/rules/months';
import type { HousePoints } from '@charity/rules/scoring/share';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { batched } from '../../db/batched';
import { activities, type ActivityRow } from '../../db/schema/activities';
import { bandOf, houseTotals, OWN_SLOT, runnerTotals } from '../../db/schema/totals';
import { users } from '../../db/schema/users';
import { givenRows, preparedSql } from '../../db/preparedSql';
import { allFourHouses, housePointsOf, type StoredHousePoints } from './houseTotals';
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

export interface Commit {
  userId: string;
  version: number;
  changes: Changes;
}

const { userId, month, points, distanceM, activityCount } = runnerTotals;
const claimColumns = { userId, version: users.scoreVersion };
const activityColumns = getTableColumns(activities);
const deltaColumns = { userId, month, houseId: houseTotals.houseId, points, distanceM, activityCount };
const namesOf = (columns: object) => sql.raw(Object.keys(columns).map(toSnakeCase).join(', '));
const givenValuesOf = (columns: object) =>
  sql.raw(
    Object.keys(columns)
      .map((key) => `given."${key}"`)
      .join(', '),
  );
const isClaimed = (user: SQL) => sql`${user} = any(array(select id from claims))`;

// Every part hangs on `claims`, so nothing is written for a user who is locked or whose version has moved on.
// Rows that runners share are written in one order, by this statement alone, so two commits cannot deadlock.
// Lists are given as subqueries: PostgreSQL then reads by index and plans once, instead of on every call.
const writeChanges = preparedSql<
  Record<'claims' | 'added' | 'scores' | 'deltas', string> & { months: string[] },
  { claimed: string[]; housePoints: Record<string, StoredHousePoints> | null }
>(
  'commit_scores',
  (value) => sql`
    with claims as (
      update users set score_version = score_version + 1
      where id = any(array(
        select (select id from users where id = "userId" and score_version = version for no key update skip locked)
        from ${givenRows(value('claims', 'json'), claimColumns)}
      ))
      returning id
    ), added as (
      insert into activities (${namesOf(activityColumns)})
      select * from ${givenRows(value('added', 'json'), activityColumns)}
      where ${isClaimed(sql`"userId"`)} order by id
    ), rescored as (
      update activities set (${namesOf(scoreColumns)}) = (${givenValuesOf(scoreColumns)})
      from ${givenRows(value('scores', 'json'), { id: activities.id, userId, ...scoreColumns })}
      where activities.id = given.id and ${isClaimed(sql`"userId"`)}
        and activities.id = any(array(select id from ${givenRows(value('scores', 'json'), { id: activities.id })}))
        -- Most saves change no other score, and a plan made while the table was small would scan it for nothing.
        and (select json_array_length(${value('scores', 'json')})) > 0
    ), deltas as (
      select "userId" as user_id, month, board, sum(points)::int as points,
        sum("distanceM") as distance_m, sum("activityCount") as activity_count
      from ${givenRows(value('deltas', 'json'), deltaColumns)}, lateral (values ('community'), ("houseId")) boards (board)
      where ${isClaimed(sql`"userId"`)}
      group by 1, 2, 3
    ), totals as (
      insert into runner_totals as total (user_id, month, board, points, distance_m, activity_count)
      select * from deltas
      on conflict (user_id, month, board) do update set
        points = total.points + excluded.points,
        distance_m = total.distance_m + excluded.distance_m,
        activity_count = total.activity_count + excluded.activity_count
      returning user_id, month, board, points
    ), bands as (
      insert into rank_bands as band (month, board, band, slot, runners)
      select month, board, ${bandOf(sql`move.points`)}, ${OWN_SLOT}, sum(move.runners)
      from totals join deltas using (user_id, month, board),
        lateral (values (totals.points, 1), (totals.points - deltas.points, -1)) move (points, runners)
      where move.points > 0
      group by 1, 2, 3 having sum(move.runners) <> 0 order by 1, 2, 3
      on conflict (month, board, band, slot) do update set runners = band.runners + excluded.runners
    ), houses as (
      insert into house_totals as total (month, house_id, slot, points)
      select month, board, ${OWN_SLOT}, sum(points) from deltas
      where board <> 'community' and points <> 0 group by 1, 2 order by 1, 2
      on conflict (month, house_id, slot) do update set points = total.points + excluded.points
    )
    select array(select id::text from claims) as claimed, (
      select json_object_agg(asked, ${housePointsOf(sql`asked`)})
      from unnest((select ${value('months', 'text[]')})) asked
    ) as "housePoints"`,
);

const addedMonthOf = ({ changes }: Commit) => (changes.added ? monthOf(changes.added.startedAt) : '');

/**
 * Writes scores and every total that sums them, in one statement. Returns the House points of the added
 * activity's month with the changes counted, or null, having written nothing, if someone else got there first.
 */
export const commitChanges = batched<Commit, HousePoints | null>(async (db, commits) => {
  // Two commits for one user cannot both hold, since each was worked out without the other.
  const byUser = new Map(commits.map((commit) => [commit.userId, commit]));
  const sent = [...byUser.values()];
  const withUser = <Row>(rowsOf: (changes: Changes) => Row[]) =>
    sent.flatMap(({ userId, changes }) => rowsOf(changes).map((row) => ({ userId, ...row })));
  const [written] = await writeChanges(db, {
    claims: JSON.stringify(sent.map(({ userId, version }) => ({ userId, version }))),
    added: JSON.stringify(sent.flatMap(({ changes }) => changes.added ?? [])),
    scores: JSON.stringify(withUser((changes) => changes.scores)),
    deltas: JSON.stringify(withUser((changes) => changes.deltas)),
    months: [...new Set(sent.map(addedMonthOf))],
  });

  return commits.map((commit) => {
    if (byUser.get(commit.userId) !== commit || !written?.claimed.includes(commit.userId)) return null;
    // A statement does not see its own writes.
    const addedMonth = addedMonthOf(commit);
    const housePoints = allFourHouses(written.housePoints?.[addedMonth]);
    for (const delta of commit.changes.deltas) {
      if (delta.month === addedMonth) housePoints[delta.houseId] += delta.points;
    }
    return housePoints;
  });
});

/** For a commit that was turned down although its caller holds the user's lock. */
export const lockNotHeld = () => new Error("A user's points changed while the account was locked.");
