import { openPostgresStore } from "./database/postgres-store";
import type { AppOptions } from "./http/app-options";
import { createApp } from "./http/create-app";
import { startMaintenance } from "./previews/maintenance";
import type { Service } from "./run-process";

interface ApiServiceOptions extends Omit<AppOptions, "store"> {
  readonly databaseUrl: string;
  readonly host: string;
  readonly port: number;
}

/** Starts the API on PostgreSQL. Its maintenance enforces deadlines and expiry without a worker. */
export async function startApiService(options: ApiServiceOptions): Promise<Service> {
  const { databaseUrl, host, port, logger, getNow } = options;
  const store = await openPostgresStore(databaseUrl, logger);
  const app = await createApp({ ...options, store });
  const url = await app.listen({ host, port });
  const stopMaintenance = startMaintenance({ store, getNow }, logger);
  logger.info({ url }, "ready");

  return {
    logger,
    async close() {
      await app.close();
      await stopMaintenance();
      await store.close();
    },
  };
}
