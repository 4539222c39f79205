import type { Entitlement, Plan } from '@milkmark/core';

/** Each plan's billed price, as the store formats it. */
export type PlanPrices = Record<Plan, string>;

export type StoreFailure = 'unreachable' | 'refused';

/**
 * The store's billing. A call that fails rejects with an Error whose message is a StoreFailure;
 * any other rejection counts as unreachable.
 */
export interface SubscriptionService {
  getEntitlement(): Promise<Entitlement>;
  getPrices(): Promise<PlanPrices>;
  purchase(plan: Plan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  openManagement(): Promise<void>;
}
