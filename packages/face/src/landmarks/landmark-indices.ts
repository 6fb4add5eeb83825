// Indices into the 468-point MediaPipe face mesh. Left and right are the sides of the image.

export const LANDMARK_COUNT = 468;

/** The highest midline landmark. It lies on the forehead, below the hairline. */
export const FOREHEAD_TOP_INDEX = 10;
export const NOSE_BRIDGE_INDEX = 168;
export const NOSE_TIP_INDEX = 1;
export const CHIN_INDEX = 152;

export const LEFT_BROW_TOP_INDEX = 105;
export const RIGHT_BROW_TOP_INDEX = 334;
export const LEFT_EYE_OUTER_INDEX = 33;
export const LEFT_EYE_INNER_INDEX = 133;
export const RIGHT_EYE_INNER_INDEX = 362;
export const RIGHT_EYE_OUTER_INDEX = 263;

export const LEFT_CHEEKBONE_INDEX = 234;
export const RIGHT_CHEEKBONE_INDEX = 454;
export const LEFT_JAW_CORNER_INDEX = 172;
export const RIGHT_JAW_CORNER_INDEX = 397;

export const LEFT_MOUTH_CORNER_INDEX = 61;
export const RIGHT_MOUTH_CORNER_INDEX = 291;
export const UPPER_LIP_INNER_INDEX = 13;
export const LOWER_LIP_INNER_INDEX = 14;

/** From the top of the forehead to the chin. */
export const LEFT_CONTOUR_INDICES: readonly number[] = [
  10, 109, 67, 103, 54, 21, 162, 127, 234, 93, 132, 58, 172, 136, 150, 149, 176, 148, 152,
];

/** From the top of the forehead to the chin. */
export const RIGHT_CONTOUR_INDICES: readonly number[] = [
  10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377, 152,
];

/** Closed polygon, clockwise from the top of the forehead. */
export const FACE_CONTOUR_INDICES: readonly number[] = [
  ...RIGHT_CONTOUR_INDICES,
  ...LEFT_CONTOUR_INDICES.slice(1, -1).reverse(),
];
