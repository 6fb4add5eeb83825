/** The outline of an average ear seen from the front, and its mapping to one side of a head. */
import { SplineCurve, Vector2 } from "three";
import { lerp, type Curve } from "../../math/scalar";

/** The ear stands on the line `x = rootXMm + rootSlope * y`, which follows the edge of the face. */
export interface EarShape {
  readonly rootXMm: number;
  readonly rootSlope: number;
  readonly bottomYMm: number;
  readonly topYMm: number;
  /** How far the ear shows beyond the edge of the face. */
  readonly widthMm: number;
}

/** Protrusion as a fraction of the width, over the fraction of the height. */
export const EAR_PROFILE: Curve = [
  [0, 0.2],
  [0.025, 0.44],
  [0.1, 0.66],
  [0.2, 0.73],
  [0.3, 0.77],
  [0.45, 0.91],
  [0.6, 0.96],
  [0.74, 1],
  [0.87, 0.93],
  [0.96, 0.75],
  [1, 0.48],
];
/** The helix curves back down to the head. */
const HELIX_ROOT: Curve = [
  [0.965, 0.2],
  [0.87, -0.05],
  [0.78, -0.3],
];
const LOBE_ROOT: Curve = [
  [0.04, -0.3],
  [0.015, -0.02],
];
export const UNIT_EAR_OUTLINE = new SplineCurve(
  [...LOBE_ROOT, ...EAR_PROFILE, ...HELIX_ROOT].map(([y, x]) => new Vector2(x, y)),
).getPoints(45);
/** Where less than this shows, the rest of the ear lies behind the face. */
const MIN_FULL_WIDTH_MM = 11;

/** Maps fractions of the ear's width and height to millimetres. */
export function getEarPoint(shape: EarShape, across: number, up: number): Vector2 {
  const y = lerp(shape.bottomYMm, shape.topYMm, up);
  const tipXMm = shape.rootXMm + shape.rootSlope * y + shape.widthMm;
  return new Vector2(tipXMm - (1 - across) * Math.max(shape.widthMm, MIN_FULL_WIDTH_MM), y);
}

/** The inverse of `getEarPoint` for the fraction of the width. */
export function getEarAcross(shape: EarShape, xMm: number, yMm: number): number {
  const tipXMm = shape.rootXMm + shape.rootSlope * yMm + shape.widthMm;
  return 1 - (tipXMm - xMm) / Math.max(shape.widthMm, MIN_FULL_WIDTH_MM);
}
