/**
 * Cuts a beard's silhouette back toward the jaw: the skin's distance field is smoothed and offset,
 * and the surroundings are continued up to the new outline.
 */
import { blurPlane } from "../image/blur";
import { compositeImage } from "../image/compositor";
import { computeSignedDistanceMm } from "../image/distance";
import { fillByMedian } from "../image/median-fill";
import type { Photo } from "../image/photo";
import { generatePlane, type Plane } from "../image/plane";
import { evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
import type { ExistingBeard } from "./existing-beard";
import type { LowerFace } from "./lower-face";

export interface TrimmedSilhouette {
  /** Distance from the new outline of the jaw and neck; negative inside it. */
  readonly distanceMm: Plane;
  /** 1 where the new outline applies; 0 where the photo keeps its own. */
  readonly weight: Plane;
}

/** Single hairs stick out of the skin mask by up to this distance. */
const STRAY_HAIR_MM = { thinBeard: 1.2, fade: 2 };
/** The band around a thick beard narrows toward the collar, whose shape it would change. */
const THICK_STRAY_HAIR_BY_V_MM: Curve = [
  [-56, 3],
  [-44, 6.5],
];
const BEARD_MASK_RANGE = [0.15, 0.6] as const;
/** Farther from the jaw, the outline is that of the neck or a collar. */
const JAW_DISTANCE_RANGE_MM = [17, 11] as const;
/** By the distance from the jaw to the old outline. A wide gap holds the neck as well as hair. */
const TRIM_BY_JAW_GAP_MM: Curve = [
  [-8, -8],
  [3, 3],
  [5, 2.5],
  [10, 0],
];
/** Closes the gaps that the skin mask has in a mottled beard. */
const GAP_SIGMA_MM = 2.6;
const OUTLINE_SIGMA_MM = 4.5;
const TAPER_RANGE = [0.5, 0.95] as const;
/** The surroundings continue this far under the new outline, which is antialiased over them. */
const OVERLAP_MM = 1;

/** Returns the distance in millimetres from the old outline; negative inside it. */
function computeSkinDistance({ chart, skinMask }: LowerFace): Plane {
  const { pixelsPerMm } = chart.viewport.head;
  return computeSignedDistanceMm(blurPlane(skinMask, GAP_SIGMA_MM * pixelsPerMm), pixelsPerMm);
}

/** Returns 1 where `beard` forms the outline, in a band on both sides of it. */
function findBeardedOutline(
  { hairVicinity }: LowerFace,
  { mask, jawDistanceMm }: ExistingBeard,
): Plane {
  return generatePlane(
    mask,
    (index) =>
      smoothstep(BEARD_MASK_RANGE[0], BEARD_MASK_RANGE[1], mask.data[index]) *
      smoothstep(JAW_DISTANCE_RANGE_MM[0], JAW_DISTANCE_RANGE_MM[1], jawDistanceMm.data[index]) *
      (1 - hairVicinity.data[index]),
  );
}

/** Returns the distance from the new outline, which joins the old one where `bearded` ends. */
function offsetOutline(
  { data: skinMm }: Plane,
  { data: jawMm }: Plane,
  bearded: Plane,
  pixelsPerMm: number,
): Plane {
  const sigmaPx = OUTLINE_SIGMA_MM * pixelsPerMm;
  const trimmedMm = generatePlane(
    bearded,
    (index) => skinMm[index] + evaluateCurve(TRIM_BY_JAW_GAP_MM, jawMm[index] - skinMm[index]),
  );
  const smoothedMm = blurPlane(trimmedMm, sigmaPx).data;
  const taper = blurPlane(bearded, sigmaPx).data;
  return generatePlane(bearded, (index) => {
    // Smoothing must not fill the corners under the earlobes and at the neck.
    const distanceMm = Math.max(smoothedMm[index], Math.min(skinMm[index], jawMm[index]));
    return lerp(
      skinMm[index],
      distanceMm,
      smoothstep(TAPER_RANGE[0], TAPER_RANGE[1], taper[index]),
    );
  });
}

/** Paints the surroundings over the hair outside the new outline, in `photo`. */
export function trimSilhouette(
  photo: Photo,
  face: LowerFace,
  beard: ExistingBeard,
): TrimmedSilhouette {
  const { viewport } = face.chart;
  const skinDistanceMm = computeSkinDistance(face);
  const bearded = findBeardedOutline(face, beard);
  const distanceMm = offsetOutline(
    skinDistanceMm,
    beard.jawDistanceMm,
    bearded,
    viewport.head.pixelsPerMm,
  );
  const weight = generatePlane(viewport, (index) => {
    const thickStrayMm = evaluateCurve(THICK_STRAY_HAIR_BY_V_MM, face.chart.v.data[index]);
    const strayMm = lerp(STRAY_HAIR_MM.thinBeard, thickStrayMm, beard.opacity);
    return (
      bearded.data[index] *
      smoothstep(strayMm + STRAY_HAIR_MM.fade, strayMm, skinDistanceMm.data[index])
    );
  });
  const known = generatePlane(viewport, (index) =>
    Number(weight.data[index] < 0.5 && skinDistanceMm.data[index] > 2 * OVERLAP_MM),
  );
  const hole = generatePlane(viewport, (index) =>
    distanceMm.data[index] > lerp(OVERLAP_MM, -OVERLAP_MM, weight.data[index] ** 2)
      ? weight.data[index]
      : 0,
  );
  compositeImage(photo, viewport, fillByMedian(face.image, known, hole), hole);
  return { distanceMm, weight };
}
