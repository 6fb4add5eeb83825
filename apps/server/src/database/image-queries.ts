import type { PreviewRecords } from "../previews/preview-store";
import type { Database } from "./schema";

/** The only module that queries `job_image`. A PostgreSQL crash or failover empties that table. */
export function createImageQueries(database: Database) {
  const selectImage = (key: string) => database.selectFrom("jobImage").where("key", "=", key);

  return {
    async hasImage(key) {
      const row = await selectImage(key).select("key").executeTakeFirst();
      return row !== undefined;
    },

    async readImage(key) {
      const row = await selectImage(key).select("bytes").executeTakeFirst();
      return row?.bytes;
    },

    async insertImage(image) {
      await database.insertInto("jobImage").values(image).execute();
    },

    async deleteJobImage(jobId) {
      await database.deleteFrom("jobImage").where("jobId", "=", jobId).execute();
    },
  } satisfies Partial<PreviewRecords>;
}
