import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/Dialog';
import { Notice } from '../../components/common/Notice';
import { useGoBack } from '../../components/common/ScreenHeader';
import { errorMessage } from '../../i18n/errorMessage';
import { discardRecording } from '../../stores/recordingStore';

export function DiscardButton({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);
  const discard = useMutation({ mutationFn: discardRecording, onSuccess: useGoBack() });
  return (
    <>
      <Button
        label={t('activities.finish.discard')}
        look="danger"
        disabled={disabled}
        style={{ flexGrow: 1 }}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmDialog
          danger
          title={t('activities.finish.discardTitle')}
          message={t('activities.finish.discardMessage')}
          confirmLabel={t('activities.finish.discardConfirm')}
          cancelLabel={t('activities.finish.keep')}
          busy={discard.isPending}
          onConfirm={() => discard.mutate()}
          onClose={() => setConfirming(false)}
        >
          {discard.error && <Notice tone="bad" message={errorMessage(discard.error)} />}
        </ConfirmDialog>
      )}
    </>
  );
}
