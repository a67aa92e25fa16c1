import { dueRenewal } from '@charity/rules/plans';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showError } from '../components/common/toast';
import { meQuery } from '../queries/me';
import { PLAN_KEY, planStatusQuery, usePlanStatus } from '../queries/plans';
import { useBilling } from './useBilling';

/** Shows a change of plan everywhere at once, and renews a plan that has come due. */
export function useEntitlementSync(): void {
  const client = useQueryClient();
  const billing = useBilling();
  const { data: status, dataUpdatedAt, isFetchedAfterMount, isSuccess } = usePlanStatus();

  useEffect(
    () =>
      billing.onEntitlementChange((changed) => {
        // An older answer may still be on its way.
        void client.cancelQueries(planStatusQuery);
        client.setQueryData(planStatusQuery.queryKey, changed);
      }),
    [billing, client],
  );

  // What the device remembers may be out of date; only an answer since launch is acted on.
  const fresh = isFetchedAfterMount && isSuccess ? status : undefined;

  useEffect(() => {
    const me = client.getQueryData(meQuery.queryKey);
    if (!fresh || !me || (me.plan === fresh.plan && me.planExpiresAt === fresh.planExpiresAt)) return;
    client.setQueryData(meQuery.queryKey, { ...me, plan: fresh.plan, planExpiresAt: fresh.planExpiresAt });
    void client.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== PLAN_KEY[0] });
  }, [client, fresh]);

  const isDue = fresh !== undefined && dueRenewal(fresh, dataUpdatedAt) !== null;
  useEffect(() => {
    if (isDue) billing.restore().catch(showError);
  }, [billing, isDue]);
}
