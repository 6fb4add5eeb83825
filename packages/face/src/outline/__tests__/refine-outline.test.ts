import { describe, expect, it } from "vitest";
import { refineOutline } from "../refine-outline";

const RADIUS = 100;
const CIRCLE = Array.from({ length: 36 }, (_, index) => ({
  x: RADIUS * Math.sin((index * Math.PI) / 18),
  y: -RADIUS * Math.cos((index * Math.PI) / 18),
  z: 0,
}));

const createDisc = (radius, innerLuma, outerLuma) => (x, y) =>
  Math.hypot(x, y) < radius ? innerLuma : outerLuma;

function measureMaxRadiusError(sampleLuma, expectedRadius) {
  const outline = refineOutline(CIRCLE, 2 * RADIUS, sampleLuma);
  return Math.max(...outline.map(({ x, y }) => Math.abs(Math.hypot(x, y) - expectedRadius)));
}

describe("refineOutline", () => {
  it.each([
    ["outward to a light face on a dark background", 109, 190, 40],
    ["inward to a light face on a dark background", 92, 190, 40],
    ["outward to a dark face on a light background", 109, 50, 230],
    ["outward to a face in a dim photo", 109, 24, 8],
  ])("moves %s", (_name, radius, innerLuma, outerLuma) => {
    expect(measureMaxRadiusError(createDisc(radius, innerLuma, outerLuma), radius)).toBeLessThan(1);
  });

  it.each([0, 128])("keeps the outline in a photo of uniform luma %d", (luma) => {
    expect(measureMaxRadiusError(() => luma, RADIUS)).toBeCloseTo(0);
  });

  it("ignores an edge beyond the search radius", () => {
    expect(measureMaxRadiusError(createDisc(130, 190, 40), RADIUS)).toBeCloseTo(0);
  });

  it("interpolates across a gap in the edge", () => {
    const sampleDisc = createDisc(108, 190, 40);
    const sampleDiscWithNeck = (x, y) => (y > 0 && Math.abs(x) < 20 ? 190 : sampleDisc(x, y));

    expect(measureMaxRadiusError(sampleDiscWithNeck, 108)).toBeLessThan(2);
  });
});
