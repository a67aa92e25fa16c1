import type { ReplyOf } from '@charity/rules/contract/endpoint';
import type { CheeredActivity, getNews } from '@charity/rules/contract/feed';
import type { PublicUser } from '@charity/rules/contract/fields';
import { and, count, desc, eq, gt, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { notFound } from '../../core/refusals';
import { activities } from '../../db/schema/activities';
import { cheers } from '../../db/schema/cheers';
import { friendships } from '../../db/schema/friendships';
import { publicUserColumns, users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import { awaiting } from './friendships';
import { anonymous, isInReachOf, isNamedTo } from './visibility';

/** Every open app asks for news, so its cost must not grow with a runner's history. */
const WATCHED_ACTIVITIES = 50;
const SEEN_STAYS_MS = 24 * 3_600_000;

const onWatchedActivity = (db: Db, userId: string) =>
  inArray(
    cheers.activityId,
    db
      .select({ id: activities.id })
      .from(activities)
      .where(eq(activities.userId, userId))
      .orderBy(desc(activities.startedAt))
      .limit(WATCHED_ACTIVITIES),
  );

async function cheersFor(db: Db, userId: string, which: SQL | undefined) {
  const rows = await db
    .select({
      activity: { id: activities.id, distanceM: activities.distanceM },
      user: publicUserColumns,
      isNamed: isNamedTo(userId),
      createdAt: cheers.createdAt,
      seenAt: cheers.seenAt,
    })
    .from(cheers)
    .innerJoin(activities, eq(activities.id, cheers.activityId))
    .innerJoin(users, eq(users.id, cheers.userId))
    .where(and(which, isInReachOf(userId)))
    .orderBy(desc(cheers.createdAt), cheers.userId);
  return rows.map(({ isNamed, user, ...cheer }) => ({ ...cheer, user: isNamed ? user : anonymous(user) }));
}

export async function readCheerers(
  { db }: Context,
  userId: string,
  activityId: string,
): Promise<PublicUser[]> {
  if (!(await db.$count(activities, and(eq(activities.id, activityId), eq(activities.userId, userId))))) {
    throw notFound('activity');
  }
  return (await cheersFor(db, userId, eq(cheers.activityId, activityId))).map(({ user }) => user);
}

export async function readNews({ db, clock }: Context, userId: string): Promise<ReplyOf<typeof getNews>> {
  const isRecent = or(
    isNull(cheers.seenAt),
    gt(cheers.seenAt, new Date(clock.now().getTime() - SEEN_STAYS_MS)),
  );
  const latest = await cheersFor(db, userId, and(onWatchedActivity(db, userId), isRecent));
  const [requests] = await db
    .select({ count: count() })
    .from(friendships)
    .innerJoin(users, eq(users.id, friendships.fromUserId))
    .where(and(awaiting(userId), isInReachOf(userId)));
  const cheered = new Map<string, CheeredActivity>();
  for (const { activity, user } of latest) {
    const entry = cheered.get(activity.id) ?? { ...activity, users: [] };
    entry.users.push(user);
    cheered.set(activity.id, entry);
  }
  return {
    requestCount: requests?.count ?? 0,
    newCheerCount: latest.filter(({ seenAt }) => seenAt === null).length,
    cheered: [...cheered.values()],
    lastCheerAt: latest[0]?.createdAt.toISOString() ?? null,
  };
}

export async function markSeen({ db, clock }: Context, userId: string, upTo: Date): Promise<void> {
  await db
    .update(cheers)
    .set({ seenAt: clock.now() })
    .where(and(onWatchedActivity(db, userId), isNull(cheers.seenAt), lte(cheers.createdAt, upTo)));
}
