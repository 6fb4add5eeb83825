/** The shape of the person without hair. Silhouettes follow fitted outlines, never a noisy mask. */
import type { HairAnalysis } from "../hair/analyze-hair";
import { getSideIndex } from "../hair/bust";
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { computeDistanceMm } from "../image/distance";
import { createPlane, generatePlane, type Plane } from "../image/plane";
import { createRange, lerp, smoothstep } from "../math/scalar";
import { fillPolygon } from "../raster/polygon";
import { FAR_DEPTH } from "../raster/triangles";
import { renderFaceDepth, renderSkullDepth } from "../scene/head-depth";
import { fitEar, type Ear } from "./ear-outline";
import { createSideSampler, projectOutline, SIDES } from "./outline-fitting";
import { fitShoulder, type Shoulder } from "./shoulder-outline";

/** Arrays are `[left, right]`. Planes lie on the bust's grid; a mask's edge is its 0.5 contour. */
export interface Anatomy {
  readonly ears: readonly Ear[];
  /** Whether hair hangs below the ear. If not, the photo stays untouched there. */
  readonly hasLongHair: readonly boolean[];
  /** Empty unless a side has long hair. */
  readonly shoulders: readonly Shoulder[];
  readonly headMask: Plane;
  readonly earMask: Plane;
  readonly bodyMask: Plane;
  /** Distance to the hair that is to be removed. */
  readonly hairDistanceMm: Plane;
}

/** Smooths the steps of a binary mask, so that its contour can be magnified. */
export const MASK_SIGMA_PX = 1.2;
/** Below this height the skull lies behind the face and the neck. */
const MIN_SKULL_Y_MM = 10;
const LOBE_OVERLAP_MM = 2;
/** Short hair below this height is a sideburn, and stays. */
const SIDEBURN_Y_MM = 16;
const MIN_SIDEBURN_HEAD_VALUE = 0.01;
const MIN_HAIR_PROBABILITY = 0.35;

const HANGING_STEP_MM = 1.5;
const HANGING_COLUMNS_MM = createRange(46, 150, HANGING_STEP_MM);
const HANGING_MIN_Y_MM = -130;
/** Narrower regions are the shaded edge of the neck or of a beard. */
const MIN_LOCK_WIDTH_MM = 6.5;
/** A lock begins with an edge, whereas shade sets in gradually. */
const LOCK_EDGE_MM = 2.5;
const MIN_LOCK_CONTRAST = 0.22;
/** A narrower ear is turned away, and the hair that seems to cover it lies in front of it. */
const MIN_FRONTAL_EAR_WIDTH_MM = 11;
const MIN_LOCK_LENGTH_MM = 6;
const LOBE_HEIGHT_MM = 8;
/** The fitted outline replaces the observed one within this distance of hair. */
const OUTLINE_BLEND_MM = [22, 10] as const;

function createHeadMask({ bust }: HairAnalysis): Plane {
  const face = renderFaceDepth(bust).data;
  const skull = renderSkullDepth(bust).data;
  const mask = generatePlane(bust, (index) =>
    face[index] > FAR_DEPTH || (skull[index] > FAR_DEPTH && bust.y[index] > MIN_SKULL_Y_MM) ? 1 : 0,
  );
  return blurPlane(mask, MASK_SIGMA_PX);
}

