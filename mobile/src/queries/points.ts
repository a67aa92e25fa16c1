import { getLeaderboard } from '@charity/rules/contract/leaderboards';
import { getMyPoints, getScoringBasis } from '@charity/rules/contract/points';
import { perHouse } from '@charity/rules/houses';
import { queryOptions, skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { SCORING_BASIS_KEY } from '../services/storedBasis';
import { dated } from './pageAge';
import { byCursor } from './paging';

export const POINTS_KEY = ['points'] as const;

/** A month's totals and lines, this month by default. */
export function useMyPoints(month?: string) {
  return useInfiniteQuery({
    queryKey: [...POINTS_KEY, month],
    queryFn: async ({ pageParam }) => dated(await api(getMyPoints, { query: { month, cursor: pageParam } })),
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

async function fetchHousePoints(month: string) {
  const { houses } = await api(getLeaderboard, { query: { scope: 'houses', month } });
  return perHouse((houseId) => houses.find((house) => house.houseId === houseId)?.points ?? 0);
}

/** For an activity of another month than the basis. */
export const housePointsQuery = (month: string | undefined) =>
  queryOptions({
    queryKey: [...SCORING_BASIS_KEY, month],
    queryFn: month ? () => fetchHousePoints(month) : skipToken,
  });
