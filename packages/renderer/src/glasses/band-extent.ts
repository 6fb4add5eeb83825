/**
 * Widens a traced line to the part of the frame that it runs along. Each border is the path that
 * encloses the most edges parallel to the line, and the least skin.
 */
import { getLuminance } from "../image/color";
import { createPlane, generatePlane, type Plane } from "../image/plane";
import { findSmoothPath } from "../image/smooth-path";
import { lerp, smoothstep } from "../math/scalar";
import type { Glasses } from "./detect-glasses";
import { LUMINANCE_OFFSET, sampleProfiles, sampleStrip, STEP_MM, type Ray } from "./strips";

/** Hair may overlap the face mesh this far. */
const HAIR_INSET_MM = 8;
const LASH_DISTANCE_MM = { full: 4, none: 7 };
/** Beyond this extent, a border pays for each sample of an eyebrow that it encloses. */
const USUAL_EXTENT_MM = 6;
const BROW_COST = 0.8;
const SMOOTH_CONTRAST_FRACTION = 0.5;
const MIN_EXTENT_MM = 0.5;
/** Relative to the luminance of lit skin. */
const DARKNESS = { skin: 0.7, frame: 0.45 };
const SKIN_COST = 0.8;
/** Smooth dark pixels are either frame or hair, so they count only if an edge follows. */
const DARK_COST = 0.15;
/** Both rims have the same width, so one shows the border that an eyebrow hides on the other. */
const MIRRORED_SCORE_WEIGHT = 0.4;
const PATH = { maxSlope: 5, maxBend: 5, slopeCost: 0.1, bendCost: 0.1 };

/** Returns the score of a border at each offset along `rays`, up to `maxExtentMm`. */
export function scoreBorders(
  { view, features, rimProfile }: Glasses,
  rays: readonly Ray[],
  maxExtentMm: number,
): Plane {
  const strip = { rays, minOffsetMm: 0, maxOffsetMm: maxExtentMm + STEP_MM };
  const { width, height, data } = sampleProfiles(view, strip);
  const brows = sampleStrip(view, features.brows, strip).data;
  const insetsMm = sampleStrip(view, features.faceInsetMm, strip).data;
  const eyeDistancesMm = sampleStrip(view, features.eyeDistanceMm, strip).data;
  const skinLuminance = getLuminance(view.skinColor);
  const totals = createPlane({ width: width - 1, height });
  for (let row = 0; row < height; row++) {
    let total = 0;
    for (let column = 1; column < width - 1; column++) {
      const index = row * width + column;
      const contrast = Math.abs(data[index + 1] - data[index - 1]);
      const hairWeight = Math.max(
        brows[index],
        smoothstep(HAIR_INSET_MM, 0, insetsMm[index]),
        smoothstep(LASH_DISTANCE_MM.none, LASH_DISTANCE_MM.full, eyeDistancesMm[index]),
      );
      const threshold = lerp(rimProfile.skinEdgeContrast, rimProfile.hairEdgeContrast, hairWeight);
      const edge = smoothstep(SMOOTH_CONTRAST_FRACTION, 1, contrast / threshold);
      const luminance = (Math.exp(data[index]) - LUMINANCE_OFFSET) / skinLuminance;
      const cost = lerp(SKIN_COST, DARK_COST, smoothstep(DARKNESS.skin, DARKNESS.frame, luminance));
      total += lerp(-cost, 1, edge);
      if (column * STEP_MM > USUAL_EXTENT_MM) total -= BROW_COST * brows[index];
      totals.data[row * totals.width + column] = total;
    }
  }
  return totals;
}

/** Returns the offset in millimetres of the best smooth border in each row of `scores`. */
export function traceBorder(scores: Plane, isClosed = false): number[] {
  return findSmoothPath(scores, { ...PATH, isClosed }).map((column) =>
    Math.max(MIN_EXTENT_MM, column * STEP_MM),
  );
}

/** Like `traceBorder`, for the closed borders of the left and the right rim. */
export function traceMirroredBorders(scoresBySide: readonly Plane[]): number[][] {
  return scoresBySide.map((scores, side) => {
    const mirrored = scoresBySide[1 - side].data;
    const blended = generatePlane(scores, (index) =>
      lerp(scores.data[index], mirrored[index], MIRRORED_SCORE_WEIGHT),
    );
    return traceBorder(blended, true);
  });
}
