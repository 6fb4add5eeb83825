/** Detects hair over an eye, which no fill can replace, by the darkness of the skin below the eye. */
import { readLandmarkColors } from "../hair/hair-samples";
import { computeTrimmedMean, getLuminance } from "../image/color";
import type { Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";

/** `[left, right]`: landmarks on the skin just below the eye. */
const UNDER_EYE_INDICES = [
  [230, 229],
  [450, 449],
];
const UNDER_EYE_PATCH: Patch = { halfWidthMm: 3, halfHeightMm: 2, stepMm: 1 };
/** Relative to lit skin. */
const MIN_UNDER_EYE_BRIGHTNESS = 0.4;

/** Counts the eyes over which hair runs from the eyebrow down to the cheek. */
export function countHiddenEyes(scene: Scene, hiddenBrowPoints: readonly boolean[][]): number {
  return UNDER_EYE_INDICES.filter((indices, sideIndex) => {
    const color = computeTrimmedMean(readLandmarkColors(scene, indices, UNDER_EYE_PATCH), 0.5, 0.9);
    const isDark = getLuminance(color) < MIN_UNDER_EYE_BRIGHTNESS * getLuminance(scene.skinColor);
    return isDark && !hiddenBrowPoints[sideIndex].includes(false);
  }).length;
}
