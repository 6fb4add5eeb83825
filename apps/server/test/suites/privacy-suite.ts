import { once } from "node:events";
import { describe, expect, it, vi } from "vitest";
import {
  pauseOperation,
  renderFailure,
  renderResult,
  runConcurrently,
  startTestServer,
  verifyReceipt,
} from "../test-server";

export function describePrivacy(server, secondServer) {
  async function createFinishedJob() {
    const { id } = await server.client.createJob();
    await server.processJob(id);
    return id;
  }

  describe("another install", () => {
    it.each(["", "/result"])("cannot read /previews/{id}%s", async (suffix) => {
      const id = await createFinishedJob();

      const response = await server.createClient().sendRequest(`/previews/${id}${suffix}`);

      expect(response.status).toBe(404);
    });

    it("cannot delete a job", async () => {
      const id = await createFinishedJob();

      await server.createClient().deleteJob(id);

      expect((await server.client.getResult(id)).status).toBe(200);
    });

    it("cannot delete the install", async () => {
      const id = await createFinishedJob();

      const response = await server.createClient().deleteInstall(server.client.installId);

      expect(response.status).toBe(403);
      expect(await server.hasResult(id)).toBe(true);
    });

    it("deletes only its own data", async () => {
      const id = await createFinishedJob();

      await server.createClient().deleteInstall();

      expect(await server.client.getJob(id)).toMatchObject({
        status: "done",
        quota: { remainingCount: 49 },
      });
    });
  });

  describe("deletion", () => {
    it.each([
      ["finishes", (server, id) => server.processJob(id)],
      ["fails", (server, id) => server.processJob(id, renderFailure)],
      ["is cancelled", (server, id) => server.client.deleteJob(id)],
      ["is deleted with its install", (server) => server.client.deleteInstall()],
      [
        "misses its deadline",
        (server) => {
          server.advanceSeconds(50);
          return server.runMaintenance();
        },
      ],
    ])("deletes the photo when its job %s", async (_name, endJob) => {
      const { id } = await server.client.createJob();
      expect(await server.hasPhoto(id)).toBe(true);

      await endJob(server, id);

      expect(await server.hasPhoto(id)).toBe(false);
    });

    it("deletes the result with its job", async () => {
      const id = await createFinishedJob();

      const response = await server.client.deleteJob(id);

      expect(response.status).toBe(204);
      expect(await server.hasResult(id)).toBe(false);
    });

    it("deletes the jobs, images and usage of an install", async () => {
      const id = await createFinishedJob();

      const response = await server.client.deleteInstall();

      expect(response.status).toBe(204);
      expect(await server.findStoredJob(id)).toBeUndefined();
      expect(await server.hasResult(id)).toBe(false);
      expect(await server.getUsageCount()).toBe(0);
    });

    it.each([
      ["job", (client, id) => client.deleteJob(id)],
      ["install", (client) => client.deleteInstall()],
    ])("stores no result if the %s is deleted during the render", async (_name, deleteData) => {
      const { id } = await server.client.createJob();

      await server.processJob(id, () => deleteData(server.client, id).then(renderResult));

      expect(await server.hasResult(id)).toBe(false);
      expect(await server.findStoredJob(id)).toBeUndefined();
    });

    it("leaves no image when deletes race renders", async () => {
      await runConcurrently(30, async () => {
        const { id } = await server.client.createJob();
        await Promise.all([server.client.deleteJob(id), secondServer.processJob(id)]);

        expect([await server.hasPhoto(id), await server.hasResult(id)]).toEqual([false, false]);
      });
    });

    it("counts exactly the remaining jobs when deleting the install races admissions", async () => {
      const { client, findStoredJob, getUsageCount } = server;
      const admissions = Array.from({ length: 20 }, () => client.createJob());

      await Promise.race(admissions);
      await secondServer.createClient(client.installId).deleteInstall();

      const jobs = await Promise.all(admissions);
      const storedJobs = await Promise.all(jobs.map((job) => findStoredJob(job.id)));
      expect(await getUsageCount()).toBe(storedJobs.filter(Boolean).length);
    });

    it("does not admit an aborted upload after its install is deleted", async () => {
      const verification = pauseOperation(verifyReceipt);
      const runTransaction = vi.fn(server.options.store.runTransaction);
      const listeningServer = await startTestServer(
        { ...server.options.store, runTransaction },
        { verifyReceipt: verification.run },
      );
      const controller = new AbortController();
      const upload = listeningServer.client.submitJob({ signal: controller.signal });
      const [socket] = await once(listeningServer.app.server, "connection");
      await verification.started;

      controller.abort();
      await Promise.allSettled([upload, once(socket, "close")]);
      await listeningServer.client.deleteInstall();
      verification.resume();

      await expect.poll(() => runTransaction).toHaveResolvedWith({ outcome: "aborted" });
      expect(await listeningServer.getUsageCount()).toBe(0);
    });
  });

  describe("expiry", () => {
    it("keeps a result for 24 h", async () => {
      const id = await createFinishedJob();

      server.advanceSeconds(24 * 3600 - 1);
      await server.runMaintenance();

      expect((await server.client.getResult(id)).status).toBe(200);
    });

    it("serves no result after 24 h, even before maintenance runs", async () => {
      const id = await createFinishedJob();

      server.advanceSeconds(24 * 3600);

      expect((await server.client.getResult(id)).status).toBe(404);
    });

    it("deletes the job and its result after 24 h", async () => {
      const id = await createFinishedJob();

      server.advanceSeconds(24 * 3600);
      await server.runMaintenance();

      expect(await server.findStoredJob(id)).toBeUndefined();
      expect(await server.hasResult(id)).toBe(false);
    });

    it.each([
      [47, 1],
      [48, 0],
    ])("after %i h holds a usage count of %i", async (hours, expectedCount) => {
      await createFinishedJob();

      server.advanceSeconds(hours * 3600);
      await server.runMaintenance();

      expect(await server.getUsageCount()).toBe(expectedCount);
    });
  });
}
