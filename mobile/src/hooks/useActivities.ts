import type { ActivityLine, ActivityUpload, ShareChange } from '@charity/rules/contract/activities';
import { HOUSE_IDS } from '@charity/rules/houses';
import { decodeLine, decodeRoute, type Segments } from '@charity/rules/route';
import { previewShare } from '@charity/rules/scoring/preview';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { activityQuery, historyQuery } from '../queries/activities';
import { forgetDeepPages } from '../queries/activityCache';
import { useMe } from '../queries/me';
import { scoringBasisQuery } from '../queries/points';
import {
  estimateUploads,
  mergeQueue,
  withChange,
  type LocalState,
  type ShownActivity,
} from '../services/sync/localView';
import { useQueue } from './useQueue';

const NO_CHANGES: LocalState['changes'] = new Map();

function useLocalState(): LocalState {
  const changes = useQueue()?.changes ?? NO_CHANGES;
  const { data: basis } = useQuery(scoringBasisQuery);
  // These screens are mounted only once a House is picked.
  const houseId = useMe().houseId ?? HOUSE_IDS[0];
  return useMemo(() => ({ changes, basis, houseId }), [changes, basis, houseId]);
}

/** Pages from the server as one list, with this device's unsent saves, edits and deletions applied. */
export function useMergedPages(pages: { activities: ActivityLine[] }[] | undefined): ShownActivity[] {
  const local = useLocalState();
  return useMemo(() => mergeQueue(pages?.flatMap((page) => page.activities) ?? [], local), [pages, local]);
}

export function useHistory() {
  const query = useInfiniteQuery(historyQuery);
  return { query, activities: useMergedPages(query.data?.pages) };
}

export function useForgetDeepPages(queryKey: readonly string[]): void {
  const client = useQueryClient();
  useEffect(() => () => forgetDeepPages(client, queryKey), [client, queryKey]);
}

export interface ActivityView {
  activity: ShownActivity;
  segments: Segments;
  /** Null when only the activity's row of the history is on the device. */
  splitSeconds: number[] | null;
  share: ShareChange | null;
  /** When the totals behind an estimated share were read. */
  totalsAsOf?: string;
}

/** An activity that only this device holds, with estimated points and share. */
export function useEstimatedView(upload: ActivityUpload | undefined): ActivityView | undefined {
  const local = useLocalState();
  const segments = useSegments(upload);
  return useMemo(() => {
    const [activity] = estimateUploads(upload ? [upload] : [], local);
    if (!upload || !activity) return undefined;
    const share = previewShare(upload.startedAt, activity.points, local.houseId, local.basis);
    return { activity, segments, splitSeconds: upload.splitSeconds, share, totalsAsOf: local.basis?.asOf };
  }, [upload, local, segments]);
}

/** Decoded again only when the route itself changes, not with each edit or refresh. */
function useSegments(route: ActivityUpload | undefined): Segments {
  const polyline = route?.polyline ?? '';
  const breaks = JSON.stringify(route?.segmentBreaks ?? []);
  return useMemo(
    () => decodeRoute({ polyline, segmentBreaks: JSON.parse(breaks) as number[] }),
    [polyline, breaks],
  );
}

/** One saved activity, from the queue, the server or the cache. `data` is null if it no longer exists. */
export function useActivity(id: string, enabled = true) {
  const isQueueRead = useQueue() !== undefined;
  const local = useLocalState();
  const { upload, edit, deleted, refusal } = local.changes.get(id) ?? {};
  const detail = useQuery({ ...activityQuery(id), enabled: enabled && isQueueRead && !upload });
  const history = useInfiniteQuery({ ...historyQuery, enabled: false }).data;
  const estimated = useEstimatedView(useMemo(() => upload && { ...upload, ...edit }, [upload, edit]));
  const segments = useSegments(detail.data?.activity);

  function savedView(): ActivityView | null | undefined {
    if (detail.data === null || (deleted && !refusal)) return null;
    if (detail.data) {
      const { activity: saved, share } = detail.data;
      const activity = withChange(saved, local);
      const { splitSeconds } = saved;
      return activity && { activity, segments, splitSeconds, share: activity.isEstimate ? null : share };
    }
    if (!detail.error) return undefined;
    const row = history?.pages.flatMap((page) => page.activities).find((each) => each.id === id);
    const activity = row && withChange(row, local);
    return activity && { activity, segments: row.thumbnail.map(decodeLine), splitSeconds: null, share: null };
  }

  return { data: estimated ?? savedView(), error: detail.error, refetch: detail.refetch };
}
