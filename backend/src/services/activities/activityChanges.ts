import type { ActivityEdit } from '@charity/rules/contract/activities';
import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { notFound } from '../../core/refusals';
import { activities, deletedActivities } from '../../db/schema/activities';
import type { Db, Tx } from '../../db/types';
import { lockAccount } from '../accounts/accounts';
import { spanAround } from '../scoring/ledger';
import { rescore } from '../scoring/rescore';
import { inRunnersTurn } from '../scoring/runnerLocks';
import { deltaOf } from '../scoring/totals';
import { findActivity, ownActivity } from './activities';

function underLock<T>(db: Db, userId: string, change: (tx: Tx) => Promise<T>): Promise<T> {
  return inRunnersTurn(userId, () =>
    db.transaction(async (tx) => {
      await lockAccount(tx, userId);
      return change(tx);
    }),
  );
}

export function changeActivity({ db }: Context, userId: string, id: string, edit: ActivityEdit) {
  return underLock(db, userId, async (tx) => {
    if (Object.keys(edit).length > 0) {
      const [row] = await tx.update(activities).set(edit).where(ownActivity(userId, id)).returning();
      if (row && edit.type) await rescore(tx, [spanAround(userId, row.startedAt.getTime())]);
    }
    const changed = await findActivity(tx, userId, id);
    if (!changed) throw notFound('activity');
    return changed;
  });
}

/** An id that has not arrived yet is marked too, since its upload may still be on its way. */
export function removeActivity({ db }: Context, userId: string, id: string): Promise<void> {
  return underLock(db, userId, async (tx) => {
    const [row] = await tx.delete(activities).where(ownActivity(userId, id)).returning();
    if (!row && (await tx.$count(activities, eq(activities.id, id))) > 0) throw notFound('activity');
    await tx.insert(deletedActivities).values({ userId, id }).onConflictDoNothing();
    if (row) await rescore(tx, [spanAround(userId, row.startedAt.getTime())], [deltaOf(row, -1)]);
  });
}
