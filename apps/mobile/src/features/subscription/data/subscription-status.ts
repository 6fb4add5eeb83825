import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { isFuture } from "date-fns/isFuture";
import { isWithinInterval } from "date-fns/isWithinInterval";
import type { AppServices } from "../../../app/services-context";
import type { PurchaseOutcome, SubscriptionStatus } from "../../../app/services/billing";
import { getInstallQuery, updateInstall, type Install } from "../../install/data/install-record";

const STATUS_CACHE_HOURS = 24;
/** After this time, launch stops asking the store about a purchase that never completed. */
const UNFINISHED_PURCHASE_DAYS = 7;

export function isStatusFresh({ proCheckedAt }: Install): boolean {
  if (proCheckedAt === undefined) return false;
  const expiresAt = addHours(proCheckedAt, STATUS_CACHE_HOURS);
  return isWithinInterval(new Date(), { start: proCheckedAt, end: expiresAt });
}

export function hasUnfinishedPurchase({ purchaseStartedAt }: Install): boolean {
  return (
    purchaseStartedAt !== undefined &&
    isFuture(addDays(purchaseStartedAt, UNFINISHED_PURCHASE_DAYS))
  );
}

function cacheStatus(services: AppServices, isPro: boolean): Promise<void> {
  return updateInstall(services, ({ purchaseStartedAt }) => ({
    isPro,
    proCheckedAt: new Date().toISOString(),
    purchaseStartedAt: isPro ? undefined : purchaseStartedAt,
  }));
}

export async function refreshStatus(services: AppServices): Promise<SubscriptionStatus> {
  const status = await services.billing.getStatus();
  await cacheStatus(services, status.isPro);
  return status;
}

export async function restorePurchases(services: AppServices): Promise<SubscriptionStatus> {
  const status = await services.billing.restore();
  await cacheStatus(services, status.isPro);
  return status;
}

/**
 * Unless it is cancelled, the purchase stays marked as unfinished until `refreshStatus` reports Pro:
 * the store may have charged for one that rejects, and refunds one whose transaction is not finished.
 */
export async function purchaseSubscription(services: AppServices): Promise<PurchaseOutcome> {
  const previousInstall = services.queryClient.getQueryData(getInstallQuery(services).queryKey);
  await updateInstall(services, () => ({ purchaseStartedAt: new Date().toISOString() }));
  const outcome = await services.billing.purchase();
  if (outcome === "purchased") {
    await updateInstall(services, () => ({ isPro: true, proCheckedAt: new Date().toISOString() }));
  }
  if (outcome === "cancelled") {
    // An earlier purchase may still be pending.
    await updateInstall(services, () => ({
      purchaseStartedAt: previousInstall?.purchaseStartedAt,
    }));
  }
  return outcome;
}
