import { fetchProducts } from "react-native-iap";

const WEEKLY_BILLING_PERIOD = "P1W";

interface WeeklyOffer {
  readonly displayPrice: string;
  /** Identifies the base plan on Google Play. The App Store has no such token. */
  readonly offerToken?: string;
}

/** Requires a store connection. Rejects when the store does not sell `productId` weekly. */
export async function fetchWeeklyOffer(productId: string): Promise<WeeklyOffer> {
  const products = await fetchProducts({ skus: [productId], type: "subs" });
  const product = products?.find(({ id }) => id === productId);
  if (!product) {
    throw new Error(`The store has no subscription with productId "${productId}"`);
  }
  if (product.platform === "ios") {
    return { displayPrice: product.displayPrice };
  }

  // Google Play also lists trials and discounts, which have more than one pricing phase. The
  // paywall states one recurring price, so the app sells the base plan.
  for (const offer of product.subscriptionOffers ?? []) {
    const [phase, ...laterPhases] = offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
    const isWeeklyBasePlan =
      phase?.billingPeriod === WEEKLY_BILLING_PERIOD && laterPhases.length === 0;
    if (isWeeklyBasePlan && offer.offerTokenAndroid) {
      return { displayPrice: phase.formattedPrice, offerToken: offer.offerTokenAndroid };
    }
  }
  throw new Error(`productId "${productId}" has no weekly base plan on Google Play`);
}
