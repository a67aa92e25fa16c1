import { eq } from 'drizzle-orm';
import type { Context, Warn } from '../../core/context';
import { appleAccounts } from '../../db/schema/appleAccounts';
import { deletedAccountTokens, sessions } from '../../db/schema/sessions';
import { signInCodes } from '../../db/schema/signInCodes';
import { users } from '../../db/schema/users';
import { lockAccount } from './accounts';
import { revokeRefreshToken } from './appleApi';
import { keepDonationsOf } from '../fund/directDonations';
import { withdrawTotals } from '../scoring/rescore';

async function revokeAtApple({ settings, clock }: Context, token: string | null, warn: Warn) {
  if (!settings.apple || !token) return false;
  return revokeRefreshToken(settings.apple, token, clock.now()).then(() => true, warn);
}

/** What refers to a user goes with their row, apart from the donations that their payments bring. */
export async function deleteAccount(ctx: Context, userId: string, warn: Warn) {
  const appleLinks = await ctx.db.transaction(async (tx) => {
    const { email } = await lockAccount(tx, userId);
    const links = await tx.select().from(appleAccounts).where(eq(appleAccounts.userId, userId));
    if (email) await tx.delete(signInCodes).where(eq(signInCodes.email, email));
    await keepDonationsOf(tx, userId);
    await withdrawTotals(tx, userId);
    await tx
      .insert(deletedAccountTokens)
      .select(tx.select({ tokenHash: sessions.tokenHash }).from(sessions).where(eq(sessions.userId, userId)));
    await tx.delete(users).where(eq(users.id, userId));
    return links;
  });
  // After the commit, so that Apple being down never keeps an account alive.
  const revoked = await Promise.all(appleLinks.map((link) => revokeAtApple(ctx, link.refreshToken, warn)));
  return { revokeAppleByHand: !revoked.every(Boolean) };
}
