/** Length and direction of facial hair at each follicle. */
import type { Vector3 } from "three";
import { sampleNoise2D } from "../math/noise";
import { evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
import type { BeardStyle } from "./beard-styles";
import type { Follicle } from "./follicles";

/** Each range is in chart millimetres, from the edge of weight 0 to the edge of weight 1. */
const MOUSTACHE_U_RANGE = [38, 27] as const;
const MOUSTACHE_V_RANGE = [-50, -43] as const;
const CHIN_V_RANGE = [-55, -85] as const;
/** Sideburns taper toward the ear. */
const MAX_LENGTH_BY_V_MM: Curve = [
  [-70, 40],
  [-35, 15],
  [-10, 8],
  [15, 6],
];
const LENGTH_SCALE_BY_JAW_DISTANCE: Curve = [
  [0, 1],
  [15, 0.55],
];
const LIP_OVERHANG_MM = 3.2;

/** The lower face is a cylinder around this vertical axis, rounded below this point. */
const JAW_CENTER_MM = { y: -50, z: -25 };
const CHIN_ROUNDNESS = 1.6;
/** The cheeks narrow below the ears: inward slope by head-space height. */
const CHEEK_SLOPE_BY_Y_MM: Curve = [
  [-75, 0],
  [-48, 0.36],
  [-25, 0.28],
  [10, 0.05],
];
/** Hair converges on the chin: sideways slope per millimetre from the midline. */
const CONVERGENCE_PER_MM = 0.005;
/** The moustache parts at the philtrum. */
const MOUSTACHE_SLOPE_BY_U: Curve = [
  [-25, -0.6],
  [-7, -0.35],
  [7, 0.35],
  [25, 0.6],
];
const SWIRL_FREQUENCY_PER_MM = 0.06;
const SWIRL_SLOPE = 0.25;

/** Returns 1 on the upper lip and 0 on the cheeks and chin. */
export function getMoustacheWeight({ u, v }: Pick<Follicle, "u" | "v">): number {
  return (
    smoothstep(MOUSTACHE_U_RANGE[0], MOUSTACHE_U_RANGE[1], Math.abs(u)) *
    smoothstep(MOUSTACHE_V_RANGE[0], MOUSTACHE_V_RANGE[1], v)
  );
}

export function getGrowthLengthMm(follicle: Follicle, { lengthMm }: BeardStyle): number {
  const { v, lipDistanceMm } = follicle;
  const chinWeight = smoothstep(CHIN_V_RANGE[0], CHIN_V_RANGE[1], v);
  const beardMm = Math.min(
    lerp(lengthMm.cheeks, lengthMm.chin, chinWeight),
    evaluateCurve(MAX_LENGTH_BY_V_MM, v),
  );
  const moustacheMm = Math.min(lengthMm.moustache, lipDistanceMm + LIP_OVERHANG_MM);
  return lerp(
    beardMm * evaluateCurve(LENGTH_SCALE_BY_JAW_DISTANCE, follicle.jawDistanceMm),
    moustacheMm,
    getMoustacheWeight(follicle),
  );
}

/** Writes the smoothed unit normal of the skin to `target`. */
export function getSkinNormal({ root }: Follicle, target: Vector3): Vector3 {
  return target
    .set(
      root.x,
      Math.min(0, root.y - JAW_CENTER_MM.y) * CHIN_ROUNDNESS -
        Math.abs(root.x) * evaluateCurve(CHEEK_SLOPE_BY_Y_MM, root.y),
      Math.max(0, root.z - JAW_CENTER_MM.z),
    )
    .normalize();
}

/** Writes the unit direction in which hair lies along the skin to `target`. */
export function getGrowthDirection(follicle: Follicle, normal: Vector3, target: Vector3): Vector3 {
  const { u, v, root } = follicle;
  const slope = lerp(
    -CONVERGENCE_PER_MM * root.x,
    evaluateCurve(MOUSTACHE_SLOPE_BY_U, u),
    getMoustacheWeight(follicle),
  );
  const swirl = SWIRL_SLOPE * sampleNoise2D(v * SWIRL_FREQUENCY_PER_MM, u * SWIRL_FREQUENCY_PER_MM);
  target.set(slope + swirl, -1, 0);
  return target.addScaledVector(normal, -target.dot(normal)).normalize();
}
