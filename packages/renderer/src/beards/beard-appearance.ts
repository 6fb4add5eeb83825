/** The colour and texture of a person's beard, from their hair and from any beard that they have. */
import type { HairAnalysis } from "../hair/analyze-hair";
import { getLuminance, lerpRgb, scaleRgb, type Rgb } from "../image/color";
import { evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
import type { BeardMeasurements } from "./measure-beard";

export interface BeardAppearance {
  readonly pigmentColor: Rgb;
  readonly greyColor: Rgb;
  /** Share of grey strands, from 0 to 1. */
  readonly greyFraction: number;
  /** 0 for a wavy beard and 1 for a coily one. */
  readonly coilWeight: number;
}

/** Light that the skin reflects into the beard warms it. */
const SKIN_BOUNCE_WEIGHT = 0.2;
/** Pigmented hair stays darker than the skin, so that stubble shows on every skin tone. */
const MAX_PIGMENT_SKIN_RATIO_BY_SKIN_LUMINANCE: Curve = [
  [0.3, 0.26],
  [0.6, 0.6],
];
const COILY_CURLINESS_RANGE = [0.45, 0.9] as const;

function adaptPigmentToSkin(pigment: Rgb, skinColor: Rgb): Rgb {
  const skinLuminance = getLuminance(skinColor) + 1e-3;
  const ratio = (getLuminance(pigment) + 1e-3) / skinLuminance;
  const warmed = lerpRgb(pigment, scaleRgb(skinColor, ratio), SKIN_BOUNCE_WEIGHT);
  return scaleRgb(
    warmed,
    Math.min(1, evaluateCurve(MAX_PIGMENT_SKIN_RATIO_BY_SKIN_LUMINANCE, skinLuminance) / ratio),
  );
}

export function chooseBeardAppearance(
  { beardColor, curliness }: Pick<HairAnalysis, "beardColor" | "curliness">,
  skinColor: Rgb,
  existing?: BeardMeasurements,
): BeardAppearance {
  const weight = existing?.opacity ?? 0;
  const pigment = lerpRgb(beardColor.pigment, existing?.pigmentColor ?? beardColor.pigment, weight);
  return {
    pigmentColor: adaptPigmentToSkin(pigment, skinColor),
    greyColor: lerpRgb(beardColor.grey, existing?.greyColor ?? beardColor.grey, weight),
    greyFraction: lerp(beardColor.greyFraction, existing?.greyFraction ?? 0, weight),
    coilWeight: smoothstep(...COILY_CURLINESS_RANGE, curliness),
  };
}
