import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShownActivity } from '../../services/sync/localView';
import { Badge } from '../common/Badge';
import { Row } from '../common/Stack';
import { TypeBadge } from './TypeBadge';
import { useActivityText } from './useActivityText';

interface Props {
  activity: ShownActivity;
  centered?: boolean;
  children?: ReactNode;
}

export function ActivityBadges({ activity, centered, children }: Props) {
  const { t } = useTranslation();
  const { countsToward } = useActivityText(activity);
  return (
    <Row wrap gap="xs" justify={centered ? 'center' : undefined}>
      <TypeBadge type={activity.type} />
      {children}
      {activity.refusal ? (
        <Badge label={t('activities.sync.refused')} icon="alert-circle" tone="bad" />
      ) : (
        activity.isPending && (
          <Badge label={t('activities.sync.pending')} icon="cloud-upload" tone="caution" />
        )
      )}
      {countsToward && <Badge label={countsToward} icon="calendar" tone="muted" />}
    </Row>
  );
}
