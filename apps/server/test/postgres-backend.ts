import { openPostgresStore } from "../src/database/postgres-store";
import { createLogger } from "../src/logger";
import { createTemporaryDatabase, executeSql } from "./temporary-database";

/** Opens two stores at once on one new database, as two processes would. */
export async function openPostgresBackend() {
  const database = await createTemporaryDatabase();
  const openStore = () => openPostgresStore(database.url, createLogger("silent"));
  const [store, secondStore] = await Promise.all([openStore(), openStore()]);

  return {
    database,
    store,
    secondStore,
    executeSql: (statement, values?) => executeSql(database.url, statement, values),
    async close() {
      await Promise.all([store.close(), secondStore.close()]);
      await database.drop();
    },
  };
}
