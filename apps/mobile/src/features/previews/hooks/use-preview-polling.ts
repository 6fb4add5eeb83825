import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../../../app/services-context";
import { useInstall } from "../../install/hooks/use-install";
import { advancePreview } from "../data/advance-preview";
import { getPreviewErrorCode } from "../data/preview-error";
import { failPreview, PREVIEW_POLL_QUERY_KEY } from "../data/preview-records";
import type { Preview } from "../domain/preview";
import type { PreviewErrorCode } from "../domain/preview-failure";

const POLL_INTERVAL_MS = 2_000;
const PREVIEW_TIMEOUT_MS = 60_000;
/** react-query takes an interval of 0 as "do not poll". */
const MIN_POLL_DELAY_MS = 1;

const MAX_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 1_000;
const TRANSIENT_ERROR_CODES: readonly PreviewErrorCode[] = [
  "unreachable",
  "internal_error",
  "service_unavailable",
];

/**
 * Drives a pending `preview` until it is ready or failed. The timeout counts from mount, so a
 * resumed preview asks the server first. Unmounting aborts the request in progress.
 */
export function usePreviewPolling(preview: Preview): void {
  const services = useServices();
  const installId = useInstall().id;

  const { error } = useQuery({
    queryKey: [PREVIEW_POLL_QUERY_KEY, preview.id],
    queryFn: async ({ signal }) => {
      const startTime = Date.now();
      await advancePreview(services, preview, { installId, signal });
      return { nextPollTime: startTime + POLL_INTERVAL_MS };
    },
    // The server holds a poll until its job ends, so the first poll directly follows the submission.
    refetchInterval: ({ state }) => {
      if (state.fetchStatus !== "idle" || state.status === "error" || !state.data) return false;
      const delayMs = state.dataUpdateCount === 1 ? 0 : state.data.nextPollTime - Date.now();
      return Math.max(delayMs, MIN_POLL_DELAY_MS);
    },
    refetchIntervalInBackground: true,
    retry: (failureCount, cause) =>
      failureCount < MAX_RETRY_COUNT && TRANSIENT_ERROR_CODES.includes(getPreviewErrorCode(cause)),
    retryDelay: RETRY_DELAY_MS,
  });

  const markFailed = useEffectEvent(
    (errorCode: PreviewErrorCode) => void failPreview(services, preview, errorCode),
  );

  useEffect(() => {
    if (error) markFailed(getPreviewErrorCode(error));
  }, [error]);
  useEffect(() => {
    const timer = setTimeout(() => markFailed("timeout"), PREVIEW_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
}
