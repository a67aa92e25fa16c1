import type { ActivityWithShare } from '@charity/rules/contract/activities';
import { addMonths, monthStart } from '@charity/rules/months';
import { and, desc, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { pageOf, readCursor } from '../../core/cursor';
import { notFound, refusal } from '../../core/refusals';
import { activities, deletedActivities, type ActivityRow } from '../../db/schema/activities';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import { allFourHouses, housePointsOf } from '../scoring/houseTotals';
import { readLedger } from '../scoring/ledger';
import { scoreLedger } from '../scoring/rescore';
import { inRunnersTurn } from '../scoring/runnerLocks';
import { listColumns, toActivityWithShare, toLine } from './activityViews';

const HISTORY_PAGE_SIZE = 20;
const LINES_PAGE_SIZE = 50;

export const ownActivity = (userId: string, id: string) =>
  and(eq(activities.userId, userId), eq(activities.id, id));

/** They are worked out when asked for, since storing them would rewrite a month of rows at each late upload. */
async function readReasons(db: Db, { id, userId, startedAt, zeroReason }: ActivityRow) {
  if (zeroReason) return null;
  const ledger = await readLedger(db, { userId, fromMs: startedAt.getTime(), toMs: startedAt.getTime() });
  return scoreLedger(ledger).get(id)?.reasons ?? null;
}

/** Undefined if the user never had it. One that they deleted is refused with 410. */
export async function findActivity(
  db: Db,
  userId: string,
  id: string,
): Promise<ActivityWithShare | undefined> {
  const month = sql`to_char(${activities.startedAt} at time zone 'UTC', 'YYYY-MM')`;
  const [found] = await db
    .select({ row: activities, housePoints: housePointsOf(month) })
    .from(activities)
    .where(ownActivity(userId, id));
  if (found)
    return toActivityWithShare(found.row, allFourHouses(found.housePoints), await readReasons(db, found.row));
  const deletion = and(eq(deletedActivities.userId, userId), eq(deletedActivities.id, id));
  if ((await db.$count(deletedActivities, deletion)) === 0) return undefined;
  throw refusal(410, 'activity_deleted', 'This activity was deleted.');
}

export async function readActivity({ db }: Context, userId: string, id: string): Promise<ActivityWithShare> {
  const found = await inRunnersTurn(userId, () => findActivity(db, userId, id));
  if (!found) throw notFound('activity');
  return found;
}

async function readPage(db: Db, which: SQL | undefined, pageSize: number, cursor: string | undefined) {
  const after = readCursor(cursor);
  const { startedAt, id } = activities;
  const rows = await db
    .select(listColumns)
    .from(activities)
    .where(and(which, sql`(${startedAt}, ${id}) < (${new Date(after.key).toISOString()}, ${after.id})`))
    .orderBy(desc(startedAt), desc(id))
    .limit(pageSize + 1);
  return pageOf(rows, pageSize, (row) => ({ key: row.startedAt.getTime(), id: row.id }));
}

export async function readHistory({ db }: Context, userId: string, cursor?: string) {
  const { rows, nextCursor } = await readPage(db, eq(activities.userId, userId), HISTORY_PAGE_SIZE, cursor);
  return { activities: rows.map((row) => ({ ...toLine(row), thumbnail: row.thumbnail })), nextCursor };
}

const startsIn = (month: string) =>
  and(
    gte(activities.startedAt, monthStart(month)),
    lt(activities.startedAt, monthStart(addMonths(month, 1))),
  );

export async function readLines(
  db: Db,
  userId: string,
  { month, cursor }: { month?: string; cursor?: string },
) {
  const which = and(eq(activities.userId, userId), month ? startsIn(month) : undefined);
  const { rows, nextCursor } = await readPage(db, which, LINES_PAGE_SIZE, cursor);
  return { activities: rows.map(toLine), nextCursor };
}

export async function readLinesForOperator({ db }: Context, userId: string, cursor?: string) {
  if ((await db.$count(users, eq(users.id, userId))) === 0) throw notFound('user');
  return readLines(db, userId, { cursor });
}

/** A wrong clock on the server hits every runner at once, so these are listed across accounts. */
export async function readFutureLines({ db }: Context, cursor?: string) {
  const { rows, nextCursor } = await readPage(
    db,
    eq(activities.zeroReason, 'future'),
    LINES_PAGE_SIZE,
    cursor,
  );
  const userIds = rows.map(({ userId }) => userId);
  const runners = await db.select().from(users).where(inArray(users.id, userIds));
  const usernameOf = (userId: string) => runners.find(({ id }) => id === userId)?.username ?? '';
  return {
    activities: rows.map((row) => ({ ...toLine(row), userId: row.userId, username: usernameOf(row.userId) })),
    nextCursor,
  };
}
