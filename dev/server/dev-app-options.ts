import { isDeepStrictEqual } from "node:util";
import type { AppOptions } from "../../apps/server/src/http/app-options";
import { TEST_RECEIPT } from "./test-receipt";

const TEST_SUBSCRIPTION = { key: "test-subscription", expiresAt: new Date("9999-01-01") };

/** Accepts the test receipt and lifts the rate limits. */
export const DEV_APP_OPTIONS: Omit<AppOptions, "store" | "logger"> = {
  verifyReceipt: (receipt) =>
    Promise.resolve(isDeepStrictEqual(receipt, TEST_RECEIPT) ? TEST_SUBSCRIPTION : undefined),
  rateLimits: {
    addressRequestsPerMinute: Number.MAX_SAFE_INTEGER,
    subscriptionJobsPerDay: Number.MAX_SAFE_INTEGER,
  },
  getNow: () => new Date(),
};
