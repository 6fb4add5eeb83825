import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createPlane } from "../../image/plane";
import { rasterizeStrands } from "../rasterize-strands";
import { SHADING_LAYOUT } from "../shade-strands";
import { createSegments, type Segment } from "./helpers";

const SIZE = { width: 64, height: 64 };

/** Returns each channel's sum over the pixels. The occluder lies at z = 0. */
function sumChannels(segments: readonly Segment[], occluderAlpha = 1) {
  const shading = Float32Array.from(
    segments.flatMap(({ greyAmount = 0 }) =>
      [0, 1].flatMap(() => [1 - greyAmount, greyAmount, 0, 0]),
    ),
  );
  const occluder = { depth: createPlane(SIZE), alpha: createPlane(SIZE, occluderAlpha) };
  const pixels = rasterizeStrands(createSegments(segments), shading, occluder, 0);
  const sumChannel = (offset: number) =>
    pixels.reduce(
      (sum, value, index) => sum + (index % SHADING_LAYOUT.stride === offset ? value : 0),
      0,
    );
  return { alpha: sumChannel(SHADING_LAYOUT.alpha), grey: sumChannel(SHADING_LAYOUT.grey) };
}

describe("rasterizeStrands", () => {
  it("covers length times width at any angle", () => {
    const angles = fc.double({ min: 0, max: 2 * Math.PI, noNaN: true });
    const widths = fc.double({ min: 0.1, max: 3, noNaN: true });

    fc.assert(
      fc.property(angles, widths, (angle, width) => {
        const end = [32 + 25 * Math.cos(angle), 32 + 25 * Math.sin(angle), 5] as const;
        const { alpha } = sumChannels([{ start: [32, 32, 5], end, width }]);
        expect(alpha / (25 * width)).toBeCloseTo(1, 1);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it("shows the nearer strand, although it was added last", () => {
    const { alpha, grey } = sumChannels([
      { start: [10, 20, 5], end: [30, 20, 5], width: 2 },
      { start: [10, 20, 15], end: [30, 20, 15], width: 2, greyAmount: 1 },
    ]);

    expect(grey / alpha).toBe(1);
  });

  it("attenuates a strand behind the occluder by the occluder's alpha", () => {
    expect(
      sumChannels([{ start: [10, 20, -5], end: [30, 20, -5], width: 1 }], 0.75).alpha,
    ).toBeCloseTo(5);
  });

  it("clips strands at the border", () => {
    const { alpha } = sumChannels([
      { start: [-50, 20, 5], end: [150, 20, 5], width: 1 },
      { start: [-5, 0, 5], end: [-5, 60, 5], width: 1 },
    ]);

    expect(alpha).toBeCloseTo(SIZE.width);
  });
});
