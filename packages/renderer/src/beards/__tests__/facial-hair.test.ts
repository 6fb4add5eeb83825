import { describe, expect, it } from "vitest";
import { createPlane, generatePlane } from "../../image/plane";
import { findFacialHairZones } from "../facial-hair";

/** One pixel each for the cheekbone, upper lip, chin and jaw. */
const SIZE = { width: 4, height: 1 };
const JAW_PIXEL_INDEX = 3;

function createRow(values: readonly number[]) {
  return generatePlane(SIZE, (index) => values[index]);
}

function findZones(luminances: readonly number[], textures: readonly number[], pixelsPerMm = 2.2) {
  const luminance = createRow(luminances);
  const face = {
    chart: {
      u: createRow([40, 10, 10, 60]),
      v: createRow([-5, -28, -80, -50]),
      jawDistance: createPlane(SIZE),
    },
    image: { ...SIZE, channels: [luminance, luminance, luminance] as const },
    texture: createRow(textures),
    sharpness: 1,
    redness: createPlane(SIZE, 1),
    skinInsetMm: createPlane(SIZE, 10),
    outlineDistanceMm: createPlane(SIZE, -10),
  };
  return findFacialHairZones(face, pixelsPerMm)?.zones;
}

/** The chin is rough with hair. The jaw is dark, and only slightly rougher than the cheekbone. */
function measureJawConfidence(chinLuminance: number) {
  return findZones([0.6, 0.6, chinLuminance, 0.2], [0.15, 0.15, 0.5, 0.21])?.data[JAW_PIXEL_INDEX];
}

describe("findFacialHairZones", () => {
  it("classifies a dark jaw beside a dark chin as hair", () => {
    expect(measureJawConfidence(0.2)).toBeCloseTo(1);
  });

  it.each([
    ["stubble", 2.2, true],
    ["creases", 0.7, false],
  ])("classifies a slightly rough chin as %s at %f px/mm", (_, pixelsPerMm, hasHair) => {
    const zones = findZones([0.6, 0.6, 0.6, 0.6], [0.05, 0.2, 0.2, 0.3], pixelsPerMm);

    expect(zones !== undefined).toBe(hasHair);
  });

  it("classifies a rough chin under a smooth upper lip as dark skin with sheen", () => {
    expect(findZones([0.32, 0.21, 0.27, 0.17], [0.43, 0.46, 0.6, 0.33])).toBeUndefined();
  });

  it("classifies a dark jaw beside a bright chin as shadow", () => {
    expect(measureJawConfidence(0.6)).toBeCloseTo(0);
  });
});
