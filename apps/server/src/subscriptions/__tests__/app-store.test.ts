import { APIError, Status } from "@apple/app-store-server-library";
import jsonwebtoken from "jsonwebtoken";
import { describe, expect, it } from "vitest";
import { createAppleSigner } from "../../../test/stores/apple-signer";
import {
  APPLICATION_ID,
  FUTURE,
  generateKeyPair,
  NOW,
  PAST,
  PRODUCT_ID,
  startMockServer,
} from "../../../test/stores/mock-server";
import { createAppStoreFetcher } from "../app-store";
import { createReceiptVerifier } from "../receipt-verifier";
import { StoreUnavailableError } from "../subscription";

const TRANSACTION_ID = "2000000000000001";
const signer = createAppleSigner();
const apiKey = generateKeyPair("ec");

function signTransaction(overrides = {}, transactionSigner = signer) {
  return transactionSigner.signPayload({
    originalTransactionId: TRANSACTION_ID,
    bundleId: APPLICATION_ID,
    productId: PRODUCT_ID,
    environment: "Production",
    expiresDate: FUTURE.getTime(),
    ...overrides,
  });
}

function createStatusResponse({ transaction = {}, renewal = {}, ...overrides } = {}) {
  const item = {
    originalTransactionId: TRANSACTION_ID,
    status: Status.ACTIVE,
    signedTransactionInfo: signTransaction(transaction),
    signedRenewalInfo: signer.signPayload({ environment: "Production", ...renewal }),
    ...overrides,
  };
  return { status: 200, body: { data: [{ lastTransactions: [item] }] } };
}

async function startAppStore(response, overrides = {}) {
  const { url, requests } = await startMockServer(() => response);
  const fetchSubscription = createAppStoreFetcher({
    bundleId: APPLICATION_ID,
    appAppleId: 1,
    issuerId: "issuer-id",
    keyId: "key-id",
    privateKey: apiKey.privateKey,
    rootCertificates: [signer.rootCertificate],
    productId: PRODUCT_ID,
    timeoutMs: 60_000,
    apiUrls: { Production: `${url}/production`, Sandbox: `${url}/sandbox` },
    enableOnlineChecks: false,
    ...overrides,
  });
  const verifyReceipt = createReceiptVerifier({
    stores: { apple: fetchSubscription },
    timeoutMs: 60_000,
    getNow: () => NOW,
  });
  const verifyToken = (purchaseToken = signTransaction()) =>
    verifyReceipt({ store: "apple", purchaseToken });
  return { requests, fetchSubscription, verifyToken };
}

describe("subscription states", () => {
  const createGracePeriod = (endsAt) => ({
    status: Status.BILLING_GRACE_PERIOD,
    transaction: { expiresDate: PAST.getTime() },
    renewal: { gracePeriodExpiresDate: endsAt.getTime() },
  });

  it.each([
    ["active", {}],
    ["cancelled but unexpired", { renewal: { autoRenewStatus: 0 } }],
    ["in its grace period", createGracePeriod(FUTURE)],
  ])("accepts a subscription that is %s", async (_name, state) => {
    const { verifyToken } = await startAppStore(createStatusResponse(state));

    expect(await verifyToken()).toMatchObject({ expiresAt: FUTURE });
  });

  it.each([
    ["in billing retry", { status: Status.BILLING_RETRY }],
    ["expired", { status: Status.EXPIRED }],
    ["revoked", { status: Status.REVOKED }],
    ["past its grace period", createGracePeriod(PAST)],
    ["active with a past expiresDate", { transaction: { expiresDate: PAST.getTime() } }],
    ["active with a revocationDate", { transaction: { revocationDate: PAST.getTime() } }],
    ["changed to another product", { transaction: { productId: "other.product" } }],
    ["missing from the response", { originalTransactionId: "2000000000000002" }],
  ])("refuses a subscription that is %s", async (_name, state) => {
    const { verifyToken } = await startAppStore(createStatusResponse(state));

    expect(await verifyToken()).toBeUndefined();
  });
});

