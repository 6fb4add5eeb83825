/** The limits beyond which a reconstruction no longer looks like the photo. */
import { readLandmarkColors } from "../hair/hair-samples";
import { computeTrimmedMean, getLuminance } from "../image/color";
import { RenderError } from "../render-error";
import type { Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";
import type { Background } from "./background";
import type { Torso } from "./torso";

const MAX_CLUTTER_AREA_MM2 = 15_000;
/** With less of them in view, what the background and the clothes look like is unknown. */
const MIN_BACKGROUND_AREA_MM2 = 500;
const MIN_CLOTHING_AREA_MM2 = 400;
const MAX_PLAIN_TORSO_AREA_MM2 = 26_000;
/** Patch synthesis cannot invent a collar, a strap or a bold pattern over a larger area. */
const MAX_PATTERNED_TORSO_AREA_MM2 = 3000;
const MAX_PLAIN_CLOTHING_CONTRAST = 0.45;

/** `[left, right]`: landmarks on the skin just below the eye. */
const UNDER_EYE_INDICES = [
  [230, 229],
  [450, 449],
];
const UNDER_EYE_PATCH: Patch = { halfWidthMm: 3, halfHeightMm: 2, stepMm: 1 };
/** Relative to lit skin. */
const MIN_UNDER_EYE_BRIGHTNESS = 0.4;

function assertAtMost(name: string, value: number, max: number): void {
  if (value <= max) return;
  throw new RenderError(
    "hair_not_removable",
    `${name}=${Math.round(value)}; expected at most ${max}`,
  );
}

/** Counts the eyes over which hair runs from the eyebrow down to the cheek. */
function countHiddenEyes(scene: Scene, hiddenBrowPoints: readonly boolean[][]): number {
  return UNDER_EYE_INDICES.filter((indices, sideIndex) => {
    const color = computeTrimmedMean(readLandmarkColors(scene, indices, UNDER_EYE_PATCH), 0.5, 0.9);
    const isDark = getLuminance(color) < MIN_UNDER_EYE_BRIGHTNESS * getLuminance(scene.skinColor);
    return isDark && !hiddenBrowPoints[sideIndex].includes(false);
  }).length;
}

/** Throws `RenderError` with `hair_not_removable` if a limit is exceeded. */
export function assertRemovable(
  scene: Scene,
  hiddenBrowPoints: readonly boolean[][],
  background: Background,
  visibleTorso: Torso | undefined,
): void {
  assertAtMost("hiddenEyeCount", countHiddenEyes(scene, hiddenBrowPoints), 0);
  assertAtMost("clutterAreaMm2", background.synthesizedAreaMm2, MAX_CLUTTER_AREA_MM2);
  if (background.sourceAreaMm2 < MIN_BACKGROUND_AREA_MM2) {
    throw new RenderError(
      "hair_not_removable",
      `backgroundAreaMm2=${Math.round(background.sourceAreaMm2)}; expected at least ${MIN_BACKGROUND_AREA_MM2}`,
    );
  }
  if (!visibleTorso) return;
  const isPlain =
    visibleTorso.clothingAreaMm2 >= MIN_CLOTHING_AREA_MM2 &&
    visibleTorso.clothingContrast <= MAX_PLAIN_CLOTHING_CONTRAST;
  assertAtMost(
    "torsoAreaMm2",
    visibleTorso.areaMm2,
    isPlain ? MAX_PLAIN_TORSO_AREA_MM2 : MAX_PATTERNED_TORSO_AREA_MM2,
  );
}
