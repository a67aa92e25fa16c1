import { housesRunFor } from '@charity/rules/transparency/highlights';
import { useMe } from '../queries/me';
import { useMyPoints } from '../queries/points';

/** What the runner did in a month, and for which Houses. `totals` is missing with no activity, or offline. */
export function useOwnMonth(month: string) {
  const { houseId } = useMe();
  const { data, isPending } = useMyPoints(month);
  const totals = data?.pages[0];
  return {
    isPending,
    totals: totals?.activityCount ? totals : undefined,
    houseIds: housesRunFor(totals?.houses ?? [], houseId),
  };
}
