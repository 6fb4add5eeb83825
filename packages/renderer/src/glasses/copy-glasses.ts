import type { Fill } from "../inpainting/fill";
import { blurPlane } from "../image/blur";
import { readImage } from "../image/photo";
import { generatePlane } from "../image/plane";
import { resizePlane } from "../image/resample";
import type { Scene } from "../scene/scene";
import { createRegionViewport } from "../scene/viewport";
import { detectGlasses } from "./detect-glasses";
import { traceFrameBands } from "./frame-bands";
import { createLensMask, fillBands } from "./frame-mask";

/** Nearer to the outline of the face, a lens shows hair that a haircut may remove. */
const MIN_LENS_INSET_MM = 6;
const FEATHER_SIGMA_MM = 0.35;

/** Returns the pixels of the person's glasses, to be composited back after hair is removed. */
export function copyGlasses(scene: Scene): Fill | undefined {
  const glasses = detectGlasses(scene);
  if (!glasses) return undefined;
  const { view, features } = glasses;
  const frame = fillBands(view, Object.values(traceFrameBands(glasses)).flat()).data;
  const lenses = createLensMask(glasses).data;
  const mask = generatePlane(view.viewport, (index) =>
    Math.max(
      frame[index],
      features.faceInsetMm.data[index] > MIN_LENS_INSET_MM ? lenses[index] : 0,
    ),
  );
  const grid = createRegionViewport(scene.head, view.viewport.region);
  const alpha = resizePlane(
    blurPlane(mask, FEATHER_SIGMA_MM * view.viewport.head.pixelsPerMm),
    grid,
  );
  return { grid, image: readImage(scene.photo, grid), alpha };
}
