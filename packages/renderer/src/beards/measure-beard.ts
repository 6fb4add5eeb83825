/** Colour, thickness and length of an existing beard, by comparison with the skin under it. */
import { computeTrimmedMean, getLuminance, type Rgb } from "../image/color";
import { getPixel, type Image } from "../image/image";
import type { Plane } from "../image/plane";
import { evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
import { computeMean } from "../math/statistics";
import type { LowerFace } from "./lower-face";

export interface BeardMeasurements {
  /** 0 for stubble through which the skin shows; 1 for a beard that hides it. */
  readonly opacity: number;
  readonly isLighterThanSkin: boolean;
  /** Whether the beard hangs in front of the throat. */
  readonly hidesNeck: boolean;
  readonly greyFraction: number;
  /** Each is undefined if too few pixels show that kind of hair. */
  readonly pigmentColor: Rgb | undefined;
  readonly greyColor: Rgb | undefined;
}

/** Shadow and backlight distort colours beyond these limits. */
const MAX_SAMPLE_U_MM = 45;
const MAX_OUTLINE_DISTANCE_MM = -3;
/** Ratios of a pixel to the bare skin. */
const MAX_DARK_LUMINANCE_RATIO = 0.6;
const MIN_GREY_LUMINANCE_RATIO = 0.85;
const MAX_GREY_REDNESS = 0.55;
/** Smooth pixels within these limits can be skin in shadow, or shaved skin with dark roots. */
const MIN_SHADOW_LUMINANCE_RATIO = 0.3;
const MIN_SHAVED_SKIN_REDNESS = 0.22;
/** Share of the beard's pixels that show only hair, from stubble to an opaque beard. */
const HAIR_SHARE_RANGE = [0.1, 0.35] as const;
const MIN_COLOR_SAMPLE_SHARE = 0.1;
const MAX_MOUTH_MASK_VALUE = 0.01;
/** Pixels are mixed with skin, so the extremes are nearest to the colour of the strands. */
const PIGMENT_QUANTILES = [0, 0.35] as const;
const GREY_QUANTILES = [0.5, 0.95] as const;

const THROAT = { maxUMm: 22, minDistanceMm: 18, maxDistanceMm: 34 };
const MIN_HAIR_TEXTURE = 0.35;
const MIN_HANGING_HAIR_TEXTURE = 0.2;
/** Sheen and noise are rough too, so hair must lie this far from the skin's texture toward 1. */
const MIN_TEXTURE_EXCESS_FRACTION = 0.28;
const COLOR_TOLERANCE_BY_LUMINANCE: Curve = [
  [0.1, 0.09],
  [0.7, 0.2],
];
const MIN_HIDDEN_THROAT_SHARE = 0.4;
const MIN_HANGING_BEARD_OPACITY = 0.6;

/** Returns the share of the throat that has the texture of hair and the colour `hairColor`. */
function measureHiddenThroat(
  { chart, image, texture, sharpness, outlineDistanceMm }: LowerFace,
  hairColor: Rgb,
  skinTexture: number,
): number {
  const minTexture = Math.max(MIN_HANGING_HAIR_TEXTURE * sharpness, skinTexture);
  const tolerance = evaluateCurve(COLOR_TOLERANCE_BY_LUMINANCE, getLuminance(hairColor));
  const matches: number[] = [];
  outlineDistanceMm.data.forEach((distanceMm, index) => {
    if (
      distanceMm < THROAT.minDistanceMm ||
      distanceMm > THROAT.maxDistanceMm ||
      Math.abs(chart.u.data[index]) > THROAT.maxUMm
    )
      return;
    const hasHairColor = image.channels.every(
      ({ data }, channelIndex) => Math.abs(data[index] - hairColor[channelIndex]) < tolerance,
    );
    matches.push(Number(hasHairColor && texture.data[index] > minTexture));
  });
  return computeMean(matches);
}

export function measureBeard(
  face: LowerFace,
  mask: Plane,
  bareSkin: Image,
  skinTexture: number,
): BeardMeasurements {
  const minTexture = Math.max(
    MIN_HAIR_TEXTURE * face.sharpness,
    lerp(skinTexture, 1, MIN_TEXTURE_EXCESS_FRACTION * face.sharpness),
  );
  const darkColors: Rgb[] = [];
  const greyColors: Rgb[] = [];
  let sampleCount = 1;
  for (let index = 0; index < mask.data.length; index++) {
    const isCentral =
      Math.abs(face.chart.u.data[index]) < MAX_SAMPLE_U_MM &&
      face.outlineDistanceMm.data[index] < MAX_OUTLINE_DISTANCE_MM;
    if (!isCentral || mask.data[index] < 0.5 || face.mouthMask.data[index] > MAX_MOUTH_MASK_VALUE)
      continue;
    sampleCount++;
    const color = getPixel(face.image, index);
    const skin = getPixel(bareSkin, index);
    const luminanceRatio = getLuminance(color) / getLuminance(skin);
    const isRough = face.texture.data[index] > minTexture;
    const isNeutral =
      face.redness.data[index] < (isRough ? MAX_GREY_REDNESS : MIN_SHAVED_SKIN_REDNESS);
    if (luminanceRatio < (isRough ? MAX_DARK_LUMINANCE_RATIO : MIN_SHADOW_LUMINANCE_RATIO))
      darkColors.push(color);
    if (luminanceRatio > MIN_GREY_LUMINANCE_RATIO && isNeutral) greyColors.push(color);
  }
  const hairCount = darkColors.length + greyColors.length;
  const minColorCount = MIN_COLOR_SAMPLE_SHARE * sampleCount;
  const pigmentColor =
    darkColors.length > minColorCount
      ? computeTrimmedMean(darkColors, ...PIGMENT_QUANTILES)
      : undefined;
  const greyColor =
    greyColors.length > minColorCount
      ? computeTrimmedMean(greyColors, ...GREY_QUANTILES)
      : undefined;
  const opacity = smoothstep(...HAIR_SHARE_RANGE, hairCount / sampleCount);
  const isLighterThanSkin = greyColors.length > Math.max(minColorCount, darkColors.length);
  const mainColor = isLighterThanSkin ? greyColor : pigmentColor;
  return {
    opacity,
    isLighterThanSkin,
    greyFraction: greyColors.length / (hairCount || 1),
    hidesNeck:
      opacity > MIN_HANGING_BEARD_OPACITY &&
      mainColor !== undefined &&
      measureHiddenThroat(face, mainColor, skinTexture) > MIN_HIDDEN_THROAT_SHARE,
    pigmentColor,
    greyColor,
  };
}
