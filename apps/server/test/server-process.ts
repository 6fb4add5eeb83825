import { spawn } from "node:child_process";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

export interface ServerProcess {
  /** The address of an API process; empty for a worker. */
  readonly url: string;
  isRunning(): boolean;
  sendSignal(signal: NodeJS.Signals): void;
  /** Sends `signal` and resolves to the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/**
 * Runs `entryUrl` with no variables but `environment`, and resolves when it logs that it is ready.
 * Rejects with its stderr if it exits first.
 */
export function startServerProcess(
  entryUrl: URL,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ["--import", "tsx", fileURLToPath(entryUrl)], {
    env: environment,
  });
  const exitCode = new Promise<number | null>((resolve) => child.on("close", resolve));
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  const stop = (signal: NodeJS.Signals = "SIGTERM") => {
    child.kill(signal);
    return exitCode;
  };

  return new Promise((resolve, reject) => {
    let stderr = "";
    child.stderr.on("data", (chunk: Buffer) => {
      stderr += chunk.toString();
    });
    child.on("close", (code) => reject(new Error(`Exit code ${code}: ${stderr.trim()}`)));
    createInterface(child.stdout).on("line", (line) => {
      if (!line.includes('"msg":"ready"')) return;
      const { url = "" } = JSON.parse(line) as { url?: string };
      resolve({ url, isRunning, sendSignal: (signal) => child.kill(signal), stop });
    });
  });
}
