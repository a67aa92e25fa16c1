import type { FundMonth } from '@charity/rules/contract/fund';
import { isSamePayment, type TypedPayment } from '@charity/rules/fund/draft';
import { forgetUnsaved, useUnsavedStore, type Unsaved } from '../../stores/unsavedStore';

export const formKey = ({ month }: FundMonth, name: string) => `${month}/${name}`;

const within = (fundMonth: FundMonth, forms: Record<string, Unsaved>) =>
  Object.entries(forms).filter(([key]) => key.startsWith(formKey(fundMonth, '')));

/** The month's forms that hold entries which the server has not seen. */
export const useUnsavedIn = (fundMonth: FundMonth) =>
  within(
    fundMonth,
    useUnsavedStore(({ forms }) => forms),
  );

/** A new payment whose reply was lost is on the server all the same, and its entries are no longer unsaved. */
export function forgetRecordedPayments(fundMonth: FundMonth): void {
  for (const payment of fundMonth.draft.payments) {
    const key = formKey(fundMonth, payment.houseId);
    const typed = useUnsavedStore.getState().forms[key]?.typed as (TypedPayment & { id: string }) | undefined;
    if (typed?.id === payment.id && isSamePayment(payment, typed, fundMonth.currency)) forgetUnsaved(key);
  }
}

export function forgetUnsavedIn(fundMonth: FundMonth): void {
  within(fundMonth, useUnsavedStore.getState().forms).forEach(([key]) => forgetUnsaved(key));
}
