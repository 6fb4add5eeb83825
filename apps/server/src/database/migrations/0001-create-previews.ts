import { sql } from "kysely";
import type { Migration } from "kysely/migration";

export const createPreviews: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE preview_job (
        id uuid PRIMARY KEY,
        install_id uuid NOT NULL,
        idempotency_key text,
        look_id text NOT NULL,
        finish_id text,
        status text NOT NULL CHECK (status IN ('queued', 'running', 'done', 'failed')),
        error_code text CHECK ((error_code IS NOT NULL) = (status = 'failed')),
        result_key text CHECK ((result_key IS NOT NULL) = (status = 'done')),
        usage_day date NOT NULL,
        utc_offset_minutes smallint NOT NULL,
        created_at timestamptz NOT NULL,
        deadline_at timestamptz NOT NULL,
        expires_at timestamptz NOT NULL,
        UNIQUE (install_id, idempotency_key)
      );
      CREATE INDEX ON preview_job (deadline_at) WHERE status IN ('queued', 'running');
      CREATE INDEX ON preview_job (expires_at);

      CREATE TABLE daily_usage (
        install_id uuid NOT NULL,
        day date NOT NULL,
        count integer NOT NULL CHECK (count >= 0),
        expires_at timestamptz NOT NULL,
        PRIMARY KEY (install_id, day)
      );
      CREATE INDEX ON daily_usage (expires_at);

      -- UNLOGGED keeps faces out of the WAL, and so out of replicas and physical backups.
      CREATE UNLOGGED TABLE job_image (
        key text PRIMARY KEY,
        job_id uuid NOT NULL UNIQUE REFERENCES preview_job ON DELETE CASCADE,
        bytes bytea NOT NULL
      );
      -- EXTERNAL skips the attempt to compress JPEG data.
      ALTER TABLE job_image ALTER COLUMN bytes SET STORAGE EXTERNAL;
    `.execute(database);
  },
};
