import { Matrix4 } from "three";
import { beforeAll, describe, expect, it } from "vitest";
import { findChangedPixels } from "../../../test/pixels";
import {
  BROWN,
  createLongHair,
  createPortrait,
  createShortHair,
  isInEllipse,
  isOnShirt,
  paintFringe,
  paintHat,
  paintStrands,
  SHIRT,
  SKIN,
  WALL,
  type Painter,
} from "../../hair/__tests__/portraits";
import { sampleOutlinePlane } from "../../hair/bust";
import { scaleRgb, type Rgb } from "../../image/color";
import { projectToImage, transformHead } from "../../scene/head";
import type { Scene } from "../../scene/scene";
import { assertHeadInView } from "../removability";
import {
  createBaldScene,
  LONG_CUT,
  measureColorError,
  measureVerticalContrast,
  SHORT_CUT,
} from "./bald-scene";

const paintLongHair = createLongHair();

describe("long hair", () => {
  const paintStub: Painter = (x, y) => x < -100 && x > -132 && Math.abs(y) < 8 && [0.9, 0.1, 0.1];
  const paintFlyaway: Painter = (x, y) => Math.abs(x - 128) < 0.6 && Math.abs(y) < 40 && BROWN;
  let scene: Scene;
  beforeAll(async () => {
    scene = await createBaldScene(
      createPortrait([paintLongHair], (x, y) => paintFlyaway(x, y) || paintStub(x, y)),
    );
  });

  it.each([
    ["the wall above the crown", 0, 150, WALL],
    ["the wall beside the neck", 90, -80, WALL],
    ["the wall at the old outline", 115, 0, WALL],
    ["the wall behind a flyaway", 128, 0, WALL],
    ["the wall behind the stub of a letter", -126, 0, WALL],
    ["the shirt", 90, -165, SHIRT],
  ])("is replaced by %s", (_, x, y, expected) => {
    expect(measureColorError(scene, x, y, expected)).toBeLessThan(0.05);
  });

  it("is replaced by skin on the side of the neck", () => {
    expect(measureColorError(scene, 50, -105, SKIN)).toBeLessThan(0.2);
  });

  it("is replaced by skin on the scalp", () => {
    expect(measureColorError(scene, 0, 112, SKIN)).toBeLessThan(0.1);
  });

  it("is replaced by a skin-coloured ear lobe", () => {
    expect(measureColorError(scene, 77, -20, SKIN)).toBeLessThan(0.15);
  });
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

const paintShelves: Painter = (_, y) => (Math.sin(y / 4) > 0 ? [0.9, 0.9, 0.95] : [0.1, 0.2, 0.6]);

describe("long hair over a striped shirt, in front of shelves", () => {
  const paintStripes: Painter = (x, y) => isOnShirt(x, y) && scaleRgb(SHIRT, 1 + 0.4 * Math.sin(y));
  let scene: Scene;
  beforeAll(async () => {
    scene = await createBaldScene(createPortrait([paintLongHair, paintStripes], paintShelves));
  });

  it("leaves the shelves defocused far from the hair as well", () => {
    expect(measureVerticalContrast(scene, 180, 100)).toBeLessThan(0.2);
  });

  it.each([
    ["under the hair", 90, -158],
    ["on the far shoulder", 180, -174],
  ])("leaves sharp stripes %s", (_, x, y) => {
    expect(measureVerticalContrast(scene, x, y)).toBeGreaterThan(0.25);
  });
});

it("keeps shelves behind short hair in focus", async () => {
  const paintShortHair = createShortHair();
  const paintCrop: Painter = (x, y) => y < 142 && Math.abs(x) < 84 && paintShortHair(x, y);

  const scene = await createBaldScene(createPortrait([paintCrop], paintShelves));

  expect(measureVerticalContrast(scene, 180, 100)).toBeGreaterThan(0.6);
});

describe("short hair", () => {
  it("leaves the eyes, the lower face and the body untouched", async () => {
    const original = createPortrait([createShortHair()]);
    const { photo, head } = await createBaldScene(original);
    const origin = projectToImage(head, 0, 0, 0);

    const changedPixels = findChangedPixels(original.photo, photo, 2)
      .map(({ x, y }) => ({
        x: (x - origin.x) / head.pixelsPerMm,
        y: (origin.y - y) / head.pixelsPerMm,
      }))
      .filter(({ x, y }) => isOnShirt(x, y) || (y < 35 && Math.abs(x) < 54));

    expect(changedPixels).toEqual([]);
  });

  it("removes a small tuft below the ear", async () => {
    const paintTuft: Painter = (x, y) => isInEllipse(x - 69, y + 46, 5, 6) && [0.15, 0.14, 0.13];

    const scene = await createBaldScene(createPortrait([paintTuft, createShortHair()]));

    expect(measureColorError(scene, 73, -47, WALL)).toBeLessThan(0.05);
  });

  it("keeps a pendant earring that the person mask misses", async () => {
    const bronze: Rgb = [0.4, 0.3, 0.1];
    const paintEarring: Painter = (x, y) => isInEllipse(x - 84, y + 50, 5, 14) && bronze;

    const scene = await createBaldScene(createPortrait([createShortHair()], paintEarring));

    expect(measureColorError(scene, 84, -50, bronze)).toBeLessThan(0.02);
  });

  it.each([
    [1, SHORT_CUT],
    [0, LONG_CUT],
  ])("gives the ear an opacity of %i for %o", async (expected, coverage) => {
    const { occluder } = await createBaldScene(createPortrait([createShortHair()]), coverage);

    expect(sampleOutlinePlane(occluder.viewport, occluder.silhouette, 86, 0)).toBeCloseTo(expected);
  });
});

it("keeps a shirt that has the colour of a bob", async () => {
  const paintBob: Painter = (x, y) => y > -60 && paintLongHair(x, y);
  const paintShirt: Painter = (x, y) => isOnShirt(x, y) && paintStrands(BROWN, x, y);

  const scene = await createBaldScene(createPortrait([paintBob, paintShirt]));

  expect(measureColorError(scene, 95, -160, BROWN)).toBeLessThan(0.04);
});

it("removes a ponytail that hangs below a bare ear", async () => {
  const paintPonytail: Painter = (x, y) =>
    x > 56 && x < 78 && y > -125 && y < -50 && paintStrands(BROWN, x, y);

  const scene = await createBaldScene(createPortrait([paintPonytail, createShortHair()]));

  expect(measureColorError(scene, 71, -82, WALL)).toBeLessThan(0.02);
});

describe("refusal", () => {
  it("reports head_covered for a hat", async () => {
    await expect(createBaldScene(createPortrait([paintHat]))).rejects.toMatchObject({
      code: "head_covered",
    });
  });

  it("reports face_covered for hair over an eye", async () => {
    const paintLock: Painter = (x, y) =>
      x > 10 && x < 70 && y > 0 && y < 60 && paintStrands(BROWN, x, y);
    const scene = createPortrait([paintLock, paintFringe, createShortHair()]);

    await expect(createBaldScene(scene)).rejects.toMatchObject({ code: "face_covered" });
  });

  it("reports background_cluttered for a cushion that passes for clothes", async () => {
    const paintCushion: Painter = (x, y) => Math.abs(x) > 110 && y < 80 && SHIRT;

    await expect(
      createBaldScene(createPortrait([paintLongHair, paintCushion])),
    ).rejects.toMatchObject({ code: "background_cluttered" });
  });

  it("reports face_covered for a hand in the hair", async () => {
    const paintArm: Painter = (x, y) => x > 105 && x < 160 && y < 60 && SKIN;

    await expect(createBaldScene(createPortrait([paintArm, paintLongHair]))).rejects.toThrow(
      "handAreaMm2",
    );
  });

  it.each([
    ["head_turned", new Matrix4().makeRotationY(Math.PI / 6)],
    ["head_cropped", new Matrix4().makeTranslation(0, -140, 0)],
  ])("reports %s for a head out of view", (code, transform) => {
    const scene = createPortrait([]);
    const head = transformHead(scene.head, transform);

    expect(() => assertHeadInView({ ...scene, head })).toThrow(expect.objectContaining({ code }));
  });
});
