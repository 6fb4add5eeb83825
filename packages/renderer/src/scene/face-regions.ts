/** Outlines and masks of the face and the eyebrows, from their landmarks. */
import type { Plane } from "../image/plane";
import { fillPolygon } from "../raster/polygon";
import { FACE_CONTOUR_INDICES, JAW_CONTOUR_INDICES } from "./face-mesh";
import type { Viewport } from "./viewport";

/** `[left, right]`, each from the inner end of the eyebrow to the outer end. */
export const UPPER_BROW_INDICES = [
  [107, 66, 105, 63, 70],
  [336, 296, 334, 293, 300],
] as const;
export const LOWER_BROW_INDICES = [
  [55, 65, 52, 53, 46],
  [285, 295, 282, 283, 276],
] as const;
/** `[left, right]`: the closed outline of each eyebrow. */
export const BROW_CONTOURS = UPPER_BROW_INDICES.map((upperIndices, sideIndex) => [
  ...upperIndices,
  ...LOWER_BROW_INDICES[sideIndex].toReversed(),
]);

const LEFT_CHEEKBONE_INDICES = [227, 143];
const RIGHT_CHEEKBONE_INDICES = [372, 447];
const GLABELLA_INDICES = [55, 168, 285];
/** The jaw contour starts and ends with this many landmarks on the temples. */
const TEMPLE_LANDMARK_COUNT = 3;

const LOWER_FACE_INDICES = [
  ...JAW_CONTOUR_INDICES.slice(TEMPLE_LANDMARK_COUNT, -TEMPLE_LANDMARK_COUNT),
  ...LEFT_CHEEKBONE_INDICES,
  ...UPPER_BROW_INDICES[0].toReversed(),
  ...GLABELLA_INDICES,
  ...UPPER_BROW_INDICES[1],
  ...RIGHT_CHEEKBONE_INDICES,
];

export function fillLandmarkPolygon(viewport: Viewport, indices: readonly number[]): Plane {
  return fillPolygon(
    viewport,
    indices.map((index) => viewport.head.imagePoints[index]),
  );
}

/** Returns the whole face mesh, which ends about 20 mm below an average hairline. */
export function createFaceMask(viewport: Viewport): Plane {
  return fillLandmarkPolygon(viewport, FACE_CONTOUR_INDICES);
}

/** Returns the face from the top of the eyebrows to the chin. */
export function createLowerFaceMask(viewport: Viewport): Plane {
  return fillLandmarkPolygon(viewport, LOWER_FACE_INDICES);
}
