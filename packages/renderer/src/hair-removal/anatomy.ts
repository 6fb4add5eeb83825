/** The shape of the person without hair. Silhouettes follow fitted outlines, never a noisy mask. */
import type { HairAnalysis } from "../hair/analyze-hair";
import { getSideIndex } from "../hair/bust";
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { computeDistanceMm } from "../image/distance";
import { createPlane, generatePlane, type Plane } from "../image/plane";
import { lerp, smoothstep } from "../math/scalar";
import { drawPolygon, fillPolygon } from "../raster/polygon";
import { FAR_DEPTH } from "../raster/triangles";
import { renderFaceDepth, renderSkullDepth } from "../scene/head-depth";
import { fitEar, type Ear } from "./ear-outline";
import { detectLongHair } from "./long-hair";
import { projectOutline, SIDES } from "./outline-fitting";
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
/** A smoothed mask is empty below this value. */
export const MIN_MASK_VALUE = 0.01;
/** A smoothed mask is opaque above this value. */
export const OPAQUE_MASK_VALUE = 0.99;
/** Below this height the skull lies behind the face and the neck. */
const MIN_SKULL_Y_MM = 10;
const LOBE_OVERLAP_MM = 2;
/** Hair below this height joins a beard as its sideburn, and stays. */
const SIDEBURN_Y_MM = 8;
const MIN_HAIR_PROBABILITY = 0.35;
const PERSON_PROBABILITY = { outside: 0.3, inside: 0.7 };

/** The fitted outline replaces the observed one within this distance of hair, and at the jaw. */
const FITTED_JAW_Y_MM = [-90, -65] as const;
const OUTLINE_BLEND_MM = [22, 10] as const;

function createHeadMask({ bust }: HairAnalysis): Plane {
  const face = renderFaceDepth(bust).data;
  const skull = renderSkullDepth(bust).data;
  const mask = generatePlane(bust, (index) =>
    face[index] > FAR_DEPTH || (skull[index] > FAR_DEPTH && bust.y[index] > MIN_SKULL_Y_MM) ? 1 : 0,
  );
  return blurPlane(mask, MASK_SIGMA_PX);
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
    const person = skinMask.data[index] + clothingMask.data[index] + hairMask.data[index];
    const observed = smoothstep(PERSON_PROBABILITY.outside, PERSON_PROBABILITY.inside, person);
    if (!hasLongHair[getSideIndex(bust, index)]) return observed;
    const fittedWeight = Math.max(
      smoothstep(OUTLINE_BLEND_MM[0], OUTLINE_BLEND_MM[1], hairDistanceMm.data[index]),
      smoothstep(FITTED_JAW_Y_MM[0], FITTED_JAW_Y_MM[1], bust.y[index]),
    );
    return lerp(observed, fitted.data[index], fittedWeight);
  });
  return blurPlane(mask, MASK_SIGMA_PX);
}

export function fitAnatomy(analysis: HairAnalysis, skinColor: Rgb): Anatomy {
  const { bust, hairMask, isBald } = analysis;
  const headMask = createHeadMask(analysis);
  const ears = SIDES.map((side) => fitEar(analysis, headMask, side));
  const hasLongHair = ears.map((ear) => !isBald && detectLongHair(analysis, headMask, ear));
  const shoulders = hasLongHair.includes(true)
    ? SIDES.map((side) => fitShoulder(analysis, skinColor, side))
    : [];
  const removedHair = generatePlane(bust, (index) => {
    if (hairMask.data[index] < MIN_HAIR_PROBABILITY) return 0;
    const sideIndex = getSideIndex(bust, index);
    const minYMm =
      analysis.hasBeard && headMask.data[index] > MIN_MASK_VALUE
        ? SIDEBURN_Y_MM
        : ears[sideIndex].bottomYMm;
    return bust.y[index] > minYMm || hasLongHair[sideIndex] ? 1 : 0;
  });
  const hairDistanceMm = computeDistanceMm(removedHair, bust.head.pixelsPerMm);
  const earPolygons = createPlane(bust);
  for (const { outline, side } of ears)
    drawPolygon(earPolygons, projectOutline(bust, outline, side));
  const earMask = blurPlane(earPolygons, MASK_SIGMA_PX);
  const parts = { ears, hasLongHair, shoulders, headMask, earMask, hairDistanceMm };
  return { bodyMask: createBodyMask(analysis, parts), ...parts };
}
