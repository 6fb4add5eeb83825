import { randomBytes } from "node:crypto";
import pg from "pg";

export const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL || "postgresql://postgres:postgres@localhost:5432/postgres";

/** Runs `statement` on a connection of its own and returns the rows. */
export async function executeSql(databaseUrl: string, statement: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Record<string, unknown>>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at `ADMIN_DATABASE_URL`. */
export async function createTemporaryDatabase() {
  const name = `facewise_test_${randomBytes(6).toString("hex")}`;
  await executeSql(ADMIN_DATABASE_URL, `CREATE DATABASE ${name}`);
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => executeSql(ADMIN_DATABASE_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
