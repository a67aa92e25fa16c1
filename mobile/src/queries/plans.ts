import { getPaymentOptions, getPlanStatus, type PaymentOptions } from '@charity/rules/contract/plans';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useBilling } from '../hooks/useBilling';
import { useFormat } from '../i18n/useFormat';
import { api } from '../services/api';

export const PLAN_KEY = ['plan'] as const;
export const PAYMENT_OPTIONS_KEY = ['paymentOptions'] as const;

export const planStatusQuery = queryOptions({
  queryKey: PLAN_KEY,
  queryFn: () => api(getPlanStatus),
  meta: { essential: true },
});

export const usePlanStatus = () => useQuery(planStatusQuery);

function shownHere(options: PaymentOptions): PaymentOptions | null {
  const hasPrice = Object.values(options.plans).some(({ price }) => price);
  return hasPrice && (Platform.OS === 'web' || options.linksOnPhones) ? options : null;
}

export const usePaymentOptions = () =>
  useQuery({ queryKey: PAYMENT_OPTIONS_KEY, queryFn: () => api(getPaymentOptions), select: shownHere });

export function usePlanOffers() {
  const billing = useBilling();
  return useQuery({ queryKey: ['planOffers', useFormat().language], queryFn: () => billing.getPlans() });
}
