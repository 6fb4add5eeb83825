/** Outlines of the areas that a barber keeps or shaves, on the right half of the beard chart. */

/** A closed polygon of chart coordinates; see beard-surface.ts. Negative `u` crosses the midline. */
export type ZoneOutline = readonly (readonly [uMm: number, vMm: number])[];

export const MOUSTACHE: ZoneOutline = [
  [-9, -23],
  [0, -23],
  [6, -21.6],
  [16, -21.4],
  [24, -26],
  [30, -34],
  [32.5, -43],
  [28, -44],
  [23.5, -40.5],
  [19, -37.8],
  [14, -35.3],
  [7, -33.8],
  [0, -34],
  [-9, -34],
];

/** Joins the moustache to the chin, around the corners of the mouth. */
export const MOUTH_SIDES: ZoneOutline = [
  [26, -34],
  [31, -36],
  [36, -46],
  [38, -60],
  [35, -76],
  [22, -72],
  [27, -58],
  [28.5, -46],
];

export const SOUL_PATCH: ZoneOutline = [
  [-9, -55.5],
  [0, -55.5],
  [11, -54.5],
  [9, -61],
  [5, -67],
  [7, -73],
  [-9, -73],
];

/** The sparse growth on each side of the soul patch. */
export const LOWER_LIP_SIDES: ZoneOutline = [
  [6, -57],
  [16, -55],
  [28, -48],
  [30, -60],
  [24, -74],
  [6, -74],
];

export const CHIN: ZoneOutline = [
  [-9, -71],
  [8, -71],
  [18, -73],
  [27, -73],
  [30, -80],
  [27, -88],
  [22, -110],
  [-9, -110],
];

export const ROUNDED_CHIN: ZoneOutline = [
  [-9, -70],
  [8, -70],
  [18, -68],
  [27, -60],
  [37, -60],
  [36, -76],
  [30, -88],
  [26, -110],
  [-9, -110],
];

export const JAW_BAND: ZoneOutline = [
  [-9, -80],
  [14, -79],
  [30, -73],
  [46, -63],
  [60, -48],
  [72, -28],
  [81, -5],
  [85, 26],
  [115, 26],
  [115, -110],
  [-9, -110],
];

/** Cheeks, jaw and chin below the natural, concave cheek line. */
export const NATURAL_CHEEKS: ZoneOutline = [
  [-9, -69],
  [8, -69],
  [19, -67],
  [27, -58],
  [31, -46],
  [35, -37],
  [46, -33],
  [58, -25],
  [70, -13],
  [79, 2],
  [84, 26],
  [115, 26],
  [115, -110],
  [-9, -110],
];

/** The same below a lower, straight cheek line. */
export const BOXED_CHEEKS: ZoneOutline = [
  [-9, -70],
  [8, -70],
  [19, -68],
  [27, -59],
  [31, -47],
  [39, -42],
  [58, -29],
  [75, -12],
  [82, 3],
  [85, 26],
  [115, 26],
  [115, -110],
  [-9, -110],
];