describe("tokens", () => {
  it("treats a token from before a renewal as the same subscription", async () => {
    const { verifyToken } = await startAppStore(createStatusResponse());
    const { key } = await verifyToken();

    const subscription = await verifyToken(signTransaction({ expiresDate: PAST.getTime() }));

    expect(subscription.key).toBe(key);
  });

  it.each([
    ["Production", "/production"],
    ["Sandbox", "/sandbox"],
  ])("checks a %s token with that environment only", async (environment, expectedPrefix) => {
    const response = createStatusResponse({ transaction: { environment } });
    const { verifyToken, requests } = await startAppStore(response);

    expect(await verifyToken(signTransaction({ environment }))).toBeDefined();
    expect(requests.map(({ url }) => url)).toEqual([
      `${expectedPrefix}/inApps/v1/subscriptions/${TRANSACTION_ID}?`,
    ]);
  });

  it.each([
    ["is not a JWS", "test-receipt"],
    ["has an untrusted root", signTransaction({}, createAppleSigner())],
    ["has no signature", signTransaction().replace(/[^.]+$/, "")],
    ["is from Xcode", signTransaction({ environment: "Xcode" })],
    ["is from local testing", signTransaction({ environment: "LocalTesting" })],
    ["is for another app", signTransaction({ bundleId: "other.app" })],
    ["is for another product", signTransaction({ productId: "other.product" })],
  ])("refuses a token that %s, without an API request", async (_name, token) => {
    const { verifyToken, requests } = await startAppStore(createStatusResponse());

    expect(await verifyToken(token)).toBeUndefined();
    expect(requests).toEqual([]);
  });

  it.each([
    [400, 4000006],
    [404, 4040001],
    [404, 4040005],
    [404, 4040010],
  ])("refuses a token on status %i with error %i", async (status, errorCode) => {
    const { verifyToken } = await startAppStore({ status, body: { errorCode } });

    expect(await verifyToken()).toBeUndefined();
  });
});

describe("requests", () => {
  it("authenticates with the configured key", async () => {
    const { verifyToken, requests } = await startAppStore(createStatusResponse());

    await verifyToken();

    const bearerToken = requests[0].authorization.replace("Bearer ", "");
    expect(jsonwebtoken.verify(bearerToken, apiKey.publicKey)).toMatchObject({
      iss: "issuer-id",
      bid: APPLICATION_ID,
    });
  });

  it.each([
    [401, undefined],
    [429, APIError.RATE_LIMIT_EXCEEDED],
    [404, APIError.ACCOUNT_NOT_FOUND_RETRYABLE],
    [404, APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND_RETRYABLE],
    [500, APIError.GENERAL_INTERNAL_RETRYABLE],
    [503, undefined],
  ])("reports an outage on status %i with error %s", async (status, errorCode) => {
    const { verifyToken } = await startAppStore({ status, body: { errorCode } });

    await expect(verifyToken()).rejects.toThrow(StoreUnavailableError);
  });

  it("reports an outage if the response has an untrusted signature", async () => {
    const signedTransactionInfo = signTransaction({}, createAppleSigner());
    const { verifyToken } = await startAppStore(createStatusResponse({ signedTransactionInfo }));

    await expect(verifyToken()).rejects.toThrow(StoreUnavailableError);
  });

  it("reports an outage if the OCSP responder fails", async () => {
    const responder = await startMockServer(() => ({ status: 503 }));
    const ocspSigner = createAppleSigner(responder.url);
    const { verifyToken } = await startAppStore(createStatusResponse(), {
      rootCertificates: [ocspSigner.rootCertificate],
      enableOnlineChecks: true,
    });

    const verification = verifyToken(signTransaction({}, ocspSigner));

    await expect(verification).rejects.toThrow(StoreUnavailableError);
    expect(responder.requests).not.toEqual([]);
  });

  it("aborts a request after timeoutMs", async () => {
    const { fetchSubscription } = await startAppStore("no_response", { timeoutMs: 50 });

    await expect(fetchSubscription(signTransaction())).rejects.toThrow("network timeout");
  });
});
