import { METRIC_DECIMAL_COUNTS, METRIC_NAMES, roundMetrics } from "../measurement/metrics";
import type { FaceMetrics, FaceShape } from "../types";
import { classifyShape } from "./classify-shape";

/** In units of the last displayed digit: 0.02 for a ratio and 2 degrees for the angle. */
const MAX_STEP_COUNT = 2;

/**
 * Returns the shape that the smallest change to one of `scores` would give, or undefined when no
 * score is near a threshold that decides the shape.
 */
export function findNearestAlternativeShape(scores: FaceMetrics): FaceShape | undefined {
  const roundedScores = roundMetrics(scores);
  const { shape } = classifyShape(roundedScores);
  for (let stepCount = 1; stepCount <= MAX_STEP_COUNT; stepCount++) {
    const alternativeShape = listNeighbors(roundedScores, stepCount)
      .map((neighbor) => classifyShape(neighbor).shape)
      .find((neighborShape) => neighborShape !== shape);
    if (alternativeShape) return alternativeShape;
  }
  return undefined;
}

function listNeighbors(scores: FaceMetrics, stepCount: number): FaceMetrics[] {
  return METRIC_NAMES.flatMap((name) => {
    const distance = stepCount / 10 ** METRIC_DECIMAL_COUNTS[name];
    return [
      { ...scores, [name]: scores[name] - distance },
      { ...scores, [name]: scores[name] + distance },
    ];
  });
}
