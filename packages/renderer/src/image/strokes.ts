/** Distance fields of polylines, and soft strokes painted with them. Lengths are in pixels. */
import { clamp, lerp, smoothstep } from "../math/scalar";
import { createPlane, type Plane, type Point, type Size } from "./plane";

interface PathField {
  /** To the nearest point of the path, or `Infinity` beyond the field's reach. */
  readonly distance: Plane;
  /** Of the nearest point: 0 at the path's first vertex and 1 at its last. */
  readonly position: Float32Array;
  /** 1 on the side toward which +x turns into +y when it points along the path, otherwise 0. */
  readonly side: Uint8Array;
}

interface Stroke {
  readonly path: readonly Point[];
  /** The distance at which the stroke has faded out, on side 0 and on side 1 of the path. */
  readonly radii: readonly [number, number];
  readonly value: number;
}

/** A stroke fades in and out over this fraction of its path. */
const TAPER_FRACTION = 0.3;
const END_OPACITY = 0.35;

/** The field is exact within `reach` of `path`. */
function computePathField(size: Size, path: readonly Point[], reach: number): PathField {
  const distance = createPlane(size, Infinity);
  const { width, height, data } = distance;
  const position = new Float32Array(data.length);
  const side = new Uint8Array(data.length);
  for (let segmentIndex = 0; segmentIndex < path.length - 1; segmentIndex++) {
    const { x, y } = path[segmentIndex];
    const spanX = path[segmentIndex + 1].x - x;
    const spanY = path[segmentIndex + 1].y - y;
    const squaredLength = spanX * spanX + spanY * spanY + Number.EPSILON;
    const left = Math.max(0, Math.floor(x + Math.min(0, spanX) - reach));
    const top = Math.max(0, Math.floor(y + Math.min(0, spanY) - reach));
    const right = Math.min(width, x + Math.max(0, spanX) + reach);
    const bottom = Math.min(height, y + Math.max(0, spanY) + reach);
    for (let row = top; row < bottom; row++) {
      for (let column = left; column < right; column++) {
        const offsetX = column + 0.5 - x;
        const offsetY = row + 0.5 - y;
        const along = clamp((offsetX * spanX + offsetY * spanY) / squaredLength);
        const length = Math.sqrt((offsetX - along * spanX) ** 2 + (offsetY - along * spanY) ** 2);
        const index = row * width + column;
        if (length >= data[index]) continue;
        data[index] = length;
        position[index] = (segmentIndex + along) / (path.length - 1);
        side[index] = spanX * offsetY > spanY * offsetX ? 1 : 0;
      }
    }
  }
  return { distance, position, side };
}

/** Blends `plane` toward the stroke's value. Unequal radii give one hard edge, as under a fold. */
export function drawStroke(plane: Plane, { path, radii, value }: Stroke): void {
  const { distance, position, side } = computePathField(plane, path, Math.max(...radii));
  const meanRadius = (radii[0] + radii[1]) / 2;
  for (let index = 0; index < position.length; index++) {
    if (distance.data[index] === Infinity) continue;
    const taper = smoothstep(0, TAPER_FRACTION, Math.min(position[index], 1 - position[index]));
    // Both sides meet at the ends, where unequal radii would leave a step.
    const radius = lerp(meanRadius, radii[side[index]], Math.sqrt(taper));
    const opacity = lerp(END_OPACITY, 1, taper) * smoothstep(radius, 0, distance.data[index]);
    plane.data[index] = lerp(plane.data[index], value, opacity);
  }
}
