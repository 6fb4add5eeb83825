import { on } from "node:events";
import pTimeout from "p-timeout";
import { detectFailure, findVisibleJob, isUnfinished, lockAndReconcileJob } from "./job-state";
import type { JobReference, PreviewContext, PreviewJob } from "./preview-store";

/** Reads the job's current state. Takes the install's lock only to store a detected failure. */
async function readJob(
  context: PreviewContext,
  reference: JobReference,
): Promise<PreviewJob | undefined> {
  const now = context.getNow();
  const { job, errorCode } = await context.store.runQuery(async (records) => {
    const job = await findVisibleJob(records, reference, now);
    return { job, errorCode: job && (await detectFailure(records, job, now)) };
  });
  return errorCode ? lockAndReconcileJob(context, reference) : job;
}

/**
 * Returns the job as soon as it has ended, or in its current state after `timeoutMs`. Holds no
 * database connection while it waits.
 */
export async function waitForJob(
  context: PreviewContext,
  reference: JobReference,
  timeoutMs: number,
): Promise<PreviewJob | undefined> {
  if (timeoutMs === 0) return readJob(context, reference);

  // Subscribing before the first read leaves no interval in which the job can end unnoticed.
  const jobEnds = on(context.store.jobEndEvents, reference.id);
  try {
    const job = await readJob(context, reference);
    if (!job || !isUnfinished(job)) return job;
    await pTimeout(jobEnds.next(), { milliseconds: timeoutMs, message: false });
    return await readJob(context, reference);
  } finally {
    await jobEnds.return?.();
  }
}

/** Reads the rendered JPEG. Returns undefined unless the job is done. */
export async function readResult(
  context: PreviewContext,
  reference: JobReference,
): Promise<Uint8Array | undefined> {
  const resultKey = (await readJob(context, reference))?.resultKey;
  if (!resultKey) return undefined;
  return context.store.runQuery((records) => records.readImage(resultKey));
}
