import { formatElapsed, formatTimePerKm } from '@charity/rules/format';
import type { Segments } from '@charity/rules/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { ShownActivity } from '../../services/sync/localView';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Stack';
import { StatRow } from '../common/StatRow';
import { RouteMap } from '../map/RouteMap';
import { ActivityBadges } from './ActivityBadges';

/** From here on, the time is too wide for a third of a small phone. */
const TEN_HOURS = 36_000;

interface Props {
  activity: ShownActivity;
  segments: Segments;
  mapHeight: number;
  /** Under the figures. */
  children?: ReactNode;
}

export function SummaryCard({ activity, segments, mapHeight, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const time = { label: t('common.time'), value: formatElapsed(activity.movingSeconds) };
  const pace = { label: t('activities.averagePace'), value: formatTimePerKm(activity.avgPaceSecPerKm) };
  const climb = { label: t('activities.climb'), value: `${format.integer(activity.elevationGainM)}\u00a0m` };
  return (
    <Card flush>
      {segments.length > 0 && <RouteMap segments={segments} style={{ height: mapHeight }} />}
      <Column gap="md" style={{ paddingVertical: SPACE.lg, paddingHorizontal: SPACE.sm }}>
        <Column>
          <ActivityBadges centered activity={activity} />
          <AppText variant="hero" centered testID="activity-distance">
            {format.km(activity.distanceM)}
            <AppText variant="stat" tone="faint">
              {` ${t('common.km')}`}
            </AppText>
          </AppText>
        </Column>
        {activity.movingSeconds < TEN_HOURS ? (
          <StatRow stats={[time, pace, climb]} />
        ) : (
          <>
            <StatRow stats={[time, pace]} />
            <StatRow stats={[climb]} />
          </>
        )}
      </Column>
      {children}
    </Card>
  );
}
