import type { PlanStatus, SupportPlanId } from '@charity/rules/contract/plans';

export interface PlanOffer {
  planId: SupportPlanId;
  /** A month's price, as the store words it for its reader. */
  price: string;
}

/** All that the app asks of a store. A cancelled or failed purchase changes nothing. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchase(planId: SupportPlanId): Promise<'purchased' | 'cancelled'>;
  /** Tells the backend what the store holds for this account, a due renewal included. */
  restore(): Promise<PlanStatus>;
  /** Opens the store's page for the subscription. */
  manage(): Promise<void>;
  onEntitlementChange(listener: (status: PlanStatus) => void): () => void;
}
