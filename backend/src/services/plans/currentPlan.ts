import type { PlanStatus } from '@charity/rules/contract/plans';
import { and, asc, eq, gt } from 'drizzle-orm';
import { planPeriods } from '../../db/schema/planPeriods';
import type { Db } from '../../db/types';

/** The best plan that holds at `now`, and when its unbroken run of periods ends. */
export async function currentPlan(
  db: Db,
  userId: string,
  now: Date,
): Promise<Pick<PlanStatus, 'plan' | 'planExpiresAt' | 'source'>> {
  const periods = await db
    .select()
    .from(planPeriods)
    .where(and(eq(planPeriods.userId, userId), gt(planPeriods.endsAt, now)))
    .orderBy(asc(planPeriods.startsAt));
  for (const plan of ['solidaire', 'essentiel'] as const) {
    let last: (typeof periods)[number] | undefined;
    for (const period of periods) {
      const until = last?.endsAt ?? now;
      if (period.plan === plan && period.startsAt <= until && period.endsAt > until) last = period;
    }
    if (last) return { plan, planExpiresAt: last.endsAt.toISOString(), source: last.source };
  }
  return { plan: 'free', planExpiresAt: null, source: null };
}
