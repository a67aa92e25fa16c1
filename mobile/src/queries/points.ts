import { getMyPoints, getScoringBasis } from '@charity/rules/contract/points';
import { queryOptions, useInfiniteQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { byCursor } from './paging';

export const POINTS_KEY = ['points'] as const;
export const SCORING_BASIS_KEY = ['scoringBasis'] as const;

/** A month's totals and lines, this month by default. */
export function useMyPoints(month?: string) {
  return useInfiniteQuery({
    queryKey: [...POINTS_KEY, month],
    queryFn: ({ pageParam }) => api(getMyPoints, { query: { month, cursor: pageParam } }),
    meta: { essential: month === undefined },
    ...byCursor,
  });
}

/** What points and share are estimated from until the server has scored an activity. */
export const scoringBasisQuery = queryOptions({
  queryKey: SCORING_BASIS_KEY,
  queryFn: () => api(getScoringBasis),
  meta: { essential: true },
});
