import { isUnfinished, withLockedJob } from "./job-state";
import type { JobReference, PreviewContext } from "./preview-store";

/** Deletes the job and its image, and refunds the job if it is unfinished. */
export async function deleteJob(context: PreviewContext, reference: JobReference): Promise<void> {
  await withLockedJob(context, reference, async (job, records) => {
    if (isUnfinished(job)) {
      await records.decrementUsage(job.installId, job.usageDay);
      await records.publishJobEnd(job.id);
    }
    await records.deleteJob(job.id);
  });
}

/** Deletes every job, image and usage count of `installId`. */
export function deleteInstall(context: PreviewContext, installId: string): Promise<void> {
  return context.store.runTransaction(installId, async (records) => {
    await records.deleteInstallUsage(installId);
    for (const jobId of await records.deleteInstallJobs(installId)) {
      await records.publishJobEnd(jobId);
    }
  });
}
