import { formatElapsed, formatTimePerKm } from '@charity/rules/format';
import { decodeLine } from '@charity/rules/route';
import { pointsOfKind } from '@charity/rules/scoring/formula';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import type { ShownActivity } from '../../services/sync/localView';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { RouteOutline } from '../map/RouteOutline';
import { ActivityBadges } from './ActivityBadges';
import { useActivityText } from './useActivityText';

const SKETCH_SIDE = 56;

function Thumbnail({ lines }: { lines: string[] | undefined }) {
  const segments = useMemo(() => lines?.map(decodeLine) ?? [], [lines]);
  return (
    <View aria-hidden style={useStyles().thumbnail}>
      {segments.some((segment) => segment.length > 1) ? (
        <RouteOutline segments={segments} width={SKETCH_SIDE} height={SKETCH_SIDE} strokeWidth={2} />
      ) : (
        <Icon name="location-outline" tone="faint" />
      )}
    </View>
  );
}

interface Props {
  activity: ShownActivity;
  /** For a list with no headings for its days. */
  dated?: boolean;
  onOpen: (id: string) => void;
}

export const ActivityRow = memo(function ActivityRow({ activity, dated, onOpen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const text = useActivityText(activity);
  const distancePoints = pointsOfKind(activity.pointLines, 'distance');
  const bonus = activity.points - distancePoints;
  return (
    <Touchable testID="activity-row" style={styles.row} onPress={() => onOpen(activity.id)}>
      <Thumbnail lines={activity.thumbnail} />
      <Column fill gap="xs">
        <Row gap="sm" align="baseline">
          <AppText variant="strong" numberOfLines={1} style={styles.fill}>
            {text.title}
          </AppText>
          <AppText variant="value" tone={activity.points > 0 ? 'accent' : 'faint'}>
            {t('common.pointsValue', { points: format.integer(activity.points) })}
          </AppText>
        </Row>
        <Row wrap align="baseline" style={styles.figures}>
          <AppText variant="value">{format.distance(activity.distanceM)}</AppText>
          <AppText variant="small" tone="muted">
            {formatElapsed(activity.movingSeconds)} · {formatTimePerKm(activity.avgPaceSecPerKm)}
            {t('common.perKm')}
          </AppText>
        </Row>
        {bonus > 0 && (
          <AppText variant="caption" tone="muted">
            {t('activities.withBonus', {
              distance: format.integer(distancePoints),
              bonus: format.integer(bonus),
            })}
          </AppText>
        )}
        <ActivityBadges activity={activity}>
          <AppText variant="caption" tone="faint" style={styles.when}>
            {dated ? text.dateTime : text.time}
          </AppText>
        </ActivityBadges>
      </Column>
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  fill: { flex: 1 },
  figures: { columnGap: SPACE.sm },
  when: { marginHorizontal: SPACE.xs },
  thumbnail: {
    width: SKETCH_SIDE,
    height: SKETCH_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: palette.inset,
  },
}));
