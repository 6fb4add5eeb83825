import { execFile } from "node:child_process";
import { once } from "node:events";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

const NOBODY_ID = 65_534;

const runProgram = promisify(execFile);

export interface TemporaryCluster {
  readonly databaseUrl: string;
  /**
   * Stops the server, runs `whileStopped` and starts the server again. An `immediate` stop skips the
   * shutdown checkpoint, so the next start recovers as it does after a crash.
   */
  restart(mode: "fast" | "immediate", whileStopped: () => Promise<void>): Promise<void>;
  destroy(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** Starts a new PostgreSQL cluster on loopback, with the programs that `pg_config` names. */
export async function startTemporaryCluster(): Promise<TemporaryCluster> {
  const programDirectory = (await runProgram("pg_config", ["--bindir"])).stdout.trim();
  const directory = await mkdtemp(join(tmpdir(), "facewise-cluster-"));
  const port = await findFreePort();

  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : undefined;
  if (user) await chown(directory, user.uid, user.gid);

  const runOnCluster = (program: string, ...parameters: string[]) =>
    runProgram(
      join(programDirectory, program),
      ["--pgdata", join(directory, "data"), ...parameters],
      {
        cwd: directory,
        ...user,
      },
    );
  const serverOptions = `-h 127.0.0.1 -p ${port} -k ''`;
  const startServer = () =>
    runOnCluster("pg_ctl", "--log", "server.log", "--options", serverOptions, "start");

  await runOnCluster("initdb", "--username", "postgres", "--auth", "trust", "--no-sync");
  await startServer();

  return {
    databaseUrl: `postgresql://postgres@127.0.0.1:${port}/postgres`,

    async restart(mode, whileStopped) {
      await runOnCluster("pg_ctl", "--mode", mode, "stop");
      try {
        await whileStopped();
      } finally {
        await startServer();
      }
    },

    async destroy() {
      await runOnCluster("pg_ctl", "--mode", "immediate", "stop");
      await rm(directory, { recursive: true });
    },
  };
}
