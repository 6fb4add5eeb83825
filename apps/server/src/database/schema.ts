import type { Kysely } from "kysely";
import type { DailyUsage, JobImage, PreviewJob } from "../previews/preview-store";

/** A connection pool or a transaction. `CamelCasePlugin` maps these names to snake case. */
export type Database = Kysely<{
  previewJob: PreviewJob;
  dailyUsage: DailyUsage;
  jobImage: JobImage;
}>;

/** The most rows that one maintenance query handles. The next run continues with the rest. */
export const MAINTENANCE_BATCH_SIZE = 1000;
