import type { BillingService } from "@/lib/rules/billing";
import { hasPremium } from "@/lib/rules/premium-access";
import { SINGLE_ROW, type Entitlement } from "@/lib/rules/records";
import { logFailure } from "@/lib/services/log";
import { sandboxBilling } from "@/lib/services/sandbox-billing";
import { useClock } from "./clock";
import { useNetwork } from "./network";
import { commit, useRecords } from "./records";

/** The one line to change when store billing is connected. */
export const billing: BillingService = sandboxBilling;

export type BillingOutcome = "unlocked" | "cancelled" | "nothing" | "offline" | "failed";

export function usePremium(): boolean {
  const entitlement = useRecords((records) => records.entitlement.get(SINGLE_ROW));
  return useClock(({ now }) => hasPremium(entitlement, now));
}

/** Whether a subscription has ended, and if so whether the learner has been told. */
export function useLapse(): "untold" | "told" | undefined {
  const entitlement = useRecords((records) => records.entitlement.get(SINGLE_ROW));
  if (usePremium() || !entitlement?.productId) return undefined;
  return entitlement.lapseTold ? "told" : "untold";
}

export function noteLapseTold(): void {
  commit(({ entitlement }) =>
    [...entitlement].map(([key, row]) => ({ table: "entitlement", key, row: { ...row, lapseTold: true } })),
  );
}

async function askStore(question: () => Promise<Entitlement | "cancelled">): Promise<BillingOutcome> {
  if (!useNetwork.getState().online) return "offline";
  try {
    const entitlement = await question();
    if (entitlement === "cancelled") return entitlement;
    commit((records) => {
      const lapseTold = !entitlement.premium && records.entitlement.get(SINGLE_ROW)?.lapseTold;
      return [{ table: "entitlement", key: SINGLE_ROW, row: { ...entitlement, lapseTold } }];
    });
    return entitlement.premium ? "unlocked" : "nothing";
  } catch (error) {
    logFailure(error);
    return "failed";
  }
}

export function buyPremium(productId: string): Promise<BillingOutcome> {
  return askStore(() => billing.purchase(productId));
}

export function restorePremium(): Promise<BillingOutcome> {
  return askStore(() => billing.restore());
}

/** Picks up a renewal or a lapse. Someone who has not bought on this install uses Restore. */
export async function recheckPremium(): Promise<void> {
  const hasBought = (): boolean => useRecords.getState().entitlement.has(SINGLE_ROW);
  // An answer that arrives after a reset is dropped, or the next launch would skip onboarding.
  if (hasBought())
    await askStore(() => billing.getEntitlement().then((found) => (hasBought() ? found : "cancelled")));
}
