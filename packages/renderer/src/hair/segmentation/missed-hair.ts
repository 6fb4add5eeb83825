/** Region growing from the hair along its strands, into cells that were classified as clothing. */
import { findConnectedCells, type Cell, type CellGraph } from "./cell-graph";
import type { ClassProbabilities } from "./context-cues";
import { computeSimilarity } from "./resemblance";

const MIN_SIMILARITY = 0.45;
const MIN_COHERENCE = 0.35;

function hasHangingStrands({ strands }: Cell): boolean {
  return strands.coherence > MIN_COHERENCE && strands.verticality > 0;
}

/** Returns the area of supposed clothing that the hair's strands run into without an edge. */
export function measureMissedHairMm2(
  { cells, borders }: CellGraph,
  { hair, clothing }: ClassProbabilities,
): number {
  const links = borders.filter(
    ({ first, second }) =>
      hasHangingStrands(cells[first]) &&
      hasHangingStrands(cells[second]) &&
      computeSimilarity(cells[first], cells[second]) > MIN_SIMILARITY,
  );
  const seeds = cells.map((_, index) => hair[index] > 0.5);
  const connected = findConnectedCells(seeds, links);
  return cells
    .filter((_, index) => connected[index] && clothing[index] > 0.5)
    .reduce((sum, cell) => sum + cell.areaMm2, 0);
}
