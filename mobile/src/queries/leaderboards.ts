import { getLeaderboard, type BoardScope } from '@charity/rules/contract/leaderboards';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { byCursor } from './paging';

/** The four Houses' totals, this month by default. */
export function useHouseTotals(month?: string) {
  return useQuery({
    queryKey: ['leaderboards', 'houses', month],
    queryFn: () => api(getLeaderboard, { query: { scope: 'houses', month } }),
    meta: { essential: month === undefined },
  });
}

export function useRunnerBoard(scope: Exclude<BoardScope, 'houses'>) {
  return useInfiniteQuery({
    queryKey: ['leaderboards', scope],
    queryFn: ({ pageParam }) => api(getLeaderboard, { query: { scope, cursor: pageParam } }),
    ...byCursor,
  });
}
