import type { PaidPeriodInput, PlanPeriod } from '@charity/rules/contract/plans';
import { periodsOverlap } from '@charity/rules/paidPeriods';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Context, Operator } from '../../core/context';
import { pageOf, readCursor } from '../../core/cursor';
import { notFound, refusal } from '../../core/refusals';
import { planPeriods } from '../../db/schema/planPeriods';
import { users } from '../../db/schema/users';
import type { Db, Tx } from '../../db/types';
import { lockAccount } from '../accounts/accounts';
import { addDonations } from '../fund/directDonations';
import { recordAudit } from '../operators/audit';
import { rescoreUser, rescoreUsers } from '../scoring/rescore';

const PAGE_SIZE = 50;

export type PaidPeriod = PlanPeriod & { userId: string };
type NewPeriod = PaidPeriodInput & { userId: string };

export const memberColumns = { id: users.id, username: users.username, displayName: users.displayName };

const toPeriod = (row: typeof planPeriods.$inferSelect): PaidPeriod => ({
  ...row,
  startsAt: row.startsAt.toISOString(),
  endsAt: row.endsAt.toISOString(),
});

/** The reference is left out: it may name the payer, and the log outlives their account. */
const logged = ({ userId, id, plan, source, startsAt, endsAt }: PaidPeriod) => ({
  subject: userId,
  details: { id, plan, source, startsAt, endsAt },
});

async function requireUser(db: Db, userId: string): Promise<void> {
  if ((await db.$count(users, eq(users.id, userId))) === 0) throw notFound('runner');
}

export async function readPeriods({ db }: Context, userId: string): Promise<PlanPeriod[]> {
  await requireUser(db, userId);
  const rows = await db
    .select()
    .from(planPeriods)
    .where(eq(planPeriods.userId, userId))
    .orderBy(desc(planPeriods.startsAt));
  return rows.map(toPeriod);
}

export async function readPaidPeriods({ db }: Context, cursor?: string) {
  const after = readCursor(cursor);
  const { id, source, startsAt, userId } = planPeriods;
  const found = await db
    .select({ period: planPeriods, member: memberColumns })
    .from(planPeriods)
    .innerJoin(users, eq(users.id, userId))
    .where(
      and(eq(source, 'paid'), sql`(${startsAt}, ${id}) < (to_timestamp(${after.key / 1000}), ${after.id})`),
    )
    .orderBy(desc(startsAt), desc(id))
    .limit(PAGE_SIZE + 1);
  const { rows, nextCursor } = pageOf(found, PAGE_SIZE, ({ period }) => ({
    key: period.startsAt.getTime(),
    id: period.id,
  }));
  return { periods: rows.map(({ period, member }) => ({ ...toPeriod(period), member })), nextCursor };
}

/** Gives a function that takes these members' periods one by one, and returns the one in its way if there is one. */
export async function overlapFinder(db: Db, userIds: string[]) {
  const held = new Map<string, NewPeriod[]>();
  function besides({ userId, plan }: NewPeriod): NewPeriod[] {
    const others = held.get(userId + plan) ?? [];
    held.set(userId + plan, others);
    return others;
  }
  const stored = await db
    .select()
    .from(planPeriods)
    .where(and(eq(planPeriods.source, 'paid'), sql`${planPeriods.userId} = any(${sql.param(userIds)})`));
  for (const period of stored.map(toPeriod)) besides(period).push(period);

  return (period: NewPeriod): NewPeriod | undefined => {
    const overlapping = besides(period).find((other) => periodsOverlap(period, other));
    if (!overlapping) besides(period).push(period);
    return overlapping;
  };
}

/** Stores those whose member exists and whose days are free, with their direct donations and their bonus. */
async function storePeriods(tx: Tx, wanted: NewPeriod[]): Promise<PaidPeriod[]> {
  const userIds = wanted.map(({ userId }) => userId);
  const locked = await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
  const existing = new Set(locked.map(({ id }) => id));
  const findOverlap = await overlapFinder(tx, userIds);
  const values = wanted
    .filter((period) => existing.has(period.userId) && !findOverlap(period))
    .map((period) => ({
      ...period,
      source: 'paid' as const,
      startsAt: new Date(period.startsAt),
      endsAt: new Date(period.endsAt),
    }));
  if (values.length === 0) return [];
  const rows = await tx.insert(planPeriods).values(values).returning();
  await addDonations(tx, rows.map(toPeriod));
  await rescoreUsers(
    tx,
    rows.map(({ userId, startsAt, endsAt }) => ({ userId, from: startsAt, to: endsAt })),
  );
  return rows.map(toPeriod);
}

export function addPaidPeriod(ctx: Context, operator: Operator, userId: string, input: PaidPeriodInput) {
  return ctx.db.transaction(async (tx) => {
    const [period] = await storePeriods(tx, [{ ...input, userId }]);
    if (!period) {
      await requireUser(tx, userId);
      const message = 'A paid period of this plan already covers some of these days.';
      throw refusal(409, 'period_overlaps', message, { field: 'startsAt' });
    }
    await recordAudit(tx, {
      operator,
      at: ctx.clock.now(),
      action: 'plan_period_recorded',
      ...logged(period),
    });
    return period;
  });
}

export function addPaidPeriods(ctx: Context, operator: Operator, periods: NewPeriod[]) {
  return ctx.db.transaction(async (tx) => {
    const details = { addedCount: (await storePeriods(tx, periods)).length };
    const entry = {
      operator,
      at: ctx.clock.now(),
      action: 'paid_periods_imported',
      subject: 'subscribers',
      details,
    };
    if (details.addedCount > 0) await recordAudit(tx, entry);
    return details;
  });
}

export function removePeriod(ctx: Context, operator: Operator, periodId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const [found] = await tx.select().from(planPeriods).where(eq(planPeriods.id, periodId));
    // The account is locked before its period, in the same order as every other write to it.
    if (found) await lockAccount(tx, found.userId);
    const [row] = await tx.delete(planPeriods).where(eq(planPeriods.id, periodId)).returning();
    if (!row) throw notFound('plan period');
    await recordAudit(tx, {
      operator,
      at: ctx.clock.now(),
      action: 'plan_period_removed',
      ...logged(toPeriod(row)),
    });
    await rescoreUser(tx, row.userId, row.startsAt, row.endsAt);
  });
}
