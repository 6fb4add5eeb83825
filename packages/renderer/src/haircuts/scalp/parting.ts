/** The path of a parting over the scalp, and how much of the scalp it exposes. */
import type { Vector3Like } from "three";
import { evaluateCurve, lerp, smoothstep, type Curve } from "../../math/scalar";
import { SKULL_RADII_MM } from "../../scene/skull";
import { sampleWave } from "../../strands/wave-noise";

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

/** Returns how far `root` lies to the image's right of the parting that starts at `partingXMm`. */
export function getPartingDistanceMm({ x, z }: Vector3Like, partingXMm: number): number {
  const waveMm = PARTING_WAVE_MM * sampleWave(0.5, z * PARTING_WAVES_PER_RADIUS);
  return x * SKULL_RADII_MM.x + waveMm - partingXMm * lerp(CROWN_PARTING_SHARE, 1, z);
}

/** Returns 0 at the forehead, where a parting is open, and 1 at the crown, where hair closes it. */
export function getPartingClosure(root: Vector3Like): number {
  return smoothstep(OPEN_PARTING_Z, CLOSED_PARTING_Z, root.z);
}

/** Returns the share of the scalp at `root` that hair hides, which is lowest on an open parting. */
export function getPartingCover(root: Vector3Like, partingXMm: number | undefined): number {
  if (partingXMm === undefined) return 1;
  const distanceMm = Math.abs(getPartingDistanceMm(root, partingXMm));
  const cover = evaluateCurve(
    PARTING_COVER_CURVE,
    distanceMm / evaluateCurve(PARTING_WIDTH_CURVE, root.z),
  );
  return lerp(cover, 1, getPartingClosure(root));
}
