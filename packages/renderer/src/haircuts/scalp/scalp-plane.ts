import { Vector3 } from "three";
import { generatePlane, type Plane } from "../../image/plane";
import { FAR_DEPTH } from "../../raster/triangles";
import { getCameraDirection } from "../../scene/head";
import { renderSkullDepth } from "../../scene/head-depth";
import { SKULL_CENTER_MM, SKULL_RADII_MM } from "../../scene/skull";
import type { BoundsMm, Viewport } from "../../scene/viewport";

export const SCALP_BOUNDS_MM: BoundsMm = { x: [-94, 94], y: [-10, 145], z: [-130, 50] };

/** Below the front edge of the skull mesh, its depth map shows the inside of the back. */
const MIN_FACING_COSINE = -0.2;

/** Calls `getValue` with the root and head-space point of each pixel of the skull; the others are 0. */
export function generateScalpPlane(
  viewport: Viewport,
  getValue: (root: Vector3, point: Vector3, index: number) => number,
): Plane {
  const depths = renderSkullDepth(viewport).data;
  const cameraDirection = getCameraDirection(viewport.head);
  const point = new Vector3();
  const root = new Vector3();
  return generatePlane(viewport, (index, column, row) => {
    if (depths[index] === FAR_DEPTH) return 0;
    point.set(column + 0.5, row + 0.5, depths[index]).applyMatrix4(viewport.head.imageToHead);
    root.subVectors(point, SKULL_CENTER_MM).divide(SKULL_RADII_MM).normalize();
    const isVisible =
      root.dot(cameraDirection) > MIN_FACING_COSINE && point.y > SCALP_BOUNDS_MM.y[0];
    return isVisible ? getValue(root, point, index) : 0;
  });
}
