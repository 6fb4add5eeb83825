/**
 * Ratio-image colour transfer: where the new hair overlaps the photographed hair, it takes that
 * hair's local colour, and with it the photo's light, dark roots, dyed ends and grey temples.
 * An unsharp mask then gives its strands the same contrast.
 */
import { blurPlane, blurWeighted } from "../../image/blur";
import { computeLuminance } from "../../image/color";
import type { Layer } from "../../image/compositor";
import { computeLuminancePlane, createImage, mapChannels, type Image } from "../../image/image";
import {
  createPlane,
  generatePlane,
  getPixelIndex,
  multiplyPlanes,
  type Plane,
  type Size,
} from "../../image/plane";
import { resamplePlane, type Grid } from "../../image/resample";
import { createRowMagnifier } from "../../image/row-magnifier";
import { clamp, smoothstep } from "../../math/scalar";
import { createRegionViewport, type Viewport } from "../../scene/viewport";
import type { Head } from "../../scene/head";
import { findInteriorPoints, type ColorReference } from "./color-reference";
import { measureStrandContrast } from "./strand-contrast";

const CELLS_PER_MM = 0.22;
const SAMPLES_PER_CELL_SIDE = 4;
/** Added to both colours of a ratio, so that noise in black hair has no effect. */
const BLACK_OFFSET = 0.03;
/** Limits of the logarithm of a cell's ratio, which bound the harm of a hair clip or a wrong mask. */
const MAX_LUMINANCE_LOG_RATIO = 0.55;
const MAX_CHROMA_LOG_RATIO = 0.22;
/** From broad to fine. A scale has half of its effect where the overlap is `halfWeight`. */
const SCALES = [
  { sigmaMm: 50, halfWeight: 0.03 },
  { sigmaMm: 10, halfWeight: 0.4 },
];
const DETAIL_SIGMA_MM = 5;
const DETAIL_GAIN_RANGE = { min: 0.95, max: 1.9 };
/** A strand is brightened by at most this factor. */
const MAX_DETAIL_FACTOR = 1.35;

export function createColorReference({ bust, hairMask }: HairAnalysis): ColorReference {
  const { data } = blurPlane(hairMask, EDGE_SIGMA_MM * bust.head.pixelsPerMm);
  const weight = generatePlane(bust, (index) =>
    smoothstep(INTERIOR_RANGE.min, INTERIOR_RANGE.max, data[index]),
  );
  return { grid: bust, image: bust.image, weight };
}

/** Like `resizePlane`, but reads only a few pixels of each cell. */
function subsamplePlane({ width, height, data }: Plane, size: Size): Plane {
  const means = createPlane(size);
  const stepX = width / (size.width * SAMPLES_PER_CELL_SIDE);
  const stepY = height / (size.height * SAMPLES_PER_CELL_SIDE);
  for (let row = 0; row < size.height * SAMPLES_PER_CELL_SIDE; row++) {
    const sourceOffset = (((row + 0.5) * stepY) | 0) * width;
    const targetOffset = ((row / SAMPLES_PER_CELL_SIDE) | 0) * size.width;
    for (let column = 0; column < size.width * SAMPLES_PER_CELL_SIDE; column++) {
      means.data[targetOffset + ((column / SAMPLES_PER_CELL_SIDE) | 0)] +=
        data[sourceOffset + (((column + 0.5) * stepX) | 0)] / SAMPLES_PER_CELL_SIDE ** 2;
    }
  }
  return means;
}

function computeLogRatios(own: Image, drawn: Image, overlap: Plane, fullness: number): Image {
  const ratios = createImage(own);
  overlap.data.forEach((weight, index) => {
    if (weight === 0) return;
    const logRatios = own.channels.map(({ data }, channelIndex) =>
      Math.log(
        (data[index] + BLACK_OFFSET) / (drawn.channels[channelIndex].data[index] + BLACK_OFFSET),
      ),
    );
    const luminance = computeLuminance(logRatios[0], logRatios[1], logRatios[2]);
    logRatios.forEach((logRatio, channelIndex) => {
      ratios.channels[channelIndex].data[index] =
        Math.sqrt(fullness) * clamp(luminance, -MAX_LUMINANCE_LOG_RATIO, MAX_LUMINANCE_LOG_RATIO) +
        fullness * clamp(logRatio - luminance, -MAX_CHROMA_LOG_RATIO, MAX_CHROMA_LOG_RATIO);
    });
  });
  return ratios;
}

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
  return clamp(contrast / drawnContrast, DETAIL_GAIN_RANGE.min, DETAIL_GAIN_RANGE.max);
}

/** Multiplies `layer` by `gains`, and its relative deviation from `meanLuminance` by `detailGain`. */
function applyGains(layer: Layer, gains: Image, meanLuminance: Plane, detailGain: number): void {
  const { width, height, data: opacities } = layer.alpha;
  const [red, green, blue] = layer.color.channels.map(({ data }) => data);
  const rowReaders = [...gains.channels, meanLuminance].map((plane) =>
    createRowMagnifier(plane, layer.alpha),
  );
  for (let row = 0; row < height; row++) {
    const [redGains, greenGains, blueGains, means] = rowReaders.map((readRow) => readRow(row));
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      if (opacities[index] === 0) continue;
      const luminance = computeLuminance(red[index], green[index], blue[index]);
      const mean = means[column] * opacities[index];
      const sum = luminance + mean + BLACK_OFFSET;
      const deviation = (detailGain - 1) * (luminance - mean);
      // This is a Padé approximant of (luminance / mean) ** (detailGain - 1).
      const factor = clamp((sum + deviation) / (sum - deviation), 0, MAX_DETAIL_FACTOR);
      red[index] *= factor * redGains[column];
      green[index] *= factor * greenGains[column];
      blue[index] *= factor * blueGains[column];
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
  const alpha = subsamplePlane(layer.alpha, cells);
  const drawn = mapChannels(layer.color, (channel) => {
    const { data } = subsamplePlane(channel, cells);
    return generatePlane(cells, (index) => data[index] / (alpha.data[index] || 1));
  });
  const own = mapChannels(reference.image, (channel) =>
    resamplePlane(channel, reference.grid, cells),
  );
  const overlap = multiplyPlanes(resamplePlane(reference.weight, reference.grid, cells), alpha);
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
