import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";

export function formatDay(isoTime: string): string {
  if (isToday(isoTime)) return "Today";
  if (isYesterday(isoTime)) return "Yesterday";
  const year = isThisYear(isoTime) ? undefined : "numeric";
  return new Date(isoTime).toLocaleDateString("en-GB", { day: "numeric", month: "long", year });
}
