/**
 * Shading of a shaved lower face: the face mesh, bump-mapped with the skin's relief, under the
 * photo's key light, with a Blinn-Phong sheen, cavity occlusion and the jaw's shadow on the neck.
 */
import { Vector3 } from "three";
import { blurPlane } from "../image/blur";
import { createPlane, type Plane } from "../image/plane";
import { fillPlane } from "../inpainting/smooth-fill";
import { clamp, evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import { FAR_DEPTH } from "../raster/triangles";
import { renderFaceDepth } from "../scene/head-depth";
import { computeHalfVector } from "../scene/lighting";
import type { LowerFace } from "./lower-face";
import { renderSkinRelief } from "./skin-relief";

export interface SkinShading {
  /** Factor of the sRGB colour; about 1 on skin that faces the camera. */
  readonly diffuse: Plane;
  /** Specular reflection, from 0 to 1. */
  readonly sheen: Plane;
}

/** Hides the facets of the mesh. */
const SLOPE_SIGMA_MM = 3;
const MAX_MESH_SLOPE = 1.6;
const AMBIENT_SHARE = 0.31;
const SHEEN_EXPONENT = 22;
const CAVITY = { sigmaMm: 3.5, brightnessPerMm: 0.13 };

/** Light from the front or below brightens the neck. It lowers the key light and its shadow. */
const OVERHEAD_WEIGHT_BY_NECK_BRIGHTNESS: Curve = [
  [0.6, 1],
  [0.95, 0.62],
];
const LIT_SKIN_QUANTILE = 0.85;
const MAX_SAMPLE_U_MM = 50;
const SAMPLE_STEP = 7;

const NECK_SHADOW_BY_JAW_DISTANCE_MM: Curve = [
  [0, 0.55],
  [7, 0.56],
  [22, 0.34],
  [40, 0.22],
];
const NECK_BRIGHTNESS_BY_U: Curve = [
  [20, 1],
  [70, 0.85],
];
/** The chin overhangs the neck, while the side of the jaw runs into it. */
const JAW_EDGE_HALF_WIDTH_BY_U: Curve = [
  [15, 2.4],
  [50, 2.8],
  [75, 5],
];
/** The side of the jaw is as shaded as the neck, so only this occlusion separates the two. */
const JAW_OCCLUSION_BY_JAW_DISTANCE_MM: Curve = [
  [3, 0.15],
  [14, 0],
];

/** Returns the brightness of the lit neck relative to the face, or 0 if no neck shows. */
function measureNeckBrightness({ chart, image, skinMask, outlineDistanceMm }: LowerFace): number {
  const neckValues: number[] = [];
  const faceValues: number[] = [];
  const red = image.channels[0].data;
  for (let index = 0; index < red.length; index += SAMPLE_STEP) {
    if (skinMask.data[index] < 1 || Math.abs(chart.u.data[index]) > MAX_SAMPLE_U_MM) continue;
    (outlineDistanceMm.data[index] > 0 ? neckValues : faceValues).push(red[index]);
  }
  return (
    computeQuantile(neckValues, LIT_SKIN_QUANTILE) /
    (computeQuantile(faceValues, LIT_SKIN_QUANTILE) || 1)
  );
}

/** Returns the smoothed slope of `depth` toward the pixel `stride` ahead, continued off the mesh. */
function computeMeshSlope(depth: Plane, stride: number, pixelsPerMm: number): Float32Array {
  const slope = createPlane(depth);
  const known = createPlane(depth);
  for (let index = stride; index < depth.data.length - stride; index++) {
    const behind = depth.data[index - stride];
    const ahead = depth.data[index + stride];
    if (behind === FAR_DEPTH || ahead === FAR_DEPTH) continue;
    slope.data[index] = clamp((ahead - behind) / 2, -MAX_MESH_SLOPE, MAX_MESH_SLOPE);
    known.data[index] = 1;
  }
  return blurPlane(fillPlane(slope, known), SLOPE_SIGMA_MM * pixelsPerMm).data;
}

function shadeFace({ chart }: LowerFace, light: Vector3): SkinShading {
  const { width, head } = chart.viewport;
  const depth = renderFaceDepth(chart.viewport);
  const slopesX = computeMeshSlope(depth, 1, head.pixelsPerMm);
  const slopesY = computeMeshSlope(depth, width, head.pixelsPerMm);
  const relief = renderSkinRelief(chart);
  const heights = relief.data;
  const meanHeights = blurPlane(relief, CAVITY.sigmaMm * head.pixelsPerMm).data;
  const halfVector = computeHalfVector(light);
  const frontalIrradiance = lerp(light.z, 1, AMBIENT_SHARE);
  const diffuse = createPlane(depth, 1);
  const sheen = createPlane(depth);
  const normal = new Vector3();
  const spanMm = 2 / head.pixelsPerMm;
  for (let index = width; index < heights.length - width; index++) {
    const slopeX = slopesX[index] + (heights[index + 1] - heights[index - 1]) / spanMm;
    const slopeY = slopesY[index] + (heights[index + width] - heights[index - width]) / spanMm;
    normal.set(-slopeX, -slopeY, 1).normalize();
    const irradiance = lerp(Math.max(0, normal.dot(light)), 1, AMBIENT_SHARE);
    const cavity = 1 + CAVITY.brightnessPerMm * (heights[index] - meanHeights[index]);
    diffuse.data[index] = cavity * Math.sqrt(irradiance / frontalIrradiance);
    sheen.data[index] = Math.exp(SHEEN_EXPONENT * (normal.dot(halfVector) - 1));
  }
  return { diffuse, sheen };
}

/** `keyDirection` is in image space. `jawDistanceMm` is negative on the face. */
export function renderSkinShading(
  face: LowerFace,
  jawDistanceMm: Plane,
  keyDirection: Vector3,
): SkinShading {
  const overheadWeight = evaluateCurve(
    OVERHEAD_WEIGHT_BY_NECK_BRIGHTNESS,
    measureNeckBrightness(face),
  );
  const light = keyDirection
    .clone()
    .setY(keyDirection.y * overheadWeight ** 2)
    .normalize();
  const { diffuse, sheen } = shadeFace(face, light);
  for (let index = 0; index < diffuse.data.length; index++) {
    const u = Math.abs(face.chart.u.data[index]);
    const distanceMm = jawDistanceMm.data[index];
    const halfWidthMm = evaluateCurve(JAW_EDGE_HALF_WIDTH_BY_U, u);
    const neckWeight = smoothstep(-halfWidthMm, halfWidthMm, distanceMm);
    if (neckWeight === 0) continue;
    const shadow = overheadWeight * evaluateCurve(NECK_SHADOW_BY_JAW_DISTANCE_MM, distanceMm);
    const occlusion = evaluateCurve(JAW_OCCLUSION_BY_JAW_DISTANCE_MM, distanceMm);
    const neckBrightness = evaluateCurve(NECK_BRIGHTNESS_BY_U, u) * (1 - shadow) * (1 - occlusion);
    diffuse.data[index] = lerp(diffuse.data[index], neckBrightness, neckWeight);
    sheen.data[index] *= 1 - neckWeight;
  }
  return { diffuse, sheen };
}
