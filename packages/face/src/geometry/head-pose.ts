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
  computeCrossProduct,
  computeDotProduct,
  DEGREES_PER_RADIAN,
  interpolatePoint,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector,
} from "./vectors";

const VIEW_DIRECTION: Vector = { x: 0, y: 0, z: 1 };

/** An orthonormal basis in image space. */
export interface Axes {
  readonly right: Vector;
  readonly down: Vector;
  readonly back: Vector;
}

/** `points` are the 468 mesh landmarks. */
export function estimateHeadPose(points: readonly PixelPoint[]): HeadPose {
  const { right, down } = computeHeadAxes(points, 1);
  const eyeLine = subtractVectors(points[RIGHT_EYE_OUTER_INDEX], points[LEFT_EYE_OUTER_INDEX]);
  return {
    yawDeg: Math.asin(right.z) * DEGREES_PER_RADIAN,
    rollDeg: Math.atan2(eyeLine.y, eyeLine.x) * DEGREES_PER_RADIAN,
    pitchDeg: Math.asin(down.z) * DEGREES_PER_RADIAN,
  };
}

/** Returns axes that follow the head's yaw, its roll and `pitchFraction` (0 to 1) of its pitch. */
export function computeHeadAxes(points: readonly PixelPoint[], pitchFraction: number): Axes {
  const contourChords = LEFT_CONTOUR_INDICES.map((leftIndex, contourIndex) =>
    subtractVectors(points[RIGHT_CONTOUR_INDICES[contourIndex]], points[leftIndex]),
  );
  const right = normalizeVector(contourChords.reduce(addVectors));
  const midline = subtractVectors(points[CHIN_INDEX], points[FOREHEAD_TOP_INDEX]);
  const headDown = normalizeVector(
    subtractVectors(midline, scaleVector(right, computeDotProduct(midline, right))),
  );
  const imageDown = normalizeVector(computeCrossProduct(VIEW_DIRECTION, right));
  const down = normalizeVector(interpolatePoint(imageDown, headDown, pitchFraction));
  return { right, down, back: computeCrossProduct(right, down) };
}

export function projectOntoAxes(point: PixelPoint, axes: Axes): PixelPoint {
  return {
    x: computeDotProduct(point, axes.right),
    y: computeDotProduct(point, axes.down),
    z: computeDotProduct(point, axes.back),
  };
}

/** The inverse of `projectOntoAxes`. */
export function unprojectFromAxes({ x, y, z }: PixelPoint, axes: Axes): PixelPoint {
  return [scaleVector(axes.right, x), scaleVector(axes.down, y), scaleVector(axes.back, z)].reduce(
    addVectors,
  );
}
