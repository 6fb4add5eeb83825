/**
 * The outline of the jaw under a beard. The landmarks lie a few millimetres inside it and the
 * beard's silhouette outside, so it is their contour with a smoothly varying offset.
 */
import { blurPlane, blurWeighted } from "../image/blur";
import { createPlane, generatePlane, type Plane } from "../image/plane";
import { evaluateCurve, type Curve } from "../math/scalar";
import type { LowerFace } from "./lower-face";

/** Both are distances from the landmarks' contour. The difference is the thickness of the beard. */
const JAW_OFFSET_BY_SILHOUETTE_MM: Curve = [
  [-4, -5],
  [4, 2.5],
  [14, 6],
];
/** A silhouette that is farther away, or above this chart height, belongs to the neck or an ear. */
const SILHOUETTE = { maxDistanceMm: 14, maxVMm: -25 };
/** Applies where the neck lies behind the jaw. */
const DEFAULT_OFFSET = { distanceMm: 3.5, weight: 0.004 };
const OFFSET_SIGMA_MM = 10;
/** Removes the corners of the contour and the steps of its distance transform. */
const CONTOUR_SIGMA_MM = 2.5;

/** Returns the distance in millimetres from the outline of the jaw; negative inside it. */
export function computeJawDistance({ chart, skinMask, outlineDistanceMm }: LowerFace): Plane {
  const { pixelsPerMm } = chart.viewport.head;
  const offsets = createPlane(skinMask, DEFAULT_OFFSET.distanceMm);
  const weights = createPlane(skinMask, DEFAULT_OFFSET.weight);
  for (let index = 1; index < offsets.data.length; index++) {
    const distanceMm = outlineDistanceMm.data[index];
    if (distanceMm > SILHOUETTE.maxDistanceMm || chart.v.data[index] > SILHOUETTE.maxVMm) continue;
    if (Math.round(skinMask.data[index]) === Math.round(skinMask.data[index - 1])) continue;
    offsets.data[index] = evaluateCurve(JAW_OFFSET_BY_SILHOUETTE_MM, distanceMm);
    weights.data[index] = 1;
  }
  const offset = blurWeighted(offsets, weights, OFFSET_SIGMA_MM * pixelsPerMm).data;
  const contour = blurPlane(outlineDistanceMm, CONTOUR_SIGMA_MM * pixelsPerMm).data;
  return generatePlane(skinMask, (index) => contour[index] - offset[index]);
}
