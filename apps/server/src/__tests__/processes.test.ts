import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import { createInstallClient } from "../../test/install-client";
import { createPortraitJpeg } from "../../test/photos";
import { openPostgresBackend } from "../../test/postgres-backend";
import { startServerProcess } from "../../test/server-process";
import { createCredentialFiles } from "../../test/stores/credential-files";
import { pauseOperation, PHOTO, startTestServer, useBackend } from "../../test/test-server";

const API_ENTRY_URL = new URL("../api-main.ts", import.meta.url);
const WORKER_ENTRY_URL = new URL("../worker-main.ts", import.meta.url);
const PORTRAIT = await createPortraitJpeg(512);

const backend = useBackend(openPostgresBackend);
const startServer = () => startTestServer(backend.store, { getNow: () => new Date() });

describe("the worker process", () => {
  let worker;
  beforeAll(async () => {
    const environment = { DATABASE_URL: backend.database.url, RENDER_THREAD_COUNT: "1" };
    worker = await startServerProcess(WORKER_ENTRY_URL, environment);
  });
  afterAll(() => worker.stop("SIGKILL"));

  it.each(["frame-round", "beard-full-beard", "haircut-long-layers"])(
    "renders %s",
    async (lookId) => {
      const { client } = await startServer();
      const { id } = await client.createJob({ lookId, photoBase64: PORTRAIT.toString("base64") });

      expect((await client.waitForJobEnd(id)).status).toBe("done");

      const result = Buffer.from(await (await client.getResult(id)).arrayBuffer());
      expect(await sharp(result).metadata()).toMatchObject({ format: "jpeg", width: 512 });
      expect(result.equals(PORTRAIT)).toBe(false);
    },
  );

  it.each([
    ["a truncated JPEG", "invalid_photo", PORTRAIT.subarray(0, PORTRAIT.length / 2)],
    ["a photo without a face", "no_face", PHOTO],
  ])("fails %s with %s at no cost", async (_name, errorCode, photo) => {
    const { client } = await startServer();
    const { id } = await client.createJob({ photoBase64: photo.toString("base64") });

    const job = await client.waitForJobEnd(id);

    expect(job).toMatchObject({ errorCode, quota: { remainingCount: 50 } });
  });

  it("finishes its running job on SIGTERM", async () => {
    const { client } = await startServer();
    // The worker is suspended until the lock is held, so it cannot end the job before SIGTERM.
    worker.sendSignal("SIGSTOP");
    const { id } = await client.createJob({ photoBase64: PORTRAIT.toString("base64") });
    const unlockInstall = await lockInstall(client.installId);
    worker.sendSignal("SIGCONT");
    await expect.poll(listLockWaiters).toHaveLength(1);

    const exitCode = worker.stop("SIGTERM");
    await unlockInstall();

    expect(await exitCode).toBe(0);
    expect((await client.getJob(id)).status).toBe("done");
  });
});

describe("the API process", () => {
  const { appleVariables } = createCredentialFiles();
  let api;
  beforeAll(async () => {
    api = await startServerProcess(API_ENTRY_URL, {
      DATABASE_URL: backend.database.url,
      PORT: "0",
      FACEWISE_PRODUCT_ID: "pro.weekly",
      ...appleVariables,
    });
  });
  afterAll(() => api.stop("SIGKILL"));

  // The token fails the local signature check, so the process sends no request to Apple.
  it("refuses the test receipt", async () => {
    const client = createInstallClient(api.url, {
      photoBase64: PHOTO.toString("base64"),
      receipt: { store: "apple", purchaseToken: "test-receipt" },
    });

    expect((await client.submitJob()).status).toBe(402);
  });

  it("deletes the photo of an overdue job while no worker runs", async () => {
    const { client, setTime, hasPhoto } = await startTestServer(backend.store);
    setTime(Date.now() - 50_000);

    const { id } = await client.createJob();

    await expect.poll(() => hasPhoto(id), { interval: 250 }).toBe(false);
  });

  it("answers a request in progress on SIGTERM", async () => {
    const client = createInstallClient(api.url, {});
    const unlockInstall = await lockInstall(client.installId);
    const deletion = client.deleteInstall();
    await expect.poll(listLockWaiters).toHaveLength(1);

    const exitCode = api.stop("SIGTERM");
    await vi.waitUntil(() => isRefusingConnections(api.url), { timeout: 60_000 });
    await unlockInstall();

    expect((await deletion).status).toBe(204);
    expect(await exitCode).toBe(0);
  });
});

/** Takes the lock of `installId` and returns the function that releases it. */
async function lockInstall(installId) {
  const operation = pauseOperation(() => undefined);
  const transaction = backend.store.runTransaction(installId, operation.run);
  await operation.started;
  return () => {
    operation.resume();
    return transaction;
  };
}

function listLockWaiters() {
  return backend.executeSql(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'",
  );
}

async function isRefusingConnections(url) {
  const [healthCheck] = await Promise.allSettled([fetch(`${url}/health`)]);
  return healthCheck.status === "rejected";
}
