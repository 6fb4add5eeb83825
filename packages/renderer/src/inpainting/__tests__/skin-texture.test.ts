import { expect, it } from "vitest";
import { createPortrait, SKIN } from "../../hair/__tests__/portraits";
import { scaleRgb } from "../../image/color";
import { computeMean } from "../../math/statistics";
import { createSkinTexture } from "../skin-texture";

it("has no preferred direction on skin with horizontal wrinkles", () => {
  const scene = createPortrait([(_, y) => scaleRgb(SKIN, 1 + 0.04 * Math.sin(2 * y))]);

  const { width, data } = createSkinTexture(scene);

  const [horizontalContrast, verticalContrast] = [1, width].map((stride) =>
    computeMean(data.subarray(stride).map((value, index) => Math.abs(value - data[index]))),
  );
  expect(verticalContrast / horizontalContrast).toBeLessThan(1.3);
});
