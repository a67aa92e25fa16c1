import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { ShownActivity } from '../../services/sync/localView';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { ActivityBadges } from './ActivityBadges';
import { useActivityText } from './useActivityText';

interface Props {
  activity: ShownActivity;
  onOpen: (id: string) => void;
}

export const PointsRow = memo(function PointsRow({ activity, onOpen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const text = useActivityText(activity);
  return (
    <Touchable testID="points-row" style={styles.row} onPress={() => onOpen(activity.id)}>
      <Row gap="sm" align="baseline">
        <AppText variant="strong" numberOfLines={1} style={styles.fill}>
          {text.title}
        </AppText>
        <AppText variant="value" tone={activity.points > 0 ? 'accent' : 'faint'}>
          {t('common.pointsValue', { points: format.integer(activity.points) })}
        </AppText>
      </Row>
      <ActivityBadges activity={activity}>
        <AppText variant="label" style={styles.fact}>
          {format.distance(activity.distanceM)}
        </AppText>
        <AppText variant="small" tone="faint" style={styles.fact}>
          {text.date}
        </AppText>
      </ActivityBadges>
      <Row style={styles.kinds}>
        {activity.pointLines.map(({ kind, points }) => (
          <Column key={kind} fill>
            <AppText variant="caption" tone="faint" centered numberOfLines={1}>
              {t(`activities.kindsShort.${kind}`)}
            </AppText>
            <AppText variant="value" tone={points > 0 ? 'text' : 'faint'} centered testID={`points-${kind}`}>
              {format.integer(points)}
            </AppText>
          </Column>
        ))}
      </Row>
      {activity.zeroReason && (
        <AppText variant="small" tone="muted">
          {t(`activities.zero.${activity.zeroReason}`, { note: activity.voidNote })}
        </AppText>
      )}
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { gap: SPACE.sm, paddingVertical: SPACE.lg },
  fill: { flex: 1 },
  fact: { marginHorizontal: SPACE.xs },
  kinds: { paddingVertical: SPACE.sm, borderRadius: RADIUS.md, backgroundColor: palette.inset },
}));
