import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useGoBack } from '../../components/common/ScreenHeader';
import type { ActivityView, useActivity } from '../../hooks/useActivities';

interface Props {
  title: string;
  query: ReturnType<typeof useActivity>;
  children: (view: ActivityView) => ReactNode;
}

/** Stands in for an activity's screen while it loads, and when it fails to or no longer exists. */
export function ActivityGate({ title, query, children }: Props) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={[380, 200, 160]}>
        {() => (
          <EmptyState
            icon="trash-outline"
            tone="muted"
            title={t('activities.detail.gone')}
            message={t('activities.detail.goneHint')}
          >
            <Button label={t('common.close')} look="secondary" onPress={goBack} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
