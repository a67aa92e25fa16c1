import type { saveNotes, saveRevenue } from '@charity/rules/contract/fund';
import { differencesOf } from '@charity/rules/fund/balances';
import type { Terms } from '@charity/rules/fund/draft';
import { toMinor } from '@charity/rules/fund/money';
import { parseAmount } from '@charity/rules/fund/typedNumbers';
import { perHouse } from '@charity/rules/houses';
import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../../core/context';
import { invalid, refusal } from '../../core/refusals';
import { claimDonations, releaseDonations } from './directDonations';
import { accepted } from './settings';
import {
  present,
  refuseInLatePayment,
  requireUnblocked,
  takeStep,
  type Entered,
  type MonthCall,
} from './step';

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

export function close(ctx: Context, call: MonthCall, seen?: Terms) {
  return takeStep(ctx, call, {
    action: 'month_closed',
    from: ['open'],
    async apply(fundMonth, tx) {
      requireUnblocked(fundMonth);
      const terms = { ...present(fundMonth.terms), subscribers: await claimDonations(tx, call.month) };
      if (seen && !isDeepStrictEqual(seen, terms)) {
        throw refusal(
          409,
          'figures_changed',
          'The figures have changed since you read them. Check them again.',
        );
      }
      return {
        set: { stage: 'closed', terms },
        details: { poolAmount: fundMonth.figures?.poolAmount, ...terms },
      };
    },
  });
}

export function reopen(ctx: Context, call: MonthCall) {
  return takeStep(ctx, call, {
    action: 'month_reopened',
    from: ['closed'],
    async apply(_fundMonth, tx) {
      await releaseDonations(tx, call.month);
      return { set: { stage: 'open', terms: null } };
    },
  });
}

export function enterNotes(ctx: Context, call: MonthCall, notes: Entered<typeof saveNotes>) {
  return takeStep(ctx, call, {
    action: 'notes_changed',
    from: ['open', 'closed', 'revising'],
    apply(fundMonth) {
      const { draft, figures, published } = fundMonth;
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
      const explainedDifferences = perHouse((houseId) =>
        notes.differenceReasons?.[houseId] === undefined
          ? draft.explainedDifferences[houseId]
          : figures && differencesOf(figures)[houseId],
      );
      const details = { showRevenue, reason, differenceReasons };
      return { set: { draft: { ...draft, ...details, explainedDifferences } }, details };
    },
  });
}
