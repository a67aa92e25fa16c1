import type { PlanStatus } from '@charity/rules/contract/plans';
import { lastDayBefore } from '@charity/rules/paidPeriods';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

/** The account's plan, and what happens to it next, in a sentence or two. */
export function usePlanSummary({ plan, planExpiresAt, source, renewal }: PlanStatus): string {
  const { t } = useTranslation();
  const { date } = useFormat();
  const renews =
    renewal && t('plans.renews', { plan: t(`common.plans.${renewal.plan}`), date: date(renewal.at) });
  if (renews && (!planExpiresAt || (renewal.plan === plan && renewal.at === planExpiresAt))) return renews;
  if (!planExpiresAt) return t('plans.none');
  // A paid period is whole days in UTC, and expires at the first instant after them.
  const until = source === 'paid' ? lastDayBefore(planExpiresAt) : planExpiresAt;
  const ends = t('plans.ends', { plan: t(`common.plans.${plan}`), date: date(until) });
  return renews ? `${ends} ${renews}` : ends;
}
