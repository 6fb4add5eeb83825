/** Turns follicles into strands, each with its own tone, greyness and taper. */
import { getLuminance } from "../image/color";
import { sampleNoise2D } from "../math/noise";
import { sampleNormal, type Random } from "../math/random";
import { evaluateCurve, lerp, type Curve } from "../math/scalar";
import type { StrandBuffer } from "../strands/strand-buffer";
import type { BeardAppearance } from "./beard-appearance";
import type { BeardStyle } from "./beard-styles";
import type { Follicle } from "./follicles";
import { getMoustacheWeight } from "./growth-field";
import { MAX_POINT_COUNT, traceBeardStrand } from "./trace-beard-strand";

const TIP_WIDTH_SCALE = 0.55;
const EDGE_WIDTH_SCALE = 0.5;
/** Change of tone from the middle of a strand to its tip. Long hair is shaded inside and bleached outside. */
const TONE_SLOPE_BY_POINT_COUNT: Curve = [
  [2, 0.2],
  [5, 0.6],
];
const WIDTH_SIGMA = 0.18;
/** Standard deviations of the log tone. */
const PATCH_TONE_SIGMA = 0.4;
const PATCH_FREQUENCY_PER_MM = 0.07;
const TUFT_TONE_SIGMA = 0.45;
const TUFT_FREQUENCY_PER_MM = { across: 0.25, along: 0.09 };
/** Coily hair gathers in tufts with skin between them, even as stubble. */
const COILY_TUFT_WIDTH_AMPLITUDE = 0.65;
/** Fair hair scatters light between strands, which evens their tones. */
const STRAND_TONE_SIGMA_BY_LUMINANCE: Curve = [
  [0.15, 0.7],
  [0.4, 0.3],
];
const MAX_GLOSS = 3;
/** Beards turn grey on each side of the chin first, and last in the moustache. */
const GREY_BIAS_BY_U: Curve = [
  [0, 0.5],
  [22, 1],
  [50, -0.6],
  [75, -0.4],
  [95, 0.4],
];
const TUFT_GREY_BIAS = 0.6;
const MOUSTACHE_GREY_BIAS = -0.5;

function getGreyProbability(follicle: Follicle, greyFraction: number, tuftNoise: number): number {
  const bias = lerp(
    evaluateCurve(GREY_BIAS_BY_U, Math.abs(follicle.u)),
    MOUSTACHE_GREY_BIAS,
    getMoustacheWeight(follicle),
  );
  return greyFraction * (1 + (bias + TUFT_GREY_BIAS * tuftNoise) * (1 - greyFraction));
}

/** Appends one strand per follicle to `strands`. */
export function groomBeard(
  strands: StrandBuffer,
  follicles: readonly Follicle[],
  style: BeardStyle,
  appearance: BeardAppearance,
  strandWidthMm: number,
  random: Random,
): void {
  const points = new Float32Array(MAX_POINT_COUNT * 3);
  const strandToneSigma = evaluateCurve(
    STRAND_TONE_SIGMA_BY_LUMINANCE,
    getLuminance(appearance.pigmentColor),
  );
  for (const follicle of follicles) {
    const { u, v, density, illumination } = follicle;
    const pointCount = traceBeardStrand(follicle, style, appearance.coilWeight, random, points);
    const patchNoise = sampleNoise2D(-u * PATCH_FREQUENCY_PER_MM, v * PATCH_FREQUENCY_PER_MM);
    const tuftNoise = sampleNoise2D(
      u * TUFT_FREQUENCY_PER_MM.across,
      v * lerp(TUFT_FREQUENCY_PER_MM.along, TUFT_FREQUENCY_PER_MM.across, appearance.coilWeight),
    );
    const tone = Math.exp(
      strandToneSigma * sampleNormal(random) +
        PATCH_TONE_SIGMA * patchNoise +
        TUFT_TONE_SIGMA * tuftNoise,
    );
    const toneSlope = evaluateCurve(TONE_SLOPE_BY_POINT_COUNT, pointCount);
    const gloss = MAX_GLOSS * random() * random() * random();
    const widthMm =
      strandWidthMm *
      appearance.widthGain *
      (1 + COILY_TUFT_WIDTH_AMPLITUDE * appearance.coilWeight * tuftNoise) *
      (1 + WIDTH_SIGMA * sampleNormal(random)) *
      lerp(EDGE_WIDTH_SCALE, 1, density);
    const isGrey = random() < getGreyProbability(follicle, appearance.greyFraction, tuftNoise);
    strands.beginStrand(isGrey ? 1 : 0, 0);
    for (let index = 0; index < pointCount; index++) {
      const fraction = index / (pointCount - 1);
      strands.addVertex(
        points[index * 3],
        points[index * 3 + 1],
        points[index * 3 + 2],
        widthMm * lerp(1, TIP_WIDTH_SCALE, fraction),
        tone * lerp(1 - toneSlope, 1 + toneSlope, fraction),
        illumination,
        gloss,
      );
    }
  }
}
