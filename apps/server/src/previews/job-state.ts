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

/** An expired job and another install's job are treated as if they did not exist. */
export function isVisible(job: PreviewJob, reference: JobReference, now: Date): boolean {
  return job.installId === reference.installId && !isExpired(job, now);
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
export function detectFailure(
  job: PreviewJob,
  hasResult: boolean,
  now: Date,
): JobErrorCode | undefined {
  if (isOverdue(job, now)) return "timeout";
  if (job.status === "done" && !hasResult) return "image_lost";
  return undefined;
}

/** Stores the failure that `detectFailure` finds, if any. Requires the install's lock. */
export async function reconcileJob(
  records: PreviewRecords,
  job: PreviewJob,
  now: Date,
): Promise<PreviewJob> {
  const hasResult = job.resultKey !== null && (await records.hasImage(job.resultKey));
  const errorCode = detectFailure(job, hasResult, now);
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
    const job = await records.findJob(reference.id);
    if (!job || !isVisible(job, reference, now)) return undefined;
    return operation(await reconcileJob(records, job, now), records);
  });
}

export function lockAndReconcileJob(
  context: PreviewContext,
  reference: JobReference,
): Promise<void> {
  return withLockedJob(context, reference, () => undefined);
}
