import { clockAt, type Zone } from '@charity/rules/clock';
import type { Reminder } from '@charity/rules/prayer/reminders';
import type { TimetableDay } from '@charity/rules/prayer/timetable';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { tint } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { HEIGHT, HORIZON_Y, layOutDay, WINDOW_HEIGHT, WINDOW_Y } from './dayLayout';

const FLAG = { minWidth: 72, minHeight: 26 };

interface Props {
  day: TimetableDay;
  zone: Zone;
  reminder: Reminder;
  /** False on a day that is not chosen: the flag then shows where a reminder would go. */
  fires: boolean;
}

/** The sun's path, each prayer's window as a band with a thread to its time, and a flag on the reminder. */
export function DayTimeline({ day, zone, reminder, fires }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(240);
  // At large text sizes the five times no longer fit under their windows, and wrap as a plain list.
  const [widestLabel, setWidestLabel] = useState(0);
  const { sunPath, daylightPath, bands, labels, wantedX, reminderX, runEndX } = layOutDay(
    day,
    reminder,
    width,
  );
  const isCrowded = labels.some(({ box }) => widestLabel > box.minWidth);
  const ink = fires ? palette.accent : palette.fieldEdge;
  const flag = {
    // Held by its outer edge, so that large text widens it inwards.
    ...(reminderX < width / 2
      ? { left: Math.max(0, reminderX - FLAG.minWidth / 2) }
      : { right: Math.max(0, width - reminderX - FLAG.minWidth / 2) }),
    backgroundColor: fires ? palette.brand : palette.insetStrong,
  };
  const flagTone = fires ? 'onBrand' : 'muted';

  return (
    <Column gap="xs">
      <View
        aria-hidden
        testID="day-timeline"
        onLayout={({ nativeEvent }) => setWidth((old) => nativeEvent.layout.width || old)}
      >
        <Svg width="100%" height={HEIGHT}>
          <Path d={daylightPath} fill={tint(palette.brand, 0.12)} />
          <Path d={sunPath} fill="none" stroke={tint(palette.brand, 0.55)} strokeWidth={1.5} />
          <Line x1={0} x2={width} y1={HORIZON_Y} y2={HORIZON_Y} stroke={palette.outline} strokeWidth={2} />
          {bands.map(({ key, ...band }) => (
            <Rect
              key={key}
              {...band}
              y={WINDOW_Y}
              height={WINDOW_HEIGHT}
              rx={4}
              fill={tint(palette.good, 0.3)}
              stroke={palette.good}
            />
          ))}
          {!isCrowded &&
            labels.map(({ prayer, thread }) => (
              <Path key={prayer} d={thread} fill="none" stroke={tint(palette.good, 0.45)} />
            ))}
          <Line
            x1={reminderX}
            x2={reminderX}
            y1={FLAG.minHeight}
            y2={HORIZON_Y}
            stroke={ink}
            strokeWidth={2}
          />
          <Line
            x1={wantedX}
            x2={reminderX}
            y1={HORIZON_Y}
            y2={HORIZON_Y}
            stroke={ink}
            strokeDasharray="2 2"
          />
          <Line
            x1={reminderX}
            x2={runEndX}
            y1={HORIZON_Y}
            y2={HORIZON_Y}
            stroke={ink}
            strokeWidth={5}
            strokeLinecap="round"
          />
          <Circle cx={wantedX} cy={HORIZON_Y} r={3} fill={palette.card} stroke={ink} strokeWidth={1.5} />
          <Circle cx={reminderX} cy={HORIZON_Y} r={5.5} fill={ink} stroke={palette.card} strokeWidth={1.5} />
        </Svg>
        <Row gap="xs" justify="center" style={[styles.flag, flag]}>
          <Icon name={fires ? 'notifications' : 'notifications-off'} size={12} tone={flagTone} />
          <AppText variant="label" tone={flagTone} maxFontSizeMultiplier={1.1}>
            {clockAt(reminder.at, zone)}
          </AppText>
        </Row>
      </View>
      <Row wrap={isCrowded} gap={isCrowded ? 'lg' : undefined} justify={isCrowded ? 'center' : undefined}>
        {labels.map(({ prayer, box }) => (
          <Column key={prayer} align="center" style={!isCrowded && box} accessible testID={`time-${prayer}`}>
            <View
              onLayout={({ nativeEvent: { layout } }) => setWidestLabel((old) => Math.max(old, layout.width))}
            >
              <AppText variant="caption" tone="good" centered>
                {t(`reminders.prayers.${prayer}`)}
              </AppText>
              <AppText variant="value" centered>
                {clockAt(day.times[prayer], zone)}
              </AppText>
            </View>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  flag: { position: 'absolute', top: 0, ...FLAG, paddingHorizontal: SPACE.sm, borderRadius: RADIUS.pill },
});
