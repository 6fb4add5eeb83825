import { computeTrimmedMean, type Rgb } from "../src/image/color";
import { BYTES_PER_PIXEL, type Photo } from "../src/image/photo";
import type { Point } from "../src/image/plane";
import { getPatchPositions, readColors } from "../src/scene/patches";
import type { Scene } from "../src/scene/scene";

/** Returns the centres of the pixels in which a component differs by over `tolerance` 8-bit levels. */
export function findChangedPixels(before: Photo, after: Photo, tolerance = 0): Point[] {
  const points: Point[] = [];
  const isChanged = (offset: number) =>
    Math.abs(before.data[offset] - after.data[offset]) > tolerance;
  const [beforePixels, afterPixels] = [before, after].map(
    ({ width, height, data }) => new Int32Array(data.buffer, data.byteOffset, width * height),
  );
  for (let index = 0; index < beforePixels.length; index++) {
    if (beforePixels[index] === afterPixels[index]) continue;
    const offset = index * BYTES_PER_PIXEL;
    if (isChanged(offset) || isChanged(offset + 1) || isChanged(offset + 2)) {
      points.push({ x: (index % before.width) + 0.5, y: Math.floor(index / before.width) + 0.5 });
    }
  }
  return points;
}

/** Returns the mean sRGB colour within `radiusMm` of the image position `center`. */
export function measureMeanColor({ photo, head }: Scene, center: Point, radiusMm = 3): Rgb {
  const patch = { halfWidthMm: radiusMm, halfHeightMm: radiusMm, stepMm: radiusMm / 6 };
  return computeTrimmedMean(readColors(photo, getPatchPositions(head, center, patch)), 0, 1);
}
