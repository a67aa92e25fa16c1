import type { Day } from '@charity/rules/clock';
import type { Progress } from '@charity/rules/contract/progress';
import { recentWeeks, streakDays } from '@charity/rules/progress';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { WeeksChart } from './WeeksChart';

/** One day is not yet a streak. */
const SHORTEST_STREAK_DAYS = 2;

export function WeekSummary({
  progress,
  today,
  onPress,
}: {
  progress: Progress;
  today: Day;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const weeks = recentWeeks(progress, today);
  const days = streakDays(progress, today);
  return (
    <Card title={t('activities.progress.thisWeek')} icon="trending-up" onPress={onPress}>
      <Row gap="md" align="flex-end">
        <Column fill gap="xs">
          <AppText variant="figure" testID="week-distance">
            {format.distance(weeks.at(-1)?.distanceM ?? 0)}
          </AppText>
          {days >= SHORTEST_STREAK_DAYS && (
            <Row>
              <Badge icon="flame" label={t('activities.progress.daysInARow', { days })} />
            </Row>
          )}
        </Column>
        <View style={{ width: '42%' }}>
          <WeeksChart weeks={weeks} height={days >= SHORTEST_STREAK_DAYS ? 54 : 36} />
        </View>
      </Row>
    </Card>
  );
}
