import { expect, it, vi } from "vitest";
import { FUTURE, NOW } from "../../../test/stores/mock-server";
import { createReceiptVerifier } from "../receipt-verifier";
import { StoreUnavailableError } from "../subscription";

const RECEIPT = { store: "google", purchaseToken: "purchase-token" };

function createVerifier({ expiresAt = FUTURE, timeoutMs = 60_000 } = {}) {
  let now = NOW;
  const fetchSubscription = vi.fn(async (key) => ({ key, expiresAt }));
  return {
    fetchSubscription,
    verifyReceipt: createReceiptVerifier({
      stores: { google: fetchSubscription },
      timeoutMs,
      getNow: () => now,
    }),
    advanceSeconds: (seconds) => (now = new Date(now.getTime() + seconds * 1000)),
  };
}

it.each([
  [299, 1],
  [301, 2],
])("after %i s has asked the store %i times", async (seconds, expectedCallCount) => {
  const { verifyReceipt, fetchSubscription, advanceSeconds } = createVerifier();
  await verifyReceipt(RECEIPT);

  advanceSeconds(seconds);
  await verifyReceipt(RECEIPT);

  expect(fetchSubscription).toHaveBeenCalledTimes(expectedCallCount);
});

it("does not answer from the cache after the subscription expires", async () => {
  const expiresAt = new Date(NOW.getTime() + 10_000);
  const { verifyReceipt, advanceSeconds } = createVerifier({ expiresAt });
  expect(await verifyReceipt(RECEIPT)).toBeDefined();

  advanceSeconds(11);

  expect(await verifyReceipt(RECEIPT)).toBeUndefined();
});

it("keeps refusing a subscription that was revoked after it was cached", async () => {
  const { verifyReceipt, fetchSubscription, advanceSeconds } = createVerifier();
  await verifyReceipt(RECEIPT);
  fetchSubscription.mockResolvedValue(undefined);

  advanceSeconds(301);

  expect(await verifyReceipt(RECEIPT)).toBeUndefined();
  expect(await verifyReceipt(RECEIPT)).toBeUndefined();
});

it("does not cache an inactive answer", async () => {
  const { verifyReceipt, fetchSubscription } = createVerifier();
  fetchSubscription.mockResolvedValueOnce(undefined);

  expect(await verifyReceipt(RECEIPT)).toBeUndefined();
  expect(await verifyReceipt(RECEIPT)).toBeDefined();
});

it("does not cache an outage", async () => {
  const { verifyReceipt, fetchSubscription } = createVerifier();
  fetchSubscription.mockRejectedValueOnce(new Error("Connection reset"));

  await expect(verifyReceipt(RECEIPT)).rejects.toThrow(StoreUnavailableError);
  expect(await verifyReceipt(RECEIPT)).toBeDefined();
});

it("shares one store request between concurrent verifications", async () => {
  const { verifyReceipt, fetchSubscription } = createVerifier();

  await Promise.all([verifyReceipt(RECEIPT), verifyReceipt(RECEIPT)]);

  expect(fetchSubscription).toHaveBeenCalledOnce();
});

it("verifies each token separately", async () => {
  const { verifyReceipt, fetchSubscription } = createVerifier();
  await verifyReceipt(RECEIPT);
  fetchSubscription.mockResolvedValue(undefined);

  expect(await verifyReceipt({ ...RECEIPT, purchaseToken: "other-token" })).toBeUndefined();
});

it("hashes the subscription key", async () => {
  const subscription = await createVerifier().verifyReceipt(RECEIPT);

  expect(subscription.key).toMatch(/^[\w-]{43}$/);
});

it("reports an outage after timeoutMs", async () => {
  const { verifyReceipt, fetchSubscription } = createVerifier({ timeoutMs: 10 });
  fetchSubscription.mockReturnValue(new Promise(() => {}));

  await expect(verifyReceipt(RECEIPT)).rejects.toThrow(StoreUnavailableError);
});

it("reports an outage for a store that is not configured", async () => {
  const verification = createVerifier().verifyReceipt({ ...RECEIPT, store: "apple" });

  await expect(verification).rejects.toThrow(StoreUnavailableError);
});
