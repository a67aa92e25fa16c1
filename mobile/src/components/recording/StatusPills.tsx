import type { GpsSignal } from '@charity/rules/recording/live';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles, usePalette } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';

const SIGNALS = {
  none: { bars: 0, tone: 'bad' },
  lost: { bars: 0, tone: 'bad' },
  weak: { bars: 1, tone: 'bad' },
  fair: { bars: 2, tone: 'caution' },
  strong: { bars: 3, tone: 'good' },
} as const;

export function GpsPill({ signal }: { signal: GpsSignal | 'lost' }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { bars, tone } = SIGNALS[signal];
  return (
    <Row gap="sm" style={styles.pill}>
      <Row align="flex-end" style={styles.bars}>
        {[1, 2, 3].map((bar) => (
          <View
            key={bar}
            style={[styles.bar, { height: 2 + 4 * bar }, bar <= bars && { backgroundColor: palette[tone] }]}
          />
        ))}
      </Row>
      <AppText variant="label" tone={signal === 'lost' ? tone : 'text'}>
        {t(`live.gps.${signal}`)}
      </AppText>
    </Row>
  );
}

export function PausedPill({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.pill, styles.paused]}>
      <Icon name="pause" size={14} tone="onBrand" />
      <AppText variant="section" tone="onBrand">
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    minHeight: 32,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  paused: { borderColor: palette.paused, backgroundColor: palette.paused },
  bars: { gap: 2 },
  bar: { width: 4, borderRadius: 2, backgroundColor: palette.insetStrong },
}));
