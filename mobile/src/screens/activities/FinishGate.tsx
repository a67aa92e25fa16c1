import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { useGoBack } from '../../components/common/ScreenHeader';
import { Skeleton } from '../../components/common/Skeleton';
import { useFinishDraft, type FinishDraft } from '../../hooks/useFinishDraft';
import { useRecordingStore } from '../../stores/recordingStore';

/** Stands in for a screen of the finished recording while that is read, and when there is none. */
export function FinishGate({ children }: { children: (draft: FinishDraft) => ReactNode }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const draft = useFinishDraft();
  const isLoading = useRecordingStore(({ status }) => status === 'loading');
  if (draft) return children(draft);
  return (
    <Screen title={t('activities.detail.title')}>
      {isLoading ? (
        <Skeleton heights={[260, 320]} />
      ) : (
        <EmptyState icon="flag-outline" title={t('activities.finish.nothing')}>
          <Button label={t('common.close')} look="secondary" onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
