import type { FundMonth } from '@charity/rules/contract/fund';
import { forgetUnsaved, useUnsavedStore, type Unsaved } from '../../stores/unsavedStore';

export const formKey = ({ month }: FundMonth, name: string) => `${month}/${name}`;

const within = (desk: FundMonth, forms: Record<string, Unsaved>) =>
  Object.entries(forms).filter(([key]) => key.startsWith(formKey(desk, '')));

/** The month's forms that hold entries which the server has not seen. */
export const useUnsavedIn = (desk: FundMonth) =>
  within(
    desk,
    useUnsavedStore(({ forms }) => forms),
  );

export function forgetUnsavedIn(desk: FundMonth): void {
  within(desk, useUnsavedStore.getState().forms).forEach(([key]) => forgetUnsaved(key));
}
