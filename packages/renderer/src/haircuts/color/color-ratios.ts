/** Ratios of the photographed to the drawn colour, limited so that a wrong mask does little harm. */
import { computeLuminance, type Rgb } from "../../image/color";
import { computeLuminancePlane, createImage, type Image } from "../../image/image";
import { generatePlane, type Plane } from "../../image/plane";
import { clamp, lerp, smoothstep } from "../../math/scalar";
import { computeMean } from "../../math/statistics";

/** Added to both colours of a ratio, so that noise in black hair has no effect. */
const BLACK_OFFSET = 0.03;
const LUMINANCE_LOG_RATIO_RANGE = { min: -0.6, max: 0.42 };
/** A slight shift of the chroma already turns fair hair grey, pink or green. */
const DARK_HAIR = { luminance: 0.12, maxChromaLogRatio: 0.18 };
const FAIR_HAIR = { luminance: 0.42, maxChromaLogRatio: 0.04 };
/** A shift toward gold is natural in any hair. This is its direction, and its limit along that. */
const WARM_LOG_RATIOS: Rgb = [0.5, -0.07, -1];
const MAX_WARMTH = 0.16;
/** Darkened fair hair gains at least this much warmth per unit of log ratio, or it would be olive. */
const SHADE_WARMTH = 0.2;
const WARM_RED_PER_GREEN = { min: 1.05, max: 1.14 };
/** The reference's red per green, relative to that of the new hair. */
const RELATIVE_RED_RANGE = { min: 0.88, max: 0.96 };

function getRedPerGreen({ channels: [red, green] }: Image, index: number): number {
  return (red.data[index] + BLACK_OFFSET) / (green.data[index] + BLACK_OFFSET);
}

/** Returns 0 where `own` lacks the warmth of `drawn`, and so probably shows background or sheen. */
export function computeHueWeight(own: Image, drawn: Image): Plane {
  return generatePlane(own, (index) => {
    const redPerGreen = getRedPerGreen(own, index);
    const relativeRed = redPerGreen / getRedPerGreen(drawn, index);
    return Math.max(
      smoothstep(WARM_RED_PER_GREEN.min, WARM_RED_PER_GREEN.max, redPerGreen),
      smoothstep(RELATIVE_RED_RANGE.min, RELATIVE_RED_RANGE.max, relativeRed),
    );
  });
}

/** Returns 0 if the hair in `drawn` is dark on average, and 1 if it is fair. */
function measureFairness(drawn: Image): number {
  const luminances = computeLuminancePlane(drawn).data.filter((luminance) => luminance > 0);
  return smoothstep(DARK_HAIR.luminance, FAIR_HAIR.luminance, computeMean(luminances));
}

/** Returns the logarithm of `own` per `drawn` where they overlap. See `ColorReference.fullness`. */
export function computeLogRatios(
  own: Image,
  drawn: Image,
  overlap: Plane,
  fullness: number,
): Image {
  const ratios = createImage(own);
  const fairness = measureFairness(drawn);
  const maxChroma = lerp(DARK_HAIR.maxChromaLogRatio, FAIR_HAIR.maxChromaLogRatio, fairness);
  overlap.data.forEach((weight, index) => {
    if (weight === 0) return;
    const [red, green, blue] = own.channels.map(({ data }, channelIndex) =>
      Math.log(
        (data[index] + BLACK_OFFSET) / (drawn.channels[channelIndex].data[index] + BLACK_OFFSET),
      ),
    );
    const luminance = computeLuminance(red, green, blue);
    const { min, max } = LUMINANCE_LOG_RATIO_RANGE;
    const limitedLuminance = clamp(luminance, min, max);
    const minWarmth = fairness * SHADE_WARMTH * Math.max(0, -limitedLuminance);
    const measuredWarmth = (red - blue) / (WARM_LOG_RATIOS[0] - WARM_LOG_RATIOS[2]);
    const warmth = clamp(measuredWarmth, minWarmth, MAX_WARMTH);
    [red, green, blue].forEach((logRatio, channelIndex) => {
      const warmShift = warmth * WARM_LOG_RATIOS[channelIndex];
      const chroma = warmShift + clamp(logRatio - luminance - warmShift, -maxChroma, maxChroma);
      ratios.channels[channelIndex].data[index] =
        Math.sqrt(fullness) * limitedLuminance + fullness * chroma;
    });
  });
  return ratios;
}
