import type { Overview, PublicPayment, PublishedMonth } from '../contract/transparency';
import { balancesOf } from '../fund/balances';
import type { PartnerProfile } from '../fund/partnerProfile';
import type { HouseId } from '../houses';
import { houseShares } from '../scoring/share';

const distinct = (texts: (string | undefined)[]) => [...new Set(texts.flatMap((text) => text ?? []))];

/** Each file once, and none that was taken down. */
export function openProofsOf(payments: PublicPayment[]) {
  const open = payments.flatMap(({ proofs }) => proofs).filter(({ takenDown }) => !takenDown);
  return [...new Map(open.map((proof) => [proof.sha256, proof])).values()];
}

/** What a published month came to for one House. */
export function houseOutcome(entry: PublishedMonth, houseId: HouseId) {
  const payments = entry.payments.filter((payment) => payment.houseId === houseId);
  return {
    ...balancesOf(entry).houses[houseId],
    pointsShare: houseShares(entry.points).find((total) => total.houseId === houseId)?.share ?? 0,
    /** Those who were paid or, with nothing paid yet, the one who is owed. */
    partners: distinct(payments.map(({ partner }) => partner)).join(', ') || entry.partners[houseId].name,
    purposes: distinct(payments.map(({ purpose }) => purpose)),
    payments,
    openProofs: openProofsOf(payments),
  };
}

/** A House's partner today, and the newest payment made for that House, which may have gone to an earlier one. */
export function partnerOf({ partners, months }: Overview, houseId: HouseId) {
  const stated = months[0]?.partners[houseId];
  const profile: PartnerProfile | undefined =
    partners?.[houseId] ?? (stated && { ...stated, description: { en: '', fr: '' } });
  const lastDonation = months
    .flatMap(({ month, currency, payments }) => payments.map((payment) => ({ ...payment, month, currency })))
    .filter((payment) => payment.houseId === houseId)
    .sort((a, b) => Date.parse(b.paidOn) - Date.parse(a.paidOn))[0];
  return profile && { profile, lastDonation };
}
export type PresentedPartner = NonNullable<ReturnType<typeof partnerOf>>;

/** The newest month that a runner has not been told of. A correction is no news of that kind. */
export const monthToAnnounce = (months: PublishedMonth[], announced: string[]) =>
  months.find(({ month }) => !announced.includes(month));

/** The Houses that a runner earned for in a month, the main one first; with no activity, today's House. */
export function housesRunFor(
  earned: { houseId: HouseId; points: number }[],
  current: HouseId | null,
): HouseId[] {
  if (earned.length === 0) return current ? [current] : [];
  return [...earned].sort((a, b) => b.points - a.points).map(({ houseId }) => houseId);
}
