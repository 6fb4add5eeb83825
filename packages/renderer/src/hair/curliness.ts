/** Curliness from how fast the strand direction turns: over a lock for curls, within a pixel for coils. */
import { computeInsetMm } from "../image/distance";
import type { Plane } from "../image/plane";
import { evaluateCurve, lerp, type Curve } from "../math/scalar";
import type { Bust } from "./bust";

const LOCK_SIZE_MM = 20;
/** Nearer to the hair's outline, the direction is that of the outline. */
const MIN_INSET_MM = 5;
/** Over the alignment of the directions within a lock, from 0 to 1. */
const CURLINESS_CURVE: Curve = [
  [0.55, 0.7],
  [0.76, 0.5],
  [0.85, 0.25],
  [0.94, 0],
];
/** Over the mean coherence times the alignment: the weight of coily hair. */
const COIL_WEIGHT_CURVE: Curve = [
  [0.095, 1],
  [0.125, 0],
];
/** Over the mean contrast: a bare scalp has no strand direction either, but it is smooth. */
const VISIBILITY_CURVE: Curve = [
  [0.5, 0],
  [0.75, 1],
];

/** Returns 0 for straight hair, about 0.3 for wavy, 0.6 for curly and 1 for coily hair. */
export function measureCurliness({ width, height, head, strands }: Bust, hairMask: Plane): number {
  const lockSizePx = Math.round(LOCK_SIZE_MM * head.pixelsPerMm);
  const insetMm = computeInsetMm(hairMask, head.pixelsPerMm).data;
  let pixelCount = 0;
  let contrastSum = 0;
  let coherenceSum = Number.EPSILON;
  let lockCoherenceSum = 0;
  for (let top = 0; top < height; top += lockSizePx) {
    for (let left = 0; left < width; left += lockSizePx) {
      let cosineSum = 0;
      let sineSum = 0;
      for (let row = top; row < Math.min(top + lockSizePx, height); row++) {
        for (let column = left; column < Math.min(left + lockSizePx, width); column++) {
          const index = row * width + column;
          if (insetMm[index] < MIN_INSET_MM) continue;
          const cosine = strands.cosine.data[index];
          const sine = strands.sine.data[index];
          pixelCount++;
          cosineSum += cosine;
          sineSum += sine;
          coherenceSum += Math.sqrt(cosine * cosine + sine * sine);
          contrastSum += strands.contrast.data[index];
        }
      }
      lockCoherenceSum += Math.hypot(cosineSum, sineSum);
    }
  }
  if (pixelCount === 0) return 0;
  const curliness = evaluateCurve(CURLINESS_CURVE, lockCoherenceSum / coherenceSum);
  const coilWeight = evaluateCurve(COIL_WEIGHT_CURVE, lockCoherenceSum / pixelCount);
  return lerp(curliness, 1, coilWeight) * evaluateCurve(VISIBILITY_CURVE, contrastSum / pixelCount);
}
