import { describe, expect, it, onTestFinished, vi } from "vitest";
import { pauseOperation, PHOTO, renderFailure, renderResult, RESULT } from "../test-server";

export function describeRendering(server) {
  describe("rendering", () => {
    it("passes the photo, the look and the finish to the renderer", async () => {
      const { client, processJob } = server;
      const { id } = await client.createJob({ lookId: "frame-aviator", finishId: "silver" });
      const renderPreview = vi.fn(renderResult);

      await processJob(id, renderPreview);

      expect(renderPreview).toHaveBeenCalledExactlyOnceWith(
        { photo: PHOTO, promptKey: "frame-aviator", finishId: "silver" },
        expect.any(AbortSignal),
      );
    });

    it("reports running during the render", async () => {
      const { client, processJob } = server;
      const { id } = await client.createJob();
      const render = pauseOperation(renderResult);
      const processing = processJob(id, render.run);
      await render.started;

      const job = await client.getJob(id);
      render.resume();
      await processing;

      expect(job.status).toBe("running");
    });

    it("serves the result at resultUrl", async () => {
      const { client, processJob } = server;
      const { id } = await client.createJob();
      await processJob(id, async () => ({ image: new Uint8Array(RESULT) }));

      const response = await client.sendRequest((await client.getJob(id)).resultUrl);

      expect(Object.fromEntries(response.headers)).toMatchObject({
        "content-type": "image/jpeg",
        "content-length": String(RESULT.length),
        "cache-control": "no-store",
      });
      expect(Buffer.from(await response.arrayBuffer())).toEqual(RESULT);
    });

    it("has no result for an unfinished job", async () => {
      const { client } = server;
      const { id } = await client.createJob();

      expect((await client.getResult(id)).status).toBe(404);
    });

    it("does not render a finished job again", async () => {
      const { client, processJob } = server;
      const { id } = await client.createJob();
      const renderPreview = vi.fn(renderResult);

      await processJob(id, renderPreview);
      await processJob(id, renderPreview);

      expect(renderPreview).toHaveBeenCalledOnce();
    });

    it("keeps the result of a redelivery when the first attempt fails later", async () => {
      const { client, processJob } = server;
      const { id } = await client.createJob();

      await processJob(id, async () => {
        await processJob(id, renderResult);
        return renderFailure();
      });

      expect(await client.getJob(id)).toMatchObject({
        status: "done",
        quota: { remainingCount: 49 },
      });
    });

    it("keeps a finished job after its deadline", async () => {
      const { client, processJob, advanceSeconds } = server;
      const { id } = await client.createJob();
      await processJob(id);

      advanceSeconds(60);

      expect((await client.getJob(id)).status).toBe("done");
    });

    it("aborts a render at the deadline and fails its job with timeout", async () => {
      const { client, processJob, advanceSeconds } = server;
      const { id } = await client.createJob();
      advanceSeconds(20);
      const createSignal = vi.spyOn(AbortSignal, "timeout").mockReturnValue(AbortSignal.abort());
      onTestFinished(() => createSignal.mockRestore());

      await processJob(id, async (_request, signal) => signal.throwIfAborted());

      expect(createSignal).toHaveBeenCalledWith(30_000);
      expect((await client.getJob(id)).errorCode).toBe("timeout");
    });

    it("starts no render within 5 s of the deadline", async () => {
      const { client, processJob, advanceSeconds } = server;
      const { id } = await client.createJob();
      const renderPreview = vi.fn(renderResult);
      advanceSeconds(46);

      await processJob(id, renderPreview);

      expect(renderPreview).not.toHaveBeenCalled();
      expect((await client.getJob(id)).errorCode).toBe("timeout");
    });
  });
}
