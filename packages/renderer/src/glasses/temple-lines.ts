/** Traces a temple outward from its hinge for as long as it stands out from the hair. */
import { generatePlane, type Plane } from "../image/plane";
import { findSmoothPath, readPathValues, type PathConstraints } from "../image/smooth-path";
import { createRange, lerp } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import { TEMPLE_INDICES } from "../scene/face-mesh";
import { computeBandEvidence } from "./band-evidence";
import type { Glasses } from "./detect-glasses";
import { locateLandmark } from "./front-view";
import {
  createVerticalRays,
  moveRaysToPath,
  sampleStrip,
  STEP_MM,
  type Ray,
  type Strip,
} from "./strips";

interface TempleLine {
  readonly columns: readonly number[];
  /** The prefix of the path that has the largest sum of evidence, and that sum. */
  readonly rayCount: number;
  readonly support: number;
}

const RAY_SPACING_MM = 2;
const TEMPLE_PATH: PathConstraints = {
  maxSlope: 4,
  maxBend: 2,
  slopeCost: 0.004,
  bendCost: 0.06,
  isClosed: false,
};
const TEMPLE_Y_MM = { minOffsetMm: -6, maxOffsetMm: 34 };
const MIN_TEMPLE_LENGTH_MM = 6;
const TEMPLE_TAIL_MM = 6;
/** A temple stays visible beyond the face mesh, up to the ear. */
const TEMPLE_OVERHANG_MM = 16;
const MIN_TEMPLE_EVIDENCE = 0.2;
const CLUTTER_QUANTILE = 0.7;
const HINGE_ABOVE_BRIDGE_MM = 5;
const HINGE_TOLERANCE_MM = 10;
const MAX_TEMPLE_SLOPE = 0.8;
const MAX_METAL_HEIGHT_MM = 4;
const MIN_LINE_SEPARATION_MM = 4;
/** A second line is erased too if it could be the temple, and the first its shadow. */
const MIN_SECOND_SUPPORT = { absolute: 0.8, relative: 0.5 };

/** Hair gives evidence all along a ray; only what stands out from it remains positive. */
function subtractClutter(evidence: Plane): Plane {
  const { width, height, data } = evidence;
  const thresholds = Array.from({ length: height }, (_, row) => {
    const clutter = computeQuantile(
      data.subarray(row * width, (row + 1) * width),
      CLUTTER_QUANTILE,
    );
    return lerp(clutter, 1, MIN_TEMPLE_EVIDENCE);
  });
  return generatePlane(evidence, (index, _, row) => data[index] - thresholds[row]);
}

function createTempleStrip({ view, lenses }: Glasses, side: number, mountLengthMm: number): Strip {
  const lensX = Math.max(...lenses[side].points.map((point) => Math.abs(point.x)));
  const faceX = Math.abs(locateLandmark(view, TEMPLE_INDICES[side]).x);
  const endX = Math.max(lensX, faceX) + TEMPLE_OVERHANG_MM;
  const distances = createRange(lensX - mountLengthMm, endX, RAY_SPACING_MM);
  return { rays: createVerticalRays(distances.map((x) => (side === 0 ? -x : x))), ...TEMPLE_Y_MM };
}

function findLine(
  evidence: Plane,
  isAllowed: (column: number, row: number) => boolean,
): TempleLine {
  // Weak evidence scores nothing, so hair beyond the end of the temple does not steer the path.
  const scores = generatePlane(evidence, (index, column, row) =>
    isAllowed(column, row) ? Math.max(0, evidence.data[index]) : -1,
  );
  const columns = findSmoothPath(scores, TEMPLE_PATH);
  const sums = [0];
  for (const value of readPathValues(evidence, columns)) sums.push(sums[sums.length - 1] + value);
  const support = Math.max(...sums);
  return { columns, rayCount: sums.indexOf(support), support };
}

/** Returns one or two lines, as upward rays from their lower edges. */
export function traceTempleLines(glasses: Glasses, side: number, mountLengthMm: number): Ray[][] {
  const { view, bars } = glasses;
  const strip = createTempleStrip(glasses, side, mountLengthMm);
  const luminance = sampleStrip(view, view.fineLuminance, strip);
  const evidence = subtractClutter(computeBandEvidence(luminance, MAX_METAL_HEIGHT_MM));
  const hingeY = Math.min(...bars.map((bar) => bar.yMm)) + HINGE_ABOVE_BRIDGE_MM;

  function isReachable(column: number, row: number): boolean {
    const deviationMm = Math.abs(strip.minOffsetMm + column * STEP_MM - hingeY);
    return deviationMm <= HINGE_TOLERANCE_MM + MAX_TEMPLE_SLOPE * row * RAY_SPACING_MM;
  }

  const first = findLine(evidence, isReachable);
  const second = findLine(
    evidence,
    (column, row) =>
      isReachable(column, row) &&
      Math.abs(column - first.columns[row]) * STEP_MM > MIN_LINE_SEPARATION_MM,
  );
  const minSupport = Math.max(
    MIN_SECOND_SUPPORT.absolute,
    MIN_SECOND_SUPPORT.relative * first.support,
  );
  const lines = second.support < minSupport ? [first] : [first, second];
  return lines.map(({ columns, rayCount }) => {
    const lengthMm = Math.max(MIN_TEMPLE_LENGTH_MM, rayCount * RAY_SPACING_MM) + TEMPLE_TAIL_MM;
    return moveRaysToPath(strip, columns).slice(0, lengthMm / RAY_SPACING_MM);
  });
}
