import { measurePlanarAngleDeg, measurePlanarDistance } from "../geometry/vectors";
import type { FaceGeometry, FaceMetrics } from "../types";
import { CALIBRATION, type Calibration } from "./calibration";
import { locateMeasurementLines, type MeasurementLines } from "./measurement-lines";
import { mapMetrics } from "./metrics";
import { computePostureFactor, measurePosture, type Posture } from "./posture";

/** Lengths are in pixels. They and `measuredMetrics` are corrected to `NEUTRAL_POSTURE`. */
export interface FaceMeasurement {
  readonly faceLength: number;
  readonly cheekWidth: number;
  readonly jawWidth: number;
  readonly foreheadWidth: number;
  /** Each ratio is the quotient of two of the lengths. */
  readonly measuredMetrics: FaceMetrics;
  readonly posture: Posture;
  readonly lines: MeasurementLines;
}

/** Measures `face` in the image plane, then removes the effects of pitch and expression. */
export function measureFace(
  face: FaceGeometry,
  calibration: Calibration = CALIBRATION,
): FaceMeasurement {
  const lines = locateMeasurementLines(face);
  const posture = measurePosture(face.points);
  const apparentMetrics = computeApparentMetrics(lines);
  const measuredMetrics = mapMetrics(
    (name) => apparentMetrics[name] / computePostureFactor(posture, calibration[name].sensitivity),
  );
  const cheekWidth = measurePlanarDistance(...lines.cheekWidth);
  return {
    faceLength: cheekWidth * measuredMetrics.lengthWidthRatio,
    cheekWidth,
    jawWidth: cheekWidth * measuredMetrics.jawCheekRatio,
    foreheadWidth: cheekWidth * measuredMetrics.foreheadCheekRatio,
    measuredMetrics,
    posture,
    lines,
  };
}

/** Returns the metrics of `lines` as they appear in the photo. */
export function computeApparentMetrics(lines: MeasurementLines): FaceMetrics {
  const cheekWidth = measurePlanarDistance(...lines.cheekWidth);
  const leftJawAngleDeg = measurePlanarAngleDeg(...lines.leftJawAngle);
  const rightJawAngleDeg = measurePlanarAngleDeg(...lines.rightJawAngle);
  return {
    lengthWidthRatio: measurePlanarDistance(...lines.faceLength) / cheekWidth,
    jawCheekRatio: measurePlanarDistance(...lines.jawWidth) / cheekWidth,
    foreheadCheekRatio: measurePlanarDistance(...lines.foreheadWidth) / cheekWidth,
    jawAngleDeg: (leftJawAngleDeg + rightJawAngleDeg) / 2,
  };
}
