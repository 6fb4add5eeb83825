/**
 * Curliness from the autocorrelation of the strand direction: straight hair keeps its direction over
 * a long distance, curls over a short one and coils over none.
 */
import { generatePlane, type Plane } from "../image/plane";
import { createRange, evaluateCurve, lerp, type Curve } from "../math/scalar";
import { computeMean } from "../math/statistics";
import { projectToImage } from "../scene/head";
import { getPatchPositions, type Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";
import { OUTLINE_Z_MM, sampleOutlinePlane, type Bust } from "./bust";
import { measureStrandTensor, type StrandTensor } from "./strand-pattern";

/** By row and column of a head-space lattice; undefined where there is no hair. */
type TensorGrid = readonly (readonly (StrandTensor | undefined)[])[];

const SPACING_MM = 4.5;
const COLUMNS_MM = createRange(-135, 135, SPACING_MM);
const ROWS_MM = createRange(-198, 175, SPACING_MM);
const PATCH: Patch = { halfWidthMm: 1.8, halfHeightMm: 1.8, stepMm: 0.89 };
/** Nearer to the hair's outline, the direction is that of the outline. */
const MIN_INSET_MM = 4;
/** The distance, in lattice steps, over which a curl turns and straight hair does not. */
const LOCK_STEP_COUNT = 3;
/** Weight pulls the hair on top straight, so the lengths below `maxYMm` count for more. */
const LOWER_HAIR = { maxYMm: 40, weight: 5 };

/** Over the correlation across a lock, as a fraction of that between neighbours. */
const CURLINESS_CURVE: Curve = [
  [0.25, 0.7],
  [0.43, 0.52],
  [0.5, 0.35],
  [0.66, 0.2],
  [0.78, 0],
];
/** Over the hair's area in mm²: short hair turns with the skull and the comb, and shows no curl. */
const CURL_WEIGHT_CURVE: Curve = [
  [5000, 0],
  [9500, 1],
];
/** Over the correlation between neighbours, which is low within a true curl. */
const MAX_CURLINESS_CURVE: Curve = [
  [0.12, 0.7],
  [0.17, 0.28],
];
/** Over the correlation between neighbours. */
const COIL_WEIGHT_CURVE: Curve = [
  [0.028, 1],
  [0.04, 0],
];
/** Over the mean gradient: a bare scalp and underexposed hair have no direction, but are smooth. */
const VISIBILITY_CURVE: Curve = [
  [0.033, 0],
  [0.04, 1],
];
const BEARD_SAMPLE_MM = { minY: -97, maxY: -64, maxX: 30 };
/** Stubble has no direction either, but it lacks the deep shadows between coils. */
const COILY_BEARD = { maxCorrelation: 0.09, minContrast: 0.24 };

function readTensorGrid(scene: Scene, bust: Bust, mask: Plane): TensorGrid {
  const { photo, head } = scene;
  const offsets = getPatchPositions(head, { x: 0, y: 0 }, PATCH);
  const isHair = (xMm: number, yMm: number) => sampleOutlinePlane(bust, mask, xMm, yMm) > 0.5;
  return ROWS_MM.map((yMm) =>
    COLUMNS_MM.map((xMm) => {
      const isInterior =
        isHair(xMm - MIN_INSET_MM, yMm) &&
        isHair(xMm + MIN_INSET_MM, yMm) &&
        isHair(xMm, yMm - MIN_INSET_MM) &&
        isHair(xMm, yMm + MIN_INSET_MM);
      if (!isInterior) return undefined;
      const { x, y } = projectToImage(head, xMm, yMm, OUTLINE_Z_MM);
      const isInPhoto = x > 0 && y > 0 && x < photo.width && y < photo.height;
      return isInPhoto ? measureStrandTensor(scene, { x, y }, offsets) : undefined;
    }),
  );
}

function listTensors(grid: TensorGrid): StrandTensor[] {
  return grid.flatMap((tensors) => tensors.filter((tensor) => tensor !== undefined));
}

/** Returns the mean dot product of the directions that lie `stepCount` rows or columns apart. */
function correlateDirections(grid: TensorGrid, stepCount: number): number {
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

/** Returns 0 if the hair in `mask` is straight, about 0.3 if wavy, 0.6 if curly and 1 if coily. */
export function measureCurliness(scene: Scene, bust: Bust, mask: Plane): number {
  const grid = readTensorGrid(scene, bust, mask);
  const gradients = listTensors(grid).map(({ gradient }) => gradient);
  const nearCorrelation = Math.max(Number.EPSILON, correlateDirections(grid, 1));
  const curliness =
    evaluateCurve(CURLINESS_CURVE, correlateDirections(grid, LOCK_STEP_COUNT) / nearCorrelation) *
    evaluateCurve(CURL_WEIGHT_CURVE, gradients.length * SPACING_MM ** 2);
  return (
    lerp(
      Math.min(curliness, evaluateCurve(MAX_CURLINESS_CURVE, nearCorrelation)),
      1,
      evaluateCurve(COIL_WEIGHT_CURVE, nearCorrelation),
    ) * evaluateCurve(VISIBILITY_CURVE, computeMean(gradients))
  );
}

export function detectCoilyBeard(scene: Scene, bust: Bust): boolean {
  const { faceX, faceY } = bust;
  const { minY, maxY, maxX } = BEARD_SAMPLE_MM;
  const chinMask = generatePlane(bust, (index) =>
    Number(faceY[index] > minY && faceY[index] < maxY && Math.abs(faceX[index]) < maxX),
  );
  const grid = readTensorGrid(scene, bust, chinMask);
  return (
    correlateDirections(grid, 1) < COILY_BEARD.maxCorrelation &&
    computeMean(listTensors(grid).map(({ contrast }) => contrast)) > COILY_BEARD.minContrast
  );
}
