import { describe, expect, it } from "vitest";
import type { Rgb } from "../../image/color";
import { createImage, getPixel, mapChannels } from "../../image/image";
import { createPlane, generatePlane, getPixelIndex } from "../../image/plane";
import { createRegionViewport } from "../../scene/viewport";
import { UNIT_HEAD } from "../../strands/__tests__/helpers";
import type { ColorReference } from "../color/color-reference";
import { transferColor } from "../color/color-transfer";

const VIEWPORT = createRegionViewport(UNIT_HEAD, { left: 0, top: 0, width: 60, height: 200 });
const BROWN: Rgb = [0.4, 0.3, 0.2];

function createBrownImage(getGain: (column: number, row: number) => number) {
  return mapChannels(createImage(VIEWPORT, BROWN), ({ data }) =>
    generatePlane(VIEWPORT, (index, column, row) => data[index] * getGain(column, row)),
  );
}

/** Returns a reader of the red channel of `color` after the transfer. */
function applyTransfer(overrides: Partial<ColorReference>, color = createImage(VIEWPORT, BROWN)) {
  const alpha = createPlane(VIEWPORT, 1);
  const image = createImage(VIEWPORT, BROWN);
  const reference = { grid: VIEWPORT, image, weight: alpha, fullness: 1, contrast: undefined };
  transferColor({ color, alpha }, VIEWPORT, UNIT_HEAD, { ...reference, ...overrides });
  return (column: number, row: number) => getPixel(color, getPixelIndex(color, column, row))[0];
}

describe("transferColor", () => {
  it("takes dark roots and light ends from the reference", () => {
    const readRed = applyTransfer({ image: createBrownImage((_, row) => (row < 100 ? 0.7 : 1.3)) });

    expect(readRed(30, 20)).toBeCloseTo(0.7 * BROWN[0], 1);
    expect(readRed(30, 180)).toBeCloseTo(1.3 * BROWN[0], 1);
  });

  it("ignores a blue background inside the reference", () => {
    const readRed = applyTransfer({ image: createImage(VIEWPORT, [0.2, 0.4, 0.7]) });

    expect(readRed(30, 100)).toBeCloseTo(BROWN[0]);
  });

  it("limits the effect of a much brighter reference", () => {
    const readRed = applyTransfer({ image: createBrownImage(() => 2.5) });

    expect(readRed(30, 100)).toBeLessThan(1.6 * BROWN[0]);
  });

  it.each([{ fullness: 0 }, { weight: createPlane(VIEWPORT) }])(
    "keeps the colour if the reference shows sparse hair or none (%#)",
    (overrides) => {
      const readRed = applyTransfer({ image: createBrownImage(() => 1.5), ...overrides });

      expect(readRed(30, 100)).toBeCloseTo(BROWN[0]);
    },
  );

  it("raises the contrast of the strands toward that of the reference", () => {
    const stripes = createBrownImage((column) => (column % 2 === 0 ? 1.1 : 0.9));

    const readRed = applyTransfer({ contrast: 0.5 }, stripes);

    expect(readRed(30, 100) - readRed(31, 100)).toBeGreaterThan(1.4 * 0.2 * BROWN[0]);
  });
});
