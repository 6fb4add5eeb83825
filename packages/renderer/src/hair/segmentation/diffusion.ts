/** Edge-preserving smoothing of one value per cell. */
import { CELL_SIZE_MM, type CellGraph } from "./cell-graph";
import { computeSimilarity } from "./resemblance";

export type Diffuse = (values: Float32Array) => Float32Array;

const DIFFUSION_STEP_COUNT = 6;

/** Returns Jacobi iterations that pull each value toward its own and those of similar neighbours. */
export function createDiffusion({ cells, borders }: CellGraph): Diffuse {
  const ownWeights = Float32Array.from(cells, ({ areaMm2 }) => areaMm2 / CELL_SIZE_MM ** 2);
  const weightSums = ownWeights.slice();
  const links = borders.map(({ first, second, length }) => {
    const weight = length * computeSimilarity(cells[first], cells[second]);
    weightSums[first] += weight;
    weightSums[second] += weight;
    return { first, second, weight };
  });
  return (values) => {
    const current = values.slice();
    const sums = new Float32Array(values.length);
    for (let step = 0; step < DIFFUSION_STEP_COUNT; step++) {
      sums.fill(0);
      for (const { first, second, weight } of links) {
        sums[first] += weight * current[second];
        sums[second] += weight * current[first];
      }
      for (let index = 0; index < values.length; index++) {
        current[index] = (sums[index] + ownWeights[index] * values[index]) / weightSums[index];
      }
    }
    return current;
  };
}
