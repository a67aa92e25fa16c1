import type { ActivityLine } from '@charity/rules/contract/activities';
import { monthOf } from '@charity/rules/months';
import { progressWith, progressWithout } from '@charity/rules/progress';
import { housePointsWith } from '@charity/rules/scoring/share';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { historyQuery, progressQuery } from '../queries/activities';
import { housePointsQuery, scoringBasisQuery, useMyPoints } from '../queries/points';
import { unsentEffect } from '../services/sync/localView';
import { useLocalState } from './useLocalState';

// The server's totals with this device's unsent changes counted in, so that they agree with the lists.

/** For totals that come without their activities: History and the basis tell which ones they count. */
function useUnsent() {
  const local = useLocalState();
  const pages = useInfiniteQuery({ ...historyQuery, enabled: false }).data?.pages;
  return useMemo(() => {
    const { added, removed } = unsentEffect(pages?.flatMap((page) => page.activities) ?? [], local);
    const counted = new Set(local.basis?.recent.map(({ id }) => id));
    for (const { id } of removed) counted.delete(id);
    return { added: added.filter(({ id }) => !counted.has(id)), removed, counted, changes: local.changes };
  }, [pages, local]);
}

/** A month's points, distance and number of activities; this month's by default. */
export function useMonthTotals(month?: string) {
  const query = useMyPoints(month);
  const local = useLocalState();
  const pages = query.data?.pages;
  const totals = useMemo(() => {
    const stored = pages?.[0];
    if (!stored) return undefined;
    const effect = unsentEffect(
      pages.flatMap((page) => page.activities),
      local,
    );
    const added = effect.added.filter((activity) => activity.month === stored.month);
    const change = (valueOf: (activity: ActivityLine) => number) =>
      added.reduce((sum, each) => sum + valueOf(each), 0) -
      effect.removed.reduce((sum, each) => sum + valueOf(each), 0);
    return {
      month: stored.month,
      points: stored.points + change(({ points }) => points),
      distanceM: stored.distanceM + change(({ distanceM }) => distanceM),
      activityCount: stored.activityCount + change(() => 1),
      isEstimate: added.length + effect.removed.length > 0,
    };
  }, [pages, local]);
  return { query, totals };
}

/** The Houses' points in a month, this one by default. One unsent activity can be left for the caller to add. */
export function useHousePoints(month?: string, withoutId?: string) {
  const query = useQuery(scoringBasisQuery);
  const basis = query.data;
  const basisMonth = basis && monthOf(basis.asOf);
  const otherMonth = basis && month !== basisMonth ? month : undefined;
  const other = useQuery(housePointsQuery(otherMonth));
  const { added, removed } = useUnsent();
  const stored = otherMonth ? other.data : basis?.housePoints;
  if (!basis || !stored) return { query };
  const others = added.filter(({ id }) => id !== withoutId);
  return {
    query,
    housePoints: housePointsWith(stored, otherMonth ?? monthOf(basis.asOf), others, removed),
    asOfMs: otherMonth ? other.dataUpdatedAt : Date.parse(basis.asOf),
  };
}

/** `unsaved` is the recording that waits on Finish. */
export function useProgress(unsaved?: { activity: ActivityLine; splitSeconds: number[] | null }) {
  const query = useQuery(progressQuery);
  const { added, removed, counted, changes } = useUnsent();
  let progress = query.data;
  if (!progress) return { query, progress };
  for (const activity of removed) {
    if (changes.get(activity.id)?.deleted) progress = progressWithout(progress, activity);
  }
  for (const activity of added) {
    const upload = removed.some(({ id }) => id === activity.id)
      ? undefined
      : changes.get(activity.id)?.upload;
    if (upload) progress = progressWith(progress, activity, upload.splitSeconds);
  }
  if (unsaved && !changes.has(unsaved.activity.id) && !counted.has(unsaved.activity.id)) {
    progress = progressWith(progress, unsaved.activity, unsaved.splitSeconds ?? []);
  }
  return { query, progress };
}
