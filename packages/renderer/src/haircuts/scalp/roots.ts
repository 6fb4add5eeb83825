/** Where hair grows. A root is a unit direction from the skull's centre. */
import { Vector3, type Vector3Like } from "three";
import { sampleNoise2D } from "../../math/noise";
import type { Random } from "../../math/random";
import { lerp, smoothstep } from "../../math/scalar";
import { getSkullPoint, SKULL_CENTER_MM } from "../../scene/skull";
import type { Section } from "../haircut-style";
import { getHairlineDistanceMm, type Hairline } from "./hairline";
import { getPartingClosure, getPartingDistanceMm } from "./parting";

/** Distances from the hairline between which the hair thickens. */
const FIRST_HAIR_MM = -8;
const FULL_HAIR_MM = 11;
/** Multiplier of those distances at the sides of the head. */
const TEMPLE_SOFTNESS = 1.5;
/** Hair begins in tufts, which move the hairline by up to this distance. */
const TUFT_DEPTH_MM = 2;
const TUFT_FREQUENCY = 14;
/** Neighbouring sections overlap by this much. */
const BORDER_JITTER_MM = 6;
/** Where a parting is closed, its two sides interleave over this width. */
const CROWN_OVERLAP_MM = 46;
const CANDIDATE_COUNT = 32768;
/** Increments of the R2 sequence (Roberts 2018). */
const R2_STEPS = [0.7548776662466927, 0.5698402909980532];

const offset = new Vector3();
const normal = new Vector3();

function createCandidates(): Float32Array {
  const candidates = new Float32Array(3 * CANDIDATE_COUNT);
  for (let index = 0; index < CANDIDATE_COUNT; index++) {
    const polarRad = Math.acos(2 * ((index * R2_STEPS[0]) % 1) - 1);
    offset.setFromSphericalCoords(1, polarRad, 2 * Math.PI * ((index * R2_STEPS[1]) % 1));
    offset.toArray(candidates, 3 * index);
  }
  return candidates;
}

/** Unit xyz triples of a low-discrepancy sequence: any run of them leaves no bald spots. */
const CANDIDATES = createCandidates();

/** Returns the follicle density, from 0 on the face to 1 behind the hairline. */
export function getFollicleDensity(hairline: Hairline, root: Vector3Like): number {
  const softness = hairline.softness * lerp(1, TEMPLE_SOFTNESS, root.x * root.x);
  const distanceMm = getHairlineDistanceMm(hairline, root) / softness;
  if (distanceMm > FULL_HAIR_MM + TUFT_DEPTH_MM) return 1;
  if (distanceMm < FIRST_HAIR_MM - TUFT_DEPTH_MM) return 0;
  const tuftMm = TUFT_DEPTH_MM * sampleNoise2D(root.x * TUFT_FREQUENCY, root.y * TUFT_FREQUENCY);
  return smoothstep(FIRST_HAIR_MM, FULL_HAIR_MM, distanceMm + tuftMm);
}

export function isWithinSection(
  { bounds, partingSide }: Section,
  partingXMm: number,
  root: Vector3Like,
  random: Random,
): boolean {
  const jitter = random() - 0.5;
  if (partingSide) {
    const overlapMm = jitter * CROWN_OVERLAP_MM * getPartingClosure(root);
    if (partingSide * getPartingDistanceMm(root, partingXMm) < overlapMm) return false;
  }
  getSkullPoint(root, 0, offset).sub(SKULL_CENTER_MM);
  for (const bound of bounds) {
    const distanceMm = normal.fromArray(bound.normal).normalize().dot(offset);
    if (distanceMm <= bound.offsetMm + jitter * BORDER_JITTER_MM) return false;
  }
  return true;
}

/** Rejection sampling: returns up to `count` roots, distributed in proportion to `getWeight` (0 to 1). */
export function sampleRoots(
  count: number,
  getWeight: (root: Vector3) => number,
  random: Random,
): Vector3[] {
  const roots: Vector3[] = [];
  const root = new Vector3();
  const firstIndex = Math.floor(random() * CANDIDATE_COUNT);
  for (let index = 0; roots.length < count && index < CANDIDATE_COUNT; index++) {
    const weight = getWeight(
      root.fromArray(CANDIDATES, 3 * ((firstIndex + index) % CANDIDATE_COUNT)),
    );
    if (weight > 0 && random() < weight) roots.push(root.clone());
  }
  return roots;
}
