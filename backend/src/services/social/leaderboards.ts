import type { CheckedInputOf, ReplyOf } from '@charity/rules/contract/endpoint';
import type { BoardRow, getLeaderboard } from '@charity/rules/contract/leaderboards';
import { monthOf } from '@charity/rules/months';
import { houseShares } from '@charity/rules/scoring/share';
import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { pageOf, readCursor } from '../../core/cursor';
import { signedOut } from '../../core/refusals';
import { bandOf, topOfBand } from '../../db/schema/totals';
import { publicUserColumns } from '../../db/schema/users';
import { preparedSql } from '../../db/preparedSql';
import {
  allFourHouses,
  housePointsOf,
  readHousePoints,
  type StoredHousePoints,
} from '../scoring/houseTotals';
import { anonymous, isNamedTo } from './visibility';

const PAGE_SIZE = 50;

const publicUserJson = sql`json_build_object(${sql.join(
  Object.entries(publicUserColumns).map(([key, column]) => sql`${sql.raw(`'${key}'`)}, ${column}`),
  sql`, `,
)})`;

// One query, so that the page, the caller's row and the Houses all come from one moment.
const selectBoard = preparedSql<
  Record<'userId' | 'scope' | 'month' | 'afterId', string> & { afterPoints: number },
  { rows: (BoardRow & { isNamed: boolean })[]; own: BoardRow; housePoints: StoredHousePoints }
>('read_board', (value) => {
  const month = value('month', 'text');
  const userId = value('userId', 'uuid');
  const onBoard = sql`month = ${month} and board = (select board from caller)`;
  /** Whole bands are summed, and only the rest of the band that `points` is in is counted. */
  const runnersAbove = (points: SQL) => sql`(
    (select coalesce(sum(runners), 0) from rank_bands where ${onBoard} and band > ${bandOf(points)})
    + (select count(*) from runner_totals
        where ${onBoard} and points > ${points} and points <= ${topOfBand(bandOf(points))})
  )`;
  const topPoints = sql`(select max(points) from page)`;
  return sql`
    with caller as (
      select id, ${publicUserJson} as profile,
        case ${value('scope', 'text')} when 'community' then 'community' else house_id end as board
      from users where id = ${userId}
    ), own as materialized (
      select coalesce(sum(points), 0)::int as total from runner_totals
      where ${onBoard} and user_id = (select id from caller)
    ), page as (
      select user_id, points from runner_totals
      where ${onBoard} and points > 0
        and (points, user_id) < (${value('afterPoints', 'int8')}, ${value('afterId', 'uuid')})
      order by points desc, user_id desc limit ${sql.raw(String(PAGE_SIZE + 1))}
    ), ranked as (
      -- The tie at the top of a page may have begun on the page before.
      select user_id, points, case points
        when ${topPoints} then 1 + ${runnersAbove(topPoints)}
        else ${runnersAbove(sql`${topPoints} - 1`)}
          + rank() over (partition by points = ${topPoints} order by points desc)
      end as rank from page
    )
    select
      (select coalesce(json_agg((
          select json_build_object(
            'rank', rank, 'points', points, 'user', ${publicUserJson}, 'isNamed', ${isNamedTo(userId)}
          ) from users where id = ranked.user_id
        ) order by points desc, user_id desc), '[]') from ranked) as rows,
      json_build_object('rank', 1 + ${runnersAbove(sql`own.total`)}, 'points', own.total, 'user', profile) as own,
      ${housePointsOf(month)} as "housePoints"
    from caller, own`;
});

export async function readLeaderboard(
  { db, clock }: Context,
  userId: string,
  { scope, cursor, month: askedMonth }: CheckedInputOf<typeof getLeaderboard>['query'],
): Promise<ReplyOf<typeof getLeaderboard>> {
  const month = askedMonth || monthOf(clock.now());
  if (scope === 'houses') {
    return {
      month,
      houses: houseShares(await readHousePoints(db, month)),
      rows: [],
      own: null,
      nextCursor: null,
    };
  }
  const after = readCursor(cursor);
  const [board] = await selectBoard(db, { userId, scope, month, afterPoints: after.key, afterId: after.id });
  if (!board) throw signedOut();
  const { rows, nextCursor } = pageOf(board.rows, PAGE_SIZE, (row) => ({ key: row.points, id: row.user.id }));
  return {
    month,
    houses: houseShares(allFourHouses(board.housePoints)),
    own: cursor ? null : board.own,
    rows: rows.map(({ rank, points, user, isNamed }) => ({
      rank,
      points,
      user: isNamed ? user : anonymous(user),
    })),
    nextCursor,
  };
}
