/** Wrappers that make the server's services follow the current switches. */
import { setTimeout as sleep } from "node:timers/promises";
import { DAILY_PREVIEW_LIMIT } from "@facewise/contract";
import type { PreviewRecords, PreviewStore } from "../../apps/server/src/previews/preview-store";
import type { RenderPreview } from "../../apps/server/src/rendering/render-preview";
import type { VerifyReceipt } from "../../apps/server/src/subscriptions/subscription";
import type { ServerSwitches } from "./switches";

const SLOW_DELAY_MS = 8000;

type GetSwitches = () => ServerSwitches;

export function wrapRenderer(
  renderPreview: RenderPreview,
  getSwitches: GetSwitches,
): RenderPreview {
  return async (request, signal) => {
    const { mode, errorCode = "render_failed" } = getSwitches();
    if (mode === "failed") return { errorCode };
    if (mode === "slow") await sleep(SLOW_DELAY_MS, undefined, { signal });
    return renderPreview(request, signal);
  };
}

export function wrapVerifier(
  verifyReceipt: VerifyReceipt,
  getSwitches: GetSwitches,
): VerifyReceipt {
  return async (receipt) =>
    getSwitches().mode === "subscription_required" ? undefined : verifyReceipt(receipt);
}

/** In the `daily_limit_reached` mode, admission reads full usage. The stored count is unchanged. */
export function wrapStore(store: PreviewStore, getSwitches: GetSwitches): PreviewStore {
  const wrapRecords = (records: PreviewRecords): PreviewRecords =>
    getSwitches().mode === "daily_limit_reached"
      ? { ...records, getUsageCount: async () => DAILY_PREVIEW_LIMIT }
      : records;

  return {
    ...store,
    runTransaction: (installId, operation) =>
      store.runTransaction(installId, (records) => operation(wrapRecords(records))),
  };
}
