import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  pauseOperation,
  renderFailure,
  renderResult,
  runConcurrently,
  START_DAY,
} from "../test-server";

export function describeRefunds(server, secondServer) {
  const deleteImage = (jobId) =>
    server.options.store.runQuery((records) => records.deleteJobImage(jobId));

  /** The finished job keeps the count above zero, where a second refund would show. */
  async function createFinishedJob() {
    await server.processJob((await server.client.createJob()).id);
  }

  describe("refunds", () => {
    it.each([
      ["the renderer refuses", "no_face", (server, id) => server.processJob(id, renderFailure)],
      [
        "the renderer throws",
        "render_failed",
        (server, id) => server.processJob(id, () => Promise.reject(new Error("out of memory"))),
      ],
      ["no worker runs", "timeout", (server) => server.advanceSeconds(50)],
      [
        "the render ends after the deadline",
        "timeout",
        (server, id) =>
          server.processJob(id, () => {
            server.advanceSeconds(50);
            return renderResult();
          }),
      ],
      [
        "the photo is lost",
        "image_lost",
        (server, id) => deleteImage(id).then(() => server.processJob(id)),
      ],
      [
        "the result is lost",
        "image_lost",
        (server, id) => server.processJob(id).then(() => deleteImage(id)),
      ],
    ])("fails the job uncounted when %s", async (_name, errorCode, causeFailure) => {
      await createFinishedJob();
      const { id } = await server.client.createJob();

      await causeFailure(server, id);

      expect(await server.client.getJob(id)).toEqual({
        id,
        status: "failed",
        errorCode,
        quota: expect.objectContaining({ remainingCount: 49 }),
      });
    });

    it("refunds an overdue job that nobody requests", async () => {
      await createFinishedJob();
      await server.client.createJob();
      server.advanceSeconds(50);

      await server.runMaintenance();

      expect(await server.getUsageCount()).toBe(1);
    });

    it("refunds a cancelled job", async () => {
      const { client, getUsageCount } = server;
      await createFinishedJob();

      await client.deleteJob((await client.createJob()).id);

      expect(await getUsageCount()).toBe(1);
    });

    it("does not refund a finished job that is deleted", async () => {
      const { client, processJob, getUsageCount } = server;
      const { id } = await client.createJob();
      await processJob(id);

      await client.deleteJob(id);

      expect(await getUsageCount()).toBe(1);
    });

    it("refunds the charged day after midnight", async () => {
      server.setTime(`${START_DAY}T23:59:59Z`);
      const { id } = await server.client.createJob();
      server.advanceSeconds(2);
      await server.client.createJob();

      await server.processJob(id, renderFailure);

      expect(await server.getUsageCount(START_DAY)).toBe(0);
      expect(await server.getUsageCount("2030-06-16")).toBe(1);
    });

    it("refunds once when failure, deadline and cancellation race", async () => {
      await createFinishedJob();
      const lateClient = secondServer.createClient(server.client.installId);
      const jobs = await runConcurrently(20, () => server.client.createJob());
      const renders = jobs.map(() => pauseOperation(renderFailure));
      const attempts = jobs.map((job, index) => server.processJob(job.id, renders[index].run));
      await Promise.all(renders.map((render) => render.started));
      secondServer.advanceSeconds(50);

      const requests = jobs.flatMap(({ id }) => [
        server.client.deleteJob(id),
        lateClient.deleteJob(id),
        lateClient.getResult(id),
      ]);
      renders.forEach((render) => render.resume());
      await Promise.all([secondServer.runMaintenance(), ...attempts]);
      const responses = await Promise.all(requests);

      expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([204, 404]));
      expect(await server.getUsageCount()).toBe(1);
    });

    it("charges a job exactly if it finished, for any order of events", async () => {
      const events = {
        finish: (id) => server.processJob(id),
        fail: (id) => server.processJob(id, renderFailure),
        cancel: (id) => server.client.deleteJob(id),
        passDeadline: () => server.advanceSeconds(50),
        poll: (id) => server.client.sendRequest(`/previews/${id}`),
        maintain: () => server.runMaintenance(),
      };
      const eventNames = Object.keys(events);
      const eventOrders = fc.shuffledSubarray(eventNames, { minLength: eventNames.length });

      await fc.assert(
        fc.asyncProperty(eventOrders, async (names) => {
          const initialCount = await server.getUsageCount();
          const { id } = await server.client.createJob();

          for (const name of names) await events[name](id);

          const firstChange = names.find((name) => name !== "poll" && name !== "maintain");
          const expectedCharge = firstChange === "finish" ? 1 : 0;
          expect(await server.getUsageCount()).toBe(initialCount + expectedCharge);
        }),
        { seed: 1, numRuns: 25 },
      );
    });
  });
}
