import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { createLogger } from "../../logger";
import { startMaintenance } from "../maintenance";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startWithQuery(runQuery) {
  const context = { store: { runQuery }, getNow: () => new Date() };
  return startMaintenance(context, createLogger("silent"));
}

it("runs every 5 s until it is stopped, also after a failure", async () => {
  const runQuery = vi.fn().mockRejectedValue(new Error("Connection refused"));
  const stopMaintenance = startWithQuery(runQuery);

  await vi.advanceTimersByTimeAsync(15_000);
  await stopMaintenance();
  await vi.advanceTimersByTimeAsync(15_000);

  expect(runQuery).toHaveBeenCalledTimes(3);
});

it("starts no run while the previous one is pending", async () => {
  const runQuery = vi.fn(() => new Promise(() => {}));
  startWithQuery(runQuery);

  await vi.advanceTimersByTimeAsync(15_000);

  expect(runQuery).toHaveBeenCalledOnce();
});
