import { analyzeFace } from "@facewise/face";
import { v4 as createUuid } from "uuid";
import type { AppServices } from "../../../app/services-context";
import { UnreadablePhotoError } from "../../../app/services/photos";
import { getImageFileName, getLandmarksKey } from "../../../storage/record-keys";
import type { CaptureProblem } from "../../capture/domain/capture-problem";
import type { Analysis } from "../domain/analysis";
import { computeFaceBounds } from "../domain/face-crop";
import { saveAnalysis } from "./analysis-records";

type AnalysisStatus = "ok" | "aborted" | "model_failed" | CaptureProblem;

async function createAnalysis(
  services: AppServices,
  sourceUri: string,
  id: string,
  signal: AbortSignal,
): Promise<AnalysisStatus> {
  const { faceLandmarker, fileStore, photoImporter } = services;
  const photoPath = getImageFileName(id);
  try {
    await photoImporter.importPhoto(sourceUri, photoPath);
  } catch (error) {
    return error instanceof UnreadablePhotoError ? "unreadable_photo" : "storage_full";
  }

  const outcome = await faceLandmarker
    .detectFace(fileStore.getUri(photoPath))
    .then(analyzeFace)
    .catch(() => ({ status: "model_failed" as const }));
  if (signal.aborted) return "aborted";
  if (outcome.status !== "ok") return outcome.status;

  const { points, overlay } = outcome;
  const analysis: Analysis = {
    ...outcome.analysis,
    schemaVersion: 1,
    id,
    photoPath,
    createdAt: new Date().toISOString(),
    faceBounds: computeFaceBounds(overlay.outline, outcome.analysis),
  };
  try {
    await saveAnalysis(services, analysis, { schemaVersion: 1, points, overlay });
    return "ok";
  } catch {
    return "storage_full";
  }
}

/**
 * Imports, measures and stores the photo at `sourceUri`. Any status but `ok` leaves no record or
 * stored file. The caller deletes `sourceUri`.
 */
export async function analyzePhoto(
  services: AppServices,
  sourceUri: string,
  signal: AbortSignal,
): Promise<{ status: AnalysisStatus; analysisId: string }> {
  const { fileStore, recordStore } = services;
  const analysisId = createUuid();
  const status = await createAnalysis(services, sourceUri, analysisId, signal);

  if (status !== "ok") {
    // The cleanup at the next launch repeats a deletion that fails.
    await Promise.allSettled([
      recordStore.deleteRecords([getLandmarksKey(analysisId)]),
      fileStore.deleteFile(getImageFileName(analysisId)),
    ]);
  }
  return { status, analysisId };
}
