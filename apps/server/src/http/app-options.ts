import type { Logger } from "pino";
import type { PreviewContext } from "../previews/preview-store";
import type { VerifyReceipt } from "../subscriptions/subscription";

export interface AppOptions extends PreviewContext {
  readonly verifyReceipt: VerifyReceipt;
  readonly logger: Logger;
  /** Counted in the memory of one process. */
  readonly rateLimits: {
    readonly addressRequestsPerMinute: number;
    readonly subscriptionJobsPerDay: number;
  };
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  readonly trustedProxies?: string;
}
