/** Point sampling of the photo's green channel, which keeps strands sharp on a coarse grid. */
import { BYTES_PER_PIXEL } from "../image/photo";
import type { Size } from "../image/plane";
import type { Grid } from "../image/resample";
import { clamp } from "../math/scalar";

const GREEN_OFFSET = 1;

/**
 * `rowOffsets[row] + columnOffsets[column]` is the byte of the photo at the centre of a pixel of
 * `grid`, moved at least `marginPx` away from the photo's edges.
 */
export function computeGreenOffsets(
  photoSize: Size,
  { width, height, region }: Grid,
  marginPx: number,
) {
  const listCoordinates = (start: number, span: number, count: number, limit: number) =>
    new Int32Array(count).map((_, index) =>
      clamp(start + ((index + 0.5) * span) / count, marginPx, limit - 1 - marginPx),
    );
  const rows = listCoordinates(region.top, region.height, height, photoSize.height);
  const columns = listCoordinates(region.left, region.width, width, photoSize.width);
  return {
    rowOffsets: rows.map((y) => y * photoSize.width * BYTES_PER_PIXEL),
    columnOffsets: columns.map((x) => x * BYTES_PER_PIXEL + GREEN_OFFSET),
  };
}
