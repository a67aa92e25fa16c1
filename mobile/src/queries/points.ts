import { getMyPoints, getScoringBasis } from '@charity/rules/contract/points';
import { queryOptions, useInfiniteQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { byCursor } from './paging';

/** A month's totals and lines, this month by default. */
export function useMyPoints(month?: string) {
  return useInfiniteQuery({
    queryKey: ['points', month],
    queryFn: ({ pageParam }) => api(getMyPoints, { query: { month, cursor: pageParam } }),
    meta: { essential: month === undefined },
    ...byCursor,
  });
}

/** What points and share are estimated from until the server has scored an activity. */
export const scoringBasisQuery = queryOptions({
  queryKey: ['scoringBasis'],
  queryFn: () => api(getScoringBasis),
  meta: { essential: true },
});
