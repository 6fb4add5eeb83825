import type { Receipt } from "@facewise/contract";

export interface WeeklyPlan {
  /** Formatted by the store in the user's currency, for example "$3.99". */
  readonly displayPrice: string;
}

export type SubscriptionStatus =
  { readonly isPro: true; readonly receipt: Receipt } | { readonly isPro: false };

/** `pending`: the store waits for a payment or a parent's approval. */
export type PurchaseOutcome = "purchased" | "pending" | "cancelled";

/**
 * The store's subscription billing. The first asynchronous call connects to the store. Every
 * asynchronous method rejects when the store fails.
 */
export interface Billing {
  getWeeklyPlan(): Promise<WeeklyPlan>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<SubscriptionStatus>;
  /** Returns the current receipt, and finishes each purchased transaction that is unfinished. */
  getStatus(): Promise<SubscriptionStatus>;
  openSubscriptionManagement(): Promise<void>;
  /**
   * Calls `listener` when a purchase completes, including one that was pending. Does not connect
   * to the store. Returns the function that removes `listener`.
   */
  addPurchaseListener(listener: () => void): () => void;
}
