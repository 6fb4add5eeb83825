/**
 * Fits the classifier pass by pass (auto-context, Tu 2008). Diffusion is linear, so a regression on
 * the diffused cues gives the weights of the undiffused ones.
 */
import {
  classifyCells,
  CONTEXT_PASS_COUNT,
  CUE_WEIGHTS,
  findMaxIndex,
  type Cue,
  type CueWeights,
  type WeightTables,
} from "@facewise/renderer/hair-fitting";
import { Matrix } from "ml-matrix";
import { computeMean, computeSum } from "../evaluate/statistics";
import { CLOTHING, HAIR, SKIN, type LabelledGraph, type Portrait } from "./load-portraits";
import { fitLogisticRegression, type Batch } from "./logistic-regression";
import { createExamples, readEvidence, type Example } from "./training-examples";

interface CueBatch<Name extends string> extends Batch {
  readonly names: readonly Name[];
}

export const FOLD_COUNT = 2;
/** Against the cross-entropy of one weighted cm². */
const RIDGE_PENALTY = 33;
/** `RIDGE_PENALTY` would suppress a cue that is zero in almost every cell. */
const SPARSE_CUE_PENALTIES: Partial<Record<string, number>> = { blondAtNape: 2.5 };
const DECIMAL_COUNT = 2;

function createBatch<Name extends string>(
  { evidence, cellIndices, targets }: Example,
  cues: Record<Name, Cue>,
): CueBatch<Name> {
  const names = Object.keys(cues) as Name[];
  const features = names.map((name) => {
    const strengths = evidence.diffuse(new Float32Array(evidence.cells.map(cues[name])));
    return cellIndices.map((index) => strengths[index]);
  });
  return { names, features: new Matrix(features), targets };
}

/** `batches` holds each example `repeatCount` times. */
function fitTable<Name extends string>(
  batches: readonly CueBatch<Name>[],
  repeatCount = 1,
): CueWeights<Name> {
  const { names } = batches[0];
  const penalties = names.map(
    (name) => repeatCount * (SPARSE_CUE_PENALTIES[name] ?? RIDGE_PENALTY),
  );
  const coefficients = fitLogisticRegression(batches, penalties);
  const entries = names.map((name, index) => [
    name,
    coefficients.getColumn(index).map((value) => Number(value.toFixed(DECIMAL_COUNT))),
  ]);
  return Object.fromEntries(entries) as CueWeights<Name>;
}

export function fitWeights(portraits: readonly Portrait[]): WeightTables {
  const examples = portraits.flatMap(createExamples);
  const initial = fitTable(
    examples.map((example) => createBatch(example, example.evidence.localCues)),
  );
  // The current context table has no effect on the input of pass 0.
  const weights = { ...CUE_WEIGHTS, initial };
  const batches: CueBatch<keyof WeightTables["context"]>[] = [];
  for (let pass = 0; pass < CONTEXT_PASS_COUNT; pass++) {
    for (const example of examples) {
      const probabilities = classifyCells(example.evidence, weights, pass);
      const contextCues = example.evidence.createContextCues(probabilities);
      batches.push(createBatch(example, { ...example.evidence.localCues, ...contextCues }));
    }
    // All passes share one table, so it is fitted on the inputs of every pass so far.
    weights.context = fitTable(batches, pass + 1);
  }
  return weights;
}

/** Returns the labelled area of missed hair plus that of skin and clothing classified as hair. */
export function measureHairErrorCm2(graph: LabelledGraph, weights: WeightTables): number {
  const { hair, skin, clothing } = classifyCells(readEvidence(graph), weights);
  const { cells, areasCm2 } = graph;
  return computeSum(
    cells.map((_, index) =>
      findMaxIndex([hair[index], skin[index], clothing[index]]) === HAIR
        ? areasCm2[SKIN][index] + areasCm2[CLOTHING][index]
        : areasCm2[HAIR][index],
    ),
  );
}

/** Returns the mean hair error in cm², with each portrait left out of the fit that classifies it. */
export function crossValidateWeights(portraits: readonly Portrait[]): number {
  const foldWeights = Array.from({ length: FOLD_COUNT }, (_, foldIndex) =>
    fitWeights(portraits.filter((_, index) => index % FOLD_COUNT !== foldIndex)),
  );
  return computeMean(
    portraits.map(({ fine }, index) => measureHairErrorCm2(fine, foldWeights[index % FOLD_COUNT])),
  );
}
