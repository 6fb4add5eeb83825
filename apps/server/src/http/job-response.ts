import type { PreviewJobResponse, Quota } from "@facewise/contract";
import type { PreviewJob } from "../previews/preview-store";

export function createJobResponse(job: PreviewJob, quota: Quota): PreviewJobResponse {
  return {
    id: job.id,
    status: job.status,
    resultUrl: job.status === "done" ? `/previews/${job.id}/result` : undefined,
    errorCode: job.errorCode ?? undefined,
    quota,
  };
}
