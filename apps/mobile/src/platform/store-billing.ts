import { Platform } from "react-native";
import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from "react-native-iap";
import type { Billing, PurchaseOutcome, SubscriptionStatus } from "../app/services/billing";
import { fetchWeeklyOffer } from "./store-offer";

const ANDROID_PACKAGE_NAME = "app.facewise";

interface StoreError {
  readonly code?: ErrorCode;
  readonly message: string;
}

/** The store reports the result of `requestPurchase` as an event, not as its return value. */
type StoreEvent = { readonly outcome: PurchaseOutcome } | { readonly error: StoreError };

/** Billing on StoreKit 2 and Google Play. It passes no identifier of the install to the store. */
export function createStoreBilling(productId: string): Billing {
  const purchaseListeners = new Set<() => void>();
  /** Keyed by transaction ID, so that concurrent callers finish a transaction once. */
  const finishOperations = new Map<string, Promise<unknown>>();
  let hasStoreListeners = false;
  let resolveStoreEvent: ((event: StoreEvent) => void) | undefined;
  let activePurchase: Promise<PurchaseOutcome> | undefined;

  async function connectToStore(): Promise<void> {
    if (!hasStoreListeners) {
      // StoreKit answers a subscriber's purchase with their existing transaction. The library
      // drops that event by default, and the purchase would never settle.
      purchaseUpdatedListener(handlePurchaseUpdate, { dedupeTransactionIOS: false });
      purchaseErrorListener((error) => resolveStoreEvent?.({ error }));
      hasStoreListeners = true;
    }
    // Google Play can disconnect without an event. While connected, this call returns at once.
    if (!(await initConnection())) {
      throw new Error("Store billing is unavailable on this device");
    }
  }

  function handlePurchaseUpdate(purchase: Purchase): void {
    if (purchase.productId !== productId) {
      return;
    }
    if (purchase.purchaseState !== "purchased") {
      resolveStoreEvent?.({ outcome: "pending" });
      return;
    }
    finishPurchase(purchase).catch((error: unknown) => {
      console.warn("finishTransaction failed; the next getStatus call retries it", error);
    });
    // StoreKit also replays the unfinished renewals of past weeks.
    if (!hasExpired(purchase)) {
      resolveStoreEvent?.({ outcome: "purchased" });
      purchaseListeners.forEach((listener) => listener());
    }
  }

  /** Google Play refunds an unfinished purchase after 3 days; StoreKit replays it at each launch. */
  async function finishPurchase(purchase: Purchase): Promise<void> {
    if ("isAcknowledgedAndroid" in purchase && purchase.isAcknowledgedAndroid) {
      return;
    }
    const operation =
      finishOperations.get(purchase.id) ?? finishTransaction({ purchase, isConsumable: false });
    finishOperations.set(purchase.id, operation);
    try {
      await operation;
    } catch (error) {
      finishOperations.delete(purchase.id);
      throw error;
    }
  }

  /** Returns the unexpired purchases of `productId`, including pending ones on Google Play. */
  async function listPurchases(): Promise<Purchase[]> {
    await connectToStore();
    const purchases = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: true });
    return purchases.filter((purchase) => purchase.productId === productId);
  }

  async function getStatus(): Promise<SubscriptionStatus> {
    const purchases = await listPurchases();
    const purchase = purchases.find(({ purchaseState }) => purchaseState === "purchased");
    if (!purchase?.purchaseToken) {
      return { isPro: false };
    }
    await finishPurchase(purchase);
    const store = Platform.OS === "ios" ? "apple" : "google";
    return { isPro: true, receipt: { store, purchaseToken: purchase.purchaseToken } };
  }

  async function runPurchaseFlow(): Promise<PurchaseOutcome> {
    await connectToStore();
    const { offerToken } = await fetchWeeklyOffer(productId);
    const storeEvent = new Promise<StoreEvent>((resolve) => {
      resolveStoreEvent = resolve;
    });
    await requestPurchase({
      type: "subs",
      request: offerToken
        ? { google: { skus: [productId], subscriptionOffers: [{ sku: productId, offerToken }] } }
        : { apple: { sku: productId } },
    });
    const event = await storeEvent;
    return "error" in event ? getErrorOutcome(event.error) : event.outcome;
  }

  /** Rejects when `error` is a failure. */
  async function getErrorOutcome(error: StoreError): Promise<PurchaseOutcome> {
    switch (error.code) {
      case ErrorCode.UserCancelled:
        return "cancelled";
      case ErrorCode.DeferredPayment:
      case ErrorCode.Pending:
        return "pending";
      case ErrorCode.AlreadyOwned:
      case ErrorCode.DuplicatePurchase:
        return resumeOwnedPurchase();
      default:
        throw new Error(`The purchase failed with code "${error.code}": ${error.message}`);
    }
  }

  async function resumeOwnedPurchase(): Promise<PurchaseOutcome> {
    const [purchase] = await listPurchases();
    if (!purchase) {
      throw new Error(`The store reports productId "${productId}" as owned but does not list it`);
    }
    handlePurchaseUpdate(purchase);
    return purchase.purchaseState === "purchased" ? "purchased" : "pending";
  }

  return {
    async getWeeklyPlan() {
      await connectToStore();
      const { displayPrice } = await fetchWeeklyOffer(productId);
      return { displayPrice };
    },
    purchase() {
      activePurchase ??= runPurchaseFlow().finally(() => {
        activePurchase = undefined;
      });
      return activePurchase;
    },
    async restore() {
      await connectToStore();
      await restorePurchases();
      return getStatus();
    },
    getStatus,
    async openSubscriptionManagement() {
      await connectToStore();
      await deepLinkToSubscriptions({
        skuAndroid: productId,
        packageNameAndroid: ANDROID_PACKAGE_NAME,
      });
    },
    addPurchaseListener(listener) {
      purchaseListeners.add(listener);
      return () => purchaseListeners.delete(listener);
    },
  };
}

function hasExpired(purchase: Purchase): boolean {
  const expiresAt = "expirationDateIOS" in purchase ? purchase.expirationDateIOS : undefined;
  return typeof expiresAt === "number" && expiresAt <= Date.now();
}
