import type { EventEmitter } from "node:events";
import type { FinishId, JobErrorCode, LookId, PreviewJobResponse } from "@facewise/contract";

export interface PreviewJob {
  readonly id: string;
  readonly installId: string;
  /** Null once the job has failed, so that a repeated request creates a new job. */
  readonly idempotencyKey: string | null;
  readonly lookId: LookId;
  readonly finishId: FinishId | null;
  readonly status: PreviewJobResponse["status"];
  readonly errorCode: JobErrorCode | null;
  /** The key of the rendered image. Set exactly when `status` is `done`. */
  readonly resultKey: string | null;
  /** The local day (YYYY-MM-DD) that was charged, and that a refund goes to. */
  readonly usageDay: string;
  readonly utcOffsetMinutes: number;
  readonly createdAt: Date;
  readonly deadlineAt: Date;
  readonly expiresAt: Date;
}

export type JobReference = Pick<PreviewJob, "id" | "installId">;

/** A job with everything else that its status response depends on. */
export interface JobSnapshot extends PreviewJob {
  /** Whether the image with `resultKey` exists. */
  readonly hasResult: boolean;
  /** The usage of the job's install. */
  readonly usageCountByDay: Partial<Record<string, number>>;
}

export interface DailyUsage {
  readonly installId: string;
  readonly day: string;
  readonly count: number;
  readonly expiresAt: Date;
}

/** A job has at most one image: its photo while it is unfinished, then its result. */
export interface JobImage {
  readonly key: string;
  readonly jobId: string;
  readonly bytes: Uint8Array;
}

/** The records that one admission writes. */
interface AdmissionRecords {
  readonly job: PreviewJob;
  readonly photo: JobImage;
  readonly usageExpiresAt: Date;
}

/** The storage operations on jobs, usage and images. They apply no rules. */
export interface PreviewRecords {
  findJob(jobId: string): Promise<PreviewJob | undefined>;
  findJobSnapshot(jobId: string): Promise<JobSnapshot | undefined>;
  findJobByIdempotencyKey(installId: string, key: string): Promise<PreviewJob | undefined>;
  /** Lists unfinished jobs with `deadlineAt <= now`, of one install or of all. */
  listOverdueJobs(now: Date, installId?: string): Promise<PreviewJob[]>;
  /** Inserts the job and its photo, and increments the usage count of `job.usageDay`. */
  insertAdmission(admission: AdmissionRecords): Promise<void>;
  updateJob(job: PreviewJob): Promise<void>;
  /** Deletes the job and its image. */
  deleteJob(jobId: string): Promise<void>;
  /** Deletes the install's jobs and their images, and returns the job IDs. */
  deleteInstallJobs(installId: string): Promise<string[]>;
  deleteExpiredJobs(now: Date): Promise<void>;

  getUsageCount(installId: string, day: string): Promise<number>;
  decrementUsage(installId: string, day: string): Promise<void>;
  deleteInstallUsage(installId: string): Promise<void>;
  deleteExpiredUsage(now: Date): Promise<void>;

  hasImage(key: string): Promise<boolean>;
  readImage(key: string): Promise<Uint8Array | undefined>;
  insertImage(image: JobImage): Promise<void>;
  deleteJobImage(jobId: string): Promise<void>;

  enqueueJob(jobId: string): Promise<void>;
  /** Emits `jobId` on `jobEndEvents` in every process, when the transaction commits. */
  publishJobEnd(jobId: string): Promise<void>;
}

type RecordsOperation<Result> = (records: PreviewRecords) => Promise<Result>;

/** The database and the job queue. Unrelated to the app stores in `subscriptions/`. */
export interface PreviewStore {
  /** Runs `operation` without a lock: for reads, and for deleting expired records. */
  runQuery<Result>(operation: RecordsOperation<Result>): Promise<Result>;
  /**
   * Runs `operation` atomically, while no other transaction for `installId` runs in any process.
   * Every change to a live record goes through here, which decides all races between them.
   */
  runTransaction<Result>(installId: string, operation: RecordsOperation<Result>): Promise<Result>;
  /** The event names are job IDs. Events are lost while the database is unreachable. */
  readonly jobEndEvents: EventEmitter;
  /** Calls `handler` at least once for each enqueued job, `concurrency` jobs at a time. */
  consumeJobs(concurrency: number, handler: (jobId: string) => Promise<void>): Promise<void>;
  checkHealth(): Promise<void>;
  /** Waits for running handlers, then releases the connections. */
  close(): Promise<void>;
}

/** `runQuery`, `runTransaction` or `checkHealth` failed. */
export class StorageError extends Error {
  override readonly name = "StorageError";
}

/** The dependencies of the preview rules. */
export interface PreviewContext {
  readonly store: PreviewStore;
  readonly getNow: () => Date;
}
