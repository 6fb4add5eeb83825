/** Single strands are too thin for the segmentation; a ridge filter finds them near the hair. */
import { createPlane, type Plane } from "../image/plane";
import type { Subject } from "./subject";

const HALF_WIDTH_MM = 2.8;
const MAX_HAIR_DISTANCE_MM = 28;
/** How much darker than both sides a strand is: an absolute part and a relative one. */
const MIN_CONTRAST = 0.012;
const MIN_RELATIVE_CONTRAST = 0.045;

/** Returns 1 on thin dark lines. Horizontal lines are left out, since wrinkles run that way. */
export function findStrayStrands({ bust, hairDistanceMm }: Subject): Plane {
  const { width, height, data } = bust.image.channels[1];
  const radius = Math.max(1, Math.round(HALF_WIDTH_MM * bust.head.pixelsPerMm));
  const strands = createPlane(bust);
  for (let row = 0; row < height; row++) {
    for (let index = row * width + radius; index < (row + 1) * width - radius; index++) {
      if (hairDistanceMm.data[index] > MAX_HAIR_DISTANCE_MM) continue;
      const surround = Math.min(data[index - radius], data[index + radius]);
      if (surround - data[index] > MIN_CONTRAST + MIN_RELATIVE_CONTRAST * surround)
        strands.data[index] = 1;
    }
  }
  return strands;
}
