import { MAX_FRIENDS, type Relation } from '@charity/rules/contract/friends';
import { and, eq, inArray, ne, or, sql, type Column } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { invalid, notFound, refusal } from '../../core/refusals';
import { friendships, type Friendship } from '../../db/schema/friendships';
import { users } from '../../db/schema/users';
import type { Tx } from '../../db/types';
import { isNamedTo } from './visibility';

/** The row of two users, whichever of them asked. */
export const ofPair = (userId: string, other: string | Column) =>
  or(
    and(eq(friendships.fromUserId, userId), eq(friendships.toUserId, other)),
    and(eq(friendships.fromUserId, other), eq(friendships.toUserId, userId)),
  );

/** The rows that count toward a user's limit: friends, and requests that they sent. */
export const chosenBy = (userId: string) =>
  or(
    and(eq(friendships.fromUserId, userId), ne(friendships.status, 'declined_withdrawn')),
    and(eq(friendships.toUserId, userId), eq(friendships.status, 'accepted')),
  );

/** The requests that a user has yet to answer. */
export const awaiting = (userId: string) =>
  and(eq(friendships.toUserId, userId), eq(friendships.status, 'pending'));

export const otherUserOf = (userId: string) =>
  sql<string>`case when ${friendships.fromUserId} = ${userId} then ${friendships.toUserId} else ${friendships.fromUserId} end`;

export function relationFor(
  userId: string,
  row?: Pick<Friendship, 'fromUserId' | 'status'> | null,
): Relation {
  if (!row || row.status === 'declined_withdrawn') return 'none';
  if (row.status === 'accepted') return 'friend';
  if (row.fromUserId === userId) return 'sent';
  return row.status === 'pending' ? 'received' : 'none';
}

interface Pair {
  tx: Tx;
  row: Friendship | undefined;
  relation: Relation;
  /** The other user's display name, unless the caller may not know it. */
  otherName: string | undefined;
}

export function changePair(
  ctx: Context,
  userId: string,
  otherId: string,
  change: (pair: Pair) => Promise<Relation>,
) {
  if (userId === otherId) throw invalid('id', 'Choose a runner other than yourself.');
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
    const [other] = await tx
      .select()
      .from(users)
      .where(and(eq(users.id, otherId), isNamedTo(userId)));
    const pair = { tx, row, relation: relationFor(userId, row), otherName: other?.displayName };
    return { relation: await change(pair) };
  });
}

async function requireRoom(tx: Tx, userId: string): Promise<void> {
  if ((await tx.$count(friendships, chosenBy(userId))) < MAX_FRIENDS) return;
  throw refusal(409, 'too_many_friends', `You can have at most ${MAX_FRIENDS} friends and sent requests.`);
}

async function setStatus(tx: Tx, { id }: Friendship, status: Friendship['status']): Promise<void> {
  await tx.update(friendships).set({ status }).where(eq(friendships.id, id));
}

async function accept(tx: Tx, request: Friendship): Promise<Relation> {
  await requireRoom(tx, request.toUserId);
  await setStatus(tx, request, 'accepted');
  return 'friend';
}

/** A declined request stands until it is withdrawn, so its receiver may relent. */
const isStandingRequestTo = (userId: string, row: Friendship) =>
  row.toUserId === userId && row.status !== 'declined_withdrawn';

/** Ends a friendship or a request, but never forgets a decline. */
export async function dissolve(tx: Tx, row: Friendship): Promise<void> {
  if (row.status === 'pending' || row.status === 'accepted') {
    await tx.delete(friendships).where(eq(friendships.id, row.id));
  } else await setStatus(tx, row, 'declined_withdrawn');
}

/** Asking someone who asked first makes the friendship. Asking again after a decline reaches no one. */
export function sendRequest(ctx: Context, userId: string, otherId: string) {
  return changePair(ctx, userId, otherId, async ({ tx, row, relation, otherName }) => {
    if (otherName === undefined) throw notFound('runner');
    if (relation === 'friend' || relation === 'sent') return relation;
    if (row && isStandingRequestTo(userId, row)) return accept(tx, row);
    await requireRoom(tx, userId);
    const status = row?.fromUserId === userId ? 'declined' : 'pending';
    if (row) await tx.delete(friendships).where(eq(friendships.id, row.id));
    await tx
      .insert(friendships)
      .values({ fromUserId: userId, toUserId: otherId, status, createdAt: ctx.clock.now() });
    return 'sent';
  });
}

export function acceptRequest(ctx: Context, userId: string, otherId: string) {
  return changePair(ctx, userId, otherId, async ({ tx, row, relation, otherName }) => {
    if (relation === 'friend') return relation;
    if (row && isStandingRequestTo(userId, row) && otherName !== undefined) return accept(tx, row);
    throw refusal(404, 'request_not_found', 'This request was withdrawn.');
  });
}

export function declineRequest(ctx: Context, userId: string, otherId: string) {
  return changePair(ctx, userId, otherId, async ({ tx, row, relation }) => {
    if (!row || relation !== 'received') return relation;
    await setStatus(tx, row, 'declined');
    return 'none';
  });
}

export function endFriendship(ctx: Context, userId: string, otherId: string) {
  return changePair(ctx, userId, otherId, async ({ tx, row, relation }) => {
    if (row && relation !== 'none') await dissolve(tx, row);
    return 'none';
  });
}
