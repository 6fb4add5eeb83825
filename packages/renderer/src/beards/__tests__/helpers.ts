import type { BeardLookId } from "@facewise/contract";
import { measureMeanColor } from "../../../test/pixels";
import { cloneScene, createScene, openScenePhoto } from "../../../test/scenes";
import { getLuminance } from "../../image/color";
import { readPhotoColor } from "../../image/photo";
import { createPlane } from "../../image/plane";
import { computeMean } from "../../math/statistics";
import { getPatchPositions } from "../../scene/patches";
import type { Scene } from "../../scene/scene";
import type { BeardStyle } from "../beard-styles";
import { renderBeardChart } from "../beard-surface";
import { drawBeard } from "../draw-beard";
import { renderBeard } from "../render-beard";

export const CHIN_FRONT_INDEX = 199;
export const UPPER_LIP_SKIN_INDEX = 391;
export const JAW_SIDE_INDEX = 364;

export async function renderOnCopy(scene: Scene, lookId: BeardLookId) {
  const result = cloneScene(scene);
  await renderBeard(result, lookId);
  return result;
}

export function measureLuminance(scene: Scene, landmarkIndex: number) {
  return getLuminance(measureMeanColor(scene, scene.head.imagePoints[landmarkIndex], 4));
}

/** Returns the mean luminance difference of adjacent pixels around a landmark. */
export function measureRoughness({ head, photo }: Scene, landmarkIndex: number) {
  const patch = { halfWidthMm: 8, halfHeightMm: 5, stepMm: 1 };
  const differences = getPatchPositions(head, head.imagePoints[landmarkIndex], patch).map(
    ({ x, y }) =>
      Math.abs(
        getLuminance(readPhotoColor(photo, x, y)) - getLuminance(readPhotoColor(photo, x + 1, y)),
      ),
  );
  return computeMean(differences);
}

/** Returns the scene of the photo with SVG `shapes`, given in head-space millimetres, on top. */
export function overlayShapes(scene: Scene, shapes: string) {
  const { elements } = scene.head.headToImage;
  const matrix = [0, 1, 4, 5, 12, 13].map((index) => elements[index]).join(" ");
  const svg = `<svg width="${scene.photo.width}" height="${scene.photo.height}"><g transform="matrix(${matrix})">${shapes}</g></svg>`;
  return createScene(openScenePhoto(scene).composite([{ input: Buffer.from(svg) }]));
}

/** Returns the scene of a photo in which the person already has a beard of `style`. */
export function createBeardedScene(shavedScene: Scene, style: BeardStyle, greyFraction = 0) {
  const scene = cloneScene(shavedScene);
  const chart = renderBeardChart(scene);
  const ones = createPlane(chart.viewport, 1);
  const target = { chart, growthMask: ones, writeMask: ones, personMask: ones, illumination: ones };
  drawBeard(scene, target, style, {
    pigmentColor: [0.22, 0.16, 0.12],
    greyColor: [0.85, 0.85, 0.85],
    greyFraction,
    coilWeight: 0,
    widthGain: 1,
  });
  return createScene(openScenePhoto(scene));
}
