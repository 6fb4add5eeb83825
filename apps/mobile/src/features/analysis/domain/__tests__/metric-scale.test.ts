import { METRIC_NAMES } from "@facewise/face";
import fc from "fast-check";
import { computeMetricScale } from "../metric-scale";

fc.configureGlobal({ seed: 1, numRuns: 300 });

it.each([
  ["lengthWidthRatio", [1.25, 1.5]],
  ["jawCheekRatio", [0.75, 0.8, 0.9, 1]],
  ["foreheadCheekRatio", [0.85, 0.95]],
  ["jawAngleDeg", [130]],
] as const)("gives %s a tick at each threshold of the rules", (metric, expectedThresholds) => {
  const { ticks } = computeMetricScale(metric, 0);

  expect(ticks.map(({ threshold }) => threshold)).toEqual(expectedThresholds);
});

it.each(METRIC_NAMES)("keeps the ticks of %s off the ends of the scale", (metric) => {
  const positions = computeMetricScale(metric, 0).ticks.map(({ position }) => position);

  expect(Math.min(...positions)).toBeGreaterThan(0);
  expect(Math.max(...positions)).toBeLessThan(1);
});

it.each([
  ["lengthWidthRatio", 1.49, 1],
  ["lengthWidthRatio", 1.5, 2],
  ["jawCheekRatio", 0.75, 1],
  ["jawCheekRatio", 1, 3],
  ["jawCheekRatio", 1.01, 4],
  ["jawAngleDeg", 129, 0],
  ["jawAngleDeg", 130, 1],
] as const)("puts %s %d in band %i, as the rules do", (metric, score, expectedIndex) => {
  expect(computeMetricScale(metric, score).band.index).toBe(expectedIndex);
});

it("keeps the marker inside its band and the band inside the scale, for any score", () => {
  const scoreArbitrary = fc.oneof(
    fc.nat(200),
    fc.nat(200).map((percent) => percent / 100),
  );

  fc.assert(
    fc.property(fc.constantFrom(...METRIC_NAMES), scoreArbitrary, (metric, score) => {
      const { band, markerPosition } = computeMetricScale(metric, score);

      const positions = [0, band.start, markerPosition, band.end, 1];
      expect(positions).toEqual(positions.toSorted((first, second) => first - second));
    }),
  );
});
