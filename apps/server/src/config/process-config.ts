import { availableParallelism } from "node:os";
import * as z from "zod";
import { ConfigError, parseEnvironment, type Environment } from "./environment";
import { readAppStoreCredentials, readGooglePlayCredentials } from "./store-config";

const countSchema = z.coerce.number("must be a positive integer").int().positive();

const proxySchema = z.union([
  z.enum(["loopback", "linklocal", "uniquelocal"]),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const commonSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must be a postgresql:// URL"),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

const apiSchema = commonSchema.extend({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce
    .number("must be an integer from 0 to 65535")
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUSTED_PROXIES: z
    .string()
    .refine(
      (proxies) => proxies.split(",").every((proxy) => proxySchema.safeParse(proxy.trim()).success),
      "must be a comma-separated list of IP addresses or CIDR ranges",
    )
    .default("loopback"),
  ADDRESS_REQUESTS_PER_MINUTE: countSchema.default(1200),
  SUBSCRIPTION_JOBS_PER_DAY: countSchema.default(300),
  FACEWISE_PRODUCT_ID: z.string(),
});

const workerSchema = commonSchema.extend({
  RENDER_THREAD_COUNT: countSchema.default(availableParallelism),
});

export function readApiConfig(environment: Environment) {
  const variables = parseEnvironment(apiSchema, environment);
  const appStore = readAppStoreCredentials(environment);
  const googlePlay = readGooglePlayCredentials(environment);
  if (!appStore && !googlePlay) {
    throw new ConfigError(
      "No store is configured: set APPLE_PRIVATE_KEY_PATH, GOOGLE_SERVICE_ACCOUNT_PATH or both",
    );
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    logLevel: variables.LOG_LEVEL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    rateLimits: {
      addressRequestsPerMinute: variables.ADDRESS_REQUESTS_PER_MINUTE,
      subscriptionJobsPerDay: variables.SUBSCRIPTION_JOBS_PER_DAY,
    },
    productId: variables.FACEWISE_PRODUCT_ID,
    appStore,
    googlePlay,
  };
}

export function readWorkerConfig(environment: Environment) {
  const variables = parseEnvironment(workerSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    logLevel: variables.LOG_LEVEL,
    renderThreadCount: variables.RENDER_THREAD_COUNT,
  };
}
