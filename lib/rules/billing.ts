import type { Entitlement } from "./records";

export type BillingPlan = { productId: string; period: "monthly" | "yearly"; price: string };

/** What the app needs from a store. A failure rejects; only the buyer's own choice is "cancelled". */
export interface BillingService {
  /** True when no money is taken, which Paywall then says. */
  readonly isSandbox: boolean;
  getPlans(): Promise<BillingPlan[]>;
  purchase(productId: string): Promise<Entitlement | "cancelled">;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
