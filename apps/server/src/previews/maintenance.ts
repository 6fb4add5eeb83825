import type { Logger } from "pino";
import { lockAndReconcileJob } from "./job-state";
import type { PreviewContext } from "./preview-store";

const MAINTENANCE_INTERVAL_MS = 5000;

/** Fails overdue jobs and deletes expired records. Safe to run in several processes at once. */
export async function runMaintenance(context: PreviewContext): Promise<void> {
  const now = context.getNow();
  for (const job of await context.store.runQuery((records) => records.listOverdueJobs(now))) {
    await lockAndReconcileJob(context, job);
  }
  await context.store.runQuery(async (records) => {
    await records.deleteExpiredJobs(now);
    await records.deleteExpiredUsage(now);
  });
}

/** Schedules `runMaintenance`. The returned function stops it and waits for the current run. */
export function startMaintenance(context: PreviewContext, logger: Logger): () => Promise<void> {
  let currentRun: Promise<void> | undefined;
  const timer = setInterval(() => {
    currentRun ??= runMaintenance(context)
      .catch((error: unknown) => logger.error({ err: error }, "maintenance failed"))
      .finally(() => {
        currentRun = undefined;
      });
  }, MAINTENANCE_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
