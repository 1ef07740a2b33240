import type { Plan, PurchaseResult, StoreEntitlement } from '@catkin/core/billing';

/** The phone's store. Each asynchronous method rejects when the store refuses or is unreachable. */
export interface BillingService {
  /** The store's name as it appears inside a sentence, such as "the App Store". */
  storeName: string;
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string;
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** Can show the store's sign-in. Resolves to null when the user cancels it. */
  restore(): Promise<StoreEntitlement | null>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Calls `listener` when a purchase changes in the store. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
