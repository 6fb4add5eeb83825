import { useSuspenseQuery } from "@tanstack/react-query";
import { useServices } from "../../../app/services-context";
import { getAnalysesQuery } from "../data/analysis-records";
import type { Analysis } from "../domain/analysis";

/** Returns every analysis, newest first. */
export function useAnalyses(): Analysis[] {
  return useSuspenseQuery(getAnalysesQuery(useServices())).data;
}

/** Returns `undefined` once the analysis is deleted, while its screen is closing. */
export function useAnalysis(analysisId: string | undefined): Analysis | undefined {
  return useAnalyses().find((analysis) => analysis.id === analysisId);
}
