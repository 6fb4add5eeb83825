import type { JobErrorCode } from "@facewise/contract";
import type { RenderRequest } from "@facewise/renderer";

/** Expected failures are values, because an error loses its class and code between threads. */
export type RenderOutcome =
  | { readonly image: Uint8Array; readonly errorCode?: undefined }
  | { readonly errorCode: JobErrorCode };

/** Rejects on an unexpected failure, and when `signal` aborts. */
export type RenderPreview = (request: RenderRequest, signal: AbortSignal) => Promise<RenderOutcome>;
