import type { ActivityLine, ActivityWithShare } from '@charity/rules/contract/activities';
import type { ReplyOf } from '@charity/rules/contract/endpoint';
import type { getMyPoints, ScoringBasis } from '@charity/rules/contract/points';
import { monthOf } from '@charity/rules/months';
import { progressWith, progressWithout } from '@charity/rules/progress';
import { summarizeRoute } from '@charity/rules/route';
import { housePointsWith } from '@charity/rules/scoring/share';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { SCORING_BASIS_KEY } from '../services/storedBasis';
import { factsOfLine, newestFirst } from '../services/sync/localView';
import { ACTIVITIES_KEY, activityQuery, historyQuery, progressQuery } from './activities';
import { FEED_KEY } from './feed';
import { LEADERBOARDS_KEY } from './leaderboards';
import { POINTS_KEY, scoringBasisQuery } from './points';
import { cacheCompletedSession, PROGRAMS_KEY } from './programs';

const LISTS = [ACTIVITIES_KEY, POINTS_KEY];
const MOVED_BY_A_SYNC = [...LISTS, SCORING_BASIS_KEY, LEADERBOARDS_KEY, PROGRAMS_KEY, FEED_KEY];

interface Page {
  activities: ActivityLine[];
  nextCursor: string | null;
}

/** Puts a row in its place, or takes it out. One that is older than the loaded pages comes with a later page. */
function withRow<P extends Page>(pages: P[], id: string, row: P['activities'][number] | null): P[] {
  const home = pages.findIndex(({ activities, nextCursor }) => {
    const oldest = activities.at(-1);
    return row && (!nextCursor || (oldest && (oldest.id === id || newestFirst(row, oldest) < 0)));
  });
  return pages.map((page, index) => {
    const others = page.activities.filter((each) => each.id !== id);
    return { ...page, activities: row && index === home ? [...others, row].sort(newestFirst) : others };
  });
}

type PointsPages = InfiniteData<ReplyOf<typeof getMyPoints>>;

function withLine(data: PointsPages, id: string, line: ActivityLine | null): PointsPages {
  const pages = withRow(data.pages, id, line?.month === data.pages[0]?.month ? line : null);
  const [was, is] = [data.pages, pages].map((list) =>
    list.flatMap((page) => page.activities).find((each) => each.id === id),
  );
  return {
    ...data,
    pages: pages.map((page) => ({
      ...page,
      points: page.points + (is?.points ?? 0) - (was?.points ?? 0),
      distanceM: page.distanceM + (is?.distanceM ?? 0) - (was?.distanceM ?? 0),
      activityCount: page.activityCount + Number(!!is) - Number(!!was),
    })),
  };
}

function basisWith(basis: ScoringBasis, id: string, was: ActivityLine[], is: ActivityLine[]): ScoringBasis {
  return {
    ...basis,
    housePoints: housePointsWith(basis.housePoints, monthOf(basis.asOf), is, was),
    recent: [...basis.recent.filter((facts) => facts.id !== id), ...is.map(factsOfLine)],
  };
}

/** Call it while the lists still hold the activity as it was. */
function updateTotals(client: QueryClient, id: string, is: ActivityWithShare['activity'] | undefined): void {
  const listed = client.getQueryData(historyQuery.queryKey)?.pages.flatMap((page) => page.activities);
  const was =
    listed?.find((each) => each.id === id) ?? client.getQueryData(activityQuery(id).queryKey)?.activity;
  const basis = client.getQueryData(scoringBasisQuery.queryKey);
  // An earlier answer was lost, and the totals have been read since.
  if (!was && basis?.recent.some((facts) => facts.id === id)) return;
  if (basis)
    client.setQueryData(scoringBasisQuery.queryKey, basisWith(basis, id, was ? [was] : [], is ? [is] : []));
  client.setQueryData(progressQuery.queryKey, (progress) => {
    if (progress && is && !was) return progressWith(progress, is, is.splitSeconds);
    return progress && was && !is ? progressWithout(progress, was) : undefined;
  });
}

/**
 * Writes the server's answer into every list and total at once. The row then never vanishes between leaving the queue
 * and the next fetch, and it is still there if the network drops in between.
 */
export function cacheAnswer(client: QueryClient, id: string, saved: ActivityWithShare | null): void {
  let line = null;
  let summary = null;
  if (saved) {
    const { splitSeconds, polyline, segmentBreaks, userId, status, ...rest } = saved.activity;
    line = rest;
    summary = { ...rest, thumbnail: summarizeRoute(saved.activity).thumbnail };
  }
  updateTotals(client, id, saved?.activity);
  client.setQueryData(activityQuery(id).queryKey, saved);
  client.setQueryData(historyQuery.queryKey, (data) => ({
    pageParams: data?.pageParams ?? [historyQuery.initialPageParam],
    pages: withRow(data?.pages ?? [{ activities: [], nextCursor: null }], id, summary),
  }));
  client.setQueriesData<PointsPages>({ queryKey: POINTS_KEY }, (data) => data && withLine(data, id, line));
  if (saved) cacheCompletedSession(client, saved);
  // A fetch under way may have been answered before this change, so it starts again.
  for (const queryKey of LISTS) void client.refetchQueries({ queryKey, fetchStatus: 'fetching' });
}

export function refreshAfterSync(client: QueryClient): Promise<unknown> {
  return Promise.all(MOVED_BY_A_SYNC.map((queryKey) => client.invalidateQueries({ queryKey })));
}

const PAGES_KEPT = 3;

/** A refresh fetches every loaded page in turn, so a long scroll is not kept once its screen closes. */
export function forgetDeepPages(client: QueryClient, queryKey: readonly string[]): void {
  for (const { queryKey: key, state } of client.getQueryCache().findAll({ queryKey })) {
    const { pages = [], pageParams = [] } = (state.data ?? {}) as Partial<InfiniteData<Page>>;
    if (pages.length <= PAGES_KEPT) continue;
    const kept = { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
    client.setQueryData(key, kept, { updatedAt: state.dataUpdatedAt });
  }
}
