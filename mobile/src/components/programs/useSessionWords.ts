import type { TrainingSession } from '@charity/rules/contract/programs';
import type { Workout } from '@charity/rules/programs';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

/** "45 s", "1 min 30 s" or "2 h 5 min", which read the same in both languages. */
export function spanOf(seconds: number): string {
  const counts = { h: Math.floor(seconds / 3600), min: Math.floor(seconds / 60) % 60, s: seconds % 60 };
  return Object.entries(counts)
    .flatMap(([unit, count]) => (count > 0 ? [count, unit] : []))
    .join('\u00a0');
}

export function targetText(
  { targetDistanceM, targetSeconds }: Workout,
  format: ReturnType<typeof useFormat>,
) {
  return [targetDistanceM && format.distance(targetDistanceM), targetSeconds && spanOf(targetSeconds)]
    .filter(Boolean)
    .join(' · ');
}

function kindOf({ kind, isGoal, targetDistanceM }: TrainingSession) {
  if (!isGoal) return kind;
  return targetDistanceM ? 'race' : 'goal';
}

export function useSessionWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return (session: TrainingSession) => {
    const { week, day, intervals, notes } = session;
    return {
      when: t('programs.weekAndDay', { week, day }),
      kind: t(`programs.kinds.${kindOf(session)}`),
      target: targetText(session, format),
      intervals:
        intervals &&
        t('programs.intervals', {
          repeats: intervals.repeats,
          work: spanOf(intervals.workSeconds),
          recovery: spanOf(intervals.recoverySeconds),
        }),
      notes: notes[format.language],
    };
  };
}
