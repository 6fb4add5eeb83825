/**
 * Evidence from an earlier classification (auto-context, Tu 2008): what each class looks like in this
 * photo, and what lies around a cell, since hair hangs from hair.
 */
import { smoothstep } from "../../math/scalar";
import type { Cell, CellGraph } from "./cell-graph";
import type { Cue } from "./local-cues";
import type { MeasureResemblance } from "./resemblance";
import { ZONES } from "./zones";

/** Per cell; the three sum to 1. */
export interface ClassProbabilities {
  readonly hair: Float32Array;
  readonly skin: Float32Array;
  readonly clothing: Float32Array;
}

/** A probability spreads over this many cells, and keeps this share at each step. */
const PROPAGATION = { stepCount: 8, persistence: 0.7 };
/** In cell widths. Added to the length of a cell's borders, so that a short one counts for less. */
const PRIOR_BORDER_LENGTH = 0.1;
const BESIDE_JAW_Y_MM = { min: -100, max: -30 };
const FULL_BESIDE_JAW_AREA_MM2 = 2500;

/** Returns a function that averages values over the cells that lie ahead in `getPositionMm`. */
function createPropagation({ cells, borders }: CellGraph, getPositionMm: (cell: Cell) => number) {
  const sources = new Int32Array(borders.length);
  const targets = new Int32Array(borders.length);
  const weights = new Float32Array(borders.length);
  const weightSums = new Float32Array(cells.length).fill(PRIOR_BORDER_LENGTH);
  borders.forEach(({ first, second, length }, index) => {
    const offsetX = cells[first].x - cells[second].x;
    const offsetY = cells[first].y - cells[second].y;
    const advance = getPositionMm(cells[first]) - getPositionMm(cells[second]);
    const isFirstSource = advance > 0;
    sources[index] = isFirstSource ? first : second;
    targets[index] = isFirstSource ? second : first;
    weights[index] =
      (length * advance * advance) / (offsetX * offsetX + offsetY * offsetY + Number.EPSILON);
    weightSums[targets[index]] += weights[index];
  });
  const shares = weights.map((weight, index) => weight / weightSums[targets[index]]);
  return (values: Float32Array) => {
    let averages = values;
    for (let step = 0; step < PROPAGATION.stepCount; step++) {
      const next = new Float32Array(values.length);
      for (let index = 0; index < shares.length; index++) {
        const own = values[sources[index]];
        const passed = own + PROPAGATION.persistence * (averages[sources[index]] - own);
        next[targets[index]] += shares[index] * passed;
      }
      averages = next;
    }
    return averages;
  };
}

/** Returns 0 if one side of the head has no hair beside the jaw, and 1 if it has a full length. */
function measureHairBesideJaw(cells: readonly Cell[], hair: Float32Array, side: number): number {
  let areaMm2 = 0;
  cells.forEach((cell, index) => {
    const isLevel = cell.y > BESIDE_JAW_Y_MM.min && cell.y < BESIDE_JAW_Y_MM.max;
    if (isLevel && cell.x * side > 0) areaMm2 += hair[index] * cell.areaMm2;
  });
  return smoothstep(0, FULL_BESIDE_JAW_AREA_MM2, areaMm2);
}

/** Returns a function that derives the cues from a classification of `graph`. */
export function prepareContextCues(graph: CellGraph, measureResemblance: MeasureResemblance) {
  const averageAbove = createPropagation(graph, ({ y }) => y);
  const averageBelow = createPropagation(graph, ({ y }) => -y);
  const averageOutward = createPropagation(graph, ({ x }) => Math.abs(x));
  return ({ hair, skin, clothing }: ClassProbabilities) => {
    // Squaring favours the cells whose class is certain.
    const [hairResemblance, skinResemblance, clothingResemblance] = [hair, skin, clothing].map(
      (probabilities) =>
        measureResemblance(probabilities.map((probability) => probability * probability)),
    );
    const [hairAbove, skinAbove] = [hair, skin].map(averageAbove);
    const [hairBelow, skinBelow] = [hair, skin].map(averageBelow);
    const [hairOutward, skinOutward] = [hair, skin].map(averageOutward);
    const [left, right] = [-1, 1].map((side) => measureHairBesideJaw(graph.cells, hair, side));
    return {
      hairResemblance: (_, index) => hairResemblance[index],
      skinResemblance: (_, index) => skinResemblance[index],
      clothingResemblance: (_, index) => clothingResemblance[index],
      hairAbove: (cell, index) => hairAbove[index] * ZONES.belowEars(cell),
      skinAbove: (_, index) => skinAbove[index],
      hairBelow: (_, index) => hairBelow[index],
      skinBelow: (_, index) => skinBelow[index],
      hairOutward: (_, index) => hairOutward[index],
      skinOutward: (_, index) => skinOutward[index],
      hairBesideJaw: (cell) => (cell.x < 0 ? left : right) * ZONES.belowEars(cell),
    } satisfies Record<string, Cue>;
  };
}

export type ContextCueName = keyof ReturnType<ReturnType<typeof prepareContextCues>>;
