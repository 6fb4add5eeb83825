/** The person as a graph of cells: superpixels with their position, colour and strand texture. */
import { computeLuminance } from "../../image/color";
import { computeDistanceMm } from "../../image/distance";
import {
  computeSuperpixels,
  findBorders,
  listMembers,
  type Border,
  type Superpixels,
} from "../../image/superpixels";
import { createFaceMask, createLowerFaceMask } from "../../scene/face-regions";
import type { Bust } from "../bust";
import { computeChroma } from "../color-model";
import type { StrandField } from "../strand-field";

interface Placement {
  readonly areaMm2: number;
  /** Head-space position in millimetres, as in `Bust`. */
  readonly x: number;
  readonly y: number;
  readonly faceX: number;
  readonly faceY: number;
  readonly faceDistanceMm: number;
  /** The share of the cell that lies between the eyebrows and the chin. */
  readonly lowerFaceFraction: number;
}

interface CellColor {
  readonly logLuminance: number;
  /** Red minus green and green minus blue, relative to the luminance. */
  readonly redness: number;
  readonly yellowness: number;
}

interface CellStrands {
  readonly logContrast: number;
  /** 1 for parallel strands, and near 0 for coils, noise and smooth shading. */
  readonly coherence: number;
  /** The coherence, signed: positive along the image's columns and negative along its rows. */
  readonly verticality: number;
}

export interface Cell extends Placement {
  readonly color: CellColor;
  readonly strands: CellStrands;
  /** Mean of `Bust.texture`. */
  readonly texture: number;
}

export interface CellGraph {
  readonly superpixels: Superpixels;
  readonly cells: readonly Cell[];
  /** Lengths are in cell widths. */
  readonly borders: readonly Border[];
}

export const CELL_SIZE_MM = 10;
/** Added to each measure before a logarithm or a division, which bounds its noise near zero. */
export const NOISE_FLOORS = { luminance: 0.08, contrast: 0.008 };

function averageValues(values: Float32Array, indices: Int32Array): number {
  let sum = 0;
  for (let member = 0; member < indices.length; member++) sum += values[indices[member]];
  return sum / indices.length;
}

function measureColor({ image }: Bust, indices: Int32Array): CellColor {
  const red = averageValues(image.channels[0].data, indices);
  const green = averageValues(image.channels[1].data, indices);
  const blue = averageValues(image.channels[2].data, indices);
  const luminance = computeLuminance(red, green, blue);
  return {
    logLuminance: Math.log(luminance + NOISE_FLOORS.luminance),
    redness: computeChroma(red, green, luminance),
    yellowness: computeChroma(green, blue, luminance),
  };
}

/** Uses the covariance of the gradients, because their mean is shading and not strands. */
function measureStrands(strands: StrandField, indices: Int32Array): CellStrands {
  const meanX = averageValues(strands.gradientX, indices);
  const meanY = averageValues(strands.gradientY, indices);
  let sumXx = 0;
  let sumYy = 0;
  let sumXy = 0;
  for (let member = 0; member < indices.length; member++) {
    const x = strands.gradientX[indices[member]] - meanX;
    const y = strands.gradientY[indices[member]] - meanY;
    sumXx += x * x;
    sumYy += y * y;
    sumXy += x * y;
  }
  const trace = sumXx + sumYy + NOISE_FLOORS.contrast * indices.length;
  return {
    logContrast: Math.log(trace / indices.length),
    coherence: Math.sqrt((sumXx - sumYy) ** 2 + 4 * sumXy ** 2) / trace,
    verticality: (sumXx - sumYy) / trace,
  };
}

export function buildCellGraph(bust: Bust, strands: StrandField): CellGraph {
  const { pixelsPerMm } = bust.head;
  const sizePx = Math.max(1, Math.round(CELL_SIZE_MM * pixelsPerMm));
  const superpixels = computeSuperpixels(bust.image, bust.personMask, sizePx);
  const faceDistanceMm = computeDistanceMm(createFaceMask(bust), pixelsPerMm).data;
  const lowerFace = createLowerFaceMask(bust).data;
  const cells = listMembers(superpixels).map((indices) => ({
    areaMm2: indices.length / pixelsPerMm ** 2,
    x: averageValues(bust.x, indices),
    y: averageValues(bust.y, indices),
    faceX: averageValues(bust.faceX, indices),
    faceY: averageValues(bust.faceY, indices),
    faceDistanceMm: averageValues(faceDistanceMm, indices),
    lowerFaceFraction: averageValues(lowerFace, indices),
    color: measureColor(bust, indices),
    strands: measureStrands(strands, indices),
    texture: averageValues(bust.texture.data, indices),
  }));
  const borders = findBorders(superpixels, bust.width).map(({ first, second, length }) => ({
    first,
    second,
    length: length / sizePx,
  }));
  return { superpixels, cells, borders };
}

/** Returns the mean of `getValue` over the area of `cells`, or 0 if there are none. */
export function averageCells(cells: readonly Cell[], getValue: (cell: Cell) => number): number {
  let sum = 0;
  let areaMm2 = Number.EPSILON;
  for (const cell of cells) {
    sum += getValue(cell) * cell.areaMm2;
    areaMm2 += cell.areaMm2;
  }
  return sum / areaMm2;
}

/** Returns 1 for each cell that is one of `seeds` or that a chain of `links` joins to one. */
export function findConnectedCells(
  seeds: readonly boolean[],
  links: readonly Border[],
): Uint8Array {
  const connected = Uint8Array.from(seeds, Number);
  for (let hasGrown = true; hasGrown;) {
    hasGrown = false;
    for (const { first, second } of links) {
      if (connected[first] === connected[second]) continue;
      connected[first] = 1;
      connected[second] = 1;
      hasGrown = true;
    }
  }
  return connected;
}
