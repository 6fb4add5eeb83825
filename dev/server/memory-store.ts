import { EventEmitter } from "node:events";
import PQueue from "p-queue";
import type { PreviewRecords, PreviewStore } from "../../apps/server/src/previews/preview-store";
import { createMemoryRecords } from "./memory-records";

/**
 * A `PreviewStore` for one process. Operations run one at a time, which stands in for the install
 * lock. No record operation can fail, so transactions need no rollback.
 */
export function createMemoryStore(): PreviewStore {
  const operationQueue = new PQueue({ concurrency: 1 });
  const jobQueue = new PQueue({ autoStart: false });
  const jobEndEvents = new EventEmitter().setMaxListeners(Infinity);
  let jobHandler: ((jobId: string) => Promise<void>) | undefined;

  const records: PreviewRecords = {
    ...createMemoryRecords(),
    enqueueJob: async (jobId) => void jobQueue.add(async () => jobHandler?.(jobId)),
    publishJobEnd: async (jobId) => void jobEndEvents.emit(jobId),
  };

  return {
    runQuery: (operation) => operationQueue.add(() => operation(records)),
    runTransaction: (_installId, operation) => operationQueue.add(() => operation(records)),
    jobEndEvents,

    async consumeJobs(concurrency, handler) {
      jobHandler = handler;
      jobQueue.concurrency = concurrency;
      jobQueue.start();
    },

    checkHealth: () => Promise.resolve(),

    async close() {
      jobQueue.pause();
      await jobQueue.onPendingZero();
    },
  };
}
