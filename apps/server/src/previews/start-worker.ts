import { startMaintenance } from "./maintenance";
import { processJob, type WorkerContext } from "./process-job";

/**
 * Renders queued jobs, `concurrency` at a time, and runs maintenance. The returned function waits
 * for the running renders and closes `context.store`.
 */
export async function startWorker(
  context: WorkerContext,
  concurrency: number,
): Promise<() => Promise<void>> {
  await context.store.consumeJobs(concurrency, (jobId) => processJob(context, jobId));
  const stopMaintenance = startMaintenance(context, context.logger);

  return async () => {
    await stopMaintenance();
    await context.store.close();
  };
}
