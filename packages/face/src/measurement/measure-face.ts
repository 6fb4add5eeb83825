import { computeHeadAxes, projectOntoAxes, unprojectFromAxes } from "../geometry/head-pose";
import {
  computeMidpoint,
  interpolatePoint,
  measurePlanarAngleDeg,
  measurePlanarDistance,
} from "../geometry/vectors";
import * as indices from "../landmarks/landmark-indices";
import type { FaceMetrics, PixelPoint } from "../types";

/** Removing the full estimated pitch overcorrects the jaw. */
const PITCH_FRACTION = 0.5;
/** Chin-to-hairline distance relative to the distance from the chin to the top of the mesh. */
export const HAIRLINE_FACTOR = 1.13;
/** Position of the jaw line between the eyes (0) and the chin (1). */
export const JAW_LEVEL = 0.8;

type Line = readonly [PixelPoint, PixelPoint];

export interface FaceMeasurement {
  readonly faceLength: number;
  readonly cheekWidth: number;
  readonly jawWidth: number;
  readonly foreheadWidth: number;
  readonly measuredMetrics: FaceMetrics;
  /** Where each measurement lies in the image. */
  readonly geometry: {
    readonly outline: readonly PixelPoint[];
    readonly faceLength: Line;
    readonly foreheadWidth: Line;
    readonly cheekWidth: Line;
    readonly jawWidth: Line;
    readonly jawAngle: readonly [PixelPoint, PixelPoint, PixelPoint];
  };
}

/** Measures the 468 landmarks `imagePoints` as seen from the front. Lengths are in pixels. */
export function measureFace(imagePoints: readonly PixelPoint[]): FaceMeasurement {
  const axes = computeHeadAxes(imagePoints, PITCH_FRACTION);
  const points = imagePoints.map((point) => projectOntoAxes(point, axes));
  const toImage = (point: PixelPoint) => unprojectFromAxes(point, axes);
  const toImageLine = ([start, end]: Line): Line => [toImage(start), toImage(end)];
  const findChord = (y: number): Line => [
    intersectContour(
      indices.LEFT_CONTOUR_INDICES.map((index) => points[index]),
      y,
    ),
    intersectContour(
      indices.RIGHT_CONTOUR_INDICES.map((index) => points[index]),
      y,
    ),
  ];

  const chin = points[indices.CHIN_INDEX];
  const top = points[indices.FOREHEAD_TOP_INDEX];
  const eyeY = computeMidpoint(
    points[indices.LEFT_EYE_OUTER_INDEX],
    points[indices.RIGHT_EYE_OUTER_INDEX],
  ).y;
  const browY = computeMidpoint(
    points[indices.LEFT_BROW_TOP_INDEX],
    points[indices.RIGHT_BROW_TOP_INDEX],
  ).y;
  const hairline = { ...top, y: chin.y + (top.y - chin.y) * HAIRLINE_FACTOR };
  const cheekLine: Line = [
    points[indices.LEFT_CHEEKBONE_INDEX],
    points[indices.RIGHT_CHEEKBONE_INDEX],
  ];
  const jawLine = findChord(eyeY + JAW_LEVEL * (chin.y - eyeY));
  const foreheadLine = findChord(browY);
  const leftCorner = points[indices.LEFT_JAW_CORNER_INDEX];
  const rightCorner = points[indices.RIGHT_JAW_CORNER_INDEX];
  const foreheadStretch = (hairline.y - browY) / (top.y - browY);
  const outline = indices.FACE_CONTOUR_INDICES.map((index) => points[index]).map((point) =>
    point.y < browY ? { ...point, y: browY + (point.y - browY) * foreheadStretch } : point,
  );

  const faceLength = measurePlanarDistance(hairline, chin);
  const cheekWidth = measurePlanarDistance(...cheekLine);
  const jawWidth = measurePlanarDistance(...jawLine);
  const foreheadWidth = measurePlanarDistance(...foreheadLine);
  return {
    faceLength,
    cheekWidth,
    jawWidth,
    foreheadWidth,
    measuredMetrics: {
      lengthWidthRatio: faceLength / cheekWidth,
      jawCheekRatio: jawWidth / cheekWidth,
      foreheadCheekRatio: foreheadWidth / cheekWidth,
      jawAngleDeg:
        (measurePlanarAngleDeg(cheekLine[0], leftCorner, chin) +
          measurePlanarAngleDeg(cheekLine[1], rightCorner, chin)) /
        2,
    },
    geometry: {
      outline: outline.map(toImage),
      faceLength: toImageLine([hairline, chin]),
      foreheadWidth: toImageLine(foreheadLine),
      cheekWidth: toImageLine(cheekLine),
      jawWidth: toImageLine(jawLine),
      jawAngle: [toImage(cheekLine[0]), toImage(leftCorner), toImage(chin)],
    },
  };
}

/** `contour` runs from top to bottom. Throws `RangeError` if `y` does not intersect it. */
function intersectContour(contour: readonly PixelPoint[], y: number): PixelPoint {
  const lowerIndex = contour.findIndex((point) => point.y > y);
  if (lowerIndex < 1) throw new RangeError(`y=${y} does not intersect the contour`);
  const upper = contour[lowerIndex - 1];
  const lower = contour[lowerIndex];
  return interpolatePoint(upper, lower, (y - upper.y) / (lower.y - upper.y));
}
