import type { PreviewJobResponse } from "@facewise/contract";
import type { JobWithQuota } from "../previews/read-job";

export function createJobResponse({ job, quota }: JobWithQuota): PreviewJobResponse {
  return {
    id: job.id,
    status: job.status,
    resultUrl: job.status === "done" ? `/previews/${job.id}/result` : undefined,
    errorCode: job.errorCode ?? undefined,
    quota,
  };
}
