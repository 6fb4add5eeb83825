import { describe, expect, it, vi } from "vitest";
import { waitForJob } from "../../src/previews/read-job";
import { renderFailure } from "../test-server";

/** Longer than the test timeout, so that only an event can end the wait. */
const WAIT_TIMEOUT_MS = 3_600_000;

export function describeWaiting(server, secondServer) {
  describe("waiting", () => {
    it.each([
      ["finishes", (server, id) => server.processJob(id), "done"],
      ["fails", (server, id) => server.processJob(id, renderFailure), "failed"],
      ["deletes", (server, id) => server.client.deleteJob(id), undefined],
      ["deletes the install of", (server) => server.client.deleteInstall(), undefined],
    ])("ends when another process %s the job", async (_name, endJob, expectedStatus) => {
      const { id } = await server.client.createJob();
      const runQuery = vi.fn(secondServer.options.store.runQuery);
      const context = { ...server.options, store: { ...secondServer.options.store, runQuery } };
      const waiting = waitForJob(context, await server.findStoredJob(id), WAIT_TIMEOUT_MS);
      await expect.poll(() => runQuery).toHaveResolved();

      await endJob(server, id);

      expect((await waiting)?.job.status).toBe(expectedStatus);
    });

    it("does not wait for a job that has ended", async () => {
      const { id } = await server.client.createJob();
      await server.processJob(id);

      const { job } = await waitForJob(
        server.options,
        await server.findStoredJob(id),
        WAIT_TIMEOUT_MS,
      );

      expect(job.status).toBe("done");
    });

    it("answers with the current status after the preferred time, and unsubscribes", async () => {
      const { client } = server;
      const { id } = await client.createJob();

      const job = await client.getJob(id, 1);

      expect(job.status).toBe("queued");
      expect(server.options.store.jobEndEvents.eventNames()).toEqual([]);
    });
  });
}
