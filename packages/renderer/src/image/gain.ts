/** Dodging and burning: multiplies the photo by a smooth factor, which keeps its detail. */
import type { Image } from "./image";
import { BYTES_PER_PIXEL, type Photo } from "./photo";
import type { Grid } from "./resample";
import { createRowMagnifier } from "./row-magnifier";

/** Multiplies each sRGB component of `photo` by the same channel of `gain`, given on `grid`. */
export function applyGain(photo: Photo, { region }: Grid, gain: Image): void {
  const { data } = photo;
  const readers = gain.channels.map((channel) => createRowMagnifier(channel, region));
  for (let row = 0; row < region.height; row++) {
    const [red, green, blue] = readers.map((readRow) => readRow(row));
    let offset = ((region.top + row) * photo.width + region.left) * BYTES_PER_PIXEL;
    for (let column = 0; column < region.width; column++, offset += BYTES_PER_PIXEL) {
      if (green[column] === 1) continue;
      data[offset] *= red[column];
      data[offset + 1] *= green[column];
      data[offset + 2] *= blue[column];
    }
  }
}
