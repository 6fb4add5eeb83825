import type { AppServices } from "../../../app/services-context";
import { getImageFileName, getPreviewKey } from "../../../storage/record-keys";
import type { Preview } from "../domain/preview";
import { refundCachedQuota } from "./cached-quota";
import { getPreviewsQuery, PREVIEW_POLL_QUERY_KEY } from "./preview-records";
import { startRemoteJobDeletion } from "./remote-deletion";

/** Removes what belongs to previews whose records are deleted: polls, jobs, files and cache entries. */
export async function releasePreviews(
  services: AppServices,
  installId: string,
  previewIds: readonly string[],
): Promise<void> {
  const { fileStore, queryClient } = services;
  const previewsQuery = getPreviewsQuery(services);
  const isDeleted = (preview: Preview) => previewIds.includes(preview.id);
  const deletedPreviews = (await queryClient.ensureQueryData(previewsQuery)).filter(isDeleted);

  for (const { id, remoteJobId } of deletedPreviews) {
    await queryClient.cancelQueries({ queryKey: [PREVIEW_POLL_QUERY_KEY, id] });
    if (remoteJobId !== undefined) startRemoteJobDeletion(services, installId, remoteJobId);
  }
  const unfinishedJobCount = deletedPreviews.filter(
    ({ status, remoteJobId }) => status === "pending" && remoteJobId !== undefined,
  ).length;

  // The cleanup at the next launch repeats a file deletion that fails.
  await Promise.allSettled([
    refundCachedQuota(services, unfinishedJobCount),
    ...previewIds.map((previewId) => fileStore.deleteFile(getImageFileName(previewId))),
  ]);
  queryClient.setQueryData(previewsQuery.queryKey, (previews) =>
    previews?.filter((preview) => !isDeleted(preview)),
  );
}

export async function deletePreview(
  services: AppServices,
  installId: string,
  preview: Preview,
): Promise<void> {
  await services.recordStore.deleteRecords([getPreviewKey(preview)]);
  await releasePreviews(services, installId, [preview.id]);
}
