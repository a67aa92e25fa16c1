import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useFormat } from '../../i18n/useFormat';
import { DARK } from '../../theme/palettes';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

interface Props {
  totals: { month: string; points: number; distanceM: number; activityCount: number; isEstimate: boolean };
  onPress: () => void;
}

const LANE_RADII = [44, 66, 88, 110];

/** The bend of a running track, with a runner on it. */
function TrackBend() {
  return (
    <View aria-hidden style={styles.art}>
      <Svg width={130} height={130}>
        {LANE_RADII.map((radius, lane) => (
          <Path
            key={radius}
            d={`M${130 - radius} 0A${radius} ${radius} 0 0 0 130 ${radius}`}
            fill="none"
            stroke={DARK.brand}
            strokeWidth={12}
            opacity={0.62 - lane * 0.16}
          />
        ))}
        <Circle cx={83.3} cy={46.7} r={6} fill={DARK.text} />
      </Svg>
    </View>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={15} color={DARK.brand} />
      <AppText variant="label" color={DARK.text}>
        {text}
      </AppText>
    </Row>
  );
}

/** Dark in both themes. */
export function MonthHero({ totals, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Touchable onPress={onPress} accessibilityHint={t('account.profile.myPoints')} style={styles.card}>
      <TrackBend />
      <AppText variant="strong" color={DARK.muted}>
        {format.monthTitle(totals.month)}
      </AppText>
      <Row gap="sm" align="baseline" wrap>
        <AppText testID="month-points" variant="hero" color={DARK.text}>
          {format.integer(totals.points)}
        </AppText>
        <AppText variant="heading" color={DARK.text}>
          {t('home.points', { count: totals.points })}
        </AppText>
      </Row>
      <Row gap="lg" wrap>
        <Fact icon="navigate" text={format.distance(totals.distanceM)} />
        <Fact icon="footsteps" text={t('home.activities', { count: totals.activityCount })} />
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={16} color={DARK.muted} />
        </View>
      </Row>
      {totals.isEstimate && (
        <AppText variant="small" color={DARK.muted}>
          {t('activities.sync.counted')}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.sm,
    padding: SPACE.xl,
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
    backgroundColor: DARK.inset,
  },
  art: { position: 'absolute', top: 0, right: 0 },
  chevron: { marginLeft: 'auto' },
});
