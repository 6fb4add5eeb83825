import { readWorkerConfig } from "./config/process-config";
import { openPostgresStore } from "./database/postgres-store";
import { createLogger } from "./logger";
import { startWorker } from "./previews/start-worker";
import { startRenderPool } from "./rendering/render-pool";
import { runProcess } from "./run-process";

await runProcess(async () => {
  const { databaseUrl, logLevel, renderThreadCount } = readWorkerConfig(process.env);
  const logger = createLogger(logLevel);
  const store = await openPostgresStore(databaseUrl, logger);
  const pool = await startRenderPool(renderThreadCount, logger);
  const stopWorker = await startWorker(
    { store, logger, renderPreview: pool.renderPreview, getNow: () => new Date() },
    renderThreadCount,
  );
  logger.info({ renderThreadCount }, "ready");

  return {
    logger,
    async close() {
      await stopWorker();
      await pool.close();
    },
  };
});
