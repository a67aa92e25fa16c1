import type { SignInReply } from '@charity/rules/contract/auth';
import { eq, sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Caller, Context } from '../../core/context';
import { sha256 } from '../../core/hash';
import { batched } from '../../db/batched';
import { sessions } from '../../db/schema/sessions';
import { preparedSql } from '../../db/preparedSql';
import { isOperator, readMe } from './accounts';

const selectCallers = preparedSql<{ tokenHashes: string[] }, { caller: Omit<Caller, 'isOperator'> | null }>(
  'find_callers',
  (value) => sql`
    select (
      select json_build_object('id', id, 'email', email)
      from sessions join users on users.id = user_id where token_hash = asked
    ) as caller
    from unnest((select ${value('tokenHashes', 'text[]')})) with ordinality given (asked, place) order by place`,
);

const callerOf = batched((db, tokens: readonly string[]) =>
  selectCallers(db, { tokenHashes: tokens.map(sha256) }),
);

export async function findCaller({ db, settings }: Context, token: string): Promise<Caller | undefined> {
  const { caller } = await callerOf(db, token);
  return caller
    ? { id: caller.id, email: caller.email, isOperator: isOperator(settings, caller.email) }
    : undefined;
}

export async function startSession(ctx: Context, userId: string): Promise<SignInReply> {
  const token = randomBytes(32).toString('base64url');
  await ctx.db.insert(sessions).values({ tokenHash: sha256(token), userId, createdAt: ctx.clock.now() });
  return { token, user: await readMe(ctx, userId) };
}

export async function endSession({ db }: Context, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, sha256(token)));
}
