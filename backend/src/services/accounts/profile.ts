import type { Me } from '@charity/rules/contract/me';
import { houseChangeBlockedUntil, type HouseId } from '@charity/rules/houses';
import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { refusal } from '../../core/refusals';
import { isUniqueViolation } from '../../db/errors';
import { houseHistory } from '../../db/schema/houseHistory';
import { users, type User } from '../../db/schema/users';
import type { Tx } from '../../db/types';
import { lockAccount, readMe } from './accounts';

interface ProfileChanges {
  displayName?: string;
  username?: string;
  houseId?: HouseId;
  isPrivate?: boolean;
}

async function joinHouse(tx: Tx, user: User, houseId: HouseId, now: Date): Promise<void> {
  const blockedUntilMs = houseChangeBlockedUntil(user.houseChangedAt?.getTime() ?? null, now.getTime());
  if (blockedUntilMs !== null) {
    throw refusal(409, 'house_change_blocked', 'You can change House at most once every 7 days.', {
      field: 'houseId',
      nextAllowedAt: new Date(blockedUntilMs).toISOString(),
    });
  }
  await tx
    .update(users)
    .set({ houseId, houseChangedAt: user.houseId ? now : null })
    .where(eq(users.id, user.id));
  await tx
    .insert(houseHistory)
    .values({ userId: user.id, since: now, houseId })
    .onConflictDoUpdate({ target: [houseHistory.userId, houseHistory.since], set: { houseId } });
}

/** All of the changes are made, or none. */
export async function updateProfile(ctx: Context, userId: string, changes: ProfileChanges): Promise<Me> {
  const { houseId, displayName, username, isPrivate } = changes;
  const fields = { displayName, username, isPrivate };
  try {
    await ctx.db.transaction(async (tx) => {
      const user = await lockAccount(tx, userId);
      if (houseId && houseId !== user.houseId) await joinHouse(tx, user, houseId, ctx.clock.now());
      if (Object.values(fields).some((value) => value !== undefined)) {
        await tx.update(users).set(fields).where(eq(users.id, userId));
      }
    });
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw refusal(409, 'username_taken', 'This username is taken.', { field: 'username' });
  }
  return readMe(ctx, userId);
}
