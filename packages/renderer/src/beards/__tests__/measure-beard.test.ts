import { expect, it } from "vitest";
import { createImage } from "../../image/image";
import { createPlane, generatePlane } from "../../image/plane";
import { measureBeard } from "../measure-beard";

/** One pixel on the chin and one on the throat. */
const SIZE = { width: 2, height: 1 };
const OUTLINE_DISTANCES_MM = [-10, 25];

const roughGreyFace = {
  chart: { u: createPlane(SIZE) },
  image: createImage(SIZE, [0.3, 0.28, 0.27]),
  texture: createPlane(SIZE, 0.5),
  sharpness: 1,
  redness: createPlane(SIZE, 0.45),
  mouthMask: createPlane(SIZE),
  outlineDistanceMm: generatePlane(SIZE, (index) => OUTLINE_DISTANCES_MM[index]),
};

function measureWithSkinTexture(skinTexture) {
  const bareSkin = createImage(SIZE, [0.36, 0.27, 0.23]);
  return measureBeard(roughGreyFace, createPlane(SIZE, 1), bareSkin, skinTexture);
}

it("measures a long grey beard where chin and throat are rougher than the cheekbones", () => {
  expect(measureWithSkinTexture(0.15)).toMatchObject({ opacity: 1, hidesNeck: true });
});

it("measures no beard where the cheekbones are almost as rough", () => {
  expect(measureWithSkinTexture(0.43)).toMatchObject({ opacity: 0, hidesNeck: false });
});
