import { beforeAll, describe, expect, it } from "vitest";
import {
  createLongHair,
  createPortrait,
  isInEllipse,
  isOnShirt,
  SHIRT,
  SKIN,
  WALL,
  type Painter,
} from "../../../hair/__tests__/portraits";
import { scaleRgb, type Rgb } from "../../../image/color";
import type { Scene } from "../../../scene/scene";
import {
  createBaldScene,
  measureColorError,
  measureVerticalContrast,
} from "../../__tests__/bald-scene";

const paintLongHair = createLongHair();

it("continues the pattern of a striped shirt under the hair", async () => {
  const paintStripes: Painter = (x, y) => isOnShirt(x, y) && scaleRgb(SHIRT, 1 + 0.4 * Math.sin(y));

  const scene = await createBaldScene(createPortrait([paintLongHair, paintStripes]));

  expect(measureVerticalContrast(scene, 90, -158)).toBeGreaterThan(0.25);
});

describe("a sleeveless shirt with a white collar under long hair", () => {
  const white: Rgb = [0.9, 0.93, 0.98];
  const paintCollar: Painter = (x, y) => isOnShirt(x, y) && isInEllipse(x, y + 90, 84, 92) && white;
  const paintArms: Painter = (x, y) => isOnShirt(x, y) && Math.abs(x) > 120 && SKIN;
  let scene: Scene;
  beforeAll(async () => {
    scene = await createBaldScene(createPortrait([paintLongHair, paintCollar, paintArms]));
  });

  it.each([
    ["wall above the shoulder", 90, -112, WALL],
    ["shirt below the shoulder", 104, -160, SHIRT],
    ["skin inside the neckline", 46, -108, SKIN],
    ["collar along the neckline", 56, -142, white],
    ["skin beyond the armhole", 125, -160, SKIN],
  ])("has %s", (_, x, y, expected) => {
    expect(measureColorError(scene, x, y, expected)).toBeLessThan(0.2);
  });
});
