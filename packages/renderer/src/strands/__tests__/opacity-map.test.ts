import { Vector3 } from "three";
import { describe, expect, it } from "vitest";
import { createRange } from "../../math/scalar";
import { computeMean } from "../../math/statistics";
import { sampleCoverage } from "../coverage-samples";
import { createOpacityMap, sampleOpacity } from "../opacity-map";
import { createSegments, type Segment } from "./helpers";

/** Strands that cover half of the square from 0 to 40 at z = 0. */
const SHEET = createRange(0, 40, 0.1).map((x): Segment => ({
  start: [x, -1, 0],
  end: [x, 40.37, 0],
  width: 0.05,
}));

function measureOpacity(segments: readonly Segment[], x: number, z: number) {
  const map = createOpacityMap(sampleCoverage(createSegments(segments), 2), new Vector3(0, 0, 1));
  return computeMean(createRange(5, 35, 1).map((y) => sampleOpacity(map, x, y, z)));
}

describe("sampleOpacity", () => {
  it("returns the coverage of the strands between the point and the light", () => {
    expect(measureOpacity(SHEET, 21, -10)).toBeCloseTo(0.5, 1);
  });

  it("returns 0 in front of the strands", () => {
    expect(measureOpacity(SHEET, 21, 10)).toBe(0);
  });

  it("returns 0 beside the strands", () => {
    expect(measureOpacity(SHEET, 60, -10)).toBe(0);
  });

  it("returns 0 without strands", () => {
    expect(measureOpacity([], 0, -10)).toBe(0);
  });
});
