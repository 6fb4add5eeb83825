/** Exact signed distance to a polygon. Its zero contour can be magnified without steps. */
import { clamp } from "../math/scalar";
import { fillPolygon } from "../raster/polygon";
import { createPlane, type Plane, type Point, type Size } from "./plane";

/** Lowers `squaredDistances` to those of the segment, within `reachPx` of it. */
function addSegment(squaredDistances: Plane, start: Point, end: Point, reachPx: number): void {
  const { width, height, data } = squaredDistances;
  const spanX = end.x - start.x;
  const spanY = end.y - start.y;
  const squaredLength = spanX * spanX + spanY * spanY + Number.EPSILON;
  const left = clamp(Math.min(start.x, end.x) - reachPx, 0, width) | 0;
  const right = clamp(Math.max(start.x, end.x) + reachPx + 1, 0, width) | 0;
  const top = clamp(Math.min(start.y, end.y) - reachPx, 0, height) | 0;
  const bottom = clamp(Math.max(start.y, end.y) + reachPx + 1, 0, height) | 0;
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const x = column + 0.5 - start.x;
      const y = row + 0.5 - start.y;
      const fraction = clamp((x * spanX + y * spanY) / squaredLength);
      const offsetX = x - fraction * spanX;
      const offsetY = y - fraction * spanY;
      const index = row * width + column;
      data[index] = Math.min(data[index], offsetX * offsetX + offsetY * offsetY);
    }
  }
}

/** Returns millimetres, positive inside `polygon` and clamped to `maxDistanceMm` on both sides. */
export function computePolygonInsetMm(
  size: Size,
  polygon: readonly Point[],
  pixelsPerMm: number,
  maxDistanceMm: number,
): Plane {
  const reachPx = maxDistanceMm * pixelsPerMm;
  const distances = createPlane(size, reachPx * reachPx);
  polygon.forEach((start, index) =>
    addSegment(distances, start, polygon[(index + 1) % polygon.length], reachPx),
  );
  const interior = fillPolygon(size, polygon).data;
  const { data } = distances;
  for (let index = 0; index < data.length; index++) {
    data[index] = ((2 * interior[index] - 1) * Math.sqrt(data[index])) / pixelsPerMm;
  }
  return distances;
}
