/**
 * Cuts a beard's silhouette back toward the jaw: the skin's distance field is smoothed and offset,
 * and the surroundings are continued up to the new outline.
 */
import { blurPlane } from "../image/blur";
import { compositeImage } from "../image/compositor";
import { fillByMedian } from "../image/median-fill";
import type { Photo } from "../image/photo";
import { generatePlane, type Plane } from "../image/plane";
import { computeSignedDistanceMm } from "../image/signed-distance";
import { evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
import type { ExistingBeard } from "./existing-beard";
import type { LowerFace } from "./lower-face";

interface TrimmedSilhouette {
  /** Distance from the new outline of the jaw and neck; negative inside it. */
  readonly distanceMm: Plane;
  /** 1 where the new outline applies; 0 where the photo keeps its own. */
  readonly weight: Plane;
}

/** Single hairs stick out of the skin mask by up to this distance. */
const STRAY_HAIR_RANGE_MM = [4.5, 2.5] as const;
const BEARD_MASK_RANGE = [0.15, 0.6] as const;
/** Farther from the jaw, the outline is that of the neck or a collar. */
const JAW_DISTANCE_RANGE_MM = [17, 11] as const;
/** Stubble has no silhouette of its own. */
const BEARD_OPACITY_RANGE = [0.02, 0.12] as const;
/** By the distance from the jaw to the old outline. A wide gap holds the neck as well as hair. */
const TRIM_BY_JAW_GAP_MM: Curve = [
  [-8, -8],
  [3, 3],
  [5, 2.5],
  [10, 0],
];
/** Closes the gaps that the skin mask has in a mottled beard. */
const GAP_SIGMA_MM = 1.8;
const OUTLINE_SIGMA_MM = 3.5;
/** The surroundings continue this far under the new outline, which is antialiased over them. */
const OVERLAP_MM = 1;

/** Returns the distance in millimetres from the old outline; negative inside it. */
function computeSkinDistance({ chart, skinMask }: LowerFace): Plane {
  const { pixelsPerMm } = chart.viewport.head;
  return computeSignedDistanceMm(blurPlane(skinMask, GAP_SIGMA_MM * pixelsPerMm), pixelsPerMm);
}

/** Paints the surroundings over the hair outside the new outline, in `photo`. */
export function trimSilhouette(
  photo: Photo,
  face: LowerFace,
  { mask, jawDistanceMm, opacity }: ExistingBeard,
): TrimmedSilhouette {
  const { viewport } = face.chart;
  const skinDistanceMm = computeSkinDistance(face).data;
  const thickness = smoothstep(...BEARD_OPACITY_RANGE, opacity);
  const weight = generatePlane(
    mask,
    (index) =>
      thickness *
      smoothstep(BEARD_MASK_RANGE[0], BEARD_MASK_RANGE[1], mask.data[index]) *
      smoothstep(JAW_DISTANCE_RANGE_MM[0], JAW_DISTANCE_RANGE_MM[1], jawDistanceMm.data[index]) *
      smoothstep(STRAY_HAIR_RANGE_MM[0], STRAY_HAIR_RANGE_MM[1], skinDistanceMm[index]) *
      (1 - face.hairVicinity.data[index]),
  );
  const trimmedMm = generatePlane(mask, (index) => {
    const gapMm = jawDistanceMm.data[index] - skinDistanceMm[index];
    return skinDistanceMm[index] + weight.data[index] * evaluateCurve(TRIM_BY_JAW_GAP_MM, gapMm);
  });
  const smoothedMm = blurPlane(trimmedMm, OUTLINE_SIGMA_MM * viewport.head.pixelsPerMm).data;
  // Smoothing must not fill the corners under the earlobes and at the neck.
  const distanceMm = generatePlane(mask, (index) =>
    Math.max(smoothedMm[index], Math.min(skinDistanceMm[index], jawDistanceMm.data[index])),
  );
  const known = generatePlane(mask, (index) =>
    Number(weight.data[index] < 0.5 && skinDistanceMm[index] > 2 * OVERLAP_MM),
  );
  const hole = generatePlane(mask, (index) =>
    distanceMm.data[index] > lerp(OVERLAP_MM, -OVERLAP_MM, weight.data[index] ** 2)
      ? weight.data[index]
      : 0,
  );
  compositeImage(photo, viewport, fillByMedian(face.image, known, hole), hole);
  return { distanceMm, weight };
}
