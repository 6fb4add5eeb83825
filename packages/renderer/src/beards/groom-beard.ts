/** Turns follicles into strands, each with its own tone, greyness and taper. */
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
const ROOT_TONE = 0.75;
const TIP_TONE = 1.3;
/** Standard deviations of the log tone. */
const STRAND_TONE_SIGMA = 0.65;
const PATCH_TONE_SIGMA = 0.3;
const PATCH_FREQUENCY_PER_MM = 0.07;
const MAX_GLOSS = 3;
/** Beards turn grey on each side of the chin first, and last in the moustache. */
const GREY_BIAS_BY_U: Curve = [
  [0, 0.5],
  [22, 1],
  [50, -0.6],
  [75, -0.4],
  [95, 0.4],
];
const MOUSTACHE_GREY_BIAS = -0.5;

function getGreyProbability(follicle: Follicle, greyFraction: number): number {
  const bias = lerp(
    evaluateCurve(GREY_BIAS_BY_U, Math.abs(follicle.u)),
    MOUSTACHE_GREY_BIAS,
    getMoustacheWeight(follicle),
  );
  return greyFraction * (1 + bias * (1 - greyFraction));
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
  for (const follicle of follicles) {
    const { u, v, density, illumination } = follicle;
    const pointCount = traceBeardStrand(follicle, style, appearance.coilWeight, random, points);
    const patchNoise = sampleNoise2D(-u * PATCH_FREQUENCY_PER_MM, v * PATCH_FREQUENCY_PER_MM);
    const tone = Math.exp(STRAND_TONE_SIGMA * sampleNormal(random) + PATCH_TONE_SIGMA * patchNoise);
    const gloss = MAX_GLOSS * random() * random() * random();
    const widthMm = strandWidthMm * appearance.widthGain * lerp(EDGE_WIDTH_SCALE, 1, density);
    const isGrey = random() < getGreyProbability(follicle, appearance.greyFraction);
    strands.beginStrand(isGrey ? 1 : 0, 0);
    for (let index = 0; index < pointCount; index++) {
      const fraction = index / (pointCount - 1);
      strands.addVertex(
        points[index * 3],
        points[index * 3 + 1],
        points[index * 3 + 2],
        widthMm * lerp(1, TIP_WIDTH_SCALE, fraction),
        tone * lerp(ROOT_TONE, TIP_TONE, fraction),
        illumination,
        gloss,
      );
    }
  }
}
