import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { DAILY_PREVIEW_LIMIT, type PreviewJobResponse } from "@facewise/contract";
import type { InstallClient } from "../../apps/server/test/install-client";
import { createBlankImage } from "../../apps/server/test/photos";
import type { LocalDeployment } from "../../dev/server/processes/local-deployment";
import type { TemporaryCluster } from "./temporary-cluster";

const PHOTO = await createBlankImage().jpeg().toBuffer();
const RENDER_DELAY_MS = 3000;
const OUTAGE_DURATION_MS = 6000;
const RECOVERY_LIMIT_MS = 60_000;
const POLL_INTERVAL_MS = 50;
const TRAFFIC_CLIENT_COUNT = 8;

/** Throws if a guarantee is broken. Otherwise resolves to a description of the outcome. */
type Scenario = (deployment: LocalDeployment, cluster: TemporaryCluster) => Promise<string>;

/** Submits `jobCount` jobs and resolves to their IDs when all of them run at the same time. */
async function startJobs(client: InstallClient, jobCount: number): Promise<string[]> {
  const timeout = AbortSignal.timeout(RECOVERY_LIMIT_MS);
  let jobs = await Promise.all(Array.from({ length: jobCount }, () => client.createJob()));
  while (jobs.some((job) => job.status !== "running")) {
    assert(!timeout.aborted, `${jobCount} jobs never ran at the same time`);
    await sleep(POLL_INTERVAL_MS);
    jobs = await Promise.all(jobs.map((job) => client.getJob(job.id)));
  }
  return jobs.map((job) => job.id);
}

/** Asserts that the jobs end with `expectedOutcome` within 60 s of `faultTime`, and are charged for it. */
async function assertOutcome(
  client: InstallClient,
  jobIds: readonly string[],
  expectedOutcome: "done" | PreviewJobResponse["errorCode"],
  faultTime: number,
): Promise<string> {
  const jobs = await Promise.all(jobIds.map((jobId) => client.waitForJobEnd(jobId)));
  const elapsedMs = Date.now() - faultTime;
  assert(elapsedMs <= RECOVERY_LIMIT_MS, `The jobs ended ${elapsedMs} ms after the fault`);
  jobs.forEach((job) => assert.equal(job.errorCode ?? job.status, expectedOutcome));

  const expectedUsageCount = expectedOutcome === "done" ? jobIds.length : 0;
  const { quota } = await client.getJob(jobIds[0]);
  assert.equal(DAILY_PREVIEW_LIMIT - quota.remainingCount, expectedUsageCount);
  return `${expectedOutcome} ${(elapsedMs / 1000).toFixed(1)} s after the fault, ${expectedUsageCount} of ${jobIds.length} counted`;
}

/** Keeps a transaction in progress until `signal` aborts. Resolves to the response statuses. */
async function sendTraffic(client: InstallClient, signal: AbortSignal): Promise<number[]> {
  const statuses: number[] = [];
  while (!signal.aborted) {
    const response = await client.deleteInstall();
    statuses.push(response.status);
    if (!response.ok) await sleep(POLL_INTERVAL_MS);
  }
  return statuses;
}

/** Restarts PostgreSQL under load, and asserts that the API answers 503 in the meantime. */
async function restartUnderLoad(
  deployment: LocalDeployment,
  cluster: TemporaryCluster,
  mode: "fast" | "immediate",
): Promise<void> {
  const controller = new AbortController();
  const traffic = Array.from({ length: TRAFFIC_CLIENT_COUNT }, () =>
    sendTraffic(deployment.createClient(PHOTO), controller.signal),
  );
  try {
    await cluster.restart(mode, async () => {
      const client = deployment.createClient(PHOTO);
      assert.equal((await client.submitJob()).status, 503);
      assert.equal((await client.sendRequest("/health")).status, 503);
      await sleep(OUTAGE_DURATION_MS);
    });
  } finally {
    controller.abort();
  }
  const statuses = (await Promise.all(traffic)).flat();
  const unexpectedStatuses = statuses.filter((status) => status !== 204 && status !== 503);
  assert.deepEqual(unexpectedStatuses, []);
}

/** Asserts that no process exited, that both workers take jobs, and that a job's end wakes the API. */
async function assertRecovery(deployment: LocalDeployment): Promise<void> {
  const exitedProcesses = deployment.processes.filter((child) => !child.isRunning());
  assert.equal(exitedProcesses.length, 0, "A process exited during the outage");

  const client = deployment.createClient(PHOTO);
  const [jobId] = await startJobs(client, 2);
  const startTime = Date.now();
  const job = await client.getJob(jobId, 10);
  assert.equal(job.status, "done");
  assert(Date.now() - startTime < 2 * RENDER_DELAY_MS, "Prefer: wait missed the end of the job");
}

function startTwoWorkers(deployment: LocalDeployment) {
  return Promise.all([1, 2].map(() => deployment.startNullWorker(RENDER_DELAY_MS)));
}

export const SCENARIOS: Record<string, Scenario> = {
  async "One of two workers is killed"(deployment) {
    const worker = await deployment.startNullWorker(RECOVERY_LIMIT_MS);
    const client = deployment.createClient(PHOTO);
    const jobIds = await startJobs(client, 1);
    await deployment.startNullWorker(RENDER_DELAY_MS);

    await worker.stop("SIGKILL");

    return assertOutcome(client, jobIds, "done", Date.now());
  },

  async "The only worker is killed"(deployment) {
    const worker = await deployment.startNullWorker(RECOVERY_LIMIT_MS);
    const client = deployment.createClient(PHOTO);
    const jobIds = await startJobs(client, 1);

    await worker.stop("SIGKILL");

    return assertOutcome(client, jobIds, "timeout", Date.now());
  },

  async "PostgreSQL restarts"(deployment, cluster) {
    await startTwoWorkers(deployment);
    const client = deployment.createClient(PHOTO);
    const jobIds = await startJobs(client, 2);
    const faultTime = Date.now();

    await restartUnderLoad(deployment, cluster, "fast");

    const outcome = await assertOutcome(client, jobIds, "done", faultTime);
    await assertRecovery(deployment);
    return outcome;
  },

  async "PostgreSQL crashes and loses its images"(deployment, cluster) {
    await startTwoWorkers(deployment);
    const client = deployment.createClient(PHOTO);
    const finishedJob = await client.waitForJobEnd((await client.createJob()).id);
    const runningJobIds = await startJobs(client, 2);
    const queuedJob = await client.createJob();
    const faultTime = Date.now();

    await restartUnderLoad(deployment, cluster, "immediate");

    const jobIds = [finishedJob.id, ...runningJobIds, queuedJob.id];
    const outcome = await assertOutcome(client, jobIds, "image_lost", faultTime);
    await assertRecovery(deployment);
    return outcome;
  },
};
