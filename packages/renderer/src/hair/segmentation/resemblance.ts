/** Kernel density estimates over the colour and texture of cells. */
import type { Cell } from "./cell-graph";

/** Returns the log-likelihood of each cell, given how far each cell is a sample of the class. */
export type MeasureResemblance = (sampleWeights: ArrayLike<number>) => Float32Array;

const BANDWIDTHS = { logLuminance: 0.6, chroma: 0.1, logContrast: 1.4, coherence: 1 };
/** The density is estimated from this share of the cells, spread evenly over the person. */
const REFERENCE_FRACTION = 0.19;
const MAX_REFERENCE_COUNT = 260;
/** Nearer references are left out, or a mislabelled patch would confirm itself. */
const MIN_REFERENCE_DISTANCE_MM = 30;
const MIN_DENSITY = 0.004;
/** Added to the area of a class, so that one stray sample gives no high density. */
const PRIOR_AREA_MM2 = 200;

/** Returns 1 for cells that look the same, falling toward 0 as a squared Cauchy kernel. */
export function computeSimilarity(first: Cell, second: Cell): number {
  const luminance =
    (first.color.logLuminance - second.color.logLuminance) / BANDWIDTHS.logLuminance;
  const redness = (first.color.redness - second.color.redness) / BANDWIDTHS.chroma;
  const yellowness = (first.color.yellowness - second.color.yellowness) / BANDWIDTHS.chroma;
  const contrast =
    (first.strands.logContrast - second.strands.logContrast) / BANDWIDTHS.logContrast;
  const coherence = (first.strands.coherence - second.strands.coherence) / BANDWIDTHS.coherence;
  const spread =
    1 +
    luminance * luminance +
    redness * redness +
    yellowness * yellowness +
    contrast * contrast +
    coherence * coherence;
  return 1 / (spread * spread);
}

export function createResemblanceMeasure(cells: readonly Cell[]): MeasureResemblance {
  const count = Math.ceil(Math.min(MAX_REFERENCE_COUNT, cells.length * REFERENCE_FRACTION));
  const references = Int32Array.from({ length: count }, (_, rank) => (rank * cells.length) / count);
  const kernel = new Float32Array(cells.length * count);
  cells.forEach((cell, index) => {
    for (let rank = 0; rank < count; rank++) {
      const reference = cells[references[rank]];
      const offsetX = cell.x - reference.x;
      const offsetY = cell.y - reference.y;
      if (offsetX * offsetX + offsetY * offsetY < MIN_REFERENCE_DISTANCE_MM ** 2) continue;
      const similarity = computeSimilarity(cell, reference);
      kernel[index * count + rank] = similarity * similarity;
    }
  });
  return (sampleWeights) => {
    const areas = Float32Array.from(
      references,
      (index) => sampleWeights[index] * cells[index].areaMm2,
    );
    const scale = 1 / (MIN_DENSITY * areas.reduce((sum, area) => sum + area, PRIOR_AREA_MM2));
    const resemblance = new Float32Array(cells.length);
    for (let index = 0; index < cells.length; index++) {
      let sum = 0;
      for (let rank = 0; rank < count; rank++) sum += kernel[index * count + rank] * areas[rank];
      resemblance[index] = Math.log(1 + sum * scale);
    }
    return resemblance;
  };
}
