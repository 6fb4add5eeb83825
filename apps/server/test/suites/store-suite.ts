import { describe, expect, it, vi } from "vitest";
import {
  renderResult,
  runConcurrently,
  startTestServer,
  useBackend,
  useTestServer,
} from "../test-server";
import { describeAdmission } from "./admission-suite";
import { describePrivacy } from "./privacy-suite";
import { describeRefunds } from "./refund-suite";
import { describeRendering } from "./rendering-suite";
import { describeWaiting } from "./waiting-suite";

/**
 * Tests the API's rules on one `PreviewStore` implementation. `openBackend` resolves to
 * `{ store, secondStore, close }`, where both stores hold the same records.
 */
export function describePreviewStore(openBackend) {
  describe("rules", () => {
    const backend = useBackend(openBackend);
    const server = useTestServer(() => backend.store);
    const secondServer = useTestServer(() => backend.secondStore);

    describeAdmission(server, secondServer);
    describeRendering(server);
    describeRefunds(server, secondServer);
    describeWaiting(server, secondServer);
    describePrivacy(server, secondServer);
  });

  describe("queue", () => {
    const backend = useBackend(openBackend);

    it("delivers each job to one of several consumers", async () => {
      const { client, processJob } = await startTestServer(backend.store);
      const renderPreview = vi.fn(renderResult);
      const backlogJobs = await runConcurrently(5, () => client.createJob());
      await backend.store.consumeJobs(2, (jobId) => processJob(jobId, renderPreview));
      await backend.secondStore.consumeJobs(2, (jobId) => processJob(jobId, renderPreview));
      const newJobs = await runConcurrently(5, () => client.createJob());

      for (const { id } of [...backlogJobs, ...newJobs]) {
        expect((await client.waitForJobEnd(id)).status).toBe("done");
      }
      expect(renderPreview).toHaveBeenCalledTimes(10);
    });
  });
}
