import { errorResponseSchema, type HttpErrorCode } from "@facewise/contract";
import swagger from "@fastify/swagger";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { STATUS_BY_ERROR_CODE } from "./errors";

/** The errors that every route with an install ID can answer with. */
export const COMMON_ERROR_CODES: readonly HttpErrorCode[] = [
  "invalid_request",
  "invalid_install_id",
  "rate_limited",
  "service_unavailable",
];

/** Returns response schemas by status. Each description lists the codes that have that status. */
export function describeErrors(...errorCodes: HttpErrorCode[]) {
  return Object.fromEntries(
    errorCodes.map((errorCode) => {
      const status = STATUS_BY_ERROR_CODE[errorCode];
      const codesWithStatus = errorCodes.filter((code) => STATUS_BY_ERROR_CODE[code] === status);
      return [status, errorResponseSchema.describe(codesWithStatus.join(" | "))];
    }),
  );
}

/** Serves /openapi.json, generated from the schemas of the routes that are registered afterwards. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Facewise preview API", version: "1.0.0" },
      components: {
        securitySchemes: { installId: { type: "http", scheme: "bearer", bearerFormat: "UUID v4" } },
      },
      security: [{ installId: [] }],
    },
    transform: jsonSchemaTransform,
  });
  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
}
