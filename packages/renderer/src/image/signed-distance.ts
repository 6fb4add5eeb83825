import { computeDistanceMm, computeInsetMm } from "./distance";
import type { Plane } from "./plane";

/** Returns the distance in millimetres from the edge of `mask`; negative where it exceeds 0.5. */
export function computeSignedDistanceMm(mask: Plane, pixelsPerMm: number): Plane {
  const distance = computeDistanceMm(mask, pixelsPerMm);
  const inset = computeInsetMm(mask, pixelsPerMm).data;
  for (let index = 0; index < inset.length; index++) distance.data[index] -= inset[index];
  return distance;
}
