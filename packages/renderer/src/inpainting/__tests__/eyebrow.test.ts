import { expect, it } from "vitest";
import { findChangedPixels } from "../../../test/pixels";
import { cloneScene } from "../../../test/scenes";
import { createPortrait, SKIN } from "../../hair/__tests__/portraits";
import { createPlane } from "../../image/plane";
import { projectToImage } from "../../scene/head";
import { drawEyebrow } from "../eyebrow";

const original = createPortrait([() => SKIN]);

function findEyebrowPixels(erasedAlpha: number) {
  const scene = cloneScene(original);
  const { width, height } = scene.photo;
  const grid = { width: 2, height: 2, region: { left: 0, top: 0, width, height } };
  drawEyebrow(scene, 1, { grid, alpha: createPlane(grid, erasedAlpha) }, [0.1, 0.1, 0.1]);
  return findChangedPixels(original.photo, scene.photo, 40);
}

it("tapers the eyebrow toward its tail", () => {
  const pixels = findEyebrowPixels(1);
  const [headCount, tailCount] = [20, 52].map((xMm) => {
    const center = projectToImage(original.head, xMm, 48, 0);
    return pixels.filter(({ x }) => Math.abs(x - center.x) < 2).length;
  });

  expect(tailCount).toBeGreaterThan(0);
  expect(tailCount).toBeLessThan(0.75 * headCount);
});

it("draws nothing where the skin was not erased", () => {
  expect(findEyebrowPixels(0)).toEqual([]);
});
