import { useQuery, useSuspenseQuery } from "@tanstack/react-query";
import { useServices } from "../../../app/services-context";
import type { Analysis } from "../../analysis/domain/analysis";
import { useAnalysis } from "../../analysis/hooks/use-analyses";
import { getLaunchPreviewsQuery, getPreviewsQuery } from "../data/preview-records";
import type { Preview } from "../domain/preview";

export interface ReadyPreview {
  readonly preview: Preview;
  readonly analysis: Analysis;
  readonly imagePath: string;
}

/** Returns every preview, newest first. Just after launch, it returns only those on Home. */
export function usePreviews(): Preview[] {
  const services = useServices();
  const launchPreviews = useSuspenseQuery(getLaunchPreviewsQuery(services)).data;
  return useQuery({ ...getPreviewsQuery(services), throwOnError: true }).data ?? launchPreviews;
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
