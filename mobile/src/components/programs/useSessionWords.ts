import type { TrainingSession } from '@charity/rules/contract/programs';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

/** "45 s", "20 min" or "1 min 30 s", which read the same in both languages. */
function spanOf(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  const parts = [minutes > 0 && `${minutes}\u00a0min`, seconds % 60 > 0 && `${seconds % 60}\u00a0s`];
  return parts.filter(Boolean).join('\u00a0');
}

export function useSessionWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ week, day, kind, targetDistanceM, targetSeconds, intervals, notes }: TrainingSession) => ({
    when: t('programs.weekAndDay', { week, day }),
    kind: t(`programs.kinds.${kind}`),
    target: [targetDistanceM && format.distance(targetDistanceM), targetSeconds && spanOf(targetSeconds)]
      .filter(Boolean)
      .join(' · '),
    intervals:
      intervals &&
      t('programs.intervals', {
        repeats: intervals.repeats,
        work: spanOf(intervals.workSeconds),
        recovery: spanOf(intervals.recoverySeconds),
      }),
    notes: notes[format.language],
  });
}
