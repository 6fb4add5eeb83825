/** Decides whether hair hangs below an ear: loose hair, a ponytail or a long nape. */
import type { HairAnalysis } from "../hair/analyze-hair";
import type { Plane } from "../image/plane";
import type { Ear } from "./ears/ear-outline";

const MIN_HANGING_AREA_MM2 = 40;
/** Hair at higher values of the head mask is a sideburn or the edge of a beard. */
const MAX_HEAD_VALUE = 0.2;

export function detectLongHair(
  { bust, hairMask }: HairAnalysis,
  headMask: Plane,
  ear: Ear,
): boolean {
  let pixelCount = 0;
  for (let index = 0; index < hairMask.data.length; index++) {
    if (hairMask.data[index] < 0.5 || headMask.data[index] > MAX_HEAD_VALUE) continue;
    if (bust.y[index] < ear.bottomYMm && bust.x[index] * ear.side > 0) pixelCount++;
  }
  return pixelCount / bust.head.pixelsPerMm ** 2 > MIN_HANGING_AREA_MM2;
}
