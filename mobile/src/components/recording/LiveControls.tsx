import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { tint } from '../../theme/palettes';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Stack';
import { Touchable, type TouchableProps } from '../common/Touchable';

const DISC = 84;
const HOLD_MS = 1200;
/** On a narrower phone, centred discs would touch the control beside them. */
const CENTRED_FROM_WIDTH = 360;

interface DiscProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  orange?: boolean;
  /** From 0 to 1, as a fill crosses the disc. */
  progress?: Animated.Value;
}

function Disc({ icon, label, orange, progress, ...rest }: DiscProps) {
  const styles = useStyles();
  const tone = orange ? 'onBrand' : 'text';
  const translateX = progress?.interpolate({ inputRange: [0, 1], outputRange: [-DISC, 0] });
  return (
    <Touchable aria-label={label} style={[styles.disc, orange && styles.orange]} {...rest}>
      {translateX && (
        <Animated.View style={[styles.fill, !orange && styles.orange, { transform: [{ translateX }] }]} />
      )}
      <Icon name={icon} size={28} tone={tone} />
      <AppText variant="caption" tone={tone} maxFontSizeMultiplier={1.2} selectable={false}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface Props {
  paused: boolean;
  onPause: () => void;
  onResume: () => void;
  /** Finish was held to the end. */
  onFinish: () => void;
  /** Finish was only tapped, which is also all that a screen reader or a keyboard can do. */
  onAskToFinish: () => void;
  /** A lesser control, at the edge. */
  aside: ReactNode;
}

export function LiveControls({ paused, onPause, onResume, onFinish, onAskToFinish, aside }: Props) {
  const { t } = useTranslation();
  const narrow = useWindowDimensions().width < CENTRED_FROM_WIDTH;
  const [held] = useState(() => new Animated.Value(0));
  const fillTo = (toValue: number, duration: number) =>
    Animated.timing(held, {
      toValue,
      duration,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  return (
    <>
      <Row>
        <Row fill>{aside}</Row>
        <Row gap={narrow ? 'md' : 'xxl'}>
          <Disc
            icon={paused ? 'play' : 'pause'}
            label={t(paused ? 'live.resume' : 'live.pause')}
            orange={paused}
            onPress={paused ? onResume : onPause}
          />
          <Disc
            orange={!paused}
            icon="stop"
            label={t('live.finish')}
            progress={held}
            delayLongPress={HOLD_MS}
            onPressIn={() => fillTo(1, HOLD_MS)}
            onPressOut={() => fillTo(0, 150)}
            onLongPress={onFinish}
            onPress={onAskToFinish}
          />
        </Row>
        {!narrow && <Row fill />}
      </Row>
      <AppText variant="label" tone="muted" centered style={{ marginTop: SPACE.xs }}>
        {t('live.holdHint')}
      </AppText>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: palette.insetStrong,
  },
  orange: { backgroundColor: palette.brand },
  fill: { ...StyleSheet.absoluteFill, backgroundColor: tint(palette.onVeil, 0.6) },
}));
