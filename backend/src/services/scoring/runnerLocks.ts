import { sql } from 'drizzle-orm';
import { setImmediate } from 'node:timers/promises';
import { turnsByKey } from '../../core/turnsByKey';
import { oncePerDatabase } from '../../db/prepared';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';

// A runner's points are written only under the lock on their row of `users`, the one that `lockAccount` takes.

const selectRunners = (db: Db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(sql`${users.id} = any(${sql.placeholder('userIds')})`);

/** Waits for each. In order of id, so that two callers cannot deadlock. */
export async function lockRunners(tx: Db, userIds: string[]): Promise<void> {
  await selectRunners(tx).orderBy(users.id).for('no key update').execute({ userIds });
}

const selectFreeRunners = oncePerDatabase((db) =>
  selectRunners(db).for('no key update', { skipLocked: true }).prepare('lock_free_runners'),
);

/** Waits for none, and returns those that it got. */
export async function lockFreeRunners(tx: Db, userIds: string[]): Promise<Set<string>> {
  return new Set((await selectFreeRunners(tx).execute({ userIds })).map(({ id }) => id));
}

const inTurnOf = turnsByKey<string>();

/**
 * For a request that scores a runner's activities. One runner's requests wait here for each other, holding no
 * connection, and let everyone else's through between them. It must not be nested.
 */
export function inRunnersTurn<T>(userId: string, work: () => Promise<T>): Promise<T> {
  // The embedded database answers without ever giving the event loop back.
  return inTurnOf(userId, (waited) => (waited ? setImmediate().then(work) : work()));
}
