import { expect, it, onTestFinished } from "vitest";
import { createBlankImage } from "../../../test/photos";
import { createLogger } from "../../logger";
import { startRenderPool } from "../render-pool";

it("replaces the thread of an aborted render", async () => {
  const pool = await startRenderPool(1, createLogger("silent"));
  onTestFinished(() => pool.close());
  const request = { photo: await createBlankImage().jpeg().toBuffer(), promptKey: "frame-round" };
  const controller = new AbortController();
  const abortedRender = pool.renderPreview(request, controller.signal);

  controller.abort();

  await expect(abortedRender).rejects.toThrow("aborted");
  expect(await pool.renderPreview(request, new AbortController().signal)).toEqual({
    errorCode: "no_face",
  });
});
