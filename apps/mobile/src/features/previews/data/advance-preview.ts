import type { PreviewJobResponse } from "@facewise/contract";
import type { AppServices } from "../../../app/services-context";
import { PreviewRequestError, type RequestContext } from "../../../app/services/preview-client";
import { getImageFileName, getPreviewKey } from "../../../storage/record-keys";
import { previewSchema, type Preview } from "../domain/preview";
import { cacheQuota } from "./cached-quota";
import { PreviewError } from "./preview-error";
import { updatePreview } from "./preview-records";
import { startRemoteJobDeletion } from "./remote-deletion";
import { submitPreview } from "./submit-preview";

async function createJob(
  services: AppServices,
  preview: Preview,
  context: RequestContext,
): Promise<PreviewJobResponse> {
  const job = await submitPreview(services, preview, context);
  const previewExists = await updatePreview(services, preview, { remoteJobId: job.id });
  if (!previewExists) startRemoteJobDeletion(services, context.installId, job.id);
  return job;
}

/** Returns the job of `preview`. Creates it when there is none, or when it has expired. */
async function fetchJob(
  services: AppServices,
  preview: Preview,
  context: RequestContext,
): Promise<PreviewJobResponse> {
  if (preview.remoteJobId === undefined) return createJob(services, preview, context);
  try {
    return await services.previewClient.waitForJob(preview.remoteJobId, context);
  } catch (error) {
    if (!(error instanceof PreviewRequestError && error.code === "not_found")) throw error;
    return createJob(services, preview, context);
  }
}

async function storeResult(
  services: AppServices,
  preview: Preview,
  resultUrl: string,
  context: RequestContext,
): Promise<void> {
  const imagePath = getImageFileName(preview.id);
  await services.previewClient.downloadResult(resultUrl, imagePath, context);
  const previewExists = await updatePreview(services, preview, { status: "ready", imagePath });
  if (!previewExists) await services.fileStore.deleteFile(imagePath);
}

/**
 * Performs one step of a pending preview: submits it or waits for its job, and stores the result of
 * a finished job. Rejects when the preview has failed. Does nothing once `pendingPreview` is deleted.
 */
export async function advancePreview(
  services: AppServices,
  pendingPreview: Preview,
  context: RequestContext,
): Promise<void> {
  const preview = await services.recordStore.readRecord(
    getPreviewKey(pendingPreview),
    previewSchema,
  );
  if (preview?.status !== "pending") return;

  const job = await fetchJob(services, preview, context).catch(async (error: unknown) => {
    if (error instanceof PreviewRequestError && error.quota) {
      await cacheQuota(services, context.installId, error.quota);
    }
    throw error;
  });
  await cacheQuota(services, context.installId, job.quota);

  if (job.status === "failed") throw new PreviewError(job.errorCode ?? "render_failed");
  if (job.resultUrl === undefined) return;
  await storeResult(services, preview, job.resultUrl, context);
  startRemoteJobDeletion(services, context.installId, job.id);
}
