import { Migrator } from "kysely/migration";
import { createPreviews } from "./migrations/0001-create-previews";
import type { Database } from "./schema";

/** Applied in the order of their names. A released migration never changes. */
const MIGRATIONS = {
  "0001-create-previews": createPreviews,
};

/** Applies the pending migrations. Kysely's lock serializes processes that start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error("Cannot migrate the database at DATABASE_URL", { cause: error });
}
