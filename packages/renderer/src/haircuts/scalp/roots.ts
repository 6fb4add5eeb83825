/** Where hair grows. A root is a unit direction from the skull's centre. */
import { Vector3, type Vector3Like } from "three";
import { sampleNoise2D } from "../../math/noise";
import type { Random } from "../../math/random";
import { clamp, lerp, smoothstep } from "../../math/scalar";
import { getSkullPoint, SKULL_CENTER_MM } from "../../scene/skull";
import type { HalfSpace } from "../haircut-style";
import { getHairlineDistanceMm, type Hairline } from "./hairline";

/** Distances from the hairline between which the hair thickens. */
const FIRST_HAIR_MM = -8;
const FULL_HAIR_MM = 11;
/** Multiplier of those distances at the sides of the head. */
const TEMPLE_SOFTNESS = 1.7;
/** Hair begins in tufts, which move the hairline by up to this distance. */
const TUFT_DEPTH_MM = 2;
const TUFT_FREQUENCY = 14;
/** Neighbouring sections overlap by this much. */
const BORDER_JITTER_MM = 3;
const BORDER_WAVE_MM = 1.3;
const BORDER_WAVE_FREQUENCY = 4;
/** Toward the crown, the two sides of a parting interleave over this width. */
const CROWN_OVERLAP_MM = 22;
const PARTING_HALF_WIDTH_MM = 10;
/** The z of the roots between which a parting closes. */
const OPEN_PARTING_Z = 0.45;
const CLOSED_PARTING_Z = -0.2;
const MAX_ATTEMPTS_PER_ROOT = 200;
/** Increments of the R2 sequence (Roberts 2018). */
const R2_STEPS = [0.7548776662466927, 0.5698402909980532];

const offset = new Vector3();
const normal = new Vector3();

/** Returns the follicle density, from 0 on the face to 1 behind the hairline. */
export function getFollicleDensity(hairline: Hairline, root: Vector3Like): number {
  const softness = hairline.softness * lerp(1, TEMPLE_SOFTNESS, root.x * root.x);
  const distanceMm = getHairlineDistanceMm(hairline, root) / softness;
  if (distanceMm > FULL_HAIR_MM + TUFT_DEPTH_MM) return 1;
  if (distanceMm < FIRST_HAIR_MM - TUFT_DEPTH_MM) return 0;
  const tuftMm = TUFT_DEPTH_MM * sampleNoise2D(root.x * TUFT_FREQUENCY, root.y * TUFT_FREQUENCY);
  return smoothstep(FIRST_HAIR_MM, FULL_HAIR_MM, distanceMm + tuftMm);
}

/** Returns the sideways displacement that keeps partings and section borders from being straight. */
function getBorderOffsetMm({ y, z }: Vector3Like): number {
  return BORDER_WAVE_MM * sampleNoise2D(y * BORDER_WAVE_FREQUENCY, z * BORDER_WAVE_FREQUENCY);
}

/** Returns 0 at the forehead, where a parting is open, and 1 at the crown, where hair closes it. */
function getPartingClosure(root: Vector3Like): number {
  return smoothstep(OPEN_PARTING_Z, CLOSED_PARTING_Z, root.z);
}

/** Returns the share of the scalp at `root` that hair hides, which is 0 on an open parting. */
export function getPartingCover(root: Vector3Like, partingXMm: number | undefined): number {
  if (partingXMm === undefined) return 1;
  const xMm = getSkullPoint(root, 0, offset).x + getBorderOffsetMm(root);
  return clamp(
    Math.sqrt(Math.abs(xMm - partingXMm) / PARTING_HALF_WIDTH_MM) + getPartingClosure(root),
  );
}

export function isWithinBounds(
  bounds: readonly HalfSpace[],
  root: Vector3Like,
  random: Random,
): boolean {
  getSkullPoint(root, 0, offset).sub(SKULL_CENTER_MM);
  offset.x +=
    getBorderOffsetMm(root) + (random() - 0.5) * CROWN_OVERLAP_MM * getPartingClosure(root);
  const jitterMm = (random() - 0.5) * BORDER_JITTER_MM;
  for (const bound of bounds) {
    const distanceMm = normal.fromArray(bound.normal).normalize().dot(offset);
    if (distanceMm <= bound.offsetMm + jitterMm) return false;
  }
  return true;
}

/**
 * Rejection sampling: returns up to `count` roots, distributed in proportion to `getWeight` (0 to 1).
 * Even `spacing` draws the candidates from a low-discrepancy sequence, which leaves no bald spots.
 */
export function sampleRoots(
  count: number,
  spacing: "even" | "random",
  getWeight: (root: Vector3) => number,
  random: Random,
): Vector3[] {
  const roots: Vector3[] = [];
  const root = new Vector3();
  for (let index = 0; roots.length < count && index < count * MAX_ATTEMPTS_PER_ROOT; index++) {
    if (spacing === "even") {
      const polarRad = Math.acos(2 * ((index * R2_STEPS[0]) % 1) - 1);
      root.setFromSphericalCoords(1, polarRad, 2 * Math.PI * ((index * R2_STEPS[1]) % 1));
    } else {
      root.set(2 * random() - 1, 2 * random() - 1, 2 * random() - 1);
      if (root.lengthSq() > 1) continue;
    }
    if (random() < getWeight(root.normalize())) roots.push(root.clone());
  }
  return roots;
}
