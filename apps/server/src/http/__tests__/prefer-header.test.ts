import { expect, it } from "vitest";
import { parseWaitMs } from "../prefer-header";

it.each([
  [undefined, 0],
  ["wait=2", 2000],
  ["respond-async, Wait = 3", 3000],
  ["wait=3600", 10_000],
  ["wait=-1", 0],
  ["nowait=2", 0],
])("parses %s as %i ms", (header, expectedMs) => {
  expect(parseWaitMs(header)).toBe(expectedMs);
});
