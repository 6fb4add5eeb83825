/** Finds pieces of a frame that the traced bands miss: strong outliers of the skin beside them. */
import { blurWeighted } from "../image/blur";
import { getLuminance } from "../image/color";
import { selectConnected } from "../image/flood-fill";
import { generatePlane, type Plane } from "../image/plane";
import { computeCoronalCoordinates } from "../scene/head";
import type { Glasses } from "./detect-glasses";

/** Head space. Below this height, the wings of the nose and smile lines are outliers too. */
const MIN_Y_MM = 8;
const CHEEK_Z_MM = 50;
const MIN_FACE_INSET_MM = 9;
const MIN_EYE_DISTANCE_MM = 5.5;
const MAX_FRAME_DISTANCE_MM = 7;
const SEED_DISTANCE_MM = 1.5;
const NEIGHBOURHOOD_SIGMA_MM = 5;
/** Deviation from the neighbourhood's luminance, relative to the luminance of lit skin. */
const MIN_DEVIATION = 0.27;

/** `frameDistanceMm` is the distance to the traced frame. */
export function findRemnants({ view, features }: Glasses, frameDistanceMm: Plane): Plane {
  const distances = frameDistanceMm.data;
  const heights = computeCoronalCoordinates(view.viewport.head, view.viewport, CHEEK_Z_MM).y.data;
  const plainSkin = generatePlane(frameDistanceMm, (index) =>
    Number(
      distances[index] > 0 &&
        heights[index] > MIN_Y_MM &&
        features.faceInsetMm.data[index] > MIN_FACE_INSET_MM &&
        features.eyeDistanceMm.data[index] > MIN_EYE_DISTANCE_MM &&
        features.brows.data[index] < 0.5,
    ),
  );
  const sigmaPx = NEIGHBOURHOOD_SIGMA_MM * view.viewport.head.pixelsPerMm;
  const means = blurWeighted(view.luminance, plainSkin, sigmaPx).data;
  const minDeviation = MIN_DEVIATION * getLuminance(view.skinColor);
  const outliers = generatePlane(plainSkin, (index) => {
    if (plainSkin.data[index] === 0 || distances[index] > MAX_FRAME_DISTANCE_MM) return 0;
    return Number(Math.abs(view.luminance.data[index] - means[index]) > minDeviation);
  });
  return selectConnected(outliers, (index) => distances[index] < SEED_DISTANCE_MM);
}
