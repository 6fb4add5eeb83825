import { describe, expect, it } from "vitest";
import { createRandom } from "../../math/random";
import { computeMean } from "../../math/statistics";
import { ATLAS_COLUMN_COUNT, CardAtlas, TEXEL_LAYOUT } from "../card-atlas";

const PATTERN = { widthMm: 8, hairCount: 200, rootSpreadMm: 0, thinning: 0, driftMm: 0 };

/** Returns the mean distance of each row's centroid from the card's axis. */
function measureSwingMm(coilRadiusMm: number) {
  const atlas = new CardAtlas(2);
  const request = { pattern: { ...PATTERN, coilRadiusMm }, lengthMm: 20, toneSigma: 0 };
  const { rowCount } = atlas.addTexture(request, createRandom(1));
  const densities = atlas.texels.filter(
    (_, offset) => offset % TEXEL_LAYOUT.stride === TEXEL_LAYOUT.density,
  );
  const offsets = Array.from({ length: rowCount }, (_, row) => {
    const moments = densities
      .subarray(row * ATLAS_COLUMN_COUNT, (row + 1) * ATLAS_COLUMN_COUNT)
      .map((density, column) => density * ((column + 0.5) / ATLAS_COLUMN_COUNT - 0.5));
    return Math.abs(computeMean(moments));
  });
  return PATTERN.widthMm * computeMean(offsets);
}

describe("CardAtlas", () => {
  it("centres a straight lock on its card", () => {
    expect(measureSwingMm(0)).toBeLessThan(0.2);
  });

  it("winds the hairs of a coiled lock in a common ringlet", () => {
    expect(measureSwingMm(1)).toBeGreaterThan(0.3);
  });
});
