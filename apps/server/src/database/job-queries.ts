import { sql } from "kysely";
import type { JobSnapshot, PreviewRecords } from "../previews/preview-store";
import { buildImageExists, buildImageInsert } from "./image-queries";
import { MAINTENANCE_BATCH_SIZE, type Database } from "./schema";
import { buildUsageIncrement } from "./usage-queries";

export function createJobQueries(database: Database) {
  const selectJobs = () => database.selectFrom("previewJob").selectAll();

  return {
    findJob: (jobId) => selectJobs().where("id", "=", jobId).executeTakeFirst(),

    async findJobSnapshot(jobId) {
      const { rows } = await sql<JobSnapshot>`
        SELECT job.*, ${buildImageExists(sql.ref("job.result_key"))} AS has_result, (
          SELECT coalesce(json_object_agg(day, count), '{}')
          FROM daily_usage
          WHERE install_id = job.install_id
        ) AS usage_count_by_day
        FROM preview_job AS job
        WHERE job.id = ${jobId}
      `.execute(database);
      return rows.at(0);
    },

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

    // One statement, because round trips are the largest CPU cost of a submission.
    async insertAdmission({ job, photo, usageExpiresAt }) {
      const usage = { installId: job.installId, day: job.usageDay, expiresAt: usageExpiresAt };
      await database
        .with("usage", (creator) => buildUsageIncrement(creator, usage))
        .with("photo", (creator) => buildImageInsert(creator, photo))
        .insertInto("previewJob")
        .values(job)
        .execute();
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
