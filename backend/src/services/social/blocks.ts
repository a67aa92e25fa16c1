import type { PublicUser } from '@charity/rules/contract/fields';
import { MAX_BLOCKS } from '@charity/rules/contract/friends';
import { and, desc, eq, inArray, ne } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { refusal } from '../../core/refusals';
import { activities } from '../../db/schema/activities';
import { blocks } from '../../db/schema/blocks';
import { cheers } from '../../db/schema/cheers';
import { publicUserColumns, users } from '../../db/schema/users';
import type { Tx } from '../../db/types';
import { changePair, dissolve } from './friendships';
import { anonymous } from './visibility';

async function removeCheers(tx: Tx, fromId: string, toId: string): Promise<void> {
  const theirs = tx.select({ id: activities.id }).from(activities).where(eq(activities.userId, toId));
  await tx.delete(cheers).where(and(eq(cheers.userId, fromId), inArray(cheers.activityId, theirs)));
}

export function block(ctx: Context, userId: string, blockedId: string) {
  return changePair(ctx, userId, blockedId, async ({ tx, row, otherName }) => {
    if (
      (await tx.$count(blocks, and(eq(blocks.userId, userId), ne(blocks.blockedId, blockedId)))) >= MAX_BLOCKS
    ) {
      throw refusal(409, 'too_many_blocks', `You can block at most ${MAX_BLOCKS} runners.`);
    }
    await tx
      .insert(blocks)
      .values({ userId, blockedId, knownAs: otherName, createdAt: ctx.clock.now() })
      .onConflictDoNothing();
    if (row) await dissolve(tx, row);
    await removeCheers(tx, userId, blockedId);
    await removeCheers(tx, blockedId, userId);
    return 'none';
  });
}

export function unblock(ctx: Context, userId: string, blockedId: string) {
  return changePair(ctx, userId, blockedId, async ({ tx, relation }) => {
    await tx.delete(blocks).where(and(eq(blocks.userId, userId), eq(blocks.blockedId, blockedId)));
    return relation;
  });
}

/** Newest first. Blocking a private profile reveals no more of it than was known before. */
export async function readBlocked({ db }: Context, userId: string): Promise<PublicUser[]> {
  const rows = await db
    .select({ user: publicUserColumns, isPrivate: users.isPrivate, knownAs: blocks.knownAs })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.userId, userId))
    .orderBy(desc(blocks.createdAt), blocks.blockedId);
  return rows.map(({ user, isPrivate, knownAs }) => {
    if (knownAs === null) return { ...anonymous(user), id: user.id };
    return isPrivate ? { ...user, displayName: knownAs, username: '', avatarUrl: null } : user;
  });
}
