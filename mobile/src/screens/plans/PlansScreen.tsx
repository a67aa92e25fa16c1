import type { PlanStatus } from '@charity/rules/contract/plans';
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
import { useFeatures } from '../../queries/features';
import { usePlanOffers, usePlanStatus } from '../../queries/plans';
import type { PlanOffer } from '../../services/billing/billing';
import { SandboxSheetHost } from './SandboxSheetHost';
import { usePlanActions } from './usePlanActions';

function Paywall({ status, offers }: { status: PlanStatus; offers: PlanOffer[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { purchase, restore, manage, busy } = usePlanActions();
  const canBuy = useFeatures()?.sandboxPurchases !== false;
  const summary = usePlanSummary(status);
  const isOffered = ({ planId }: PlanOffer) =>
    canBuy && planId !== status.renewal?.plan && !(planId === status.plan && status.source === 'paid');

  return (
    <>
      <AppText tone="muted">{t('common.fundWording')}</AppText>
      {status.plan !== 'free' && <Notice tone="good" message={summary} />}
      <Notice
        icon={canBuy ? 'flask' : undefined}
        message={t(canBuy ? 'plans.sandbox' : 'plans.errors.sandbox_off')}
      />
      {offers.map((offer) => {
        const { planId, price } = offer;
        const isCurrent = planId === status.plan;
        return (
          <PlanCard
            key={planId}
            planId={planId}
            price={canBuy ? price : undefined}
            bonusPct={status.planBonusPct[planId]}
            isCurrent={isCurrent}
          >
            {isCurrent && planId === 'solidaire' && (
              <Button
                label={t('plans.openPrograms')}
                onPress={() => navigation.navigate('Programs', undefined, { pop: true })}
              />
            )}
            {isOffered(offer) && (
              <Button
                label={t(isCurrent ? 'plans.renew' : 'plans.choose', { plan: t(`common.plans.${planId}`) })}
                look={planId === 'solidaire' && !isCurrent ? 'primary' : 'outline'}
                busy={purchase.isPending && purchase.variables === planId}
                disabled={busy}
                onPress={() => purchase.mutate(planId)}
              />
            )}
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
    </>
  );
}

export function PlansScreen() {
  const { t } = useTranslation();
  const status = usePlanStatus();
  const offers = usePlanOffers();
  return (
    <Screen title={t('plans.title')} onRefresh={status.refetch}>
      <QueryView query={status} skeleton={[44, 200, 280]}>
        {(plan) => <QueryView query={offers}>{(list) => <Paywall status={plan} offers={list} />}</QueryView>}
      </QueryView>
      <SandboxSheetHost />
    </Screen>
  );
}
