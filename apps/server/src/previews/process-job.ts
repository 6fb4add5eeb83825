import type { Logger } from "pino";
import type { RenderOutcome, RenderPreview } from "../rendering/render-preview";
import { completeJob, failJob, getPhotoKey, isUnfinished, withLockedJob } from "./job-state";
import type { PreviewContext, PreviewJob } from "./preview-store";

/**
 * A job with less time left fails without a render. Otherwise an overloaded worker would spend all
 * its time on the oldest jobs, and finish each of them too late.
 */
const MIN_REMAINING_MS = 5000;

export interface WorkerContext extends PreviewContext {
  readonly renderPreview: RenderPreview;
  readonly logger: Logger;
}

function getRemainingMs(context: PreviewContext, job: PreviewJob): number {
  return Math.max(0, job.deadlineAt.getTime() - context.getNow().getTime());
}

/**
 * Marks the job as running and returns its photo, or undefined if it must not be rendered. A job
 * that is already running is being redelivered after its worker died.
 */
function startJob(context: PreviewContext, deliveredJob: PreviewJob) {
  return withLockedJob(context, deliveredJob, async (job, records) => {
    if (!isUnfinished(job)) return undefined;
    if (getRemainingMs(context, job) < MIN_REMAINING_MS) {
      await failJob(records, job, "timeout");
      return undefined;
    }
    const photo = await records.readImage(getPhotoKey(job.id));
    if (!photo) {
      await failJob(records, job, "image_lost");
      return undefined;
    }
    await records.updateJob({ ...job, status: "running" });
    return photo;
  });
}

async function renderJob(
  context: WorkerContext,
  job: PreviewJob,
  photo: Uint8Array,
): Promise<RenderOutcome> {
  const request = { photo, promptKey: job.lookId, finishId: job.finishId ?? undefined };
  const signal = AbortSignal.timeout(getRemainingMs(context, job));
  try {
    return await context.renderPreview(request, signal);
  } catch (error) {
    context.logger.error({ err: error, lookId: job.lookId }, "render failed");
    return { errorCode: signal.aborted ? "timeout" : "render_failed" };
  }
}

/** Discards `outcome` if the job ended, missed its deadline or was deleted during the render. */
function storeOutcome(context: PreviewContext, renderedJob: PreviewJob, outcome: RenderOutcome) {
  return withLockedJob(context, renderedJob, async (job, records) => {
    if (!isUnfinished(job)) return;
    if (outcome.errorCode) {
      await failJob(records, job, outcome.errorCode);
    } else {
      await completeJob(records, job, outcome.image);
    }
  });
}

/** Renders the job with `jobId`. Idempotent, and holds no lock or connection during the render. */
export async function processJob(context: WorkerContext, jobId: string): Promise<void> {
  const job = await context.store.runQuery((records) => records.findJob(jobId));
  if (!job) return;
  const photo = await startJob(context, job);
  if (!photo) return;

  const queuedMs = context.getNow().getTime() - job.createdAt.getTime();
  const startTime = performance.now();
  const outcome = await renderJob(context, job, photo);
  const durationMs = Math.round(performance.now() - startTime);
  await storeOutcome(context, job, outcome);
  context.logger.info(
    { lookId: job.lookId, errorCode: outcome.errorCode, queuedMs, durationMs },
    "render ended",
  );
}
