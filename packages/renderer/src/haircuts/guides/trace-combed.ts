/** Short hair: a Bézier arch over the scalp, along a comb field of normalized radial basis functions. */
import { MathUtils, Vector3 } from "three";
import { clamp, evaluateCurve } from "../../math/scalar";
import { getSkullDirection, getSkullPoint } from "../../scene/skull";
import { fitHeightMm } from "./crown-fit";
import type { Deviation, GrowthContext } from "./guide";
import type { CombedShape } from "../haircut-style";

/** A comb point's weight falls to 1/e at about 20 degrees from it. */
const KERNEL_CONCENTRATION = 16;
/** The halves of a mirrored comb blend within this |x| of a root, so that they leave no gap. */
const MIDLINE_BLEND_X = 0.15;
const SCALP_RADIUS_MM = 90;
/** Position of the arch's third control point, as a share of the reach. */
const TIP_CONTROL_TRAVEL = 0.6;
/** Share of a lock's turn that already applies at its root. */
const ROOT_TURN_SHARE = 0.4;
/** A lock's length deviation moves its cut by this much per unit of `reachSigma`. */
const CUT_DEVIATION_MM = 22;

class Comb {
  reachMm = 0;
  archHeightMm = 0;
  tipHeightMm = 0;
  rootLean = 0;
  turnRad = 0;
  readonly rootDirection = new Vector3();
  readonly tipDirection = new Vector3();
}

const position = new Vector3();
const heading = new Vector3();
const point = new Vector3();

/** Evaluates the cubic Bézier curve whose first control value is 0. */
function evaluateBezier(second: number, third: number, last: number, fraction: number): number {
  const remainder = 1 - fraction;
  return (
    fraction *
    (3 * remainder * (remainder * second + fraction * third) + fraction * fraction * last)
  );
}

function interpolateComb(shape: CombedShape, centers: readonly Vector3[], root: Vector3): Comb {
  const mirror = shape.isMirrored ? clamp(root.x / MIDLINE_BLEND_X, -1, 1) : 1;
  position.set(shape.isMirrored ? Math.abs(root.x) : root.x, root.y, root.z);
  const weights = centers.map((center) => Math.exp(KERNEL_CONCENTRATION * center.dot(position)));
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  const comb = new Comb();
  shape.points.forEach((combPoint, index) => {
    const weight = weights[index] / totalWeight;
    comb.reachMm += weight * combPoint.reachMm;
    comb.archHeightMm += weight * combPoint.archHeightMm;
    comb.tipHeightMm += weight * combPoint.tipHeightMm;
    comb.rootLean += weight * combPoint.rootLean;
    comb.rootDirection.addScaledVector(heading.fromArray(combPoint.rootDirection), weight);
    comb.tipDirection.addScaledVector(heading.fromArray(combPoint.tipDirection), weight);
  });
  comb.rootDirection.x *= mirror;
  comb.tipDirection.x *= mirror;
  return comb;
}

/** Fills `points` with the first `extent` (0 to 1) of the arch. */
function traceArch(points: Float32Array, root: Vector3, comb: Comb, extent: number): void {
  const segmentCount = points.length / 3 - 1;
  const { archHeightMm, tipHeightMm } = comb;
  let previousTravel = 0;
  getSkullPoint(position.copy(root), 0, point).toArray(points);
  for (let index = 1; index <= segmentCount; index++) {
    const fraction = (extent * index) / segmentCount;
    const travel = evaluateBezier(comb.rootLean / 3, TIP_CONTROL_TRAVEL, 1, fraction);
    heading.lerpVectors(comb.rootDirection, comb.tipDirection, fraction).projectOnPlane(position);
    const turnRad = comb.turnRad * (ROOT_TURN_SHARE + fraction);
    heading.addScaledVector(point.crossVectors(position, heading), turnRad).normalize();
    position.addScaledVector(heading, ((travel - previousTravel) * comb.reachMm) / SCALP_RADIUS_MM);
    const heightMm = evaluateBezier(archHeightMm, archHeightMm, tipHeightMm, fraction);
    getSkullPoint(position.normalize(), heightMm, point).toArray(points, index * 3);
    previousTravel = travel;
  }
}

/** Returns the share of `points` that lies above the cut line, which is lowered by `offsetMm`. */
function findCutExtent(points: Float32Array, { cutYMm }: CombedShape, offsetMm: number): number {
  if (!cutYMm) return 1;
  const getClearance = (index: number) =>
    points[index * 3 + 1] + offsetMm - evaluateCurve(cutYMm, Math.abs(points[index * 3]));
  const segmentCount = points.length / 3 - 1;
  for (let index = 1; index < segmentCount; index++) {
    const above = Math.max(0, getClearance(index));
    const below = getClearance(index + 1);
    if (below < 0) return (index + above / (above - below)) / segmentCount;
  }
  return 1;
}

export function createCombTracer(
  shape: CombedShape,
  { browOffsetMm, skullExcessMm }: GrowthContext,
) {
  const centers = shape.points.map(({ azimuthDeg, elevationDeg }) =>
    getSkullDirection(azimuthDeg * MathUtils.DEG2RAD, elevationDeg * MathUtils.DEG2RAD),
  );
  return (points: Float32Array, root: Vector3, deviation: Deviation): void => {
    const comb = interpolateComb(shape, centers, root);
    const heightScale = Math.exp(shape.heightSigma * deviation.height);
    comb.reachMm *= Math.exp(shape.reachSigma * deviation.length);
    comb.archHeightMm =
      fitHeightMm(comb.archHeightMm, root, skullExcessMm) * Math.sqrt(heightScale);
    comb.tipHeightMm = fitHeightMm(comb.tipHeightMm, root, skullExcessMm) * heightScale;
    comb.turnRad = shape.turnSigmaDeg * MathUtils.DEG2RAD * deviation.turn;
    traceArch(points, root, comb, 1);
    const extent = findCutExtent(
      points,
      shape,
      CUT_DEVIATION_MM * shape.reachSigma * deviation.length - browOffsetMm,
    );
    if (extent < 1) traceArch(points, root, comb, extent);
  };
}
