/** Topology of the 468-point face mesh. "Left" and "right" are sides of the image. */
import {
  LEFT_CONTOUR_INDICES,
  LEFT_EYE_INNER_INDEX,
  LEFT_EYE_OUTER_INDEX,
  RIGHT_CONTOUR_INDICES,
  RIGHT_EYE_INNER_INDEX,
  RIGHT_EYE_OUTER_INDEX,
} from "@facewise/face";
import { Vector3 } from "three";
import canonicalFace from "../../models/canonical-face.json";

/** Head-space landmark positions of the average face. */
export const CANONICAL_POINTS: readonly Vector3[] = canonicalFace.positionsMm.map((position) =>
  new Vector3().fromArray(position),
);
export const FACE_TRIANGLES: readonly number[] = canonicalFace.triangles;

export {
  CHIN_INDEX,
  FACE_CONTOUR_INDICES,
  FOREHEAD_TOP_INDEX,
  NOSE_BRIDGE_INDEX,
} from "@facewise/face";

/** Each pair is `[left, right]`. */
export const TEMPLE_INDICES = [127, 356] as const;
const UPPER_TEMPLE_INDICES = [162, 389] as const;
export const OUTER_EYE_CORNER_INDICES = [LEFT_EYE_OUTER_INDEX, RIGHT_EYE_OUTER_INDEX] as const;
export const INNER_EYE_CORNER_INDICES = [LEFT_EYE_INNER_INDEX, RIGHT_EYE_INNER_INDEX] as const;
export const UPPER_EYELID_INDICES = [159, 386] as const;
export const LOWER_EYELID_INDICES = [145, 374] as const;
export const CHEEK_INDICES = [50, 280] as const;

/** `[left, right]`: from the inner corner along the upper eyelid, and back along the lower one. */
export const EYE_CONTOURS: readonly (readonly number[])[] = [
  [133, 173, 157, 158, 159, 160, 161, 246, 33, 7, 163, 144, 145, 153, 154, 155],
  [362, 398, 384, 385, 386, 387, 388, 466, 263, 249, 390, 373, 374, 380, 381, 382],
];

/** From the right upper temple around the chin to the left upper temple. */
export const JAW_CONTOUR_INDICES: readonly number[] = [
  ...RIGHT_CONTOUR_INDICES.slice(RIGHT_CONTOUR_INDICES.indexOf(UPPER_TEMPLE_INDICES[1])),
  ...LEFT_CONTOUR_INDICES.slice(
    LEFT_CONTOUR_INDICES.indexOf(UPPER_TEMPLE_INDICES[0]),
    -1,
  ).reverse(),
];

/** Landmarks on the nose, cheeks and forehead, where skin is usually bare. */
export const BARE_SKIN_INDICES: readonly number[] = [
  3, 248, 36, 266, 44, 274, 45, 275, 47, 277, 48, 278, 49, 279, 50, 280, 51, 281, 69, 299, 79, 309,
  100, 329, 101, 330, 102, 331, 108, 337, 115, 344, 117, 346, 118, 347, 119, 348, 120, 349, 122,
  351, 126, 355, 129, 358, 131, 360, 134, 363, 142, 371, 166, 392, 174, 399, 187, 411, 188, 412,
  193, 417, 196, 419, 198, 420, 205, 425, 206, 426, 207, 427, 209, 429, 217, 437, 218, 438, 219,
  439, 220, 440, 236, 456, 237, 457, 239, 459, 245, 465,
];
