import type { ActivityLine, ActivityUpload, ShareChange } from '@charity/rules/contract/activities';
import { monthOf } from '@charity/rules/months';
import { decodeLine, decodeRoute, type Segments } from '@charity/rules/route';
import { housePointsWith, shareChangeOf } from '@charity/rules/scoring/share';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { activityQuery, historyQuery } from '../queries/activities';
import { forgetDeepPages } from '../queries/activityCache';
import { estimateUploads, mergeQueue, withChange, type ShownActivity } from '../services/sync/localView';
import { useLocalState } from './useLocalState';
import { useHousePoints } from './useLocalTotals';
import { useQueue } from './useQueue';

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
  totalsAsOfMs?: number;
}

/** An activity that only this device holds, with estimated points and share. */
export function useEstimatedView(upload: ActivityUpload | undefined): ActivityView | undefined {
  const local = useLocalState();
  const segments = useSegments(upload);
  const { housePoints, asOfMs } = useHousePoints(upload && monthOf(upload.startedAt), upload?.id);
  const activity = useMemo(() => upload && estimateUploads([upload], local)[0], [upload, local]);
  if (!upload || !activity) return undefined;
  // The server may hold it already, if its answer was lost.
  const uncounted = local.basis?.recent.some(({ id }) => id === upload.id) ? [] : [activity];
  const totals = housePoints && housePointsWith(housePoints, activity.month, uncounted);
  const share = totals ? shareChangeOf(totals, activity.houseIdAtTime, activity.points) : null;
  return { activity, segments, splitSeconds: upload.splitSeconds, share, totalsAsOfMs: asOfMs };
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
      const { activity: saved, share, reasons } = detail.data;
      const activity = withChange({ ...saved, reasons }, local);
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
