/**
 * Traces both lenses as closed paths in polar coordinates. A frame is symmetric and creases are
 * not, so one path is first found in the mirrored sum of the evidence, then refined on each side.
 */
import { Vector2 } from "three";
import { generatePlane, samplePlane, type Plane, type Point } from "../image/plane";
import { createRange, smoothstep } from "../math/scalar";
import { findMaxIndex } from "../math/statistics";
import {
  INNER_EYE_CORNER_INDICES,
  LOWER_EYELID_INDICES,
  OUTER_EYE_CORNER_INDICES,
  UPPER_EYELID_INDICES,
} from "../scene/face-mesh";
import { computeBandEvidence, computeLineEvidence } from "./band-evidence";
import {
  getRayPoint,
  locateLandmark,
  sampleStrip,
  STEP_MM,
  type Ray,
  type TracingView,
} from "./front-view";
import { findSmoothPath, readPathValues, type PathConstraints } from "../image/smooth-path";

export interface LensOutline {
  /** The inner edge of the rim in frame space: from the temple side, over the top, to the nose. */
  readonly points: readonly Point[];
  readonly evidence: readonly number[];
}

/** How a kind of rim appears across a ray. */
interface RimModel {
  readonly computeEvidence: (stripLuminance: Plane) => Plane;
  /** Share of the evidence on an eyebrow that is attributed to its hairs. */
  readonly browDiscount: number;
  /** Lines this near to the opening of the eye are lashes or the crease of the lid. */
  readonly eyeMarginMm: Point;
}

export const OPAQUE_RIM: RimModel = {
  computeEvidence: computeBandEvidence,
  browDiscount: 0.2,
  eyeMarginMm: { x: 1, y: 1.5 },
};
/** The edge of a rimless lens or of clear acetate. */
export const CLEAR_RIM: RimModel = {
  computeEvidence: computeLineEvidence,
  browDiscount: 0.25,
  eyeMarginMm: { x: 5, y: 6 },
};

const RAY_COUNT = 48;
const CENTER_MM = { x: 33, y: -4 };
/** Rays are stretched in x, so that a typical lens has a nearly constant radius. */
const ASPECT_RATIO = 1.3;
const MIN_RADIUS_MM = 8;
const MAX_RADIUS_MM = 36;
const PATH: PathConstraints = {
  maxSlope: 5,
  maxBend: 3,
  slopeCost: 0.006,
  bendCost: 0.035,
  isClosed: true,
};

/** No lens reaches nearer to the midline, or farther from it. */
const LENS_X_RANGE_MM = [3, 70] as const;
/** Relative to the ellipse around the eye. */
const EYE_SQUARED_RADII = { inside: 0.6, outside: 1.2 };
const EXCLUSION_PENALTY = 0.3;
const MIRROR_OFFSETS_X_MM = createRange(-5, 5, 0.5);
const MIRROR_OFFSETS_Y_MM = createRange(-1.5, 1.5, 0.5);
const ASYMMETRY_COST_PER_SQUARE_MM = 0.02;
const MAX_ASYMMETRY_MM = 5;

const ANGLES = Array.from({ length: RAY_COUNT }, (_, index) => (2 * Math.PI * index) / RAY_COUNT);

function createRays(sign: number): Ray[] {
  return ANGLES.map((angle) => ({
    origin: { x: sign * CENTER_MM.x, y: CENTER_MM.y },
    direction: { x: sign * ASPECT_RATIO * Math.cos(angle), y: Math.sin(angle) },
  }));
}

const RAYS_BY_SIDE = [createRays(-1), createRays(1)];

/** For each offset of the frame from the face's midline, the shift of each ray in columns. */
const MIRROR_SHIFT_CANDIDATES = MIRROR_OFFSETS_X_MM.flatMap((x) =>
  MIRROR_OFFSETS_Y_MM.map((y) =>
    ANGLES.map((angle) => ((x / ASPECT_RATIO) * Math.cos(angle) + y * Math.sin(angle)) / STEP_MM),
  ),
);
/** The two rims shift in opposite directions, so their lag is twice the shift. */
const MAX_LAG = Math.ceil(2 * Math.max(...MIRROR_SHIFT_CANDIDATES.flat()));

function getPolarPoint(side: number, column: number, row: number): Point {
  return getRayPoint(RAYS_BY_SIDE[side][row], MIN_RADIUS_MM + column * STEP_MM);
}

