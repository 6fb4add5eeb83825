/** Where hair grows. A root is a unit direction from the skull's centre. */
import { Vector3, type Vector3Like } from "three";
import { sampleNoise2D } from "../../math/noise";
import type { Random } from "../../math/random";
import { evaluateCurve, lerp, smoothstep, type Curve } from "../../math/scalar";
import { getSkullPoint, SKULL_CENTER_MM, SKULL_RADII_MM } from "../../scene/skull";
import { sampleWave } from "../../strands/wave-noise";
import type { Section } from "../haircut-style";
import { getHairlineDistanceMm, type Hairline } from "./hairline";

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
const PARTING_WAVE_MM = 0.7;
const PARTING_WAVES_PER_RADIUS = 4;
/** A parting runs toward the crown, where it has this share of its offset from the midline. */
const CROWN_PARTING_SHARE = 0.8;
/** Share of the scalp that hair hides, by the distance from an open parting in millimetres. */
const PARTING_COVER_CURVE: Curve = [
  [0.3, 0.25],
  [2, 0.7],
  [7, 1],
];
/** Multiplier of those distances by the root's z: a parting opens toward the forehead. */
const PARTING_WIDTH_CURVE: Curve = [
  [0.55, 0.8],
  [0.8, 2.5],
];
/** The z of the roots between which a parting closes. */
const OPEN_PARTING_Z = 0.6;
const CLOSED_PARTING_Z = -0.15;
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

/** Returns how far `root` lies to the image's right of the parting that starts at `partingXMm`. */
export function getPartingDistanceMm({ x, z }: Vector3Like, partingXMm: number): number {
  const waveMm = PARTING_WAVE_MM * sampleWave(0.5, z * PARTING_WAVES_PER_RADIUS);
  return x * SKULL_RADII_MM.x + waveMm - partingXMm * lerp(CROWN_PARTING_SHARE, 1, z);
}

/** Returns 0 at the forehead, where a parting is open, and 1 at the crown, where hair closes it. */
function getPartingClosure(root: Vector3Like): number {
  return smoothstep(OPEN_PARTING_Z, CLOSED_PARTING_Z, root.z);
}

/** Returns the share of the scalp at `root` that hair hides, which is 0 on an open parting. */
export function getPartingCover(root: Vector3Like, partingXMm: number | undefined): number {
  if (partingXMm === undefined) return 1;
  const distanceMm = Math.abs(getPartingDistanceMm(root, partingXMm));
  const cover = evaluateCurve(
    PARTING_COVER_CURVE,
    distanceMm / evaluateCurve(PARTING_WIDTH_CURVE, root.z),
  );
  return lerp(cover, 1, getPartingClosure(root));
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
