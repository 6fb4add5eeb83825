import { computeHeadAxes } from "../geometry/head-pose";
import {
  computeDotProduct,
  computeMidpoint,
  interpolatePoint,
  type Vector,
} from "../geometry/vectors";
import {
  CHIN_INDEX,
  FACE_CONTOUR_INDICES,
  FOREHEAD_TOP_INDEX,
  LEFT_BROW_TOP_INDEX,
  LEFT_CONTOUR_INDICES,
  LEFT_EYE_OUTER_INDEX,
  LEFT_JAW_CORNER_INDEX,
  RIGHT_BROW_TOP_INDEX,
  RIGHT_CONTOUR_INDICES,
  RIGHT_EYE_OUTER_INDEX,
  RIGHT_JAW_CORNER_INDEX,
} from "../landmarks/landmark-indices";
import type { FaceGeometry, PixelPoint } from "../types";

// Positions between the eyes (0) and the chin (1).
export const CHEEK_LINE_FRACTION = 0.2;
export const JAW_LINE_FRACTION = 0.8;

export type Line = readonly [start: PixelPoint, end: PixelPoint];
type Angle = readonly [upper: PixelPoint, vertex: PixelPoint, chin: PixelPoint];

export interface MeasurementLines {
  readonly faceLength: Line;
  readonly foreheadWidth: Line;
  readonly cheekWidth: Line;
  readonly jawWidth: Line;
  readonly leftJawAngle: Angle;
  readonly rightJawAngle: Angle;
}

/** Locates each measurement in the image. The overlay draws these same lines. */
export function locateMeasurementLines({ points, outline }: FaceGeometry): MeasurementLines {
  const { planarDown } = computeHeadAxes(points);
  const getVertex = (landmarkIndex: number) => outline[FACE_CONTOUR_INDICES.indexOf(landmarkIndex)];
  const findChordThrough = (point: PixelPoint): Line => [
    intersectContour(LEFT_CONTOUR_INDICES.map(getVertex), point, planarDown),
    intersectContour(RIGHT_CONTOUR_INDICES.map(getVertex), point, planarDown),
  ];

  const chin = getVertex(CHIN_INDEX);
  const browCenter = computeMidpoint(points[LEFT_BROW_TOP_INDEX], points[RIGHT_BROW_TOP_INDEX]);
  const eyeCenter = computeMidpoint(points[LEFT_EYE_OUTER_INDEX], points[RIGHT_EYE_OUTER_INDEX]);
  const [leftCheekbone, rightCheekbone] = findChordThrough(
    interpolatePoint(eyeCenter, chin, CHEEK_LINE_FRACTION),
  );
  return {
    faceLength: [getVertex(FOREHEAD_TOP_INDEX), chin],
    foreheadWidth: findChordThrough(browCenter),
    cheekWidth: [leftCheekbone, rightCheekbone],
    jawWidth: findChordThrough(interpolatePoint(eyeCenter, chin, JAW_LINE_FRACTION)),
    leftJawAngle: [leftCheekbone, getVertex(LEFT_JAW_CORNER_INDEX), chin],
    rightJawAngle: [rightCheekbone, getVertex(RIGHT_JAW_CORNER_INDEX), chin],
  };
}

/**
 * Returns the point of `contour`, which runs from top to bottom, that is level with `point` along
 * the `down` axis. Throws `RangeError` if there is none.
 */
export function intersectContour(
  contour: readonly PixelPoint[],
  point: PixelPoint,
  down: Vector,
): PixelPoint {
  const level = computeDotProduct(point, down);
  const vertexLevels = contour.map((vertex) => computeDotProduct(vertex, down));
  const lowerIndex = vertexLevels.findIndex((vertexLevel) => vertexLevel > level);
  if (lowerIndex < 1) throw new RangeError(`level=${level} does not intersect the contour`);

  const upperIndex = lowerIndex - 1;
  const fraction =
    (level - vertexLevels[upperIndex]) / (vertexLevels[lowerIndex] - vertexLevels[upperIndex]);
  return interpolatePoint(contour[upperIndex], contour[lowerIndex], fraction);
}
