import { useSuspenseQuery } from "@tanstack/react-query";
import { useServices } from "../../../app/services-context";
import type { Analysis } from "../../analysis/domain/analysis";
import { useAnalysis } from "../../analysis/hooks/use-analyses";
import { getPreviewsQuery } from "../data/preview-records";
import type { Preview } from "../domain/preview";

export interface ReadyPreview {
  readonly preview: Preview;
  readonly analysis: Analysis;
  readonly imagePath: string;
}

/** Returns every preview, newest first. */
export function usePreviews(): Preview[] {
  return useSuspenseQuery(getPreviewsQuery(useServices())).data;
}

export function useAnalysisPreviews(analysisId: string): Preview[] {
  return usePreviews().filter((preview) => preview.analysisId === analysisId);
}

/** Returns `undefined` once the preview is deleted, while its screen is closing. */
export function useReadyPreview(previewId: string): ReadyPreview | undefined {
  const preview = usePreviews().find(({ id }) => id === previewId);
  const analysis = useAnalysis(preview?.analysisId);
  if (!analysis || preview?.imagePath === undefined) return undefined;
  return { preview, analysis, imagePath: preview.imagePath };
}
