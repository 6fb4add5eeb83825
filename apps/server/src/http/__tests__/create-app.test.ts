import { describe, expect, it } from "vitest";
import { createBlankImage } from "../../../test/photos";
import { openPostgresBackend } from "../../../test/postgres-backend";
import { RECEIPT, startTestServer, useBackend } from "../../../test/test-server";

const backend = useBackend(openPostgresBackend);

describe("requests", () => {
  it.each([
    ["a progressive JPEG", (image) => image.jpeg({ progressive: true })],
    ["a greyscale JPEG", (image) => image.toColourspace("b-w").jpeg()],
    ["a CMYK JPEG", (image) => image.toColourspace("cmyk").jpeg()],
    ["a JPEG with an EXIF orientation", (image) => image.withMetadata({ orientation: 6 }).jpeg()],
  ])("accepts %s at 1024 px", async (_name, encodeImage) => {
    const { client } = await startTestServer(backend.store);
    const photo = await encodeImage(createBlankImage(1024, 8)).toBuffer();

    expect((await client.submitJob({ photoBase64: photo.toString("base64") })).status).toBe(202);
  });

  it.each([
    ["previews", "application/json"],
    ["installs", "application/json"],
    ["installs", "application/x-www-form-urlencoded"],
  ])("accepts DELETE /%s/{id} with Content-Type %s and no body", async (resource, contentType) => {
    const { client, findStoredJob } = await startTestServer(backend.store);
    const job = await client.createJob();
    const id = resource === "previews" ? job.id : client.installId;
    const init = { method: "DELETE", headers: { "content-type": contentType } };

    const response = await client.sendRequest(`/${resource}/${id}`, init);

    expect(response.status).toBe(204);
    expect(await findStoredJob(job.id)).toBeUndefined();
  });

  it("ignores a __proto__ key in the body", async () => {
    const { client } = await startTestServer(backend.store);

    const response = await client.submitJob({ ["__proto__"]: { finishId: "unknown" } });

    expect(response.status).toBe(202);
    expect({}).not.toHaveProperty("finishId");
  });

  it("treats upper and lower case IDs as equal", async () => {
    const { client, createClient } = await startTestServer(backend.store);
    const job = await client.createJob();

    const upperCaseClient = createClient(client.installId.toUpperCase());

    expect(await upperCaseClient.getJob(job.id.toUpperCase())).toEqual(job);
  });

  it("allows no cross-origin access", async () => {
    const { client } = await startTestServer(backend.store);

    const response = await client.sendRequest("/health", {
      headers: { origin: "http://localhost" },
    });

    expect(response.headers.has("access-control-allow-origin")).toBe(false);
  });
});

describe("/openapi.json", () => {
  it("lists every route with its statuses", async () => {
    const { client } = await startTestServer(backend.store);

    const { paths } = await (await client.sendRequest("/openapi.json")).json();

    const operations = Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(
        ([method, { responses }]) => `${method} ${path} ${Object.keys(responses)}`,
      ),
    );
    expect(operations).toEqual([
      "post /previews 202,400,401,402,413,422,429,503",
      "get /previews/{id} 200,400,401,404,429,503",
      "delete /previews/{id} 204,400,401,429,503",
      "get /previews/{id}/result 200,400,401,404,429,503",
      "delete /installs/{id} 204,400,401,403,429,503",
      "get /health 200,503",
    ]);
  });

  it("describes the result as a JPEG", async () => {
    const { client } = await startTestServer(backend.store);

    const { paths } = await (await client.sendRequest("/openapi.json")).json();

    const { content } = paths["/previews/{id}/result"].get.responses[200];
    expect(Object.keys(content)).toEqual(["image/jpeg"]);
  });
});

describe("logs", () => {
  it("holds only the method, route pattern, status and duration of a request", async () => {
    const { client, logLines } = await startTestServer(backend.store);

    await client.deleteInstall();

    await expect.poll(() => logLines).toHaveLength(1);
    const { level, time, pid, hostname, ...fields } = JSON.parse(logLines[0]);
    expect(fields).toEqual({
      msg: "request completed",
      method: "DELETE",
      route: "/installs/:id",
      status: 204,
      durationMs: expect.any(Number),
    });
  });

  it("omits the URL of an unknown route and of a malformed path", async () => {
    const { client, logLines } = await startTestServer(backend.store);

    await client.sendRequest(`/previews/${client.installId}%zz`);
    await client.sendRequest(`/unknown/${client.installId}`);

    await expect.poll(() => logLines.join()).toContain('"status":404');
    expect(logLines.join()).not.toContain(client.installId);
  });

  it("keeps an unexpected error's message and properties out of the log and the response", async () => {
    const verifyReceipt = async ({ purchaseToken }) => {
      const cause = Object.assign(new Error(purchaseToken), { code: purchaseToken });
      throw new RangeError(`Invalid token\n    at ${purchaseToken}`, { cause });
    };
    const { client, logLines } = await startTestServer(backend.store, { verifyReceipt });

    const response = await client.submitJob();

    expect(response.status).toBe(500);
    expect(JSON.parse(logLines[0]).err.type).toBe("RangeError");
    expect(logLines.join() + (await response.text())).not.toContain(RECEIPT.purchaseToken);
  });

  it("logs a database error's SQLSTATE without the row's values", async () => {
    const insertTwice = (records) => (admission) =>
      records.insertAdmission(admission).then(() => records.insertAdmission(admission));
    const runTransaction = (installId, operation) =>
      backend.store.runTransaction(installId, (records) =>
        operation({ ...records, insertAdmission: insertTwice(records) }),
      );
    const { client, logLines } = await startTestServer({ ...backend.store, runTransaction });

    await client.submitJob();

    expect(JSON.parse(logLines[0]).err.cause).toEqual({
      type: "DatabaseError",
      code: "23505",
      stackFrames: expect.any(Array),
    });
  });

  it("names neither the job nor the install when a render fails", async () => {
    const { client, processJob, logLines } = await startTestServer(backend.store);
    const { id } = await client.createJob();

    await processJob(id, () => Promise.reject(new Error(`${id} ${client.installId}`)));

    expect(logLines.join()).toContain("render failed");
    expect(logLines.join()).not.toMatch(new RegExp(`${id}|${client.installId}`));
  });
});
