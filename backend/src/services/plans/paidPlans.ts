import type { PaidPeriodInput, PlanPeriod } from '@charity/rules/contract/plans';
import { and, desc, eq, gt, lt } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context, Operator } from '../../core/context';
import { notFound, refusal } from '../../core/refusals';
import { planPeriods } from '../../db/schema/planPeriods';
import { users } from '../../db/schema/users';
import type { Db, Tx } from '../../db/types';
import { lockAccount } from '../accounts/accounts';
import { recordAudit } from '../operators/audit';
import { rescoreUser } from '../scoring/rescore';

type PeriodRow = Omit<typeof planPeriods.$inferSelect, 'renews'>;

const toReply = (row: PeriodRow): PlanPeriod => ({
  ...row,
  startsAt: row.startsAt.toISOString(),
  endsAt: row.endsAt.toISOString(),
});

async function requireUser(db: Db, userId: string): Promise<void> {
  if ((await db.$count(users, eq(users.id, userId))) === 0) throw notFound('runner');
}

async function afterChange(tx: Tx, entry: { operator: Operator; at: Date; action: string }, row: PeriodRow) {
  // The reference is left out of the log: it may name the payer, and the log outlives their account.
  const { id, plan, source, startsAt, endsAt } = toReply(row);
  await recordAudit(tx, { ...entry, subject: row.userId, details: { id, plan, source, startsAt, endsAt } });
  await rescoreUser(tx, row.userId, row.startsAt, row.endsAt);
}

export async function readPeriods({ db }: Context, userId: string): Promise<PlanPeriod[]> {
  await requireUser(db, userId);
  const rows = await db
    .select()
    .from(planPeriods)
    .where(eq(planPeriods.userId, userId))
    .orderBy(desc(planPeriods.startsAt));
  return rows.map(toReply);
}

export function addPaidPeriod(ctx: Context, operator: Operator, userId: string, input: PaidPeriodInput) {
  const row: PeriodRow = {
    ...input,
    id: randomUUID(),
    userId,
    source: 'paid',
    startsAt: new Date(input.startsAt),
    endsAt: new Date(input.endsAt),
  };
  return ctx.db.transaction(async (tx) => {
    await requireUser(tx, userId);
    await lockAccount(tx, userId);
    const overlapping = and(
      eq(planPeriods.userId, userId),
      eq(planPeriods.source, 'paid'),
      eq(planPeriods.plan, row.plan),
      lt(planPeriods.startsAt, row.endsAt),
      gt(planPeriods.endsAt, row.startsAt),
    );
    if ((await tx.$count(planPeriods, overlapping)) > 0) {
      const message = 'A paid period of this plan already covers some of these days.';
      throw refusal(409, 'period_overlaps', message, { field: 'startsAt' });
    }
    await tx.insert(planPeriods).values(row);
    await afterChange(tx, { operator, at: ctx.clock.now(), action: 'plan_period_recorded' }, row);
    return toReply(row);
  });
}

export function removePeriod(ctx: Context, operator: Operator, periodId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const [found] = await tx.select().from(planPeriods).where(eq(planPeriods.id, periodId));
    // The account is locked before its period, in the same order as every other write to it.
    if (found) await lockAccount(tx, found.userId);
    const [row] = await tx.delete(planPeriods).where(eq(planPeriods.id, periodId)).returning();
    if (!row) throw notFound('plan period');
    await afterChange(tx, { operator, at: ctx.clock.now(), action: 'plan_period_removed' }, row);
  });
}
