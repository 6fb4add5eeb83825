import { DEGREES_PER_RADIAN, interpolatePoint } from "../src/geometry/vectors";
import * as indices from "../src/landmarks/landmark-indices";
import { MIRROR_INDICES } from "../src/landmarks/mirror-indices";
import { CALIBRATION } from "../src/measurement/calibration";
import { CHEEK_LINE_FRACTION, JAW_LINE_FRACTION } from "../src/measurement/measurement-lines";
import { mapMetrics } from "../src/measurement/metrics";
import { computePostureFactor, NEUTRAL_POSTURE } from "../src/measurement/posture";
import type { FaceGeometry, FaceMetrics, PixelPoint } from "../src/types";

interface FaceGeometryOptions {
  readonly metrics: FaceMetrics;
  readonly centerX: number;
  readonly centerY: number;
  readonly cheekWidth: number;
  readonly isSmiling?: boolean;
  readonly isMouthOpen?: boolean;
}

const createPoint = (x: number, y: number): PixelPoint => ({ x, y, z: 0 });

// The right half of the face is built in cheek widths, with the origin between the eyes.
const EYE_DISTANCE = 0.62;
const BROW_Y = -0.15;
const MOUTH_Y = 0.48;
/** The part of the face's length that lies above the eyes. */
const UPPER_FACE_FRACTION = 0.4;

/**
 * Returns a flat, symmetric face that `measureFace` measures as `options.metrics`. Landmarks that
 * no measurement reads lie between the eyes.
 */
export function createFaceGeometry(options: FaceGeometryOptions): FaceGeometry {
  const posture = {
    ...NEUTRAL_POSTURE,
    lipGap: options.isMouthOpen ? 0.15 : NEUTRAL_POSTURE.lipGap,
    mouthCornerLift: options.isSmiling ? 0.04 : NEUTRAL_POSTURE.mouthCornerLift,
  };
  const contour = createRightContour(
    mapMetrics(
      (name) =>
        options.metrics[name] * computePostureFactor(posture, CALIBRATION[name].sensitivity),
    ),
  );
  const lipOffset = (posture.lipGap * EYE_DISTANCE) / 2;
  const mouthCornerY = MOUTH_Y - posture.mouthCornerLift * EYE_DISTANCE;
  const rightHalf = new Map<number, PixelPoint>([
    ...indices.RIGHT_CONTOUR_INDICES.map((index, position) => [index, contour[position]] as const),
    [indices.RIGHT_BROW_TOP_INDEX, createPoint(0.25, BROW_Y)],
    [indices.RIGHT_EYE_OUTER_INDEX, createPoint(EYE_DISTANCE / 2, 0)],
    [indices.RIGHT_MOUTH_CORNER_INDEX, createPoint(options.isSmiling ? 0.22 : 0.17, mouthCornerY)],
    [indices.UPPER_LIP_INNER_INDEX, createPoint(0, MOUTH_Y - lipOffset)],
    [indices.LOWER_LIP_INNER_INDEX, createPoint(0, MOUTH_Y + lipOffset)],
  ]);

  const points = MIRROR_INDICES.map((mirrorIndex, index) => {
    const { x, y } = rightHalf.get(index) ?? rightHalf.get(mirrorIndex) ?? createPoint(0, 0);
    const side = rightHalf.has(index) ? 1 : -1;
    return createPoint(
      options.centerX + side * x * options.cheekWidth,
      options.centerY + y * options.cheekWidth,
    );
  });
  return { points, outline: indices.FACE_CONTOUR_INDICES.map((index) => points[index]) };
}

function createRightContour(metrics: FaceMetrics): PixelPoint[] {
  const top = createPoint(0, -UPPER_FACE_FRACTION * metrics.lengthWidthRatio);
  const chin = createPoint(0, top.y + metrics.lengthWidthRatio);
  const temple = createPoint(metrics.foreheadCheekRatio / 2, BROW_Y);
  const cheekbone = createPoint(0.5, CHEEK_LINE_FRACTION * chin.y);
  const jaw = createPoint(metrics.jawCheekRatio / 2, JAW_LINE_FRACTION * chin.y);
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
