import type { SignInReply } from '@charity/rules/contract/auth';
import { ApiError } from '@charity/rules/contract/errors';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Context } from '../../core/context';
import { sha256 } from '../../core/hash';
import { refusal } from '../../core/refusals';
import { signInCodes } from '../../db/schema/signInCodes';
import { findOrCreateAccount } from './accounts';
import { startSession } from './sessions';

const CODE_LIFE_MS = 10 * 60_000;
const TRIES_PER_CODE = 5;
const QUIET_DAY_MS = 24 * 3_600_000;

const hashCode = (email: string, code: string) => sha256(`${email} ${code}`);

/** 30 s twice, then doubling up to an hour: little bother to a person, and about 150 guesses a day to a thief. */
const resendWaitMs = (sentCount: number) => Math.min(30_000 * 2 ** Math.max(0, sentCount - 2), 3_600_000);

async function replaceCode({ db, clock }: Context, email: string, codeHash: string): Promise<Date> {
  const now = clock.now();
  await db.delete(signInCodes).where(lt(signInCodes.sentAt, new Date(now.getTime() - QUIET_DAY_MS)));
  return db.transaction(async (tx) => {
    // An upsert locks the row even when it is new, so parallel requests on any server take turns.
    const [last] = await tx
      .insert(signInCodes)
      .values({ email, codeHash, triesLeft: 0, sentCount: 0, sentAt: now, resendAt: now })
      .onConflictDoUpdate({ target: signInCodes.email, set: { email } })
      .returning();
    if (last && last.resendAt > now) {
      throw refusal(429, 'too_many_codes', 'A code was sent recently. Use it, or wait to ask for another.', {
        nextAllowedAt: last.resendAt.toISOString(),
      });
    }
    const sentCount = (last?.sentCount ?? 0) + 1;
    const resendAt = new Date(now.getTime() + resendWaitMs(sentCount));
    await tx
      .update(signInCodes)
      .set({ codeHash, triesLeft: TRIES_PER_CODE, sentCount, sentAt: now, resendAt })
      .where(eq(signInCodes.email, email));
    return resendAt;
  });
}

/** Returns when another code may be asked for. The answer is the same whether or not the account exists. */
export async function sendSignInCode(ctx: Context, email: string): Promise<Date> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = hashCode(email, code);
  const resendAt = await replaceCode(ctx, email, codeHash);
  try {
    await ctx.mailer.sendCode(email, code);
  } catch (cause) {
    // A code that never left does not count against the runner, unless someone has been guessing at it.
    await ctx.db
      .update(signInCodes)
      .set({ triesLeft: 0, resendAt: ctx.clock.now(), sentCount: sql`${signInCodes.sentCount} - 1` })
      .where(and(eq(signInCodes.email, email), eq(signInCodes.triesLeft, TRIES_PER_CODE)));
    const message = 'The code could not be sent. Check the address, or try again later.';
    throw new ApiError(503, { code: 'mail_failed', message }, { cause });
  }
  return resendAt;
}

export async function signInWithCode(ctx: Context, email: string, code: string): Promise<SignInReply> {
  const now = ctx.clock.now();
  const session = await ctx.db.transaction(async (tx) => {
    const [sent] = await tx
      .update(signInCodes)
      .set({ triesLeft: sql`${signInCodes.triesLeft} - 1` })
      .where(
        and(
          eq(signInCodes.email, email),
          gt(signInCodes.triesLeft, 0),
          gt(signInCodes.sentAt, new Date(now.getTime() - CODE_LIFE_MS)),
        ),
      )
      .returning();
    // Returning, not throwing: a rollback would give the try back.
    if (sent?.codeHash !== hashCode(email, code)) return undefined;
    await tx.delete(signInCodes).where(eq(signInCodes.email, email));
    return startSession({ ...ctx, db: tx }, await findOrCreateAccount(tx, { email, createdAt: now }));
  });
  if (!session) {
    throw refusal(401, 'wrong_code', 'This code is wrong or has expired. Ask for a new one.', {
      field: 'code',
    });
  }
  return session;
}
