import { createHash } from "node:crypto";
import type { Receipt } from "@facewise/contract";
import { LRUCache } from "lru-cache";
import pTimeout from "p-timeout";
import {
  StoreUnavailableError,
  type FetchSubscription,
  type Subscription,
  type VerifyReceipt,
} from "./subscription";

const CACHE_TTL_MS = 5 * 60_000;
const MAX_CACHE_ENTRY_COUNT = 100_000;

interface ReceiptVerifierOptions {
  /** The receipts of a store that is left out are answered as an outage of that store. */
  readonly stores: Partial<Record<Receipt["store"], FetchSubscription>>;
  /** The limit for one whole verification, which can consist of several requests. */
  readonly timeoutMs: number;
  readonly getNow: () => Date;
}

function hashIdentifier(store: Receipt["store"], identifier: string): string {
  return createHash("sha256").update(`${store}:${identifier}`).digest("base64url");
}

/**
 * Creates a verifier that holds identifiers only as hashes. It caches an active answer for five
 * minutes or until the subscription expires, and never caches an inactive answer or an outage.
 * Concurrent verifications of one receipt share one store request.
 */
export function createReceiptVerifier(options: ReceiptVerifierOptions): VerifyReceipt {
  const { stores, timeoutMs, getNow } = options;

  async function fetchSubscription(receipt: Receipt): Promise<Subscription | undefined> {
    const fetchFromStore = stores[receipt.store];
    if (!fetchFromStore) throw new StoreUnavailableError(`${receipt.store} is not configured`);
    try {
      return await pTimeout(fetchFromStore(receipt.purchaseToken), { milliseconds: timeoutMs });
    } catch (cause) {
      throw new StoreUnavailableError(`The request to ${receipt.store} failed`, { cause });
    }
  }

  const cache = new LRUCache<string, Subscription, Receipt>({
    max: MAX_CACHE_ENTRY_COUNT,
    ttl: CACHE_TTL_MS,
    ttlResolution: 0,
    perf: { now: () => getNow().getTime() },
    async fetchMethod(_receiptHash, _staleValue, { context: receipt, options: entryOptions }) {
      const subscription = await fetchSubscription(receipt);
      if (!subscription) return undefined;
      const remainingMs = subscription.expiresAt.getTime() - getNow().getTime();
      if (remainingMs <= 0) return undefined;
      entryOptions.ttl = Math.min(CACHE_TTL_MS, remainingMs);
      return { ...subscription, key: hashIdentifier(receipt.store, subscription.key) };
    },
  });

  return (receipt) =>
    cache.fetch(hashIdentifier(receipt.store, receipt.purchaseToken), { context: receipt });
}
