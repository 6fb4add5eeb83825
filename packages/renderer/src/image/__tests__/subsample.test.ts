import { describe, expect, it } from "vitest";
import { generatePlane } from "../plane";
import { subsamplePlane } from "../subsample";

describe("subsamplePlane", () => {
  it("returns the mean of each cell of a linear ramp", () => {
    const ramp = generatePlane({ width: 12, height: 6 }, (_, column, row) => column + 10 * row);

    const { data } = subsamplePlane(ramp, { width: 2, height: 1 }, 2);

    expect([...data]).toEqual([27.5, 33.5]);
  });
});
