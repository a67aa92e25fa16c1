import type { PaymentOptions, PlanStatus } from '@charity/rules/contract/plans';
import { formatMoney } from '@charity/rules/fund/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SettingsGroup, SettingsRow } from '../../components/common/Settings';
import { PlanCard } from '../../components/plans/PlanCard';
import { usePlanSummary } from '../../components/plans/usePlanSummary';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useFormat } from '../../i18n/useFormat';
import { useFeatures } from '../../queries/features';
import {
  PAYMENT_OPTIONS_KEY,
  PLAN_KEY,
  usePaymentOptions,
  usePlanOffers,
  usePlanStatus,
} from '../../queries/plans';
import type { PlanOffer } from '../../services/billing/billing';
import { LegalLinks } from '../legal/LegalLinks';
import { PlanButtons } from './PlanButtons';
import { SandboxSheetHost } from './SandboxSheetHost';
import { usePlanActions } from './usePlanActions';

const SKELETON = [44, 200, 280];

interface PaywallProps {
  status: PlanStatus;
  offers: PlanOffer[];
  /** Null where the operator has set no price, or this app may not show one. */
  payment: PaymentOptions | null;
}

function HowToPay({ payment, hasSandbox }: Pick<PaywallProps, 'payment'> & { hasSandbox: boolean }) {
  const { t } = useTranslation();
  if (!payment)
    return (
      <Notice
        icon={hasSandbox ? 'flask' : undefined}
        message={t(hasSandbox ? 'plans.sandbox' : 'plans.errors.sandbox_off')}
      />
    );
  return (
    <Notice icon="card" message={t('plans.howToPay')}>
      <AppText variant="label" selectable>
        {payment.reference}
      </AppText>
    </Notice>
  );
}

function Paywall({ status, offers, payment }: PaywallProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const navigation = useNavigation();
  const actions = usePlanActions();
  const { restore, manage, busy } = actions;
  const hasSandbox = useFeatures()?.sandboxPurchases !== false;
  const summary = usePlanSummary(status);

  function priceOf({ planId, price: sandboxPrice }: PlanOffer) {
    if (!payment) return hasSandbox ? sandboxPrice : undefined;
    const { price } = payment.plans[planId];
    return price ? formatMoney(price, payment.currency, language) : undefined;
  }

  return (
    <>
      <AppText tone="muted">{t('common.fundWording')}</AppText>
      {status.plan !== 'free' && <Notice tone="good" message={summary} />}
      <HowToPay payment={payment} hasSandbox={hasSandbox} />
      {offers.map((offer) => {
        const { planId } = offer;
        return (
          <PlanCard
            key={planId}
            planId={planId}
            price={priceOf(offer)}
            bonusPct={status.planBonusPct[planId]}
            isCurrent={planId === status.plan}
          >
            <PlanButtons
              planId={planId}
              status={status}
              paymentUrl={payment?.plans[planId].paymentUrl}
              sandbox={hasSandbox ? (payment ? 'besidePrices' : 'alone') : 'off'}
              actions={actions}
            />
          </PlanCard>
        );
      })}
      <AppText variant="small" tone="faint">
        {t('plans.split')}
      </AppText>
      <Button
        look="secondary"
        label={t('plans.manage')}
        busy={manage.isPending}
        disabled={busy}
        onPress={() => manage.mutate()}
      />
      <Button
        look="text"
        label={t('plans.restore')}
        busy={restore.isPending}
        disabled={busy}
        onPress={() => restore.mutate()}
      />
      <SettingsGroup>
        <SettingsRow
          icon="receipt-outline"
          label={t('plans.transparency')}
          hint={t('plans.transparencyHint')}
          onPress={() => navigation.navigate('Transparency')}
        />
      </SettingsGroup>
      <LegalLinks />
    </>
  );
}

export function PlansScreen() {
  const { t } = useTranslation();
  const status = usePlanStatus();
  const offers = usePlanOffers();
  const payment = usePaymentOptions();
  useRefreshOnFocus(PLAN_KEY, PAYMENT_OPTIONS_KEY);
  return (
    <Screen title={t('plans.title')} onRefresh={() => Promise.all([status.refetch(), payment.refetch()])}>
      <QueryView query={status} skeleton={SKELETON}>
        {(plan) => (
          <QueryView query={payment} skeleton={SKELETON}>
            {(options) => (
              <QueryView query={offers}>
                {(list) => <Paywall status={plan} offers={list} payment={options} />}
              </QueryView>
            )}
          </QueryView>
        )}
      </QueryView>
      <SandboxSheetHost />
    </Screen>
  );
}
