import type { saveNotes, saveRevenue } from '@charity/rules/contract/fund';
import { toMinor } from '@charity/rules/fund/money';
import { parseAmount } from '@charity/rules/fund/typedNumbers';
import { perHouse } from '@charity/rules/houses';
import type { Context } from '../../core/context';
import { invalid, refusal } from '../../core/refusals';
import { accepted } from './settings';
import { refuseInLatePayment, requireUnblocked, takeStep, type Entered, type MonthCall } from './step';

export function enterRevenue(ctx: Context, call: MonthCall, typed: Entered<typeof saveRevenue>) {
  return takeStep(ctx, call, {
    action: 'revenue_entered',
    from: ['open', 'revising'],
    apply(fundMonth) {
      refuseInLatePayment(fundMonth);
      const { currency, draft } = fundMonth;
      const before = draft.revenue;
      if (before && before.currency !== currency && draft.payments.length > 0) {
        throw refusal(
          409,
          'currency_changed',
          `This month has payments in ${before.currency}. Set the currency back, or remove them first.`,
        );
      }
      const read = (field: 'revenueAmount' | 'solidaireRevenueAmount') =>
        accepted(field, parseAmount(typed[field], currency));
      const after = {
        currency,
        revenueAmount: read('revenueAmount'),
        solidaireRevenueAmount: read('solidaireRevenueAmount'),
      };
      if (toMinor(after.solidaireRevenueAmount, currency) > toMinor(after.revenueAmount, currency)) {
        throw invalid('solidaireRevenueAmount', 'The Solidaire part cannot be more than the whole revenue.');
      }
      return { set: { draft: { ...draft, revenue: after } }, details: { before, after } };
    },
  });
}

export function close(ctx: Context, call: MonthCall) {
  return takeStep(ctx, call, {
    action: 'month_closed',
    from: ['open'],
    apply(fundMonth) {
      requireUnblocked(fundMonth);
      const details = { poolAmount: fundMonth.figures?.poolAmount, ...fundMonth.terms };
      return { set: { stage: 'closed', terms: fundMonth.terms }, details };
    },
  });
}

export function reopen(ctx: Context, call: MonthCall) {
  return takeStep(ctx, call, {
    action: 'month_reopened',
    from: ['closed'],
    apply: () => ({ set: { stage: 'open', terms: null } }),
  });
}

export function enterNotes(ctx: Context, call: MonthCall, notes: Entered<typeof saveNotes>) {
  return takeStep(ctx, call, {
    action: 'notes_changed',
    from: ['open', 'closed', 'revising'],
    apply(fundMonth) {
      const { draft, published } = fundMonth;
      const { showRevenue = draft.showRevenue, reason = draft.reason } = notes;
      if (showRevenue !== draft.showRevenue) refuseInLatePayment(fundMonth);
      if (!showRevenue && published?.latest.revenue) {
        throw invalid(
          'showRevenue',
          "This month's revenue is already public, and a statement is never withdrawn.",
        );
      }
      const differenceReasons = perHouse(
        (houseId) => notes.differenceReasons?.[houseId] ?? draft.differenceReasons[houseId],
      );
      const details = { showRevenue, reason, differenceReasons };
      return { set: { draft: { ...draft, ...details } }, details };
    },
  });
}
