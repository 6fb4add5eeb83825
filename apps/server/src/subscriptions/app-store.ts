import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type LastTransactionsItem,
} from "@apple/app-store-server-library";
import fetch from "node-fetch";
import type { FetchSubscription } from "./subscription";

/**
 * App Review and TestFlight use Sandbox against the production server. The list never comes from a
 * token, because the verifiers for Xcode and LocalTesting skip the signature check.
 */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX] as const;

type SignedEnvironment = (typeof ENVIRONMENTS)[number];

export const APP_STORE_API_URLS: Record<SignedEnvironment, string> = {
  [Environment.PRODUCTION]: "https://api.storekit.apple.com",
  [Environment.SANDBOX]: "https://api.storekit-sandbox.apple.com",
};

const INVALID_TOKEN_ERRORS = new Set<number | null>([
  APIError.INVALID_TRANSACTION_ID,
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
]);

export interface AppStoreCredentials {
  readonly bundleId: string;
  readonly appAppleId: number;
  readonly issuerId: string;
  readonly keyId: string;
  /** The In-App Purchase key, as PEM. */
  readonly privateKey: string;
  readonly rootCertificates: Buffer[];
}

interface AppStoreOptions extends AppStoreCredentials {
  readonly productId: string;
  readonly timeoutMs: number;
  readonly apiUrls: Record<SignedEnvironment, string>;
  /** Checks certificate revocation with OCSP, and certificate dates against the current time. */
  readonly enableOnlineChecks: boolean;
}

/** Apple's client with a request timeout, which it lacks. */
class AppStoreClient extends AppStoreServerAPIClient {
  readonly #apiUrl: string;
  readonly #timeoutMs: number;

  constructor(options: AppStoreOptions, environment: SignedEnvironment) {
    super(options.privateKey, options.keyId, options.issuerId, options.bundleId, environment);
    this.#apiUrl = options.apiUrls[environment];
    this.#timeoutMs = options.timeoutMs;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ) {
    const url = `${this.#apiUrl}${path}?${query.toString()}`;
    return fetch(url, { method, body, headers, timeout: this.#timeoutMs });
  }
}

interface Endpoint {
  readonly environment: SignedEnvironment;
  readonly verifier: SignedDataVerifier;
  readonly client: AppStoreClient;
}

function createEndpoint(options: AppStoreOptions, environment: SignedEnvironment): Endpoint {
  return {
    environment,
    verifier: new SignedDataVerifier(
      options.rootCertificates,
      options.enableOnlineChecks,
      environment,
      options.bundleId,
      options.appAppleId,
    ),
    client: new AppStoreClient(options, environment),
  };
}

/** Returns the transaction in `jws` and the endpoint that verifies it, or undefined if none does. */
async function verifyPurchase(endpoints: readonly Endpoint[], jws: string) {
  for (const endpoint of endpoints) {
    try {
      return { endpoint, transaction: await endpoint.verifier.verifyAndDecodeTransaction(jws) };
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw error;
      if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) return undefined;
    }
  }
  return undefined;
}

async function fetchStatus(
  client: AppStoreClient,
  originalTransactionId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalTransactionId);
    return groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId);
  } catch (error) {
    if (error instanceof APIException && INVALID_TOKEN_ERRORS.has(error.apiError)) return undefined;
    throw error;
  }
}

/** Returns the epoch time in ms until which `item` grants `productId`, if it grants it at all. */
async function getExpiryTime(
  verifier: SignedDataVerifier,
  item: LastTransactionsItem,
  productId: string,
): Promise<number | undefined> {
  const { status, signedTransactionInfo = "", signedRenewalInfo = "" } = item;
  if (status !== Status.ACTIVE && status !== Status.BILLING_GRACE_PERIOD) return undefined;

  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  if (transaction.productId !== productId || transaction.revocationDate) return undefined;
  if (status === Status.ACTIVE) return transaction.expiresDate;

  const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  return renewal.gracePeriodExpiresDate;
}

/**
 * Checks a StoreKit 2 transaction JWS. The JWS only identifies the subscription: it can predate a
 * renewal or a refund, so the state always comes from the App Store Server API.
 */
export function createAppStoreFetcher(options: AppStoreOptions): FetchSubscription {
  const endpoints = ENVIRONMENTS.map((environment) => createEndpoint(options, environment));

  return async (jws) => {
    const purchase = await verifyPurchase(endpoints, jws);
    if (!purchase) return undefined;
    const { productId, originalTransactionId } = purchase.transaction;
    if (productId !== options.productId || !originalTransactionId) return undefined;

    const { environment, verifier, client } = purchase.endpoint;
    const item = await fetchStatus(client, originalTransactionId);
    const expiryTime = item && (await getExpiryTime(verifier, item, productId));
    if (!expiryTime) return undefined;
    return { key: `${environment}:${originalTransactionId}`, expiresAt: new Date(expiryTime) };
  };
}
