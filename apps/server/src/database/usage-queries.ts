import type { QueryCreator } from "kysely";
import type { DailyUsage, PreviewRecords } from "../previews/preview-store";
import { MAINTENANCE_BATCH_SIZE, type Database, type Tables } from "./schema";

export function buildUsageIncrement(
  creator: QueryCreator<Tables>,
  { installId, day, expiresAt }: Omit<DailyUsage, "count">,
) {
  return creator
    .insertInto("dailyUsage")
    .values({ installId, day, count: 1, expiresAt })
    .onConflict((conflict) =>
      conflict
        .columns(["installId", "day"])
        .doUpdateSet((builder) => ({ count: builder("dailyUsage.count", "+", 1), expiresAt })),
    );
}

export function createUsageQueries(database: Database) {
  return {
    async getUsageCount(installId, day) {
      const row = await database
        .selectFrom("dailyUsage")
        .select("count")
        .where("installId", "=", installId)
        .where("day", "=", day)
        .executeTakeFirst();
      return row?.count ?? 0;
    },

    async decrementUsage(installId, day) {
      await database
        .updateTable("dailyUsage")
        .set((builder) => ({ count: builder("count", "-", 1) }))
        .where("installId", "=", installId)
        .where("day", "=", day)
        .execute();
    },

    async deleteInstallUsage(installId) {
      await database.deleteFrom("dailyUsage").where("installId", "=", installId).execute();
    },

    async deleteExpiredUsage(now) {
      const expiredKeys = database
        .selectFrom("dailyUsage")
        .select(["installId", "day"])
        .where("expiresAt", "<=", now)
        .limit(MAINTENANCE_BATCH_SIZE)
        .forUpdate()
        .skipLocked()
        .$asTuple("installId", "day");
      await database
        .deleteFrom("dailyUsage")
        .where((builder) => builder(builder.refTuple("installId", "day"), "in", expiredKeys))
        .execute();
    },
  } satisfies Partial<PreviewRecords>;
}
