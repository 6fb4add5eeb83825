/**
 * Simultaneous structure and texture inpainting (Bertalmio et al. 2003). PatchMatch continues the
 * edges but averages any pattern away, so the pattern is separated first and quilted.
 */
import { blurWeighted } from "../image/blur";
import { computeDistancePx } from "../image/distance";
import { mapChannels, type Image } from "../image/image";
import { clonePlane, createPlane, generatePlane, type Plane } from "../image/plane";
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
  /** 1 on the filled pixels that lie on a synthesized edge. */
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
function fillStructure(structure: Image, known: Plane, target: Plane, isInFocus: boolean): Image {
  const distancesPx = computeDistancePx(target).data;
  const border = generatePlane(known, (index) =>
    distancesPx[index] < BORDER_WIDTH_PX ? known.data[index] : 0,
  );
  const edgePixelCount = computeMean(findEdges(structure, border).data) * border.data.length;
  if (edgePixelCount <= MAX_PLAIN_EDGE_PIXEL_COUNT) return fillSmooth(structure, known);
  const twoTone = isInFocus ? fillTwoTone(structure, known, border) : undefined;
  return twoTone ?? fillPatches(structure, known, target);
}

/** Fills the pixels where `target` is 1 from those where `known` is 1. */
export function fillTextured(
  image: Image,
  known: Plane,
  target: Plane,
  { isInFocus = true } = {},
): TexturedFill {
  if (!target.data.includes(1)) return createPlainFill(mapChannels(image, clonePlane));
  const { structure, texture, source } = decomposeImage(image, known);
  const guide = fillStructure(structure, known, target, isInFocus);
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
