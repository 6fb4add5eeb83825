/** Separates hair, skin, clothes and background: first as cells of a graph, then as pixels. */
import type { Rgb } from "../image/color";
import { createRange } from "../math/scalar";
import { sampleOutlinePlane, type Bust } from "./bust";
import { detectBeard } from "./segmentation/beard";
import { buildCellGraph, type Cell } from "./segmentation/cell-graph";
import { classifyCells, prepareEvidence } from "./segmentation/classify-cells";
import { constrainCells } from "./segmentation/constrain-cells";
import { CUE_WEIGHTS } from "./segmentation/cue-weights";
import { measureMissedHairMm2 } from "./segmentation/missed-hair";
import { refineMasks, type Masks } from "./segmentation/refine-masks";
import type { StrandField } from "./strand-field";

export interface Segmentation extends Masks {
  readonly hasBeard: boolean;
  /** `[left, right]`: whether loose hair hangs beside the ear lobe. */
  readonly hasLooseHair: readonly boolean[];
  /** `[left, right]`: whether hair reaches the shoulder, so that it may lie on the clothes. */
  readonly mayCoverChest: readonly boolean[];
  /** The expected area of hair that is taken for clothes and of clothes that are taken for hair. */
  readonly ambiguousAreaMm2: number;
  /** The area of supposed clothing that continues the hair's strands. */
  readonly missedHairAreaMm2: number;
}

const SIDES = [-1, 1];
const BESIDE_EAR_MM = { minY: -42, maxY: -8, minFaceDistance: 4, maxFaceDistance: 22 };
const MIN_LOOSE_HAIR_AREA_MM2 = 240;
const MIN_LOCK_AREA_MM2 = 50;
const NECK_GAP_X_MM = 95;
const NECK_GAP_ROWS_MM = createRange(-110, -50, 5);
const CHEST_MAX_Y_MM = -135;
const MIN_CHEST_HAIR_AREA_MM2 = 600;
/** Hair seldom lies here, so what is taken for hair here is doubtful at any probability. */
const STERNUM_MM = { maxY: -190, halfWidth: 30 };

function isOnSternum({ x, y }: Cell): boolean {
  return y < STERNUM_MM.maxY && Math.abs(x) < STERNUM_MM.halfWidth;
}

function isBesideEar({ y, faceDistanceMm }: Cell): boolean {
  const { minY, maxY, minFaceDistance, maxFaceDistance } = BESIDE_EAR_MM;
  return (
    y > minY && y < maxY && faceDistanceMm > minFaceDistance && faceDistanceMm < maxFaceDistance
  );
}

/** Returns whether the silhouette shows that the hair on one side ends above the shoulder. */
function hasNeckGap(bust: Bust, side: number): boolean {
  return NECK_GAP_ROWS_MM.some(
    (y) => sampleOutlinePlane(bust, bust.personMask, side * NECK_GAP_X_MM, y) < 0.5,
  );
}

function sumAreaMm2(cells: readonly Cell[], getShare: (cell: Cell, index: number) => number) {
  return cells.reduce((sum, cell, index) => sum + cell.areaMm2 * getShare(cell, index), 0);
}

export function segmentHair(bust: Bust, strands: StrandField, skinColor: Rgb): Segmentation {
  const graph = buildCellGraph(bust, strands);
  const { cells } = graph;
  const beard = detectBeard(cells);
  const hasBeard = beard !== "none";
  const probabilities = classifyCells(prepareEvidence(graph, hasBeard), CUE_WEIGHTS);
  constrainCells(graph, probabilities, beard);
  const { hair, clothing } = probabilities;
  const measureHairAreasMm2 = (isInZone: (cell: Cell) => boolean) =>
    SIDES.map((side) =>
      sumAreaMm2(cells, (cell, index) =>
        cell.x * side > 0 && isInZone(cell) ? Math.round(hair[index]) : 0,
      ),
    );
  const looseAreasMm2 = measureHairAreasMm2(isBesideEar);
  const chestAreasMm2 = measureHairAreasMm2(({ y }) => y < CHEST_MAX_Y_MM);
  return {
    hasBeard,
    // Once one side is loose, a thin lock is enough evidence for the other.
    hasLooseHair: looseAreasMm2.map(
      (areaMm2) =>
        areaMm2 > MIN_LOCK_AREA_MM2 && Math.max(...looseAreasMm2) > MIN_LOOSE_HAIR_AREA_MM2,
    ),
    mayCoverChest: SIDES.map(
      (side, sideIndex) =>
        chestAreasMm2[sideIndex] > MIN_CHEST_HAIR_AREA_MM2 ||
        (looseAreasMm2[sideIndex] > MIN_LOOSE_HAIR_AREA_MM2 && !hasNeckGap(bust, side)),
    ),
    ambiguousAreaMm2: sumAreaMm2(cells, (cell, index) =>
      isOnSternum(cell) ? hair[index] : Math.min(hair[index], clothing[index]),
    ),
    missedHairAreaMm2: measureMissedHairMm2(graph, probabilities),
    ...refineMasks(bust, graph.superpixels, probabilities, skinColor),
  };
}
