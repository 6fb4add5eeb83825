import { measureFace, type FaceGeometry, type MetricName } from "@facewise/face";
import { computeApparentMetrics, mapMetrics, type Calibration } from "@facewise/face/evaluation";
import { Matrix, solve } from "ml-matrix";
import {
  isInPopulation,
  listPitchPairs,
  listSmilePairs,
  type FacePair,
  type Sample,
} from "../evaluate/dataset";
import { computeQuantile } from "../evaluate/statistics";

/** The face at `quantile` of the population gets `score`. */
interface ScoreAnchor {
  readonly score: number;
  readonly quantile: number;
}

/**
 * Places the rules' thresholds within the population. Two anchors determine a gain and an offset;
 * one determines an offset. The app describes shapes with phrases such as "a wider forehead than
 * most", so each threshold has to stay on its side of the median.
 */
const SCORE_ANCHORS: Record<MetricName, readonly [ScoreAnchor, ScoreAnchor?]> = {
  lengthWidthRatio: [
    { score: 1.25, quantile: 0.48 },
    { score: 1.5, quantile: 0.88 },
  ],
  jawCheekRatio: [
    { score: 0.75, quantile: 0.1 },
    { score: 1, quantile: 0.98 },
  ],
  foreheadCheekRatio: [
    { score: 0.85, quantile: 0.1 },
    { score: 0.95, quantile: 0.5 },
  ],
  jawAngleDeg: [{ score: 130, quantile: 0.25 }],
};

const SIGNIFICANT_DIGIT_COUNT = 4;
/** The sensitivity of a metric has this many coefficients. */
const MIN_PAIR_COUNT = 4;

/** Throws `RangeError` if `samples` lack smile pairs or pitch pairs. */
export function fitCalibration(samples: readonly Sample[]): Calibration {
  const smilePairs = listSmilePairs(samples);
  const pitchPairs = [...listPitchPairs(samples, 15), ...listPitchPairs(samples, 30)];
  if (Math.min(smilePairs.length, pitchPairs.length) < MIN_PAIR_COUNT) {
    throw new RangeError(
      `smilePairCount=${smilePairs.length} and pitchPairCount=${pitchPairs.length} must each be at least ${MIN_PAIR_COUNT}`,
    );
  }

  const postureCalibration = mapMetrics((name) => ({
    sensitivity: fitSensitivity([...smilePairs, ...pitchPairs], name),
    gain: 1,
    offset: 0,
  }));
  const populationMetrics = samples
    .filter(isInPopulation)
    .flatMap(({ face }) => (face ? [measureFace(face, postureCalibration).measuredMetrics] : []));
  return mapMetrics((name) => {
    const values = populationMetrics.map((metrics) => metrics[name]);
    return { ...postureCalibration[name], ...fitScoreLine(values, ...SCORE_ANCHORS[name]) };
  });
}

/**
 * Regresses the change in log metric on the change in posture. Differences between photos of one
 * person contain nothing of that person's face shape.
 */
function fitSensitivity(
  pairs: readonly FacePair[],
  name: MetricName,
): Calibration[MetricName]["sensitivity"] {
  const observeFace = (face: FaceGeometry) => {
    const { lines, posture } = measureFace(face);
    const logMetric = Math.log(computeApparentMetrics(lines)[name]);
    return [
      logMetric,
      posture.pitchDeg,
      posture.squaredPitch,
      posture.lipGap,
      posture.mouthCornerLift,
    ];
  };
  const changes = Matrix.sub(
    pairs.map(({ faces }) => observeFace(faces[1])),
    pairs.map(({ faces }) => observeFace(faces[0])),
  );
  const coefficients = solve(changes.subMatrixColumn([1, 2, 3, 4]), changes.getColumnVector(0));
  const [pitchDeg, squaredPitch, lipGap, mouthCornerLift] = coefficients
    .to1DArray()
    .map(roundConstant);
  return { pitchDeg, squaredPitch, lipGap, mouthCornerLift };
}

function fitScoreLine(
  values: readonly number[],
  lower: ScoreAnchor,
  upper?: ScoreAnchor,
): { gain: number; offset: number } {
  const lowerValue = computeQuantile(values, lower.quantile);
  const gain = upper
    ? roundConstant(
        (upper.score - lower.score) / (computeQuantile(values, upper.quantile) - lowerValue),
      )
    : 1;
  return { gain, offset: roundConstant(lower.score - gain * lowerValue) };
}

function roundConstant(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}
