import type { Me } from '@charity/rules/contract/me';
import { houseChangeBlockedUntil } from '@charity/rules/houses';
import { defaultNames } from '@charity/rules/names';
import { eq, type SQL } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Context } from '../../core/context';
import { signedOut } from '../../core/refusals';
import type { Settings } from '../../core/settings';
import { publicUserColumns, users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import { currentPlan } from '../plans/currentPlan';

export const isOperator = (settings: Settings, email: string | null) =>
  email !== null && settings.operatorEmails.includes(email);

export const randomNames = () => defaultNames(randomInt(1_000_000, 10_000_000));

/** The id of the account with this address, made now if there is none. A null address always makes one. */
export async function findOrCreateAccount(
  db: Db,
  account: { email: string | null; displayName?: string; createdAt: Date },
): Promise<string> {
  // An insert does nothing when the random username is taken, or when a parallel sign-in got there first.
  for (;;) {
    const [existing] = account.email
      ? await db.select({ id: users.id }).from(users).where(eq(users.email, account.email))
      : [];
    if (existing) return existing.id;
    const names = randomNames();
    const [created] = await db
      .insert(users)
      .values({ ...account, ...names, displayName: account.displayName ?? names.displayName })
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (created) return created.id;
  }
}

/** Holds the user's row until the transaction ends, so that one user's writes happen one at a time. */
export async function lockAccount(tx: Db, userId: string) {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw signedOut();
  return user;
}

/** At most 20, by username after any order given. */
export async function readAccounts(
  { db, clock, settings }: Context,
  where: SQL,
  ...order: SQL[]
): Promise<Me[]> {
  const now = clock.now();
  const rows = await db
    .select({
      ...publicUserColumns,
      email: users.email,
      houseChangedAt: users.houseChangedAt,
      isPrivate: users.isPrivate,
      suspensionReason: users.suspensionReason,
      createdAt: users.createdAt,
    })
    .from(users)
    .where(where)
    .orderBy(...order, users.username)
    .limit(20);
  return Promise.all(
    rows.map(async (user) => {
      const blockedUntilMs = houseChangeBlockedUntil(user.houseChangedAt?.getTime() ?? null, now.getTime());
      return {
        ...user,
        ...(await currentPlan(db, user.id, now)),
        houseChangedAt: user.houseChangedAt?.toISOString() ?? null,
        nextHouseChangeAt: blockedUntilMs === null ? null : new Date(blockedUntilMs).toISOString(),
        isOperator: isOperator(settings, user.email),
        createdAt: user.createdAt.toISOString(),
      };
    }),
  );
}

export async function readMe(ctx: Context, userId: string): Promise<Me> {
  const [me] = await readAccounts(ctx, eq(users.id, userId));
  if (!me) throw signedOut();
  return me;
}
