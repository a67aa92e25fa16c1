import type { TrainingSession } from '@charity/rules/contract/programs';
import { useNavigation } from '@react-navigation/native';
import { useSessionWords } from '../../components/programs/useSessionWords';

export function useStartSession() {
  const { navigate } = useNavigation();
  const wordsOf = useSessionWords();
  return (session: TrainingSession) => {
    const { when, kind, intervals, notes } = wordsOf(session);
    navigate('Record', {
      sessionId: session.id,
      sessionLabel: `${when} · ${kind}`,
      sessionNotes: [intervals, notes].filter(Boolean).join('\n'),
      ...(session.targetDistanceM && { targetDistanceM: session.targetDistanceM }),
      ...(session.targetSeconds && { targetSeconds: session.targetSeconds }),
      ...session.intervals,
    });
  };
}
