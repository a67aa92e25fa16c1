import { createContext, use } from 'react';

export const AccountIdContext = createContext<string | null>(null);

/** The account that this tree of screens belongs to. It never changes under a mounted screen. */
export function useAccountId(): string {
  const accountId = use(AccountIdContext);
  if (accountId === null) throw new Error('This screen needs a signed-in account.');
  return accountId;
}
