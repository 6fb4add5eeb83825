import { on } from "node:events";
import type { Quota } from "@facewise/contract";
import pTimeout from "p-timeout";
import { detectFailure, isUnfinished, isVisible, lockAndReconcileJob } from "./job-state";
import type { JobReference, PreviewContext, PreviewJob } from "./preview-store";
import { createQuota, getLocalDay } from "./quota";

export interface JobWithQuota {
  readonly job: PreviewJob;
  readonly quota: Quota;
}

/**
 * Reads the job, and today's quota at the job's UTC offset, in one query. Takes the install's lock
 * only to store a detected failure.
 */
async function readJob(
  context: PreviewContext,
  reference: JobReference,
): Promise<JobWithQuota | undefined> {
  const job = await context.store.runQuery((records) => records.findJobSnapshot(reference.id));
  const now = context.getNow();
  if (!job || !isVisible(job, reference, now)) return undefined;

  if (detectFailure(job, job.hasResult, now)) {
    await lockAndReconcileJob(context, reference);
    return readJob(context, reference);
  }
  const day = getLocalDay(now, job.utcOffsetMinutes);
  return { job, quota: createQuota(day, job.usageCountByDay[day.date] ?? 0) };
}

/**
 * Returns the job as soon as it has ended, or in its current state after `timeoutMs`. Holds no
 * database connection while it waits.
 */
export async function waitForJob(
  context: PreviewContext,
  reference: JobReference,
  timeoutMs: number,
): Promise<JobWithQuota | undefined> {
  if (timeoutMs === 0) return readJob(context, reference);

  // Subscribing before the first read leaves no interval in which the job can end unnoticed.
  const jobEnds = on(context.store.jobEndEvents, reference.id);
  try {
    const initialState = await readJob(context, reference);
    if (!initialState || !isUnfinished(initialState.job)) return initialState;
    await pTimeout(jobEnds.next(), { milliseconds: timeoutMs, fallback: () => undefined });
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
  const resultKey = (await readJob(context, reference))?.job.resultKey;
  if (!resultKey) return undefined;
  return context.store.runQuery((records) => records.readImage(resultKey));
}
