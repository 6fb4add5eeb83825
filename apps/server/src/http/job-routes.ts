import { previewJobResponseSchema } from "@facewise/contract";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import * as z from "zod";
import { deleteInstall, deleteJob } from "../previews/deletion";
import type { JobReference, PreviewContext } from "../previews/preview-store";
import { readResult, waitForJob } from "../previews/read-job";
import { getInstallId, requireInstallId } from "./authentication";
import { HttpError } from "./errors";
import { createJobResponse } from "./job-response";
import { COMMON_ERROR_CODES, describeErrors } from "./openapi";
import { MAX_WAIT_SECONDS, parseWaitMs } from "./prefer-header";

const params = z.object({ id: z.uuid().toLowerCase() });

const getJobSchema = {
  summary: "Read a job's status",
  params,
  headers: z.object({
    prefer: z
      .string()
      .optional()
      .describe(`wait=N waits up to N seconds (at most ${MAX_WAIT_SECONDS}) for the job to end`),
  }),
  response: {
    200: previewJobResponseSchema.describe("The job"),
    ...describeErrors(...COMMON_ERROR_CODES, "not_found"),
  },
};

const getResultSchema = {
  summary: "Download a job's rendered image",
  params,
  response: {
    200: { description: "The rendered image", content: { "image/jpeg": { schema: z.unknown() } } },
    ...describeErrors(...COMMON_ERROR_CODES, "not_found"),
  },
};

const deleteJobSchema = {
  summary: "Delete a job and its image, and refund it if it is unfinished",
  params,
  response: {
    204: z.undefined().describe("The install has no job with this ID any more"),
    ...describeErrors(...COMMON_ERROR_CODES),
  },
};

const deleteInstallSchema = {
  summary: "Delete all jobs, images and usage of an install",
  params: z.object({ id: z.string().toLowerCase().describe("Must equal the bearer token") }),
  response: {
    204: z.undefined().describe("The server holds no data of the install"),
    ...describeErrors(...COMMON_ERROR_CODES, "forbidden"),
  },
};

/** Registers the routes that read and delete jobs. */
export function registerJobRoutes(app: FastifyInstance, context: PreviewContext): void {
  const routes = app.withTypeProvider<ZodTypeProvider>();
  const onRequest = requireInstallId;

  routes.get("/previews/:id", { onRequest, schema: getJobSchema }, async (request) => {
    const timeoutMs = parseWaitMs(request.headers.prefer);
    const state = await waitForJob(context, getJobReference(request), timeoutMs);
    if (!state) throw new HttpError("not_found", "This install has no job with this id");
    return createJobResponse(state);
  });

  routes.get(
    "/previews/:id/result",
    { onRequest, schema: getResultSchema },
    async (request, reply) => {
      const image = await readResult(context, getJobReference(request));
      if (!image) throw new HttpError("not_found", "This install has no result with this id");
      return reply.type("image/jpeg").send(image);
    },
  );

  routes.delete("/previews/:id", { onRequest, schema: deleteJobSchema }, async (request, reply) => {
    await deleteJob(context, getJobReference(request));
    return reply.status(204).send();
  });

  routes.delete(
    "/installs/:id",
    { onRequest, schema: deleteInstallSchema },
    async (request, reply) => {
      const installId = getInstallId(request);
      if (request.params.id !== installId) {
        throw new HttpError("forbidden", "id differs from the bearer token");
      }
      await deleteInstall(context, installId);
      return reply.status(204).send();
    },
  );
}

function getJobReference(request: FastifyRequest<{ Params: { id: string } }>): JobReference {
  return { id: request.params.id, installId: getInstallId(request) };
}
