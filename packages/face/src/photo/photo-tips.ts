import { measurePlanarDistance } from "../geometry/vectors";
import {
  LEFT_EYE_OUTER_INDEX,
  LEFT_MOUTH_CORNER_INDEX,
  RIGHT_EYE_OUTER_INDEX,
  RIGHT_MOUTH_CORNER_INDEX,
} from "../landmarks/landmark-indices";
import type { FaceMeasurement } from "../measurement/measure-face";
import {
  PHOTO_TIPS,
  type DetectedFace,
  type NormalizedPoint,
  type PhotoTip,
  type PixelPoint,
} from "../types";

/** Relative to the distance between the outer eye corners. */
const MAX_MOUTH_WIDTH = 0.61;
/** The mesh reports a gap of up to 0.09 between full lips that are closed. */
const MAX_LIP_GAP = 0.11;
const MIN_PITCH_DEG = -11;
const MAX_PITCH_DEG = 18;
const MIN_CHEEK_WIDTH_PX = 80;
const MIN_HIGHLIGHT_LUMA = 50;
const MIN_SHARPNESS = 0.4;
/** How far the outline may extend beyond the image, as a fraction of the image. */
const MAX_OUTLINE_OVERFLOW = 0.02;

/** Returns the properties of the photo that limit the result, in the order of `PHOTO_TIPS`. */
export function findPhotoTips(
  face: DetectedFace,
  points: readonly PixelPoint[],
  measurement: FaceMeasurement,
): PhotoTip[] {
  const isApplicable: Record<PhotoTip, boolean> = {
    smiling: measureMouthWidth(points) > MAX_MOUTH_WIDTH,
    mouth_open: measurement.posture.lipGap > MAX_LIP_GAP,
    chin_up: face.pitchDeg < MIN_PITCH_DEG,
    chin_down: face.pitchDeg > MAX_PITCH_DEG,
    cropped: face.outline.some(isOutsideImage),
    small: measurement.cheekWidth < MIN_CHEEK_WIDTH_PX,
    dark: face.quality.highlightLuma < MIN_HIGHLIGHT_LUMA,
    blurred: face.quality.sharpness < MIN_SHARPNESS,
  };
  return PHOTO_TIPS.filter((tip) => isApplicable[tip]);
}

function measureMouthWidth(points: readonly PixelPoint[]): number {
  return (
    measurePlanarDistance(points[LEFT_MOUTH_CORNER_INDEX], points[RIGHT_MOUTH_CORNER_INDEX]) /
    measurePlanarDistance(points[LEFT_EYE_OUTER_INDEX], points[RIGHT_EYE_OUTER_INDEX])
  );
}

function isOutsideImage([x, y]: NormalizedPoint): boolean {
  return Math.min(x, y, 1 - x, 1 - y) < -MAX_OUTLINE_OVERFLOW;
}
