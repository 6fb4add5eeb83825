/**
 * Hair colour as a mixture of pigmented and grey strands. Saturation is measured relative to the
 * skin and luminance relative to white, so that neither depends on the light.
 */
import { computeTrimmedMean, getLuminance, lerpRgb, scaleRgb, type Rgb } from "../image/color";
import { evaluateCurve, lerp, type Curve } from "../math/scalar";
import { readColors, type Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";
import { readLandmarkColors, type HairSample } from "./hair-samples";
import {
  desaturateColor,
  getDehazedLuminance,
  getRelativeLuminance,
  getRelativeSaturation,
  getSaturation,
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

const BROW_INDICES = [65, 52, 66, 105, 295, 282, 296, 334];
const CHIN_INDICES = [199, 175, 208, 428, 171, 396];
const LANDMARK_PATCH: Patch = { halfWidthMm: 3, halfHeightMm: 3, stepMm: 1 };
const MIN_SAMPLE_COUNT = 15;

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
/** The same for stubble, which the skin beneath makes lighter. */
const STUBBLE_GREY_FRACTION_CURVE: Curve = [
  [0.4, 0],
  [0.5, 0.4],
  [0.7, 0.95],
];
/** Dark stubble on pale skin looks slightly grey, so weak evidence is discounted. */
const GREY_EVIDENCE_CURVE: Curve = [
  [0.25, 0],
  [0.6, 0.6],
  [1, 1],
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

/** Luminances relative to white. */
const GREY_LUMINANCE = 0.72;
const MAX_BROW_PIGMENT_LUMINANCE = 0.3;
/** Sparse hair, such as an eyebrow, is darker and less saturated than its mixture with skin. */
const SPARSE_PIGMENT_GAIN = 0.72;
const SPARSE_DESATURATION = 0.4;
/** The scalp tints grey hair pink; this share of the tint is removed. */
const GREY_DESATURATION = 0.7;
/** A beard turns grey before the scalp does. */
const SCALP_GREY_PER_BEARD_GREY = 0.7;
/** Over the pigment's blue per green, which only a dye takes above 1: the eyebrows' weight. */
const BEARD_BROW_WEIGHT_CURVE: Curve = [
  [1, 0.45],
  [1.2, 1],
];
const BLACK_OFFSET = 0.005;
const MAX_BEARD_LUMINANCE_PER_SKIN = 0.6;
const HIGHLIGHT_GAIN = 1.5;

function estimateGreyFraction(scene: Scene, color: Rgb, curve: Curve): number {
  const neutrality = evaluateCurve(NEUTRALITY_CURVE, getRelativeSaturation(scene, color));
  const blondness = evaluateCurve(BLONDNESS_CURVE, getYellowExcess(scene, color));
  return neutrality * (1 - blondness) * evaluateCurve(curve, getDehazedLuminance(scene, color));
}

function readBrowPigment(scene: Scene): Rgb {
  const darkest = computeTrimmedMean(
    readLandmarkColors(scene, BROW_INDICES, LANDMARK_PATCH),
    0.02,
    0.15,
  );
  const pigment = scaleRgb(
    desaturateColor(scene, darkest, SPARSE_DESATURATION),
    SPARSE_PIGMENT_GAIN,
  );
  return limitLuminance(pigment, 0, MAX_BROW_PIGMENT_LUMINANCE * getLuminance(getWhite(scene)));
}

function readSideColors({ photo }: Scene, samples: readonly HairSample[]): Rgb[] {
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
  return limitLuminance(pigment, 0, gain * getLuminance(computeTrimmedMean(colors, 0.3, 0.7)));
}

/** The least saturated third of the side hair holds the least skin. */
function estimateSideGreyFraction(scene: Scene, samples: readonly HairSample[]): number {
  const colors = readSideColors(scene, samples).sort(
    (first, second) => getSaturation(first) - getSaturation(second),
  );
  if (colors.length < MIN_SAMPLE_COUNT) return 0;
  const color = computeTrimmedMean(colors.slice(0, colors.length / 3), 0.2, 0.8);
  return estimateGreyFraction(scene, color, STUBBLE_GREY_FRACTION_CURVE);
}

/** Skin lightens both the eyebrows and the hair at the sides, so the darker one is the purer. */
function readRemainingPigment(scene: Scene, samples: readonly HairSample[]): Rgb {
  const brow = readBrowPigment(scene);
  const colors = readSideColors(scene, samples);
  if (colors.length < MIN_SAMPLE_COUNT) return brow;
  const side = desaturateColor(scene, computeTrimmedMean(colors, 0.1, 0.5), SPARSE_DESATURATION);
  return getLuminance(side) < getLuminance(brow) ? side : brow;
}

/** For a bald, shaved or covered head: from the eyebrows, the chin and what `samples` remain. */
export function inferHairColor(
  scene: Scene,
  samples: readonly HairSample[],
  hasBeard: boolean,
): HairColor {
  const chin = computeTrimmedMean(
    readLandmarkColors(scene, CHIN_INDICES, LANDMARK_PATCH),
    0.3,
    0.9,
  );
  const beardGreyFraction = hasBeard
    ? estimateGreyFraction(scene, chin, STUBBLE_GREY_FRACTION_CURVE)
    : 0;
  const evidence = Math.max(
    estimateSideGreyFraction(scene, samples),
    SCALP_GREY_PER_BEARD_GREY * beardGreyFraction,
  );
  const greyFraction = evaluateCurve(GREY_EVIDENCE_CURVE, evidence);
  const pigment = desaturateColor(scene, readRemainingPigment(scene, samples), greyFraction);
  const grey = scaleRgb(getWhite(scene), GREY_LUMINANCE);
  const highlight = lerpRgb(scaleRgb(pigment, HIGHLIGHT_GAIN), getWhite(scene), greyFraction);
  return { pigment, grey, greyFraction, highlight };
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
  const median = computeTrimmedMean(lowerColors, 0.3, 0.7);
  const matteColor = limitLuminance(
    computeTrimmedMean(allColors, 0.3, 0.8),
    0,
    Math.min(
      getLuminance(median),
      MAX_MATTE_PER_SHADOW * getLuminance(computeTrimmedMean(allColors, 0.05, 0.25)),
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
    computeTrimmedMean(allColors, 0.5, 0.95),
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
    highlight: computeTrimmedMean(allColors, 0.85, 0.96),
  };
}

/** A beard lies between the scalp hair and the eyebrows, and does not share a violet or blue dye. */
export function deriveBeardColor(scene: Scene, hairColor: HairColor): HairColor {
  const [, green, blue] = hairColor.pigment;
  const browWeight = evaluateCurve(BEARD_BROW_WEIGHT_CURVE, blue / (green + BLACK_OFFSET));
  const pigment = limitLuminance(
    lerpRgb(hairColor.pigment, readBrowPigment(scene), browWeight),
    0,
    MAX_BEARD_LUMINANCE_PER_SKIN * getLuminance(scene.skinColor),
  );
  const highlight = lerpRgb(
    scaleRgb(pigment, HIGHLIGHT_GAIN),
    hairColor.highlight,
    Math.max(1 - browWeight, hairColor.greyFraction),
  );
  return { ...hairColor, pigment, highlight };
}
