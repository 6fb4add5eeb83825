import { describe, expect, it } from "vitest";
import { createRange } from "../../math/scalar";
import { applyCoil } from "../coil";

function createCoil(periodMm: number) {
  const points = Float32Array.from(createRange(0, 20, 1).flatMap((y) => [0, y, 0]));
  applyCoil(points, 21, 2, periodMm, 0);
  return (index: number) => [...points.subarray(index * 3, index * 3 + 3)];
}

describe("applyCoil", () => {
  it("keeps the root fixed", () => {
    expect(createCoil(8)(0)).toEqual([0, 0, 0]);
  });

  it("moves points to radiusMm from the axis", () => {
    const [x, , z] = createCoil(8)(11);

    expect(Math.hypot(x, z)).toBeCloseTo(2);
  });

  it("reaches the opposite side after half of periodMm", () => {
    const getPoint = createCoil(8);

    expect(getPoint(16)[0]).toBeCloseTo(-getPoint(12)[0]);
    expect(getPoint(16)[0]).not.toBeCloseTo(0);
  });
});
