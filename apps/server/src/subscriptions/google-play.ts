import { androidpublisher, auth, type androidpublisher_v3 } from "@googleapis/androidpublisher";
import * as z from "zod";
import type { FetchSubscription } from "./subscription";

export const GOOGLE_PLAY_API_URL = "https://androidpublisher.googleapis.com";

/** A cancelled subscription grants Pro until its `expiryTime`. */
const ENTITLED_STATES = new Set([
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_CANCELED",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
]);

const INVALID_TOKEN_STATUSES = new Set([400, 404, 410]);

export interface GooglePlayCredentials {
  readonly packageName: string;
  readonly clientEmail: string;
  /** The service account's key, as PEM. */
  readonly privateKey: string;
}

interface GooglePlayOptions extends GooglePlayCredentials {
  readonly productId: string;
  readonly timeoutMs: number;
  readonly apiUrl: string;
  /** Sends both the OAuth request and the API request. */
  readonly fetch: typeof fetch;
}

/** Returns the time until which `purchase` grants `productId`, if it grants it at all. */
function getExpiryDate(
  purchase: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
  productId: string,
): Date | undefined {
  if (!ENTITLED_STATES.has(purchase.subscriptionState ?? "")) return undefined;
  const expiryTime = purchase.lineItems?.find((item) => item.productId === productId)?.expiryTime;
  return expiryTime ? z.coerce.date().parse(expiryTime) : undefined;
}

/** Checks a Play Billing purchase token with the Google Play Developer API. */
export function createGooglePlayFetcher(options: GooglePlayOptions): FetchSubscription {
  const { packageName, timeoutMs } = options;
  const client = androidpublisher({
    version: "v3",
    rootUrl: options.apiUrl,
    auth: new auth.JWT({
      email: options.clientEmail,
      key: options.privateKey,
      scopes: ["https://www.googleapis.com/auth/androidpublisher"],
      // The timeout of an API call does not cover its OAuth request.
      transporterOptions: { timeout: timeoutMs, fetchImplementation: options.fetch },
    }),
  });

  return async (token) => {
    const response = await client.purchases.subscriptionsv2.get(
      { packageName, token },
      {
        timeout: timeoutMs,
        retry: false,
        // Applies to this call only: the same statuses from the OAuth endpoint still reject.
        validateStatus: (status) => status === 200 || INVALID_TOKEN_STATUSES.has(status),
      },
    );
    if (INVALID_TOKEN_STATUSES.has(response.status)) return undefined;
    const expiresAt = getExpiryDate(response.data, options.productId);
    return expiresAt && { key: token, expiresAt };
  };
}
