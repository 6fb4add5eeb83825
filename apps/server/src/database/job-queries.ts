import type { PreviewRecords } from "../previews/preview-store";
import { MAINTENANCE_BATCH_SIZE, type Database } from "./schema";

export function createJobQueries(database: Database) {
  const selectJobs = () => database.selectFrom("previewJob").selectAll();

  return {
    findJob: (jobId) => selectJobs().where("id", "=", jobId).executeTakeFirst(),

    findJobByIdempotencyKey: (installId, key) =>
      selectJobs()
        .where("installId", "=", installId)
        .where("idempotencyKey", "=", key)
        .executeTakeFirst(),

    listOverdueJobs(now, installId) {
      const jobs = installId ? selectJobs().where("installId", "=", installId) : selectJobs();
      return jobs
        .where("status", "in", ["queued", "running"])
        .where("deadlineAt", "<=", now)
        .limit(MAINTENANCE_BATCH_SIZE)
        .execute();
    },

    async insertJob(job) {
      await database.insertInto("previewJob").values(job).execute();
    },

    async updateJob({ id, ...columns }) {
      await database.updateTable("previewJob").set(columns).where("id", "=", id).execute();
    },

    async deleteJob(jobId) {
      await database.deleteFrom("previewJob").where("id", "=", jobId).execute();
    },

    async deleteInstallJobs(installId) {
      const rows = await database
        .deleteFrom("previewJob")
        .where("installId", "=", installId)
        .returning("id")
        .execute();
      return rows.map((row) => row.id);
    },

    async deleteExpiredJobs(now) {
      // SKIP LOCKED prevents a deadlock with another statement that deletes several jobs.
      const expiredIds = database
        .selectFrom("previewJob")
        .select("id")
        .where("expiresAt", "<=", now)
        .limit(MAINTENANCE_BATCH_SIZE)
        .forUpdate()
        .skipLocked();
      await database.deleteFrom("previewJob").where("id", "in", expiredIds).execute();
    },
  } satisfies Partial<PreviewRecords>;
}
