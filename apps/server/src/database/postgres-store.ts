import AsyncLock from "async-lock";
import { sql } from "kysely";
import type { Logger } from "pino";
import { StorageError, type PreviewRecords, type PreviewStore } from "../previews/preview-store";
import { connectDatabase } from "./connect";
import { createImageQueries } from "./image-queries";
import { createJobQueries } from "./job-queries";
import { openJobQueue } from "./job-queue";
import { migrateDatabase } from "./migrate";
import type { Database } from "./schema";
import { createUsageQueries } from "./usage-queries";

function throwStorageError(cause: unknown): never {
  throw new StorageError("Database operation failed", { cause });
}

/** An advisory lock also covers an install that has no rows yet. It ends with `transaction`. */
async function lockInstall(transaction: Database, installId: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${installId}, 0))`.execute(transaction);
}

/** Connects to `databaseUrl`, applies pending migrations and starts the queue. */
export async function openPostgresStore(
  databaseUrl: string,
  logger: Logger,
): Promise<PreviewStore> {
  const database = connectDatabase(databaseUrl, logger);
  await migrateDatabase(database);
  const queue = await openJobQueue(databaseUrl, logger);

  const createRecords = (executor: Database): PreviewRecords => ({
    ...createJobQueries(executor),
    ...createUsageQueries(executor),
    ...createImageQueries(executor),
    enqueueJob: (jobId) => queue.enqueueJob(executor, jobId),
    publishJobEnd: (jobId) => queue.publishJobEnd(executor, jobId),
  });

  const pooledRecords = createRecords(database);

  const runLockedTransaction: PreviewStore["runTransaction"] = (installId, operation) =>
    database
      .transaction()
      // A stricter level would take its snapshot before the lock is granted.
      .setIsolationLevel("read committed")
      .execute(async (transaction) => {
        await lockInstall(transaction, installId);
        return operation(createRecords(transaction));
      });

  // A burst from one install queues here. Waiting in PostgreSQL would occupy the whole pool.
  const installMutex = new AsyncLock();

  return {
    runQuery: (operation) => operation(pooledRecords).catch(throwStorageError),

    runTransaction: (installId, operation) =>
      installMutex
        .acquire(installId, () => runLockedTransaction(installId, operation))
        .catch(throwStorageError),

    jobEndEvents: queue.jobEndEvents,
    consumeJobs: queue.consumeJobs,

    async checkHealth() {
      await sql`SELECT 1`.execute(database).catch(throwStorageError);
    },

    async close() {
      await queue.close();
      await database.destroy();
    },
  };
}
