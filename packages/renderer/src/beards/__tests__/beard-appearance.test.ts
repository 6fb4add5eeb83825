import { Vector3 } from "three";
import { describe, expect, it } from "vitest";
import { getLuminance, type Rgb } from "../../image/color";
import { createLights } from "../../scene/lighting";
import { chooseBeardAppearance } from "../beard-appearance";

const SCENE = {
  skinColor: [0.75, 0.58, 0.5],
  lighting: {
    lights: createLights(new Vector3(0, 0, 1)),
    whiteLevel: [0.8, 0.8, 0.8],
    blackLevel: [0, 0, 0],
  },
} as const;

function chooseForHair(pigment: Rgb, greyFraction = 0, scene = SCENE) {
  const color = { pigment, highlight: pigment, grey: [0.6, 0.6, 0.6], greyFraction } as const;
  return chooseBeardAppearance({ beardColor: color, hairColor: color, curliness: 0 }, scene);
}

function getRedness([red, green]: Rgb) {
  return red / green;
}

describe("chooseBeardAppearance", () => {
  it("chooses a beard that is redder than ash blond hair", () => {
    const ashBlond: Rgb = [0.45, 0.42, 0.35];

    expect(getRedness(chooseForHair(ashBlond).pigmentColor)).toBeGreaterThan(
      1.1 * getRedness(ashBlond),
    );
  });

  it("gives the beard the magenta cast of the skin", () => {
    const scene = { ...SCENE, skinColor: [0.8, 0.48, 0.52] };

    const [, green, blue] = chooseForHair([0.4, 0.28, 0.3], 0, scene).pigmentColor;

    expect(blue).toBeGreaterThan(green);
  });

  it("keeps black hair neutral", () => {
    expect(getRedness(chooseForHair([0.1, 0.1, 0.1]).pigmentColor)).toBeLessThan(1.06);
  });

  it("chooses a grey that is lighter than the skin", () => {
    const { greyColor } = chooseForHair([0.4, 0.4, 0.4], 1);

    expect(getLuminance(greyColor)).toBeGreaterThan(1.1 * getLuminance(SCENE.skinColor));
  });
});
