import type { Kysely } from "kysely";
import type { DailyUsage, JobImage, PreviewJob } from "../previews/preview-store";

/** `CamelCasePlugin` maps table and column names to snake case. */
export interface Tables {
  previewJob: PreviewJob;
  dailyUsage: DailyUsage;
  jobImage: JobImage;
}

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

/** The most rows that one maintenance query handles. The next run continues with the rest. */
export const MAINTENANCE_BATCH_SIZE = 1000;
