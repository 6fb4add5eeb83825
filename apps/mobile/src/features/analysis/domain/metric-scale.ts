import { SHAPE_RULES, type MetricName } from "@facewise/face";

/** The range of scores that each scale draws. */
const SCALE_RANGES: Record<MetricName, { min: number; max: number }> = {
  lengthWidthRatio: { min: 1, max: 1.7 },
  jawCheekRatio: { min: 0.65, max: 1.08 },
  foreheadCheekRatio: { min: 0.72, max: 1.08 },
  jawAngleDeg: { min: 115, max: 150 },
};

/** Positions are fractions of the scale's length. */
export interface MetricScale {
  readonly ticks: readonly { threshold: number; position: number }[];
  readonly markerPosition: number;
  /** The interval between ticks that holds the score. `index` 0 is below the first tick. */
  readonly band: { readonly index: number; readonly start: number; readonly end: number };
}

/** Returns the distinct thresholds of `metric` in the rules, ascending. */
function getThresholds(metric: MetricName): { threshold: number; isExclusive: boolean }[] {
  const isExclusiveByThreshold = new Map<number, boolean>();
  for (const condition of SHAPE_RULES.flatMap((rule) => rule.conditions)) {
    if (condition.metric === metric && typeof condition.operand === "number") {
      isExclusiveByThreshold.set(condition.operand, condition.operator === ">");
    }
  }
  return [...isExclusiveByThreshold]
    .map(([threshold, isExclusive]) => ({ threshold, isExclusive }))
    .sort((first, second) => first.threshold - second.threshold);
}

export function computeMetricScale(metric: MetricName, score: number): MetricScale {
  const { min, max } = SCALE_RANGES[metric];
  const getPosition = (value: number) => Math.min(Math.max((value - min) / (max - min), 0), 1);

  const thresholds = getThresholds(metric);
  const ticks = thresholds.map(({ threshold }) => ({
    threshold,
    position: getPosition(threshold),
  }));
  const bandEdges = [0, ...ticks.map((tick) => tick.position), 1];
  const bandIndex = thresholds.filter(({ threshold, isExclusive }) =>
    isExclusive ? score > threshold : score >= threshold,
  ).length;

  return {
    ticks,
    markerPosition: getPosition(score),
    band: { index: bandIndex, start: bandEdges[bandIndex], end: bandEdges[bandIndex + 1] },
  };
}
