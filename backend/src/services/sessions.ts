import type { SignInReply } from '@charity/rules/contract/auth';
import { eq, sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Caller, Context } from '../core/context';
import { sha256 } from '../core/hash';
import { oncePerDatabase } from '../db/prepared';
import { sessions } from '../db/schema/sessions';
import { users } from '../db/schema/users';
import { isOperator, readMe } from './accounts';

const callerQuery = oncePerDatabase((db) =>
  db
    .select({ id: users.id, email: users.email })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_caller'),
);

export async function findCaller({ db, settings }: Context, token: string): Promise<Caller | undefined> {
  const [user] = await callerQuery(db).execute({ tokenHash: sha256(token) });
  return user && { ...user, isOperator: isOperator(settings, user.email) };
}

export async function startSession(ctx: Context, userId: string): Promise<SignInReply> {
  const token = randomBytes(32).toString('base64url');
  await ctx.db.insert(sessions).values({ tokenHash: sha256(token), userId, createdAt: ctx.clock.now() });
  return { token, user: await readMe(ctx, userId) };
}

export async function endSession({ db }: Context, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, sha256(token)));
}
