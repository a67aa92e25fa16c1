import type { SignInReply } from '@charity/rules/contract/auth';
import { eq, sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Caller, Context } from '../../core/context';
import { sha256 } from '../../core/hash';
import { batched } from '../../db/batched';
import { oncePerDatabase } from '../../db/prepared';
import { epochMs, selectObject } from '../../db/preparedSql';
import { sessions } from '../../db/schema/sessions';
import { users } from '../../db/schema/users';
import { isOperator, readMe } from './accounts';

const UNUSED_LIFE_MS = 180 * 86_400_000;
/** Recording every use would add a write to every request. */
const RECORD_USE_EVERY_MS = 3_600_000;

export interface SignedInCaller extends Caller {
  signedInAtMs: number;
  isSuspended: boolean;
}

// The subquery hides the list's length, so that PostgreSQL keeps one plan instead of making one for each call.
const isAsked = sql`${sessions.tokenHash} = any((select ${sql.placeholder('tokenHashes')}::text[])::text[])`;

const selectSessions = oncePerDatabase((db) =>
  db
    .select({
      session: selectObject({
        tokenHash: sessions.tokenHash,
        userId: sessions.userId,
        isReviewer: sessions.isReviewer,
        createdAtMs: epochMs(sessions.createdAt),
        lastUsedAtMs: epochMs(sessions.lastUsedAt),
        email: users.email,
        suspensionReason: users.suspensionReason,
      }),
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(isAsked)
    .prepare('find_sessions'),
);

const findSession = batched(1, async (db, tokenHashes: readonly string[]) => {
  const rows = await selectSessions(db).execute({ tokenHashes });
  const byHash = new Map(rows.map(({ session }) => [session.tokenHash, session]));
  return tokenHashes.map((tokenHash) => byHash.get(tokenHash));
});

const updateLastUse = oncePerDatabase((db) => {
  // A locked session is being ended, or has its use recorded by another server. Waiting could deadlock.
  const free = db
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(isAsked)
    .for('update', { skipLocked: true });
  return db
    .update(sessions)
    .set({ lastUsedAt: sql`${sql.placeholder('now')}` })
    .where(sql`${sessions.tokenHash} = any(array${free})`)
    .prepare('record_session_use');
});

const recordUse = batched(1, async (db, uses: readonly { tokenHash: string; now: Date }[]) => {
  const tokenHashes = uses.map(({ tokenHash }) => tokenHash);
  await updateLastUse(db).execute({ tokenHashes, now: uses.at(-1)?.now });
  return tokenHashes;
});

/** Undefined for a token that is unknown or has lapsed. */
export async function findCaller(
  { db, clock, settings }: Context,
  token: string,
): Promise<SignedInCaller | undefined> {
  const session = await findSession(db, sha256(token));
  if (!session) return undefined;
  const { email, suspensionReason } = session;
  const now = clock.now();
  const unusedMs = now.getTime() - session.lastUsedAtMs;
  if (unusedMs >= UNUSED_LIFE_MS || (session.isReviewer && email !== settings.reviewer?.email))
    return undefined;
  if (unusedMs >= RECORD_USE_EVERY_MS) await recordUse(db, { tokenHash: session.tokenHash, now });
  return {
    id: session.userId,
    email,
    isOperator: isOperator(settings, email),
    signedInAtMs: session.createdAtMs,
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
