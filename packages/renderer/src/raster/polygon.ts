/** Scanline polygon fill with the even-odd rule. */
import { createPlane, type Plane, type Point, type Size } from "../image/plane";
import { clamp, lerp } from "../math/scalar";

/** Sets `plane` to 1 at the pixel centres inside `polygon`. */
export function drawPolygon(plane: Plane, polygon: readonly Point[]): void {
  const ordinates = polygon.map((point) => point.y);
  const endRow = Math.min(plane.height, Math.max(...ordinates));
  for (let row = Math.max(0, Math.floor(Math.min(...ordinates))); row < endRow; row++) {
    const y = row + 0.5;
    const crossings: number[] = [];
    let start = polygon[polygon.length - 1];
    for (const end of polygon) {
      if (start.y <= y !== end.y <= y) {
        const x = lerp(start.x, end.x, (y - start.y) / (end.y - start.y));
        crossings.push(row * plane.width + clamp(Math.round(x), 0, plane.width));
      }
      start = end;
    }
    crossings.sort((first, second) => first - second);
    for (let index = 0; index < crossings.length; index += 2) {
      plane.data.fill(1, crossings[index], crossings[index + 1]);
    }
  }
}

/** Returns a plane that is 1 inside `polygon` and 0 elsewhere. */
export function fillPolygon(size: Size, polygon: readonly Point[]): Plane {
  const plane = createPlane(size);
  drawPolygon(plane, polygon);
  return plane;
}
