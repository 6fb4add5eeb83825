import { ADMIN_DATABASE_URL, executeSql } from "./temporary-database";

/** Ends the test run with one line, instead of one failure per test, if PostgreSQL is unreachable. */
export async function setup() {
  await executeSql(ADMIN_DATABASE_URL, "SELECT 1").catch((error) => {
    console.error(
      `Cannot connect to PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL.`,
    );
    process.exit(1);
  });
}
