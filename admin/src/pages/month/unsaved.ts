import type { FundMonth } from '@charity/rules/contract/fund';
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

export function forgetUnsavedIn(fundMonth: FundMonth): void {
  within(fundMonth, useUnsavedStore.getState().forms).forEach(([key]) => forgetUnsaved(key));
}
