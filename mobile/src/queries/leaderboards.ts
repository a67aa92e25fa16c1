import { getLeaderboard, type BoardScope } from '@charity/rules/contract/leaderboards';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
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

export function useRunnerBoard(scope: Exclude<BoardScope, 'houses'>) {
  return useInfiniteQuery({
    queryKey: [...LEADERBOARDS_KEY, scope],
    queryFn: ({ pageParam }) => api(getLeaderboard, { query: { scope, cursor: pageParam } }),
    ...byCursor,
  });
}
