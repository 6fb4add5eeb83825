export const MAX_WAIT_SECONDS = 10;

/** Returns the `wait` preference of RFC 7240 in ms, capped at `MAX_WAIT_SECONDS`; 0 if absent. */
export function parseWaitMs(preferHeader: string | undefined): number {
  const seconds = preferHeader?.match(/(?:^|,)\s*wait\s*=\s*"?(\d+)/i)?.[1] ?? 0;
  return Math.min(Number(seconds), MAX_WAIT_SECONDS) * 1000;
}
