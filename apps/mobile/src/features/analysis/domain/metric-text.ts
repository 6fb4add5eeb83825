import {
  METRIC_DECIMAL_COUNTS,
  type FaceMetrics,
  type MetricName,
  type RuleCondition,
} from "@facewise/face";

interface MetricText {
  readonly title: string;
  readonly shortName: string;
  /** One per band of the metric's scale, ascending. */
  readonly bandNames: readonly string[];
}

export const METRIC_TEXT: Record<MetricName, MetricText> = {
  lengthWidthRatio: {
    title: "Length to width",
    shortName: "Length",
    bandNames: ["Compact", "Medium", "Long"],
  },
  jawCheekRatio: {
    title: "Jaw to cheekbones",
    shortName: "Jaw",
    bandNames: ["Very tapered", "Tapered", "Gently tapered", "Broad", "Very broad"],
  },
  foreheadCheekRatio: {
    title: "Forehead to cheekbones",
    shortName: "Forehead",
    bandNames: ["Narrow", "Medium", "Broad"],
  },
  jawAngleDeg: {
    title: "Jawline",
    shortName: "Jawline",
    bandNames: ["Angular", "Soft"],
  },
};

export function formatMetric(metric: MetricName, value: number): string {
  const unit = metric === "jawAngleDeg" ? "°" : "";
  return value.toFixed(METRIC_DECIMAL_COUNTS[metric]) + unit;
}

/** Returns, for example, "Length 1.33, needs 1.50 or more". */
export function describeCondition(
  { metric, operator, operand }: RuleCondition,
  scores: FaceMetrics,
): string {
  const operandText =
    typeof operand === "number"
      ? formatMetric(metric, operand)
      : `the ${METRIC_TEXT[operand].shortName.toLowerCase()} score`;
  const requirement = {
    "<": `under ${operandText}`,
    ">": `over ${operandText}`,
    ">=": `${operandText} or more`,
  }[operator];
  return `${METRIC_TEXT[metric].shortName} ${formatMetric(metric, scores[metric])}, needs ${requirement}`;
}
