import type { SupportPlanId } from '@charity/rules/contract/plans';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showError, showSuccess } from '../../components/common/toast';
import { useBilling } from '../../hooks/useBilling';

export function usePlanActions() {
  const { t } = useTranslation();
  const billing = useBilling();
  const purchase = useMutation({
    mutationFn: (planId: SupportPlanId) => billing.purchase(planId),
    onSuccess: (outcome, planId) => {
      if (outcome === 'purchased') showSuccess(t('plans.purchased', { plan: t(`common.plans.${planId}`) }));
    },
    onError: showError,
  });
  const restore = useMutation({
    mutationFn: () => billing.restore(),
    onSuccess: ({ plan }) =>
      showSuccess(
        plan === 'free'
          ? t('plans.nothingToRestore')
          : t('plans.restored', { plan: t(`common.plans.${plan}`) }),
      ),
    onError: showError,
  });
  const manage = useMutation({ mutationFn: () => billing.manage(), onError: showError });
  return { purchase, restore, manage, busy: purchase.isPending || restore.isPending || manage.isPending };
}
