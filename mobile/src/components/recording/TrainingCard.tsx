import { formatElapsed } from '@charity/rules/format';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { Training } from '../../services/recording/journal';
import { Notice } from '../common/Notice';

interface Props {
  training: Training;
  distanceM?: number;
  seconds?: number;
}

/** The training session that this activity will complete, and whether its target is met. */
export function TrainingCard({ training, distanceM = 0, seconds = 0 }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { sessionLabel, sessionNotes, targetDistanceM = 0, targetSeconds = 0 } = training;
  const target = [
    targetDistanceM > 0 && format.distance(targetDistanceM),
    targetSeconds > 0 && formatElapsed(targetSeconds),
  ]
    .filter(Boolean)
    .join(' · ');
  const reached = target !== '' && distanceM >= targetDistanceM && seconds >= targetSeconds;
  const goal = target && t(reached ? 'recording.targetReached' : 'recording.target', { target });
  return (
    <Notice
      tone={reached ? 'good' : 'muted'}
      icon={reached ? 'checkmark-circle' : 'flag'}
      title={sessionLabel}
      message={[goal, sessionNotes].filter(Boolean).join('\n')}
    />
  );
}
