import { computeHeadAxes, projectOntoAxes } from "./geometry/head-pose";
import { computeMidpoint, measurePlanarDistance } from "./geometry/vectors";
import * as indices from "./landmarks/landmark-indices";
import { PHOTO_TIPS, type DetectedFace, type PhotoTip, type PixelPoint } from "./types";

// Mouth thresholds are relative to the distance between the outer eye corners.
const MAX_MOUTH_WIDTH = 0.6;
const MAX_MOUTH_CORNER_LIFT = 0.015;
const MAX_LIP_GAP = 0.08;
const MIN_PITCH_DEG = -12;
const MAX_PITCH_DEG = 18;
const MIN_CHEEK_WIDTH_PX = 80;
const MIN_HIGHLIGHT_LUMA = 50;
const MIN_SHARPNESS = 0.4;

export function findPhotoTips(
  face: DetectedFace,
  points: readonly PixelPoint[],
  cheekWidth: number,
): PhotoTip[] {
  const axes = computeHeadAxes(points, 1);
  const getPoint = (index: number) => projectOntoAxes(points[index], axes);
  const eyeSpan = measurePlanarDistance(
    getPoint(indices.LEFT_EYE_OUTER_INDEX),
    getPoint(indices.RIGHT_EYE_OUTER_INDEX),
  );
  const corners = [
    getPoint(indices.LEFT_MOUTH_CORNER_INDEX),
    getPoint(indices.RIGHT_MOUTH_CORNER_INDEX),
  ] as const;
  const lips = [
    getPoint(indices.UPPER_LIP_INNER_INDEX),
    getPoint(indices.LOWER_LIP_INNER_INDEX),
  ] as const;
  const cornerLift = (computeMidpoint(...lips).y - computeMidpoint(...corners).y) / eyeSpan;
  const isApplicable: Record<PhotoTip, boolean> = {
    smiling:
      measurePlanarDistance(...corners) / eyeSpan > MAX_MOUTH_WIDTH ||
      cornerLift > MAX_MOUTH_CORNER_LIFT,
    mouth_open: measurePlanarDistance(...lips) / eyeSpan > MAX_LIP_GAP,
    chin_up: face.pitchDeg < MIN_PITCH_DEG,
    chin_down: face.pitchDeg > MAX_PITCH_DEG,
    small: cheekWidth < MIN_CHEEK_WIDTH_PX,
    dark: face.quality.highlightLuma < MIN_HIGHLIGHT_LUMA,
    blurred: face.quality.sharpness < MIN_SHARPNESS,
  };
  return PHOTO_TIPS.filter((tip) => isApplicable[tip]);
}
