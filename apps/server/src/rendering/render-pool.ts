import type { RenderRequest } from "@facewise/renderer";
import type { Logger } from "pino";
import { Piscina } from "piscina";
import type { RenderOutcome, RenderPreview } from "./render-preview";

export interface RenderPool {
  /** Aborting a running render terminates its thread, and the pool starts a replacement. */
  readonly renderPreview: RenderPreview;
  close(): Promise<void>;
}

/**
 * Starts `threadCount` render threads and resolves when they have loaded the models. Renders run
 * off the main thread, where they would block the queue's heartbeats.
 */
export async function startRenderPool(threadCount: number, logger: Logger): Promise<RenderPool> {
  const pool = new Piscina<RenderRequest | undefined, RenderOutcome>({
    filename: new URL("./render-thread.ts", import.meta.url).href,
    execArgv: ["--import", new URL("./register-tsx.js", import.meta.url).href],
    minThreads: threadCount,
    maxThreads: threadCount,
  });
  pool.on("error", (error) => logger.error({ err: error }, "render thread failed"));
  await Promise.all(
    Array.from({ length: threadCount }, () => pool.run(undefined, { name: "confirmReady" })),
  );
  return {
    renderPreview: (request, signal) => pool.run(request, { name: "renderPreview", signal }),
    close: () => pool.destroy(),
  };
}
