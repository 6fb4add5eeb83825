import { measureMeanColor } from "../../../test/pixels";
import { cloneScene } from "../../../test/scenes";
import { analyzeHair } from "../../hair/analyze-hair";
import type { Rgb } from "../../image/color";
import { readPhotoGreen } from "../../image/photo";
import { createRange } from "../../math/scalar";
import { projectToImage } from "../../scene/head";
import type { Scene } from "../../scene/scene";
import { removeHair } from "../remove-hair";

export const SHORT_CUT = { coversEars: false, coversShoulders: false };
export const LONG_CUT = { coversEars: true, coversShoulders: true };

export async function createBaldScene(original: Scene, coverage = SHORT_CUT) {
  const scene = cloneScene(original);
  return { ...scene, occluder: await removeHair(scene, await analyzeHair(scene), coverage) };
}

/** Returns the largest difference of a component between `expected` and the head-space point. */
export function measureColorError(scene: Scene, x: number, y: number, expected: Rgb) {
  const color = measureMeanColor(scene, projectToImage(scene.head, x, y, 0), 2);
  return Math.max(...color.map((value, index) => Math.abs(value - expected[index])));
}

/** Returns the range of green within 8 mm above and below the head-space point. */
export function measureVerticalContrast({ photo, head }: Scene, x: number, y: number) {
  const greens = createRange(y - 8, y + 8, 1)
    .map((rowY) => projectToImage(head, x, rowY, 0))
    .map((point) => readPhotoGreen(photo, point.x, point.y));
  return Math.max(...greens) - Math.min(...greens);
}
