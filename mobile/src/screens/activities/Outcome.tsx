import { PointsCard } from '../../components/activities/PointsCard';
import { ShareCard } from '../../components/activities/ShareCard';
import type { ActivityView } from '../../hooks/useActivities';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';

const FRESH_FOR_MS = 120_000;

/** What an activity earned, and what that did to its House's share. */
export function Outcome({ view: { activity, share, totalsAsOf } }: { view: ActivityView }) {
  const online = useOnline();
  const nowMs = useNow(FRESH_FOR_MS / 4);
  const isFresh = online && totalsAsOf !== undefined && nowMs - Date.parse(totalsAsOf) < FRESH_FOR_MS;
  return (
    <>
      <PointsCard activity={activity} />
      <ShareCard activity={activity} share={share} staleAsOf={isFresh ? undefined : totalsAsOf} />
    </>
  );
}
