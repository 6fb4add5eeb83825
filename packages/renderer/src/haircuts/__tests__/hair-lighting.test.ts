import { Vector3 } from "three";
import { describe, expect, it } from "vitest";
import type { HairColor } from "../../hair/hair-color";
import { getLuminance } from "../../image/color";
import { createImage } from "../../image/image";
import { createPlane } from "../../image/plane";
import { createLights, type Lighting } from "../../scene/lighting";
import { createRegionViewport } from "../../scene/viewport";
import { createSegments, UNIT_HEAD } from "../../strands/__tests__/helpers";
import { VERTEX_LAYOUT } from "../../strands/strand-buffer";
import { applyAmbientOcclusion } from "../ambient-occlusion";
import { createHairMaterial } from "../color/hair-material";
import { AVERAGE_OVERHEAD_INTENSITY, estimateOverheadIntensity } from "../overhead-light";

describe("createHairMaterial", () => {
  const lighting: Lighting = {
    lights: createLights(new Vector3(0, 0, 1)),
    whiteLevel: [1, 1, 1],
    blackLevel: [0, 0, 0],
  };
  const blond: HairColor = {
    pigment: [0.6, 0.5, 0.38],
    grey: [0.7, 0.7, 0.7],
    greyFraction: 0.05,
    highlight: [0.8, 0.8, 0.85],
  };

  it("makes the ends lighter than the roots", () => {
    const { pigmentColor, greyColor } = createHairMaterial(blond, lighting, 1);

    expect(getLuminance(greyColor)).toBeGreaterThan(1.4 * getLuminance(pigmentColor));
  });

  it("keeps the ends warm for greyFraction 0.05", () => {
    const [red, , blue] = createHairMaterial(blond, lighting, 1).greyColor;

    expect(red).toBeGreaterThan(1.4 * blue);
  });

  it("warms the sheen of dark hair under a neutral measured highlight", () => {
    const dark: HairColor = { ...blond, pigment: [0.15, 0.14, 0.14], highlight: [0.4, 0.4, 0.4] };

    const [red, , blue] = createHairMaterial(dark, lighting, 1).litColor ?? dark.highlight;

    expect(red).toBeGreaterThan(1.15 * blue);
  });

  it("turns a skin-coloured pigment toward brown", () => {
    const pink: HairColor = { ...blond, pigment: [0.5, 0.36, 0.33] };

    const [red, green, blue] = createHairMaterial(pink, lighting, 1).pigmentColor;

    expect((green - blue) / (red - blue)).toBeGreaterThan(0.4);
  });

  it("keeps the hue of saturated red hair", () => {
    const dyed: HairColor = { ...blond, pigment: [0.5, 0.18, 0.15] };

    const [red, green, blue] = createHairMaterial(dyed, lighting, 1).pigmentColor;

    expect((green - blue) / (red - blue)).toBeLessThan(0.15);
  });

  it("keeps lit blond hair warm under a bluish measured highlight", () => {
    const [red, , blue] = createHairMaterial(blond, lighting, 1).litColor ?? blond.highlight;

    expect(red).toBeGreaterThan(1.2 * blue);
  });
});

describe("estimateOverheadIntensity", () => {
  function estimateForTop(topLuminance: number) {
    const image = createImage({ width: 40, height: 2 }, [0.2, 0.2, 0.2]);
    for (const { data } of image.channels) data.fill(topLuminance, 0, image.width);
    const y = createPlane(image, 60).data.fill(130, 0, image.width);
    return estimateOverheadIntensity({ image, y }, createPlane(image, 1));
  }

  it("is above average if the top of the hair is brighter than its sides", () => {
    expect(estimateForTop(0.4)).toBeGreaterThan(AVERAGE_OVERHEAD_INTENSITY);
  });

  it("is below average for evenly lit hair", () => {
    expect(estimateForTop(0.2)).toBeLessThan(AVERAGE_OVERHEAD_INTENSITY);
  });
});

describe("applyAmbientOcclusion", () => {
  it("darkens a lock that lies behind another", () => {
    const strands = createSegments(
      [30, 0].map((z) => ({ start: [30, 60, z], end: [30, 70, z], width: 8 })),
    );
    const viewport = createRegionViewport(UNIT_HEAD, { left: 0, top: 0, width: 60, height: 100 });

    applyAmbientOcclusion({ strands, viewport });

    const [front, back] = [1, 3].map(
      (index) => strands.vertices[index * VERTEX_LAYOUT.stride + VERTEX_LAYOUT.exposure],
    );
    expect(back).toBeLessThan(0.5 * front);
  });
});
