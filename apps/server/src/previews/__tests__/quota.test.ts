import fc from "fast-check";
import { expect, it } from "vitest";
import { getLocalDay } from "../quota";

it.each([
  ["2030-12-31T10:00:00Z", 840, "2031-01-01"],
  ["2032-03-01T13:59:59Z", -840, "2032-02-29"],
  ["2030-06-15T18:29:59Z", 330, "2030-06-15"],
  ["2030-06-15T18:30:00Z", 330, "2030-06-16"],
])("maps %s at offset %i to %s", (time, utcOffsetMinutes, expectedDate) => {
  expect(getLocalDay(new Date(time), utcOffsetMinutes).date).toBe(expectedDate);
});

it("changes the date exactly at endsAt, for any time and offset", () => {
  const times = fc.date({ min: new Date("2020"), max: new Date("2100"), noInvalidDate: true });

  fc.assert(
    fc.property(times, fc.integer({ min: -840, max: 840 }), (now, utcOffsetMinutes) => {
      const { date, endsAt } = getLocalDay(now, utcOffsetMinutes);

      expect(getLocalDay(new Date(endsAt.getTime() - 1), utcOffsetMinutes).date).toBe(date);
      expect(getLocalDay(endsAt, utcOffsetMinutes).date).not.toBe(date);
    }),
    { seed: 1, numRuns: 500 },
  );
});
