/**
 * Simultaneous structure and texture inpainting (Bertalmio et al. 2003). PatchMatch continues the
 * edges but averages any pattern away, so the pattern is separated first and quilted.
 */
import { blurWeighted } from "../image/blur";
import { getLuminance } from "../image/color";
import { computeDistanceMm } from "../image/distance";
import { computeLuminancePlane, mapChannels, type Image } from "../image/image";
import { readPhotoColor, type Photo } from "../image/photo";
import {
  clonePlane,
  createPlane,
  generatePlane,
  getPixelIndex,
  samplePlane,
  type Plane,
} from "../image/plane";
import type { Grid, Region } from "../image/resample";
import { blurWeightedImage } from "../image/weighted-blur";
import { clamp } from "../math/scalar";
import { computeMean, computeQuantile } from "../math/statistics";
import { fillPatches } from "./patch-fill";
import { NO_SOURCE, quiltTexture } from "./quilting";
import { fillSmooth } from "./smooth-fill";
import { fillTwoTone } from "./two-tone-fill";

export interface TexturedFill {
  readonly image: Image;
  /** Per pixel, the index of the pixel whose texture it has, or `NO_SOURCE`. */
  readonly sourceIndices: Int32Array;
  /** 1 on the filled pixels that lie on an invented edge. */
  readonly edges: Plane;
}

/** Texture is what a blur of this size removes, up to a multiple of its typical amplitude. */
const TEXTURE_SIGMA_PX = 5;
const MAX_RELATIVE_AMPLITUDE = 4.5;
/** Where the local amplitude exceeds this multiple, there is a seam, a button or a letter. */
const MAX_SOURCE_RELATIVE_AMPLITUDE = 1.6;
const AMPLITUDE_SIGMA_PX = 2.5;
/** Summed over both axes and all channels. */
const MIN_EDGE_CONTRAST = 0.1;
const BORDER_WIDTH_PX = 6;
/** A membrane suffices unless an edge runs into the target. */
const MAX_PLAIN_EDGE_PIXEL_COUNT = 6;
const SAMPLE_STRIDE = 5;
const BLACK_OFFSET = 0.02;

function findEdges({ width, channels }: Image, target: Plane): Plane {
  const edges = createPlane(target);
  for (let index = width; index < target.data.length; index++) {
    if (target.data[index] * target.data[index - 1] * target.data[index - width] === 0) continue;
    let contrast = 0;
    for (const { data } of channels) {
      contrast +=
        Math.abs(data[index] - data[index - 1]) + Math.abs(data[index] - data[index - width]);
    }
    if (contrast > MIN_EDGE_CONTRAST) edges.data[index] = 1;
  }
  return edges;
}

/** Returns `image` as a fill without texture or edges. */
export function createPlainFill(image: Image): TexturedFill {
  const sourceIndices = new Int32Array(image.width * image.height).fill(NO_SOURCE);
  return { image, sourceIndices, edges: createPlane(image) };
}

/** Splits the known pixels into structure and texture, and marks those whose texture is typical. */
function decomposeImage(image: Image, known: Plane) {
  const texture = blurWeightedImage(image, known, TEXTURE_SIGMA_PX).mean;
  const magnitudes = createPlane(image);
  texture.channels.forEach(({ data }, channel) => {
    const values = image.channels[channel].data;
    for (let index = 0; index < data.length; index++) {
      data[index] = known.data[index] * (values[index] - data[index]);
      magnitudes.data[index] += Math.abs(data[index]) / 3;
    }
  });
  const amplitudes = blurWeighted(magnitudes, known, AMPLITUDE_SIGMA_PX).data;
  const samples: number[] = [];
  for (let index = 0; index < amplitudes.length; index += SAMPLE_STRIDE) {
    if (known.data[index] > 0) samples.push(amplitudes[index]);
  }
  const typicalAmplitude = computeQuantile(samples, 0.5);
  const limit = MAX_RELATIVE_AMPLITUDE * typicalAmplitude;
  const structure = mapChannels(image, clonePlane);
  texture.channels.forEach(({ data }, channel) => {
    const values = structure.channels[channel].data;
    for (let index = 0; index < data.length; index++) {
      data[index] = clamp(data[index], -limit, limit);
      values[index] -= data[index];
    }
  });
  const source = generatePlane(image, (index) =>
    amplitudes[index] <= MAX_SOURCE_RELATIVE_AMPLITUDE * typicalAmplitude ? known.data[index] : 0,
  );
  return { structure, texture, source };
}

/** Picks the simplest method that can continue what surrounds the target. */
function fillStructure(structure: Image, known: Plane, target: Plane): Image {
  // At 1 pixel per millimetre, distances are in pixels.
  const distancesPx = computeDistanceMm(target, 1).data;
  const border = generatePlane(known, (index) =>
    distancesPx[index] < BORDER_WIDTH_PX ? known.data[index] : 0,
  );
  const edgePixelCount = computeMean(findEdges(structure, border).data) * border.data.length;
  if (edgePixelCount <= MAX_PLAIN_EDGE_PIXEL_COUNT) return fillSmooth(structure, known);
  return fillTwoTone(structure, known, border) ?? fillPatches(structure, known, target);
}

/** Fills the pixels where `target` is 1 from those where `known` is 1. */
export function fillTextured(image: Image, known: Plane, target: Plane): TexturedFill {
  if (!target.data.includes(1)) return createPlainFill(mapChannels(image, clonePlane));
  const { structure, texture, source } = decomposeImage(image, known);
  const guide = fillStructure(structure, known, target);
  const quilt = quiltTexture({ texture, guide, known, source, target });
  quilt.texture.channels.forEach(({ data }, channel) => {
    const values = guide.channels[channel].data;
    for (let index = 0; index < data.length; index++) data[index] += values[index];
  });
  return {
    image: quilt.texture,
    sourceIndices: quilt.sourceIndices,
    edges: findEdges(guide, target),
  };
}

/**
 * Returns, for each pixel of `region`, the relative deviation that is too fine for the grid of
 * `fill`. `original` is the unedited `photo` on that grid.
 */
export function readFineTexture(
  photo: Photo,
  original: Grid & { readonly image: Image },
  { sourceIndices }: TexturedFill,
  region: Region,
): Plane {
  const { width } = original;
  const { left, top } = original.region;
  const scaleX = width / original.region.width;
  const scaleY = original.height / original.region.height;
  const luminance = computeLuminancePlane(original.image);
  const texture = createPlane(region);
  for (let row = 0; row < region.height; row++) {
    const y = region.top + row + 0.5 - top;
    for (let column = 0; column < region.width; column++) {
      const x = region.left + column + 0.5 - left;
      const index = getPixelIndex(original, x * scaleX, y * scaleY);
      const source = sourceIndices[index];
      if (source === NO_SOURCE) continue;
      const columnShift = (source % width) - (index % width);
      const sourceX = x + Math.round(columnShift / scaleX);
      const sourceY = y + Math.round((source - index - columnShift) / width / scaleY);
      const mean = samplePlane(luminance, sourceX * scaleX, sourceY * scaleY);
      const value = getLuminance(readPhotoColor(photo, left + sourceX, top + sourceY));
      texture.data[row * region.width + column] = (value - mean) / (mean + BLACK_OFFSET);
    }
  }
  return texture;
}
