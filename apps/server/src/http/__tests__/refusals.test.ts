import { describe, expect, it } from "vitest";
import { createBlankImage } from "../../../test/photos";
import { openPostgresBackend } from "../../../test/postgres-backend";
import {
  PHOTO,
  RECEIPT,
  renderFailure,
  startTestServer,
  useBackend,
} from "../../../test/test-server";
import { StoreUnavailableError } from "../../subscriptions/subscription";

const backend = useBackend(openPostgresBackend);

/** Returns `PHOTO` with the size in its start-of-frame segment replaced. */
function createPhotoWithHeaderSize(edgePx) {
  const photo = Buffer.from(PHOTO);
  const segmentOffset = photo.indexOf(Buffer.from([0xff, 0xc0]));
  photo.writeUInt16BE(edgePx, segmentOffset + 5);
  photo.writeUInt16BE(edgePx, segmentOffset + 7);
  return photo;
}

async function expectRefusal(server, response, status, code, messagePart = "") {
  expect(await response.json()).toEqual({ code, message: expect.stringContaining(messagePart) });
  expect(response.status).toBe(status);
  expect(response.headers.get("cache-control")).toBe("no-store");
  expect(await server.getUsageCount()).toBe(0);
}

describe("invalid submissions", async () => {
  it.each([
    ["malformed JSON", "application/json", '{"lookId":', "not valid JSON"],
    ["an empty body", "application/json", "", "cannot be empty"],
    ["a JPEG body", "image/jpeg", PHOTO, "Content-Type must be application/json"],
    ["JSON sent as text", "text/plain", "{}", "Content-Type must be application/json"],
  ])("refuses %s", async (_name, contentType, body, messagePart) => {
    const server = await startTestServer(backend.store);
    const headers = { "content-type": contentType, "idempotency-key": "preview-1" };

    const response = await server.client.sendRequest("/previews", {
      method: "POST",
      headers,
      body,
    });

    await expectRefusal(server, response, 400, "invalid_request", messagePart);
  });

  it.each([
    ["lookId", { lookId: "frame-monocle" }],
    ["finishId", { lookId: "beard-goatee", finishId: "gold" }],
    ["utcOffsetMinutes", { utcOffsetMinutes: 0.5 }],
    ["photoBase64", { photoBase64: undefined }],
    ["idempotency-key", { idempotencyKey: "" }],
    ["idempotency-key", { idempotencyKey: "k".repeat(129) }],
  ])("names an invalid %s", async (fieldName, submission) => {
    const server = await startTestServer(backend.store);

    const response = await server.client.submitJob(submission);

    await expectRefusal(server, response, 400, "invalid_request", fieldName);
  });

  it.each([
    ["text", Buffer.from("not an image"), "not a base64-encoded JPEG"],
    ["a PNG", await createBlankImage().png().toBuffer(), "not a base64-encoded JPEG"],
    ["a JPEG truncated in its header", PHOTO.subarray(0, 40), "not a base64-encoded JPEG"],
    ["a 1025 px JPEG", await createBlankImage(8, 1025).jpeg().toBuffer(), "8 x 1025 px"],
    ["a 60000 px header", createPhotoWithHeaderSize(60_000), "60000 x 60000 px"],
  ])("refuses %s as a photo", async (_name, photo, messagePart) => {
    const server = await startTestServer(backend.store);

    const response = await server.client.submitJob({ photoBase64: photo.toString("base64") });

    await expectRefusal(server, response, 422, "invalid_photo", messagePart);
  });

  it.each([3, 20])("refuses a body over %i MiB", async (sizeMib) => {
    const server = await startTestServer(backend.store);

    const response = await server.client.submitJob({ photoBase64: "A".repeat(sizeMib * 2 ** 20) });

    await expectRefusal(server, response, 413, "payload_too_large", "3145728 bytes");
  });
});

