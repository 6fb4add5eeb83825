import { describe, expect, it } from "vitest";
import { createPlane } from "../../image/plane";
import { createRandom } from "../../math/random";
import { createRange } from "../../math/scalar";
import { BAND_ROW_COUNT } from "../bin-segments";
import { rasterizeStrands } from "../rasterize-strands";
import { SHADING_LAYOUT } from "../shade-strands";
import { StrandBuffer } from "../strand-buffer";
import { UNIT_HEAD } from "./helpers";

const SIZE = { width: 128, height: 128 };
const PATTERN = { widthMm: 10, hairCount: 6, rootSpreadMm: 0, thinning: 0, driftMm: 0 };
const LENGTH_MM = 60;
const COVERAGE_MM = 1;

/** Returns the alpha of each pixel for a straight card that starts in the middle of the image. */
function drawCard({ angleRad = 0.3, segmentCount = 6, z = 10, pattern = {} }) {
  const strands = new StrandBuffer(UNIT_HEAD);
  const request = { pattern: { ...PATTERN, ...pattern }, lengthMm: LENGTH_MM, toneSigma: 0 };
  const { rowCount } = strands.atlas.addTexture(request, createRandom(1));
  strands.beginStrand(0, 0);
  for (const fraction of createRange(0, 1, 1 / segmentCount)) {
    const distance = fraction * LENGTH_MM;
    const x = SIZE.width / 2 + distance * Math.cos(angleRad);
    const y = SIZE.height / 2 + distance * Math.sin(angleRad);
    strands.addVertex(x, y, z, COVERAGE_MM, 1, 1, 1);
    strands.mapVertexToCard(PATTERN.widthMm, fraction * (rowCount - 0.5), 0);
  }
  const shading = new Float32Array(strands.vertexCount * SHADING_LAYOUT.stride);
  const occluder = { depth: createPlane(SIZE), alpha: createPlane(SIZE, 1) };
  return rasterizeStrands(strands, shading, occluder, 2).filter(
    (_, offset) => offset % SHADING_LAYOUT.stride === SHADING_LAYOUT.alpha,
  );
}

function sumValues(values: Float32Array) {
  return values.reduce((sum, value) => sum + value);
}

describe("rasterizeStrands with a hair card", () => {
  it.each([0, 0.8, Math.PI / 2, 2.5, Math.PI, 4.4])(
    "covers length times coverage, within a fifth, at %f rad",
    (angleRad) => {
      const relativeArea = sumValues(drawCard({ angleRad })) / (LENGTH_MM * COVERAGE_MM);

      expect(Math.abs(relativeArea - 1)).toBeLessThan(0.2);
    },
  );

  it("has no gap or overlap at its joints", () => {
    const expected = drawCard({ segmentCount: 1 });

    const errors = drawCard({ segmentCount: 6 }).map((alpha, index) =>
      Math.abs(alpha - expected[index]),
    );

    expect(sumValues(errors)).toBeLessThan(0.01 * sumValues(expected));
  });

  it("continues across the border between two bands", () => {
    const alphas = drawCard({ angleRad: 0, pattern: { hairCount: 200 } });

    const [above, below] = [BAND_ROW_COUNT - 1, BAND_ROW_COUNT].map((row) =>
      sumValues(alphas.subarray(row * SIZE.width, (row + 1) * SIZE.width)),
    );

    expect(Math.abs(above / below - 1)).toBeLessThan(0.3);
  });

  it("covers less if its hairs are thinned", () => {
    expect(sumValues(drawCard({ pattern: { thinning: 0.8 } }))).toBeLessThan(
      0.9 * sumValues(drawCard({})),
    );
  });

  it("is hidden behind the occluder", () => {
    expect(sumValues(drawCard({ z: -10 }))).toBe(0);
  });
});
