import { BestBadges } from '../../components/activities/BestBadges';
import { RewardCard } from '../../components/activities/RewardCard';
import { ShareMove } from '../../components/activities/ShareMove';
import type { ActivityView } from '../../hooks/useActivities';
import { useProgress } from '../../hooks/useLocalTotals';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';

const FRESH_FOR_MS = 120_000;

/** What an activity earned, the bests that it holds, and what it did to its House's share. */
export function Outcome({ view, isUnsaved }: { view: ActivityView; isUnsaved?: boolean }) {
  const { activity, share, totalsAsOfMs } = view;
  const online = useOnline();
  const nowMs = useNow(FRESH_FOR_MS / 4);
  const isFresh = online && totalsAsOfMs !== undefined && nowMs - totalsAsOfMs < FRESH_FOR_MS;
  const { progress } = useProgress(isUnsaved ? view : undefined);
  const bests =
    activity.type === 'run' ? progress?.bests.filter(({ activityId }) => activityId === activity.id) : [];
  return (
    <RewardCard
      activity={activity}
      large={isUnsaved}
      badges={<BestBadges bests={bests ?? []} areNew={isUnsaved} />}
    >
      <ShareMove activity={activity} share={share} staleAsOfMs={isFresh ? undefined : totalsAsOfMs} />
    </RewardCard>
  );
}
