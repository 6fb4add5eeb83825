import { useMemo } from "react";
import { useAnalyses } from "../../analysis/hooks/use-analyses";
import { usePreviews } from "./use-previews";

/** Returns each favourite preview with its analysis, newest first. */
export function useFavourites() {
  const analyses = useAnalyses();
  const previews = usePreviews();
  return useMemo(() => {
    const analysesById = new Map(analyses.map((analysis) => [analysis.id, analysis]));
    return previews.flatMap((preview) => {
      const analysis = analysesById.get(preview.analysisId);
      return analysis && preview.isFavourite ? [{ id: preview.id, preview, analysis }] : [];
    });
  }, [analyses, previews]);
}
