import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { usePalette } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';

function useLoadingOpacity(): Animated.Value {
  const [opacity] = useState(() => new Animated.Value(0.7));
  useEffect(() => {
    const fade = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: 800,
        useNativeDriver: Platform.OS !== 'web',
        // A list draws no more rows while an interaction lasts, and this one never ends.
        isInteraction: false,
      });
    const pulse = Animated.loop(Animated.sequence([fade(0.3), fade(0.7)]));
    let mounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (mounted && !reduced) pulse.start();
    });
    return () => {
      mounted = false;
      pulse.stop();
    };
  }, [opacity]);
  return opacity;
}

/** Pulsing blocks, as tall as the cards or rows that are loading. */
export function Skeleton({ heights = [72, 72, 72, 72], label }: { heights?: number[]; label?: string }) {
  const { t } = useTranslation();
  const backgroundColor = usePalette().outline;
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label ?? t('common.loading')}
      style={{ opacity: useLoadingOpacity(), gap: SPACE.md }}
    >
      {heights.map((height, index) => (
        <View key={index} style={{ height, borderRadius: RADIUS.lg, backgroundColor }} />
      ))}
    </Animated.View>
  );
}
