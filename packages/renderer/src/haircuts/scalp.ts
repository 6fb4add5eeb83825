/** Where hair grows. A root is a unit direction from the skull's centre. */
import { Vector3, type Vector3Like } from "three";
import type { Random } from "../math/random";
import { smoothstep } from "../math/scalar";
import { getSkullPoint, SKULL_CENTER_MM } from "../scene/skull";
import type { HalfSpace } from "./haircut-style";
import { getHairlineDistanceMm, type Hairline } from "./hairline";

/** Distances from the hairline between which the hair thickens. */
const FIRST_HAIR_MM = -6;
const FULL_HAIR_MM = 9;
/** Neighbouring sections overlap by this much, so that their border is not a straight line. */
const BORDER_JITTER_MM = 2;
const MAX_ATTEMPTS_PER_ROOT = 200;

const offset = new Vector3();
const normal = new Vector3();

/** Returns the follicle density, from 0 on the face to 1 behind the hairline. */
export function getFollicleDensity(hairline: Hairline, root: Vector3Like): number {
  return smoothstep(FIRST_HAIR_MM, FULL_HAIR_MM, getHairlineDistanceMm(hairline, root));
}

export function isWithinBounds(
  bounds: readonly HalfSpace[],
  root: Vector3Like,
  random: Random,
): boolean {
  getSkullPoint(root, 0, offset).sub(SKULL_CENTER_MM);
  const jitterMm = (random() - 0.5) * BORDER_JITTER_MM;
  return bounds.every(
    (bound) => normal.fromArray(bound.normal).normalize().dot(offset) > bound.offsetMm + jitterMm,
  );
}

/** Rejection sampling: returns up to `count` roots, distributed in proportion to `getWeight` (0 to 1). */
export function sampleRoots(
  count: number,
  getWeight: (root: Vector3) => number,
  random: Random,
): Vector3[] {
  const roots: Vector3[] = [];
  const root = new Vector3();
  for (
    let attempt = 0;
    roots.length < count && attempt < count * MAX_ATTEMPTS_PER_ROOT;
    attempt++
  ) {
    root.set(2 * random() - 1, 2 * random() - 1, 2 * random() - 1);
    if (root.lengthSq() <= 1 && random() < getWeight(root.normalize())) roots.push(root.clone());
  }
  return roots;
}
