import type { FaceOverlay } from "@facewise/face";
import { useQuery } from "@tanstack/react-query";
import { useServices } from "../../../app/services-context";
import { getOverlayQuery } from "../data/analysis-records";

/** Returns `undefined` while the landmarks load, and when they are unreadable. */
export function useOverlay(analysisId: string): FaceOverlay | undefined {
  return useQuery(getOverlayQuery(useServices(), analysisId)).data ?? undefined;
}
