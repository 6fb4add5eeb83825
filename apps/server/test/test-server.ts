import { afterAll, beforeAll, onTestFinished } from "vitest";
import { createApp } from "../src/http/create-app";
import { createLogger } from "../src/logger";
import { getPhotoKey, getResultKey } from "../src/previews/job-state";
import { runMaintenance } from "../src/previews/maintenance";
import { processJob } from "../src/previews/process-job";
import { createInstallClient } from "./install-client";
import { createBlankImage } from "./photos";

export const START_DAY = "2030-06-15";
export const PHOTO = await createBlankImage().jpeg().toBuffer();
export const RESULT = Buffer.from("rendered image");
export const RECEIPT = { store: "google", purchaseToken: "active-purchase-token" } as const;

export const renderResult = async () => ({ image: RESULT });
export const renderFailure = async () => ({ errorCode: "no_face" });

export async function verifyReceipt({ purchaseToken }) {
  const subscription = { key: purchaseToken, expiresAt: new Date("2040-01-01") };
  return purchaseToken.startsWith("active") ? subscription : undefined;
}

export function runConcurrently(count, operation) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

/** Wraps `operation` so that each call blocks until `resume`. `started` resolves at the first call. */
export function pauseOperation(operation) {
  let resume;
  let reportStart;
  const resumed = new Promise((resolve) => (resume = resolve));
  const started = new Promise((resolve) => (reportStart = resolve));
  async function run(...parameters) {
    reportStart();
    await resumed;
    return operation(...parameters);
  }
  return { run, started, resume };
}

/** Returns an object that holds the result of `openBackend` while the current suite runs. */
export function useBackend(openBackend) {
  const backend = {};
  beforeAll(async () => void Object.assign(backend, await openBackend()));
  afterAll(() => backend.close());
  return backend;
}

/**
 * Starts an API on loopback for the current test. Its clock stands still at noon UTC of `START_DAY`,
 * and a job is rendered only when the test calls `processJob`.
 */
export async function startTestServer(store, overrides = {}) {
  let now = new Date(`${START_DAY}T12:00:00Z`);
  const logLines = [];
  const options = {
    store,
    verifyReceipt,
    getNow: () => now,
    logger: createLogger("debug", { write: (line) => logLines.push(line) }),
    rateLimits: { addressRequestsPerMinute: 1200, subscriptionJobsPerDay: 300 },
    ...overrides,
  };
  const app = await createApp(options);
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  onTestFinished(() => {
    app.server.closeAllConnections();
    return app.close();
  });

  const defaultRequest = { photoBase64: PHOTO.toString("base64"), receipt: RECEIPT };
  const createClient = (installId?) => createInstallClient(url, defaultRequest, installId);
  const client = createClient();

  return {
    app,
    options,
    logLines,
    client,
    createClient,
    setTime: (time) => (now = new Date(time)),
    advanceSeconds: (seconds) => (now = new Date(now.getTime() + seconds * 1000)),
    runMaintenance: () => runMaintenance(options),
    processJob: (jobId, renderPreview = renderResult) =>
      processJob({ ...options, renderPreview }, jobId),
    getUsageCount: (day = START_DAY) =>
      store.runQuery((records) => records.getUsageCount(client.installId, day)),
    findStoredJob: (jobId) => store.runQuery((records) => records.findJob(jobId)),
    hasPhoto: (jobId) => store.runQuery((records) => records.hasImage(getPhotoKey(jobId))),
    hasResult: (jobId) => store.runQuery((records) => records.hasImage(getResultKey(jobId))),
  };
}
