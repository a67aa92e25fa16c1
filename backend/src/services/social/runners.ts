import type { Runner } from '@charity/rules/contract/friends';
import { and, desc, eq, like, ne, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { friendships } from '../../db/schema/friendships';
import { publicUserColumns, users } from '../../db/schema/users';
import { awaiting, chosenBy, ofPair, otherUserOf, relationFor } from './friendships';
import { isNamedTo } from './visibility';

const MAX_MATCHES = 20;
const MAX_RECEIVED_SHOWN = 200;

const runnerColumns = {
  user: publicUserColumns,
  friendship: { fromUserId: friendships.fromUserId, status: friendships.status },
};

export async function findRunners({ db }: Context, userId: string, typed: string): Promise<Runner[]> {
  // No username holds any other character, which leaves the underscore as the only LIKE wildcard to escape.
  if (!/^\w+$/.test(typed)) return [];
  const rows = await db
    .select(runnerColumns)
    .from(users)
    .leftJoin(friendships, ofPair(userId, users.id))
    .where(
      and(like(users.username, `${typed.replaceAll('_', '\\_')}%`), ne(users.id, userId), isNamedTo(userId)),
    )
    // The prefix index's own order: with any other, every match would be sorted first.
    .orderBy(sql`${users.username} using ~<~`)
    .limit(MAX_MATCHES);
  return rows.map(({ user, friendship }) => ({ user, relation: relationFor(userId, friendship) }));
}

export async function readFriends({ db }: Context, userId: string): Promise<Runner[]> {
  const others = () =>
    db
      .select(runnerColumns)
      .from(friendships)
      .innerJoin(users, and(eq(users.id, otherUserOf(userId)), isNamedTo(userId)));
  const [chosen, received] = await Promise.all([
    others().where(chosenBy(userId)),
    others().where(awaiting(userId)).orderBy(desc(friendships.createdAt)).limit(MAX_RECEIVED_SHOWN),
  ]);
  return [...chosen, ...received]
    .map(({ user, friendship }) => ({ user, relation: relationFor(userId, friendship) }))
    .sort((a, b) => (a.user.username < b.user.username ? -1 : 1));
}
