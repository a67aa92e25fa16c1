import { workoutOf, type Training } from '@charity/rules/cues/training';
import { completesSession, COMPLETING_PERCENT, type SessionAttempt } from '@charity/rules/programs';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Notice } from '../common/Notice';
import { targetText } from './useSessionWords';

/** Before saving: whether this activity will complete the session that it was started from. */
export function SessionOutcome({ training, activity }: { training?: Training; activity: SessionAttempt }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!training) return null;
  const workout = workoutOf(training);
  return completesSession(workout, activity) ? (
    <Notice tone="good" title={training.sessionLabel} message={t('programs.completes')} />
  ) : (
    <Notice
      icon="flag"
      title={training.sessionLabel}
      message={t('programs.fallsShort', { percent: COMPLETING_PERCENT, target: targetText(workout, format) })}
    />
  );
}
