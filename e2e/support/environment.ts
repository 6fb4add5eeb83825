import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import which from "which";
import { createTemporaryDatabase } from "../../apps/server/test/temporary-database";

// Other ports than those of `npm run dev`, so that both can run at once.
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "5183";
const SERVER_PORT = process.env.SERVER_PORT ?? "3010";
const START_SCRIPT_PATH = fileURLToPath(new URL("../../dev/start.ts", import.meta.url));

export const APP_URL = `http://localhost:${PREVIEW_PORT}`;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;

export const CHROMIUM_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
};

/** Runs the program of `npm run dev` on a new database, which `stop` drops. */
export async function startEnvironment() {
  const database = await createTemporaryDatabase();
  const child = spawn(process.execPath, ["--import", "tsx", START_SCRIPT_PATH], {
    env: { ...process.env, PREVIEW_PORT, SERVER_PORT, DATABASE_URL: database.url },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");

  async function stop() {
    child.kill();
    await exit;
    await database.drop();
  }

  for await (const line of createInterface(child.stdout)) {
    if (line.includes(SERVER_URL)) return { databaseUrl: database.url, stop };
  }
  await stop();
  throw new Error("dev/start.ts exited before it was ready");
}
