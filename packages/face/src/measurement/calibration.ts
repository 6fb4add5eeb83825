import type { FaceMetrics, MetricName } from "../types";
import { mapMetrics, roundMetrics } from "./metrics";

/** For each metric, `score = gain * measuredValue + offset`. */
export type Calibration = Readonly<
  Record<MetricName, { readonly gain: number; readonly offset: number }>
>;

export const CALIBRATION: Calibration = {
  lengthWidthRatio: { gain: 3, offset: -2.81 },
  jawCheekRatio: { gain: 3, offset: -1.205 },
  foreheadCheekRatio: { gain: 3, offset: -1.95 },
  jawAngleDeg: { gain: 1, offset: 0 },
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
