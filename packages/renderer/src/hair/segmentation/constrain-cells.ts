/** Rules that no evidence overrides: facial features and beards are skin, and hair hangs from the head. */
import { evaluateCurve, type Curve } from "../../math/scalar";
import type { Beard } from "./beard";
import { CELL_SIZE_MM, findConnectedCells, type Cell, type CellGraph } from "./cell-graph";
import type { ClassProbabilities } from "./context-cues";
import { isOnCrown, isOnEye, isOnTemple, ZONES } from "./zones";

/** Shade, make-up and glasses resemble hair, so a lock on the face needs this probability. */
const MIN_FACE_HAIR_PROBABILITY = 0.7;
/** Over head-space y: how far a beard extends beyond the face mesh. */
const BEARD_DEPTH_CURVES_MM: Record<Exclude<Beard, "none">, Curve> = {
  light: [
    [-75, 17],
    [-58, 3],
    [-10, 2],
    [0, 0],
  ],
  dark: [
    [-65, 20],
    [-10, 14],
    [0, 0],
  ],
};
/**
 * Where hair that is tied back shows against the background. A cell is on the outline if none lies
 * over `maxInset` further out, down to `clearance` below it, which rules out the slope of a shoulder.
 */
const NAPE_MM = { maxY: -20, maxFaceDistance: 70, maxInset: 15, clearance: 14 };
/** Below this hair probability, a cell next to the jaw is a collar or the neck and not the beard. */
const MIN_BEARD_PROBABILITY = 0.08;
const MIN_LINK_PROBABILITY = 0.2;
/** Locks that are thinner than a cell reach this far beyond the attached cells. */
const WISP_REACH_CELL_COUNT = 2;

function isFacial(cell: Cell, hair: number, beard: Beard): boolean {
  const isOnBrow = cell.lowerFaceFraction > 0 && cell.faceDistanceMm === 0;
  const isOnFace = cell.lowerFaceFraction > 0.5 || (isOnBrow && hair < MIN_LINK_PROBABILITY);
  if (isOnFace && (hair < MIN_FACE_HAIR_PROBABILITY || isOnEye(cell))) return true;
  const isInBeard =
    beard !== "none" && cell.faceDistanceMm < evaluateCurve(BEARD_DEPTH_CURVES_MM[beard], cell.y);
  return isInBeard && hair > MIN_BEARD_PROBABILITY;
}

function isOnNapeOutline({ x, y, faceDistanceMm }: Cell, cells: readonly Cell[]): boolean {
  if (y > NAPE_MM.maxY || faceDistanceMm === 0 || faceDistanceMm > NAPE_MM.maxFaceDistance) {
    return false;
  }
  const side = x < 0 ? -1 : 1;
  return !cells.some(
    (other) =>
      other.y < y + CELL_SIZE_MM / 2 &&
      other.y > y - NAPE_MM.clearance &&
      (other.x - x) * side > NAPE_MM.maxInset,
  );
}

/** Returns 1 for each cell that a chain of hair cells joins to the head. */
function findAttachedCells(
  { borders }: CellGraph,
  { hair, clothing }: ClassProbabilities,
  roots: readonly boolean[],
): Uint8Array {
  const isHair = (index: number) => hair[index] > Math.max(MIN_LINK_PROBABILITY, clothing[index]);
  const links = borders.filter(({ first, second }) => isHair(first) && isHair(second));
  return findConnectedCells(
    roots.map((isRoot, index) => isRoot && isHair(index)),
    links,
  );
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
  beard: Beard,
): void {
  graph.cells.forEach((cell, index) => {
    if (!isFacial(cell, hair[index], beard)) return;
    hair[index] = 0;
    skin[index] = 1;
    clothing[index] = 0;
  });
  const isOnScalp = graph.cells.some(isOnCrown) ? isOnCrown : isOnTemple;
  const roots = graph.cells.map((cell) => isOnScalp(cell) || isOnNapeOutline(cell, graph.cells));
  const reach = dilateCells(graph, findAttachedCells(graph, { hair, skin, clothing }, roots));
  graph.cells.forEach((cell, index) => {
    if (reach[index] || roots[index]) return;
    const isSkin = ZONES.nearFace(cell) > 0 && skin[index] > clothing[index];
    const otherClass = isSkin ? skin : clothing;
    otherClass[index] += hair[index];
    hair[index] = 0;
  });
}
