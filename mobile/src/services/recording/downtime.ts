import { arrivalOf, type Fix } from '@charity/rules/recording/fix';
import type { Journal } from './journal';

/** Android restarts a killed app within seconds to keep its location service going. Such a gap is bridged. */
export const BRIDGED_DOWNTIME_MS = 60_000;
/** Any later, and the runner may be on the way home, with no wish to be followed. */
export const RESUMED_DOWNTIME_MS = 10 * 60_000;

type Times = Pick<Fix, 't' | 'receivedAt'>;

function signsOfLife({ header, lastEntry }: Journal): Required<Times>[] {
  const signs: (Times | undefined)[] = [lastEntry ?? { t: header.startedAt }, header.lastSkipped];
  return signs.flatMap((sign) => (sign ? { t: sign.t, receivedAt: sign.receivedAt ?? sign.t } : []));
}

/** When the app last stored anything of the recording, by the phone's clock. */
export const lastAliveAt = (journal: Journal) =>
  Math.max(...signsOfLife(journal).map(({ receivedAt }) => receivedAt));

/**
 * How long nothing was recorded before this fix. The clock that shows less is believed: either may have been
 * set forward, and a batch that Android held back arrives late with nothing missing. One set back says nothing.
 */
export function downtimeBefore(fix: Fix, journal: Journal): number {
  const spans = signsOfLife(journal)
    .flatMap(({ t, receivedAt }) => [fix.t - t, arrivalOf(fix) - receivedAt])
    .filter((ms) => ms > 0);
  return spans.length > 0 ? Math.min(...spans) : 0;
}
