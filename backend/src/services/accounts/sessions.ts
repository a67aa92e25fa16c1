import type { SignInReply } from '@charity/rules/contract/auth';
import { eq, sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Caller, Context } from '../../core/context';
import { sha256 } from '../../core/hash';
import { batched } from '../../db/batched';
import { oncePerDatabase } from '../../db/prepared';
import { sessions } from '../../db/schema/sessions';
import { users } from '../../db/schema/users';
import { isOperator, readMe } from './accounts';

const UNUSED_LIFE_MS = 180 * 86_400_000;
/** Recording every use would add a write to every request. */
const RECORD_USE_EVERY_MS = 3_600_000;

export interface SignedInCaller extends Caller {
  signedInAt: Date;
  isSuspended: boolean;
}

const selectSessions = oncePerDatabase((db) =>
  db
    .select({ session: sessions, email: users.email, suspensionReason: users.suspensionReason })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    // The subquery hides the list's length, so that PostgreSQL keeps one plan instead of making one for each call.
    .where(sql`${sessions.tokenHash} = any((select ${sql.placeholder('tokenHashes')}::text[])::text[])`)
    .prepare('find_sessions'),
);

const findSession = batched(1, async (db, tokenHashes: readonly string[]) => {
  const rows = await selectSessions(db).execute({ tokenHashes });
  const byHash = new Map(rows.map((row) => [row.session.tokenHash, row]));
  return tokenHashes.map((tokenHash) => byHash.get(tokenHash));
});

/** Undefined for a token that is unknown or has lapsed. */
export async function findCaller(
  { db, clock, settings }: Context,
  token: string,
): Promise<SignedInCaller | undefined> {
  const found = await findSession(db, sha256(token));
  if (!found) return undefined;
  const { session, email, suspensionReason } = found;
  const now = clock.now();
  const unusedMs = now.getTime() - session.lastUsedAt.getTime();
  if (unusedMs >= UNUSED_LIFE_MS || (session.isReviewer && email !== settings.reviewer?.email))
    return undefined;
  if (unusedMs >= RECORD_USE_EVERY_MS) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.tokenHash, session.tokenHash));
  }
  return {
    id: session.userId,
    email,
    isOperator: isOperator(settings, email),
    signedInAt: session.createdAt,
    isSuspended: suspensionReason !== null,
  };
}

export async function startSession(
  ctx: Context,
  userId: string,
  { isReviewer = false } = {},
): Promise<SignInReply> {
  const token = randomBytes(32).toString('base64url');
  const now = ctx.clock.now();
  await ctx.db
    .insert(sessions)
    .values({ tokenHash: sha256(token), userId, createdAt: now, lastUsedAt: now, isReviewer });
  return { token, user: await readMe(ctx, userId) };
}

export async function endSession({ db }: Context, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, sha256(token)));
}
