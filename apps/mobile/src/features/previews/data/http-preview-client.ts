import { errorResponseSchema, previewJobResponseSchema } from "@facewise/contract";
import {
  PreviewRequestError,
  type PreviewClient,
  type RequestContext,
} from "../../../app/services/preview-client";
import { FileWriteError, type FileStore } from "../../../app/services/storage";

// A newer server may name causes that this release does not know.
const jobSchema = previewJobResponseSchema.extend({
  errorCode: previewJobResponseSchema.shape.errorCode.catch("render_failed"),
});

interface PreviewClientOptions {
  /** Without a trailing slash. */
  readonly serverUrl: string;
  readonly fileStore: Pick<FileStore, "downloadFile">;
}

interface RequestOptions {
  readonly method: "GET" | "POST" | "DELETE";
  readonly headers?: Record<string, string>;
  readonly body?: string;
}

function createAuthorizationHeader({ installId }: RequestContext) {
  return { Authorization: `Bearer ${installId}` };
}

function throwUnreachable(cause: unknown): never {
  throw new PreviewRequestError("unreachable", `No valid response: ${String(cause)}`);
}

async function readError(response: Response): Promise<PreviewRequestError> {
  try {
    const { code, message, quota } = errorResponseSchema.parse(await response.json());
    return new PreviewRequestError(code, message, quota);
  } catch {
    return new PreviewRequestError(
      "service_unavailable",
      `HTTP status ${response.status} without an ErrorResponse`,
    );
  }
}

/** A body that is not a job, such as a Wi-Fi sign-in page, counts as no response. */
function readJob(response: Response) {
  return response
    .json()
    .then((body) => jobSchema.parse(body))
    .catch(throwUnreachable);
}

export function createPreviewClient({ serverUrl, fileStore }: PreviewClientOptions): PreviewClient {
  async function sendRequest(
    path: string,
    options: RequestOptions,
    context: RequestContext,
  ): Promise<Response> {
    const response = await fetch(serverUrl + path, {
      ...options,
      headers: { ...options.headers, ...createAuthorizationHeader(context) },
      signal: context.signal,
    }).catch(throwUnreachable);
    if (!response.ok) throw await readError(response);
    return response;
  }

  return {
    async createJob(request, idempotencyKey, context) {
      const headers = { "Content-Type": "application/json", "Idempotency-Key": idempotencyKey };
      const body = JSON.stringify(request);
      return readJob(await sendRequest("/previews", { method: "POST", headers, body }, context));
    },
    async waitForJob(jobId, context) {
      const headers = { Prefer: "wait=2" };
      return readJob(await sendRequest(`/previews/${jobId}`, { method: "GET", headers }, context));
    },
    async downloadResult(resultUrl, fileName, context) {
      const headers = createAuthorizationHeader(context);
      const status = await fileStore
        .downloadFile({ url: serverUrl + resultUrl, headers, fileName, signal: context.signal })
        .catch((error: unknown) => {
          if (error instanceof FileWriteError) throw error;
          return throwUnreachable(error);
        });
      if (status === 200) return;
      const code = status === 404 ? "not_found" : "service_unavailable";
      throw new PreviewRequestError(code, `HTTP status ${status} for the result`);
    },
    async deleteJob(jobId, context) {
      await sendRequest(`/previews/${jobId}`, { method: "DELETE" }, context);
    },
    async deleteInstall(context) {
      await sendRequest(`/installs/${context.installId}`, { method: "DELETE" }, context);
    },
  };
}
