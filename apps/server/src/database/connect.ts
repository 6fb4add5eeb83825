import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import type { Database } from "./schema";

const POOL_SIZE = 10;
const TIMEOUT_MS = 10_000;

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  // By default pg parses a `date` as midnight in the time zone of the process.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: "facewise",
    max: POOL_SIZE,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: TIMEOUT_MS,
    connectionTimeoutMillis: TIMEOUT_MS,
    statement_timeout: TIMEOUT_MS,
    // Releases an install's lock if its holder freezes or loses the network.
    idle_in_transaction_session_timeout: TIMEOUT_MS,
  });

  // An `error` event without a listener ends the process. The pool listens only to idle clients.
  const logError = (error: Error) => logger.warn({ err: error }, "database connection failed");
  pool.on("error", logError);
  pool.on("connect", (client) => client.on("error", logError));

  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
