import type { ActivityEdit } from '@charity/rules/contract/activities';
import { eq } from 'drizzle-orm';
import type { Context, Operator } from '../../core/context';
import { notFound } from '../../core/refusals';
import { activities, deletedActivities } from '../../db/schema/activities';
import { users } from '../../db/schema/users';
import { lockAccount } from '../accounts/accounts';
import { ownActivity, readActivity } from './activities';
import { toLine } from './activityViews';
import { recordAudit } from '../operators/audit';
import { deltaOf, outdateSaves, rescoreAround } from '../scoring/rescore';

export function changeActivity({ db }: Context, userId: string, id: string, { title, type }: ActivityEdit) {
  return db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    if (title !== undefined || type) {
      const [row] = await tx
        .update(activities)
        .set({ title, type })
        .where(ownActivity(userId, id))
        .returning();
      if (row && type) await rescoreAround(tx, row);
    }
    return readActivity(tx, userId, id);
  });
}

/** An id that has not arrived yet is marked too, since its upload may still be on its way. */
export function removeActivity({ db }: Context, userId: string, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    const [row] = await tx.delete(activities).where(ownActivity(userId, id)).returning();
    if (!row && (await tx.$count(activities, eq(activities.id, id))) > 0) throw notFound('activity');
    await tx.insert(deletedActivities).values({ userId, id }).onConflictDoNothing();
    await (row ? rescoreAround(tx, row, [deltaOf(row, -1)]) : outdateSaves(tx, userId));
  });
}

interface VoidDecision {
  voided: boolean;
  reason: string;
}

export function setVoided({ db, clock }: Context, operator: Operator, id: string, decision: VoidDecision) {
  return db.transaction(async (tx) => {
    // As `lockAccount`, but an account that has just gone is not the caller's own.
    const [owner] = await tx
      .select({ id: users.id })
      .from(users)
      .innerJoin(activities, eq(activities.userId, users.id))
      .where(eq(activities.id, id))
      .for('no key update', { of: users });
    if (!owner) throw notFound('activity');
    const voidNote = decision.voided ? decision.reason : null;
    const [row] = await tx.update(activities).set({ voidNote }).where(ownActivity(owner.id, id)).returning();
    if (!row) throw notFound('activity');
    await rescoreAround(tx, row);
    const [after = row] = await tx.select().from(activities).where(eq(activities.id, id));
    await recordAudit(tx, {
      operator,
      at: clock.now(),
      action: decision.voided ? 'activity_voided' : 'activity_restored',
      subject: id,
      details: { reason: decision.reason, before: { points: row.points }, after: { points: after.points } },
    });
    return toLine(after);
  });
}
