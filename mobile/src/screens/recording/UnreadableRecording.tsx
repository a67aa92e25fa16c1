import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/Dialog';
import { EmptyState } from '../../components/common/EmptyState';
import { showError } from '../../components/common/toast';
import { discardRecording, reloadRecording } from '../../stores/recordingStore';

/** A new activity would overwrite the stored one, so the runner decides what becomes of it first. */
export function UnreadableRecording() {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="bad"
      title={t('recording.unreadable.title')}
      message={t('recording.unreadable.message')}
    >
      <Button label={t('common.retry')} look="secondary" onPress={() => void reloadRecording()} />
      <Button label={t('recording.unreadable.discard')} look="text" onPress={() => setConfirming(true)} />
      {confirming && (
        <ConfirmDialog
          danger
          title={t('recording.unreadable.discard')}
          message={t('recording.unreadable.warning')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setConfirming(false);
            discardRecording().catch(showError);
          }}
          onClose={() => setConfirming(false)}
        />
      )}
    </EmptyState>
  );
}
