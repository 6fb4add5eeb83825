import { createInstallClient } from "../../../apps/server/test/install-client";
import { startServerProcess, type ServerProcess } from "../../../apps/server/test/server-process";
import { TEST_RECEIPT } from "../test-receipt";

const API_ENTRY_URL = new URL("api-process.ts", import.meta.url);
const NULL_WORKER_ENTRY_URL = new URL("null-worker-process.ts", import.meta.url);
const WORKER_ENTRY_URL = new URL("../../../apps/server/src/worker-main.ts", import.meta.url);

async function startLocalDeployment(databaseUrl: string) {
  const processes: ServerProcess[] = [];

  async function startProcess(entryUrl: URL, variables: Record<string, string> = {}) {
    const child = await startServerProcess(entryUrl, { DATABASE_URL: databaseUrl, ...variables });
    processes.push(child);
    return child;
  }

  const { url } = await startProcess(API_ENTRY_URL);
  return {
    url,
    processes,
    createClient: (photo: Buffer) =>
      createInstallClient(url, { photoBase64: photo.toString("base64"), receipt: TEST_RECEIPT }),
    /** Starts the production worker with one render thread. */
    startWorker: () => startProcess(WORKER_ENTRY_URL, { RENDER_THREAD_COUNT: "1" }),
    startNullWorker: (renderDelayMs: number, concurrency = 1) =>
      startProcess(NULL_WORKER_ENTRY_URL, {
        RENDER_DELAY_MS: String(renderDelayMs),
        JOB_CONCURRENCY: String(concurrency),
      }),
  };
}

export type LocalDeployment = Awaited<ReturnType<typeof startLocalDeployment>>;

/** Starts an API process on `databaseUrl`, runs `operation`, then kills every started process. */
export async function withLocalDeployment<Result>(
  databaseUrl: string,
  operation: (deployment: LocalDeployment) => Promise<Result>,
): Promise<Result> {
  const deployment = await startLocalDeployment(databaseUrl);
  try {
    return await operation(deployment);
  } finally {
    await Promise.all(deployment.processes.map((child) => child.stop("SIGKILL")));
  }
}
