/** Polar coordinates around the centre of each lens: a row is an angle and a column a radius. */
import type { Point } from "../image/plane";
import { getRayPoint, STEP_MM, type Strip } from "./strips";

const RAY_COUNT = 48;
const CENTER_MM = { x: 33, y: -4 };
/** Rays are stretched in x, so that a typical lens has a nearly constant radius. */
export const LENS_ASPECT_RATIO = 1.3;
const MIN_RADIUS_MM = 8;
const MAX_RADIUS_MM = 36;

export const RAY_ANGLES_RAD = Array.from(
  { length: RAY_COUNT },
  (_, index) => (2 * Math.PI * index) / RAY_COUNT,
);

function createPolarStrip(sign: -1 | 1): Strip {
  const rays = RAY_ANGLES_RAD.map((angleRad) => ({
    origin: { x: sign * CENTER_MM.x, y: CENTER_MM.y },
    direction: { x: sign * LENS_ASPECT_RATIO * Math.cos(angleRad), y: Math.sin(angleRad) },
  }));
  return { rays, minOffsetMm: MIN_RADIUS_MM, maxOffsetMm: MAX_RADIUS_MM };
}

/** `[left, right]`; each is the mirror image of the other. */
export const POLAR_STRIPS = [createPolarStrip(-1), createPolarStrip(1)];

/** Returns the frame-space position of a sample of `POLAR_STRIPS[side]`. */
export function getPolarPoint(side: number, column: number, row: number): Point {
  return getRayPoint(POLAR_STRIPS[side].rays[row], MIN_RADIUS_MM + column * STEP_MM);
}
