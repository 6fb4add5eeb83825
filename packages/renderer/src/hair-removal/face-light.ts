/** Measures the light on the face from the luminance of the cheeks. */
import { computeTrimmedMean, getLuminance } from "../image/color";
import { clamp, evaluateCurve, type Curve } from "../math/scalar";
import { readLandmarkColors, type Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";

/** `[left, right]` landmarks on the front and toward the side of the cheek. */
const INNER_CHEEK_INDICES = [101, 330];
const OUTER_CHEEK_INDICES = [123, 352];
const CHEEK_PATCH: Patch = { halfWidthMm: 4, halfHeightMm: 6, stepMm: 2 };
const MAX_SLOPE_PER_MM = 0.005;
/** The loss of brightness between the two cheek landmarks at which the contrast is 1. */
const AVERAGE_CHEEK_FALLOFF = 0.2;

/** Over the skin's luminance: a camera compresses the contrast of bright tones. */
const MIN_CONTRAST_CURVE: Curve = [
  [0.72, 0.62],
  [0.92, 0.38],
];
const MAX_CONTRAST_CURVE: Curve = [
  [0.68, 1.05],
  [0.9, 0.55],
];
const CHEEK_QUANTILES = [0.3, 0.9] as const;

function readCheekLuminance(scene: Scene, landmarkIndex: number): number {
  const colors = readLandmarkColors(scene, [landmarkIndex], CHEEK_PATCH);
  return getLuminance(computeTrimmedMean(colors, ...CHEEK_QUANTILES)) + Number.EPSILON;
}

/** `slopePerMm` is relative brightness toward the right; `contrast` scales all other shading. */
export function measureFaceLight(scene: Scene): { slopePerMm: number; contrast: number } {
  const [left, right] = INNER_CHEEK_INDICES.map((index) => readCheekLuminance(scene, index));
  const outer = OUTER_CHEEK_INDICES.map((index) => readCheekLuminance(scene, index));
  const [leftX, rightX] = INNER_CHEEK_INDICES.map((index) => scene.head.points[index].x);
  const slope = (2 * (right - left)) / (right + left) / (rightX - leftX);
  // Hair may shade a cheek, so the side with less falloff counts.
  const falloff = 1 - Math.max(outer[0] / left, outer[1] / right);
  const minContrast = evaluateCurve(MIN_CONTRAST_CURVE, Math.max(left, right));
  const maxContrast = evaluateCurve(MAX_CONTRAST_CURVE, Math.max(left, right));
  return {
    slopePerMm: clamp(slope, -MAX_SLOPE_PER_MM, MAX_SLOPE_PER_MM),
    contrast: clamp(falloff / AVERAGE_CHEEK_FALLOFF, minContrast, maxContrast),
  };
}
