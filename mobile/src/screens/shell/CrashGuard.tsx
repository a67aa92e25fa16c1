import { me } from '@charity/rules/contract/me';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { showError } from '../../components/common/toast';
import { rescueRecording } from '../../services/recording/currentTracker';
import { useRecordingStore } from '../../stores/recordingStore';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const hasRecording = useRecordingStore(({ recording }) => Boolean(recording));
  const rescue = useMutation({ mutationFn: rescueRecording, onError: showError });
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="bad"
        title={t('common.crash.title')}
        message={t(hasRecording ? 'common.crash.withRecording' : 'common.crash.message')}
      >
        {rescue.data && <Notice icon="checkmark-circle" message={t('common.crash.saved')} />}
        <Button
          label={t('common.retry')}
          disabled={hasRecording && rescue.isPending}
          onPress={() => resetErrorBoundary()}
        />
        {hasRecording && (
          <Button
            label={t('common.crash.save')}
            look="secondary"
            busy={rescue.isPending}
            onPress={() => rescue.mutate()}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

/** Stands in for screens that failed to draw. A recording goes on meanwhile, and can be saved from here. */
export function CrashGuard({ onRetry, children }: { onRetry: () => void; children: ReactNode }) {
  const client = useQueryClient();
  // A cached reply may be the cause, and would be at every launch. A sound account stays, to record offline.
  const forgetReplies = () =>
    client.removeQueries({ predicate: ({ state }) => !me.safeParse(state.data).success });
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={forgetReplies} onReset={onRetry}>
      {children}
    </ErrorBoundary>
  );
}
