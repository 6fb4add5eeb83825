/**
 * Traces both lenses as closed paths in polar coordinates. A frame is symmetric and creases are
 * not, so one path is first found in the mirrored sum of the evidence, then refined on each side.
 */
import { generatePlane, samplePlane, type Plane } from "../image/plane";
import { findSmoothPath, readPathValues, type PathConstraints } from "../image/smooth-path";
import { computeBandEvidence } from "./band-evidence";
import type { TracingView } from "./front-view";
import { selectLowerArc, type LensOutline } from "./lens-outline";
import { findMirrorShifts } from "./mirror-shifts";
import { getPolarPoint, POLAR_STRIPS } from "./polar-strips";
import { computeRimEvidence, type RimModel } from "./rim-evidence";
import { sampleStrip, STEP_MM } from "./strips";

const PATH: PathConstraints = {
  maxSlope: 5,
  maxBend: 3,
  slopeCost: 0.006,
  bendCost: 0.035,
  isClosed: true,
};
const ASYMMETRY_COST_PER_SQUARE_MM = 0.02;
const MAX_ASYMMETRY_MM = 5;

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

/** Traces only the cheek arc of each rim, and returns the evidence along both. */
export function traceLowerArcs(view: TracingView): number[] {
  return POLAR_STRIPS.flatMap((polarStrip) => {
    const strip = { ...polarStrip, rays: selectLowerArc(polarStrip.rays) };
    const evidence = computeBandEvidence(sampleStrip(view, view.fineLuminance, strip));
    return readPathValues(evidence, findSmoothPath(evidence, { ...PATH, isClosed: false }));
  });
}
