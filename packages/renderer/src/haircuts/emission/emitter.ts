import type { Vector3 } from "three";
import type { Random } from "../../math/random";
import { clamp, evaluateCurve, lerp, type Curve } from "../../math/scalar";
import { SKULL_CENTER_MM } from "../../scene/skull";
import type { StrandBuffer } from "../../strands/strand-buffer";
import type { Guide } from "../guides/guide";
import type { Hairline } from "../scalp/hairline";
import type { HairMass } from "./hair-mass";
import type { VisibilityGrid } from "./visibility-grid";

/** What every kind of strand needs to be added to a haircut. */
export interface Emitter {
  readonly strands: StrandBuffer;
  readonly visibility: VisibilityGrid;
  readonly mass: HairMass;
  /** Head-space unit vector. */
  readonly cameraDirection: Vector3;
  readonly hairline: Hairline;
  readonly partingXMm: number | undefined;
  readonly fade: Curve;
  readonly greyFraction: number;
  /** Whether the lighter hairs are grey instead of bleached. */
  readonly isGreying: boolean;
  /** Exponent on every variation of the reflectance. */
  readonly toneContrast: number;
  readonly random: Random;
}

/** Grey hair gathers at the temples and in the lighter locks. */
const TEMPLE_GREY_GAIN = 1.2;
const LOCK_GREY_GAIN = 2.5;
/** A line stands for several hairs, so it is neither wholly grey nor wholly pigmented. */
const GREY_CONTRAST = 0.6;
/** By the distance from the root in millimetres: older hair has been in the sun for longer. */
const BLEACH_CURVE: Curve = [
  [5, 0.05],
  [60, 0.36],
  [300, 0.5],
];
const LOCK_BLEACH_GAIN = 1.5;

/** Returns the share of the hairs of `guide` that are grey or bleached at `distanceMm` from the root. */
export function getLightHairShare(
  { greyFraction, isGreying }: Emitter,
  { root, logTone }: Guide,
  distanceMm: number,
): number {
  if (!isGreying) {
    return clamp(evaluateCurve(BLEACH_CURVE, distanceMm) * (1 + LOCK_BLEACH_GAIN * logTone));
  }
  const bias = TEMPLE_GREY_GAIN * (Math.abs(root.x) - 0.5) + LOCK_GREY_GAIN * logTone;
  return clamp(greyFraction + bias * greyFraction * (1 - greyFraction));
}

/** Like `getLightHairShare`, for one line. */
export function sampleLightHairShare(emitter: Emitter, guide: Guide, distanceMm = 0): number {
  const probability = getLightHairShare(emitter, guide, distanceMm);
  const contrast = emitter.isGreying ? GREY_CONTRAST : 0;
  return lerp(probability, Number(emitter.random() < probability), contrast);
}

/** Sets each component of `target` to a uniform value between `-limit` and `limit`. */
export function setRandomOffset(target: Vector3, limit: number, random: Random): Vector3 {
  return target.set(random() - 0.5, random() - 0.5, random() - 0.5).multiplyScalar(2 * limit);
}

/** Sets `target` to the unit normal of the hair's volume at `point`: a dome on a column. */
export function setOutwardDirection(target: Vector3, point: Vector3): Vector3 {
  target.subVectors(point, SKULL_CENTER_MM);
  return target.setY(Math.max(0, target.y)).normalize();
}
