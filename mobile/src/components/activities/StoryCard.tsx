import type { ActivityLine } from '@charity/rules/contract/activities';
import { formatElapsed, formatTimePerKm } from '@charity/rules/format';
import type { Segments } from '@charity/rules/route';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useFormat } from '../../i18n/useFormat';
import { DARK, tint } from '../../theme/palettes';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { RADIUS, SPACE, TYPE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';
import { DOORWAY, HouseEmblem } from '../house/HouseEmblem';
import { RouteOutline } from '../map/RouteOutline';
import { useActivityText } from './useActivityText';

// The card is designed at 360 × 640. Story viewers cover its top and bottom with their own controls.
const DESIGN_WIDTH = 360;
const ARCH = { top: 44, size: 320 };
const ROUTE = { top: 128, width: 236, height: 216 };

type TextProps = ComponentProps<typeof AppText> & { scale: number };

/** Part of a picture, so it follows the card's size and not the reader's text size. */
function CardText({ scale, variant = 'body', ...rest }: TextProps) {
  const { fontSize = 0, lineHeight = 0 } = TYPE[variant];
  const size = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    // A browser's capture places spaced or tabular figures wrongly.
    letterSpacing: 0,
    fontVariant: ['proportional-nums' as const],
  };
  return <AppText centered allowFontScaling={false} variant={variant} style={size} {...rest} />;
}

function Arch({ size, color }: { size: number; color: string }) {
  // Two cards are on the page at once, and each needs a gradient of its own.
  const id = `glow${color.slice(1)}${Math.round(size * 100)}`;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.34} />
          <Stop offset="1" stopColor={color} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      <Path d={DOORWAY} fill={`url(#${id})`} stroke={color} strokeOpacity={0.6} strokeWidth={0.2} />
    </Svg>
  );
}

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
