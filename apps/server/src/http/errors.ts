import {
  MAX_REQUEST_BODY_BYTES,
  type ErrorResponse,
  type HttpErrorCode,
  type Quota,
} from "@facewise/contract";
import type { FastifyError, FastifyReply } from "fastify";
import type { Logger } from "pino";
import { StorageError } from "../previews/preview-store";
import { StoreUnavailableError } from "../subscriptions/subscription";

export const STATUS_BY_ERROR_CODE: Record<HttpErrorCode, number> = {
  invalid_request: 400,
  invalid_install_id: 401,
  subscription_required: 402,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  invalid_photo: 422,
  daily_limit_reached: 429,
  rate_limited: 429,
  internal_error: 500,
  store_unavailable: 503,
  service_unavailable: 503,
};

/** An error whose code, message and quota are sent to the client. */
export class HttpError extends Error {
  override readonly name = "HttpError";
  readonly code: HttpErrorCode;
  readonly quota: Quota | undefined;

  constructor(code: HttpErrorCode, message: string, quota?: Quota) {
    super(message);
    this.code = code;
    this.quota = quota;
  }
}

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof StoreUnavailableError) {
    return new HttpError("store_unavailable", "The store did not answer the subscription check");
  }
  if (error instanceof StorageError) {
    return new HttpError("service_unavailable", "The database is unavailable");
  }
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    return new HttpError("payload_too_large", `The body exceeds ${MAX_REQUEST_BODY_BYTES} bytes`);
  }
  if (error.code === "FST_ERR_CTP_INVALID_MEDIA_TYPE") {
    return new HttpError("invalid_request", "Content-Type must be application/json");
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError("invalid_request", error.message);
  }
  return new HttpError("internal_error", "Unexpected server error");
}

/** Answers with the `ErrorResponse` for `error`, and logs it if the fault is the server's. */
export function sendError(reply: FastifyReply, error: FastifyError, logger: Logger): void {
  const { code, message, quota } = toHttpError(error);
  const status = STATUS_BY_ERROR_CODE[code];
  if (status >= 500) {
    logger.error({ err: error, route: reply.request.routeOptions.url }, "request failed");
  }
  if (code === "invalid_install_id") void reply.header("www-authenticate", "Bearer");
  const body: ErrorResponse = { code, message, quota };
  // The router's own errors, such as a malformed URL, skip the hook that sets this header.
  void reply.status(status).header("cache-control", "no-store").send(body);
}
