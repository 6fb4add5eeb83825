/** Lowers the hair on a head that is shorter than the generic skull, so that it does not tower. */
import type { Vector3Like } from "three";
import type { Bust } from "../../hair/bust";
import { measureCrownY } from "../../hair/hairline";
import { clamp } from "../../math/scalar";
import { SKULL_CENTER_MM, SKULL_RADII_MM } from "../../scene/skull";

/** Even flat hair adds this much to the outline of a head. */
const OWN_HAIR_THICKNESS_MM = 9;
const MAX_EXCESS_MM = 12;
/** Hair of this height absorbs half of the excess. At least `MAX_EXCESS_MM`, so that heights stay positive. */
const HALF_ABSORPTION_HEIGHT_MM = 14;

/** Returns by how much the generic skull is taller than the person's own, or 0. */
export function measureSkullExcessMm(bust: Bust): number {
  const ownSkullTopMm = measureCrownY(bust) - OWN_HAIR_THICKNESS_MM;
  return clamp(SKULL_CENTER_MM.y + SKULL_RADII_MM.y - ownSkullTopMm, 0, MAX_EXCESS_MM);
}

/** Returns the `heightMm` of the hair at `root`, less its share of `skullExcessMm`. */
export function fitHeightMm(heightMm: number, root: Vector3Like, skullExcessMm: number): number {
  return heightMm * (1 - (skullExcessMm * clamp(root.y)) / (heightMm + HALF_ABSORPTION_HEIGHT_MM));
}
