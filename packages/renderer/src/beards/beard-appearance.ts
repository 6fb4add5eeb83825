/** The colour and texture of a person's beard, from their hair and from any beard that they have. */
import type { HairAnalysis } from "../hair/analyze-hair";
import type { HairColor } from "../hair/hair-color";
import {
  COLOR_EPSILON,
  computeLuminance,
  encodeSrgb,
  getLuminance,
  getLuminanceRatio,
  lerpRgb,
  scaleRgb,
  type Rgb,
} from "../image/color";
import { clamp, evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
import type { Scene } from "../scene/scene";
import type { BeardMeasurements } from "./measure-beard";

export interface BeardAppearance {
  readonly pigmentColor: Rgb;
  readonly greyColor: Rgb;
  /** Share of grey strands, from 0 to 1. */
  readonly greyFraction: number;
  /** 0 for a wavy beard and 1 for a coily one. */
  readonly coilWeight: number;
  /** Multiplier of the strand width. */
  readonly widthGain: number;
}

/** Light that the skin reflects into the beard warms it. */
const SKIN_BOUNCE_WEIGHT = 0.12;
/** Pigmented hair stays darker than the skin, so that stubble shows on every skin tone. */
const MAX_PIGMENT_SKIN_RATIO_BY_SKIN_TONE: Curve = [
  [0.42, 0.26],
  [0.64, 0.5],
];
const BLOND_GAIN_BY_SCALP_SKIN_RATIO: Curve = [
  [0.6, 1],
  [1, 1.2],
];
/** Grey hair stays lighter than the skin, and keeps some dark strands that give it texture. */
const MIN_GREY_SKIN_RATIO = 1.15;
const MAX_GREY_LUMINANCE = 0.8;
const MAX_GREY_FRACTION = 0.85;
/** Even the darkest pixels of a beard include skin and sheen, which the rendering adds again. */
const MEASURED_PIGMENT_GAIN = 0.7;
/** Likewise, the lightest pixels include skin and shadow. */
const MEASURED_GREY_WHITENING = 0.25;
/** Dark hair has little contrast with dark skin, and needs more coverage to show equally. */
const WIDTH_GAIN_BY_SKIN_TONE: Curve = [
  [0.35, 1.55],
  [0.62, 1],
];
/** The same holds for fair hair on fair skin. */
const WIDTH_GAIN_BY_LUMINANCE_RATIO: Curve = [
  [0.3, 1],
  [0.5, 1.25],
];
const COILY_CURLINESS_RANGE = [0.45, 0.9] as const;

/** Skin and beard share their pigment and their light. A much yellower beard looks olive. */
const MIN_HUE_BY_SKIN_HUE: Curve = [
  [-0.15, -0.1],
  [0.15, 0.38],
];
const MAX_HUE_BY_SKIN_HUE: Curve = [...MIN_HUE_BY_SKIN_HUE, [0.45, 0.55]];
/** A beard has more red pigment than the eyebrows, and is at least as warm as the scalp hair. */
const MIN_SATURATION_BY_SKIN_SATURATION: Curve = [
  [0, 0],
  [0.35, 0.45],
];
const MAX_SATURATION = 0.72;
/** Black hair stays black. */
const MAX_CHROMA_GAIN_BY_LUMINANCE: Curve = [
  [0.12, 1.1],
  [0.35, 2.2],
];

function getSaturation(color: Rgb): number {
  return (color[0] - color[2]) / (getLuminance(color) + COLOR_EPSILON);
}

/** Returns green's position from blue to red: 0 for a red `color` and 1 for a yellow one. */
function getHue([red, green, blue]: Rgb): number {
  return (green - blue) / Math.max(COLOR_EPSILON, red - blue);
}

/** Returns a natural colour with the luminance of `pigment`, which may be ashen or dyed. */
function shiftTowardMelanin(
  { pigment, greyFraction }: HairColor,
  scalpPigment: Rgb,
  skinColor: Rgb,
): Rgb {
  const [red, , blue] = pigment;
  const luminance = getLuminance(pigment);
  const saturation = Math.max(
    getSaturation(scalpPigment),
    evaluateCurve(MIN_SATURATION_BY_SKIN_SATURATION, getSaturation(skinColor)),
  );
  const warmChroma = Math.min(
    Math.min(MAX_SATURATION, saturation) * luminance * (1 - greyFraction),
    evaluateCurve(MAX_CHROMA_GAIN_BY_LUMINANCE, luminance) *
      (Math.max(...pigment) - Math.min(...pigment)),
  );
  const chroma = Math.max(red - blue, warmChroma);
  const skinHue = getHue(skinColor);
  const hue = clamp(
    getHue(scalpPigment),
    evaluateCurve(MIN_HUE_BY_SKIN_HUE, skinHue),
    evaluateCurve(MAX_HUE_BY_SKIN_HUE, skinHue),
  );
  const base = Math.max(0, luminance - computeLuminance(chroma, hue * chroma, 0));
  return [base + chroma, base + hue * chroma, base];
}

function addSkinBounce(color: Rgb, skinColor: Rgb): Rgb {
  return lerpRgb(
    color,
    scaleRgb(skinColor, getLuminanceRatio(color, skinColor)),
    SKIN_BOUNCE_WEIGHT,
  );
}

function adaptPigmentToSkin(pigment: Rgb, skinColor: Rgb, maxRatio: number): Rgb {
  const gain = Math.min(1, maxRatio / getLuminanceRatio(pigment, skinColor));
  return scaleRgb(addSkinBounce(pigment, skinColor), gain);
}

function adaptGreyToSkin(grey: Rgb, skinColor: Rgb): Rgb {
  const minLuminance = Math.min(MAX_GREY_LUMINANCE, MIN_GREY_SKIN_RATIO * getLuminance(skinColor));
  return scaleRgb(
    addSkinBounce(grey, skinColor),
    Math.max(1, minLuminance / (getLuminance(grey) + COLOR_EPSILON)),
  );
}

export function chooseBeardAppearance(
  {
    beardColor,
    hairColor,
    curliness,
  }: Pick<HairAnalysis, "beardColor" | "hairColor" | "curliness">,
  { skinColor, lighting }: Pick<Scene, "skinColor" | "lighting">,
  existing?: BeardMeasurements,
): BeardAppearance {
  const white = encodeSrgb(getLuminance(lighting.whiteLevel));
  // Relative to white, so that a dim photo is not taken for dark skin.
  const skinTone = getLuminance(skinColor) / white;
  const weight = existing?.opacity ?? 0;
  const ownPigment =
    existing?.pigmentColor && scaleRgb(existing.pigmentColor, MEASURED_PIGMENT_GAIN);
  const ownGrey =
    existing?.greyColor &&
    lerpRgb(existing.greyColor, [white, white, white], MEASURED_GREY_WHITENING);
  const hairPigment = shiftTowardMelanin(beardColor, hairColor.pigment, skinColor);
  const maxRatio =
    evaluateCurve(MAX_PIGMENT_SKIN_RATIO_BY_SKIN_TONE, skinTone) *
    evaluateCurve(BLOND_GAIN_BY_SCALP_SKIN_RATIO, getLuminanceRatio(hairColor.pigment, skinColor));
  const pigmentColor = adaptPigmentToSkin(
    lerpRgb(hairPigment, ownPigment ?? hairPigment, weight),
    skinColor,
    maxRatio,
  );
  return {
    pigmentColor,
    widthGain: Math.max(
      evaluateCurve(WIDTH_GAIN_BY_SKIN_TONE, skinTone),
      evaluateCurve(WIDTH_GAIN_BY_LUMINANCE_RATIO, getLuminanceRatio(pigmentColor, skinColor)),
    ),
    greyColor: adaptGreyToSkin(
      lerpRgb(beardColor.grey, ownGrey ?? beardColor.grey, weight),
      skinColor,
    ),
    greyFraction: Math.min(
      MAX_GREY_FRACTION,
      lerp(beardColor.greyFraction, existing?.greyFraction ?? 0, weight),
    ),
    coilWeight: smoothstep(...COILY_CURLINESS_RANGE, curliness),
  };
}
