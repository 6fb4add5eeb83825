/** Lowers the hair on a head that is shorter than the generic skull or close to the photo's top edge. */
import type { Vector3Like } from "three";
import type { Bust } from "../../hair/bust";
import { measureCrownY } from "../../hair/hairline";
import { clamp, lerp } from "../../math/scalar";
import { projectToImage, type Head } from "../../scene/head";
import { SKULL_CENTER_MM, SKULL_RADII_MM } from "../../scene/skull";
import type { HaircutStyle } from "../haircut-style";

/** Height that the photographed hair adds to the outline of the head. */
const OWN_HAIR_THICKNESS_MM = { sparse: 4, full: 16 };
const MAX_EXCESS_MM = 14;
/** Hair of this height absorbs half of the excess. At least `MAX_EXCESS_MM`, so that heights stay positive. */
const HALF_ABSORPTION_HEIGHT_MM = 14;
/** Room that the hair leaves below the photo's top edge, if it can. */
const HEADROOM_MM = 5;

/** Returns by how much the generic skull is taller than the person's own. See `ColorReference.fullness`. */
export function measureSkullExcessMm(bust: Bust, fullness: number): number {
  const ownSkullTopMm =
    measureCrownY(bust) - lerp(OWN_HAIR_THICKNESS_MM.sparse, OWN_HAIR_THICKNESS_MM.full, fullness);
  return clamp(SKULL_CENTER_MM.y + SKULL_RADII_MM.y - ownSkullTopMm, 0, MAX_EXCESS_MM);
}

/** Returns the `heightMm` of the hair at `root`, less its share of `skullExcessMm`. */
export function fitHeightMm(heightMm: number, root: Vector3Like, skullExcessMm: number): number {
  return heightMm * (1 - (skullExcessMm * clamp(root.y)) / (heightMm + HALF_ABSORPTION_HEIGHT_MM));
}

/** Returns the height of the style's highest tips, or of its lift from the parting. */
function getStyleHeightMm({ sections }: HaircutStyle): number {
  const heightsMm = sections.flatMap(({ shape }) =>
    shape.kind === "draped" ? shape.rootLiftMm : shape.points.map(({ tipHeightMm }) => tipHeightMm),
  );
  return Math.max(...heightsMm);
}

/** Returns `skullExcessMm`, increased if that keeps the top of the haircut inside the photo. */
export function fitExcessToPhoto(head: Head, style: HaircutStyle, skullExcessMm: number): number {
  const { x, y, z } = SKULL_CENTER_MM;
  const center = projectToImage(head, x, y, z);
  const verticalPixelsPerMm = center.distanceTo(projectToImage(head, x, y + 1, z));
  const clearanceMm = center.y / verticalPixelsPerMm - SKULL_RADII_MM.y;
  const heightMm = getStyleHeightMm(style);
  const excessPerMm = (heightMm + HALF_ABSORPTION_HEIGHT_MM) / heightMm;
  if ((heightMm - clearanceMm) * excessPerMm > MAX_EXCESS_MM) return skullExcessMm;
  return clamp((heightMm + HEADROOM_MM - clearanceMm) * excessPerMm, skullExcessMm, MAX_EXCESS_MM);
}
