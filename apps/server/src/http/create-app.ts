import { MAX_REQUEST_BODY_BYTES } from "@facewise/contract";
import rateLimit from "@fastify/rate-limit";
import { fastify, type FastifyError, type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import type { Logger } from "pino";
import * as z from "zod";
import type { PreviewStore } from "../previews/preview-store";
import type { AppOptions } from "./app-options";
import { HttpError, sendError } from "./errors";
import { registerJobRoutes } from "./job-routes";
import { describeErrors, registerOpenApi } from "./openapi";
import { registerSubmissionRoute } from "./submission-route";

/** The limit for receiving one request. It equals the app's timeout. */
const REQUEST_TIMEOUT_MS = 60_000;

function addResponseHooks(app: FastifyInstance, logger: Logger): void {
  app.addHook("onSend", (_request, reply, _payload, done) => {
    void reply.header("cache-control", "no-store");
    // During shutdown, a connection that stayed open would delay the exit until it timed out.
    if (!app.server.listening) void reply.header("connection", "close");
    done();
  });

  app.addHook("onResponse", (request, reply, done) => {
    const fields = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    logger.info(fields, "request completed");
    done();
  });
}

function registerHealthRoute(app: FastifyInstance, store: PreviewStore): void {
  const schema = {
    summary: "Check that the API reaches its database",
    security: [],
    response: {
      200: z.object({ status: z.literal("ok") }).describe("The API is ready"),
      ...describeErrors("service_unavailable"),
    },
  };
  app.get("/health", { schema, config: { rateLimit: false } }, async () => {
    await store.checkHealth();
    return { status: "ok" };
  });
}

/** Creates the API. The caller calls `listen` and `close`, and closes `options.store`. */
export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const { logger } = options;
  const app = fastify({
    // Fastify's own log lines contain addresses and URLs, and a URL can contain an install ID.
    logger: false,
    bodyLimit: MAX_REQUEST_BODY_BYTES,
    // The schemas copy only known keys, and scanning a photo for these two doubles the parse time.
    onProtoPoisoning: "ignore",
    onConstructorPoisoning: "ignore",
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustedProxies,
    // Fastify's own 503 is not an ErrorResponse, and the store stays open until the app has closed.
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => sendError(reply, error, logger),
  });
  // Many clients send Content-Type with every request, and Fastify would parse the empty body.
  app.addHttpMethod("DELETE", { hasBody: false, overrideExisting: true });
  app.removeContentTypeParser("text/plain");
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler<FastifyError>((error, _request, reply) => sendError(reply, error, logger));
  app.setNotFoundHandler(() => {
    throw new HttpError("not_found", "No route matches this method and path");
  });
  addResponseHooks(app, logger);

  await app.register(rateLimit, {
    max: options.rateLimits.addressRequestsPerMinute,
    timeWindow: "1 minute",
    errorResponseBuilder: () =>
      new HttpError("rate_limited", "This address has sent too many requests"),
  });
  await registerOpenApi(app);
  registerSubmissionRoute(app, options);
  registerJobRoutes(app, options);
  registerHealthRoute(app, options.store);
  return app;
}
