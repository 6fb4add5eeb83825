/** Outlines of the areas that a barber keeps or shaves, on the right half of the beard chart. */

/** A closed polygon of chart coordinates; see beard-surface.ts. Negative `u` crosses the midline. */
export type ZoneOutline = readonly (readonly [uMm: number, vMm: number])[];

export const MOUSTACHE: ZoneOutline = [
  [-9, -22],
  [0, -22],
  [6, -21],
  [16, -21],
  [23.5, -25.5],
  [29, -33],
  [31, -41],
  [27.5, -42.5],
  [23.5, -41],
  [19, -39],
  [14, -37],
  [7, -35.5],
  [0, -35.5],
  [-9, -35.5],
];

/** The dense part of `MOUSTACHE`: along the lip, beside the philtrum. */
export const MOUSTACHE_WINGS: ZoneOutline = [
  [1, -23],
  [8, -22],
  [16, -24],
  [23, -29],
  [28, -36],
  [29, -42],
  [23.5, -41],
  [14, -37],
  [7, -35.5],
  [0, -35.5],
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
  [-9, -53.5],
  [0, -53.5],
  [11.5, -52.5],
  [9.5, -59],
  [6, -65],
  [9, -73],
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
  [-9, -75],
  [9, -75],
  [17, -74],
  [23, -68],
  [27, -67],
  [28.5, -76],
  [26, -85],
  [19, -92],
  [17, -110],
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
  [-9, -77],
  [3, -77],
  [14, -79],
  [28, -73],
  [40, -62],
  [50, -48],
  [58, -34],
  [64.5, -18],
  [70, -2],
  [74, 12],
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
  [57, -25],
  [67, -13],
  [74, 2],
  [82, 26],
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
  [70, -14],
  [76, 3],
  [83, 26],
  [115, 26],
  [115, -110],
  [-9, -110],
];

/** The thinner growth above `CHIN`, which rises toward the corners of the mouth. */
export const UPPER_CHIN: ZoneOutline = [
  [-9, -66],
  [10, -66],
  [18, -64],
  [23, -55],
  [29, -53],
  [30.5, -66],
  [28.5, -80],
  [-9, -80],
];
