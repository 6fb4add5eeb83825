import { calibrateMetrics, METRIC_NAMES } from "@facewise/face";
import fc from "fast-check";
import { computeMetricScale } from "../metric-scale";
import { describeCondition, formatMetric, METRIC_TEXT } from "../metric-text";

fc.configureGlobal({ seed: 1 });

const SCORES = {
  lengthWidthRatio: 1.33,
  jawCheekRatio: 0.85,
  foreheadCheekRatio: 0.9,
  jawAngleDeg: 135,
};

it.each(METRIC_NAMES)("names each band of the %s scale", (metric) => {
  const bandCount = computeMetricScale(metric, 0).ticks.length + 1;

  expect(METRIC_TEXT[metric].bandNames).toHaveLength(bandCount);
});

it("displays exactly the score that the rules compare", () => {
  const ratioArbitrary = fc.double({ min: 0.5, max: 2, noNaN: true });
  const measuredMetricsArbitrary = fc.record({
    lengthWidthRatio: ratioArbitrary,
    jawCheekRatio: ratioArbitrary,
    foreheadCheekRatio: ratioArbitrary,
    jawAngleDeg: fc.double({ min: 90, max: 180, noNaN: true }),
  });

  fc.assert(
    fc.property(measuredMetricsArbitrary, fc.constantFrom(...METRIC_NAMES), (metrics, metric) => {
      const score = calibrateMetrics(metrics)[metric];

      expect(parseFloat(formatMetric(metric, score))).toBeCloseTo(score, 10);
    }),
  );
});

it.each([
  ["lengthWidthRatio", ">=", 1.5, "Length 1.33, needs 1.50 or more"],
  ["jawCheekRatio", ">", 1, "Jaw 0.85, needs over 1.00"],
  ["jawAngleDeg", "<", 130, "Jawline 135°, needs under 130°"],
  ["foreheadCheekRatio", "<", "jawCheekRatio", "Forehead 0.90, needs under the jaw score"],
] as const)("describes the condition %s %s %s", (metric, operator, operand, expectedText) => {
  expect(describeCondition({ metric, operator, operand }, SCORES)).toBe(expectedText);
});
