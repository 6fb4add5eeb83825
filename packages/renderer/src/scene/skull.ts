/** The cranium as a head-space ellipsoid that is squared off at the parietal ridge. */
import { Vector3, type Vector3Like } from "three";

export const SKULL_CENTER_MM: Vector3Like = { x: 0, y: 45, z: -43 };
export const SKULL_RADII_MM: Vector3Like = { x: 81, y: 91, z: 98 };

const UPPER_SQUARENESS = 0.13;
const LOWER_SQUARENESS = 0.45;

/** Returns a head-space unit vector. Azimuth 0 faces forward; elevation is positive upward. */
export function getSkullDirection(azimuthRad: number, elevationRad: number): Vector3 {
  return new Vector3().setFromSphericalCoords(1, Math.PI / 2 - elevationRad, azimuthRad);
}

/** Returns the head-space point `heightMm` above the skull in the unit `direction`. */
export function getSkullPoint(
  direction: Vector3Like,
  heightMm = 0,
  target = new Vector3(),
): Vector3 {
  const { x, y, z } = direction;
  const bulge = 1 + (y > 0 ? UPPER_SQUARENESS : LOWER_SQUARENESS) * x * x * y * y;
  return target.set(
    x * (SKULL_RADII_MM.x * bulge + heightMm),
    SKULL_CENTER_MM.y + y * (SKULL_RADII_MM.y * bulge + heightMm),
    SKULL_CENTER_MM.z + z * (SKULL_RADII_MM.z + heightMm),
  );
}
