/**
 * The state transitions of a job: queued -> running -> done, and from any of those to failed.
 * A refund commits together with the failure or deletion of its job, so it cannot repeat.
 */
import type { JobErrorCode } from "@facewise/contract";
import type { JobReference, PreviewContext, PreviewJob, PreviewRecords } from "./preview-store";

export function getPhotoKey(jobId: string): string {
  return `photos/${jobId}`;
}

export function getResultKey(jobId: string): string {
  return `results/${jobId}`;
}

export function isUnfinished(job: PreviewJob): boolean {
  return job.status === "queued" || job.status === "running";
}

export function isOverdue(job: PreviewJob, now: Date): boolean {
  return isUnfinished(job) && job.deadlineAt <= now;
}

export function isExpired(job: PreviewJob, now: Date): boolean {
  return job.expiresAt <= now;
}

/** Finds the job, unless it has expired or belongs to another install. */
export async function findVisibleJob(
  records: PreviewRecords,
  reference: JobReference,
  now: Date,
): Promise<PreviewJob | undefined> {
  const job = await records.findJob(reference.id);
  return job?.installId === reference.installId && !isExpired(job, now) ? job : undefined;
}

async function endJob(records: PreviewRecords, endedJob: PreviewJob): Promise<PreviewJob> {
  await records.updateJob(endedJob);
  await records.deleteJobImage(endedJob.id);
  await records.publishJobEnd(endedJob.id);
  return endedJob;
}

/** Replaces the photo of the unfinished `job` with `result`. Requires the install's lock. */
export async function completeJob(
  records: PreviewRecords,
  job: PreviewJob,
  result: Uint8Array,
): Promise<void> {
  const resultKey = getResultKey(job.id);
  await endJob(records, { ...job, status: "done", resultKey });
  await records.insertImage({ key: resultKey, jobId: job.id, bytes: result });
}

/** Refunds `job`, which must not have failed already. Requires the install's lock. */
export async function failJob(
  records: PreviewRecords,
  job: PreviewJob,
  errorCode: JobErrorCode,
): Promise<PreviewJob> {
  await records.decrementUsage(job.installId, job.usageDay);
  return endJob(records, {
    ...job,
    status: "failed",
    errorCode,
    idempotencyKey: null,
    resultKey: null,
  });
}

/**
 * Detects a failure that `job.status` does not show yet: a missed deadline, or a result that a
 * PostgreSQL crash removed.
 */
export async function detectFailure(
  records: PreviewRecords,
  job: PreviewJob,
  now: Date,
): Promise<JobErrorCode | undefined> {
  if (isOverdue(job, now)) return "timeout";
  if (job.resultKey && !(await records.hasImage(job.resultKey))) return "image_lost";
  return undefined;
}

/** Stores the failure that `detectFailure` finds, if any. Requires the install's lock. */
export async function reconcileJob(
  records: PreviewRecords,
  job: PreviewJob,
  now: Date,
): Promise<PreviewJob> {
  const errorCode = await detectFailure(records, job, now);
  return errorCode ? failJob(records, job, errorCode) : job;
}

/**
 * Locks the install, then passes the job's reconciled state to `operation`. Returns undefined
 * without calling `operation` if the job is not visible.
 */
export function withLockedJob<Result>(
  context: PreviewContext,
  reference: JobReference,
  operation: (job: PreviewJob, records: PreviewRecords) => Result | Promise<Result>,
): Promise<Result | undefined> {
  return context.store.runTransaction(reference.installId, async (records) => {
    const now = context.getNow();
    const job = await findVisibleJob(records, reference, now);
    return job && operation(await reconcileJob(records, job, now), records);
  });
}

/** Locks the install and returns the job's reconciled state. */
export function lockAndReconcileJob(
  context: PreviewContext,
  reference: JobReference,
): Promise<PreviewJob | undefined> {
  return withLockedJob(context, reference, (job) => job);
}
