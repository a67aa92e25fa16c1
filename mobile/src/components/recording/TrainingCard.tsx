import { workoutOf, type Training } from '@charity/rules/cues/training';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Notice } from '../common/Notice';
import { targetText } from '../programs/useSessionWords';

/** The training session that the runner is about to start. */
export function TrainingCard({ training }: { training: Training }) {
  const { t } = useTranslation();
  const target = targetText(workoutOf(training), useFormat());
  const lines = [target && t('live.target', { target }), training.sessionNotes];
  return <Notice icon="flag" title={training.sessionLabel} message={lines.filter(Boolean).join('\n')} />;
}
