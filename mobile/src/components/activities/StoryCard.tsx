import type { ActivityLine } from '@charity/rules/contract/activities';
import { formatElapsed, formatTimePerKm } from '@charity/rules/format';
import type { Segments } from '@charity/rules/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { DARK, tint } from '../../theme/palettes';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Column, Row } from '../common/Stack';
import { HouseEmblem } from '../house/HouseEmblem';
import { RouteOutline } from '../map/RouteOutline';
import { Arch, CardText, DESIGN_WIDTH } from './storyParts';
import { useActivityText } from './useActivityText';

const ARCH = { top: 44, size: 320 };
const ROUTE = { top: 128, width: 236, height: 216 };

interface Props {
  activity: ActivityLine;
  segments: Segments;
  width: number;
}

/** Drawn afresh at any width, never enlarged, so that the exported image is sharp. It is always dark. */
export function StoryCard({ activity, segments, width }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { date } = useActivityText(activity);
  const scale = width / DESIGN_WIDTH;
  const houseId = activity.houseIdAtTime;
  const color = DARK.houses[houseId];
  const badge = {
    gap: SPACE.sm * scale,
    maxWidth: 320 * scale,
    paddingVertical: SPACE.sm * scale,
    paddingHorizontal: SPACE.lg * scale,
    borderRadius: RADIUS.xl * scale,
    backgroundColor: tint(color, 0.16),
  };
  const stats = [
    [t('common.pace'), `${formatTimePerKm(activity.avgPaceSecPerKm)} ${t('common.perKm')}`],
    [t('common.time'), formatElapsed(activity.movingSeconds)],
  ];
  return (
    <ThemeProvider choice="dark">
      <View style={[styles.card, { width, height: (width * 16) / 9 }]}>
        <View style={[styles.layer, { top: ARCH.top * scale }]}>
          <Arch size={ARCH.size * scale} color={color} />
        </View>
        <View style={[styles.layer, { top: ROUTE.top * scale }]}>
          <RouteOutline
            segments={segments}
            width={ROUTE.width * scale}
            height={ROUTE.height * scale}
            strokeWidth={4.5 * scale}
            color={DARK.brand}
          />
        </View>
        <View style={[styles.layer, { top: 372 * scale, gap: SPACE.lg * scale }]}>
          <Row align="baseline" style={{ gap: SPACE.sm * scale }}>
            <CardText scale={scale} variant="hero">
              {format.km(activity.distanceM)}
            </CardText>
            <CardText scale={scale} variant="stat" tone="muted">
              {t('common.km')}
            </CardText>
          </Row>
          <Row style={{ gap: SPACE.huge * scale, marginTop: -SPACE.md * scale }}>
            {stats.map(([label, value]) => (
              <Column key={label}>
                <CardText scale={scale} variant="stat">
                  {value}
                </CardText>
                <CardText scale={scale} variant="caption" tone="muted">
                  {label}
                </CardText>
              </Column>
            ))}
          </Row>
          <Row style={badge}>
            <HouseEmblem houseId={houseId} size={28 * scale} />
            <View style={styles.line}>
              <CardText scale={scale} variant="strong" color={color}>
                {t(`activities.story.line.${activity.type}`, { house: t(`common.houses.${houseId}.name`) })}
              </CardText>
            </View>
          </Row>
          <CardText scale={scale} variant="caption" tone="faint">
            {`${t('common.appName')} · ${date}`}
          </CardText>
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: DARK.card },
  layer: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  line: { flexShrink: 1 },
});
