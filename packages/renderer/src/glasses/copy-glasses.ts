import type { Fill } from "../inpainting/fill";
import { blurPlane } from "../image/blur";
import { computeDistanceMm } from "../image/distance";
import { readImage } from "../image/photo";
import { generatePlane } from "../image/plane";
import { resizePlane } from "../image/resample";
import { smoothstep } from "../math/scalar";
import type { Scene } from "../scene/scene";
import { createRegionViewport } from "../scene/viewport";
import { detectGlasses } from "./detect-glasses";
import { traceFrameBands } from "./frame-bands";
import { createEndPieceMask, createLensMask, fillBands } from "./frame-mask";

/** Nearer to the outline of the face, a lens shows hair that a haircut may remove. */
const MIN_LENS_INSET_MM = 6;
/** Farther from the face, a temple cannot be told from the hair on which it lies. */
const MAX_TEMPLE_OVERHANG_MM = 2;
const HINGE_LENGTH_MM = 4;
/** Blurring and thresholding the coarse mask rounds its steps. */
const SMOOTHING_SIGMA_MM = 1;
const MASK_EDGES = { transparent: 0.35, opaque: 0.65 };

/** Returns the pixels of the person's glasses, to be composited back after hair is removed. */
export function copyGlasses(scene: Scene): Fill | undefined {
  const glasses = detectGlasses(scene);
  if (!glasses) return undefined;
  const { view, features } = glasses;
  const { pixelsPerMm } = view.viewport.head;
  const { rims, bars, temples } = traceFrameBands(glasses);
  const front = fillBands(view, [...rims, ...bars]);
  const frontDistancesMm = computeDistanceMm(front, pixelsPerMm).data;
  const faceDistancesMm = computeDistanceMm(features.faceInsetMm, pixelsPerMm).data;
  const templeMask = fillBands(view, temples).data;
  const endPieceMask = createEndPieceMask(glasses, rims).data;
  const lensMask = createLensMask(glasses).data;
  const mask = generatePlane(view.viewport, (index) => {
    if (front.data[index] > 0) return 1;
    if (lensMask[index] > 0) return Number(features.faceInsetMm.data[index] > MIN_LENS_INSET_MM);
    if (frontDistancesMm[index] < HINGE_LENGTH_MM)
      return Math.max(templeMask[index], endPieceMask[index]);
    return faceDistancesMm[index] < MAX_TEMPLE_OVERHANG_MM ? templeMask[index] : 0;
  });
  const grid = createRegionViewport(scene.head, view.viewport.region);
  const { data } = resizePlane(blurPlane(mask, SMOOTHING_SIGMA_MM * pixelsPerMm), grid);
  const alpha = generatePlane(grid, (index) =>
    smoothstep(MASK_EDGES.transparent, MASK_EDGES.opaque, data[index]),
  );
  return { grid, image: readImage(scene.photo, grid), alpha };
}
