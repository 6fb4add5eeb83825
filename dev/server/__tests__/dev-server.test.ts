import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";
import { FAKE_RENDER_THREAD_URL } from "../../../apps/server/test/fake-render-thread";
import { createInstallClient } from "../../../apps/server/test/install-client";
import { createBlankImage } from "../../../apps/server/test/photos";
import { startDevServer } from "../dev-server";
import { wrapRenderer } from "../switched-services";
import { SWITCHES_PATH } from "../switches";
import { TEST_RECEIPT } from "../test-receipt";

const photoBase64 = (await createBlankImage().jpeg().toBuffer()).toString("base64");
let server;
let client;

function putSwitches(switches) {
  return fetch(server.url + SWITCHES_PATH, {
    method: "PUT",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(switches),
  });
}

beforeAll(async () => {
  server = await startDevServer({ port: 0, renderThreadUrl: FAKE_RENDER_THREAD_URL });
});

beforeEach(async () => {
  client = createInstallClient(server.url, { photoBase64, receipt: TEST_RECEIPT });
  await putSwitches({ mode: "normal" });
});

afterAll(() => server.close());

it("finishes a job for the test receipt", async () => {
  const { id } = await client.createJob();

  expect((await client.waitForJobEnd(id)).status).toBe("done");
});

it("refuses any other receipt", async () => {
  const response = await client.submitJob({ receipt: { store: "apple", purchaseToken: "other" } });

  expect(response.status).toBe(402);
});

describe("switches", () => {
  it("returns the last valid switches", async () => {
    await putSwitches({ mode: "slow" });
    await putSwitches({ mode: "unknown" });

    expect(await (await fetch(server.url + SWITCHES_PATH)).json()).toEqual({ mode: "slow" });
  });

  it.each([
    [undefined, "render_failed"],
    ["glasses_detected", "glasses_detected"],
  ])("fails a job uncounted for errorCode %s", async (errorCode, expectedErrorCode) => {
    await putSwitches({ mode: "failed", errorCode });

    const job = await client.waitForJobEnd((await client.createJob()).id);

    expect(job).toMatchObject({ errorCode: expectedErrorCode, quota: { remainingCount: 50 } });
  });

  it.each([
    ["subscription_required", 402],
    ["daily_limit_reached", 429],
  ])("refuses a submission with %s", async (mode, expectedStatus) => {
    await putSwitches({ mode });

    const response = await client.submitJob();

    expect(response.status).toBe(expectedStatus);
    expect((await response.json()).code).toBe(mode);
  });

  it("delays the render in the slow mode", async () => {
    const renderPreview = wrapRenderer(expect.unreachable, () => ({ mode: "slow" }));

    await expect(renderPreview({}, AbortSignal.timeout(20))).rejects.toThrow("aborted");
  });
});

describe("CORS", () => {
  it.each([
    ["http://localhost:5173", "http://localhost:5173"],
    ["http://127.0.0.1:4000", "http://127.0.0.1:4000"],
    ["http://localhost.example.test", null],
  ])("answers a preflight from %s with the origin %s", async (origin, expectedOrigin) => {
    const headers = { origin, "access-control-request-method": "POST" };

    const response = await fetch(`${server.url}/previews`, { method: "OPTIONS", headers });

    expect(response.headers.get("access-control-allow-origin")).toBe(expectedOrigin);
  });

  it("lets the browser read an error response", async () => {
    const headers = { origin: "http://localhost:5173" };

    const response = await fetch(`${server.url}/previews`, { method: "POST", headers });

    expect(response.status).toBe(401);
    expect(response.headers.get("access-control-allow-origin")).toBe(headers.origin);
  });
});
