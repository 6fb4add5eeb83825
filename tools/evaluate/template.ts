// The 189-point templates (.tem files) of the Face Research Lab London Set.

import type { PixelPoint } from "@facewise/face";
import {
  computeMidpoint,
  interpolatePoint,
  intersectContour,
  JAW_LINE_FRACTION,
  measurePlanarDistance,
  type FaceMeasurement,
} from "@facewise/face/evaluation";

export const LENGTH_NAMES = ["faceLength", "foreheadWidth", "cheekWidth", "jawWidth"] as const;
export type LengthName = (typeof LENGTH_NAMES)[number];

const LEFT_PUPIL_INDEX = 0;
const RIGHT_PUPIL_INDEX = 1;
const CHIN_INDEX = 129;
const HAIRLINE_INDEX = 139;
const LEFT_CONTOUR_INDICES = [139, 138, 137, 136, 135, 134, 109, 110, 111, 125, 126, 127, 128, 129];
const RIGHT_CONTOUR_INDICES = [
  139, 140, 141, 142, 143, 144, 112, 113, 114, 133, 132, 131, 130, 129,
];

/** `text` holds a point count, then one "x y" line per point. Coordinates are multiplied by `scale`. */
export function parseTemplate(text: string, scale: number): PixelPoint[] {
  const [countLine, ...lines] = text.split("\n");
  return lines.slice(0, Number(countLine)).map((line) => {
    const [x, y] = line.trim().split(/\s+/).map(Number);
    return { x: x * scale, y: y * scale, z: 0 };
  });
}

/**
 * Measures the four lengths on the template `points`. The template marks neither the cheekbones
 * nor the brow level, so those two widths are taken at the levels of the detected `lines`.
 */
export function measureTemplate(
  points: readonly PixelPoint[],
  lines: FaceMeasurement["lines"],
): Record<LengthName, number> {
  const leftPupil = points[LEFT_PUPIL_INDEX];
  const rightPupil = points[RIGHT_PUPIL_INDEX];
  const down = { x: leftPupil.y - rightPupil.y, y: rightPupil.x - leftPupil.x, z: 0 };
  const leftContour = LEFT_CONTOUR_INDICES.map((index) => points[index]);
  const rightContour = RIGHT_CONTOUR_INDICES.map((index) => points[index]);
  const measureWidthAt = (point: PixelPoint) =>
    measurePlanarDistance(
      intersectContour(leftContour, point, down),
      intersectContour(rightContour, point, down),
    );

  const eyeCenter = computeMidpoint(leftPupil, rightPupil);
  return {
    faceLength: measurePlanarDistance(points[HAIRLINE_INDEX], points[CHIN_INDEX]),
    foreheadWidth: measureWidthAt(computeMidpoint(...lines.foreheadWidth)),
    cheekWidth: measureWidthAt(computeMidpoint(...lines.cheekWidth)),
    jawWidth: measureWidthAt(interpolatePoint(eyeCenter, points[CHIN_INDEX], JAW_LINE_FRACTION)),
  };
}
