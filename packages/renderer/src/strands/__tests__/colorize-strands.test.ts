import { Vector3 } from "three";
import { describe, expect, it } from "vitest";
import type { Rgb } from "../../image/color";
import { getPixel } from "../../image/image";
import { createLights, type Lighting } from "../../scene/lighting";
import { colorizeStrands } from "../colorize-strands";

const BLOND: Rgb = [0.72, 0.6, 0.44];
const MATERIAL = {
  pigmentColor: BLOND,
  greyColor: BLOND,
  gloss: 0,
  scattering: 0.4,
  speckleGain: 0,
};
const LIGHTING: Lighting = {
  lights: createLights(new Vector3(0, 0, 1)),
  whiteLevel: [1, 1, 1],
  blackLevel: [0, 0, 0],
};

/** The first of two opaque pixels sets the exposure, and the second has `intensity`. */
function colorizeIntensity(intensity: number) {
  const pixels = Float32Array.of(1, 0, 0, 1, intensity, 0, 0, 1);
  return getPixel(colorizeStrands(pixels, { width: 2, height: 1 }, MATERIAL, LIGHTING).color, 1);
}

describe("colorizeStrands", () => {
  it("separates brightly lit blond strands", () => {
    const [darkerRed] = colorizeIntensity(2);
    const [lighterRed] = colorizeIntensity(4);

    expect(lighterRed - darkerRed).toBeGreaterThan(0.055);
  });

  it("does not turn brightly lit blond toward green", () => {
    const [red, green, blue] = colorizeIntensity(5);

    expect((green - blue) / (red - blue)).toBeLessThan(0.6);
  });
});
