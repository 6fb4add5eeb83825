/** The colours of the new hair: the person's pigment, and the same hair greyed or bleached by the sun. */
import type { HairColor } from "../../hair/hair-color";
import {
  createRgb,
  encodeSrgb,
  getLuminance,
  lerpRgb,
  scaleRgb,
  type Rgb,
} from "../../image/color";
import { clamp, evaluateCurve, lerp, smoothstep, type Curve } from "../../math/scalar";
import type { Lighting } from "../../scene/lighting";
import type { HairMaterial } from "../../strands/colorize-strands";

/** Multiplier of the pigment's chroma, by its chroma per luminance. */
const SATURATION_CURVE: Curve = [
  [0.3, 1.1],
  [0.7, 0.88],
];
/** In blond and brown hair, green lies at least at this fraction of the range from blue to red. */
const MIN_GREEN_FRACTION = 0.44;
/** Ranges over which a pink hue starts to read as skin. Dark or saturated red hair keeps its hue. */
const SKIN_LIKE = { red: [0.2, 0.32], bluePerRed: [0.48, 0.58] } as const;
/** Multipliers of the pigment at the roots and in fully bleached ends. */
const ROOT_GAINS: Rgb = [0.78, 0.76, 0.74];
const BLEACHED_GAINS: Rgb = [1.2, 1.19, 1.16];
/** Bleaching moves any hue by this share toward gold, which is given at unit luminance. */
const GOLD_SHARE = 0.36;
const GOLD_HUE: Rgb = [1.17, 0.977, 0.72];
/** By the mean luminance relative to white: black hair hardly bleaches. */
const BLEACH_WEIGHT_CURVE: Curve = [
  [0.1, 0.3],
  [0.25, 1],
];
/** Both are by the mean luminance relative to white. A strong sheen makes dark hair look grey. */
const SCATTERING_CURVE: Curve = [
  [0.22, 0],
  [0.62, 0.4],
];
const GLOSS_CURVE: Curve = [
  [0.12, 0.75],
  [0.3, 0.9],
  [0.6, 0.8],
];
/** By the sRGB white level: a dim face is usually lit from behind, and its hair still shines. */
const DIM_GLOSS_CURVE: Curve = [
  [0.35, 2.2],
  [0.7, 1],
];
/** Grey hair has no warm shadows, so its depth shows in the luminance alone. */
const GREY_SCATTERING_GAIN = 0.6;
/** By the mean luminance relative to white: light that has entered dark hair leaves it amber. */
const AMBER_SHARE_CURVE: Curve = [
  [0.25, 0.4],
  [0.5, 0],
];
const AMBER_HUE: Rgb = [1.24, 0.95, 0.74];
/** Lit hair is paler: its chroma grows with this power of its luminance. */
const LIT_CHROMA_EXPONENT = 0.35;
/** Discounts the hue of a nearly black pigment, which is mostly noise. */
const BLACK_OFFSET = 0.05;
/** From this grey fraction on, the lighter hairs are grey instead of bleached. */
const MIN_GREY_FRACTION = 0.1;

/** Compensates for the rendered sheen, which dulls a muted colour and intensifies a vivid one. */
function correctSaturation(pigment: Rgb): Rgb {
  const luminance = getLuminance(pigment);
  const chroma = Math.max(...pigment) - Math.min(...pigment);
  const saturation = evaluateCurve(SATURATION_CURVE, chroma / (luminance + Number.EPSILON));
  return createRgb((channelIndex) => clamp(lerp(luminance, pigment[channelIndex], saturation)));
}

/** Turns the hue from pink toward yellow. A violet or blue dye is unchanged. */
function correctHue([red, green, blue]: Rgb): Rgb {
  const deficit = green < blue ? 0 : Math.max(0, lerp(blue, red, MIN_GREEN_FRACTION) - green);
  const weight =
    smoothstep(...SKIN_LIKE.red, red) * smoothstep(...SKIN_LIKE.bluePerRed, blue / (red || 1));
  const shift = (weight * deficit) / (1 + MIN_GREEN_FRACTION);
  return [red - shift, green + shift, blue];
}

function getLitColor(pigment: Rgb, highlight: Rgb, amberShare: number): Rgb {
  const luminance = getLuminance(pigment);
  const litLuminance = getLuminance(highlight);
  const chromaGain = (litLuminance / (luminance + BLACK_OFFSET)) ** LIT_CHROMA_EXPONENT;
  const litPigment = createRgb((channelIndex) =>
    clamp(litLuminance + chromaGain * (pigment[channelIndex] - luminance)),
  );
  return lerpRgb(litPigment, scaleRgb(AMBER_HUE, litLuminance), amberShare);
}

/** Whether the material's `greyColor` is that of grey hair; otherwise it is that of bleached hair. */
export function hasGreyHair({ greyFraction }: HairColor): boolean {
  return greyFraction >= MIN_GREY_FRACTION;
}

export function createHairMaterial(
  hairColor: HairColor,
  { whiteLevel }: Lighting,
  gloss: number,
): HairMaterial {
  const pigment = correctSaturation(correctHue(hairColor.pigment));
  const white = encodeSrgb(getLuminance(whiteLevel));
  const lightness = getLuminance(lerpRgb(pigment, hairColor.grey, hairColor.greyFraction)) / white;
  const isGreying = hasGreyHair(hairColor);
  const weight = evaluateCurve(BLEACH_WEIGHT_CURVE, lightness);
  const [root, bleached] = [ROOT_GAINS, BLEACHED_GAINS].map((gains) =>
    createRgb((channelIndex) => pigment[channelIndex] * lerp(1, gains[channelIndex], weight)),
  );
  const gold = scaleRgb(GOLD_HUE, getLuminance(bleached));
  const amberShare = isGreying ? 0 : evaluateCurve(AMBER_SHARE_CURVE, lightness);
  return {
    pigmentColor: isGreying ? pigment : root,
    greyColor: isGreying ? hairColor.grey : lerpRgb(bleached, gold, GOLD_SHARE * weight),
    scattering: evaluateCurve(SCATTERING_CURVE, lightness) * (isGreying ? GREY_SCATTERING_GAIN : 1),
    gloss: gloss * evaluateCurve(GLOSS_CURVE, lightness) * evaluateCurve(DIM_GLOSS_CURVE, white),
    litColor: getLitColor(pigment, hairColor.highlight, amberShare),
  };
}
