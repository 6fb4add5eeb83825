import {
  createPreviewRequestSchema,
  DAILY_PREVIEW_LIMIT,
  type HttpErrorCode,
  type JobErrorCode,
  type Quota,
} from "@facewise/contract";
import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { v4 as createUuid } from "uuid";
import type { HttpRequest } from "./fake-network";

const JOB_DEADLINE_MS = 50_000;
const LONG_POLL_MS = 2_000;

interface Job {
  readonly id: string;
  readonly installId: string;
  readonly idempotencyKey: string | null;
  readonly usageKey: string;
  readonly endTime: number;
  readonly image: string;
  status: "running" | "done" | "failed";
  errorCode?: JobErrorCode;
}

/** Returns the content of the image that the server renders for `lookId`. */
export function createPreviewImage(lookId: string, finishId = "none") {
  return `preview of ${lookId}, finish ${finishId}`;
}

function getUsageKey(installId: string) {
  return `${installId} ${new Date().toDateString()}`;
}

function createErrorResponse(status: number, code: HttpErrorCode, quota?: Quota) {
  return Response.json({ code, message: code, quota }, { status });
}

/** The HTTP contract's idempotency, quota and refunds, in the time zone of the test process. */
export class FakePreviewServer {
  readonly jobs = new Map<string, Job>();
  /** A job that would take longer than its deadline fails with `timeout`. */
  renderDurationMs = 500;
  /** Fails each new job with this code. */
  jobErrorCode: JobErrorCode | undefined;
  acceptsReceipts = true;
  /** False ignores `Prefer: wait`. */
  supportsLongPolling = true;
  private readonly usageCounts = new Map<string, number>();

  getUsageCount(installId: string) {
    return this.usageCounts.get(getUsageKey(installId)) ?? 0;
  }

  setUsageCount(installId: string, usageCount: number) {
    this.usageCounts.set(getUsageKey(installId), usageCount);
  }

  handleRequest = async (request: HttpRequest) => {
    const installId = request.headers.get("Authorization")?.replace("Bearer ", "");
    if (!installId) return createErrorResponse(401, "invalid_install_id");
    if (request.method === "POST") return this.submitJob(installId, request);

    const [, collection, id, subresource] = request.path.split("/");
    if (collection === "installs") {
      return id === installId ? this.deleteInstall(id) : createErrorResponse(403, "forbidden");
    }
    const job = this.listJobs(installId).find((candidate) => candidate.id === id);
    if (request.method === "DELETE") return this.deleteJobs(job ? [job] : []);
    if (!job) return createErrorResponse(404, "not_found");
    if (subresource !== "result") return this.pollJob(job, request);
    return job.status === "done" ? new Response(job.image) : createErrorResponse(404, "not_found");
  };

  private submitJob(installId: string, { headers, body }: HttpRequest) {
    const { data: submission } = createPreviewRequestSchema.safeParse(body);
    if (!submission) return createErrorResponse(400, "invalid_request");
    if (!submission.receipt || !this.acceptsReceipts) {
      return createErrorResponse(402, "subscription_required");
    }

    const idempotencyKey = headers.get("Idempotency-Key");
    const repeatedJob = this.listJobs(installId).find(
      (job) => job.idempotencyKey === idempotencyKey && job.status !== "failed",
    );
    if (repeatedJob) return this.createJobResponse(202, repeatedJob);
    const quota = this.getQuota(installId);
    if (quota.remainingCount === 0) return createErrorResponse(429, "daily_limit_reached", quota);

    const image = createPreviewImage(submission.lookId, submission.finishId);
    return this.createJobResponse(202, this.startJob({ installId, idempotencyKey, image }));
  }

  private startJob(fields: Pick<Job, "installId" | "idempotencyKey" | "image">) {
    const durationMs = Math.min(this.renderDurationMs, JOB_DEADLINE_MS);
    const errorCode = this.renderDurationMs > JOB_DEADLINE_MS ? "timeout" : this.jobErrorCode;
    const job: Job = {
      ...fields,
      id: createUuid(),
      usageKey: getUsageKey(fields.installId),
      endTime: Date.now() + durationMs,
      status: "running",
    };
    this.jobs.set(job.id, job);
    this.addUsage(job, 1);
    setTimeout(() => this.endJob(job, errorCode), durationMs);
    return job;
  }

  private endJob(job: Job, errorCode: JobErrorCode | undefined) {
    if (job.status !== "running") return;
    job.status = errorCode ? "failed" : "done";
    job.errorCode = errorCode;
    if (errorCode) this.addUsage(job, -1);
  }

  private async pollJob(job: Job, { headers }: HttpRequest) {
    const isLongPoll = this.supportsLongPolling && headers.get("Prefer") === "wait=2";
    if (isLongPoll && job.status === "running") {
      const delayMs = Math.min(job.endTime - Date.now(), LONG_POLL_MS);
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    return this.createJobResponse(200, job);
  }

  /** Refunds each job that is unfinished. */
  private deleteJobs(jobs: Job[]) {
    for (const job of jobs) {
      this.endJob(job, "render_failed");
      this.jobs.delete(job.id);
    }
    return new Response(null, { status: 204 });
  }

  private deleteInstall(installId: string) {
    const response = this.deleteJobs(this.listJobs(installId));
    this.usageCounts.delete(getUsageKey(installId));
    return response;
  }

  private listJobs(installId: string) {
    return [...this.jobs.values()].filter((job) => job.installId === installId);
  }

  private addUsage({ usageKey }: Job, increment: number) {
    this.usageCounts.set(usageKey, (this.usageCounts.get(usageKey) ?? 0) + increment);
  }

  private getQuota(installId: string): Quota {
    return {
      dailyLimit: DAILY_PREVIEW_LIMIT,
      remainingCount: DAILY_PREVIEW_LIMIT - this.getUsageCount(installId),
      resetsAt: startOfTomorrow().toISOString(),
    };
  }

  private createJobResponse(httpStatus: number, { id, installId, status, errorCode }: Job) {
    const resultUrl = status === "done" ? `/previews/${id}/result` : undefined;
    const quota = this.getQuota(installId);
    return Response.json({ id, status, resultUrl, errorCode, quota }, { status: httpStatus });
  }
}
