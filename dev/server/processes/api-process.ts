/** The production API as a process of its own, but with the test receipt and no rate limits. */
import * as z from "zod";
import { startApiService } from "../../../apps/server/src/api-service";
import { createLogger } from "../../../apps/server/src/logger";
import { runProcess } from "../../../apps/server/src/run-process";
import { DEV_APP_OPTIONS } from "../dev-app-options";

await runProcess(() =>
  startApiService({
    ...DEV_APP_OPTIONS,
    databaseUrl: z.string().parse(process.env.DATABASE_URL),
    host: "127.0.0.1",
    port: 0,
    logger: createLogger("info"),
  }),
);
