import type { FastifyRequest, onRequestHookHandler } from "fastify";
import * as z from "zod";
import { HttpError } from "./errors";

const installIdSchema = z.uuidv4().toLowerCase();

/** Returns the bearer token in lower case. Throws `invalid_install_id` unless it is a UUID v4. */
export function getInstallId(request: Pick<FastifyRequest, "raw">): string {
  const token = request.raw.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const installId = installIdSchema.safeParse(token).data;
  if (!installId) {
    throw new HttpError("invalid_install_id", "Authorization must be 'Bearer <UUID v4>'");
  }
  return installId;
}

/** Rejects a request without an install ID before its body is read. */
export const requireInstallId: onRequestHookHandler = (request, _reply, done) => {
  getInstallId(request);
  done();
};
