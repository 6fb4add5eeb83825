import type { AppServices } from "../../../app/services-context";
import {
  getAnalysisKey,
  getImageFileName,
  getLandmarksKey,
  getPreviewKeyPrefix,
  getRecordId,
} from "../../../storage/record-keys";
import { releasePreviews } from "../../previews/data/delete-preview";
import { getAnalysesQuery } from "./analysis-records";

/** Deletes the analysis with its landmarks, photo and previews, unreadable previews included. */
export async function deleteAnalysis(
  services: AppServices,
  installId: string,
  analysisId: string,
): Promise<void> {
  const { fileStore, queryClient, recordStore } = services;
  const previewKeys = await recordStore.listKeys(getPreviewKeyPrefix(analysisId));
  await recordStore.deleteRecords([
    getAnalysisKey(analysisId),
    getLandmarksKey(analysisId),
    ...previewKeys,
  ]);

  // The cleanup at the next launch repeats a file deletion that fails.
  await Promise.allSettled([
    releasePreviews(services, installId, previewKeys.map(getRecordId)),
    fileStore.deleteFile(getImageFileName(analysisId)),
  ]);
  queryClient.setQueryData(getAnalysesQuery(services).queryKey, (analyses) =>
    analyses?.filter((analysis) => analysis.id !== analysisId),
  );
}
