import type { ActivityLine } from '@charity/rules/contract/activities';
import { isRestorable } from '@charity/rules/contract/pointsAdmin';
import { eq } from 'drizzle-orm';
import type { Context, Operator } from '../../core/context';
import { notFound, refusal } from '../../core/refusals';
import { activities, type ActivityRow } from '../../db/schema/activities';
import type { Tx } from '../../db/types';
import { recordAudit } from '../operators/audit';
import { spanAround } from '../scoring/ledger';
import { rescore } from '../scoring/rescore';
import { lockRunners } from '../scoring/runnerLocks';
import { deltaOf } from '../scoring/totals';
import { toLine } from './activityViews';
import { correctFutureDate } from './futureDates';

interface Decision {
  operator: Operator;
  id: string;
  reason: string;
}

async function readRow(tx: Tx, id: string): Promise<ActivityRow> {
  const [row] = await tx.select().from(activities).where(eq(activities.id, id));
  if (!row) throw notFound('activity');
  return row;
}

/** Changes the activity as `changesOf` says, scores again and logs it. With null there is nothing to do. */
function decide(
  { db, clock }: Context,
  { operator, id, reason }: Decision,
  action: 'activity_voided' | 'activity_restored',
  changesOf: (row: ActivityRow, tx: Tx) => Promise<Partial<ActivityRow>> | Partial<ActivityRow> | null,
): Promise<ActivityLine> {
  return db.transaction(async (tx) => {
    const { userId } = await readRow(tx, id);
    await lockRunners(tx, [userId]);
    const before = await readRow(tx, id);
    const changes = await changesOf(before, tx);
    if (!changes) return toLine(before);

    await tx.update(activities).set(changes).where(eq(activities.id, id));
    const changed = { ...before, ...changes };
    // A corrected date is earlier, and may be in another month.
    const { fromMs } = spanAround(userId, changed.startedAt.getTime());
    const span = { ...spanAround(userId, before.startedAt.getTime()), fromMs };
    await rescore(tx, [span], [deltaOf(before, -1), deltaOf(changed, 1)]);

    const after = await readRow(tx, id);
    const logged = ({ points, startedAt }: ActivityRow) => ({
      points,
      ...(changes.startedAt && { startedAt }),
    });
    const details = { reason, before: logged(before), after: logged(after) };
    await recordAudit(tx, { operator, at: clock.now(), action, subject: id, details });
    return toLine(after);
  });
}

export function voidPoints(ctx: Context, decision: Decision): Promise<ActivityLine> {
  return decide(ctx, decision, 'activity_voided', () => ({ voidNote: decision.reason }));
}

/** Lifts the one reason that the operator was shown. Another that lay under it then shows in its place. */
export function restorePoints(ctx: Context, decision: Decision): Promise<ActivityLine> {
  return decide(ctx, decision, 'activity_restored', (row, tx) => {
    if (row.zeroReason === null) return null;
    if (!isRestorable(row.zeroReason)) {
      const message = 'An activity that is too short, too long or overlapped by another cannot earn points.';
      throw refusal(409, 'not_restorable', message);
    }
    if (row.zeroReason === 'future') return correctFutureDate(tx, row, ctx.clock.now());
    return row.zeroReason === 'voided' ? { voidNote: null } : { flaw: null };
  });
}
