import type { PlanStatus, SupportPlanId } from './contract/plans';

export function perPlan<T>(valueOf: (plan: SupportPlanId) => T): Record<SupportPlanId, T> {
  return { essentiel: valueOf('essentiel'), solidaire: valueOf('solidaire') };
}

/** The expiry is checked too, because a plan read earlier may have lapsed since. */
export function unlocksPrograms(
  { plan, planExpiresAt }: Pick<PlanStatus, 'plan' | 'planExpiresAt'>,
  nowMs: number,
): boolean {
  return plan === 'solidaire' && planExpiresAt !== null && Date.parse(planExpiresAt) > nowMs;
}

export function dueRenewal({ renewal }: PlanStatus, nowMs: number): SupportPlanId | null {
  return renewal && Date.parse(renewal.at) <= nowMs ? renewal.plan : null;
}
