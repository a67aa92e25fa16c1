import { z } from 'zod';
import { count, houseId as houseIdField } from '../contract/fields';
import { HOUSE_IDS, HOUSE_NAMES, perHouse, type HouseId } from '../houses';
import { balancesOf, differencesOf } from './balances';
import { changesBetween } from './changes';
import { formatMoney, isZero, type Currency } from './money';
import { directDonations, workOutPool } from './pool';
import { splitPool } from './split';
import {
  byHouse,
  currency,
  decimal,
  partner,
  revisionKind,
  statedPayment,
  statedProof,
  type Figures,
} from './statement';
import { parseAmount } from './typedNumbers';

export const rates = z.object({ baseSharePct: decimal, solidaireExtraPct: decimal, directAmount: decimal });
export type Rates = z.infer<typeof rates>;

/** What closing a month freezes. */
export const terms = rates.extend({
  currency,
  partners: byHouse(partner),
  points: byHouse(count),
  /** Paid months of Solidaire, each of which brings one direct donation. */
  subscribers: byHouse(count),
});
export type Terms = z.infer<typeof terms>;

export const draftPayment = statedPayment.extend({
  proofs: z.array(statedProof.extend({ fileName: z.string() })),
});
export type DraftPayment = z.infer<typeof draftPayment>;

export type TypedPayment = Omit<DraftPayment, 'id' | 'proofs'> & { proofs: { sha256: string }[] };

/** Whether these entries are the very ones that a payment was recorded from. */
export function isSamePayment(recorded: DraftPayment, typed: TypedPayment, currency: Currency): boolean {
  const amount = parseAmount(typed.amount, currency);
  const facts = ({ houseId, partner, paidOn, reference, purpose = '', note = '', proofs }: TypedPayment) =>
    [houseId, partner, paidOn, reference, purpose, note, ...proofs.map(({ sha256 }) => sha256)]
      .map((text) => text.trim().normalize())
      .join('\0');
  return amount.ok && amount.value === recorded.amount && facts(typed) === facts(recorded);
}

/** What the treasurer enters. */
export const draft = z.object({
  kind: revisionKind,
  revenue: z.object({ currency, revenueAmount: decimal, solidaireRevenueAmount: decimal }).nullable(),
  showRevenue: z.boolean(),
  payments: z.array(draftPayment),
  differenceReasons: byHouse(z.string()),
  /** The difference, from `differencesOf`, that each reason was given for. It explains no other. */
  explainedDifferences: byHouse(z.string().nullable()),
  /** Why this revision replaces the one before. */
  reason: z.string(),
});
export type Draft = z.infer<typeof draft>;

export const EMPTY_DRAFT: Draft = {
  kind: 'original',
  revenue: null,
  showRevenue: false,
  payments: [],
  differenceReasons: perHouse(() => ''),
  explainedDifferences: perHouse(() => null),
  reason: '',
};

/** The public figures that a draft leads to; null until revenue is entered in the month's currency. */
export function figuresOf(entered: Draft, frozen: Terms): Figures | null {
  const { currency, partners, points, ...rest } = frozen;
  if (entered.revenue?.currency !== currency) return null;
  const { revenueAmount, solidaireRevenueAmount } = entered.revenue;
  const revenue = { revenueAmount, solidaireRevenueAmount, ...rest };
  const { poolAmount } = workOutPool(revenue, currency);
  const split = splitPool(poolAmount, points, currency);
  const ledger = {
    currency,
    perHouse: perHouse((houseId) => split.houses[houseId].amount),
    solidaireDirect: directDonations(frozen.directAmount, frozen.subscribers, currency),
    payments: entered.payments.map((payment) => statedPayment.parse(payment)),
  };
  const differences = differencesOf(ledger);
  const isExplained = (houseId: HouseId) =>
    !isZero(differences[houseId]) && differences[houseId] === entered.explainedDifferences[houseId];
  return {
    ...ledger,
    revenue: entered.showRevenue ? revenue : null,
    poolAmount,
    points,
    partners,
    differenceReasons: perHouse(
      (houseId) => (isExplained(houseId) && entered.differenceReasons[houseId]) || null,
    ),
  };
}

export const blocker = z.object({
  code: z.enum([
    'month_not_ended',
    'settings_missing',
    'revenue_missing',
    'month_not_closed',
    'payment_missing',
    'proof_missing',
    'difference_unexplained',
    'reason_missing',
    'nothing_changed',
    'text_refused',
  ]),
  message: z.string(),
  houseId: houseIdField.nullable(),
});
export type Blocker = z.infer<typeof blocker>;

export const blocked = (code: Blocker['code'], message: string, houseId: HouseId | null = null): Blocker => ({
  code,
  message,
  houseId,
});

/** What stands between a closed month, or a new revision of `published`, and publishing. */
export function publishBlockers(entered: Draft, stated: Figures, published: Figures | null): Blocker[] {
  const money = (amount: string) => formatMoney(amount, stated.currency, 'en');
  const { houses } = balancesOf(stated);
  const found: Blocker[] = [];
  for (const houseId of HOUSE_IDS) {
    const { owed, paid } = houses[houseId];
    if (owed === paid || stated.differenceReasons[houseId]) continue;
    const due = `The ${HOUSE_NAMES[houseId]} is owed ${money(owed)}`;
    found.push(
      isZero(paid)
        ? blocked('payment_missing', `${due}. Record its payment, or give a public reason.`, houseId)
        : blocked(
            'difference_unexplained',
            `${due} but was paid ${money(paid)}. Give a public reason.`,
            houseId,
          ),
    );
  }
  for (const { amount, partner, houseId, proofs } of stated.payments) {
    if (proofs.length > 0) continue;
    found.push(
      blocked('proof_missing', `The payment of ${money(amount)} to ${partner} needs a proof.`, houseId),
    );
  }
  if (!published) return found;

  if (entered.kind === 'late_payment') {
    const isAdded = stated.payments.length > published.payments.length;
    if (!isAdded) found.push(blocked('nothing_changed', 'Record the late payment.'));
    return found;
  }
  if (changesBetween(published, stated).length === 0) {
    found.push(blocked('nothing_changed', 'Nothing that the public can see has changed yet.'));
  }
  if (!entered.reason) found.push(blocked('reason_missing', 'Give a public reason for this correction.'));
  return found;
}
