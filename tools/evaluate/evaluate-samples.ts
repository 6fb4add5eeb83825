import {
  calibrateMetrics,
  classifyShape,
  FACE_SHAPES,
  findNearestAlternativeShape,
  measureFace,
  type FaceGeometry,
  type FaceMetrics,
  type FaceShape,
} from "@facewise/face";
import type { Calibration } from "@facewise/face/evaluation";
import {
  hasLabel,
  isInPopulation,
  listPairs,
  listPitchPairs,
  listSmilePairs,
  listYawPairs,
  type FacePair,
  type Sample,
} from "./dataset";
import { computeSum } from "./statistics";

/** Cross-validation passes a different calibration for each fold. */
export type GetCalibration = (sample: Sample) => Calibration;

export interface Proportion {
  readonly count: number;
  readonly total: number;
}

export interface Evaluation {
  readonly accepted: Proportion;
  readonly withAlternativeShape: Proportion;
  /** Over the accepted labelled photos. */
  readonly labelAgreement: Proportion;
  /** For each label that occurs, counts of the results in the order of `FACE_SHAPES`. */
  readonly confusionRows: readonly {
    readonly label: FaceShape;
    readonly shapeCounts: readonly number[];
    readonly rejectedCount: number;
  }[];
  /** Over the accepted population, in the order of `FACE_SHAPES`. */
  readonly shapeCounts: readonly number[];
  readonly pairAgreements: readonly PairAgreement[];
}

interface PairAgreement {
  readonly name: string;
  readonly sameShape: Proportion;
  /** Also counts pairs in which one photo's shape is the other's nearest alternative. */
  readonly sameOrAlternativeShape: Proportion;
}

export function evaluateSamples(
  samples: readonly Sample[],
  getCalibration: GetCalibration,
): Evaluation {
  const listScores = (subset: readonly Sample[]) =>
    subset.flatMap((sample) =>
      sample.face ? [computeScores(sample.face, getCalibration(sample))] : [],
    );
  const population = samples.filter(isInPopulation);
  const populationScores = listScores(population);

  const labels = FACE_SHAPES.filter((shape) => samples.some((sample) => hasLabel(sample, shape)));
  const confusionRows = labels.map((label) => {
    const subset = samples.filter((sample) => hasLabel(sample, label));
    const scores = listScores(subset);
    return {
      label,
      shapeCounts: countShapes(scores),
      rejectedCount: subset.length - scores.length,
    };
  });

  const pairsByName = {
    "neutral and smiling": listSmilePairs(samples),
    "pitch 0 and 15": listPitchPairs(samples, 15),
    "pitch 0 and 30": listPitchPairs(samples, 30),
    "yaw 0 and 15": listYawPairs(samples, 15),
    mirrored: listPairs(samples, (sample) => sample.mirroredFace),
    "half size": listPairs(samples, (sample) => sample.halfSizeFace),
  };

  return {
    accepted: computeProportion(population, (sample) => sample.face !== undefined),
    withAlternativeShape: computeProportion(
      populationScores,
      (scores) => findNearestAlternativeShape(scores) !== undefined,
    ),
    labelAgreement: {
      count: computeSum(
        confusionRows.map((row) => row.shapeCounts[FACE_SHAPES.indexOf(row.label)]),
      ),
      total: computeSum(confusionRows.flatMap((row) => row.shapeCounts)),
    },
    confusionRows,
    shapeCounts: countShapes(populationScores),
    pairAgreements: Object.entries(pairsByName).map(([name, pairs]) =>
      comparePairs(name, pairs, getCalibration),
    ),
  };
}

function comparePairs(
  name: string,
  pairs: readonly FacePair[],
  getCalibration: GetCalibration,
): PairAgreement {
  const resultPairs = pairs.map(({ sample, faces }) =>
    faces.map((face) => {
      const scores = computeScores(face, getCalibration(sample));
      return {
        shape: classifyShape(scores).shape,
        alternative: findNearestAlternativeShape(scores),
      };
    }),
  );
  return {
    name,
    sameShape: computeProportion(resultPairs, ([first, second]) => first.shape === second.shape),
    sameOrAlternativeShape: computeProportion(
      resultPairs,
      ([first, second]) =>
        first.shape === second.shape ||
        first.shape === second.alternative ||
        first.alternative === second.shape,
    ),
  };
}

function computeScores(face: FaceGeometry, calibration: Calibration): FaceMetrics {
  return calibrateMetrics(measureFace(face, calibration).measuredMetrics, calibration);
}

function countShapes(scoreList: readonly FaceMetrics[]): number[] {
  const shapes = scoreList.map((scores) => classifyShape(scores).shape);
  return FACE_SHAPES.map((shape) => shapes.filter((candidate) => candidate === shape).length);
}

function computeProportion<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): Proportion {
  return { count: items.filter(predicate).length, total: items.length };
}
