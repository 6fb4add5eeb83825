import { Box3 } from "three";
import { BROW_CONTOURS, fillLandmarkPolygon } from "../hair/face-regions";
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { compositeColor } from "../image/compositor";
import { createPlane } from "../image/plane";
import { resamplePlane } from "../image/resample";
import { sampleNoise2D } from "../math/noise";
import { clamp, evaluateCurve, smoothstep, type Curve } from "../math/scalar";
import { computeCoronalCoordinates } from "../scene/head";
import type { Scene } from "../scene/scene";
import { createRegionViewport, getEnclosingRegion } from "../scene/viewport";
import type { Fill } from "./fill";

const BROW_Z_MM = 45;
const MARGIN_MM = 6;
const EDGE_SIGMA_MM = 1.9;
/** Over the distance from the midline. */
const DENSITY_CURVE: Curve = [
  [9, 0.1],
  [22, 0.6],
  [42, 0.62],
  [62, 0.25],
];
/** The path of a hair over the distance from the midline: upright inside, drooping outside. */
const FLOW_CURVE: Curve = [
  [5, -20],
  [18, 0],
  [28, 6],
  [42, 9],
  [65, 3],
];
const HAIRS_PER_MM = 1.1;
const HAIR_LENGTH_MM = 5;
const STRAND_CONTRAST = 0.22;
/** Values of the blurred outline. Streaks modulate it, which makes the edge irregular. */
const EDGE = { empty: 0.04, transparent: 0.05, opaque: 0.9, streakGain: 2 };

/** Draws one eyebrow as streaks of noise, as far as `skin` has erased it. */
export function drawEyebrow(scene: Scene, sideIndex: number, skin: Fill, color: Rgb): void {
  const { head, photo } = scene;
  const indices = BROW_CONTOURS[sideIndex];
  const bounds = new Box3()
    .setFromPoints(indices.map((index) => head.imagePoints[index]))
    .expandByScalar(MARGIN_MM * head.pixelsPerMm);
  const viewport = createRegionViewport(head, getEnclosingRegion(bounds, photo));
  const { x, y } = computeCoronalCoordinates(viewport.head, viewport, BROW_Z_MM);
  const polygon = fillLandmarkPolygon(viewport, indices);
  const shape = blurPlane(polygon, EDGE_SIGMA_MM * viewport.head.pixelsPerMm).data;
  const erased = resamplePlane(skin.alpha, skin.grid, viewport).data;
  const alpha = createPlane(viewport);
  for (let index = 0; index < shape.length; index++) {
    if (shape[index] < EDGE.empty || erased[index] === 0) continue;
    const outward = Math.abs(x.data[index]);
    const across = y.data[index] - evaluateCurve(FLOW_CURVE, outward);
    const streak =
      STRAND_CONTRAST * sampleNoise2D(x.data[index] / HAIR_LENGTH_MM, across * HAIRS_PER_MM);
    const density = clamp(evaluateCurve(DENSITY_CURVE, outward) + streak);
    const coverage = shape[index] * (1 + EDGE.streakGain * streak);
    alpha.data[index] =
      erased[index] * density * smoothstep(EDGE.transparent, EDGE.opaque, coverage);
  }
  compositeColor(photo, viewport, color, blurPlane(alpha, scene.blurSigmaPx));
}
