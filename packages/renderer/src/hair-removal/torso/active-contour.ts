/**
 * A region-based active contour, solved by dynamic programming (Amini et al. 1990). It follows a
 * visible boundary, and relaxes smoothly to its template where nothing is visible.
 */
import { Path, Vector2 } from "three";
import { blurPlane } from "../../image/blur";
import { createRange } from "../../math/scalar";
import type { BodySampler } from "./body-space";

const POINT_SPACING_MM = 4;
const SHIFT_STEP_MM = 1;
const SHIFTS_MM = createRange(-24, 24, SHIFT_STEP_MM);
/** The shifts of neighbouring points differ by at most this many steps. */
const MAX_STEP_DIFFERENCE = 4;
/** Costs in square millimetres of evidence, per squared millimetre. */
const SHIFT_COST = 0.03;
const SHIFT_DIFFERENCE_COST = 4;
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

/** The Viterbi algorithm. It accumulates `scores` in place. */
function findBestShiftsMm(scores: number[][]): Float32Array {
  const predecessors = scores.map(() => new Uint8Array(SHIFTS_MM.length));
  for (let index = 1; index < scores.length; index++) {
    for (let step = 0; step < SHIFTS_MM.length; step++) {
      const lastStep = Math.min(SHIFTS_MM.length - 1, step + MAX_STEP_DIFFERENCE);
      let bestScore = -Infinity;
      for (let other = Math.max(0, step - MAX_STEP_DIFFERENCE); other <= lastStep; other++) {
        const differenceMm = (step - other) * SHIFT_STEP_MM;
        const score =
          scores[index - 1][other] - SHIFT_DIFFERENCE_COST * differenceMm * differenceMm;
        if (score <= bestScore) continue;
        bestScore = score;
        predecessors[index][step] = other;
      }
      scores[index][step] += bestScore;
    }
  }
  const totals = scores[scores.length - 1];
  const shiftsMm = new Float32Array(scores.length);
  let step = totals.indexOf(Math.max(...totals));
  for (let index = scores.length - 1; index >= 0; index--) {
    shiftsMm[index] = SHIFTS_MM[step];
    step = predecessors[index][step];
  }
  return shiftsMm;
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
  const data = findBestShiftsMm(
    points.map((point, index) => scoreShifts(point, normals[index], sampleEvidence)),
  );
  const shiftsMm = blurPlane(
    { width: data.length, height: 1, data },
    SMOOTHING_SIGMA_MM / POINT_SPACING_MM,
  ).data;
  return points.map((point, index) => point.addScaledVector(normals[index], shiftsMm[index]));
}
