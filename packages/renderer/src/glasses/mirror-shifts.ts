/** Finds a frame's offset from the face's midline by cross-correlating the evidence of its rims. */
import { generatePlane, type Plane } from "../image/plane";
import { createRange } from "../math/scalar";
import { findMaxIndex } from "../math/statistics";
import { LENS_ASPECT_RATIO, RAY_ANGLES_RAD } from "./polar-strips";
import { STEP_MM } from "./strips";

const MIRROR_OFFSETS_X_MM = createRange(-5, 5, 0.5);
const MIRROR_OFFSETS_Y_MM = createRange(-1.5, 1.5, 0.5);

/** For each offset of the frame from the face's midline, the shift of each ray in columns. */
const MIRROR_SHIFT_CANDIDATES = MIRROR_OFFSETS_X_MM.flatMap((x) =>
  MIRROR_OFFSETS_Y_MM.map((y) =>
    RAY_ANGLES_RAD.map(
      (angle) => ((x / LENS_ASPECT_RATIO) * Math.cos(angle) + y * Math.sin(angle)) / STEP_MM,
    ),
  ),
);
/** The two rims shift in opposite directions, so their lag is twice the shift. */
const MAX_LAG = Math.ceil(2 * Math.max(...MIRROR_SHIFT_CANDIDATES.flat()));

/** Correlates `row` of `left` with the same row of `right`, read `lag` columns farther out. */
function correlateRow(left: Plane, right: Plane, row: number, lag: number): number {
  const { width } = left;
  const endIndex = row * width + Math.min(width, width - lag);
  let sum = 0;
  for (let index = row * width + Math.max(0, -lag); index < endIndex; index++) {
    const product = left.data[index] * right.data[index + lag];
    if (left.data[index] > 0 && product > 0) sum += product * product;
  }
  return sum;
}

/** Returns, per ray, the columns by which the right rim lies outside the mean of the two rims. */
export function findMirrorShifts(left: Plane, right: Plane): number[] {
  const { width, data } = generatePlane(
    { width: 2 * MAX_LAG + 1, height: left.height },
    (_, column, row) => correlateRow(left, right, row, column - MAX_LAG),
  );
  const correlations = MIRROR_SHIFT_CANDIDATES.map((shifts) =>
    shifts.reduce(
      (sum, shift, row) => sum + data[row * width + MAX_LAG + Math.round(2 * shift)],
      0,
    ),
  );
  return MIRROR_SHIFT_CANDIDATES[findMaxIndex(correlations)];
}
