import { LONG_CODE_DIGITS, type SignInReply } from '@charity/rules/contract/auth';
import { ApiError } from '@charity/rules/contract/errors';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Context } from '../../core/context';
import { sha256 } from '../../core/hash';
import { refusal } from '../../core/refusals';
import { longSignInCodes, signInCodes } from '../../db/schema/signInCodes';
import type { Tx } from '../../db/types';
import { findOrCreateAccount } from './accounts';
import { startSession } from './sessions';

// Six digits are safe only because their tries are few, and anyone who knows an address can use those up.
// So each email also holds a long code, which is beyond guessing and needs no limit on tries. It outlasts the
// wait for the next email: the owner either holds a code that works, or may ask for one.

const CODE_LIFE_MS = 10 * 60_000;
const TRIES_PER_CODE = 5;
const QUIET_DAY_MS = 24 * 3_600_000;
/** In place of the hash of a code that never left. The tries that it has left pass to the next one. */
const UNSENT = '';

const randomDigits = (length: number) => Array.from({ length }, () => randomInt(10)).join('');
const hashCode = (email: string, code: string) => sha256(`${email} ${code}`);
const ofLongCode = (email: string, code: string) =>
  and(eq(longSignInCodes.email, email), eq(longSignInCodes.codeHash, hashCode(email, code)));

/** 30 s twice, then doubling up to an hour: little bother to a person, and about 150 guesses a day to a thief. */
const resendWaitMs = (sentCount: number) => Math.min(30_000 * 2 ** Math.max(0, sentCount - 2), 3_600_000);

async function storeCodes(
  { db, clock }: Context,
  email: string,
  code: string,
  longCode: string,
): Promise<Date> {
  const now = clock.now();
  await db.delete(signInCodes).where(lt(signInCodes.sentAt, new Date(now.getTime() - QUIET_DAY_MS)));
  return db.transaction(async (tx) => {
    // An upsert locks the row even when it is new, so parallel requests on any server take turns.
    const [last] = await tx
      .insert(signInCodes)
      .values({
        email,
        codeHash: UNSENT,
        triesLeft: TRIES_PER_CODE,
        sentCount: 0,
        sentAt: now,
        resendAt: now,
      })
      .onConflictDoUpdate({ target: signInCodes.email, set: { email } })
      .returning();
    if (last && last.resendAt > now) {
      throw refusal(429, 'too_many_codes', 'A code was sent recently. Use it, or wait to ask for another.', {
        nextAllowedAt: last.resendAt.toISOString(),
      });
    }
    const triesLeft = last?.codeHash === UNSENT ? last.triesLeft : TRIES_PER_CODE;
    const sentCount = (last?.sentCount ?? 0) + 1;
    const resendAt = new Date(now.getTime() + resendWaitMs(sentCount));
    await tx
      .update(signInCodes)
      .set({ codeHash: hashCode(email, code), triesLeft, sentCount, sentAt: now, resendAt })
      .where(eq(signInCodes.email, email));
    await tx
      .delete(longSignInCodes)
      .where(and(eq(longSignInCodes.email, email), lte(longSignInCodes.expiresAt, now)));
    const expiresAt = new Date(resendAt.getTime() + CODE_LIFE_MS);
    await tx.insert(longSignInCodes).values({ email, codeHash: hashCode(email, longCode), expiresAt });
    return resendAt;
  });
}

/** Returns when another code may be asked for. The answer is the same whether or not the account exists. */
export async function sendSignInCode(ctx: Context, email: string): Promise<Date> {
  const { db, clock, mailer, settings } = ctx;
  if (email === settings.reviewer?.email) return new Date(clock.now().getTime() + resendWaitMs(1));
  const [code, longCode] = [randomDigits(6), randomDigits(LONG_CODE_DIGITS)];
  const resendAt = await storeCodes(ctx, email, code, longCode);
  try {
    await mailer.sendCode(email, code, longCode.replace(/\d{5}\B/g, '$& '));
  } catch (cause) {
    await db.delete(longSignInCodes).where(ofLongCode(email, longCode));
    await db
      .update(signInCodes)
      .set({ codeHash: UNSENT, resendAt: clock.now(), sentCount: sql`${signInCodes.sentCount} - 1` })
      .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, hashCode(email, code))));
    const message = 'The code could not be sent. Check the address, or try again later.';
    throw new ApiError(503, { code: 'mail_failed', message }, { cause });
  }
  return resendAt;
}

/** Six digits use up a try, whether or not they are right. */
async function wasMailed(tx: Tx, email: string, code: string, now: Date): Promise<boolean> {
  if (code.length === LONG_CODE_DIGITS) {
    return (
      (await tx.$count(longSignInCodes, and(ofLongCode(email, code), gt(longSignInCodes.expiresAt, now)))) > 0
    );
  }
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
  return sent?.codeHash === hashCode(email, code);
}

/** A right code ends all of the address's codes. Of several sign-ins at once, only one finds them to remove. */
async function redeem(tx: Tx, email: string, code: string, now: Date): Promise<boolean> {
  if (!(await wasMailed(tx, email, code, now))) return false;
  return (await tx.delete(signInCodes).where(eq(signInCodes.email, email)).returning()).length > 0;
}

export async function signInWithCode(ctx: Context, email: string, code: string): Promise<SignInReply> {
  const now = ctx.clock.now();
  const { reviewer } = ctx.settings;
  // Hashes are compared, so that the time taken says nothing of the code.
  const isReviewer = email === reviewer?.email && sha256(code) === sha256(reviewer.code);
  const session = await ctx.db.transaction(async (tx) => {
    // Returning, not throwing: a rollback would give the try back.
    if (!isReviewer && !(await redeem(tx, email, code, now))) return undefined;
    const userId = await findOrCreateAccount(tx, { email, createdAt: now });
    return startSession({ ...ctx, db: tx }, userId, { isReviewer });
  });
  if (!session) {
    const message =
      'This code is wrong or has expired. Enter the long code from the newest email, or ask for a new one.';
    throw refusal(401, 'wrong_code', message, { field: 'code' });
  }
  return session;
}
