import { z } from 'zod';
import { houseId as houseIdField } from '../contract/fields';
import { HOUSE_IDS, type HouseId } from '../houses';
import { formatMoney, formatRate, type Currency } from './money';
import type { Language } from '../format';
import type { Figures, Partner, StatedPayment } from './statement';

const REVENUE_FIELDS = [
  'revenueAmount',
  'solidaireRevenueAmount',
  'baseSharePct',
  'solidaireExtraPct',
  'directAmount',
] as const;
const MONEY_FIELDS = [
  'revenueAmount',
  'solidaireRevenueAmount',
  'directAmount',
  'poolAmount',
  'perHouse',
  'solidaireDirect',
  'payment',
] as const;
const RATE_FIELDS = ['baseSharePct', 'solidaireExtraPct'] as const;
const TEXT_FIELDS = [
  'partner',
  'website',
  'registrationNumber',
  'payee',
  'paidOn',
  'reference',
  'purpose',
  'note',
  'proof',
  'differenceReason',
] as const;

/** Null stands for "not there": a payment or proof added or removed, or a figure that was not shown. */
export const change = z.object({
  field: z.enum([...MONEY_FIELDS, ...RATE_FIELDS, ...TEXT_FIELDS]),
  houseId: houseIdField.nullable(),
  before: z.string().nullable(),
  after: z.string().nullable(),
});
export type Change = z.infer<typeof change>;

type Value = string | null | undefined;

function changed(
  field: Change['field'],
  houseId: HouseId | null,
  before: Value = null,
  after: Value = null,
): Change[] {
  return before === after ? [] : [{ field, houseId, before, after }];
}

function paymentChanges(houseId: HouseId, before?: StatedPayment, after?: StatedPayment): Change[] {
  const amount = changed('payment', houseId, before?.amount, after?.amount);
  if (!before || !after) return amount;
  const onlyIn = (one: StatedPayment, other: StatedPayment) =>
    one.proofs.filter(({ sha256 }) => !other.proofs.some((proof) => proof.sha256 === sha256));
  return [
    ...amount,
    ...changed('payee', houseId, before.partner, after.partner),
    ...(['paidOn', 'reference', 'purpose', 'note'] as const).flatMap((field) =>
      changed(field, houseId, before[field], after[field]),
    ),
    ...onlyIn(before, after).flatMap(({ sha256 }) => changed('proof', houseId, sha256, null)),
    ...onlyIn(after, before).flatMap(({ sha256 }) => changed('proof', houseId, null, sha256)),
  ];
}

export function partnerChanges(houseId: HouseId, before: Partner, after: Partner): Change[] {
  return [
    ...changed('partner', houseId, before.name, after.name),
    ...changed('website', houseId, before.website, after.website),
    ...changed('registrationNumber', houseId, before.registrationNumber, after.registrationNumber),
  ];
}

function houseChanges(houseId: HouseId, before: Figures, after: Figures): Change[] {
  const paymentsOf = ({ payments }: Figures) =>
    new Map(
      payments.filter((payment) => payment.houseId === houseId).map((payment) => [payment.id, payment]),
    );
  const [old, now] = [paymentsOf(before), paymentsOf(after)];
  return [
    ...changed('perHouse', houseId, before.perHouse[houseId], after.perHouse[houseId]),
    ...changed('solidaireDirect', houseId, before.solidaireDirect[houseId], after.solidaireDirect[houseId]),
    ...partnerChanges(houseId, before.partners[houseId], after.partners[houseId]),
    ...[...new Set([...old.keys(), ...now.keys()])].flatMap((id) =>
      paymentChanges(houseId, old.get(id), now.get(id)),
    ),
    ...changed(
      'differenceReason',
      houseId,
      before.differenceReasons[houseId],
      after.differenceReasons[houseId],
    ),
  ];
}

/** What differs between two revisions of a month. Points, subscribers and the currency never do. */
export function changesBetween(before: Figures, after: Figures): Change[] {
  return [
    ...REVENUE_FIELDS.flatMap((field) =>
      changed(field, null, before.revenue?.[field], after.revenue?.[field]),
    ),
    ...changed('poolAmount', null, before.poolAmount, after.poolAmount),
    ...HOUSE_IDS.flatMap((houseId) => houseChanges(houseId, before, after)),
  ];
}

export function formatChanged(
  field: Change['field'],
  value: string,
  currency: Currency,
  language: Language,
): string {
  const isAmong = (fields: readonly string[]) => fields.includes(field);
  if (isAmong(MONEY_FIELDS)) return formatMoney(value, currency, language);
  if (isAmong(RATE_FIELDS)) return formatRate(value, language);
  return field === 'proof' ? `${value.slice(0, 12)}…` : value;
}
