import { Matrix4 } from "three";
import { describe, expect, it } from "vitest";
import { findChangedPixels } from "../../../test/pixels";
import { cloneScene } from "../../../test/scenes";
import { BYTES_PER_PIXEL } from "../../image/photo";
import { projectToImage, transformHead } from "../../scene/head";
import type { Scene } from "../../scene/scene";
import { SKULL_CENTER_MM } from "../../scene/skull";
import { lowerCrown } from "../scalp/crown-warp";
import { MANNEQUIN } from "./fixtures";

function getRow(yMm: number) {
  return Math.round(projectToImage(MANNEQUIN.scene.head, 0, yMm, SKULL_CENTER_MM.z).y);
}

function createSceneWithBlackRow(yMm: number) {
  const scene = cloneScene(MANNEQUIN.scene);
  const rowLength = scene.photo.width * BYTES_PER_PIXEL;
  scene.photo.data.fill(0, getRow(yMm) * rowLength, (getRow(yMm) + 1) * rowLength);
  return scene;
}

function findWarpedPixels(original: Scene, threshold?: number) {
  const scene = cloneScene(original);
  lowerCrown(scene, 10);
  return findChangedPixels(original.photo, scene.photo, threshold);
}

describe("lowerCrown", () => {
  it("moves a line on the crown down by excessMm", () => {
    const rows = findWarpedPixels(createSceneWithBlackRow(140), 100).map(({ y }) => y);

    expect(Math.abs(Math.max(...rows) - getRow(140 - 10))).toBeLessThanOrEqual(1);
  });

  it("leaves the face below y = 75 mm unchanged", () => {
    const rows = findWarpedPixels(MANNEQUIN.scene).map(({ y }) => y);

    expect(Math.max(...rows)).toBeLessThan(getRow(75));
  });

  it("does not smear a crown that the photo's top edge cuts", () => {
    const shift = new Matrix4().makeTranslation(0, -getRow(134), 0);
    const scene = {
      ...createSceneWithBlackRow(190),
      head: transformHead(MANNEQUIN.scene.head, shift),
    };

    expect(findWarpedPixels(scene)).toEqual([]);
  });

  it("does not bend a line in the background", () => {
    expect(findWarpedPixels(createSceneWithBlackRow(156))).toEqual([]);
  });
});
