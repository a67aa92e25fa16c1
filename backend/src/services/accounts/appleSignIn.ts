import type { SignInReply, signInWithApple } from '@charity/rules/contract/auth';
import type { CheckedInputOf } from '@charity/rules/contract/endpoint';
import { ApiError } from '@charity/rules/contract/errors';
import { email } from '@charity/rules/contract/fields';
import { displayName } from '@charity/rules/contract/me';
import { eq, sql } from 'drizzle-orm';
import type { Context, Warn } from '../../core/context';
import { sha256 } from '../../core/hash';
import { refusal } from '../../core/refusals';
import { appleAccounts } from '../../db/schema/appleAccounts';
import { findOrCreateAccount } from './accounts';
import { fetchRefreshToken, verifyIdentity, type AppleIdentity } from './appleApi';
import { startSession } from './sessions';

type AppleCredential = CheckedInputOf<typeof signInWithApple>['body'];

/** Only an address that Apple vouches for may reach an existing email account. */
function verifiedEmail(identity: AppleIdentity): string | null {
  return String(identity.email_verified) === 'true' ? (email.safeParse(identity.email).data ?? null) : null;
}

function accountFor({ db, clock }: Context, identity: AppleIdentity, name?: string): Promise<string> {
  return db.transaction(async (tx) => {
    // Two first sign-ins at once must make one account, and there is no row to lock yet.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${identity.sub}, 0))`);
    const [known] = await tx.select().from(appleAccounts).where(eq(appleAccounts.subject, identity.sub));
    if (known) return known.userId;
    const userId = await findOrCreateAccount(tx, {
      email: verifiedEmail(identity),
      displayName: displayName.safeParse(name).data,
      createdAt: clock.now(),
    });
    await tx.insert(appleAccounts).values({ subject: identity.sub, userId });
    return userId;
  });
}

export async function signInApple(
  ctx: Context,
  credential: AppleCredential,
  warn: Warn,
): Promise<SignInReply> {
  const { apple } = ctx.settings;
  if (!apple)
    throw refusal(401, 'apple_refused', 'This server does not offer Apple sign-in. Use your email.');
  const now = ctx.clock.now();
  const identity = await verifyIdentity(apple, credential.identityToken, now).catch((cause: unknown) => {
    throw new ApiError(
      503,
      { code: 'unavailable', message: 'Apple is not answering. Try again shortly.' },
      { cause },
    );
  });
  // A token that was issued with a nonce is worthless without it.
  if (!identity || identity.nonce !== (credential.nonce ? sha256(credential.nonce) : undefined)) {
    throw refusal(401, 'apple_refused', 'Apple did not confirm this sign-in. Try again.');
  }

  const userId = await accountFor(ctx, identity, credential.name);
  if (apple.signer && credential.authorizationCode) {
    // The token is needed only to revoke it later, so failing to get it does not stop the sign-in.
    const refreshToken = await fetchRefreshToken(apple, credential.authorizationCode, now).catch(warn);
    if (refreshToken) {
      await ctx.db.update(appleAccounts).set({ refreshToken }).where(eq(appleAccounts.subject, identity.sub));
    }
  }
  return startSession(ctx, userId);
}
