/** Rules that no evidence overrides: facial features and beards are skin, and hair hangs from the head. */
import { evaluateCurve, type Curve } from "../../math/scalar";
import type { Cell, CellGraph } from "./cell-graph";
import type { ClassProbabilities } from "./context-cues";
import { isOnCrown, isOnEye, ZONES } from "./zones";

/** Shade, make-up and glasses resemble hair, so a lock on the face needs this probability. */
const MIN_FACE_HAIR_PROBABILITY = 0.7;
/** Over head-space y: how far a beard extends beyond the face mesh. */
const BEARD_DEPTH_CURVE_MM: Curve = [
  [-75, 17],
  [-58, 3],
  [-10, 2],
  [0, 0],
];
/** From the face. Further out, the nape zone can hold a raised shoulder. */
const MAX_NAPE_DISTANCE_MM = 45;
const MIN_LINK_PROBABILITY = 0.2;
/** Locks that are thinner than a cell reach this far beyond the attached cells. */
const WISP_REACH_CELL_COUNT = 2;

function isFacial(cell: Cell, hair: number, hasBeard: boolean): boolean {
  const isOnBrow = cell.lowerFaceFraction > 0 && cell.faceDistanceMm === 0;
  const isOnFace = cell.lowerFaceFraction > 0.5 || (isOnBrow && hair < MIN_LINK_PROBABILITY);
  if (isOnFace && (hair < MIN_FACE_HAIR_PROBABILITY || isOnEye(cell))) return true;
  const isInBeard = hasBeard && cell.faceDistanceMm < evaluateCurve(BEARD_DEPTH_CURVE_MM, cell.y);
  return isInBeard && hair > MIN_LINK_PROBABILITY;
}

/** Hair grows on the crown, and hair that is tied behind the head shows again at the nape. */
function isRoot(cell: Cell): boolean {
  return isOnCrown(cell) || (ZONES.nape(cell) > 0 && cell.faceDistanceMm < MAX_NAPE_DISTANCE_MM);
}

/** Returns 1 for each cell that a chain of hair cells joins to the head. */
function findAttachedCells({ cells, borders }: CellGraph, hair: Float32Array): Uint8Array {
  const isHair = (index: number) => hair[index] > MIN_LINK_PROBABILITY;
  const links = borders.filter(({ first, second }) => isHair(first) && isHair(second));
  const attached = Uint8Array.from(cells, (cell, index) => Number(isHair(index) && isRoot(cell)));
  for (let hasGrown = true; hasGrown;) {
    hasGrown = false;
    for (const { first, second } of links) {
      if (attached[first] === attached[second]) continue;
      attached[first] = 1;
      attached[second] = 1;
      hasGrown = true;
    }
  }
  return attached;
}

function dilateCells({ borders }: CellGraph, selection: Uint8Array): Uint8Array {
  const dilated = selection.slice();
  for (let step = 0; step < WISP_REACH_CELL_COUNT; step++) {
    const previous = dilated.slice();
    for (const { first, second } of borders) {
      dilated[first] |= previous[second];
      dilated[second] |= previous[first];
    }
  }
  return dilated;
}

/** Changes `probabilities` in place. A cell that can only be skin gets a `skin` of exactly 1. */
export function constrainCells(
  graph: CellGraph,
  { hair, skin, clothing }: ClassProbabilities,
  hasBeard: boolean,
): void {
  graph.cells.forEach((cell, index) => {
    if (!isFacial(cell, hair[index], hasBeard)) return;
    hair[index] = 0;
    skin[index] = 1;
    clothing[index] = 0;
  });
  const reach = dilateCells(graph, findAttachedCells(graph, hair));
  graph.cells.forEach((cell, index) => {
    if (reach[index] || isRoot(cell)) return;
    const otherClass = ZONES.nearFace(cell) > 0 ? skin : clothing;
    otherClass[index] += hair[index];
    hair[index] = 0;
  });
}
