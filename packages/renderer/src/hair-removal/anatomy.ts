/** The shape of the person without hair. Silhouettes follow fitted outlines, never a noisy mask. */
import type { HairAnalysis } from "../hair/analyze-hair";
import { getSideIndex } from "../hair/bust";
import { blurPlane } from "../image/blur";
import { computeDistanceMm } from "../image/distance";
import { createPlane, generatePlane, type Plane } from "../image/plane";
import { computePolygonInsetMm } from "../image/polygon-distance";
import { lerp, smoothstep } from "../math/scalar";
import { drawPolygon } from "../raster/polygon";
import { fitBody, type Body } from "./torso/body-outline";
import { projectBodyPoints } from "./torso/body-space";
import { fitEars, type Ear } from "./ears/ear-outline";
import { rasterizeHead } from "./head-mask";
import { detectLongHair, measureHangingAreaMm2 } from "./long-hair";
import { findNapeTufts } from "./nape";
import { projectOutline } from "./outline-fitting";
import { growPonytail } from "./ponytail";

/** Arrays are `[left, right]`. Planes lie on the bust's grid; a mask's edge is its 0.5 contour. */
export interface Anatomy {
  readonly ears: readonly Ear[];
  /** Whether hair hangs below the ear. If not, the photo stays untouched there. */
  readonly hasLongHair: readonly boolean[];
  /** Undefined unless a side has long hair. */
  readonly body: Body | undefined;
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
const LOBE_OVERLAP_MM = 2;
/** Hair below this height joins a beard as its sideburn, and stays. */
const SIDEBURN_Y_MM = 8;
const MIN_HAIR_PROBABILITY = 0.35;
const PERSON_PROBABILITY = { outside: 0.3, inside: 0.7 };

/** The fitted outline replaces the observed one within this distance of hair, and at the jaw. */
const FITTED_JAW_Y_MM = [-90, -65] as const;
const OUTLINE_BLEND_MM = [22, 10] as const;

/** Returns the coverage of each pixel by the fitted outline. */
function rasterizeBody({ bust }: HairAnalysis, body: Body): Float32Array {
  // At 1 pixel per millimetre, distances are in pixels.
  const { data } = computePolygonInsetMm(bust, projectBodyPoints(bust.head, body.outline), 1, 0.5);
  for (let index = 0; index < data.length; index++) data[index] += 0.5;
  return data;
}

function createBodyMask(
  analysis: HairAnalysis,
  { ears, body, hasLongHair, hairDistanceMm }: Omit<Anatomy, "bodyMask">,
  tufts: Plane,
): Plane {
  const { bust, skinMask, clothingMask, hairMask } = analysis;
  const fitted = body && rasterizeBody(analysis, body);
  const mask = createPlane(bust);
  for (let index = 0; index < mask.data.length; index++) {
    const sideIndex = getSideIndex(bust, index);
    if (bust.y[index] > ears[sideIndex].bottomYMm + LOBE_OVERLAP_MM) continue;
    const person = skinMask.data[index] + clothingMask.data[index] + hairMask.data[index];
    mask.data[index] = smoothstep(PERSON_PROBABILITY.outside, PERSON_PROBABILITY.inside, person);
    mask.data[index] = Math.min(mask.data[index], 1 - tufts.data[index]);
    if (!fitted || !hasLongHair[sideIndex]) continue;
    const fittedWeight = Math.max(
      smoothstep(OUTLINE_BLEND_MM[0], OUTLINE_BLEND_MM[1], hairDistanceMm.data[index]),
      smoothstep(FITTED_JAW_Y_MM[0], FITTED_JAW_Y_MM[1], bust.y[index]),
    );
    mask.data[index] = lerp(mask.data[index], fitted[index], fittedWeight);
  }
  return blurPlane(mask, MASK_SIGMA_PX);
}

export function fitAnatomy(analysis: HairAnalysis): Anatomy {
  const { bust, isBald } = analysis;
  const headMask = blurPlane(rasterizeHead(bust), MASK_SIGMA_PX);
  const ears = fitEars(analysis, headMask);
  const hasLongHair = detectLongHair(
    ears.map((ear) => (isBald ? 0 : measureHangingAreaMm2(analysis, headMask, ear))),
    analysis.mayCoverChest.includes(true),
  );
  const isAnyLong = hasLongHair.includes(true);
  const corrected = isAnyLong ? growPonytail(analysis) : analysis;
  const body = isAnyLong ? fitBody(corrected, headMask) : undefined;
  const shortHairEars = ears.filter((_, sideIndex) => !isBald && !hasLongHair[sideIndex]);
  const tufts = findNapeTufts(analysis, headMask, shortHairEars);
  const removedHair = generatePlane(bust, (index) => {
    if (tufts.data[index] > 0.5) return 1;
    if (corrected.hairMask.data[index] < MIN_HAIR_PROBABILITY) return 0;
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
  const parts = { ears, hasLongHair, body, headMask, earMask, hairDistanceMm };
  return { bodyMask: createBodyMask(analysis, parts, tufts), ...parts };
}
