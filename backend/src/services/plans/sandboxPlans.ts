import { MAX_SANDBOX_DAYS, type Entitlement, type PlanStatus } from '@charity/rules/contract/plans';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { refusal } from '../../core/refusals';
import { planPeriods } from '../../db/schema/planPeriods';
import type { Db } from '../../db/types';
import { lockAccount } from '../accounts/accounts';
import { currentPlan } from './currentPlan';
import { readPointSettings } from '../scoring/pointConfig';
import { rescoreUser } from '../scoring/rescore';

const renewingOf = (userId: string) => and(eq(planPeriods.userId, userId), eq(planPeriods.renews, true));

const stopRenewal = (db: Db, userId: string) =>
  db.update(planPeriods).set({ renews: false }).where(renewingOf(userId));

export async function readPlanStatus({ db, clock, settings }: Context, userId: string): Promise<PlanStatus> {
  const [renewing] = settings.sandboxPurchases
    ? await db.select().from(planPeriods).where(renewingOf(userId))
    : [];
  return {
    ...(await currentPlan(db, userId, clock.now())),
    renewal: renewing ? { plan: renewing.plan, at: renewing.endsAt.toISOString() } : null,
    planBonusPct: (await readPointSettings(db)).config.planBonusPct,
  };
}

/** A report only ever adds time from now on, so a stale phone can neither lower a plan nor back-date one. */
export async function recordEntitlement(ctx: Context, userId: string, { plan, expiresAt }: Entitlement) {
  if (!ctx.settings.sandboxPurchases) {
    throw refusal(403, 'sandbox_off', 'Sandbox purchases are switched off on this server.');
  }
  const now = ctx.clock.now();
  const endsAt = new Date(expiresAt);
  if (endsAt.getTime() - now.getTime() > MAX_SANDBOX_DAYS * 86_400_000) {
    const message = `A sandbox plan lasts ${MAX_SANDBOX_DAYS} days at most. Check this device's date.`;
    throw refusal(400, 'sandbox_too_long', message, { field: 'expiresAt' });
  }
  await ctx.db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    const period = { userId, plan, source: 'sandbox' } as const;
    const [running] = await tx
      .select()
      .from(planPeriods)
      .where(
        and(
          eq(planPeriods.userId, userId),
          eq(planPeriods.plan, plan),
          eq(planPeriods.source, 'sandbox'),
          gt(planPeriods.endsAt, now),
        ),
      );
    if (endsAt <= (running?.endsAt ?? now)) return;
    await stopRenewal(tx, userId);
    await tx
      .insert(planPeriods)
      .values({ ...period, id: running?.id, startsAt: now, endsAt, renews: true })
      .onConflictDoUpdate({ target: planPeriods.id, set: { endsAt, renews: true } });
    await rescoreUser(tx, userId, now, endsAt);
  });
  return readPlanStatus(ctx, userId);
}

export async function cancelRenewal(ctx: Context, userId: string): Promise<PlanStatus> {
  await stopRenewal(ctx.db, userId);
  return readPlanStatus(ctx, userId);
}
