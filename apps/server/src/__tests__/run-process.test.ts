import sharp from "sharp";
import { afterAll, expect, it, vi } from "vitest";
import { createBlankImage } from "../../test/photos";
import { readWorkerConfig } from "../config/process-config";
import { runProcess } from "../run-process";

// runProcess limits sharp to JPEG in this process, which later test files share.
afterAll(() => sharp.unblock({ operation: ["VipsForeignLoad"] }));

/** Runs a service whose start fails, and returns the calls to `console.error` and `process.exit`. */
async function runFailingProcess(startService) {
  const printError = vi.spyOn(console, "error").mockReturnValue();
  const exit = vi.spyOn(process, "exit").mockImplementation(() => {
    throw new Error("Process exited");
  });
  await expect(runProcess(startService)).rejects.toThrow("Process exited");
  return { errorLines: printError.mock.calls.flat(), exitCodes: exit.mock.calls.flat() };
}

it("exits with one line that names a missing variable", async () => {
  expect(await runFailingProcess(async () => readWorkerConfig({}))).toEqual({
    errorLines: ["Cannot start: DATABASE_URL: is not set"],
    exitCodes: [1],
  });
});

it("prints the cause of a failed start", async () => {
  const cause = new AggregateError([new Error("connect ECONNREFUSED")]);

  const { errorLines } = await runFailingProcess(() =>
    Promise.reject(new Error("Cannot migrate", { cause })),
  );

  expect(errorLines).toEqual(["Cannot start: Cannot migrate: connect ECONNREFUSED"]);
});

it("blocks the PNG decoder before the service starts", async () => {
  const png = await createBlankImage().png().toBuffer();

  const { errorLines } = await runFailingProcess(() => sharp(png).metadata());

  expect(errorLines).toEqual([expect.stringContaining("unsupported image format")]);
});
