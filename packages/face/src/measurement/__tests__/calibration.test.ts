import { describe, expect, it } from "vitest";
import { calibrateMetrics } from "../calibration";
import { METRIC_NAMES, roundMetrics } from "../metrics";

const MEASURED_METRICS = {
  lengthWidthRatio: 1.4123,
  jawCheekRatio: 0.7123,
  foreheadCheekRatio: 0.9412,
  jawAngleDeg: 131.23,
};

describe("calibrateMetrics", () => {
  it.each(METRIC_NAMES)("raises only the %s score when that measurement rises", (name) => {
    const scores = calibrateMetrics(MEASURED_METRICS);

    const raisedScores = calibrateMetrics({
      ...MEASURED_METRICS,
      [name]: MEASURED_METRICS[name] * 1.05,
    });

    expect(raisedScores[name]).toBeGreaterThan(scores[name]);
    expect({ ...raisedScores, [name]: scores[name] }).toEqual(scores);
  });

  it("returns scores at display precision", () => {
    const scores = calibrateMetrics(MEASURED_METRICS);

    expect(scores).toEqual(roundMetrics(scores));
  });
});
