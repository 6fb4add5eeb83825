/** Dodging: multiplies the photo by a smooth factor, which keeps its detail. */
import type { Image } from "../image/image";
import { BYTES_PER_PIXEL, type Photo } from "../image/photo";
import type { Grid } from "../image/resample";
import { lerp } from "../math/scalar";
import { interpolateRow, mapColumns } from "./fill";

function isNeutral(factors: Float32Array): boolean {
  for (let index = 0; index < factors.length; index++) {
    if (factors[index] !== 1) return false;
  }
  return true;
}

/**
 * Multiplies each sRGB component of `photo` by the same channel of `gain`, given on `grid`.
 * Pixels whose green gain is 1 are skipped.
 */
export function applyGain(photo: Photo, grid: Grid, gain: Image): void {
  const { region } = grid;
  const { data } = photo;
  const columns = mapColumns(grid, region);
  const [red, green, blue] = gain.channels.map(() => new Float32Array(grid.width + 1));
  for (let row = region.top; row < region.top + region.height; row++) {
    interpolateRow(gain.channels[1], grid, row, green);
    if (isNeutral(green)) continue;
    interpolateRow(gain.channels[0], grid, row, red);
    interpolateRow(gain.channels[2], grid, row, blue);
    for (let column = 0; column < columns.length; column++) {
      const first = columns[column] | 0;
      if (green[first] === 1 && green[first + 1] === 1) continue;
      const fraction = columns[column] - first;
      const offset = (row * photo.width + region.left + column) * BYTES_PER_PIXEL;
      data[offset] *= lerp(red[first], red[first + 1], fraction);
      data[offset + 1] *= lerp(green[first], green[first + 1], fraction);
      data[offset + 2] *= lerp(blue[first], blue[first + 1], fraction);
    }
  }
}
