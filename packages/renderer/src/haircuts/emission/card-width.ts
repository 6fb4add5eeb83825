/** Narrows and thins hair cards where their flat shape or a hard edge would show. */
import { evaluateCurve, lerp, type Curve } from "../../math/scalar";
import { isCoiled } from "../../strands/card-atlas";
import { measureSegmentMm, type Guide } from "../guides/guide";
import type { Section } from "../haircut-style";
import { getPartingCover } from "../scalp/parting";
import { getFollicleDensity } from "../scalp/roots";
import type { Emitter } from "./emitter";
import { sampleHairMass } from "./hair-mass";

/** Width by the root's cosine to the camera: a lock on the outline is seen edge-on. */
const RIM_WIDTH_CURVE: Curve = [
  [0.05, 0.6],
  [0.5, 1],
];
/** By a share of `HairMass`: light from behind shines through the hairs on the outline. */
const OUTLINE_THICKNESS_CURVE: Curve = [
  [0.55, 0.25],
  [0.82, 0.38],
  [0.98, 1],
];
/** Relative thickness of the hairs at the very hairline. */
const HAIRLINE_THICKNESS = { straight: 0.1, coiled: 0.3 };
const THICKENING_DISTANCE_MM = 22;

/** Returns the length, in the image plane, of the segment that ends at the point `index`. */
export function measureProjectedSegmentMm(
  { cameraDirection }: Emitter,
  { points }: Guide,
  index: number,
): number {
  const offset = 3 * index;
  const depthMm =
    (points[offset] - points[offset - 3]) * cameraDirection.x +
    (points[offset + 1] - points[offset - 2]) * cameraDirection.y +
    (points[offset + 2] - points[offset - 1]) * cameraDirection.z;
  return Math.sqrt(Math.max(0, measureSegmentMm(points, offset) ** 2 - depthMm ** 2));
}

/** Returns the multiplier of the whole card's width and of its amount of hair. */
export function getRimScale(
  { cameraDirection }: Emitter,
  { card, shape }: Section,
  { root }: Guide,
): number {
  if (isCoiled(card) || shape.kind === "draped") return 1;
  return evaluateCurve(RIM_WIDTH_CURVE, root.dot(cameraDirection));
}

/** Returns the relative thickness of the card's hairs at its point `index`. */
export function getOutlineThickness(
  { mass }: Emitter,
  { shape, isFiller }: Section,
  { points }: Guide,
  index: number,
): number {
  const share = shape.kind === "draped" && !isFiller ? mass.hairShare : mass.filledShare;
  return evaluateCurve(OUTLINE_THICKNESS_CURVE, sampleHairMass(mass, share, points, index * 3));
}

/** Returns the relative thickness of the hairs at the root: lower at the hairline and the parting. */
export function getRootThickness(
  { hairline, partingXMm }: Emitter,
  { card }: Section,
  { root }: Guide,
): number {
  const cover = getFollicleDensity(hairline, root) * getPartingCover(root, partingXMm);
  return lerp(HAIRLINE_THICKNESS[isCoiled(card) ? "coiled" : "straight"], 1, cover ** 2);
}

export function getShaftThickness(rootThickness: number, distanceMm: number): number {
  return Math.min(1, rootThickness + distanceMm / THICKENING_DISTANCE_MM);
}
