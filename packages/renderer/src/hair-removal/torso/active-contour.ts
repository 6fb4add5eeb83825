/**
 * A region-based active contour, solved by dynamic programming (Amini et al. 1990). It follows a
 * visible boundary, and relaxes smoothly to its template where nothing is visible.
 */
import { Path, Vector2 } from "three";
import { blurPlane } from "../../image/blur";
import { findSmoothPath, type PathConstraints } from "../../image/smooth-path";
import { createRange } from "../../math/scalar";
import type { BodySampler } from "./body-space";

const POINT_SPACING_MM = 4;
const SHIFT_STEP_MM = 1;
const SHIFTS_MM = createRange(-24, 24, SHIFT_STEP_MM);
/** Costs in square millimetres of evidence, per squared millimetre. */
const SHIFT_COST = 0.03;
/** The slope is the difference between the shifts of neighbouring points, in steps. */
const SHIFT_CONSTRAINTS: PathConstraints = {
  maxSlope: 3,
  slopeCost: 4,
  bendCost: 0,
  maxBend: 1,
  isClosed: false,
};
const SMOOTHING_SIGMA_MM = 6;

/** Returns, for each of `SHIFTS_MM`, the evidence that the contour then encloses, less its cost. */
function scoreShifts(point: Vector2, normal: Vector2, sampleEvidence: BodySampler): number[] {
  let evidence = 0;
  return SHIFTS_MM.map((shiftMm) => {
    const offsetMm = shiftMm - SHIFT_STEP_MM / 2;
    evidence += sampleEvidence(point.x + normal.x * offsetMm, point.y + normal.y * offsetMm);
    return evidence * SHIFT_STEP_MM * POINT_SPACING_MM - SHIFT_COST * shiftMm * shiftMm;
  });
}

/**
 * Deforms the open, counter-clockwise `template`. `sampleEvidence` returns 1 for a point that is
 * certainly inside, -1 for one that is certainly outside and 0 for one that is hidden.
 */
export function fitContour(template: Vector2[], sampleEvidence: BodySampler): Vector2[] {
  const path = new Path(template);
  const points = path.getSpacedPoints(Math.ceil(path.getLength() / POINT_SPACING_MM));
  const normals = points.map((_, index) => {
    const previous = points[Math.max(0, index - 1)];
    const next = points[Math.min(points.length - 1, index + 1)];
    return new Vector2(next.y - previous.y, previous.x - next.x).normalize();
  });
  const scores = points.flatMap((point, index) =>
    scoreShifts(point, normals[index], sampleEvidence),
  );
  const steps = findSmoothPath(
    { width: SHIFTS_MM.length, height: points.length, data: Float32Array.from(scores) },
    SHIFT_CONSTRAINTS,
  );
  const data = Float32Array.from(steps, (step) => SHIFTS_MM[step]);
  const shiftsMm = blurPlane(
    { width: data.length, height: 1, data },
    SMOOTHING_SIGMA_MM / POINT_SPACING_MM,
  ).data;
  return points.map((point, index) => point.addScaledVector(normals[index], shiftsMm[index]));
}
