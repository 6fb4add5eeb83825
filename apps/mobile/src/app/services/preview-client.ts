import type {
  CreatePreviewRequest,
  HttpErrorCode,
  PreviewJobResponse,
  Quota,
} from "@facewise/contract";

/** The server refused a request, or did not answer it (`unreachable`). */
export class PreviewRequestError extends Error {
  override readonly name = "PreviewRequestError";
  readonly code: HttpErrorCode | "unreachable";
  readonly quota: Quota | undefined;

  constructor(code: HttpErrorCode | "unreachable", message: string, quota?: Quota) {
    super(message);
    this.code = code;
    this.quota = quota;
  }
}

export interface RequestContext {
  readonly installId: string;
  readonly signal: AbortSignal;
}

/** The preview server's API. Every method rejects with `PreviewRequestError`. */
export interface PreviewClient {
  createJob(
    request: CreatePreviewRequest,
    idempotencyKey: string,
    context: RequestContext,
  ): Promise<PreviewJobResponse>;
  /** Resolves when the job ends, or after 2 s with its current status. */
  waitForJob(jobId: string, context: RequestContext): Promise<PreviewJobResponse>;
  /** Stores the image at `resultUrl` as `fileName`. Also rejects with `FileWriteError`. */
  downloadResult(resultUrl: string, fileName: string, context: RequestContext): Promise<void>;
  deleteJob(jobId: string, context: RequestContext): Promise<void>;
  deleteInstall(context: RequestContext): Promise<void>;
}