/** Band evidence, with a penalty on the eye, whose lashes look like a rim. */
function computeRimEvidence(view: TracingView, brows: Plane, side: number, model: RimModel): Plane {
  const strip = {
    rays: RAYS_BY_SIDE[side],
    minOffsetMm: MIN_RADIUS_MM,
    maxOffsetMm: MAX_RADIUS_MM,
  };
  const evidence = model.computeEvidence(sampleStrip(view, view.fineLuminance, strip));
  const browWeights = sampleStrip(view, brows, strip).data;
  const [inner, outer, upper, lower] = [
    INNER_EYE_CORNER_INDICES,
    OUTER_EYE_CORNER_INDICES,
    UPPER_EYELID_INDICES,
    LOWER_EYELID_INDICES,
  ].map((indices) => locateLandmark(view, indices[side]));
  const halfWidth = Math.abs(outer.x - inner.x) / 2 + model.eyeMarginMm.x;
  const halfHeight = (upper.y - lower.y) / 2 + model.eyeMarginMm.y;
  return generatePlane(evidence, (index, column, row) => {
    const { x, y } = getPolarPoint(side, column, row);
    const outwardX = side === 0 ? -x : x;
    if (outwardX < LENS_X_RANGE_MM[0] || outwardX > LENS_X_RANGE_MM[1]) return -EXCLUSION_PENALTY;
    const eyeX = (x - (inner.x + outer.x) / 2) / halfWidth;
    const eyeY = (y - (upper.y + lower.y) / 2) / halfHeight;
    const weight = smoothstep(
      EYE_SQUARED_RADII.inside,
      EYE_SQUARED_RADII.outside,
      eyeX * eyeX + eyeY * eyeY,
    );
    return (
      weight *
        (evidence.data[index] * (1 - model.browDiscount * browWeights[index]) + EXCLUSION_PENALTY) -
      EXCLUSION_PENALTY
    );
  });
}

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
function findMirrorShifts(left: Plane, right: Plane): number[] {
  const { width, data } = generatePlane(
    { width: 2 * MAX_LAG + 1, height: RAY_COUNT },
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

/** Returns the left and the right outline. A bare face gives outlines with low evidence. */
export function traceLensOutlines(view: TracingView, brows: Plane, model: RimModel): LensOutline[] {
  const [left, right] = [0, 1].map((side) => computeRimEvidence(view, brows, side, model));
  const shifts = findMirrorShifts(left, right);
  const jointEvidence = generatePlane(left, (_, column, row) => {
    const leftValue = samplePlane(left, column + 0.5 - shifts[row], row + 0.5);
    return (leftValue + samplePlane(right, column + 0.5 + shifts[row], row + 0.5)) / 2;
  });
  const jointColumns = findSmoothPath(jointEvidence, PATH);

  return [left, right].map((evidence, side) => {
    const scores = generatePlane(evidence, (index, column, row) => {
      const expectedColumn = jointColumns[row] + (side === 0 ? -shifts[row] : shifts[row]);
      const deviationMm = (column - expectedColumn) * STEP_MM;
      if (Math.abs(deviationMm) > MAX_ASYMMETRY_MM) return -Infinity;
      return evidence.data[index] - ASYMMETRY_COST_PER_SQUARE_MM * deviationMm * deviationMm;
    });
    const columns = findSmoothPath(scores, PATH);
    return {
      points: columns.map((column, row) => getPolarPoint(side, column, row)),
      evidence: readPathValues(evidence, columns),
    };
  });
}

/** Returns the outward normal at each point of the outline. */
export function createOutwardRays({ points }: LensOutline, side: number): Ray[] {
  const getPoint = (index: number): Point => points[(index + points.length) % points.length];
  return points.map((origin, index) => {
    const tangent = new Vector2().subVectors(getPoint(index + 1), getPoint(index - 1));
    tangent.setLength(side === 0 ? -1 : 1);
    return { origin, direction: { x: tangent.y, y: -tangent.x } };
  });
}

/** The parts of an outline above the eye and on the cheek, as fractions of the full turn. */
const UPPER_ARC = { start: 0.17, end: 0.36 };
const LOWER_ARC = { start: 0.55, end: 0.92 };

/** Selects from `values`, which are evenly spaced around an outline, those on the cheek. */
export function selectLowerArc<Value>(values: readonly Value[]): Value[] {
  return values.slice(LOWER_ARC.start * values.length, LOWER_ARC.end * values.length);
}
/** Like `selectLowerArc`, for the values above the eye. */
export function selectUpperArc<Value>(values: readonly Value[]): Value[] {
  return values.slice(UPPER_ARC.start * values.length, UPPER_ARC.end * values.length);
}

/** Traces only the cheek arc of each rim, and returns the evidence along both. */
export function traceLowerArcs(view: TracingView): number[] {
  return RAYS_BY_SIDE.flatMap((rays) => {
    const strip = {
      rays: selectLowerArc(rays),
      minOffsetMm: MIN_RADIUS_MM,
      maxOffsetMm: MAX_RADIUS_MM,
    };
    const evidence = computeBandEvidence(sampleStrip(view, view.fineLuminance, strip));
    return readPathValues(evidence, findSmoothPath(evidence, { ...PATH, isClosed: false }));
  });
}