/** Sums, over the rows below the ear, the hair that lies between the body and the background. */
function detectLongHair(
  { bust, hairMask, skinMask, clothingMask, hasBeard, hasLooseHair }: HairAnalysis,
  ear: Ear,
): boolean {
  const isEarHidden =
    ear.hiddenAboveYMm === -Infinity ||
    (ear.hiddenAboveYMm < Infinity && ear.widthMm >= MIN_FRONTAL_EAR_WIDTH_MM);
  if (hasLooseHair.includes(true) || (isEarHidden && !hasBeard)) return true;
  const [sampleHair, sampleSkin, sampleClothing] = [hairMask, skinMask, clothingMask].map((mask) =>
    createSideSampler(bust, mask, ear.side),
  );
  const sampleGreen = createSideSampler(bust, bust.image.channels[1], ear.side);
  const measureLockWidthMm = (y: number) => {
    let widthMm = 0;
    let edgeXMm = 0;
    for (const x of HANGING_COLUMNS_MM) {
      const hair = sampleHair(x, y);
      const clothing = sampleClothing(x, y);
      if (hair + clothing + sampleSkin(x, y) < 0.3) break;
      if (widthMm === 0) edgeXMm = x;
      widthMm = Math.max(0, widthMm + (Math.round(hair) - clothing) * HANGING_STEP_MM);
    }
    const inner = sampleGreen(edgeXMm - LOCK_EDGE_MM, y);
    const outer = sampleGreen(edgeXMm + LOCK_EDGE_MM, y);
    return Math.abs(inner - outer) > MIN_LOCK_CONTRAST * inner ? widthMm : 0;
  };
  const widthsMm = createRange(
    HANGING_MIN_Y_MM,
    ear.bottomYMm + LOBE_HEIGHT_MM,
    HANGING_STEP_MM,
  ).map(measureLockWidthMm);
  return (
    widthsMm.filter((widthMm) => widthMm > MIN_LOCK_WIDTH_MM).length * HANGING_STEP_MM >
    MIN_LOCK_LENGTH_MM
  );
}

function createBodyMask(
  analysis: HairAnalysis,
  { ears, shoulders, hasLongHair, hairDistanceMm }: Omit<Anatomy, "bodyMask">,
): Plane {
  const { bust, skinMask, clothingMask, hairMask } = analysis;
  const [left = [], right = []] = shoulders.map(({ outline, side }) =>
    projectOutline(bust, outline, side),
  );
  const fitted =
    shoulders.length > 0 ? fillPolygon(bust, [...left, ...right.reverse()]) : createPlane(bust);
  const mask = generatePlane(bust, (index) => {
    if (bust.y[index] > ears[getSideIndex(bust, index)].bottomYMm + LOBE_OVERLAP_MM) return 0;
    const observed = skinMask.data[index] + clothingMask.data[index] + hairMask.data[index];
    if (!hasLongHair[getSideIndex(bust, index)]) return smoothstep(0.3, 0.7, observed);
    const fittedWeight = smoothstep(
      OUTLINE_BLEND_MM[0],
      OUTLINE_BLEND_MM[1],
      hairDistanceMm.data[index],
    );
    return lerp(smoothstep(0.3, 0.7, observed), fitted.data[index], fittedWeight);
  });
  return blurPlane(mask, MASK_SIGMA_PX);
}

export function fitAnatomy(analysis: HairAnalysis, skinColor: Rgb): Anatomy {
  const { bust, hairMask, isBald } = analysis;
  const headMask = createHeadMask(analysis);
  const ears = SIDES.map((side) => fitEar(analysis, headMask, side));
  const hasLongHair = ears.map((ear) => !isBald && detectLongHair(analysis, ear));
  const shoulders = hasLongHair.includes(true)
    ? SIDES.map((side) => fitShoulder(analysis, skinColor, side))
    : [];
  const removedHair = generatePlane(bust, (index) => {
    if (hairMask.data[index] < MIN_HAIR_PROBABILITY) return 0;
    const sideIndex = getSideIndex(bust, index);
    const minYMm =
      headMask.data[index] > MIN_SIDEBURN_HEAD_VALUE ? SIDEBURN_Y_MM : ears[sideIndex].bottomYMm;
    return bust.y[index] > minYMm || hasLongHair[sideIndex] ? 1 : 0;
  });
  const hairDistanceMm = computeDistanceMm(removedHair, bust.head.pixelsPerMm);
  const [leftEar, rightEar] = ears.map(
    ({ outline, side }) => fillPolygon(bust, projectOutline(bust, outline, side)).data,
  );
  const earMask = blurPlane(
    generatePlane(bust, (index) => leftEar[index] + rightEar[index]),
    MASK_SIGMA_PX,
  );
  const parts = { ears, hasLongHair, shoulders, headMask, earMask, hairDistanceMm };
  return { ...parts, bodyMask: createBodyMask(analysis, parts) };
}
