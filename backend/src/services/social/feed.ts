import type { ReplyOf } from '@charity/rules/contract/endpoint';
import type { cheerActivity, getFeed } from '@charity/rules/contract/feed';
import { and, desc, eq, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { pageOf, readCursor } from '../../core/cursor';
import { notFound } from '../../core/refusals';
import { activities } from '../../db/schema/activities';
import { cheers } from '../../db/schema/cheers';
import { friendships } from '../../db/schema/friendships';
import { publicUserColumns, users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import { chosenBy, ofPair, otherUserOf } from './friendships';

const PAGE_SIZE = 20;
const accepted = eq(friendships.status, 'accepted');

/** A ride, or an activity that is doubted or voided, is not shown to friends as a run. */
const isOnFoot = sql`coalesce(${activities.zeroReason}, '') not in ('too_fast', 'inconsistent', 'voided')`;
const isSuspended = isNotNull(users.suspensionReason);

const cheerColumns = (db: Db, userId: string) => ({
  cheerCount: db.$count(cheers, eq(cheers.activityId, activities.id)),
  cheered: sql<boolean>`exists (select from ${cheers} where ${cheers.activityId} = ${activities.id} and ${cheers.userId} = ${userId})`,
});

/**
 * The ids of the friends' `count` newest activities before a place. Only the `count` friends with the
 * newest activity can hold any of them, so this reads one index entry for each friend and a page for each
 * of those few, however long anyone's history is.
 */
function newestOfFriends(userId: string, beforeAt: Date, beforeId: string, count: number) {
  const newestOf = (friendId: SQL, limit: number) => sql`
    select user_id, started_at, id from ${activities}
    where user_id = ${friendId} and ${isOnFoot}
      and (started_at, id) < (${beforeAt.toISOString()}::timestamptz, ${beforeId}::uuid)
    order by started_at desc, id desc limit ${limit}`;
  return sql`
    select newest.id from (
      select latest.user_id from ${friendships}, lateral (${newestOf(otherUserOf(userId), 1)}) latest
      where ${and(chosenBy(userId), accepted)}
        and latest.user_id not in (select ${users.id} from ${users} where ${isSuspended})
      order by latest.started_at desc, latest.id desc limit ${count}
    ) active, lateral (${newestOf(sql`active.user_id`, count)}) newest
    order by newest.started_at desc, newest.id desc limit ${count}`;
}

export async function readFeed(
  ctx: Context,
  userId: string,
  cursor?: string,
): Promise<ReplyOf<typeof getFeed>> {
  const place = readCursor(cursor);
  // An activity dated ahead by a wrong clock waits for its time, instead of sitting on top of the feed.
  const beforeAt = new Date(Math.min(place.key, ctx.clock.now().getTime()));
  const found = await ctx.db
    .select({
      id: activities.id,
      type: activities.type,
      startedAt: activities.startedAt,
      distanceM: activities.distanceM,
      movingSeconds: activities.movingSeconds,
      user: publicUserColumns,
      ...cheerColumns(ctx.db, userId),
    })
    .from(activities)
    .innerJoin(users, eq(users.id, activities.userId))
    .where(sql`${activities.id} = any(array(${newestOfFriends(userId, beforeAt, place.id, PAGE_SIZE + 1)}))`)
    .orderBy(desc(activities.startedAt), desc(activities.id));
  const { rows, nextCursor } = pageOf(found, PAGE_SIZE, ({ id, startedAt }) => ({
    id,
    key: startedAt.getTime(),
  }));
  return { items: rows.map((row) => ({ ...row, startedAt: row.startedAt.toISOString() })), nextCursor };
}

export function cheer(
  ctx: Context,
  userId: string,
  activityId: string,
): Promise<ReplyOf<typeof cheerActivity>> {
  return ctx.db.transaction(async (tx) => {
    const [friendsActivity] = await tx
      .select({ id: activities.id })
      .from(activities)
      .innerJoin(friendships, and(ofPair(userId, activities.userId), accepted))
      .innerJoin(users, and(eq(users.id, activities.userId), not(isSuspended)))
      .where(and(eq(activities.id, activityId), isOnFoot))
      // Holds off a deletion until the cheer is stored.
      .for('key share', { of: activities });
    if (!friendsActivity) throw notFound('activity');
    await tx.insert(cheers).values({ activityId, userId, createdAt: ctx.clock.now() }).onConflictDoNothing();
    return { cheerCount: await tx.$count(cheers, eq(cheers.activityId, activityId)), cheered: true };
  });
}
