import type { SessionTimer } from '@charity/rules/cues/sessionTimer';
import { workoutOf, type Training } from '@charity/rules/cues/training';
import { formatElapsed } from '@charity/rules/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { tint } from '../../theme/palettes';
import { themedStyles, usePalette } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { spanOf, targetText } from '../programs/useSessionWords';
import { Figure } from './Figure';

interface Props {
  training: Training;
  timer: SessionTimer;
  distanceM: number;
}

const countdownOf = (seconds: number) => formatElapsed(Math.ceil(seconds));

/** Two halves, so that halfway shows. */
function Halves({ share, color }: { share: number; color: string }) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs" style={styles.halves}>
      {[0, 1].map((half) => (
        <View key={half} style={[styles.half, { backgroundColor: tint(color, 0.25) }]}>
          <View
            style={{ flex: 1, backgroundColor: color, width: `${Math.max(0, 2 * share - half) * 100}%` }}
          />
        </View>
      ))}
    </Row>
  );
}

/** What the runner is doing, how much of it is left, and what follows. */
function usePanelWords({ training, timer, distanceM }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { steps, stepIndex, secondsLeft, secondsToHalfway, share } = timer;
  const [step, next] = steps.slice(stepIndex);
  const target = targetText(workoutOf(training), format);
  // The distance on screen is cut to 10 m, and the two must add up to the target.
  const metresTo = (part: number) =>
    Math.max(0, (training.targetDistanceM ?? 0) * part - Math.floor(distanceM / 10) * 10);

  function following(): string {
    if (next)
      return [t(`live.next.${next.kind}`), next.seconds && spanOf(next.seconds)].filter(Boolean).join(' · ');
    if (step || share >= 0.5) return t('live.target', { target });
    return t('live.halfwayIn', {
      left: secondsToHalfway ? countdownOf(secondsToHalfway) : format.distance(metresTo(0.5)),
    });
  }
  return {
    target,
    title: step
      ? t(`live.steps.${step.kind}`, { repeat: step.repeat, repeats: step.repeats })
      : t('live.toGo'),
    left: secondsLeft === null ? format.km(metresTo(1)) : countdownOf(secondsLeft),
    unit: secondsLeft === null && t('common.km'),
    following: following(),
  };
}

/** Orange during an effort, so that a glance tells it from a recovery. */
export function SessionPanel(props: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { target, title, left, unit, following } = usePanelWords(props);
  const { steps, stepIndex, share } = props.timer;
  if (target === '') return null;
  if (share === 1) {
    return (
      <Row testID="live-session" gap="sm" justify="center" style={[styles.panel, styles.reached]}>
        <Icon name="checkmark-circle" size={28} tone="good" />
        <AppText variant="title" aria-live="polite" style={styles.shrinks}>
          {t('live.targetReached', { target })}
        </AppText>
      </Row>
    );
  }
  const isEffort = steps[stepIndex]?.kind === 'effort';
  const tone = isEffort ? 'onBrand' : 'text';
  return (
    <Column testID="live-session" align="center" style={[styles.panel, isEffort && styles.effort]}>
      <AppText variant="title" tone={tone} centered aria-live="polite">
        {title}
      </AppText>
      <Row accessible gap="sm" align="baseline">
        <Figure variant="timer" tone={tone}>
          {left}
        </Figure>
        {unit && <AppText variant="figure">{unit}</AppText>}
      </Row>
      <Halves share={share} color={palette[tone]} />
      <AppText variant="strong" tone={tone} centered>
        {following}
      </AppText>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: palette.text,
    backgroundColor: palette.card,
  },
  effort: { borderColor: palette.brand, backgroundColor: palette.brand },
  reached: { borderColor: palette.good },
  shrinks: { flexShrink: 1 },
  halves: { alignSelf: 'stretch', marginVertical: SPACE.sm },
  half: { flex: 1, height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
}));
