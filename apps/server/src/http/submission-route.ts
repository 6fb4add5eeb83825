import {
  createPreviewRequestSchema,
  DAILY_PREVIEW_LIMIT,
  previewJobResponseSchema,
} from "@facewise/contract";
import type { FastifyInstance } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import * as z from "zod";
import { admitJob } from "../previews/admit-job";
import { createSubmissionLimiter } from "../subscriptions/submission-limiter";
import type { AppOptions } from "./app-options";
import { getInstallId, requireInstallId } from "./authentication";
import { HttpError } from "./errors";
import { createJobResponse } from "./job-response";
import { COMMON_ERROR_CODES, describeErrors } from "./openapi";
import { parsePhoto } from "./photo";

const MAX_IDEMPOTENCY_KEY_LENGTH = 128;

const schema = {
  summary: "Submit a photo and a look for rendering",
  headers: z.object({ "idempotency-key": z.string().min(1).max(MAX_IDEMPOTENCY_KEY_LENGTH) }),
  body: createPreviewRequestSchema,
  response: {
    202: previewJobResponseSchema.describe("The new job, or the job of a repeated key"),
    ...describeErrors(
      ...COMMON_ERROR_CODES,
      "subscription_required",
      "payload_too_large",
      "invalid_photo",
      "daily_limit_reached",
      "store_unavailable",
    ),
  },
};

export function registerSubmissionRoute(app: FastifyInstance, options: AppOptions): void {
  const limiter = createSubmissionLimiter(options.rateLimits.subscriptionJobsPerDay);
  const routes = app.withTypeProvider<ZodTypeProvider>();

  routes.post("/previews", { onRequest: requireInstallId, schema }, async (request, reply) => {
    const { receipt, photoBase64, ...jobFields } = request.body;
    const subscription = receipt && (await options.verifyReceipt(receipt));
    if (!subscription) {
      throw new HttpError("subscription_required", "receipt does not show an active subscription");
    }

    const admission = await admitJob(options, {
      ...jobFields,
      photo: await parsePhoto(photoBase64),
      installId: getInstallId(request),
      idempotencyKey: request.headers["idempotency-key"],
      isClientConnected: () => !request.socket.destroyed && !request.socket.writableEnded,
      tryCountJob: () => limiter.tryCountJob(subscription.key),
    });
    switch (admission.outcome) {
      case "admitted":
        return reply.status(202).send(createJobResponse(admission));
      case "daily_limit_reached":
        throw new HttpError(
          "daily_limit_reached",
          `This install has used its ${DAILY_PREVIEW_LIMIT} previews for the local day`,
          admission.quota,
        );
      case "rate_limited":
        void reply.header("retry-after", limiter.getSecondsUntilReset(subscription.key));
        throw new HttpError("rate_limited", "This subscription has submitted too many jobs");
      case "aborted":
        throw new HttpError("invalid_request", "The client closed the connection");
    }
  });
}
