import { describe, expect, it, onTestFinished } from "vitest";
import { openPostgresBackend } from "../../../test/postgres-backend";
import { ADMIN_DATABASE_URL, executeSql } from "../../../test/temporary-database";
import {
  pauseOperation,
  RECEIPT,
  runConcurrently,
  startTestServer,
  useBackend,
} from "../../../test/test-server";
import { createLogger } from "../../logger";
import { openPostgresStore } from "../postgres-store";

const backend = useBackend(openPostgresBackend);

describe("stored data", () => {
  it("keeps images in an unlogged table", async () => {
    const rows = await backend.executeSql(
      "SELECT relpersistence FROM pg_class WHERE relname = 'job_image'",
    );

    expect(rows).toEqual([{ relpersistence: "u" }]);
  });

  it("puts only the job ID in the queue", async () => {
    const { client } = await startTestServer(backend.store);
    const { id } = await client.createJob();

    const rows = await backend.executeSql("SELECT data FROM pgboss.job");

    expect(rows).toContainEqual({ data: { jobId: id } });
  });

  it("keeps the message of a job handler's error out of the queue", async () => {
    const { client } = await startTestServer(backend.store);
    const workerStore = await openPostgresStore(backend.database.url, createLogger("silent"));
    onTestFinished(() => workerStore.close());
    await client.createJob();
    const readQueue = async () =>
      JSON.stringify(await backend.executeSql("SELECT * FROM pgboss.job"));

    await workerStore.consumeJobs(1, () => Promise.reject(new Error(client.installId)));

    await expect.poll(readQueue).toContain("Job attempt failed");
    expect(await readQueue()).not.toContain(client.installId);
  });

  it("stores no receipt", async () => {
    const { client } = await startTestServer(backend.store);
    await client.createJob();

    const rows = await backend.executeSql("SELECT * FROM preview_job, daily_usage");

    expect(JSON.stringify(rows)).toContain(client.installId);
    expect(JSON.stringify(rows)).not.toContain(RECEIPT.purchaseToken);
  });

  it("rolls back the charge, the job, the photo and the queue row together", async () => {
    const countRows = () =>
      backend.executeSql(`SELECT
        (SELECT count(*) FROM daily_usage) AS usage_count,
        (SELECT count(*) FROM preview_job) AS job_count,
        (SELECT count(*) FROM job_image) AS image_count,
        (SELECT count(*) FROM pgboss.job) AS queue_count`);
    const runTransaction = (installId, operation) =>
      backend.store.runTransaction(installId, async (records) => {
        await operation(records);
        throw new Error("Failure before commit");
      });
    const { client } = await startTestServer({ ...backend.store, runTransaction });
    const initialCounts = await countRows();

    const response = await client.submitJob();

    expect(response.status).toBe(503);
    expect(await countRows()).toEqual(initialCounts);
  });
});

describe("connections", () => {
  it("admits a job while another install has more transactions than the pool has connections", async () => {
    const { client, createClient } = await startTestServer(backend.store);
    const { installId } = createClient();
    const operation = pauseOperation(() => undefined);
    const burst = runConcurrently(40, () => backend.store.runTransaction(installId, operation.run));
    await operation.started;

    const response = await client.submitJob();
    operation.resume();
    await burst;

    expect(response.status).toBe(202);
  });

  it("admits a job while more requests wait than the pool has connections", async () => {
    const { client, processJob } = await startTestServer(backend.store);
    const { id } = await client.createJob();
    const waiting = runConcurrently(40, () => client.getJob(id, 10));
    await expect.poll(() => backend.store.jobEndEvents.listenerCount(id)).toBe(40);

    const response = await client.submitJob();
    await processJob(id);

    expect(response.status).toBe(202);
    expect(new Set((await waiting).map((job) => job.status))).toEqual(new Set(["done"]));
  });
});

describe("an outage", () => {
  const allowConnections = (isAllowed) =>
    executeSql(
      ADMIN_DATABASE_URL,
      `ALTER DATABASE ${backend.database.name} ALLOW_CONNECTIONS ${isAllowed}`,
    );
  const terminateConnections = () =>
    executeSql(
      ADMIN_DATABASE_URL,
      "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1",
      [backend.database.name],
    );

  it("gives 503 until the database accepts connections again", async () => {
    const { client } = await startTestServer(backend.store);
    const { id } = await client.createJob();

    await allowConnections(false);
    await expect.poll(terminateConnections).toEqual([]);
    const responses = await Promise.all([
      client.submitJob(),
      client.sendRequest(`/previews/${id}`),
      client.getResult(id),
      client.deleteJob(id),
      client.deleteInstall(),
      client.sendRequest("/health"),
    ]);
    await allowConnections(true);

    for (const response of responses) {
      expect(response.status).toBe(503);
      expect((await response.json()).code).toBe("service_unavailable");
    }
    expect((await client.createJob()).quota.remainingCount).toBe(48);
  });
});
