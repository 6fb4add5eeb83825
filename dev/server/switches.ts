import { JOB_ERROR_CODES } from "@facewise/contract";
import * as z from "zod";

export const SWITCHES_PATH = "/dev/switches";

export const SERVER_MODES = [
  "normal",
  "slow",
  "failed",
  "subscription_required",
  "daily_limit_reached",
] as const;

/** The body of GET and PUT at `SWITCHES_PATH`. */
export const serverSwitchesSchema = z.object({
  mode: z.enum(SERVER_MODES),
  /** The code with which the `failed` mode fails a job. Defaults to `render_failed`. */
  errorCode: z.enum(JOB_ERROR_CODES).optional(),
});

export type ServerSwitches = z.infer<typeof serverSwitchesSchema>;
