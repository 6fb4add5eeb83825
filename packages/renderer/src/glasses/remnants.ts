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
