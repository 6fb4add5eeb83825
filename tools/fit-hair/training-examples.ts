/** Selects the graphs and the cells of the regression, and gives each its sample weight. */
import {
  averageCells,
  createRandom,
  detectBeard,
  isOnCheek,
  prepareEvidence,
  type Cell,
  type CellGraph,
  type Evidence,
} from "@facewise/renderer/hair-fitting";
import { Matrix } from "ml-matrix";
import { computeSum } from "../evaluate/statistics";
import { bleachEnds, RECOLORINGS } from "./augmentations";
import { CLOTHING, HAIR, SKIN, type LabelledGraph, type Portrait } from "./load-portraits";

export interface Example {
  readonly evidence: Evidence;
  readonly cellIndices: readonly number[];
  /** The weighted areas in cm² of hair, clothing and skin (rows) of `cellIndices` (columns). */
  readonly targets: Matrix;
}

/** Factors of a cell's area. Errors are most visible beside a bare neck, and dark skin is rare. */
const SAMPLE_WEIGHTS = {
  coarse: 0.3,
  augmented: 0.25,
  darkSkin: 2,
  shortHair: 1.5,
  nearNeck: 1.5,
  napeHair: 3,
};
const NEAR_NECK_MM = { maxX: 110, minY: -130, maxY: 60 };
const EAR_LOBE_Y_MM = -30;
/** Hair below the ears: short or tied hair has less than `maxShort`, a ponytail over `minTied`. */
const LOW_HAIR_AREA_CM2 = { minTied: 3, maxShort: 70 };
const MAX_DARK_SKIN_LOG_LUMINANCE = -0.58;
/** Importance sampling: a cell of less weighted area is drawn with a proportional probability. */
const FULL_SAMPLE_AREA_CM2 = 4;

export function readEvidence(graph: CellGraph): Evidence {
  return prepareEvidence(graph, detectBeard(graph.cells) !== "none");
}

function measureLowHairAreaCm2({ cells, areasCm2 }: LabelledGraph): number {
  return computeSum(cells.map(({ y }, index) => (y < EAR_LOBE_Y_MM ? areasCm2[HAIR][index] : 0)));
}

function getShortHairWeight({ x, y }: Cell, classIndex: number): number {
  const { shortHair, nearNeck, napeHair } = SAMPLE_WEIGHTS;
  const { maxX, minY, maxY } = NEAR_NECK_MM;
  if (Math.abs(x) > maxX || y < minY || y > maxY) return shortHair;
  return shortHair * (classIndex === HAIR && y < EAR_LOBE_Y_MM ? napeHair : nearNeck);
}

function sampleCells(
  graph: LabelledGraph,
  getWeight: (cell: Cell, classIndex: number) => number,
  random: () => number,
): Example {
  const cellIndices: number[] = [];
  const targets: number[][] = [];
  graph.cells.forEach((cell, index) => {
    const areas = [HAIR, CLOTHING, SKIN].map(
      (classIndex) => graph.areasCm2[classIndex][index] * getWeight(cell, classIndex),
    );
    const probability = Math.min(1, computeSum(areas) / FULL_SAMPLE_AREA_CM2);
    if (random() >= probability) return;
    cellIndices.push(index);
    targets.push(areas.map((area) => area / probability));
  });
  return { evidence: readEvidence(graph), cellIndices, targets: new Matrix(targets).transpose() };
}

/** `portraitIndex` selects the recolouring and seeds the sampling. */
export function createExamples({ fine, coarse }: Portrait, portraitIndex: number): Example[] {
  const lowHairAreaCm2 = measureLowHairAreaCm2(fine);
  const isShort = lowHairAreaCm2 < LOW_HAIR_AREA_CM2.maxShort;
  const isTied = isShort && lowHairAreaCm2 > LOW_HAIR_AREA_CM2.minTied;
  const skinLogLuminance = averageCells(
    fine.cells.filter(isOnCheek),
    ({ color }) => color.logLuminance,
  );
  const skinWeight = skinLogLuminance < MAX_DARK_SKIN_LOG_LUMINANCE ? SAMPLE_WEIGHTS.darkSkin : 1;
  const getCellWeight = isShort ? getShortHairWeight : () => 1;
  const random = createRandom(portraitIndex);
  const createExample = (graph: LabelledGraph, weight: number) =>
    sampleCells(
      graph,
      (cell, classIndex) => weight * skinWeight * getCellWeight(cell, classIndex),
      random,
    );
  const recolor = RECOLORINGS[portraitIndex % RECOLORINGS.length];
  const copies = [recolor(fine), ...(isTied ? bleachEnds(fine) : [])];
  return [
    createExample(fine, 1),
    createExample(coarse, SAMPLE_WEIGHTS.coarse),
    ...copies.map((copy) => createExample(copy, SAMPLE_WEIGHTS.augmented)),
  ].filter(({ cellIndices }) => cellIndices.length > 0);
}
