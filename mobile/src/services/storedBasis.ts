import { getScoringBasis, type ScoringBasis } from '@charity/rules/contract/points';
import { hashKey } from '@tanstack/react-query';
import { cachePersister } from './cachePersister';

export const SCORING_BASIS_KEY = ['scoringBasis'] as const;

/** The scoring basis as the screens last fetched it, for a launch that has none. */
export async function readStoredBasis(accountId: string): Promise<ScoringBasis | undefined> {
  const cache = await cachePersister(accountId).restoreClient();
  const query = cache?.clientState.queries.find(({ queryHash }) => queryHash === hashKey(SCORING_BASIS_KEY));
  return getScoringBasis.response.safeParse(query?.state.data).data;
}
