import { expect, it, onTestFinished } from "vitest";
import { BLOCKING_LOOK_ID, FAKE_RENDER_THREAD_URL } from "../../../test/fake-render-thread";
import { createLogger } from "../../logger";
import { startRenderPool } from "../render-pool";

it("replaces a blocked thread when its render is aborted", async () => {
  const pool = await startRenderPool(1, createLogger("silent"), FAKE_RENDER_THREAD_URL);
  onTestFinished(() => pool.close());
  const photo = Uint8Array.of(1, 2, 3);
  const renderLook = (promptKey, signal) => pool.renderPreview({ photo, promptKey }, signal);

  await expect(renderLook(BLOCKING_LOOK_ID, AbortSignal.timeout(50))).rejects.toThrow("aborted");

  expect(await renderLook("frame-round", new AbortController().signal)).toEqual({ image: photo });
});
