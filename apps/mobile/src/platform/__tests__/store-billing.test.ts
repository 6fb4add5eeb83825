import { Platform } from "react-native";
import * as iap from "react-native-iap";
import { createStoreBilling } from "../store-billing";

jest.mock("react-native-iap", () => ({
  ErrorCode: {
    AlreadyOwned: "already-owned",
    DeferredPayment: "deferred-payment",
    DuplicatePurchase: "duplicate-purchase",
    Pending: "pending",
    UserCancelled: "user-cancelled",
  },
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const PRODUCT_ID = "pro.weekly";
const PURCHASE = { id: "1", productId: PRODUCT_ID, purchaseState: "purchased", purchaseToken: "t" };
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: "pending" };

let billing;
let purchaseListener;

function emitUpdate(purchase) {
  iap.purchaseUpdatedListener.mock.calls.forEach(([listener]) => listener(purchase));
}

function mockPurchaseError(code) {
  iap.requestPurchase.mockImplementation(async () => {
    iap.purchaseErrorListener.mock.lastCall[0]({ code, message: "Store message" });
  });
}

function createPlayOffer(offerTokenAndroid, billingPeriod, prices) {
  const pricingPhaseList = prices.map((formattedPrice) => ({ billingPeriod, formattedPrice }));
  return { offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList } };
}

function mockGooglePlay() {
  jest.replaceProperty(Platform, "OS", "android");
  const subscriptionOffers = [
    createPlayOffer("trial", "P1W", ["Free", "€3.49"]),
    createPlayOffer("monthly", "P1M", ["€9.99"]),
    createPlayOffer("weekly", "P1W", ["€3.49"]),
  ];
  iap.fetchProducts.mockResolvedValue([
    { id: PRODUCT_ID, platform: "android", displayPrice: "Free", subscriptionOffers },
  ]);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, "OS", "ios");
  iap.initConnection.mockResolvedValue(true);
  iap.finishTransaction.mockResolvedValue();
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.fetchProducts.mockResolvedValue([{ id: PRODUCT_ID, platform: "ios", displayPrice: "$3.99" }]);
  billing = createStoreBilling(PRODUCT_ID);
  purchaseListener = jest.fn();
  billing.addPurchaseListener(purchaseListener);
});

describe("connection", () => {
  it("does not start before the first asynchronous call", () => {
    expect(iap.initConnection).not.toHaveBeenCalled();
    expect(iap.purchaseUpdatedListener).not.toHaveBeenCalled();
  });

  it("is retried after a failure, with one store listener", async () => {
    iap.initConnection.mockResolvedValueOnce(false);
    await expect(billing.getStatus()).rejects.toThrow("unavailable");

    expect(await billing.getStatus()).toEqual({ isPro: false });
    expect(iap.purchaseUpdatedListener).toHaveBeenCalledTimes(1);
  });
});

describe("getWeeklyPlan", () => {
  it("returns the App Store price", async () => {
    expect(await billing.getWeeklyPlan()).toEqual({ displayPrice: "$3.99" });
  });

  it("returns the price of the weekly base plan on Google Play", async () => {
    mockGooglePlay();

    expect(await billing.getWeeklyPlan()).toEqual({ displayPrice: "€3.49" });
  });

  it("rejects when the store lacks the product", async () => {
    iap.fetchProducts.mockResolvedValue([]);

    await expect(billing.getWeeklyPlan()).rejects.toThrow(PRODUCT_ID);
  });
});

describe("purchase", () => {
  beforeEach(() => iap.requestPurchase.mockImplementation(async () => emitUpdate(PURCHASE)));

  it("sends only the product ID to the App Store", async () => {
    await billing.purchase();

    expect(iap.requestPurchase.mock.lastCall[0].request).toEqual({ apple: { sku: PRODUCT_ID } });
  });

  it("sends only the product ID and the base plan to Google Play", async () => {
    mockGooglePlay();

    await billing.purchase();

    expect(iap.requestPurchase.mock.lastCall[0].request.google).toEqual({
      skus: [PRODUCT_ID],
      subscriptionOffers: [{ sku: PRODUCT_ID, offerToken: "weekly" }],
    });
  });

  it("waits for an update that follows the resolved request", async () => {
    iap.requestPurchase.mockImplementation(async () => setTimeout(() => emitUpdate(PURCHASE)));

    expect(await billing.purchase()).toBe("purchased");
  });

  it("makes one request for concurrent calls", async () => {
    await Promise.all([billing.purchase(), billing.purchase()]);

    expect(iap.requestPurchase).toHaveBeenCalledTimes(1);
  });

  it("neither finishes nor announces a pending purchase", async () => {
    iap.requestPurchase.mockImplementation(async () => emitUpdate(PENDING_PURCHASE));

    expect(await billing.purchase()).toBe("pending");
    expect(iap.finishTransaction).not.toHaveBeenCalled();
    expect(purchaseListener).not.toHaveBeenCalled();
  });

  it.each([
    ["user-cancelled", "cancelled", []],
    ["deferred-payment", "pending", []],
    ["already-owned", "purchased", [PURCHASE]],
    ["already-owned", "pending", [PENDING_PURCHASE]],
  ])("maps the error %s to %s", async (code, expectedOutcome, ownedPurchases) => {
    mockPurchaseError(code);
    iap.getAvailablePurchases.mockResolvedValue(ownedPurchases);

    expect(await billing.purchase()).toBe(expectedOutcome);
  });

  it.each(["network-error", "already-owned"])("rejects on %s with no purchase", async (code) => {
    mockPurchaseError(code);

    await expect(billing.purchase()).rejects.toThrow();
  });
});

describe("store updates", () => {
  beforeEach(() => billing.getStatus());

  it("finishes and announces a purchase that completes later", () => {
    emitUpdate(PURCHASE);

    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
    expect(purchaseListener).toHaveBeenCalledTimes(1);
  });

  it("finishes an expired renewal without announcing it", () => {
    emitUpdate({ ...PURCHASE, expirationDateIOS: Date.now() - 1 });

    expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
    expect(purchaseListener).not.toHaveBeenCalled();
  });
});

describe("getStatus", () => {
  beforeEach(() => iap.getAvailablePurchases.mockResolvedValue([PURCHASE]));

  it.each([
    ["ios", "apple"],
    ["android", "google"],
  ])("returns the receipt on %s with store %s", async (platform, store) => {
    jest.replaceProperty(Platform, "OS", platform);

    expect((await billing.getStatus()).receipt).toEqual({ store, purchaseToken: "t" });
  });

  it("ignores pending purchases and other products", async () => {
    const otherPurchase = { ...PURCHASE, productId: "other" };
    iap.getAvailablePurchases.mockResolvedValue([PENDING_PURCHASE, otherPurchase]);

    expect(await billing.getStatus()).toEqual({ isPro: false });
  });

  it("finishes a transaction of an earlier launch once", async () => {
    await Promise.all([billing.getStatus(), billing.getStatus()]);

    expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
  });

  it("does not finish an acknowledged purchase", async () => {
    iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledgedAndroid: true }]);

    await billing.getStatus();

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  it("retries a failed finishTransaction call", async () => {
    iap.finishTransaction.mockRejectedValueOnce(new Error("Service unavailable"));
    await expect(billing.getStatus()).rejects.toThrow("Service unavailable");

    await billing.getStatus();

    expect(iap.finishTransaction).toHaveBeenCalledTimes(2);
  });
});

it("restore returns the status after the store has synchronized", async () => {
  iap.restorePurchases.mockImplementation(async () => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  });

  expect((await billing.restore()).isPro).toBe(true);
});
