import { MAX_FRIENDS, type Relation } from '@charity/rules/contract/friends';
import { and, eq, inArray, or, sql, type Column } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { invalid, notFound, refusal } from '../../core/refusals';
import { friendships, type Friendship } from '../../db/schema/friendships';
import { users } from '../../db/schema/users';
import type { Tx } from '../../db/types';

/** The row of two users, whichever of them asked. */
export const ofPair = (userId: string, other: string | Column) =>
  or(
    and(eq(friendships.fromUserId, userId), eq(friendships.toUserId, other)),
    and(eq(friendships.fromUserId, other), eq(friendships.toUserId, userId)),
  );

/** The rows that count toward a user's limit: friends, and requests that they sent. */
export const chosenBy = (userId: string) =>
  or(
    eq(friendships.fromUserId, userId),
    and(eq(friendships.toUserId, userId), eq(friendships.status, 'accepted')),
  );

export const otherUserOf = (userId: string) =>
  sql<string>`case when ${friendships.fromUserId} = ${userId} then ${friendships.toUserId} else ${friendships.fromUserId} end`;

export function relationFor(
  userId: string,
  row?: Pick<Friendship, 'fromUserId' | 'status'> | null,
): Relation {
  if (!row) return 'none';
  if (row.status === 'accepted') return 'friend';
  if (row.fromUserId === userId) return 'sent';
  return row.status === 'pending' ? 'received' : 'none';
}

interface Pair {
  tx: Tx;
  row: Friendship | undefined;
  relation: Relation;
}

function changePair(
  ctx: Context,
  userId: string,
  otherId: string,
  change: (pair: Pair) => Promise<Relation>,
) {
  if (userId === otherId) throw invalid('id', 'You cannot be your own friend.');
  return ctx.db.transaction(async (tx) => {
    // Locked in one order, so that crossed requests queue up instead of deadlocking.
    const locked = await tx
      .select({ id: users.id })
      .from(users)
      .where(inArray(users.id, [userId, otherId]))
      .orderBy(users.id)
      .for('no key update');
    if (locked.length < 2) throw notFound('runner');
    const [row] = await tx.select().from(friendships).where(ofPair(userId, otherId));
    return { relation: await change({ tx, row, relation: relationFor(userId, row) }) };
  });
}

async function requireRoom(tx: Tx, userId: string): Promise<void> {
  if ((await tx.$count(friendships, chosenBy(userId))) < MAX_FRIENDS) return;
  throw refusal(409, 'too_many_friends', `You can have at most ${MAX_FRIENDS} friends and sent requests.`);
}

async function accept(tx: Tx, request: Friendship): Promise<Relation> {
  await requireRoom(tx, request.toUserId);
  await tx.update(friendships).set({ status: 'accepted' }).where(eq(friendships.id, request.id));
  return 'friend';
}

/** Asking someone who asked first, even if they were declined, makes the friendship. */
export function sendRequest(ctx: Context, userId: string, otherId: string) {
  return changePair(ctx, userId, otherId, async ({ tx, row, relation }) => {
    if (relation === 'friend' || relation === 'sent') return relation;
    if (row) return accept(tx, row);
    await requireRoom(tx, userId);
    await tx
      .insert(friendships)
      .values({ fromUserId: userId, toUserId: otherId, status: 'pending', createdAt: ctx.clock.now() });
    return 'sent';
  });
}

export function acceptRequest(ctx: Context, userId: string, otherId: string) {
  return changePair(ctx, userId, otherId, async ({ tx, row, relation }) => {
    if (relation === 'friend') return relation;
    if (row?.toUserId === userId) return accept(tx, row);
    throw refusal(404, 'request_not_found', 'This request was withdrawn.');
  });
}

export function declineRequest(ctx: Context, userId: string, otherId: string) {
  return changePair(ctx, userId, otherId, async ({ tx, relation }) => {
    if (relation !== 'received') return relation;
    await tx.update(friendships).set({ status: 'declined' }).where(ofPair(userId, otherId));
    return 'none';
  });
}

export function endFriendship(ctx: Context, userId: string, otherId: string) {
  return changePair(ctx, userId, otherId, async ({ tx, relation }) => {
    if (relation !== 'none') await tx.delete(friendships).where(ofPair(userId, otherId));
    return 'none';
  });
}
