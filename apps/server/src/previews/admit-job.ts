import { randomUUID } from "node:crypto";
import {
  DAILY_PREVIEW_LIMIT,
  RESULT_RETENTION_HOURS,
  USAGE_RETENTION_HOURS,
  type FinishId,
  type LookId,
  type Quota,
} from "@facewise/contract";
import { failJob, getPhotoKey, isExpired, reconcileJob } from "./job-state";
import type { PreviewContext, PreviewJob, PreviewRecords } from "./preview-store";
import { clampUtcOffset, createQuota, getLocalDay } from "./quota";

/** Shorter than the app's 60 s timeout, so that the app receives the failure and the refund. */
export const JOB_DEADLINE_SECONDS = 50;

const HOUR_MS = 3_600_000;

interface JobRequest {
  readonly installId: string;
  readonly idempotencyKey: string;
  readonly lookId: LookId;
  readonly finishId?: FinishId;
  readonly utcOffsetMinutes: number;
  readonly photo: Uint8Array;
  readonly isClientConnected: () => boolean;
  /** Counts a new job against its subscription's rate limit. Returns false at the limit. */
  readonly tryCountJob: () => boolean;
}

export type Admission =
  | { readonly outcome: "admitted"; readonly job: PreviewJob; readonly quota: Quota }
  | { readonly outcome: "daily_limit_reached"; readonly quota: Quota }
  | { readonly outcome: "rate_limited" | "aborted" };

/**
 * Finds the job that has the request's idempotency key and can still deliver a result. A job that
 * cannot is deleted or failed, which frees the key.
 */
async function findRepeatedJob(
  records: PreviewRecords,
  request: JobRequest,
  now: Date,
): Promise<PreviewJob | undefined> {
  const storedJob = await records.findJobByIdempotencyKey(
    request.installId,
    request.idempotencyKey,
  );
  if (!storedJob) return undefined;
  if (isExpired(storedJob, now)) {
    await records.deleteJob(storedJob.id);
    return undefined;
  }
  const job = await reconcileJob(records, storedJob, now);
  return job.status === "failed" ? undefined : job;
}

/**
 * Returns the usage count of `day`. At the limit, it first refunds the overdue jobs that maintenance
 * has not reached yet, so that they cause no refusal.
 */
async function reconcileUsageCount(
  records: PreviewRecords,
  installId: string,
  day: string,
  now: Date,
): Promise<number> {
  const usageCount = await records.getUsageCount(installId, day);
  if (usageCount < DAILY_PREVIEW_LIMIT) return usageCount;
  for (const overdueJob of await records.listOverdueJobs(now, installId)) {
    await failJob(records, overdueJob, "timeout");
  }
  return records.getUsageCount(installId, day);
}

async function createJob(
  records: PreviewRecords,
  request: JobRequest,
  usageDay: string,
  now: Date,
): Promise<PreviewJob> {
  const job: PreviewJob = {
    id: randomUUID(),
    installId: request.installId,
    idempotencyKey: request.idempotencyKey,
    lookId: request.lookId,
    finishId: request.finishId ?? null,
    status: "queued",
    errorCode: null,
    resultKey: null,
    usageDay,
    utcOffsetMinutes: clampUtcOffset(request.utcOffsetMinutes),
    createdAt: now,
    deadlineAt: new Date(now.getTime() + JOB_DEADLINE_SECONDS * 1000),
    expiresAt: new Date(now.getTime() + RESULT_RETENTION_HOURS * HOUR_MS),
  };
  await records.insertAdmission({
    job,
    photo: { key: getPhotoKey(job.id), jobId: job.id, bytes: request.photo },
    usageExpiresAt: new Date(now.getTime() + USAGE_RETENTION_HOURS * HOUR_MS),
  });
  await records.enqueueJob(job.id);
  return job;
}

/** Charges the quota, stores the job with its photo and enqueues it, in one transaction. */
export function admitJob(context: PreviewContext, request: JobRequest): Promise<Admission> {
  return context.store.runTransaction<Admission>(request.installId, async (records) => {
    // The app aborts its uploads before it deletes its install. Checking under the lock keeps an
    // upload that the deletion overtook from storing a photo afterwards.
    if (!request.isClientConnected()) return { outcome: "aborted" };

    const now = context.getNow();
    const repeatedJob = await findRepeatedJob(records, request, now);

    const day = getLocalDay(now, clampUtcOffset(request.utcOffsetMinutes));
    const usageCount = await reconcileUsageCount(records, request.installId, day.date, now);
    const quota = createQuota(day, usageCount);
    if (repeatedJob) return { outcome: "admitted", job: repeatedJob, quota };
    if (usageCount >= DAILY_PREVIEW_LIMIT) return { outcome: "daily_limit_reached", quota };
    if (!request.tryCountJob()) return { outcome: "rate_limited" };

    const job = await createJob(records, request, day.date, now);
    return { outcome: "admitted", job, quota: createQuota(day, usageCount + 1) };
  });
}
