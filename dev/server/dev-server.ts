import cors from "@fastify/cors";
import { openPostgresStore } from "../../apps/server/src/database/postgres-store";
import { createApp } from "../../apps/server/src/http/create-app";
import { createLogger } from "../../apps/server/src/logger";
import { startWorker } from "../../apps/server/src/previews/start-worker";
import { startRenderPool } from "../../apps/server/src/rendering/render-pool";
import { DEV_APP_OPTIONS } from "./dev-app-options";
import { createMemoryStore } from "./memory-store";
import { wrapRenderer, wrapStore, wrapVerifier } from "./switched-services";
import { serverSwitchesSchema, SWITCHES_PATH, type ServerSwitches } from "./switches";

const LOCALHOST_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const RENDER_THREAD_COUNT = 1;

/** Above the thread count, so that the delays of the `slow` mode overlap. */
const JOB_CONCURRENCY = 8;

interface DevServerOptions {
  readonly port: number;
  readonly host?: string;
  /** Selects PostgreSQL and the real queue instead of the in-memory store. */
  readonly databaseUrl?: string;
  /** The module that the render thread runs. Defaults to the real renderer. */
  readonly renderThreadUrl?: URL;
}

interface DevServer {
  readonly url: string;
  close(): Promise<void>;
}

/** Starts the real API and renderer in this process, with the test receipt and the switches. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { port, host = "127.0.0.1", databaseUrl, renderThreadUrl } = options;
  let switches: ServerSwitches = { mode: "normal" };
  const getSwitches = () => switches;

  const logger = createLogger("warn");
  const store = databaseUrl ? await openPostgresStore(databaseUrl, logger) : createMemoryStore();
  const pool = await startRenderPool(RENDER_THREAD_COUNT, logger, renderThreadUrl);
  const services = {
    ...DEV_APP_OPTIONS,
    logger,
    store: wrapStore(store, getSwitches),
    verifyReceipt: wrapVerifier(DEV_APP_OPTIONS.verifyReceipt, getSwitches),
    renderPreview: wrapRenderer(pool.renderPreview, getSwitches),
  };
  const stopWorker = await startWorker(services, JOB_CONCURRENCY);

  const app = await createApp(services);
  await app.register(cors, {
    origin: LOCALHOST_ORIGIN_PATTERN,
    methods: ["GET", "POST", "PUT", "DELETE"],
  });
  app.get(SWITCHES_PATH, getSwitches);
  app.put<{ Body: ServerSwitches }>(
    SWITCHES_PATH,
    { schema: { body: serverSwitchesSchema } },
    (request) => {
      switches = request.body;
      return switches;
    },
  );

  return {
    url: await app.listen({ host, port }),
    async close() {
      await app.close();
      await stopWorker();
      await pool.close();
    },
  };
}
