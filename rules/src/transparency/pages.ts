import { requestFor } from '../contract/endpoint';
import { getProof, type PublishedMonth, type PublishedPage, type TakeDown } from '../contract/transparency';
import { balancesOf } from '../fund/balances';
import { changesBetween } from '../fund/changes';
import type { Statement } from '../fund/statement';

export type Sealed = Statement & { hash: string };
export type TakeDowns = Map<string, TakeDown>;

export const listTakeDowns = (takeDowns: TakeDowns) =>
  [...takeDowns].map(([sha256, takenDown]) => ({ sha256, ...takenDown }));

export const citedHashes = ({ payments }: Statement) =>
  payments.flatMap((payment) => payment.proofs.map(({ sha256 }) => sha256));

const publicUrl = (sha256: string) => requestFor(getProof, { params: { sha256 }, query: {} }).url;

export function publishedMonthOf(sealed: Sealed, takeDowns: TakeDowns, urlOf = publicUrl): PublishedMonth {
  return {
    ...sealed,
    totalDonated: balancesOf(sealed).total.paid,
    payments: sealed.payments.map((payment) => ({
      ...payment,
      proofs: payment.proofs.map((proof) => ({
        ...proof,
        url: urlOf(proof.sha256),
        takenDown: takeDowns.get(proof.sha256) ?? null,
      })),
    })),
  };
}

/** The page that `latest` gives, after the `earlier` revisions of its month. */
export function pageOf(
  earlier: Sealed[],
  latest: Sealed,
  takeDowns: TakeDowns,
  urlOf = publicUrl,
): PublishedPage {
  const revisions = [...earlier, latest].map((sealed, index) => {
    const { sequence, month, revision, hash, kind, reason, publishedAt } = sealed;
    const before = earlier[index - 1];
    const changes = before ? changesBetween(before, sealed) : [];
    return { sequence, month, revision, hash, kind, reason, publishedAt, changes };
  });
  const cited = new Set([...earlier, latest].flatMap(citedHashes));
  return {
    state: 'published',
    month: latest.month,
    latest: publishedMonthOf(latest, takeDowns, urlOf),
    revisions: revisions.reverse(),
    takenDown: listTakeDowns(takeDowns).filter(({ sha256 }) => cited.has(sha256)),
  };
}
