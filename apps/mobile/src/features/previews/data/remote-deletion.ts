/** Best-effort deletion on the server. What a failed request leaves there expires by itself. */
import type { AppServices } from "../../../app/services-context";
import type { RequestContext } from "../../../app/services/preview-client";

const DELETE_TIMEOUT_MS = 8_000;

function createContext(installId: string): RequestContext {
  return { installId, signal: AbortSignal.timeout(DELETE_TIMEOUT_MS) };
}

export function startRemoteJobDeletion(
  { previewClient }: AppServices,
  installId: string,
  jobId: string,
): void {
  previewClient.deleteJob(jobId, createContext(installId)).catch(() => undefined);
}

/** Returns whether the server confirmed the deletion. */
export function deleteRemoteInstall(
  { previewClient }: AppServices,
  installId: string,
): Promise<boolean> {
  return previewClient.deleteInstall(createContext(installId)).then(
    () => true,
    () => false,
  );
}
