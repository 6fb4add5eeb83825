import { FakeFileStore } from "../../../../../test/fakes/fake-file-store";
import { createPreviewClient } from "../http-preview-client";

const SERVER_URL = "https://server.test/api";
const QUOTA = { dailyLimit: 50, remainingCount: 49, resetsAt: "2026-06-11T00:00:00.000Z" };
const JOB = { id: "22222222-2222-4222-8222-222222222222", status: "queued", quota: QUOTA };
const REQUEST = { lookId: "beard-goatee", utcOffsetMinutes: 60, photoBase64: "AAAA" } as const;
const AUTHORIZATION = { Authorization: "Bearer install-1" };

const { signal } = new AbortController();
const context = { installId: "install-1", signal };
const client = createPreviewClient({ serverUrl: SERVER_URL, fileStore: new FakeFileStore() });

function mockResponse(status: number, body?: object | string) {
  const text = typeof body === "object" ? JSON.stringify(body) : body;
  jest.mocked(fetch).mockResolvedValueOnce(new Response(text, { status }));
}

describe("requests", () => {
  it("posts JSON with the idempotency key", async () => {
    mockResponse(202, JOB);

    await client.createJob(REQUEST, "preview-1", context);

    expect(fetch).toHaveBeenLastCalledWith(`${SERVER_URL}/previews`, {
      method: "POST",
      headers: {
        ...AUTHORIZATION,
        "Content-Type": "application/json",
        "Idempotency-Key": "preview-1",
      },
      body: JSON.stringify(REQUEST),
      signal,
    });
  });

  it("polls with Prefer: wait=2", async () => {
    mockResponse(200, JOB);

    await client.waitForJob("job-1", context);

    expect(fetch).toHaveBeenLastCalledWith(`${SERVER_URL}/previews/job-1`, {
      method: "GET",
      headers: { ...AUTHORIZATION, Prefer: "wait=2" },
      signal,
    });
  });

  it.each([
    ["GET", "/result", () => client.downloadResult("/result", "p1.jpg", context)],
    ["DELETE", "/previews/job-1", () => client.deleteJob("job-1", context)],
    ["DELETE", "/installs/install-1", () => client.deleteInstall(context)],
  ])("authorizes %s %s", async (method, path, sendRequest) => {
    mockResponse(method === "GET" ? 200 : 204);

    await sendRequest();

    expect(fetch).toHaveBeenLastCalledWith(SERVER_URL + path, {
      method,
      headers: AUTHORIZATION,
      signal,
    });
  });
});

describe("job responses", () => {
  it("ignores a field that a newer server adds", async () => {
    mockResponse(200, { ...JOB, queuePosition: 3 });

    expect(await client.waitForJob(JOB.id, context)).toEqual(JOB);
  });

  it.each([
    ["head_covered", "head_covered"],
    ["added_in_a_later_release", "render_failed"],
  ])("reads errorCode %s as %s", async (errorCode, expectedCode) => {
    mockResponse(200, { ...JOB, status: "failed", errorCode });

    expect(await client.waitForJob(JOB.id, context)).toMatchObject({ errorCode: expectedCode });
  });
});

describe("errors", () => {
  it.each([
    [402, { code: "subscription_required", message: "No active subscription" }],
    [429, { code: "daily_limit_reached", message: "No previews left", quota: QUOTA }],
    [503, { code: "store_unavailable", message: "The store timed out" }],
  ])("rejects with the ErrorResponse of status %i", async (status, body) => {
    mockResponse(status, body);

    await expect(client.createJob(REQUEST, "preview-1", context)).rejects.toMatchObject(body);
  });

  it.each([
    ["a proxy's error page", 502, "<html>Bad Gateway</html>", "service_unavailable"],
    ["a captive portal", 200, "<html>Sign in</html>", "unreachable"],
    ["truncated JSON", 200, '{"id":', "unreachable"],
    ["JSON that is not a job", 200, "{}", "unreachable"],
  ])("rejects %s", async (_description, status, body, expectedCode) => {
    mockResponse(status, body);

    await expect(client.waitForJob(JOB.id, context)).rejects.toMatchObject({ code: expectedCode });
  });

  it.each([
    ["a poll", () => client.waitForJob(JOB.id, context)],
    ["a download", () => client.downloadResult("/result", "p1.jpg", context)],
  ])("rejects %s without a connection as unreachable", async (_description, sendRequest) => {
    jest.mocked(fetch).mockRejectedValueOnce(new TypeError("Network request failed"));

    await expect(sendRequest()).rejects.toMatchObject({ code: "unreachable" });
  });

  it.each([
    [404, "not_found"],
    [500, "service_unavailable"],
  ])("rejects a download with status %i as %s", async (status, code) => {
    mockResponse(status);

    await expect(client.downloadResult("/result", "p1.jpg", context)).rejects.toMatchObject({
      code,
    });
  });
});
