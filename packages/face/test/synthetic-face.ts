import { DEGREES_PER_RADIAN, interpolatePoint } from "../src/geometry/vectors";
import * as indices from "../src/landmarks/landmark-indices";
import { MIRROR_INDICES } from "../src/landmarks/mirror-indices";
import { HAIRLINE_FACTOR, JAW_LEVEL } from "../src/measurement/measure-face";
import type { FaceMetrics, PixelPoint } from "../src/types";

interface FacePointOptions {
  readonly metrics: FaceMetrics;
  readonly centerX: number;
  readonly centerY: number;
  readonly cheekWidth: number;
  readonly isSmiling: boolean;
  readonly isMouthOpen: boolean;
}

const createPoint = (x: number, y: number): PixelPoint => ({ x, y, z: 0 });

/**
 * Returns 468 landmarks of a flat, symmetric face that measures as `options.metrics`. Landmarks
 * that no measurement reads lie between the eyes.
 */
export function createFacePoints(options: FacePointOptions): PixelPoint[] {
  // The right half is built in cheek widths, with the origin between the eyes.
  const meshLength = options.metrics.lengthWidthRatio / HAIRLINE_FACTOR;
  const browY = -0.13 * meshLength;
  const mouthY = 0.4 * meshLength;
  const lipGap = options.isMouthOpen ? 0.1 : 0;
  const contour = createRightContour(options.metrics, meshLength, browY);
  const rightHalf = new Map<number, PixelPoint>([
    ...indices.RIGHT_CONTOUR_INDICES.map((index, position) => [index, contour[position]] as const),
    [indices.RIGHT_BROW_TOP_INDEX, createPoint(0.25, browY)],
    [indices.RIGHT_EYE_INNER_INDEX, createPoint(0.12, 0)],
    [indices.RIGHT_EYE_OUTER_INDEX, createPoint(0.31, 0)],
    [indices.RIGHT_MOUTH_CORNER_INDEX, createPoint(options.isSmiling ? 0.22 : 0.16, mouthY)],
    [indices.UPPER_LIP_INNER_INDEX, createPoint(0, mouthY - lipGap / 2)],
    [indices.LOWER_LIP_INNER_INDEX, createPoint(0, mouthY + lipGap / 2)],
  ]);

  return MIRROR_INDICES.map((mirrorIndex, index) => {
    const { x, y } = rightHalf.get(index) ?? rightHalf.get(mirrorIndex) ?? createPoint(0, 0);
    const side = rightHalf.has(index) ? 1 : -1;
    return createPoint(
      options.centerX + side * x * options.cheekWidth,
      options.centerY + y * options.cheekWidth,
    );
  });
}

function createRightContour(metrics: FaceMetrics, meshLength: number, browY: number): PixelPoint[] {
  const top = createPoint(0, -0.3 * meshLength);
  const chin = createPoint(0, 0.7 * meshLength);
  const temple = createPoint(metrics.foreheadCheekRatio / 2, browY);
  const cheekbone = createPoint(0.5, 0.1 * meshLength);
  const jaw = createPoint(metrics.jawCheekRatio / 2, JAW_LEVEL * chin.y);
  // The apex of an isosceles triangle over the line from the cheekbone to the chin.
  const apexHeight = 0.5 / Math.tan(metrics.jawAngleDeg / DEGREES_PER_RADIAN / 2);
  const jawCorner = createPoint(
    cheekbone.x / 2 + apexHeight * (chin.y - cheekbone.y),
    (cheekbone.y + chin.y) / 2 + apexHeight * cheekbone.x,
  );
  return [
    ...subdivideLine(top, temple, 5),
    ...subdivideLine(temple, cheekbone, 3),
    ...subdivideLine(cheekbone, jawCorner, 4),
    jawCorner,
    ...subdivideLine(jaw, chin, 5),
    chin,
  ];
}

/** Includes `start` and excludes `end`. */
function subdivideLine(start: PixelPoint, end: PixelPoint, pointCount: number): PixelPoint[] {
  return Array.from({ length: pointCount }, (_, index) =>
    interpolatePoint(start, end, index / pointCount),
  );
}
