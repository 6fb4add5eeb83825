/** Finds pieces of a frame that the traced bands miss: strong outliers of the skin beside them. */
import { blurWeighted } from "../image/blur";
import { getLuminance } from "../image/color";
import { selectConnected } from "../image/flood-fill";
import { createPlane, type Plane } from "../image/plane";
import { computeCoronalCoordinates } from "../scene/head";
import type { Glasses } from "./detect-glasses";

/** Head space. Below this height, the wings of the nose and smile lines are outliers too. */
const MIN_Y_MM = 8;
const CHEEK_Z_MM = 50;
const MIN_FACE_INSET_MM = 9;
const MIN_EYE_DISTANCE_MM = 5.5;
const MAX_FRAME_DISTANCE_MM = 7;
const SEED_DISTANCE_MM = 1.5;
const NEIGHBORHOOD_SIGMA_MM = 5;
/** Deviation from the neighbourhood's luminance, relative to the luminance of lit skin. */
const MIN_DEVIATION = 0.27;

const SLIVER_RADIUS_MM = 2;
const TEMPLE_RADIUS_MM = 6.5;
/** sRGB luminance by which a sliver differs from both of its sides. */
const MIN_SLIVER_CONTRAST = 0.11;
const MIN_TEMPLE_CONTRAST = 0.2;

/** Returns the skin around the frame that has no dark or bright feature of its own. */
function findPlainSkin({ view, features }: Glasses, frameDistanceMm: Plane): Plane {
  const heightsMm = computeCoronalCoordinates(view.viewport.head, view.viewport, CHEEK_Z_MM).y.data;
  const plainSkin = createPlane(frameDistanceMm);
  for (let index = 0; index < heightsMm.length; index++) {
    const isPlainSkin =
      frameDistanceMm.data[index] > 0 &&
      heightsMm[index] > MIN_Y_MM &&
      features.faceInsetMm.data[index] > MIN_FACE_INSET_MM &&
      features.eyeDistanceMm.data[index] > MIN_EYE_DISTANCE_MM &&
      features.brows.data[index] < 0.5;
    if (isPlainSkin) plainSkin.data[index] = 1;
  }
  return plainSkin;
}

/** `frameDistanceMm` is the distance to the traced frame. */
export function findRemnants(glasses: Glasses, frameDistanceMm: Plane): Plane {
  const { luminance, skinColor, viewport } = glasses.view;
  const distancesMm = frameDistanceMm.data;
  const plainSkin = findPlainSkin(glasses, frameDistanceMm);
  const sigmaPx = NEIGHBORHOOD_SIGMA_MM * viewport.head.pixelsPerMm;
  const means = blurWeighted(luminance, plainSkin, sigmaPx).data;
  const minDeviation = MIN_DEVIATION * getLuminance(skinColor);
  const outliers = createPlane(plainSkin);
  for (let index = 0; index < means.length; index++) {
    if (plainSkin.data[index] === 0 || distancesMm[index] > MAX_FRAME_DISTANCE_MM) continue;
    if (Math.abs(luminance.data[index] - means[index]) > minDeviation) outliers.data[index] = 1;
  }
  return selectConnected(outliers, (index) => distancesMm[index] < SEED_DISTANCE_MM);
}

/**
 * Finds pieces on the eyebrows and beside the face, where there is no skin to compare them with:
 * level glints, and level dark bands of the width of a temple.
 */
export function findSlivers({ view, features }: Glasses, frameDistanceMm: Plane): Plane {
  const { brows, eyeDistanceMm, faceInsetMm } = features;
  const { width, data } = view.luminance;
  const [sliverStep, templeStep] = [SLIVER_RADIUS_MM, TEMPLE_RADIUS_MM].map(
    (radiusMm) => Math.ceil(radiusMm * view.viewport.head.pixelsPerMm) * width,
  );

  function measureDarkness(index: number, step: number): number {
    return Math.min(data[index - step], data[index + step]) - data[index];
  }

  function isSliver(index: number): boolean {
    const brightness = data[index] - Math.max(data[index - sliverStep], data[index + sliverStep]);
    if (brightness > MIN_SLIVER_CONTRAST) return true;
    if (brows.data[index] > 0) return false;
    return (
      measureDarkness(index, sliverStep) > MIN_SLIVER_CONTRAST ||
      measureDarkness(index, templeStep) > MIN_TEMPLE_CONTRAST
    );
  }

  const slivers = createPlane(frameDistanceMm);
  for (let index = templeStep + 1; index < data.length - templeStep - 1; index++) {
    if (frameDistanceMm.data[index] > MAX_FRAME_DISTANCE_MM) continue;
    if (eyeDistanceMm.data[index] < MIN_EYE_DISTANCE_MM) continue;
    if (brows.data[index] === 0 && faceInsetMm.data[index] > MIN_FACE_INSET_MM) continue;
    // Skin between a rim and an eyebrow is a bright line too.
    if (features.skinResemblance.data[index] === 1) continue;
    if (isSliver(index) && isSliver(index - 1) && isSliver(index + 1)) slivers.data[index] = 1;
  }
  return slivers;
}
