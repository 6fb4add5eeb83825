import { Box3, Vector3 } from "three";
import { createPlane, type Plane } from "./plane";
import type { Region } from "./resample";

const MIN_MASK_VALUE = 0.004;

/** Returns the box, in the mask's pixels, in which `mask` is not zero. It may be empty. */
export function findMaskBounds({ width, height, data }: Plane): Box3 {
  const box = new Box3();
  const point = new Vector3();
  for (let row = 0; row < height; row++) {
    let first = 0;
    let last = width - 1;
    while (first <= last && data[row * width + first] < MIN_MASK_VALUE) first++;
    while (last > first && data[row * width + last] < MIN_MASK_VALUE) last--;
    if (first > last) continue;
    box.expandByPoint(point.set(first, row, 0)).expandByPoint(point.set(last + 1, row + 1, 0));
  }
  return box;
}

/** Copies `window`, given in whole pixels of `plane`. */
export function cropPlane(plane: Plane, window: Region): Plane {
  const cropped = createPlane(window);
  for (let row = 0; row < window.height; row++) {
    const start = (window.top + row) * plane.width + window.left;
    cropped.data.set(plane.data.subarray(start, start + window.width), row * window.width);
  }
  return cropped;
}
