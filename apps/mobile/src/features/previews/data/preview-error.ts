import { PreviewRequestError } from "../../../app/services/preview-client";
import type { PreviewErrorCode } from "../domain/preview-failure";

/** A preview failed for a cause other than a refused request. */
export class PreviewError extends Error {
  override readonly name = "PreviewError";
  readonly code: PreviewErrorCode;

  constructor(code: PreviewErrorCode) {
    super(`Preview failed with code ${code}`);
    this.code = code;
  }
}

/** Requests, billing and file reads fail with a code, so any other error is a failed write. */
export function getPreviewErrorCode(error: Error): PreviewErrorCode {
  const hasCode = error instanceof PreviewError || error instanceof PreviewRequestError;
  return hasCode ? error.code : "storage_full";
}
