/** Shading of the face mesh. It restores the nose and the eye sockets, which a membrane flattens. */
import { blurPlane, blurWeighted } from "../image/blur";
import { createPlane, generatePlane, multiplyPlanes, type Plane } from "../image/plane";
import { clamp, lerp, smoothstep } from "../math/scalar";
import { computeMean } from "../math/statistics";
import type { Lighting } from "../scene/lighting";
import type { Glasses } from "./detect-glasses";

const FACET_SIGMA_MM = 1.8;
/** Changes of log sRGB brightness. */
const SHADING_GAIN_RANGE = [0.12, 0.35] as const;
/** Skin darkens toward its outline, where it turns away or passes under hair. */
const SILHOUETTE_SHADE = 0.45;
const SILHOUETTE_SIGMA_MM = 4;
const EYELID_SHADE = 0.3;
const UPPER_EYELID_WIDTH_MM = 10;
const LOWER_EYELID_WIDTH_MM = 4.5;
/** The mesh is too steep to be reliable near its silhouette. */
const RELIABLE_INSET_MM = { none: 3, full: 14 };

/** Returns the cosine of the key light on the mesh, less its value on a frontal surface. */
function computeKeyShading({ view, features }: Glasses, { lights }: Lighting): Plane {
  const { faceDepth, faceInsetMm } = features;
  const face = generatePlane(faceDepth, (index) => Number(faceInsetMm.data[index] > 0));
  const sigmaPx = FACET_SIGMA_MM * view.viewport.head.pixelsPerMm;
  const { width, data: depths } = blurWeighted(faceDepth, face, sigmaPx);
  const key = lights[0].direction;
  const shading = createPlane(faceDepth);
  for (let index = width; index < depths.length - width; index++) {
    if (face.data[index] === 0) continue;
    const slopeX = (depths[index + 1] - depths[index - 1]) / 2;
    const slopeY = (depths[index + width] - depths[index - width]) / 2;
    const cosine =
      (key.z - slopeX * key.x - slopeY * key.y) / Math.sqrt(1 + slopeX * slopeX + slopeY * slopeY);
    shading.data[index] =
      (cosine - key.z) *
      smoothstep(RELIABLE_INSET_MM.none, RELIABLE_INSET_MM.full, faceInsetMm.data[index]);
  }
  return shading;
}

/** Returns the least-squares slope of relative luminance over `shading`; flat light gives a small one. */
function fitShadingGain(luminance: Plane, shading: Plane, weights: Plane): number {
  const computeWeightedMean = (plane: Plane) =>
    computeMean(multiplyPlanes(plane, weights).data) / computeMean(weights.data);
  const meanShading = computeWeightedMean(shading);
  const meanLuminance = computeWeightedMean(luminance);
  const covariance =
    computeWeightedMean(multiplyPlanes(shading, luminance)) - meanShading * meanLuminance;
  const variance = computeWeightedMean(multiplyPlanes(shading, shading)) - meanShading ** 2;
  return clamp(covariance / variance / meanLuminance || 0, ...SHADING_GAIN_RANGE);
}

function getEyelidWeight({ width, data: eyeDistancesMm }: Plane, index: number): number {
  if (eyeDistancesMm[index] > UPPER_EYELID_WIDTH_MM || index < width) return 0;
  const upwardSlopeMm = eyeDistancesMm[index - width] - eyeDistancesMm[index];
  const widthMm = lerp(
    LOWER_EYELID_WIDTH_MM,
    UPPER_EYELID_WIDTH_MM,
    clamp((1 + upwardSlopeMm) / 2),
  );
  return smoothstep(widthMm, 0, eyeDistancesMm[index]);
}

/** Returns the log brightness that the shape of the face gives each pixel, up to a constant. */
export function computeFaceRelief(
  glasses: Glasses,
  skinRegion: Plane,
  knownSkin: Plane,
  lighting: Lighting,
): Plane {
  const { view, features } = glasses;
  const shading = computeKeyShading(glasses, lighting);
  const gain = fitShadingGain(view.luminance, shading, knownSkin);
  const skinShares = blurPlane(
    skinRegion,
    SILHOUETTE_SIGMA_MM * view.viewport.head.pixelsPerMm,
  ).data;
  return generatePlane(
    shading,
    (index) =>
      gain * shading.data[index] -
      SILHOUETTE_SHADE * (1 - skinShares[index]) -
      EYELID_SHADE * getEyelidWeight(features.eyeDistanceMm, index),
  );
}
