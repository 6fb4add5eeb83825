/**
 * Ratio-image colour transfer: where the new hair overlaps the photographed hair, it takes that
 * hair's local colour, and with it the photo's light, dark roots, dyed ends and grey temples.
 * An unsharp mask then gives its strands the same contrast.
 */
import { blurPlane, blurWeighted } from "../../image/blur";
import { computeLuminance } from "../../image/color";
import type { Layer } from "../../image/compositor";
import { computeLuminancePlane, mapChannels, type Image } from "../../image/image";
import {
  createPlane,
  generatePlane,
  getPixelIndex,
  multiplyPlanes,
  type Plane,
} from "../../image/plane";
import { resamplePlane, resizePlane } from "../../image/resample";
import { subsamplePlane } from "../../image/subsample";
import { clamp } from "../../math/scalar";
import { createRegionViewport, type Viewport } from "../../scene/viewport";
import type { Head } from "../../scene/head";
import { computeHueWeight, computeLogRatios } from "./color-ratios";
import { findInteriorPoints, type ColorReference } from "./color-reference";
import { measureStrandContrast } from "./strand-contrast";

const CELLS_PER_MM = 0.18;
const TAP_COUNT = 3;
/** Keeps the unsharp mask from amplifying the noise in black hair. */
const BLACK_OFFSET = 0.03;
/** From broad to fine. A scale has half of its effect where the overlap is `halfWeight`. */
const SCALES = [
  { sigmaMm: 65, halfWeight: 0.02 },
  { sigmaMm: 10, halfWeight: 0.4 },
];
/** The gains are so smooth that blocks of pixels can share them. */
const BLOCKS_PER_CELL = 3;
const DETAIL_SIGMA_MM = 3;
const DETAIL_GAIN_RANGE = { min: 0.95, max: 1.6 };
/** Hair that is drawn with less contrast shows no strands, however smooth the photographed hair is. */
const MIN_CONTRAST = 0.14;
/** A strand is brightened by at most this factor. */
const MAX_DETAIL_FACTOR = 1.35;

/** Normalized convolution at each scale; the gain tends to 1 far from any overlap. */
function interpolateGain(logRatio: Plane, overlap: Plane, cellsPerMm: number): Plane {
  const logGain = createPlane(logRatio).data;
  for (const { sigmaMm, halfWeight } of SCALES) {
    const residual = generatePlane(
      logRatio,
      (index) => overlap.data[index] * (logRatio.data[index] - logGain[index]),
    );
    const sums = blurPlane(residual, sigmaMm * cellsPerMm).data;
    const weights = blurPlane(overlap, sigmaMm * cellsPerMm).data;
    for (let index = 0; index < logGain.length; index++) {
      logGain[index] += sums[index] / (weights[index] + halfWeight);
    }
  }
  return generatePlane(logRatio, (index) => Math.exp(logGain[index]));
}

function computeDetailGain(
  { color, alpha }: Layer,
  { head }: Viewport,
  { contrast }: ColorReference,
): number {
  const green = color.channels[1];
  const drawnContrast = measureStrandContrast(
    (x, y) => green.data[getPixelIndex(green, x, y)],
    findInteriorPoints(alpha, head.pixelsPerMm),
    head.pixelsPerMm,
  );
  if (contrast === undefined || drawnContrast === 0) return 1;
  const gain = Math.max(MIN_CONTRAST, contrast) / drawnContrast;
  return clamp(gain, DETAIL_GAIN_RANGE.min, DETAIL_GAIN_RANGE.max);
}

/** Multiplies `layer` by `gains`, and its relative deviation from `meanLuminance` by `detailGain`. */
function applyGains(layer: Layer, gains: Image, meanLuminance: Plane, detailGain: number): void {
  const { width, height, data: opacities } = layer.alpha;
  const [red, green, blue] = layer.color.channels.map(({ data }) => data);
  const blockSizePx = Math.ceil(width / (gains.width * BLOCKS_PER_CELL));
  const blocks = {
    width: Math.ceil(width / blockSizePx) | 0,
    height: Math.ceil(height / blockSizePx) | 0,
  };
  const [redGains, greenGains, blueGains, means] = [...gains.channels, meanLuminance].map(
    (plane) => resizePlane(plane, blocks).data,
  );
  for (let row = 0; row < height; row++) {
    const blockOffset = ((row / blockSizePx) | 0) * blocks.width;
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      if (opacities[index] === 0) continue;
      const block = blockOffset + ((column / blockSizePx) | 0);
      const luminance = computeLuminance(red[index], green[index], blue[index]);
      const mean = means[block] * opacities[index];
      const sum = luminance + mean + BLACK_OFFSET;
      const deviation = (detailGain - 1) * (luminance - mean);
      // This is a Padé approximant of (luminance / mean) ** (detailGain - 1).
      const factor = clamp((sum + deviation) / (sum - deviation), 0, MAX_DETAIL_FACTOR);
      red[index] *= factor * redGains[block];
      green[index] *= factor * greenGains[block];
      blue[index] *= factor * blueGains[block];
    }
  }
}

/** Edits `layer`, which lies on `viewport`, in place. `photoHead` is the head in the photo's pixels. */
export function transferColor(
  layer: Layer,
  viewport: Viewport,
  photoHead: Head,
  reference: ColorReference,
): void {
  const cells = createRegionViewport(photoHead, viewport.region, CELLS_PER_MM);
  const alpha = subsamplePlane(layer.alpha, cells, TAP_COUNT);
  const drawn = mapChannels(layer.color, (channel) => {
    const { data } = subsamplePlane(channel, cells, TAP_COUNT);
    return generatePlane(cells, (index) => data[index] / (alpha.data[index] || 1));
  });
  const own = mapChannels(reference.image, (channel) =>
    resamplePlane(channel, reference.grid, cells),
  );
  const ownWeight = resamplePlane(reference.weight, reference.grid, cells);
  const overlap = multiplyPlanes(multiplyPlanes(ownWeight, computeHueWeight(own, drawn)), alpha);
  const cellsPerMm = cells.head.pixelsPerMm;
  const gains = mapChannels(computeLogRatios(own, drawn, overlap, reference.fullness), (logRatio) =>
    interpolateGain(logRatio, overlap, cellsPerMm),
  );
  const meanLuminance = blurWeighted(
    computeLuminancePlane(drawn),
    alpha,
    DETAIL_SIGMA_MM * cellsPerMm,
  );
  applyGains(layer, gains, meanLuminance, computeDetailGain(layer, viewport, reference));
}
