import { LRUCache } from "lru-cache";

const WINDOW_MS = 24 * 3_600_000;
const MAX_SUBSCRIPTION_COUNT = 100_000;

export interface SubmissionLimiter {
  /** Counts one submission. Returns false, and counts nothing, if the limit is reached. */
  tryAcquire(subscriptionKey: string): boolean;
  /** Reverts `tryAcquire` for a submission that created no job. */
  release(subscriptionKey: string): void;
  getSecondsUntilReset(subscriptionKey: string): number;
}

/**
 * Limits the jobs of one subscription in this process, in a 24 h window that starts with the first.
 * This bounds what the per-install quota cannot: shared receipts, reinstalls, changes of the UTC
 * offset, and failed renders.
 */
export function createSubmissionLimiter(maxCount: number): SubmissionLimiter {
  const counts = new LRUCache<string, number>({
    max: MAX_SUBSCRIPTION_COUNT,
    ttl: WINDOW_MS,
    noUpdateTTL: true,
  });

  return {
    tryAcquire(subscriptionKey) {
      const count = counts.get(subscriptionKey) ?? 0;
      if (count >= maxCount) return false;
      counts.set(subscriptionKey, count + 1);
      return true;
    },

    release(subscriptionKey) {
      const count = counts.get(subscriptionKey);
      if (count) counts.set(subscriptionKey, count - 1);
    },

    getSecondsUntilReset: (subscriptionKey) =>
      Math.ceil(counts.getRemainingTTL(subscriptionKey) / 1000),
  };
}
