/** Masks of the facial features that are as dark and sharp as a frame. */
import {
  createFaceMask,
  fillLandmarkPolygon,
  LOWER_BROW_INDICES,
  UPPER_BROW_INDICES,
} from "../hair/face-regions";
import { getLuminance } from "../image/color";
import { computeDistanceMm } from "../image/distance";
import { generatePlane, type Plane } from "../image/plane";
import { smoothstep } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import { createSkinTest } from "../scene/skin-resemblance";
import type { Viewport } from "../scene/viewport";
import type { FrontView } from "./front-view";

export interface FeatureMasks {
  /** The openings between the lids, with the lashes. */
  readonly eyes: Plane;
  readonly eyeDistanceMm: Plane;
  readonly brows: Plane;
  /** Distance inward from the outline of the face. */
  readonly faceInsetMm: Plane;
  readonly skinResemblance: Plane;
  /** The median change of luminance per millimetre on the face, relative to lit skin. */
  readonly textureContrast: number;
}

const EYE_CONTOURS = [
  [33, 246, 161, 160, 159, 158, 157, 173, 133, 155, 154, 153, 145, 144, 163, 7],
  [263, 466, 388, 387, 386, 385, 384, 398, 362, 382, 381, 380, 374, 373, 390, 249],
];
const BROW_CONTOURS = UPPER_BROW_INDICES.map((upper, side) => [
  ...upper,
  ...LOWER_BROW_INDICES[side].toReversed(),
]);
const LASH_MARGIN_MM = { full: 1, none: 2.2 };
const BROW_MARGIN_MM = { full: 1, none: 3.5 };
const TEXTURE_SAMPLE_STRIDE = 11;

function computeContourDistance(viewport: Viewport, contours: readonly number[][]): Plane {
  const [left, right] = contours.map((indices) => fillLandmarkPolygon(viewport, indices).data);
  const union = generatePlane(viewport, (index) => left[index] + right[index]);
  return computeDistanceMm(union, viewport.head.pixelsPerMm);
}

/** Returns a mask that is 1 up to the distance `full` and 0 from the distance `none`. */
export function featherDistance(
  distanceMm: Plane,
  { full, none }: { full: number; none: number },
): Plane {
  return generatePlane(distanceMm, (index) => smoothstep(none, full, distanceMm.data[index]));
}

function measureSkinResemblance({ image, skinColor }: FrontView): Plane {
  const [red, green, blue] = image.channels.map((channel) => channel.data);
  const testSkin = createSkinTest(skinColor);
  return generatePlane(image, (index) => testSkin(red[index], green[index], blue[index]));
}

function measureTextureContrast(
  { viewport, luminance, skinColor }: FrontView,
  face: Float32Array,
): number {
  const { width, data } = luminance;
  const differences: number[] = [];
  for (let index = width; index < data.length - width; index += TEXTURE_SAMPLE_STRIDE) {
    if (face[index] > 0) differences.push(Math.abs(data[index + width] - data[index - width]) / 2);
  }
  return (computeQuantile(differences, 0.5) * viewport.head.pixelsPerMm) / getLuminance(skinColor);
}

export function createFeatureMasks(view: FrontView): FeatureMasks {
  const { viewport } = view;
  const eyeDistanceMm = computeContourDistance(viewport, EYE_CONTOURS);
  const face = createFaceMask(viewport).data;
  const outside = generatePlane(viewport, (index) => 1 - face[index]);
  return {
    eyes: featherDistance(eyeDistanceMm, LASH_MARGIN_MM),
    eyeDistanceMm,
    textureContrast: measureTextureContrast(view, face),
    skinResemblance: measureSkinResemblance(view),
    brows: featherDistance(computeContourDistance(viewport, BROW_CONTOURS), BROW_MARGIN_MM),
    faceInsetMm: computeDistanceMm(outside, viewport.head.pixelsPerMm),
  };
}
