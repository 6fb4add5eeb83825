import type { Rgb } from "./color";
import { createImage, type Image } from "./image";
import { getPixelIndex, type Size } from "./plane";
import type { Grid, Region } from "./resample";

/** The decoded photo: 8-bit sRGB in RGBA order. */
export interface Photo extends Size {
  readonly data: Uint8ClampedArray;
}

export const BYTES_PER_PIXEL = 4;

/** Returns the colour of the pixel that contains (x, y), or of the nearest pixel on the border. */
export function readPhotoColor(photo: Photo, x: number, y: number): Rgb {
  const offset = getPixelIndex(photo, x, y) * BYTES_PER_PIXEL;
  return [photo.data[offset] / 255, photo.data[offset + 1] / 255, photo.data[offset + 2] / 255];
}

/** Like `readPhotoColor`, for the channel that has the least noise. */
export function readPhotoGreen(photo: Photo, x: number, y: number): number {
  return photo.data[getPixelIndex(photo, x, y) * BYTES_PER_PIXEL + 1] / 255;
}

/** Returns the mean green of the four pixels `radiusPx` to the left, right, top and bottom of (x, y). */
export function readSurroundingGreen(photo: Photo, x: number, y: number, radiusPx: number): number {
  const horizontalSum =
    readPhotoGreen(photo, x - radiusPx, y) + readPhotoGreen(photo, x + radiusPx, y);
  const verticalSum =
    readPhotoGreen(photo, x, y - radiusPx) + readPhotoGreen(photo, x, y + radiusPx);
  return (horizontalSum + verticalSum) / 4;
}

export function clonePhoto({ width, height, data }: Photo): Photo {
  return { width, height, data: data.slice() };
}

/** Writes to `sums` the area-weighted sum of the photo rows that `row` of `grid` covers. */
function sumRows(
  { width, data }: Photo,
  { region, height }: Grid,
  row: number,
  sums: Float32Array,
) {
  const top = (row * region.height) / height;
  const bottom = ((row + 1) * region.height) / height;
  const byteCount = region.width * BYTES_PER_PIXEL;
  sums.fill(0);
  for (let sourceRow = top | 0; sourceRow < bottom; sourceRow++) {
    const weight = Math.min(sourceRow + 1, bottom) - Math.max(sourceRow, top);
    const rowOffset = ((region.top + sourceRow) * width + region.left) * BYTES_PER_PIXEL;
    for (let offset = 0; offset < byteCount; offset += BYTES_PER_PIXEL) {
      sums[offset] += data[rowOffset + offset] * weight;
      sums[offset + 1] += data[rowOffset + offset + 1] * weight;
      sums[offset + 2] += data[rowOffset + offset + 2] * weight;
    }
  }
}

function copyRegion({ width: photoWidth, data }: Photo, region: Region): Image {
  const { left, top, width, height } = region;
  const image = createImage(region);
  const [red, green, blue] = image.channels.map((channel) => channel.data);
  for (let row = 0; row < height; row++) {
    let offset = ((top + row) * photoWidth + left) * BYTES_PER_PIXEL;
    for (let index = row * width; index < (row + 1) * width; index++) {
      red[index] = data[offset] / 255;
      green[index] = data[offset + 1] / 255;
      blue[index] = data[offset + 2] / 255;
      offset += BYTES_PER_PIXEL;
    }
  }
  return image;
}

/** Copies the region of `grid` by area averaging. `grid` must not be finer than the photo. */
export function readImage(photo: Photo, grid: Grid): Image {
  const { width, height, region } = grid;
  if (width === region.width && height === region.height) return copyRegion(photo, region);
  const image = createImage(grid);
  const [red, green, blue] = image.channels.map((channel) => channel.data);
  const gain = (width * height) / (region.width * region.height * 255);
  const step = region.width / width;
  const sums = new Float32Array((region.width + 1) * BYTES_PER_PIXEL);
  for (let row = 0; row < height; row++) {
    sumRows(photo, grid, row, sums);
    for (let column = 0; column < width; column++) {
      const left = column * step;
      const right = left + step;
      let redSum = 0;
      let greenSum = 0;
      let blueSum = 0;
      for (let sourceColumn = left | 0; sourceColumn < right; sourceColumn++) {
        const start = sourceColumn > left ? sourceColumn : left;
        const end = sourceColumn + 1 < right ? sourceColumn + 1 : right;
        const offset = sourceColumn * BYTES_PER_PIXEL;
        redSum += sums[offset] * (end - start);
        greenSum += sums[offset + 1] * (end - start);
        blueSum += sums[offset + 2] * (end - start);
      }
      red[row * width + column] = redSum * gain;
      green[row * width + column] = greenSum * gain;
      blue[row * width + column] = blueSum * gain;
    }
  }
  return image;
}
