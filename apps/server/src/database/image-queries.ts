/** The only module that queries `job_image`. A PostgreSQL crash or failover empties that table. */
import { sql, type Expression, type QueryCreator } from "kysely";
import type { JobImage, PreviewRecords } from "../previews/preview-store";
import type { Database, Tables } from "./schema";

/** Returns the SQL condition that an image with `key` exists. */
export function buildImageExists(key: string | Expression<string>) {
  return sql<boolean>`EXISTS (SELECT FROM job_image WHERE key = ${key})`;
}

export function buildImageInsert(creator: QueryCreator<Tables>, image: JobImage) {
  return creator.insertInto("jobImage").values(image);
}

export function createImageQueries(database: Database) {
  return {
    async hasImage(key) {
      const row = await database
        .selectNoFrom(buildImageExists(key).as("hasImage"))
        .executeTakeFirstOrThrow();
      return row.hasImage;
    },

    async readImage(key) {
      const row = await database
        .selectFrom("jobImage")
        .select("bytes")
        .where("key", "=", key)
        .executeTakeFirst();
      return row?.bytes;
    },

    async insertImage(image) {
      await buildImageInsert(database, image).execute();
    },

    async deleteJobImage(jobId) {
      await database.deleteFrom("jobImage").where("jobId", "=", jobId).execute();
    },
  } satisfies Partial<PreviewRecords>;
}
