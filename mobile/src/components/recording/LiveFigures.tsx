import { formatElapsed, formatTimePerKm, paceSecPerKm } from '@charity/rules/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import type { Tone } from '../../theme/palettes';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';
import { Figure } from './Figure';

/** Over a few metres, an average pace is all noise. */
const LEAST_AVERAGED_M = 50;

interface Props {
  distanceM: number;
  seconds: number;
  currentSecPerKm: number;
  points: number;
  /** The clock has stopped, which its cell then shows from afar. */
  stopped: boolean;
  /** A session's timer leads, so the distance takes the average pace's cell. */
  compact: boolean;
}

interface CellProps {
  label: string;
  value: string;
  testID?: string;
  tone?: Tone;
  stopped?: boolean;
}

function Cell({ label, value, testID, tone, stopped }: CellProps) {
  const styles = useStyles();
  return (
    <Column accessible fill align="center" style={[styles.cell, stopped && styles.stopped]}>
      <Figure variant="liveStat" tone={stopped ? 'onBrand' : tone} testID={testID}>
        {value}
      </Figure>
      <AppText variant="section" tone={stopped ? 'onBrand' : 'muted'} centered maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Column>
  );
}

export function LiveFigures({ distanceM, seconds, currentSecPerKm, points, stopped, compact }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const average = distanceM < LEAST_AVERAGED_M ? 0 : paceSecPerKm(distanceM, seconds);
  return (
    <>
      {!compact && (
        <Row accessible gap="sm" align="baseline" justify="center">
          <Figure variant="live" testID="live-distance">
            {format.km(distanceM)}
          </Figure>
          <AppText variant="figure" tone="muted">
            {t('common.km')}
          </AppText>
        </Row>
      )}
      <View style={styles.grid}>
        <View style={styles.line}>
          <Cell
            label={t('common.time')}
            value={formatElapsed(seconds)}
            testID="live-time"
            stopped={stopped}
          />
          <Cell label={t('live.currentPace')} value={formatTimePerKm(currentSecPerKm)} testID="live-pace" />
        </View>
        <View style={styles.line}>
          <Cell
            label={t('common.points')}
            value={format.integer(points)}
            testID="live-points"
            tone="accent"
          />
          {compact ? (
            <Cell label={t('common.km')} value={format.km(distanceM)} testID="live-distance" />
          ) : (
            <Cell label={t('live.averagePace')} value={formatTimePerKm(average)} />
          )}
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { gap: 2, borderRadius: RADIUS.lg, overflow: 'hidden' },
  line: { flexDirection: 'row', gap: 2 },
  cell: { paddingVertical: SPACE.sm, backgroundColor: palette.inset },
  stopped: { backgroundColor: palette.paused },
}));
