import type { ActivityWithShare } from '@charity/rules/contract/activities';
import { addMonths, monthStart } from '@charity/rules/months';
import { and, desc, eq, gte, lt, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { pageOf, readCursor } from '../../core/cursor';
import { notFound, refusal } from '../../core/refusals';
import { activities, deletedActivities } from '../../db/schema/activities';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import { listColumns, toActivityWithShare, toLine } from './activityViews';
import { allFourHouses, housePointsOf } from '../scoring/houseTotals';

const HISTORY_PAGE_SIZE = 20;
const LINES_PAGE_SIZE = 50;

export const activityDeleted = () => refusal(410, 'activity_deleted', 'This activity was deleted.');

export const ownActivity = (userId: string, id: string) =>
  and(eq(activities.userId, userId), eq(activities.id, id));

export async function readActivity(db: Db, userId: string, id: string): Promise<ActivityWithShare> {
  const month = sql`to_char(activities.started_at at time zone 'UTC', 'YYYY-MM')`;
  const [found] = await db
    .select({ row: activities, housePoints: housePointsOf(month) })
    .from(activities)
    .where(ownActivity(userId, id));
  if (found) return toActivityWithShare(found.row, allFourHouses(found.housePoints));
  const tombstone = and(eq(deletedActivities.userId, userId), eq(deletedActivities.id, id));
  throw (await db.$count(deletedActivities, tombstone)) > 0 ? activityDeleted() : notFound('activity');
}

interface PageRequest {
  cursor?: string;
  month?: string;
}

async function readPage(db: Db, userId: string, pageSize: number, { cursor, month }: PageRequest) {
  const after = readCursor(cursor);
  const { startedAt, id } = activities;
  const rows = await db
    .select(listColumns)
    .from(activities)
    .where(
      and(
        eq(activities.userId, userId),
        sql`(${startedAt}, ${id}) < (${new Date(after.key).toISOString()}, ${after.id})`,
        month ? gte(startedAt, monthStart(month)) : undefined,
        month ? lt(startedAt, monthStart(addMonths(month, 1))) : undefined,
      ),
    )
    .orderBy(desc(startedAt), desc(id))
    .limit(pageSize + 1);
  return pageOf(rows, pageSize, (row) => ({ key: row.startedAt.getTime(), id: row.id }));
}

export async function readHistory({ db }: Context, userId: string, cursor?: string) {
  const { rows, nextCursor } = await readPage(db, userId, HISTORY_PAGE_SIZE, { cursor });
  return { activities: rows.map((row) => ({ ...toLine(row), thumbnail: row.thumbnail })), nextCursor };
}

export async function readLines(db: Db, userId: string, request: PageRequest) {
  const { rows, nextCursor } = await readPage(db, userId, LINES_PAGE_SIZE, request);
  return { activities: rows.map(toLine), nextCursor };
}

export async function readLinesForOperator({ db }: Context, userId: string, cursor?: string) {
  if ((await db.$count(users, eq(users.id, userId))) === 0) throw notFound('user');
  return readLines(db, userId, { cursor });
}
