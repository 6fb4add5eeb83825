/** Messaging between processes, on pg-boss: jobs go to workers, and job ends go to waiters. */
import { EventEmitter } from "node:events";
import { sql } from "kysely";
import { fromKysely, PgBoss } from "pg-boss";
import type { Logger } from "pino";
import { JOB_DEADLINE_SECONDS } from "../previews/admit-job";
import type { PreviewStore } from "../previews/preview-store";
import type { Database } from "./schema";

const QUEUE_NAME = "render_preview";
const JOB_END_CHANNEL = "preview_job_end";
const POOL_SIZE = 4;
const QUEUE_ROW_RETENTION_SECONDS = 3600;

/** Queue rows outlive a deleted job, so they hold nothing but its random ID. */
interface QueuePayload {
  readonly jobId: string;
}

interface JobQueue extends Pick<PreviewStore, "jobEndEvents" | "consumeJobs" | "close"> {
  enqueueJob(transaction: Database, jobId: string): Promise<void>;
  publishJobEnd(transaction: Database, jobId: string): Promise<void>;
}

async function startBoss(databaseUrl: string, logger: Logger): Promise<PgBoss> {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    schedule: false,
    useListenNotify: true,
    superviseIntervalSeconds: 5,
    monitorIntervalSeconds: 5,
    maintenanceIntervalSeconds: 600,
  });
  boss.on("error", (error) => logger.warn({ err: error }, "queue operation failed"));
  await boss.start();
  await boss.createQueue(QUEUE_NAME, {
    notify: true,
    heartbeatSeconds: 10,
    expireInSeconds: JOB_DEADLINE_SECONDS,
    retryLimit: 2,
    retentionSeconds: QUEUE_ROW_RETENTION_SECONDS,
    deleteAfterSeconds: QUEUE_ROW_RETENTION_SECONDS,
  });
  return boss;
}

export async function openJobQueue(databaseUrl: string, logger: Logger): Promise<JobQueue> {
  const boss = await startBoss(databaseUrl, logger);
  const jobEndEvents = new EventEmitter().setMaxListeners(Infinity);
  const listener = await boss.getDb().listen?.(
    JOB_END_CHANNEL,
    (jobId) => jobEndEvents.emit(jobId),
    () => logger.debug("listening for job ends"),
  );

  return {
    jobEndEvents,

    async enqueueJob(transaction, jobId) {
      const payload: QueuePayload = { jobId };
      await boss.send(QUEUE_NAME, payload, { db: fromKysely(transaction.withoutPlugins()) });
    },

    async publishJobEnd(transaction, jobId) {
      await sql`SELECT pg_notify(${JOB_END_CHANNEL}, ${jobId})`.execute(transaction);
    },

    async consumeJobs(concurrency, handler) {
      await boss.work<QueuePayload>(
        QUEUE_NAME,
        { localConcurrency: concurrency, notifyPollingIntervalSeconds: 2 },
        ([message]) =>
          handler(message.data.jobId).catch((error: unknown) => {
            logger.error({ err: error }, "job attempt failed");
            // pg-boss stores the thrown error in the queue row, and `error` can hold row values.
            throw new Error("Job attempt failed");
          }),
      );
    },

    async close() {
      await listener?.close();
      await boss.stop({ graceful: true });
    },
  };
}
