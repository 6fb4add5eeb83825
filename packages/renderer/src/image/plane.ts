/**
 * Single-channel floating-point rasters: masks, depth and colour channels. Coordinates are
 * continuous, so the centre of the pixel in `column` and `row` is (column + 0.5, row + 0.5).
 */
import { clamp } from "../math/scalar";

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Plane extends Size {
  /** Row-major values. */
  readonly data: Float32Array;
}

/** Rounds up to whole pixels. `| 0` makes V8 store integers, which keeps pixel indexing fast. */
export function scaleSize({ width, height }: Size, factor: number): Size {
  return { width: Math.ceil(width * factor) | 0, height: Math.ceil(height * factor) | 0 };
}

export function createPlane({ width, height }: Size, initialValue = 0): Plane {
  const data = new Float32Array(width * height);
  if (initialValue !== 0) data.fill(initialValue);
  return { width, height, data };
}

export function clonePlane({ width, height, data }: Plane): Plane {
  return { width, height, data: data.slice() };
}

/** Calls `getValue` once per pixel. A plain loop is several times faster on large planes. */
export function generatePlane(
  size: Size,
  getValue: (index: number, column: number, row: number) => number,
): Plane {
  const plane = createPlane(size);
  const { width, height, data } = plane;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      data[index] = getValue(index, column, row);
    }
  }
  return plane;
}

/** Returns the index of the pixel that contains (x, y), or of the nearest pixel on the border. */
export function getPixelIndex({ width, height }: Size, x: number, y: number): number {
  return (clamp(y, 0, height - 1) | 0) * width + (clamp(x, 0, width - 1) | 0);
}

/** Bilinear sample with a clamped border. */
export function samplePlane({ width, height, data }: Plane, x: number, y: number): number {
  const clampedX = clamp(x - 0.5, 0, width - 1);
  const clampedY = clamp(y - 0.5, 0, height - 1);
  const column = clampedX | 0;
  const row = clampedY | 0;
  const upperIndex = row * width + column;
  const lowerIndex = row < height - 1 ? upperIndex + width : upperIndex;
  const columnStep = column < width - 1 ? 1 : 0;
  const fractionX = clampedX - column;
  const upper = data[upperIndex] + (data[upperIndex + columnStep] - data[upperIndex]) * fractionX;
  const lower = data[lowerIndex] + (data[lowerIndex + columnStep] - data[lowerIndex]) * fractionX;
  return upper + (lower - upper) * (clampedY - row);
}

export function multiplyPlanes(first: Plane, { data: factors }: Plane): Plane {
  const product = clonePlane(first);
  const { data } = product;
  const { length } = data;
  for (let index = 0; index < length; index++) data[index] *= factors[index];
  return product;
}

/** Returns the larger of the two values at each pixel. */
export function uniteMasks(first: Plane, { data: second }: Plane): Plane {
  const union = clonePlane(first);
  for (let index = 0; index < second.length; index++) {
    if (second[index] > union.data[index]) union.data[index] = second[index];
  }
  return union;
}
