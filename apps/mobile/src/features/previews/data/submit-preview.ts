import type { PreviewJobResponse, Receipt } from "@facewise/contract";
import type { AppServices } from "../../../app/services-context";
import { PreviewRequestError, type RequestContext } from "../../../app/services/preview-client";
import { getImageFileName } from "../../../storage/record-keys";
import { readPreferences } from "../../settings/data/preferences-record";
import { refreshStatus } from "../../subscription/data/subscription-status";
import type { Preview } from "../domain/preview";
import { PreviewError } from "./preview-error";

async function getReceipt(services: AppServices): Promise<Receipt> {
  const status = await refreshStatus(services).catch(() => {
    throw new PreviewError("store_unavailable");
  });
  if (!status.isPro) throw new PreviewError("subscription_required");
  return status.receipt;
}

/** Uploads the photo of `preview`, provided that the user consents and the store reports Pro. */
export async function submitPreview(
  services: AppServices,
  { id, analysisId, lookId, finishId }: Preview,
  context: RequestContext,
): Promise<PreviewJobResponse> {
  const [receipt, photoBase64] = await Promise.all([
    getReceipt(services),
    services.fileStore.readBase64(getImageFileName(analysisId)).catch(() => {
      throw new PreviewError("photo_missing");
    }),
  ]);
  const { hasUploadConsent } = await readPreferences(services);
  if (!hasUploadConsent) throw new PreviewError("consent_withdrawn");
  context.signal.throwIfAborted();

  const utcOffsetMinutes = -new Date().getTimezoneOffset();
  const request = { lookId, finishId, utcOffsetMinutes, photoBase64, receipt };
  try {
    return await services.previewClient.createJob(request, id, context);
  } catch (error) {
    if (!(error instanceof PreviewRequestError && error.code === "subscription_required"))
      throw error;
    // While the store still reports Pro, the Paywall has nothing to sell.
    await getReceipt(services);
    throw new PreviewError("subscription_problem");
  }
}
