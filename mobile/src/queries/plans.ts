import { getPlanStatus } from '@charity/rules/contract/plans';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useBilling } from '../hooks/useBilling';
import { useFormat } from '../i18n/useFormat';
import { api } from '../services/api';

export const PLAN_KEY = ['plan'] as const;

export const planStatusQuery = queryOptions({
  queryKey: PLAN_KEY,
  queryFn: () => api(getPlanStatus),
  meta: { essential: true },
});

export const usePlanStatus = () => useQuery(planStatusQuery);

export function usePlanOffers() {
  const billing = useBilling();
  return useQuery({ queryKey: ['planOffers', useFormat().language], queryFn: () => billing.getPlans() });
}
