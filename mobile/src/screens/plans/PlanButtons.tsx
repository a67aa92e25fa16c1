import type { PlanStatus, SupportPlanId } from '@charity/rules/contract/plans';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/common/Button';
import { showError } from '../../components/common/toast';
import type { usePlanActions } from './usePlanActions';

interface Props {
  planId: SupportPlanId;
  status: PlanStatus;
  /** The operator's own payment page. */
  paymentUrl?: string | null;
  /** Beside real prices, a test purchase must say that it is one. */
  sandbox: 'off' | 'alone' | 'besidePrices';
  actions: ReturnType<typeof usePlanActions>;
}

export function PlanButtons({ planId, status, paymentUrl, sandbox, actions: { purchase, busy } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = t(`common.plans.${planId}`);
  const isCurrent = planId === status.plan;
  const isPaid = isCurrent && status.source === 'paid';
  const look = planId === 'solidaire' && !isCurrent ? 'primary' : 'outline';
  return (
    <>
      {isCurrent && planId === 'solidaire' && (
        <Button
          label={t('plans.openPrograms')}
          onPress={() => navigation.navigate('Programs', undefined, { pop: true })}
        />
      )}
      {paymentUrl && (
        <Button
          role="link"
          icon="open-outline"
          label={t(isPaid ? 'plans.renew' : 'plans.pay', { plan })}
          look={look}
          onPress={() => void Linking.openURL(paymentUrl).catch(showError)}
        />
      )}
      {sandbox !== 'off' && planId !== status.renewal?.plan && !isPaid && (
        <Button
          label={t(
            sandbox === 'besidePrices' ? 'plans.tryInSandbox' : isCurrent ? 'plans.renew' : 'plans.choose',
            { plan },
          )}
          look={sandbox === 'besidePrices' ? 'text' : look}
          busy={purchase.isPending && purchase.variables === planId}
          disabled={busy}
          onPress={() => purchase.mutate(planId)}
        />
      )}
    </>
  );
}
