import type { PublicUser } from '@charity/rules/contract/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { Notice } from '../../components/common/Notice';
import { showSuccess } from '../../components/common/toast';
import { ReportForm, type ReportDraft } from '../../components/social/ReportForm';
import { errorMessage } from '../../i18n/errorMessage';
import { useFriendChange, useReportRunner } from '../../queries/friends';
import { useTokenRefusal } from '../../stores/sessionStore';

interface Props {
  user: PublicUser;
  /** The feed entry that it was opened from. */
  activityId?: string;
  isBlocked?: boolean;
  onClose: () => void;
}

/** Its steps share one dialog, because iOS cannot open a second while the first is closing. */
export function RunnerDialog({ user, activityId, isBlocked, onClose }: Props) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'options' | 'report' | 'block'>('options');
  const [draft, setDraft] = useState<ReportDraft>({ reason: '', note: '' });
  const change = useFriendChange(user.id);
  const report = useReportRunner(user.id);
  // A dialog would cover the sign-in. It comes back afterwards, with what was typed.
  if (useTokenRefusal() === 'lapsed') return null;

  const name = { name: user.displayName };
  const isBusy = change.isPending || report.isPending;
  const failure = step === 'report' ? report.error : change.error;
  const thenSay = (message: string) => ({
    onSuccess: () => {
      onClose();
      showSuccess(message);
    },
  });
  const words =
    step === 'options'
      ? { title: user.displayName, message: user.username ? `@${user.username}` : undefined }
      : { title: t(`social.${step}.title`, name), message: t(`social.${step}.message`) };

  return (
    <Dialog {...words} onClose={() => isBusy || onClose()}>
      {step === 'options' && (
        <>
          <Button
            icon="flag-outline"
            look="outline"
            label={t('social.report.action')}
            onPress={() => setStep('report')}
          />
          {!isBlocked && (
            <Button
              icon="ban-outline"
              look="danger"
              label={t('social.block.action')}
              onPress={() => setStep('block')}
            />
          )}
        </>
      )}
      {step === 'report' && (
        <ReportForm
          draft={draft}
          onChange={setDraft}
          busy={isBusy}
          onSend={(body) => report.mutate({ ...body, activityId }, thenSay(t('social.report.done')))}
        />
      )}
      {step === 'block' && (
        <Button
          look="danger"
          label={t('social.block.confirm')}
          busy={isBusy}
          onPress={() => change.mutate('block', thenSay(t('social.block.done')))}
        />
      )}
      {failure && <Notice tone="bad" message={errorMessage(failure)} />}
      <Button label={t('common.cancel')} look="secondary" disabled={isBusy} onPress={onClose} />
    </Dialog>
  );
}
