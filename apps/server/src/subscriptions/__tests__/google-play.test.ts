import { describe, expect, it } from "vitest";
import {
  APPLICATION_ID,
  FUTURE,
  generateKeyPair,
  NOW,
  PAST,
  PRODUCT_ID,
  startMockServer,
} from "../../../test/stores/mock-server";
import { createLogger } from "../../logger";
import { createGooglePlayFetcher } from "../google-play";
import { createReceiptVerifier } from "../receipt-verifier";
import { StoreUnavailableError } from "../subscription";

const PURCHASE_TOKEN = "secret-purchase-token";
const OAUTH_RESPONSE = { status: 200, body: { access_token: "access-token", expires_in: 3600 } };
const { privateKey } = generateKeyPair("rsa");

function createPurchaseResponse(state, lineItem = {}, overrides = {}) {
  const lineItems = [{ productId: PRODUCT_ID, expiryTime: FUTURE, ...lineItem }];
  return {
    status: 200,
    body: { subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems, ...overrides },
  };
}

async function startGooglePlay(apiResponse, oauthResponse = OAUTH_RESPONSE, timeoutMs = 60_000) {
  const { url, requests } = await startMockServer((request) =>
    request.url.startsWith("/androidpublisher/") ? apiResponse : oauthResponse,
  );
  const fetchSubscription = createGooglePlayFetcher({
    packageName: APPLICATION_ID,
    clientEmail: "server@facewise.test",
    privateKey,
    productId: PRODUCT_ID,
    timeoutMs,
    apiUrl: url,
    // The library hard-codes the OAuth URL, so every request is redirected to the mock.
    fetch: (requestUrl, init) => fetch(url + new URL(requestUrl).pathname, init),
  });
  const verifyReceipt = createReceiptVerifier({
    stores: { google: fetchSubscription },
    timeoutMs: 60_000,
    getNow: () => NOW,
  });
  const verifyToken = (purchaseToken = PURCHASE_TOKEN) =>
    verifyReceipt({ store: "google", purchaseToken });
  return { requests, fetchSubscription, verifyToken };
}

describe("subscription states", () => {
  it.each(["ACTIVE", "CANCELED", "IN_GRACE_PERIOD"])("accepts unexpired %s", async (state) => {
    const { verifyToken } = await startGooglePlay(createPurchaseResponse(state));

    expect(await verifyToken()).toMatchObject({ expiresAt: FUTURE });
  });

  it("accepts a licence tester's purchase", async () => {
    const response = createPurchaseResponse("ACTIVE", {}, { testPurchase: {} });
    const { verifyToken } = await startGooglePlay(response);

    expect(await verifyToken()).toBeDefined();
  });

  it.each(["ON_HOLD", "PAUSED", "PENDING", "PENDING_PURCHASE_CANCELED", "EXPIRED", "UNSPECIFIED"])(
    "refuses %s",
    async (state) => {
      const { verifyToken } = await startGooglePlay(createPurchaseResponse(state));

      expect(await verifyToken()).toBeUndefined();
    },
  );

  it.each([
    ["a past expiryTime", { expiryTime: PAST }],
    ["no expiryTime", { expiryTime: undefined }],
    ["another product", { productId: "other.product" }],
  ])("refuses a line item with %s", async (_name, lineItem) => {
    const { verifyToken } = await startGooglePlay(createPurchaseResponse("CANCELED", lineItem));

    expect(await verifyToken()).toBeUndefined();
  });

  it.each([400, 404, 410])("refuses a token on status %i", async (status) => {
    const { verifyToken } = await startGooglePlay({ status });

    expect(await verifyToken()).toBeUndefined();
  });
});

describe("requests", () => {
  it("sends the token as one path segment, with the OAuth access token", async () => {
    const { verifyToken, requests } = await startGooglePlay(createPurchaseResponse("ACTIVE"));

    await verifyToken("a/b?c");

    expect(requests.at(-1)).toEqual({
      url: `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/subscriptionsv2/tokens/a%2Fb%3Fc`,
      authorization: "Bearer access-token",
    });
  });

  it.each([401, 403, 429, 500, 503])("reports an outage on status %i", async (status) => {
    const { verifyToken } = await startGooglePlay({ status });

    await expect(verifyToken()).rejects.toThrow(StoreUnavailableError);
  });

  it("does not retry a failed API request", async () => {
    const { verifyToken, requests } = await startGooglePlay({ status: 503 });

    await expect(verifyToken()).rejects.toThrow();

    expect(requests.filter(({ url }) => url.endsWith(PURCHASE_TOKEN))).toHaveLength(1);
  });

  it("reports an outage if the OAuth endpoint refuses the credentials with 400", async () => {
    const oauthResponse = { status: 400, body: { error: "invalid_grant" } };
    const { verifyToken } = await startGooglePlay(createPurchaseResponse("ACTIVE"), oauthResponse);

    await expect(verifyToken()).rejects.toThrow(StoreUnavailableError);
  });

  it.each([
    ["API", OAUTH_RESPONSE],
    ["OAuth", "no_response"],
  ])("aborts the %s request after timeoutMs", async (_name, oauthResponse) => {
    const { fetchSubscription } = await startGooglePlay("no_response", oauthResponse, 200);

    await expect(fetchSubscription(PURCHASE_TOKEN)).rejects.toThrow(/abort|timeout/);
  });

  it("logs the status of an outage without the token", async () => {
    const body = { error: { code: 503, message: `Cannot read ${PURCHASE_TOKEN}` } };
    const { verifyToken } = await startGooglePlay({ status: 503, body });
    const logLines = [];
    const logger = createLogger("info", { write: (line) => logLines.push(line) });

    await verifyToken().catch((error) => logger.error({ err: error }, "request failed"));

    expect(JSON.parse(logLines[0]).err.cause.status).toBe(503);
    expect(logLines[0]).not.toContain(PURCHASE_TOKEN);
  });
});
