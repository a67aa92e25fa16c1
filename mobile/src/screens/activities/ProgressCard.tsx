import { useNavigation } from '@react-navigation/native';
import { WeekSummary } from '../../components/activities/WeekSummary';
import { useProgress } from '../../hooks/useLocalTotals';
import { useToday } from '../../hooks/useToday';

/** For Home. It appears with the first activity. */
export function ProgressCard() {
  const navigation = useNavigation();
  const today = useToday();
  const { progress } = useProgress();
  if (!progress?.activityCount) return null;
  return <WeekSummary progress={progress} today={today} onPress={() => navigation.navigate('Progress')} />;
}
