import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { getPhotoKey } from "../../src/previews/job-state";
import { PHOTO, renderFailure, runConcurrently } from "../test-server";

export function describeAdmission(server, secondServer) {
  /** Submits one job and stores 49 copies of it. Returns the ID of the submitted job. */
  async function exhaustQuota(submission?) {
    const job = await server.findStoredJob((await server.client.createJob(submission)).id);
    await server.options.store.runTransaction(job.installId, async (records) => {
      for (const id of Array.from({ length: 49 }, () => randomUUID())) {
        await records.insertAdmission({
          job: { ...job, id, idempotencyKey: id },
          photo: { key: getPhotoKey(id), jobId: id, bytes: PHOTO },
          usageExpiresAt: job.expiresAt,
        });
      }
    });
    return job.id;
  }

  describe("quota", () => {
    it("admits a job and reports the remaining quota", async () => {
      const { client } = server;

      const response = await client.submitJob();

      expect(response.status).toBe(202);
      expect(await response.json()).toEqual({
        id: expect.any(String),
        status: "queued",
        quota: { dailyLimit: 50, remainingCount: 49, resetsAt: "2030-06-16T00:00:00.000Z" },
      });
    });

    it("admits exactly 50 of 200 concurrent requests over two API instances", async () => {
      const clients = [server.client, secondServer.createClient(server.client.installId)];

      const responses = await runConcurrently(200, (index) => clients[index % 2].submitJob());

      expect(responses.filter(({ status }) => status === 202)).toHaveLength(50);
      expect(responses.filter(({ status }) => status === 429)).toHaveLength(150);
      expect(await server.getUsageCount()).toBe(50);
    });

    it("counts each install separately", async () => {
      await server.client.createJob();

      const job = await server.createClient().createJob();

      expect(job.quota.remainingCount).toBe(49);
    });

    it.each([
      [-840, "2030-06-15T14:00:00.000Z"],
      [345, "2030-06-15T18:15:00.000Z"],
      [840, "2030-06-16T10:00:00.000Z"],
    ])("lifts the limit for offset %i at %s", async (utcOffsetMinutes, resetsAt) => {
      const { client, setTime } = server;
      setTime(Date.parse(resetsAt) - 1);
      await exhaustQuota({ utcOffsetMinutes });

      const refusal = await client.submitJob({ utcOffsetMinutes });
      setTime(resetsAt);
      const job = await client.createJob({ utcOffsetMinutes });

      expect(await refusal.json()).toMatchObject({
        code: "daily_limit_reached",
        quota: { remainingCount: 0, resetsAt },
      });
      expect(job.quota.remainingCount).toBe(49);
    });

    it("resets the count at local midnight for every hour from -14 to +14", async () => {
      for (let offsetHours = -14; offsetHours <= 14; offsetHours++) {
        const client = server.createClient();
        const midnightTime = Date.UTC(2030, 5, 16, -offsetHours);
        server.setTime(midnightTime - 1);
        const job = await client.createJob({ utcOffsetMinutes: offsetHours * 60 });
        expect((await client.getJob(job.id)).quota.remainingCount).toBe(49);

        server.setTime(midnightTime);

        expect((await client.getJob(job.id)).quota.remainingCount).toBe(50);
      }
    });

    it.each([
      [-1_000_000, "2030-06-15T14:00:00.000Z"],
      [1_000_000, "2030-06-16T10:00:00.000Z"],
    ])("clamps offset %i to 14 hours", async (utcOffsetMinutes, expectedResetsAt) => {
      const { client } = server;

      const job = await client.createJob({ utcOffsetMinutes });

      expect(job.quota.resetsAt).toBe(expectedResetsAt);
    });

    it("refunds overdue jobs before it checks the limit", async () => {
      const { client, advanceSeconds } = server;
      await exhaustQuota();
      advanceSeconds(50);

      const job = await client.createJob();

      expect(job.quota.remainingCount).toBe(49);
    });
  });

  describe("idempotency", () => {
    const submission = { idempotencyKey: "preview'1; --" };

    it("makes one job of 40 concurrent duplicates over two API instances", async () => {
      const clients = [server.client, secondServer.createClient(server.client.installId)];

      const jobs = await runConcurrently(40, (index) => clients[index % 2].createJob(submission));

      expect(new Set(jobs.map((job) => job.id)).size).toBe(1);
      expect(await server.getUsageCount()).toBe(1);
    });

    it("returns a finished job at no cost", async () => {
      const { client, processJob } = server;
      const { id } = await client.createJob(submission);
      await processJob(id);

      const job = await client.createJob(submission);

      expect(job).toMatchObject({ id, status: "done", quota: { remainingCount: 49 } });
    });

    it("returns the job when the limit is reached", async () => {
      const { client } = server;
      const id = await exhaustQuota(submission);

      expect(await client.createJob(submission)).toMatchObject({
        id,
        quota: { remainingCount: 0 },
      });
    });

    it("scopes a key to its install", async () => {
      const job = await server.client.createJob(submission);

      const otherJob = await server.createClient().createJob(submission);

      expect(otherJob.id).not.toBe(job.id);
    });

    it.each([
      ["failed", (server, jobId) => server.processJob(jobId, renderFailure)],
      ["was cancelled", (server, jobId) => server.client.deleteJob(jobId)],
      ["missed its deadline", (server) => server.advanceSeconds(50)],
      [
        "expired",
        async (server, jobId) => {
          await server.processJob(jobId);
          server.advanceSeconds(24 * 3600);
        },
      ],
      [
        "lost its result",
        async (server, jobId) => {
          await server.processJob(jobId);
          await server.options.store.runQuery((records) => records.deleteJobImage(jobId));
        },
      ],
    ])("makes one new job of concurrent retries after the job %s", async (_name, endJob) => {
      const firstJob = await server.client.createJob(submission);
      await endJob(server, firstJob.id);

      const [job, ...duplicates] = await runConcurrently(5, () =>
        server.client.createJob(submission),
      );

      expect(job.id).not.toBe(firstJob.id);
      expect(job).toMatchObject({ status: "queued", quota: { remainingCount: 49 } });
      expect(duplicates).toEqual([job, job, job, job]);
    });
  });
}
