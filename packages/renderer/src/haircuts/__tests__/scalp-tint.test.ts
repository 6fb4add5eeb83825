import { describe, expect, it } from "vitest";
import { getLuminance, type Rgb } from "../../image/color";
import { removeScalpTint } from "../color/scalp-tint";

const SKIN: Rgb = [0.7, 0.48, 0.42];
const PINK_BLOND: Rgb = [0.46, 0.35, 0.33];

function correctPigment(pigment: Rgb) {
  return removeScalpTint({ pigment, highlight: pigment, grey: pigment, greyFraction: 0 }, SKIN)
    .pigment;
}

describe("removeScalpTint", () => {
  it("turns pink toward yellow", () => {
    const [red, green, blue] = correctPigment(PINK_BLOND);

    expect((green - blue) / (red - blue)).toBeGreaterThan(0.4);
  });

  it("keeps the luminance", () => {
    expect(getLuminance(correctPigment(PINK_BLOND))).toBeCloseTo(getLuminance(PINK_BLOND));
  });

  it.each<[string, Rgb]>([
    ["red", [0.59, 0.33, 0.25]],
    ["dark auburn", [0.16, 0.11, 0.1]],
    ["violet", [0.45, 0.3, 0.5]],
  ])("keeps %s hair", (_, pigment) => {
    expect(correctPigment(pigment)).toEqual(pigment);
  });
});
