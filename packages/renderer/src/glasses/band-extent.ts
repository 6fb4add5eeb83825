/**
 * Widens a traced line to the part of the frame that it runs along. Each border is the path that
 * encloses the most sharp edges and the least smooth skin.
 */
import { getLuminance } from "../image/color";
import { createPlane } from "../image/plane";
import { clamp, lerp, smoothstep } from "../math/scalar";
import type { Glasses } from "./detect-glasses";
import { sampleStrip, STEP_MM, type Ray } from "./front-view";
import { findSmoothPath } from "./smooth-path";

/** Luminances and their differences are relative to the luminance of the skin. */
const SMOOTH_CONTRAST_FRACTION = 0.45;
const SHARP_CONTRAST_RANGE = [0.1, 0.26] as const;
/** An edge of the frame must stand out this much from the texture of the skin. */
const SHARP_CONTRAST_PER_TEXTURE = 3.2;
/** Hair has strong edges of its own, so beside the face they count less. */
const HAIR_CONTRAST_GAIN = 0.55;
const HAIR_INSET_MM = 6;
const MIN_EXTENT_MM = 0.5;
const BROW_CONTRAST_GAIN = 0.25;
const DARKNESS = { skin: 0.55, frame: 0.35 };
const SKIN_COST = 0.7;
/** Smooth dark pixels are either frame or hair, so they count only if an edge follows. */
const DARK_COST = 0.12;
const BROW_COST = 0.3;
const PATH = { maxSlope: 5, maxBend: 5, slopeCost: 0.06, bendCost: 0.03 };

/** Returns how far the frame extends along each of `rays`, up to `maxExtentMm`. */
export function measureExtents(
  { view, features }: Glasses,
  rays: readonly Ray[],
  maxExtentMm: number,
  isClosed = false,
): number[] {
  const strip = { rays, minOffsetMm: 0, maxOffsetMm: maxExtentMm + STEP_MM };
  const { width, height, data } = sampleStrip(view, view.fineLuminance, strip);
  const brows = sampleStrip(view, features.brows, strip).data;
  const skinLuminance = getLuminance(view.skinColor);
  const insets = sampleStrip(view, features.faceInsetMm, strip).data;
  const sharpContrast = clamp(
    SHARP_CONTRAST_PER_TEXTURE * features.textureContrast,
    ...SHARP_CONTRAST_RANGE,
  );
  const totals = createPlane({ width: width - 1, height });
  for (let row = 0; row < height; row++) {
    let total = 0;
    for (let column = 1; column < width - 1; column++) {
      const index = row * width + column;
      const contrast = Math.abs(data[index + 1] - data[index - 1]) / skinLuminance;
      const gain =
        lerp(1, BROW_CONTRAST_GAIN, brows[index]) *
        lerp(HAIR_CONTRAST_GAIN, 1, clamp(insets[index] / HAIR_INSET_MM));
      const edge = smoothstep(SMOOTH_CONTRAST_FRACTION, 1, (gain * contrast) / sharpContrast);
      const darkness = smoothstep(DARKNESS.skin, DARKNESS.frame, data[index] / skinLuminance);
      const cost = lerp(SKIN_COST, lerp(DARK_COST, BROW_COST, brows[index]), darkness);
      total += lerp(-cost, 1, edge);
      totals.data[row * totals.width + column] = total;
    }
  }
  return findSmoothPath(totals, { ...PATH, isClosed }).map((column) =>
    Math.max(MIN_EXTENT_MM, column * STEP_MM),
  );
}
