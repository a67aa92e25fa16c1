import type { PlanId } from '@charity/rules/contract/fields';
import { and, asc, eq, gt } from 'drizzle-orm';
import { planPeriods } from '../db/schema/planPeriods';
import type { Db } from '../db/types';

/** The best plan that holds at `now`, and when its unbroken run of periods ends. */
export async function currentPlan(
  db: Db,
  userId: string,
  now: Date,
): Promise<{ plan: PlanId; planExpiresAt: string | null }> {
  const periods = await db
    .select()
    .from(planPeriods)
    .where(and(eq(planPeriods.userId, userId), gt(planPeriods.endsAt, now)))
    .orderBy(asc(planPeriods.startsAt));
  for (const plan of ['solidaire', 'essentiel'] as const) {
    let until = now;
    for (const period of periods) {
      if (period.plan === plan && period.startsAt <= until && period.endsAt > until) until = period.endsAt;
    }
    if (until > now) return { plan, planExpiresAt: until.toISOString() };
  }
  return { plan: 'free', planExpiresAt: null };
}
