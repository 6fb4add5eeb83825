import { METRIC_NAMES, roundMetrics } from "../measurement/metrics";
import type { FaceMetrics, FaceShape } from "../types";
import { classifyShape } from "./classify-shape";

/** About the mean difference between the scores of two photos of one person. */
const SCORE_MARGINS: FaceMetrics = {
  lengthWidthRatio: 0.04,
  jawCheekRatio: 0.02,
  foreheadCheekRatio: 0.03,
  jawAngleDeg: 1,
};
const MARGIN_FRACTIONS = [0.25, -0.25, 0.5, -0.5, 0.75, -0.75, 1, -1];

/**
 * Returns the shape that the smallest change to one of `scores` would give, or undefined when no
 * score is near a threshold that decides the shape.
 */
export function findNearestAlternativeShape(scores: FaceMetrics): FaceShape | undefined {
  const roundedScores = roundMetrics(scores);
  const { shape } = classifyShape(roundedScores);
  const nearbyScores = MARGIN_FRACTIONS.flatMap((fraction) =>
    METRIC_NAMES.map((name) => ({
      ...roundedScores,
      [name]: roundedScores[name] + fraction * SCORE_MARGINS[name],
    })),
  );
  return nearbyScores
    .map((candidate) => classifyShape(candidate).shape)
    .find((candidateShape) => candidateShape !== shape);
}
