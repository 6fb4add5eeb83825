/** Masks of the facial features that are as dark and sharp as a frame. */
import { computeDistanceMm, computeInsetMm } from "../image/distance";
import { createPlane, generatePlane, type Plane } from "../image/plane";
import { smoothstep } from "../math/scalar";
import { drawPolygon } from "../raster/polygon";
import { FAR_DEPTH } from "../raster/triangles";
import { EYE_CONTOURS } from "../scene/face-mesh";
import { BROW_CONTOURS } from "../scene/face-regions";
import { renderFaceDepth } from "../scene/head-depth";
import { createSkinTest } from "../scene/skin-resemblance";
import type { Viewport } from "../scene/viewport";
import type { FrontView } from "./front-view";

export interface FeatureMasks {
  /** What erasing must keep: the openings between the lids, with the lashes above and below. */
  readonly eyes: Plane;
  readonly eyeDistanceMm: Plane;
  readonly brows: Plane;
  readonly faceDepth: Plane;
  /** Distance inward from the outline of the face. */
  readonly faceInsetMm: Plane;
  readonly skinResemblance: Plane;
}

/** A rim or a nose pad touches a corner of the eye when the head turns, so corners may be erased. */
const EYE_CORNER_INDICES = new Set([163, 7, 33, 246, 161, 133, 390, 249, 263, 466, 388, 362]);
const LASH_CONTOURS = EYE_CONTOURS.map((contour) =>
  contour.filter((index) => !EYE_CORNER_INDICES.has(index)),
);
const LASH_MARGIN_MM = { full: 1, none: 2.2 };
const BROW_MARGIN_MM = { full: 1, none: 3.5 };

function computeContourDistance(
  viewport: Viewport,
  contours: readonly (readonly number[])[],
): Plane {
  const union = createPlane(viewport);
  for (const indices of contours) {
    const polygon = indices.map((index) => viewport.head.imagePoints[index]);
    drawPolygon(union, polygon);
  }
  return computeDistanceMm(union, viewport.head.pixelsPerMm);
}

/** Returns a mask that is 1 up to the distance `full` and 0 from the distance `none`. */
export function featherDistance(
  distanceMm: Plane,
  { full, none }: { full: number; none: number },
): Plane {
  const { data } = distanceMm;
  const mask = createPlane(distanceMm);
  for (let index = 0; index < data.length; index++) {
    if (data[index] < none) mask.data[index] = smoothstep(none, full, data[index]);
  }
  return mask;
}

function measureSkinResemblance({ image, skinColor }: FrontView): Plane {
  const [red, green, blue] = image.channels.map((channel) => channel.data);
  const testSkin = createSkinTest(skinColor);
  const resemblance = createPlane(image);
  for (let index = 0; index < red.length; index++) {
    resemblance.data[index] = testSkin(red[index], green[index], blue[index]);
  }
  return resemblance;
}

export function createBrowMask(viewport: Viewport): Plane {
  return featherDistance(computeContourDistance(viewport, BROW_CONTOURS), BROW_MARGIN_MM);
}

export function createFeatureMasks(view: FrontView, brows: Plane): FeatureMasks {
  const { viewport } = view;
  const faceDepth = renderFaceDepth(viewport);
  const face = generatePlane(viewport, (index) => Number(faceDepth.data[index] > FAR_DEPTH));
  return {
    eyes: featherDistance(computeContourDistance(viewport, LASH_CONTOURS), LASH_MARGIN_MM),
    eyeDistanceMm: computeContourDistance(viewport, EYE_CONTOURS),
    skinResemblance: measureSkinResemblance(view),
    brows,
    faceDepth,
    faceInsetMm: computeInsetMm(face, viewport.head.pixelsPerMm),
  };
}
