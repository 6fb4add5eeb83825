/** Strand tensors on a head-space lattice, and the autocorrelation of their directions. */
import type { Plane, Point } from "../image/plane";
import { createRange } from "../math/scalar";
import { projectToImage } from "../scene/head";
import type { Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";
import { OUTLINE_Z_MM, sampleOutlinePlane, type Bust } from "./bust";
import type { StrandTensor } from "./strand-pattern";

/** By row and column of the lattice; undefined where there is no hair. */
type TensorGrid = readonly (readonly (StrandTensor | undefined)[])[];

export const GRID_SPACING_MM = 4.5;
export const GRID_PATCH: Patch = { halfWidthMm: 1.8, halfHeightMm: 1.8, stepMm: 0.89 };

const COLUMNS_MM = createRange(-135, 135, GRID_SPACING_MM);
const ROWS_MM = createRange(-198, 175, GRID_SPACING_MM);
/** Weight pulls the hair on top straight, so the lengths below `maxYMm` count for more. */
const LOWER_HAIR = { maxYMm: 40, weight: 5 };

/** Leaves out `insetMm` along the outline of `mask`, where the direction is that of the outline. */
export function readTensorGrid(
  { photo, head }: Scene,
  bust: Bust,
  mask: Plane,
  insetMm: number,
  measureTensor: (center: Point) => StrandTensor,
): TensorGrid {
  const isHair = (xMm: number, yMm: number) => sampleOutlinePlane(bust, mask, xMm, yMm) > 0.5;
  return ROWS_MM.map((yMm) =>
    COLUMNS_MM.map((xMm) => {
      const isInterior =
        isHair(xMm - insetMm, yMm) &&
        isHair(xMm + insetMm, yMm) &&
        isHair(xMm, yMm - insetMm) &&
        isHair(xMm, yMm + insetMm);
      if (!isInterior) return undefined;
      const { x, y } = projectToImage(head, xMm, yMm, OUTLINE_Z_MM);
      const isInPhoto = x > 0 && y > 0 && x < photo.width && y < photo.height;
      return isInPhoto ? measureTensor({ x, y }) : undefined;
    }),
  );
}

export function listTensors(grid: TensorGrid): StrandTensor[] {
  return grid.flatMap((tensors) => tensors.filter((tensor) => tensor !== undefined));
}

/** Returns the mean dot product of the directions that lie `stepCount` rows or columns apart. */
export function correlateDirections(grid: TensorGrid, stepCount: number): number {
  let sum = 0;
  let weightSum = Number.EPSILON;
  grid.forEach((tensors, row) => {
    const weight = ROWS_MM[row] < LOWER_HAIR.maxYMm ? LOWER_HAIR.weight : 1;
    tensors.forEach((tensor, column) => {
      if (!tensor) return;
      for (const other of [tensors.at(column + stepCount), grid.at(row + stepCount)?.[column]]) {
        if (!other) continue;
        sum += weight * (tensor.cosine * other.cosine + tensor.sine * other.sine);
        weightSum += weight;
      }
    });
  });
  return sum / weightSum;
}
