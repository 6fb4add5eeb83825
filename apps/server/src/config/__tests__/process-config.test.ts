import { availableParallelism } from "node:os";
import { describe, expect, it } from "vitest";
import { createCredentialFiles } from "../../../test/stores/credential-files";
import { readApiConfig, readWorkerConfig } from "../process-config";

const { appleVariables, googleVariables } = createCredentialFiles();
const baseVariables = { DATABASE_URL: "postgresql://db/facewise", FACEWISE_PRODUCT_ID: "pro" };
const variables = { ...baseVariables, ...appleVariables, ...googleVariables };

describe("readApiConfig", () => {
  it("applies the defaults", () => {
    expect(readApiConfig({ ...variables, PORT: "" })).toMatchObject({
      host: "127.0.0.1",
      port: 3000,
      trustedProxies: "loopback",
      rateLimits: { addressRequestsPerMinute: 1200, subscriptionJobsPerDay: 300 },
    });
  });

  it("reads the credentials of both stores", () => {
    const privateKey = expect.stringContaining("BEGIN PRIVATE KEY");

    expect(readApiConfig(variables)).toMatchObject({
      appStore: { appAppleId: 1234567890, privateKey, rootCertificates: [expect.any(Buffer)] },
      googlePlay: { packageName: "app.facewise", clientEmail: "server@facewise.test", privateKey },
    });
  });

  it("allows one store", () => {
    expect(readApiConfig({ ...baseVariables, ...googleVariables }).appStore).toBeUndefined();
  });

  it("requires a store", () => {
    expect(() => readApiConfig(baseVariables)).toThrow("GOOGLE_SERVICE_ACCOUNT_PATH");
  });

  it.each([
    ["DATABASE_URL", undefined, "is not set"],
    ["DATABASE_URL", "mysql://db", "must be a postgresql:// URL"],
    ["FACEWISE_PRODUCT_ID", "", "is not set"],
    ["PORT", "http", "must be an integer"],
    ["PORT", "70000", "must be an integer from 0 to 65535"],
    ["LOG_LEVEL", "verbose", "Invalid option"],
    ["TRUSTED_PROXIES", "10.0.0.0/8,true", "must be a comma-separated list"],
    ["SUBSCRIPTION_JOBS_PER_DAY", "0", "must be a positive integer"],
    ["APPLE_KEY_ID", undefined, "is not set"],
    ["APPLE_PRIVATE_KEY_PATH", `${appleVariables.APPLE_PRIVATE_KEY_PATH}.missing`, "must be"],
    ["APPLE_ROOT_CERTIFICATE_PATHS", appleVariables.APPLE_PRIVATE_KEY_PATH, "must be"],
    ["GOOGLE_SERVICE_ACCOUNT_PATH", appleVariables.APPLE_PRIVATE_KEY_PATH, "must be"],
  ])("names %s when it is invalid", (name, value, expectedReason) => {
    expect(() => readApiConfig({ ...variables, [name]: value })).toThrow(
      `${name}: ${expectedReason}`,
    );
  });
});

describe("readWorkerConfig", () => {
  it("needs only DATABASE_URL, and defaults to one render thread per core", () => {
    const config = readWorkerConfig({ DATABASE_URL: "postgres://db/facewise" });

    expect(config.renderThreadCount).toBe(availableParallelism());
  });
});
