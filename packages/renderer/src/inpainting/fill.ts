/** A reconstructed surface at mask resolution, and its magnification into the photo row by row. */
import { findMaskBounds } from "../image/crop";
import type { Image } from "../image/image";
import { BYTES_PER_PIXEL, type Photo } from "../image/photo";
import type { Plane } from "../image/plane";
import type { Grid, Region } from "../image/resample";
import { blendAdjacentRows } from "../image/row-magnifier";
import { clamp, lerp } from "../math/scalar";
import { getEnclosingRegion, getPhotoToGrid } from "../scene/viewport";

export interface Fill {
  readonly grid: Grid;
  readonly image: Image;
  readonly alpha: Plane;
}

/** A mask at photo resolution. */
export interface Matte {
  readonly region: Region;
  readonly alpha: Plane;
}

/** A smaller opacity changes no 8-bit value. */
const MIN_OPACITY = 0.004;

/** Returns the part of the photo that `fill` changes. */
export function getFillRegion(photo: Photo, { grid, alpha }: Fill): Region {
  const bounds = findMaskBounds(alpha).applyMatrix4(getPhotoToGrid(grid).invert());
  return getEnclosingRegion(bounds, photo);
}

/** Returns, for each column of `region`, the fractional column of `grid` at its centre. */
export function mapColumns(grid: Grid, region: Region): Float32Array {
  const scale = grid.width / grid.region.width;
  return new Float32Array(region.width).map((_, column) =>
    clamp((region.left + column + 0.5 - grid.region.left) * scale - 0.5, 0, grid.width - 1),
  );
}

/** Writes the values of `plane` along `photoRow` to `output`, and repeats the last one. */
export function interpolateRow(
  plane: Plane,
  { region }: Grid,
  photoRow: number,
  output: Float32Array,
): void {
  const { width, height } = plane;
  const y = clamp(((photoRow + 0.5 - region.top) * height) / region.height - 0.5, 0, height - 1);
  blendAdjacentRows(plane, y, output);
  output[width] = output[width - 1];
}

/**
 * Draws `fill`, modulated by a repeating `texture` of relative deviations. If `foreground` is
 * given, the fill stays behind it and within its region.
 */
export function compositeFill(photo: Photo, fill: Fill, texture: Plane, foreground?: Matte): void {
  const region = foreground?.region ?? getFillRegion(photo, fill);
  const { left, top, width, height } = region;
  const columns = mapColumns(fill.grid, region);
  const planes = [...fill.image.channels, fill.alpha];
  const rows = planes.map(() => new Float32Array(fill.grid.width + 1));
  const unoccluded = new Float32Array(width);
  for (let row = 0; row < height; row++) {
    planes.forEach((plane, index) => interpolateRow(plane, fill.grid, top + row, rows[index]));
    const textureOffset = (row % texture.height) * texture.width;
    blendRow(
      photo.data.subarray(((top + row) * photo.width + left) * BYTES_PER_PIXEL),
      rows,
      columns,
      foreground?.alpha.data.subarray(row * width) ?? unoccluded,
      texture.data.subarray(textureOffset, textureOffset + texture.width),
    );
  }
}

/** Magnifies and blends in one pass, which takes half the time of an intermediate layer. */
function blendRow(
  pixels: Uint8ClampedArray,
  [red, green, blue, alpha]: readonly Float32Array[],
  columns: Float32Array,
  occlusion: Float32Array,
  texture: Float32Array,
): void {
  for (let column = 0; column < columns.length; column++) {
    const first = columns[column] | 0;
    if (occlusion[column] === 1 || alpha[first] + alpha[first + 1] < MIN_OPACITY) continue;
    const fraction = columns[column] - first;
    const opacity = lerp(alpha[first], alpha[first + 1], fraction) * (1 - occlusion[column]);
    const gain = 255 * (1 + texture[column % texture.length]);
    const offset = column * BYTES_PER_PIXEL;
    pixels[offset] = lerp(
      pixels[offset],
      gain * lerp(red[first], red[first + 1], fraction),
      opacity,
    );
    pixels[offset + 1] = lerp(
      pixels[offset + 1],
      gain * lerp(green[first], green[first + 1], fraction),
      opacity,
    );
    pixels[offset + 2] = lerp(
      pixels[offset + 2],
      gain * lerp(blue[first], blue[first + 1], fraction),
      opacity,
    );
  }
}
