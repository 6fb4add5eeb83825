import type { PixelPoint } from "../types";

export type Vector = PixelPoint;

export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function addVectors(first: Vector, second: Vector): Vector {
  return { x: first.x + second.x, y: first.y + second.y, z: first.z + second.z };
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return { x: first.x - second.x, y: first.y - second.y, z: first.z - second.z };
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / Math.hypot(vector.x, vector.y, vector.z));
}

export function computeDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

/** Returns `start` at `fraction` 0 and `end` at 1, and extrapolates beyond them. */
export function interpolatePoint(start: PixelPoint, end: PixelPoint, fraction: number): PixelPoint {
  return addVectors(start, scaleVector(subtractVectors(end, start), fraction));
}

export function computeMidpoint(first: PixelPoint, second: PixelPoint): PixelPoint {
  return interpolatePoint(first, second, 0.5);
}

/** Ignores `z`. */
export function measurePlanarDistance(first: PixelPoint, second: PixelPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the angle at `vertex`, 0 to 180. Ignores `z`. */
export function measurePlanarAngleDeg(
  first: PixelPoint,
  vertex: PixelPoint,
  second: PixelPoint,
): number {
  const firstArm = subtractVectors(first, vertex);
  const secondArm = subtractVectors(second, vertex);
  const sine = firstArm.x * secondArm.y - firstArm.y * secondArm.x;
  const cosine = firstArm.x * secondArm.x + firstArm.y * secondArm.y;
  return Math.abs(Math.atan2(sine, cosine)) * DEGREES_PER_RADIAN;
}
