/** Detail transfer: carries the photo's finest texture along the offsets of a coarser quilt. */
import { getLuminance } from "../image/color";
import { computeLuminancePlane, type Image } from "../image/image";
import { readPhotoColor, type Photo } from "../image/photo";
import { createPlane, getPixelIndex, samplePlane, type Plane } from "../image/plane";
import type { Grid, Region } from "../image/resample";
import { NO_SOURCE } from "./quilting";
import type { TexturedFill } from "./texture-fill";

const BLACK_OFFSET = 0.02;

/**
 * Returns, for each pixel of `region`, the relative deviation that is too fine for the grid of
 * `fill`. `original` is the unedited `photo` on that grid.
 */
export function readFineTexture(
  photo: Photo,
  original: Grid & { readonly image: Image },
  { sourceIndices }: TexturedFill,
  region: Region,
): Plane {
  const { width } = original;
  const { left, top } = original.region;
  const scaleX = width / original.region.width;
  const scaleY = original.height / original.region.height;
  const luminance = computeLuminancePlane(original.image);
  const texture = createPlane(region);
  for (let row = 0; row < region.height; row++) {
    const y = region.top + row + 0.5 - top;
    for (let column = 0; column < region.width; column++) {
      const x = region.left + column + 0.5 - left;
      const index = getPixelIndex(original, x * scaleX, y * scaleY);
      const source = sourceIndices[index];
      if (source === NO_SOURCE) continue;
      const columnShift = (source % width) - (index % width);
      const sourceX = x + Math.round(columnShift / scaleX);
      const sourceY = y + Math.round((source - index - columnShift) / width / scaleY);
      const mean = samplePlane(luminance, sourceX * scaleX, sourceY * scaleY);
      const value = getLuminance(readPhotoColor(photo, left + sourceX, top + sourceY));
      texture.data[row * region.width + column] = (value - mean) / (mean + BLACK_OFFSET);
    }
  }
  return texture;
}
