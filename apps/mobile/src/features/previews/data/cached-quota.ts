import { DAILY_PREVIEW_LIMIT, type Quota } from "@facewise/contract";
import { isFuture } from "date-fns/isFuture";
import type { AppServices } from "../../../app/services-context";
import { updateInstall, type Install } from "../../install/data/install-record";

export function getRemainingCount({ quota }: Install): number {
  return quota && isFuture(quota.resetsAt) ? quota.remainingCount : DAILY_PREVIEW_LIMIT;
}

/** Ignores a late response to an install ID that has since been replaced. */
export function cacheQuota(
  services: AppServices,
  installId: string,
  { remainingCount, resetsAt }: Quota,
): Promise<void> {
  return updateInstall(services, ({ id }) =>
    id === installId ? { quota: { remainingCount, resetsAt } } : {},
  );
}

/** Mirrors the server's refund of jobs that are deleted unfinished, since DELETE returns no quota. */
export function refundCachedQuota(services: AppServices, jobCount: number): Promise<void> {
  return updateInstall(services, ({ quota }) => ({
    quota: quota && {
      ...quota,
      remainingCount: Math.min(quota.remainingCount + jobCount, DAILY_PREVIEW_LIMIT),
    },
  }));
}
