/** Decides whether hair hangs below an ear: loose hair, a ponytail or a long nape. */
import type { HairAnalysis } from "../hair/analyze-hair";
import type { Plane } from "../image/plane";
import type { Ear } from "./ears/ear-outline";

/** An earring or the shaded rim of a jaw passes for less hair than this. */
const MIN_HANGING_AREA_MM2 = 120;
/** Hair at higher values of the head mask is a sideburn or the edge of a beard. */
const MAX_HEAD_VALUE = 0.2;

export function measureHangingAreaMm2(
  { bust, hairMask }: HairAnalysis,
  headMask: Plane,
  ear: Ear,
): number {
  let pixelCount = 0;
  for (let index = 0; index < hairMask.data.length; index++) {
    if (hairMask.data[index] < 0.5 || headMask.data[index] > MAX_HEAD_VALUE) continue;
    if (bust.y[index] < ear.bottomYMm && bust.x[index] * ear.side > 0) pixelCount++;
  }
  return pixelCount / bust.head.pixelsPerMm ** 2;
}

/**
 * Returns a decision per side. Opposite hanging hair, any area is a wisp of it, and hair that is
 * loose enough to cover the chest has wisps that the segmentation misses.
 */
export function detectLongHair(areasMm2: readonly number[], mayCoverChest: boolean): boolean[] {
  const isAnyLong = Math.max(...areasMm2) > MIN_HANGING_AREA_MM2;
  return areasMm2.map((areaMm2) => isAnyLong && (areaMm2 > 0 || mayCoverChest));
}
