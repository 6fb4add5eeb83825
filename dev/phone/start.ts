/** Starts the dev server, and Metro with the dev entry point in this directory. */
import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { parseArgs } from "node:util";
import { startDevServer } from "../server/dev-server";

const WORKSPACE_DIRECTORY = path.resolve(import.meta.dirname, "../..");

const { values: options } = parseArgs({
  options: {
    host: { type: "string", default: "127.0.0.1" },
    port: { type: "string", default: "3000" },
  },
});

const server = await startDevServer({
  host: options.host,
  port: Number(options.port),
  databaseUrl: process.env.DATABASE_URL,
});
console.log(`Dev server: ${server.url}
Install the debug build from a second terminal:
  Android        adb reverse tcp:${options.port} tcp:${options.port} && npm run android -- --no-packager
  iOS Simulator  npm run ios -- --no-packager
  iPhone         restart this command with -- --host <LAN address>, then npm run ios -- --no-packager --device`);

const metro = fork(
  path.join(WORKSPACE_DIRECTORY, "node_modules/react-native/cli.js"),
  ["start", "--config", path.join(import.meta.dirname, "metro.config.cjs")],
  {
    cwd: path.join(WORKSPACE_DIRECTORY, "apps/mobile"),
    env: { ...process.env, FACEWISE_SERVER_URL: server.url },
    // The default would load tsx into Metro and its workers.
    execArgv: [],
  },
);
process.once("SIGINT", () => metro.kill());
process.once("SIGTERM", () => metro.kill());

await once(metro, "exit");
await server.close();
process.exitCode = metro.exitCode ?? 0;
