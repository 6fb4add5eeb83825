/** The colour of hair that the photo does not show, inferred from the eyebrows and what hair there is. */
import { computeTrimmedMean, getLuminance, lerpRgb, scaleRgb, type Rgb } from "../image/color";
import { evaluateCurve, type Curve } from "../math/scalar";
import { LOWER_BROW_INDICES, UPPER_BROW_INDICES } from "../scene/face-regions";
import { readLandmarkColors, type Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";
import {
  estimateGreyFraction,
  GREY_LUMINANCE,
  MIN_SAMPLE_COUNT,
  readSideColors,
  SPARSE_DESATURATION,
  SPARSE_PIGMENT_GAIN,
  type HairColor,
} from "./hair-color";
import { LUMINANCE_RANKS, type HairSample } from "./hair-samples";
import { desaturateColor, getSaturation, getWhite, limitLuminance } from "./relative-color";

/** The second and third landmarks from the inner end, where an eyebrow is densest. */
const BROW_INDICES = [...LOWER_BROW_INDICES, ...UPPER_BROW_INDICES].flatMap((indices) =>
  indices.slice(1, 3),
);
const CHIN_INDICES = [199, 175, 208, 428, 171, 396];
const LANDMARK_PATCH: Patch = { halfWidthMm: 3, halfHeightMm: 3, stepMm: 1 };
/** Over luminance relative to white: the grey fraction of stubble, which the skin makes lighter. */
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
/** Relative to white. */
const MAX_BROW_PIGMENT_LUMINANCE = 0.3;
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

function readBrowPigment(scene: Scene): Rgb {
  const darkest = computeTrimmedMean(
    readLandmarkColors(scene, BROW_INDICES, LANDMARK_PATCH),
    ...LUMINANCE_RANKS.brow,
  );
  const pigment = scaleRgb(
    desaturateColor(scene, darkest, SPARSE_DESATURATION),
    SPARSE_PIGMENT_GAIN,
  );
  return limitLuminance(pigment, 0, MAX_BROW_PIGMENT_LUMINANCE * getLuminance(getWhite(scene)));
}

/** The least saturated third of the side hair holds the least skin. */
function estimateSideGreyFraction(scene: Scene, samples: readonly HairSample[]): number {
  const colors = readSideColors(scene, samples).sort(
    (first, second) => getSaturation(first) - getSaturation(second),
  );
  if (colors.length < MIN_SAMPLE_COUNT) return 0;
  const color = computeTrimmedMean(colors.slice(0, colors.length / 3), ...LUMINANCE_RANKS.central);
  return estimateGreyFraction(scene, color, STUBBLE_GREY_FRACTION_CURVE);
}

/** Skin lightens both the eyebrows and the hair at the sides, so the darker one is the purer. */
function readRemainingPigment(scene: Scene, samples: readonly HairSample[]): Rgb {
  const brow = readBrowPigment(scene);
  const colors = readSideColors(scene, samples);
  if (colors.length < MIN_SAMPLE_COUNT) return brow;
  const side = desaturateColor(
    scene,
    computeTrimmedMean(colors, ...LUMINANCE_RANKS.dark),
    SPARSE_DESATURATION,
  );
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
    ...LUMINANCE_RANKS.beard,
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
