import type { PlanStatus } from '@charity/rules/contract/plans';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ConfirmDialog, Dialog } from '../../components/common/Dialog';
import { Notice } from '../../components/common/Notice';
import { usePlanSummary } from '../../components/plans/usePlanSummary';
import { SANDBOX_DAYS } from '../../services/billing/sandboxBilling';
import { dismissSandboxSheet, useSandboxSheetStore } from '../../stores/sandboxSheetStore';

function ManageSheet({ status, onCancelPlan }: { status: PlanStatus; onCancelPlan: () => void }) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('plans.manage')} message={usePlanSummary(status)} onClose={dismissSandboxSheet}>
      {status.source === 'paid' && <AppText tone="muted">{t('plans.paidHint')}</AppText>}
      {status.renewal && (
        <>
          <AppText tone="muted">{t('plans.cancelHint')}</AppText>
          <Button look="danger" label={t('plans.cancel')} onPress={onCancelPlan} />
        </>
      )}
      <Button look="secondary" label={t('common.close')} onPress={dismissSandboxSheet} />
    </Dialog>
  );
}

/** Draws the sandbox store's pages. */
export function SandboxSheetHost() {
  const { t } = useTranslation();
  const open = useSandboxSheetStore((state) => state.open);
  useEffect(() => {
    // A sheet asked for just before leaving must not greet the next visit, or the next account.
    dismissSandboxSheet();
    return dismissSandboxSheet;
  }, []);

  if (!open) return null;
  const { sheet, answer } = open;
  if (sheet.kind === 'manage') return <ManageSheet status={sheet.status} onCancelPlan={() => answer(true)} />;
  return (
    <ConfirmDialog
      title={t('plans.purchaseTitle')}
      message={t('plans.purchaseMessage', {
        plan: t(`common.plans.${sheet.offer.planId}`),
        price: sheet.offer.price,
        days: SANDBOX_DAYS,
      })}
      confirmLabel={t('plans.purchaseConfirm')}
      onConfirm={() => answer(true)}
      onClose={dismissSandboxSheet}
    >
      <Notice icon="flask" message={t('plans.sandbox')} />
    </ConfirmDialog>
  );
}
