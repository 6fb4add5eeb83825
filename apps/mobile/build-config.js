const { existsSync, readFileSync } = require("node:fs");
const path = require("node:path");
const { parseEnv } = require("node:util");

const ENV_FILE_PATH = path.join(__dirname, ".env");
const HTTPS_ORIGIN_PATTERN = /^https:\/\/[^\s/?#@]+$/;
/** The characters that both stores accept. */
const PRODUCT_ID_PATTERN = /^[a-z0-9][a-z0-9._]*$/;

/** Returns the values that Babel inlines. The environment overrides `.env`. */
function readBuildConfig() {
  const fileValues = existsSync(ENV_FILE_PATH) ? parseEnv(readFileSync(ENV_FILE_PATH, "utf8")) : {};
  const values = { ...fileValues, ...process.env };
  return {
    serverUrl: values.FACEWISE_SERVER_URL ?? "",
    productId: values.FACEWISE_PRODUCT_ID ?? "",
  };
}

/** Throws unless `serverUrl` and `productId` are valid in a release build. */
function assertReleaseConfig({ serverUrl, productId }) {
  const hint = "Set it in apps/mobile/.env or in the environment.";
  if (!HTTPS_ORIGIN_PATTERN.test(serverUrl)) {
    throw new Error(
      `A release build requires FACEWISE_SERVER_URL as https://host[:port], received "${serverUrl}". ${hint}`,
    );
  }
  if (!PRODUCT_ID_PATTERN.test(productId)) {
    throw new Error(
      `A release build requires FACEWISE_PRODUCT_ID to match ${PRODUCT_ID_PATTERN}, received "${productId}". ${hint}`,
    );
  }
}

module.exports = { assertReleaseConfig, readBuildConfig };
