import type { RenderRequest } from "@facewise/renderer";
import type { Logger } from "pino";
import { Piscina } from "piscina";
import sharp from "sharp";
import type { RenderOutcome, RenderPreview } from "./render-preview";

const RENDER_THREAD_URL = new URL("./render-thread.ts", import.meta.url);

interface RenderPool {
  /** Aborting a running render terminates its thread, and the pool starts a replacement. */
  readonly renderPreview: RenderPreview;
  close(): Promise<void>;
}

/** A blank photo runs the decoder and the face detector, and then ends as `no_face`. */
async function createWarmUpRequest(): Promise<RenderRequest> {
  const image = sharp({ create: { width: 256, height: 256, channels: 3, background: "gray" } });
  return { photo: await image.jpeg().toBuffer(), promptKey: "frame-round" };
}

/**
 * Starts `threadCount` threads that run the module at `threadUrl`, and resolves when they are warm.
 * A render on the main thread would block the queue's heartbeats.
 */
export async function startRenderPool(
  threadCount: number,
  logger: Logger,
  threadUrl = RENDER_THREAD_URL,
): Promise<RenderPool> {
  const pool = new Piscina<RenderRequest, RenderOutcome>({
    filename: threadUrl.href,
    execArgv: ["--import", new URL("./register-tsx.js", import.meta.url).href],
    minThreads: threadCount,
    maxThreads: threadCount,
    // A smaller young generation makes V8 free the typed arrays of a render sooner.
    resourceLimits: { maxYoungGenerationSizeMb: 24 },
  });
  pool.on("error", (error) => logger.error({ err: error }, "render thread failed"));

  const warmUpRequest = await createWarmUpRequest();
  await Promise.all(Array.from({ length: threadCount }, () => pool.run(warmUpRequest)));

  return {
    renderPreview: (request, signal) => pool.run(request, { signal }),
    close: () => pool.destroy(),
  };
}
