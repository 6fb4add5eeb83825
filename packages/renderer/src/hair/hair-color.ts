/**
 * Hair colour as a mixture of pigmented and grey strands. Saturation is measured relative to the
 * skin and luminance relative to white, so that neither depends on the light.
 */
import { computeTrimmedMean, getLuminance, lerpRgb, scaleRgb, type Rgb } from "../image/color";
import { evaluateCurve, lerp, type Curve } from "../math/scalar";
import { readColors } from "../scene/patches";
import type { Scene } from "../scene/scene";
import { LUMINANCE_RANKS, type HairSample } from "./hair-samples";
import {
  desaturateColor,
  getDehazedLuminance,
  getRelativeLuminance,
  getRelativeSaturation,
  getWhite,
  getYellowExcess,
  limitLuminance,
} from "./relative-color";

/** sRGB colours as they appear in the photo, so they include its exposure and white balance. */
export interface HairColor {
  /** Mean colour of a mass of the strands that are not grey. */
  readonly pigment: Rgb;
  /** Mean colour of a mass of the grey strands. */
  readonly grey: Rgb;
  /** Share of grey strands, from 0 to 1. */
  readonly greyFraction: number;
  /** Colour of the brightest tenth of the hair. */
  readonly highlight: Rgb;
}

export const MIN_SAMPLE_COUNT = 15;

/** Above this height, hair mirrors the ceiling light and thin hair shows the scalp. */
const SHEEN_MIN_Y_MM = 105;
/** Hair remains here on a bald head. */
const SIDE_MIN_X_MM = 62;
const SIDE_Y_MM = [38, 90] as const;

/** Over saturation relative to the skin's: how far light hair is grey and not blond. */
const NEUTRALITY_CURVE: Curve = [
  [0.57, 1],
  [0.7, 0],
];
/** Over `getYellowExcess`: platinum and ash blond are as pale as grey, but yellower than the scalp. */
const BLONDNESS_CURVE: Curve = [
  [0.015, 0],
  [0.04, 1],
];
/** Over luminance relative to white: the grey fraction of neutral hair. */
const GREY_FRACTION_CURVE: Curve = [
  [0.25, 0],
  [0.32, 0.25],
  [0.5, 0.65],
  [0.65, 1],
];
/** Over relative luminance: the rank of the pigment, since the top ranks of dark hair are sheen. */
const PIGMENT_RANK_CURVE: Curve = [
  [0.2, 0.38],
  [0.4, 0.6],
];
/** Hair that is brighter than this multiple of its own shadows is glossy and not grey. */
const MAX_MATTE_PER_SHADOW = 2;
const RANK_HALF_RANGE = 0.2;
/** Over relative saturation: sunlight bleaches the top of fair hair, but not of black hair. */
const MAX_PIGMENT_PER_SIDE_CURVE: Curve = [
  [0.15, 0.9],
  [0.7, 1.4],
];

/** Relative to white. */
export const GREY_LUMINANCE = 0.72;
/** Sparse hair, such as an eyebrow, is darker and less saturated than its mixture with skin. */
export const SPARSE_PIGMENT_GAIN = 0.72;
export const SPARSE_DESATURATION = 0.4;
/** The scalp tints grey hair pink; this share of the tint is removed. */
const GREY_DESATURATION = 0.7;

export function estimateGreyFraction(scene: Scene, color: Rgb, curve: Curve): number {
  const neutrality = evaluateCurve(NEUTRALITY_CURVE, getRelativeSaturation(scene, color));
  const blondness = evaluateCurve(BLONDNESS_CURVE, getYellowExcess(scene, color));
  return neutrality * (1 - blondness) * evaluateCurve(curve, getDehazedLuminance(scene, color));
}

export function readSideColors({ photo }: Scene, samples: readonly HairSample[]): Rgb[] {
  const sideSamples = samples.filter(
    ({ xMm, yMm }) => Math.abs(xMm) > SIDE_MIN_X_MM && yMm > SIDE_Y_MM[0] && yMm < SIDE_Y_MM[1],
  );
  return readColors(photo, sideSamples);
}

/** Sheen and a thinning crown lighten the top of the head, so the sides bound the pigment. */
function limitBySides(scene: Scene, pigment: Rgb, samples: readonly HairSample[]): Rgb {
  const colors = readSideColors(scene, samples);
  if (colors.length < MIN_SAMPLE_COUNT) return pigment;
  const gain = evaluateCurve(MAX_PIGMENT_PER_SIDE_CURVE, getRelativeSaturation(scene, pigment));
  return limitLuminance(
    pigment,
    0,
    gain * getLuminance(computeTrimmedMean(colors, ...LUMINANCE_RANKS.median)),
  );
}

/** For hair that covers the head. If `isThin`, the share of the scalp is taken out of its colour. */
export function measureHairColor(
  scene: Scene,
  samples: readonly HairSample[],
  isThin: boolean,
): HairColor {
  const lowerSamples = samples.filter(({ yMm }) => yMm < SHEEN_MIN_Y_MM);
  const allColors = readColors(scene.photo, samples);
  const lowerColors =
    lowerSamples.length < MIN_SAMPLE_COUNT ? allColors : readColors(scene.photo, lowerSamples);
  const median = computeTrimmedMean(lowerColors, ...LUMINANCE_RANKS.median);
  const matteColor = limitLuminance(
    computeTrimmedMean(allColors, ...LUMINANCE_RANKS.lit),
    0,
    Math.min(
      getLuminance(median),
      MAX_MATTE_PER_SHADOW * getLuminance(computeTrimmedMean(allColors, ...LUMINANCE_RANKS.shadow)),
    ),
  );
  const greyFraction = estimateGreyFraction(scene, matteColor, GREY_FRACTION_CURVE);
  const pigmentRank = lerp(
    evaluateCurve(PIGMENT_RANK_CURVE, getRelativeLuminance(scene, median)),
    RANK_HALF_RANGE,
    greyFraction,
  );
  const pigment = computeTrimmedMean(
    allColors,
    Math.max(0, pigmentRank - RANK_HALF_RANGE),
    pigmentRank + RANK_HALF_RANGE,
  );
  const brightStrands = desaturateColor(
    scene,
    computeTrimmedMean(allColors, ...LUMINANCE_RANKS.bright),
    GREY_DESATURATION,
  );
  const whiteLuminance = getLuminance(getWhite(scene));
  const ownGrey = limitLuminance(brightStrands, GREY_LUMINANCE * whiteLuminance, 1);
  return {
    pigment: desaturateColor(
      scene,
      scaleRgb(limitBySides(scene, pigment, samples), isThin ? SPARSE_PIGMENT_GAIN : 1),
      Math.max(GREY_DESATURATION * greyFraction, isThin ? SPARSE_DESATURATION : 0),
    ),
    grey: lerpRgb(scaleRgb(getWhite(scene), GREY_LUMINANCE), ownGrey, greyFraction),
    greyFraction,
    highlight: computeTrimmedMean(allColors, ...LUMINANCE_RANKS.highlight),
  };
}
