import { isExpired, isOverdue } from "../../apps/server/src/previews/job-state";
import type {
  DailyUsage,
  JobImage,
  PreviewJob,
  PreviewRecords,
} from "../../apps/server/src/previews/preview-store";

/** Deletes the entries whose value matches `predicate`, and returns their keys. */
function deleteEntries<Value>(map: Map<string, Value>, predicate: (value: Value) => boolean) {
  const keys = [...map].filter(([, value]) => predicate(value)).map(([key]) => key);
  keys.forEach((key) => map.delete(key));
  return keys;
}

function getUsageKey(installId: string, day: string): string {
  return `${installId}/${day}`;
}

export function createMemoryRecords(): Omit<PreviewRecords, "enqueueJob" | "publishJobEnd"> {
  const jobs = new Map<string, PreviewJob>();
  const usages = new Map<string, DailyUsage>();
  const images = new Map<string, JobImage>();

  function deleteJobs(predicate: (job: PreviewJob) => boolean): string[] {
    const jobIds = deleteEntries(jobs, predicate);
    deleteEntries(images, (image) => jobIds.includes(image.jobId));
    return jobIds;
  }

  return {
    findJob: async (jobId) => jobs.get(jobId),
    async findJobSnapshot(jobId) {
      const job = jobs.get(jobId);
      if (!job) return undefined;
      const installUsages = [...usages.values()].filter(
        (usage) => usage.installId === job.installId,
      );
      return {
        ...job,
        hasResult: job.resultKey !== null && images.has(job.resultKey),
        usageCountByDay: Object.fromEntries(installUsages.map(({ day, count }) => [day, count])),
      };
    },
    findJobByIdempotencyKey: async (installId, key) =>
      [...jobs.values()].find((job) => job.installId === installId && job.idempotencyKey === key),
    listOverdueJobs: async (now, installId) =>
      [...jobs.values()].filter(
        (job) => isOverdue(job, now) && (!installId || job.installId === installId),
      ),
    async insertAdmission({ job, photo, usageExpiresAt }) {
      const { installId, usageDay: day } = job;
      const count = (usages.get(getUsageKey(installId, day))?.count ?? 0) + 1;
      usages.set(getUsageKey(installId, day), { installId, day, count, expiresAt: usageExpiresAt });
      jobs.set(job.id, job);
      images.set(photo.key, photo);
    },
    updateJob: async (job) => void jobs.set(job.id, job),
    deleteJob: async (jobId) => void deleteJobs((job) => job.id === jobId),
    deleteInstallJobs: async (installId) => deleteJobs((job) => job.installId === installId),
    deleteExpiredJobs: async (now) => void deleteJobs((job) => isExpired(job, now)),

    getUsageCount: async (installId, day) => usages.get(getUsageKey(installId, day))?.count ?? 0,
    async decrementUsage(installId, day) {
      const key = getUsageKey(installId, day);
      const usage = usages.get(key);
      if (usage) usages.set(key, { ...usage, count: usage.count - 1 });
    },
    deleteInstallUsage: async (installId) =>
      void deleteEntries(usages, (usage) => usage.installId === installId),
    deleteExpiredUsage: async (now) =>
      void deleteEntries(usages, (usage) => usage.expiresAt <= now),

    hasImage: async (key) => images.has(key),
    readImage: async (key) => images.get(key)?.bytes,
    insertImage: async (image) => void images.set(image.key, image),
    deleteJobImage: async (jobId) => void deleteEntries(images, (image) => image.jobId === jobId),
  };
}
