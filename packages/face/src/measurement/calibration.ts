import type { FaceMetrics, MetricName } from "../types";
import { mapMetrics, roundMetrics } from "./metrics";
import type { Posture } from "./posture";

interface MetricCalibration {
  /** Change in the metric's natural logarithm per unit of each posture value. */
  readonly sensitivity: Posture;
  /** `score = gain * measuredValue + offset`. The gain is positive. */
  readonly gain: number;
  readonly offset: number;
}

export type Calibration = Readonly<Record<MetricName, MetricCalibration>>;

/** The output of `npm run calibrate`. docs/measurement.md describes the method. */
export const CALIBRATION: Calibration = {
  lengthWidthRatio: {
    sensitivity: { pitchDeg: 0.0003848, lipGap: 0.2657, mouthCornerLift: -0.3012 },
    gain: 3.163,
    offset: -3.143,
  },
  jawCheekRatio: {
    sensitivity: { pitchDeg: -0.00925, lipGap: -0.552, mouthCornerLift: 0.5849 },
    gain: 1.894,
    offset: -0.4932,
  },
  foreheadCheekRatio: {
    sensitivity: { pitchDeg: 0.003607, lipGap: 0.02315, mouthCornerLift: -0.3133 },
    gain: 3.907,
    offset: -2.724,
  },
  jawAngleDeg: {
    sensitivity: { pitchDeg: 0.003585, lipGap: 0.1951, mouthCornerLift: -0.2464 },
    gain: 1,
    offset: 2.086,
  },
};

/** Maps `measuredMetrics` to scores on the scale of the rules' thresholds, at display precision. */
export function calibrateMetrics(
  measuredMetrics: FaceMetrics,
  calibration: Calibration = CALIBRATION,
): FaceMetrics {
  return roundMetrics(
    mapMetrics((name) => calibration[name].gain * measuredMetrics[name] + calibration[name].offset),
  );
}
