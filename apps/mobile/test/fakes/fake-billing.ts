import type { Billing, PurchaseOutcome, SubscriptionStatus } from "../../src/app/services/billing";

export const SANDBOX_RECEIPT = { store: "apple", purchaseToken: "sandbox-receipt" } as const;

export class FakeBilling implements Billing {
  /** The state of the store account, which outlives the app. */
  isPro = false;
  private readonly listeners = new Set<() => void>();

  getWeeklyPlan = jest.fn(async () => ({ displayPrice: "£2.99" }));

  purchase = jest.fn(async (): Promise<PurchaseOutcome> => {
    this.completePurchase();
    return "purchased";
  });

  restore = jest.fn(async () => this.createStatus());

  getStatus = jest.fn(async () => this.createStatus());

  openSubscriptionManagement = jest.fn(async () => undefined);

  addPurchaseListener(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  completePurchase() {
    this.isPro = true;
    this.listeners.forEach((listener) => listener());
  }

  /** Returns the number of calls that connect to the store. */
  countStoreCalls() {
    return Object.values(this)
      .filter(jest.isMockFunction)
      .flatMap((method) => method.mock.calls).length;
  }

  private createStatus(): SubscriptionStatus {
    return this.isPro ? { isPro: true, receipt: SANDBOX_RECEIPT } : { isPro: false };
  }
}
