/** Detects coily hair: texture that exceeds the photo's noise and has no common direction. */
import { generatePlane, type Plane, type Point } from "../image/plane";
import { clamp } from "../math/scalar";
import { computeMean, computeQuantile } from "../math/statistics";
import { projectToImage } from "../scene/head";
import { getPatchPositions, type Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";
import type { Bust } from "./bust";
import { measureShading, measureStrandTensor, type StrandTensor } from "./strand-pattern";
import {
  correlateDirections,
  GRID_PATCH,
  GRID_SPACING_MM,
  listTensors,
  readTensorGrid,
} from "./tensor-grid";

/** Wide, since cropped hair thins toward its outline and a small photo blurs it. */
const HAIR_INSET_MM = 6.5;
/** A shaved scalp has no direction either, but it has less contrast. */
const COILY_HAIR = { minAreaMm2: 600, maxCorrelation: 0.03, minContrast: 0.08 };
/** The gradient, in sRGB units, below which the texture may be noise. `max` allows for pores. */
const VISIBLE_GRADIENT = { perNoise: 1.6, min: 0.02, max: 0.035 };
const CHEEK_CENTER_MM = { x: 42.5, y: -7.5, z: 35 };
const CHEEK_PATCH: Patch = { halfWidthMm: 7.5, halfHeightMm: 7.5, stepMm: 5 };
const NOISE_QUANTILE = 0.25;
const BEARD_SAMPLE_MM = { minY: -97, maxY: -64, maxX: 30, inset: 4 };
/** Stubble has no direction either, but it lacks the deep shadows between coils. */
const COILY_BEARD = { maxCorrelation: 0.09, minContrast: 0.24 };

/** Returns the gradient of the smoothest parts of the cheeks, an upper bound of the noise. */
function measureNoise({ head }: Scene, measureTensor: (center: Point) => StrandTensor): number {
  const { x, y, z } = CHEEK_CENTER_MM;
  const gradients = [-x, x]
    .flatMap((xMm) => getPatchPositions(head, projectToImage(head, xMm, y, z), CHEEK_PATCH))
    .map((center) => measureTensor(center).gradient);
  return computeQuantile(gradients, NOISE_QUANTILE);
}

export function detectCoilyHair(scene: Scene, bust: Bust, hairMask: Plane): boolean {
  const offsets = getPatchPositions(scene.head, { x: 0, y: 0 }, GRID_PATCH);
  // Where coils are faint, the shading of the skull would give them a common direction.
  const measureTensor = (center: Point) =>
    measureStrandTensor(scene, center, offsets, measureShading(scene, center, offsets));
  const grid = readTensorGrid(scene, bust, hairMask, HAIR_INSET_MM, measureTensor);
  const tensors = listTensors(grid);
  const { perNoise, min, max } = VISIBLE_GRADIENT;
  const minGradient = clamp(perNoise * measureNoise(scene, measureTensor), min, max);
  return (
    tensors.length * GRID_SPACING_MM ** 2 > COILY_HAIR.minAreaMm2 &&
    correlateDirections(grid, 1) < COILY_HAIR.maxCorrelation &&
    computeMean(tensors.map(({ contrast }) => contrast)) > COILY_HAIR.minContrast &&
    computeMean(tensors.map(({ gradient }) => gradient)) > minGradient
  );
}

export function detectCoilyBeard(scene: Scene, bust: Bust): boolean {
  const { faceX, faceY } = bust;
  const { minY, maxY, maxX, inset } = BEARD_SAMPLE_MM;
  const chinMask = generatePlane(bust, (index) =>
    Number(faceY[index] > minY && faceY[index] < maxY && Math.abs(faceX[index]) < maxX),
  );
  const offsets = getPatchPositions(scene.head, { x: 0, y: 0 }, GRID_PATCH);
  const grid = readTensorGrid(scene, bust, chinMask, inset, (center) =>
    measureStrandTensor(scene, center, offsets),
  );
  return (
    correlateDirections(grid, 1) < COILY_BEARD.maxCorrelation &&
    computeMean(listTensors(grid).map(({ contrast }) => contrast)) > COILY_BEARD.minContrast
  );
}
