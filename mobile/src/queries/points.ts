import { getMyPoints } from '@charity/rules/contract/points';
import { useInfiniteQuery } from '@tanstack/react-query';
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
