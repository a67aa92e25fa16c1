import { MAX_PAYMENTS_PER_MONTH, type FundMonth, type savePayment } from '@charity/rules/contract/fund';
import { balancesOf } from '@charity/rules/fund/balances';
import { isSamePayment, type DraftPayment } from '@charity/rules/fund/draft';
import { isZero } from '@charity/rules/fund/money';
import { parseAmount } from '@charity/rules/fund/typedNumbers';
import { inArray } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { invalid, notFound, refusal } from '../../core/refusals';
import { proofs } from '../../db/schema/proofs';
import type { Tx } from '../../db/types';
import { takenDownRefusal } from '../proofs/proofs';
import { accepted } from './settings';
import { refuseInLatePayment, takeStep, type Entered, type MonthCall } from './step';

type TypedPayment = Entered<typeof savePayment>;

/** Somewhere it is already this much later than in UTC. */
const LATEST_ZONE_MS = 14 * 3_600_000;

function checkDate(paidOn: string, month: string, now: Date): void {
  if (paidOn < `${month}-01`)
    throw invalid('paidOn', 'This date is before the month that the payment is for.');
  if (Date.parse(paidOn) > now.getTime() + LATEST_ZONE_MS) {
    throw invalid('paidOn', 'This date is in the future. Record a payment once it has been made.');
  }
}

async function citedProofs(tx: Tx, cited: TypedPayment['proofs'], before?: DraftPayment) {
  const fileNames = new Map(cited.map(({ sha256, fileName }) => [sha256, fileName]));
  const { sha256, mediaType, sizeBytes, takenDown } = proofs;
  const stored = await tx
    .select({ sha256, mediaType, sizeBytes, takenDown })
    .from(proofs)
    .where(inArray(sha256, [...fileNames.keys()]));
  return [...fileNames].map(([hash, fileName]) => {
    const found = stored.find((proof) => proof.sha256 === hash);
    if (!found) throw invalid('proofs', `"${fileName}" is not on the server. Upload it again.`);
    const { takenDown, ...proof } = found;
    if (takenDown && !before?.proofs.some((kept) => kept.sha256 === hash)) throw takenDownRefusal();
    return { ...proof, fileName };
  });
}

const isPublished = ({ published }: FundMonth, id: string) =>
  published?.latest.payments.some((payment) => payment.id === id);

export function recordPayment(ctx: Context, call: MonthCall, id: string, typed: TypedPayment) {
  return takeStep(ctx, call, {
    action: 'payment_saved',
    from: ['closed', 'revising'],
    isRepeat({ draft, terms }) {
      const recorded = draft.payments.find((payment) => payment.id === id);
      if (!typed.isNew || !recorded || !terms) return false;
      if (isSamePayment(recorded, typed, terms.currency)) return true;
      throw refusal(
        409,
        'payment_exists',
        'An earlier save of this form did go through. Nothing was changed now.',
      );
    },
    async apply(fundMonth, tx) {
      const { draft, published } = fundMonth;
      const { houseId, partner, paidOn, reference, purpose, note } = typed;
      const isSettled = published && isZero(balancesOf(published.latest).houses[houseId].shortfall);
      if (isSettled || isPublished(fundMonth, id)) refuseInLatePayment(fundMonth);
      const amount = accepted('amount', parseAmount(typed.amount, fundMonth.currency));
      if (isZero(amount)) throw invalid('amount', 'A payment must be more than zero.');
      checkDate(paidOn, fundMonth.month, ctx.clock.now());

      const before = draft.payments.find((payment) => payment.id === id);
      const after = {
        id,
        houseId,
        partner,
        amount,
        paidOn,
        reference,
        ...(purpose && { purpose }),
        ...(note && { note }),
        proofs: await citedProofs(tx, typed.proofs, before),
      };
      const payments = before
        ? draft.payments.map((payment) => (payment === before ? after : payment))
        : [...draft.payments, after];
      if (payments.length > MAX_PAYMENTS_PER_MONTH) {
        throw refusal(409, 'too_many_payments', `A month holds at most ${MAX_PAYMENTS_PER_MONTH} payments.`);
      }
      return { set: { draft: { ...draft, payments } }, details: { before: before ?? null, after } };
    },
  });
}

export function dropPayment(ctx: Context, call: MonthCall, id: string) {
  return takeStep(ctx, call, {
    action: 'payment_removed',
    from: ['open', 'closed', 'revising'],
    apply(fundMonth) {
      if (isPublished(fundMonth, id)) refuseInLatePayment(fundMonth);
      const { draft } = fundMonth;
      const removed = draft.payments.find((payment) => payment.id === id);
      if (!removed) throw notFound('payment');
      const payments = draft.payments.filter((payment) => payment !== removed);
      return { set: { draft: { ...draft, payments } }, details: removed };
    },
  });
}
