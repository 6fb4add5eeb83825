import { afterAll, beforeAll, beforeEach, onTestFinished } from "vitest";
import { createApp } from "../src/http/create-app";
import { createLogger } from "../src/logger";
import { getPhotoKey, getResultKey } from "../src/previews/job-state";
import { runMaintenance } from "../src/previews/maintenance";
import { processJob } from "../src/previews/process-job";
import { createInstallClient } from "./install-client";
import { createBlankImage } from "./photos";

export const START_DAY = "2030-06-15";
const START_TIME = new Date(`${START_DAY}T12:00:00Z`);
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

/** Creates an API whose clock stands still at `START_TIME` until the test changes it. */
async function createTestApi(store, overrides = {}) {
  const clock = { now: START_TIME };
  const logLines = [];
  const options = {
    store,
    verifyReceipt,
    getNow: () => clock.now,
    logger: createLogger("debug", { write: (line) => logLines.push(line) }),
    rateLimits: { addressRequestsPerMinute: 100_000, subscriptionJobsPerDay: 100_000 },
    ...overrides,
  };
  return { app: await createApp(options), options, clock, logLines };
}

/** Adds a new install and the test's controls to `api`. Only `processJob` renders a job. */
function createTestServer(api, baseUrl, fetchResponse) {
  const { options, clock } = api;
  const { store } = options;
  const defaultRequest = { photoBase64: PHOTO.toString("base64"), receipt: RECEIPT };
  const createClient = (installId?) =>
    createInstallClient(baseUrl, defaultRequest, installId, fetchResponse);
  const client = createClient();

  return {
    ...api,
    client,
    createClient,
    setTime: (time) => (clock.now = new Date(time)),
    advanceSeconds: (seconds) => (clock.now = new Date(clock.now.getTime() + seconds * 1000)),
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

/** Starts an API on loopback for the current test. */
export async function startTestServer(store, overrides?) {
  const api = await createTestApi(store, overrides);
  const url = await api.app.listen({ host: "127.0.0.1", port: 0 });
  onTestFinished(() => {
    api.app.server.closeAllConnections();
    return api.app.close();
  });
  return createTestServer(api, url, fetch);
}

/** Like `fetch`, but passes the request to `app` without a socket. */
async function injectRequest(app, url, { method, headers, body }) {
  const response = await app.inject({ url, method, headers, body });
  const responseBody = response.statusCode === 204 ? null : response.rawPayload;
  return new Response(responseBody, { status: response.statusCode, headers: response.headers });
}

/**
 * Returns a server whose API all tests of the current suite share, which costs less CPU than
 * `startTestServer`. Each test starts at `START_TIME` with a new install.
 */
export function useTestServer(getStore) {
  const server = {};
  let api;
  beforeAll(async () => {
    api = await createTestApi(getStore());
  });
  beforeEach(() => {
    api.clock.now = START_TIME;
    const fetchResponse = (url, init) => injectRequest(api.app, url, init);
    Object.assign(server, createTestServer(api, "", fetchResponse));
  });
  afterAll(() => api.app.close());
  return server;
}
