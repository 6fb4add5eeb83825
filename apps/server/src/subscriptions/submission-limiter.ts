import { LRUCache } from "lru-cache";

const WINDOW_MS = 24 * 3_600_000;
const MAX_SUBSCRIPTION_COUNT = 100_000;

interface SubmissionLimiter {
  /** Counts one job. Returns false, and counts nothing, if the limit is reached. */
  tryCountJob(subscriptionKey: string): boolean;
  getSecondsUntilReset(subscriptionKey: string): number;
}

/**
 * Limits the jobs of one subscription in this process, in a 24 h window that starts with the first.
 * This bounds what the per-install quota cannot: shared receipts, reinstalls, changes of the UTC
 * offset, and failed renders.
 */
export function createSubmissionLimiter(maxJobCount: number): SubmissionLimiter {
  const jobCounts = new LRUCache<string, number>({
    max: MAX_SUBSCRIPTION_COUNT,
    ttl: WINDOW_MS,
    noUpdateTTL: true,
  });

  return {
    tryCountJob(subscriptionKey) {
      const jobCount = jobCounts.get(subscriptionKey) ?? 0;
      if (jobCount >= maxJobCount) return false;
      jobCounts.set(subscriptionKey, jobCount + 1);
      return true;
    },

    getSecondsUntilReset: (subscriptionKey) =>
      Math.ceil(jobCounts.getRemainingTTL(subscriptionKey) / 1000),
  };
}
