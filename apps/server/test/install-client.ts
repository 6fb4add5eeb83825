import { randomUUID } from "node:crypto";
import { previewJobResponseSchema, type CreatePreviewRequest } from "@facewise/contract";

const JOB_TIMEOUT_MS = 60_000;

type Submission = Partial<CreatePreviewRequest> & {
  readonly idempotencyKey?: string;
  readonly signal?: AbortSignal;
};

async function parseJob(response: Response) {
  if (!response.ok) throw new Error(`HTTP ${response.status}: ${await response.text()}`);
  return previewJobResponseSchema.parse(await response.json());
}

/** An HTTP client that acts as one install. A submission overrides fields of `defaultRequest`. */
export function createInstallClient(
  baseUrl: string,
  defaultRequest: Pick<CreatePreviewRequest, "photoBase64" | "receipt">,
  installId: string = randomUUID(),
  fetchResponse = fetch,
) {
  const sendRequest = (path: string, init?: RequestInit & { headers?: Record<string, string> }) =>
    fetchResponse(baseUrl + path, {
      ...init,
      headers: { authorization: `Bearer ${installId}`, ...init?.headers },
    });

  const submitJob = ({ idempotencyKey = randomUUID(), signal, ...fields }: Submission = {}) =>
    sendRequest("/previews", {
      method: "POST",
      headers: { "content-type": "application/json", "idempotency-key": idempotencyKey },
      body: JSON.stringify({
        lookId: "frame-round",
        utcOffsetMinutes: 0,
        ...defaultRequest,
        ...fields,
      }),
      signal,
    });

  const getJob = (jobId: string, waitSeconds = 0) =>
    sendRequest(`/previews/${jobId}`, { headers: { prefer: `wait=${waitSeconds}` } }).then(
      parseJob,
    );

  return {
    installId,
    sendRequest,
    submitJob,
    getJob,
    createJob: (submission?: Submission) => submitJob(submission).then(parseJob),
    getResult: (jobId: string) => sendRequest(`/previews/${jobId}/result`),
    deleteJob: (jobId: string) => sendRequest(`/previews/${jobId}`, { method: "DELETE" }),
    deleteInstall: (id = installId) => sendRequest(`/installs/${id}`, { method: "DELETE" }),

    async waitForJobEnd(jobId: string) {
      const timeoutTime = Date.now() + JOB_TIMEOUT_MS;
      while (Date.now() < timeoutTime) {
        const job = await getJob(jobId, 2);
        if (job.status === "done" || job.status === "failed") return job;
      }
      throw new Error(`Job ${jobId} did not end within ${JOB_TIMEOUT_MS} ms`);
    },
  };
}

export type InstallClient = ReturnType<typeof createInstallClient>;
