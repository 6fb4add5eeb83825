import {
  CHIN_INDEX,
  FOREHEAD_TOP_INDEX,
  LEFT_CONTOUR_INDICES,
  LEFT_EYE_OUTER_INDEX,
  RIGHT_CONTOUR_INDICES,
  RIGHT_EYE_OUTER_INDEX,
} from "../landmarks/landmark-indices";
import type { HeadPose, PixelPoint } from "../types";
import {
  addVectors,
  computeDotProduct,
  DEGREES_PER_RADIAN,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector,
} from "./vectors";

/** Unit vectors in image space. */
interface HeadAxes {
  readonly right: Vector;
  readonly down: Vector;
  /** Perpendicular to `right` within the image plane, so it follows roll but not pitch. */
  readonly planarDown: Vector;
}

/** `points` are the 468 mesh landmarks. */
export function estimateHeadPose(points: readonly PixelPoint[]): HeadPose {
  const { right, down } = computeHeadAxes(points);
  const eyeLine = subtractVectors(points[RIGHT_EYE_OUTER_INDEX], points[LEFT_EYE_OUTER_INDEX]);
  return {
    yawDeg: Math.asin(right.z) * DEGREES_PER_RADIAN,
    rollDeg: Math.atan2(eyeLine.y, eyeLine.x) * DEGREES_PER_RADIAN,
    pitchDeg: Math.asin(down.z) * DEGREES_PER_RADIAN,
  };
}

export function computeHeadAxes(points: readonly PixelPoint[]): HeadAxes {
  const contourChords = LEFT_CONTOUR_INDICES.map((leftIndex, contourIndex) =>
    subtractVectors(points[RIGHT_CONTOUR_INDICES[contourIndex]], points[leftIndex]),
  );
  const right = normalizeVector(contourChords.reduce(addVectors));
  const midline = subtractVectors(points[CHIN_INDEX], points[FOREHEAD_TOP_INDEX]);
  const down = normalizeVector(
    subtractVectors(midline, scaleVector(right, computeDotProduct(midline, right))),
  );
  return { right, down, planarDown: normalizeVector({ x: -right.y, y: right.x, z: 0 }) };
}