describe("credentials", () => {
  it.each(["", "Bearer install-1", "Bearer 00000000-0000-0000-0000-000000000000"])(
    "refuses the Authorization header '%s'",
    async (authorization) => {
      const server = await startTestServer(backend.store);
      const init = { method: "POST", headers: { authorization } };

      const response = await server.client.sendRequest("/previews", init);

      await expectRefusal(server, response, 401, "invalid_install_id");
      expect(response.headers.get("www-authenticate")).toBe("Bearer");
    },
  );

  it("answers 403 to the deletion of an install ID that is not a UUID", async () => {
    const server = await startTestServer(backend.store);

    await expectRefusal(server, await server.client.deleteInstall("install-1"), 403, "forbidden");
  });

  it.each([
    ["no receipt", undefined],
    ["an inactive receipt", { ...RECEIPT, purchaseToken: "expired" }],
  ])("answers 402 for %s", async (_name, receipt) => {
    const server = await startTestServer(backend.store);

    const response = await server.client.submitJob({ receipt });

    await expectRefusal(server, response, 402, "subscription_required");
  });

  it("answers 503 during a store outage", async () => {
    const verifyReceipt = () => Promise.reject(new StoreUnavailableError());
    const server = await startTestServer(backend.store, { verifyReceipt });

    await expectRefusal(server, await server.client.submitJob(), 503, "store_unavailable");
  });
});

describe("paths", () => {
  it.each([
    ["/previews/job-1", 400, "invalid_request"],
    ["/previews/%zz", 400, "invalid_request"],
    ["/dev/switches", 404, "not_found"],
  ])("answers %s with %i", async (path, status, code) => {
    const server = await startTestServer(backend.store);

    await expectRefusal(server, await server.client.sendRequest(path), status, code);
  });
});

describe("the address limit", () => {
  const rateLimits = { addressRequestsPerMinute: 1, subscriptionJobsPerDay: 300 };

  it("applies across routes", async () => {
    const server = await startTestServer(backend.store, { rateLimits });
    await server.client.deleteInstall();

    const response = await server.client.submitJob();

    await expectRefusal(server, response, 429, "rate_limited");
    expect(Number(response.headers.get("retry-after"))).toBeGreaterThan(0);
  });

  it("exempts /health", async () => {
    const { client } = await startTestServer(backend.store, { rateLimits });
    await client.deleteInstall();

    expect((await client.sendRequest("/health")).status).toBe(200);
  });

  it.each([
    ["follows", "loopback", 200],
    ["ignores", "uniquelocal", 429],
  ])("%s X-Forwarded-For when %s is trusted", async (_name, trustedProxies, expectedStatus) => {
    const { client } = await startTestServer(backend.store, { rateLimits, trustedProxies });
    const sendFromAddress = (address) =>
      client.sendRequest("/openapi.json", { headers: { "x-forwarded-for": address } });
    await sendFromAddress("192.0.2.1");

    expect((await sendFromAddress("192.0.2.2")).status).toBe(expectedStatus);
  });
});

describe("the subscription limit", () => {
  const rateLimits = { addressRequestsPerMinute: 1200, subscriptionJobsPerDay: 1 };

  it("applies across installs", async () => {
    const server = await startTestServer(backend.store, { rateLimits });
    await server.createClient().createJob();

    const response = await server.client.submitJob();

    await expectRefusal(server, response, 429, "rate_limited");
    expect(Number(response.headers.get("retry-after"))).toBeGreaterThan(23 * 3600);
  });

  it("counts each subscription separately", async () => {
    const { client } = await startTestServer(backend.store, { rateLimits });
    await client.createJob({ receipt: { ...RECEIPT, purchaseToken: "active-other" } });

    expect((await client.submitJob()).status).toBe(202);
  });

  it("counts a failed job", async () => {
    const { client, processJob } = await startTestServer(backend.store, { rateLimits });
    await processJob((await client.createJob()).id, renderFailure);

    expect((await client.submitJob()).status).toBe(429);
  });

  it("does not apply to a repeated key", async () => {
    const { client } = await startTestServer(backend.store, { rateLimits });
    await client.createJob({ idempotencyKey: "preview-1" });

    expect((await client.submitJob({ idempotencyKey: "preview-1" })).status).toBe(202);
  });
});
