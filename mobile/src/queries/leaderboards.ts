import { getLeaderboard, type BoardScope } from '@charity/rules/contract/leaderboards';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { dated } from './pageAge';
import { byCursor } from './paging';

export const LEADERBOARDS_KEY = ['leaderboards'] as const;

/** The four Houses' totals, this month by default. */
export function useHouseTotals(month?: string) {
  return useQuery({
    queryKey: [...LEADERBOARDS_KEY, 'houses', month],
    queryFn: () => api(getLeaderboard, { query: { scope: 'houses', month } }),
    meta: { essential: month === undefined },
  });
}

export function useRunnerBoard(scope: Exclude<BoardScope, 'houses'>, month?: string) {
  return useInfiniteQuery({
    queryKey: [...LEADERBOARDS_KEY, scope, ...(month ? [month] : [])],
    queryFn: async ({ pageParam }) =>
      dated(await api(getLeaderboard, { query: { scope, month, cursor: pageParam } })),
    ...byCursor,
  });
}
