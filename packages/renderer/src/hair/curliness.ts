/**
 * Curliness from the autocorrelation of the strand direction: straight hair keeps its direction over
 * a long distance, curls over a short one and coils over none.
 */
import type { Plane } from "../image/plane";
import { evaluateCurve, type Curve } from "../math/scalar";
import { computeMean } from "../math/statistics";
import { getPatchPositions } from "../scene/patches";
import type { Scene } from "../scene/scene";
import type { Bust } from "./bust";
import { detectCoilyHair } from "./coils";
import { measureStrandTensor } from "./strand-pattern";
import {
  correlateDirections,
  GRID_PATCH,
  GRID_SPACING_MM,
  listTensors,
  readTensorGrid,
} from "./tensor-grid";

const INSET_MM = 4;
/** Shading alone does not correlate neighbours more than this, so coils need no test above it. */
const MAX_SHADING_CORRELATION = 0.13;
/** The distance, in lattice steps, over which a curl turns and straight hair does not. */
const LOCK_STEP_COUNT = 3;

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
/** Over the mean gradient: a bare scalp and underexposed hair have no direction, but are smooth. */
const VISIBILITY_CURVE: Curve = [
  [0.033, 0],
  [0.04, 1],
];

/** Returns 0 if the hair in `mask` is straight, about 0.3 if wavy, 0.6 if curly and 1 if coily. */
export function measureCurliness(scene: Scene, bust: Bust, mask: Plane): number {
  const offsets = getPatchPositions(scene.head, { x: 0, y: 0 }, GRID_PATCH);
  const grid = readTensorGrid(scene, bust, mask, INSET_MM, (center) =>
    measureStrandTensor(scene, center, offsets),
  );
  const gradients = listTensors(grid).map(({ gradient }) => gradient);
  const nearCorrelation = Math.max(Number.EPSILON, correlateDirections(grid, 1));
  if (nearCorrelation < MAX_SHADING_CORRELATION && detectCoilyHair(scene, bust, mask)) return 1;
  const curliness =
    evaluateCurve(CURLINESS_CURVE, correlateDirections(grid, LOCK_STEP_COUNT) / nearCorrelation) *
    evaluateCurve(CURL_WEIGHT_CURVE, gradients.length * GRID_SPACING_MM ** 2);
  return (
    Math.min(curliness, evaluateCurve(MAX_CURLINESS_CURVE, nearCorrelation)) *
    evaluateCurve(VISIBILITY_CURVE, computeMean(gradients))
  );
}
