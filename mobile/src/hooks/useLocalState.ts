import { HOUSE_IDS } from '@charity/rules/houses';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useMe } from '../queries/me';
import { scoringBasisQuery } from '../queries/points';
import type { LocalState } from '../services/sync/localView';
import { useQueue } from './useQueue';

const NO_CHANGES: LocalState['changes'] = new Map();

/** What this device knows beyond the server's last answers, and what it needs to estimate their effect. */
export function useLocalState(): LocalState {
  const changes = useQueue()?.changes ?? NO_CHANGES;
  const { data: basis } = useQuery(scoringBasisQuery);
  const me = useMe();
  // These screens are mounted only once a House is picked.
  const houseId = me.houseId ?? HOUSE_IDS[0];
  const sinceMs = me.houseChangedAt ? Date.parse(me.houseChangedAt) : 0;
  return useMemo(
    () => ({ changes, basis, latestPick: { houseId, sinceMs } }),
    [changes, basis, houseId, sinceMs],
  );
}
