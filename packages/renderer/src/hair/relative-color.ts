/** Colour measures that do not depend on the light: relative to white or to the skin. */
import { createRgb, encodeSrgb, getLuminance, lerpRgb, scaleRgb, type Rgb } from "../image/color";
import { clamp } from "../math/scalar";
import type { Scene } from "../scene/scene";

const WHITE_WARMTH_GAIN = 0.6;
/** How the red-blue difference of white divides between raising red and lowering blue. */
const WARMTH_SHARES = { red: 0.4, blue: 0.6 };
/** Added to the divisor of the saturation, which bounds its noise in shadows. */
const SHADOW_OFFSET = 0.03;
const MIN_SKIN_SATURATION = 0.1;
const SCALP_YELLOWNESS_PER_REDNESS = 0.6;
/** The sRGB black level of a photo with full contrast. Any excess is haze, as from a backlight. */
const MAX_CLEAR_BLACK_LEVEL = 0.08;
/** A higher black level means that the head has no dark part, as with white hair and closed eyes. */
const MAX_HAZE = 0.12;

/** Returns the scene's white without the pink cast that it takes from the skin and the sclera. */
export function getWhite({ lighting }: Scene): Rgb {
  const white = createRgb((channelIndex) => encodeSrgb(lighting.whiteLevel[channelIndex]));
  const luminance = getLuminance(white);
  const warmth = WHITE_WARMTH_GAIN * (white[0] - white[2]);
  return [
    luminance + WARMTH_SHARES.red * warmth,
    luminance,
    luminance - WARMTH_SHARES.blue * warmth,
  ];
}

export function getRelativeLuminance(scene: Scene, color: Rgb): number {
  return getLuminance(color) / getLuminance(getWhite(scene));
}

/** Like `getRelativeLuminance`, less the haze that makes black hair look grey. */
export function getDehazedLuminance(scene: Scene, color: Rgb): number {
  const blackLevel = encodeSrgb(getLuminance(scene.lighting.blackLevel));
  const haze = clamp(blackLevel - MAX_CLEAR_BLACK_LEVEL, 0, MAX_HAZE);
  return (getLuminance(color) - haze) / (getLuminance(getWhite(scene)) - haze);
}

export function getSaturation([red, , blue]: Rgb): number {
  return (red - blue) / (red + SHADOW_OFFSET);
}

/** Returns the red-blue saturation of `color` as a fraction of the skin's; negative for blue. */
export function getRelativeSaturation({ skinColor }: Scene, color: Rgb): number {
  return getSaturation(color) / Math.max(MIN_SKIN_SATURATION, getSaturation(skinColor));
}

export function balanceWhite(color: Rgb, white: Rgb): Rgb {
  return createRgb((channelIndex) => color[channelIndex] / (white[channelIndex] + Number.EPSILON));
}

/** Returns the white-balanced green minus blue of `color`, per green, beyond that of a scalp tint. */
export function getYellowExcess(scene: Scene, color: Rgb): number {
  const [red, green, blue] = balanceWhite(color, getWhite(scene));
  const scalpYellowness = SCALP_YELLOWNESS_PER_REDNESS * Math.abs(red - green);
  return (green - blue - scalpYellowness) / (green + SHADOW_OFFSET);
}

export function desaturateColor(scene: Scene, color: Rgb, fraction: number): Rgb {
  return lerpRgb(color, scaleRgb(getWhite(scene), getRelativeLuminance(scene, color)), fraction);
}

export function limitLuminance(color: Rgb, min: number, max: number): Rgb {
  const luminance = getLuminance(color) + Number.EPSILON;
  return scaleRgb(color, clamp(luminance, min, max) / luminance);
}
