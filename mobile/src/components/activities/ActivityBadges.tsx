import type { ActivityType } from '@charity/rules/contract/activities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShownActivity } from '../../services/sync/localView';
import { Badge } from '../common/Badge';
import { Row } from '../common/Stack';
import { useActivityText } from './useActivityText';

const TYPE_LOOKS = {
  run: { icon: 'flash', tone: 'accent' },
  walk: { icon: 'footsteps', tone: 'muted' },
  hike: { icon: 'trail-sign', tone: 'good' },
} as const satisfies Record<ActivityType, unknown>;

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
      <Badge label={t(`common.types.${activity.type}`)} {...TYPE_LOOKS[activity.type]} />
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
