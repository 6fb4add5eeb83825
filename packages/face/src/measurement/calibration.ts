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
    sensitivity: {
      pitchDeg: 0.00002582,
      squaredPitch: -0.00008295,
      lipGap: 0.1417,
      mouthCornerLift: -0.1159,
    },
    gain: 3.175,
    offset: -3.163,
  },
  jawCheekRatio: {
    sensitivity: {
      pitchDeg: -0.008443,
      squaredPitch: 0.00001652,
      lipGap: -0.5116,
      mouthCornerLift: 0.4778,
    },
    gain: 2.034,
    offset: -0.5856,
  },
  foreheadCheekRatio: {
    sensitivity: {
      pitchDeg: 0.004431,
      squaredPitch: -0.00003164,
      lipGap: 0.1523,
      mouthCornerLift: -0.5394,
    },
    gain: 3.448,
    offset: -2.307,
  },
  jawAngleDeg: {
    sensitivity: {
      pitchDeg: 0.004365,
      squaredPitch: -0.00003033,
      lipGap: 0.2572,
      mouthCornerLift: -0.356,
    },
    gain: 1,
    offset: 0.8417,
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
