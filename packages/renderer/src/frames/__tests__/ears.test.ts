import { expect, it } from "vitest";
import { paintRectangle } from "../../../test/painting";
import { findChangedPixels } from "../../../test/pixels";
import { cloneScene, createScene } from "../../../test/scenes";
import type { Rgb } from "../../image/color";
import { projectToImage } from "../../scene/head";
import { renderFrame } from "../render-frame";

const EAR_Z_MM = -45;
const scene = await createScene();

/** Paints cloth over the right side of the head, and an ear up to `earTopYMm` if it is given. */
function findTemplePixels(earTopYMm?, coverColor: Rgb = [0.5, 0.6, 0.9]) {
  const before = cloneScene(scene);
  paintRectangle(before, { x: [70, 130], y: [-40, 90], z: EAR_Z_MM }, coverColor);
  if (earTopYMm)
    paintRectangle(before, { x: [70, 100], y: [-30, earTopYMm], z: EAR_Z_MM }, scene.skinColor);
  const after = cloneScene(before);
  renderFrame(after, "frame-round", "black");
  const endPiece = projectToImage(scene.head, 79, 30, EAR_Z_MM);
  return findChangedPixels(before.photo, after.photo, 60).filter(({ x }) => x > endPiece.x);
}

const bareTemplePixelCount = findTemplePixels(18).length;

it.each([6, 32])("leads the temple to an ear whose top is at y=%i mm", (earTopYMm) => {
  const earTop = projectToImage(scene.head, 82, earTopYMm - 4, EAR_Z_MM);

  const distances = findTemplePixels(earTopYMm).map(({ x, y }) =>
    Math.hypot(x - earTop.x, y - earTop.y),
  );

  expect(Math.min(...distances) / scene.head.pixelsPerMm).toBeLessThan(3);
});

it("leads the temple under a head covering", () => {
  expect(findTemplePixels().length).toBeLessThan(bareTemplePixelCount / 2);
});

it("leads the temple under hair of the colour of skin", () => {
  const pixelCount = findTemplePixels(undefined, scene.skinColor).length;

  expect(pixelCount).toBeLessThan(bareTemplePixelCount / 2);
});
