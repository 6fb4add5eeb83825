import { beforeAll, describe, expect, it } from "vitest";
import {
  createLongHair,
  createPortrait,
  createShortHair,
  SHIRT,
  WALL,
  type Painter,
} from "../../../hair/__tests__/portraits";
import type { Scene } from "../../../scene/scene";
import {
  createBaldScene,
  measureColorError,
  measureVerticalContrast,
} from "../../__tests__/bald-scene";

const paintShelves: Painter = (_, y) => (Math.sin(y / 4) > 0 ? [0.9, 0.9, 0.95] : [0.1, 0.2, 0.6]);

describe("shelves behind long hair", () => {
  let scene: Scene;
  beforeAll(async () => {
    scene = await createBaldScene(createPortrait([createLongHair()], paintShelves));
  });

  it("are defocused far from the hair as well", () => {
    expect(measureVerticalContrast(scene, 180, 100)).toBeLessThan(0.2);
  });

  it("leave the shoulder in focus", () => {
    expect(measureColorError(scene, 180, -166, SHIRT)).toBeLessThan(0.02);
  });
});

it("keeps shelves behind short hair in focus", async () => {
  const paintShortHair = createShortHair();
  const paintCrop: Painter = (x, y) => y < 142 && Math.abs(x) < 84 && paintShortHair(x, y);

  const scene = await createBaldScene(createPortrait([paintCrop], paintShelves));

  expect(measureVerticalContrast(scene, 180, 100)).toBeGreaterThan(0.6);
});

it("erases the stub of a letter that long hair mostly hides", async () => {
  const paintStub: Painter = (x, y) => x > 100 && x < 132 && Math.abs(y) < 8 && [0.9, 0.1, 0.1];

  const scene = await createBaldScene(createPortrait([createLongHair()], paintStub));

  expect(measureColorError(scene, 126, 0, WALL)).toBeLessThan(0.03);
});
