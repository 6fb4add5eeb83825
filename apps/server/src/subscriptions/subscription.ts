import type { Receipt } from "@facewise/contract";

/** A subscription that grants Pro. */
export interface Subscription {
  /** Identifies the subscription across renewals. Never stored or logged. */
  readonly key: string;
  /** The end of the paid period, or of the grace period. */
  readonly expiresAt: Date;
}

/**
 * Asks one store about `purchaseToken`. Resolves to undefined if the token is invalid or its state
 * grants nothing, and rejects if the store gives no answer. The caller checks `expiresAt`.
 */
export type FetchSubscription = (purchaseToken: string) => Promise<Subscription | undefined>;

/** Resolves to the active subscription of `receipt`, if any. Rejects with `StoreUnavailableError`. */
export type VerifyReceipt = (receipt: Receipt) => Promise<Subscription | undefined>;

/** The App Store or Google Play gave no usable answer, so the subscription's state is unknown. */
export class StoreUnavailableError extends Error {
  override readonly name = "StoreUnavailableError";
}
