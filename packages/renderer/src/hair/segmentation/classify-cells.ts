/**
 * Classifies cells as hair, skin or clothing with a Gaussian conditional random field: weighted cues
 * give log-odds, which diffuse between neighbours that look alike.
 */
import type { Cell, CellGraph } from "./cell-graph";
import { prepareContextCues, type ClassProbabilities } from "./context-cues";
import type { CueWeights, WeightTables } from "./cue-weights";
import { createDiffusion, type Diffuse } from "./diffusion";
import { createLocalCues, type Cue } from "./local-cues";
import { createResemblanceMeasure } from "./resemblance";

/** Per cell, against skin. */
interface LogOdds {
  readonly hair: Float32Array;
  readonly clothing: Float32Array;
}

export const CONTEXT_PASS_COUNT = 2;

/** Adds the evidence of `cues` to each of `logOdds`, with the weights at the same index. */
function addCues<Name extends string>(
  cells: readonly Cell[],
  cues: Record<Name, Cue>,
  weightTables: readonly CueWeights<NoInfer<Name>>[],
  logOdds: readonly LogOdds[],
): void {
  const strengths = new Float32Array(cells.length);
  for (const name in cues) {
    const measureCue = cues[name];
    for (let index = 0; index < cells.length; index++)
      strengths[index] = measureCue(cells[index], index);
    logOdds.forEach(({ hair, clothing }, tableIndex) => {
      const [hairWeight, clothingWeight] = weightTables[tableIndex][name];
      for (let index = 0; index < cells.length; index++) {
        hair[index] += hairWeight * strengths[index];
        clothing[index] += clothingWeight * strengths[index];
      }
    });
  }
}

function computeProbabilities(logOdds: LogOdds, diffuse: Diffuse): ClassProbabilities {
  const hair = diffuse(logOdds.hair);
  const clothing = diffuse(logOdds.clothing);
  const skin = new Float32Array(hair.length);
  for (let index = 0; index < skin.length; index++) {
    const hairOdds = Math.exp(hair[index]);
    const clothingOdds = Math.exp(clothing[index]);
    skin[index] = 1 / (1 + hairOdds + clothingOdds);
    hair[index] = hairOdds * skin[index];
    clothing[index] = clothingOdds * skin[index];
  }
  return { hair, skin, clothing };
}

function createLogOdds(cellCount: number): LogOdds {
  return { hair: new Float32Array(cellCount), clothing: new Float32Array(cellCount) };
}

/** Computes all that does not depend on the weights. */
export function prepareEvidence(graph: CellGraph, hasBeard: boolean) {
  const measureResemblance = createResemblanceMeasure(graph.cells);
  return {
    cells: graph.cells,
    diffuse: createDiffusion(graph),
    localCues: createLocalCues(graph.cells, measureResemblance, hasBeard),
    createContextCues: prepareContextCues(graph, measureResemblance),
  };
}

export type Evidence = ReturnType<typeof prepareEvidence>;

export function classifyCells(
  { cells, diffuse, localCues, createContextCues }: Evidence,
  weights: WeightTables,
  contextPassCount = CONTEXT_PASS_COUNT,
): ClassProbabilities {
  const initial = createLogOdds(cells.length);
  const local = createLogOdds(cells.length);
  addCues(cells, localCues, [weights.initial, weights.context], [initial, local]);
  let probabilities = computeProbabilities(initial, diffuse);
  for (let pass = 0; pass < contextPassCount; pass++) {
    const logOdds = { hair: local.hair.slice(), clothing: local.clothing.slice() };
    addCues(cells, createContextCues(probabilities), [weights.context], [logOdds]);
    probabilities = computeProbabilities(logOdds, diffuse);
  }
  return probabilities;
}
