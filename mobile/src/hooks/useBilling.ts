import type { Billing } from '../services/billing/billing';
import { createSandboxBilling } from '../services/billing/sandboxBilling';
import { showSandboxSheet } from '../stores/sandboxSheetStore';
import { useAccountId } from './useAccountId';

const byAccount = new Map<string, Billing>();

/** The one place that chooses the store. */
function billingFor(accountId: string): Billing {
  const billing = byAccount.get(accountId) ?? createSandboxBilling(accountId, showSandboxSheet);
  byAccount.set(accountId, billing);
  return billing;
}

export const useBilling = () => billingFor(useAccountId());
