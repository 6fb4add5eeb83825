/** A worker process whose renderer returns the photo unchanged after RENDER_DELAY_MS. */
import { setTimeout as sleep } from "node:timers/promises";
import * as z from "zod";
import { openPostgresStore } from "../../../apps/server/src/database/postgres-store";
import { createLogger } from "../../../apps/server/src/logger";
import { startWorker } from "../../../apps/server/src/previews/start-worker";
import type { RenderPreview } from "../../../apps/server/src/rendering/render-preview";
import { runProcess } from "../../../apps/server/src/run-process";

const { DATABASE_URL, RENDER_DELAY_MS, JOB_CONCURRENCY } = z
  .object({
    DATABASE_URL: z.string(),
    RENDER_DELAY_MS: z.coerce.number(),
    JOB_CONCURRENCY: z.coerce.number(),
  })
  .parse(process.env);

const renderPreview: RenderPreview = ({ photo }) => sleep(RENDER_DELAY_MS, { image: photo });

await runProcess(async () => {
  const logger = createLogger("info");
  const store = await openPostgresStore(DATABASE_URL, logger);
  const context = { store, logger, renderPreview, getNow: () => new Date() };
  const close = await startWorker(context, JOB_CONCURRENCY);
  logger.info("ready");
  return { logger, close };
});
