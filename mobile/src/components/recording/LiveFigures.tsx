import { formatElapsed, formatTimePerKm, paceSecPerKm } from '@charity/rules/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Row } from '../common/Stack';
import { StatRow } from '../common/StatRow';

/** Over a few metres, an average pace is all noise. */
const LEAST_AVERAGED_M = 50;

interface Props {
  distanceM: number;
  seconds: number;
  currentSecPerKm: number;
}

export function LiveFigures({ distanceM, seconds, currentSecPerKm }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const average = distanceM < LEAST_AVERAGED_M ? 0 : paceSecPerKm(distanceM, seconds);
  return (
    <>
      <Row accessible gap="sm" align="baseline" justify="center">
        <AppText variant="hero" testID="live-distance">
          {format.km(distanceM)}
        </AppText>
        <AppText variant="figure" tone="faint">
          {t('common.km')}
        </AppText>
      </Row>
      <View style={styles.grid}>
        <StatRow
          stats={[
            { label: t('common.time'), value: formatElapsed(seconds), testID: 'live-time' },
            {
              label: t('recording.currentPace'),
              value: formatTimePerKm(currentSecPerKm),
              testID: 'live-pace',
            },
            { label: t('recording.averagePace'), value: formatTimePerKm(average) },
          ]}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { paddingVertical: SPACE.md, borderRadius: RADIUS.lg, backgroundColor: palette.inset },
}));
