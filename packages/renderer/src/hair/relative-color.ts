/** Colour measures that do not depend on the light: relative to white or to the skin. */
import { createRgb, encodeSrgb, getLuminance, lerpRgb, scaleRgb, type Rgb } from "../image/color";
import { clamp } from "../math/scalar";
import type { Scene } from "../scene/scene";

const WHITE_WARMTH_GAIN = 0.6;

/** Returns the scene's white without the pink cast that it takes from the skin and the sclera. */
export function getWhite({ lighting }: Scene): Rgb {
  const white = createRgb((channelIndex) => encodeSrgb(lighting.whiteLevel[channelIndex]));
  const luminance = getLuminance(white);
  const warmth = WHITE_WARMTH_GAIN * (white[0] - white[2]);
  return [luminance + 0.4 * warmth, luminance, luminance - 0.6 * warmth];
}

export function getRelativeLuminance(scene: Scene, color: Rgb): number {
  return getLuminance(color) / getLuminance(getWhite(scene));
}

export function getSaturation([red, , blue]: Rgb): number {
  return (red - blue) / (red + 0.03);
}

/** Returns the red-blue saturation of `color` as a fraction of the skin's; negative for blue. */
export function getRelativeSaturation({ skinColor }: Scene, color: Rgb): number {
  return getSaturation(color) / Math.max(0.1, getSaturation(skinColor));
}

export function desaturateColor(scene: Scene, color: Rgb, fraction: number): Rgb {
  return lerpRgb(color, scaleRgb(getWhite(scene), getRelativeLuminance(scene, color)), fraction);
}

export function limitLuminance(color: Rgb, min: number, max: number): Rgb {
  const luminance = getLuminance(color) + Number.EPSILON;
  return scaleRgb(color, clamp(luminance, min, max) / luminance);
}
