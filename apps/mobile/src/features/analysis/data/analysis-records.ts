import { queryOptions } from "@tanstack/react-query";
import { RECORD_QUERY_OPTIONS } from "../../../app/query-client";
import type { AppServices } from "../../../app/services-context";
import { ANALYSIS_KEY_PREFIX, getAnalysisKey, getLandmarksKey } from "../../../storage/record-keys";
import { sortNewestFirst } from "../../../storage/record-order";
import { analysisSchema, landmarksSchema, type Analysis, type Landmarks } from "../domain/analysis";

/** Every readable analysis, newest first. */
export function getAnalysesQuery({ recordStore }: AppServices) {
  return queryOptions({
    queryKey: ["analyses"],
    queryFn: async () =>
      sortNewestFirst(await recordStore.readRecords(ANALYSIS_KEY_PREFIX, analysisSchema)),
    ...RECORD_QUERY_OPTIONS,
  });
}

/** Resolves with `null` when the landmarks are unreadable. */
export function getOverlayQuery({ recordStore }: AppServices, analysisId: string) {
  return queryOptions({
    queryKey: ["overlay", analysisId],
    queryFn: async () => {
      const landmarks = await recordStore.readRecord(getLandmarksKey(analysisId), landmarksSchema);
      return landmarks?.overlay ?? null;
    },
    staleTime: Infinity,
  });
}

export async function saveAnalysis(
  services: AppServices,
  analysis: Analysis,
  landmarks: Landmarks,
): Promise<void> {
  const { queryClient, recordStore } = services;
  await recordStore.writeRecord(getLandmarksKey(analysis.id), landmarks);
  await recordStore.writeRecord(getAnalysisKey(analysis.id), analysis);
  queryClient.setQueryData(getAnalysesQuery(services).queryKey, (analyses = []) => [
    analysis,
    ...analyses,
  ]);
}
