/** The colour and texture of a person's beard, from their hair and from any beard that they have. */
import type { HairAnalysis } from "../hair/analyze-hair";
import { encodeSrgb, getLuminance, lerpRgb, scaleRgb, type Rgb } from "../image/color";
import { evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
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
const SKIN_BOUNCE_WEIGHT = 0.2;
/** Pigmented hair stays darker than the skin, so that stubble shows on every skin tone. */
const MAX_PIGMENT_SKIN_RATIO_BY_SKIN_TONE: Curve = [
  [0.42, 0.26],
  [0.64, 0.6],
];
/** Even the darkest pixels of a beard include skin and sheen, which the rendering adds again. */
const MEASURED_PIGMENT_GAIN = 0.7;
/** Dark hair has little contrast with dark skin, and needs more coverage to show equally. */
const WIDTH_GAIN_BY_SKIN_TONE: Curve = [
  [0.35, 1.8],
  [0.62, 1],
];
const COILY_CURLINESS_RANGE = [0.45, 0.9] as const;

function adaptPigmentToSkin(pigment: Rgb, skinColor: Rgb, skinTone: number): Rgb {
  const skinLuminance = getLuminance(skinColor) + 1e-3;
  const ratio = (getLuminance(pigment) + 1e-3) / skinLuminance;
  const warmed = lerpRgb(pigment, scaleRgb(skinColor, ratio), SKIN_BOUNCE_WEIGHT);
  return scaleRgb(
    warmed,
    Math.min(1, evaluateCurve(MAX_PIGMENT_SKIN_RATIO_BY_SKIN_TONE, skinTone) / ratio),
  );
}

export function chooseBeardAppearance(
  { beardColor, curliness }: Pick<HairAnalysis, "beardColor" | "curliness">,
  { skinColor, lighting }: Pick<Scene, "skinColor" | "lighting">,
  existing?: BeardMeasurements,
): BeardAppearance {
  // Relative to white, so that a dim photo is not taken for dark skin.
  const skinTone = getLuminance(skinColor) / encodeSrgb(getLuminance(lighting.whiteLevel));
  const weight = existing?.opacity ?? 0;
  const ownPigment =
    existing?.pigmentColor && scaleRgb(existing.pigmentColor, MEASURED_PIGMENT_GAIN);
  const pigment = lerpRgb(beardColor.pigment, ownPigment ?? beardColor.pigment, weight);
  return {
    pigmentColor: adaptPigmentToSkin(pigment, skinColor, skinTone),
    widthGain: evaluateCurve(WIDTH_GAIN_BY_SKIN_TONE, skinTone),
    greyColor: lerpRgb(beardColor.grey, existing?.greyColor ?? beardColor.grey, weight),
    greyFraction: lerp(beardColor.greyFraction, existing?.greyFraction ?? 0, weight),
    coilWeight: smoothstep(...COILY_CURLINESS_RANGE, curliness),
  };
}
