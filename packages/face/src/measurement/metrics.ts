import type { FaceMetrics, MetricName } from "../types";

export const METRIC_NAMES: readonly MetricName[] = [
  "lengthWidthRatio",
  "jawCheekRatio",
  "foreheadCheekRatio",
  "jawAngleDeg",
];

/** The precision at which scores are displayed and compared. */
export const METRIC_DECIMAL_COUNTS: Readonly<Record<MetricName, number>> = {
  lengthWidthRatio: 2,
  jawCheekRatio: 2,
  foreheadCheekRatio: 2,
  jawAngleDeg: 0,
};

export function mapMetrics<Value>(
  getValue: (name: MetricName) => Value,
): Record<MetricName, Value> {
  return {
    lengthWidthRatio: getValue("lengthWidthRatio"),
    jawCheekRatio: getValue("jawCheekRatio"),
    foreheadCheekRatio: getValue("foreheadCheekRatio"),
    jawAngleDeg: getValue("jawAngleDeg"),
  };
}

export function roundMetrics(metrics: FaceMetrics): FaceMetrics {
  return mapMetrics((name) => Number(metrics[name].toFixed(METRIC_DECIMAL_COUNTS[name])));
}
