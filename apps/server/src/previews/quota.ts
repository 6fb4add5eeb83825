import { DAILY_PREVIEW_LIMIT, MAX_UTC_OFFSET_MINUTES, type Quota } from "@facewise/contract";

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export interface LocalDay {
  /** YYYY-MM-DD. */
  readonly date: string;
  readonly endsAt: Date;
}

export function clampUtcOffset(utcOffsetMinutes: number): number {
  return Math.max(-MAX_UTC_OFFSET_MINUTES, Math.min(MAX_UTC_OFFSET_MINUTES, utcOffsetMinutes));
}

/** Returns the calendar day that contains `now` at the east-positive `utcOffsetMinutes`. */
export function getLocalDay(now: Date, utcOffsetMinutes: number): LocalDay {
  const offsetMs = utcOffsetMinutes * MINUTE_MS;
  const [date] = new Date(now.getTime() + offsetMs).toISOString().split("T");
  return { date, endsAt: new Date(Date.parse(date) + DAY_MS - offsetMs) };
}

export function createQuota(day: LocalDay, usageCount: number): Quota {
  return {
    dailyLimit: DAILY_PREVIEW_LIMIT,
    remainingCount: Math.max(0, DAILY_PREVIEW_LIMIT - usageCount),
    resetsAt: day.endsAt.toISOString(),
  };
}
