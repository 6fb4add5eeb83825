/** Distance transform by two chamfer passes. Thresholding its result dilates or erodes a mask. */
import { createPlane, generatePlane, type Plane } from "./plane";

/** The distance in a plane that has no selected pixel. */
const MAX_DISTANCE_PX = 1e4;
/** Step lengths that minimize the error against the Euclidean distance (Borgefors 1986). */
const AXIAL_STEP = 0.955;
const DIAGONAL_STEP = 1.369;

/** Sweeps from the first pixel to the last if `direction` is 1, and back if it is -1. */
function propagateDistance({ width, height, data }: Plane, direction: 1 | -1): void {
  let index = direction > 0 ? 0 : data.length - 1;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++, index += direction) {
      let distance = data[index];
      if (distance === 0) continue;
      const previousRowIndex = row > 0 ? index - direction * width : index;
      const backStep = column > 0 ? direction : 0;
      const forwardStep = column < width - 1 ? direction : 0;
      const beside = data[index - backStep] + AXIAL_STEP;
      const above = data[previousRowIndex] + AXIAL_STEP;
      const aboveBehind = data[previousRowIndex - backStep] + DIAGONAL_STEP;
      const aboveAhead = data[previousRowIndex + forwardStep] + DIAGONAL_STEP;
      if (beside < distance) distance = beside;
      if (above < distance) distance = above;
      if (aboveBehind < distance) distance = aboveBehind;
      if (aboveAhead < distance) distance = aboveAhead;
      data[index] = distance;
    }
  }
}

/** Returns the distance in pixels to the nearest pixel at which `mask` exceeds 0.5. */
export function computeDistancePx(mask: Plane): Plane {
  const distance = createPlane(mask);
  const { data } = distance;
  for (let index = 0; index < data.length; index++) {
    data[index] = mask.data[index] > 0.5 ? 0 : MAX_DISTANCE_PX;
  }
  propagateDistance(distance, 1);
  propagateDistance(distance, -1);
  return distance;
}

/** Returns the distance in pixels to the nearest pixel at which `mask` is below 0.5. */
export function computeInsetPx(mask: Plane): Plane {
  return computeDistancePx(generatePlane(mask, (index) => 1 - mask.data[index]));
}

/** Converts `distance` from pixels in place, and returns it. */
function convertToMm(distance: Plane, pixelsPerMm: number): Plane {
  const { data } = distance;
  for (let index = 0; index < data.length; index++) data[index] /= pixelsPerMm;
  return distance;
}

/** Like `computeDistancePx`, in millimetres. */
export function computeDistanceMm(mask: Plane, pixelsPerMm: number): Plane {
  return convertToMm(computeDistancePx(mask), pixelsPerMm);
}

/** Like `computeInsetPx`, in millimetres. */
export function computeInsetMm(mask: Plane, pixelsPerMm: number): Plane {
  return convertToMm(computeInsetPx(mask), pixelsPerMm);
}

/** Returns the distance in millimetres from the edge of `mask`; negative where it exceeds 0.5. */
export function computeSignedDistanceMm(mask: Plane, pixelsPerMm: number): Plane {
  const distance = computeDistanceMm(mask, pixelsPerMm);
  const inset = computeInsetMm(mask, pixelsPerMm).data;
  for (let index = 0; index < inset.length; index++) distance.data[index] -= inset[index];
  return distance;
}
