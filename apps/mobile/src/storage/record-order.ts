/** `createdAt` is an ISO 8601 time in UTC, so string order is time order. */
export function sortNewestFirst<Value extends { createdAt: string }>(records: Value[]): Value[] {
  return records.toSorted((first, second) => (first.createdAt < second.createdAt ? 1 : -1));
}
