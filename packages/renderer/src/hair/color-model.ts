/** Per-photo appearance models: kernel density estimates over colour and texture energy. */
import { blurPlane } from "../image/blur";
import { computeLuminance, type Rgb } from "../image/color";
import type { Image } from "../image/image";
import { BYTES_PER_PIXEL } from "../image/photo";
import { createPlane, type Plane } from "../image/plane";
import { clamp } from "../math/scalar";
import type { Scene } from "../scene/scene";
import type { Viewport } from "../scene/viewport";

/** Per pixel, the index of its cell in a `ColorModel`. */
type FeatureBins = Uint16Array;
/** Probability mass per cell of the feature space. */
type ColorModel = Float32Array;

const LUMINANCE_BIN_COUNT = 14;
const CHROMA_BIN_COUNT = 18;
const TEXTURE_BIN_COUNT = 5;
/** `spread` is the mass that a cell gives to each of its two neighbours on the axis. */
const AXES = [
  { binCount: LUMINANCE_BIN_COUNT, spread: 0.27 },
  { binCount: CHROMA_BIN_COUNT, spread: 0.2 },
  { binCount: CHROMA_BIN_COUNT, spread: 0.2 },
  { binCount: TEXTURE_BIN_COUNT, spread: 0.2 },
];
const CELL_COUNT = AXES.reduce((product, { binCount }) => product * binCount, 1);

/** Added to the luminance that divides chroma and texture, which bounds their noise in shadows. */
const SHADOW_OFFSET = 0.2;
/** Half of the chroma bins lie within this distance of the skin's chroma. */
const CHROMA_HALF_RANGE = 0.16;
const TEXTURE_STEP_MM = 0.7;
const TEXTURE_SIGMA_MM = 1.5;
const MAX_TEXTURE_ENERGY = 0.07;

/** Returns the local mean of the green channel's relative Laplacian at strand scale, in [0, 1]. */
export function measureTexture({ photo, head }: Scene, viewport: Viewport): Plane {
  const { width, height, region } = viewport;
  const { data } = photo;
  const step = Math.max(1, Math.round(TEXTURE_STEP_MM * head.pixelsPerMm));
  const columnStride = step * BYTES_PER_PIXEL;
  const rowStride = columnStride * photo.width;
  const energy = createPlane(viewport);
  for (let row = 0; row < height; row++) {
    const y = clamp(
      region.top + ((row + 0.5) * region.height) / height,
      step,
      photo.height - 1 - step,
    );
    for (let column = 0; column < width; column++) {
      const x = clamp(
        region.left + ((column + 0.5) * region.width) / width,
        step,
        photo.width - 1 - step,
      );
      const offset = ((y | 0) * photo.width + (x | 0)) * BYTES_PER_PIXEL + 1;
      const rowSum = data[offset - columnStride] + data[offset + columnStride];
      const mean = (rowSum + data[offset - rowStride] + data[offset + rowStride]) / 4;
      const contrast = Math.abs(data[offset] - mean) / (mean + 255 * SHADOW_OFFSET);
      energy.data[row * width + column] = clamp(contrast / MAX_TEXTURE_ENERGY);
    }
  }
  return blurPlane(energy, Math.max(1, TEXTURE_SIGMA_MM * viewport.head.pixelsPerMm));
}

/** Returns the relative standard deviation of the white noise that has `textureEnergy`. */
export function getRelativeNoiseSigma(textureEnergy: number): number {
  return textureEnergy * MAX_TEXTURE_ENERGY * (1 + SHADOW_OFFSET);
}

function quantizeValue(value: number, binCount: number): number {
  return clamp(value * binCount, 0, binCount - 1) | 0;
}

function quantizeChroma(offset: number): number {
  return quantizeValue(
    0.5 + (0.5 * offset) / (Math.abs(offset) + CHROMA_HALF_RANGE),
    CHROMA_BIN_COUNT,
  );
}

/** Chroma bins are finest around `skinColor`, where blond and brown hair differ least from skin. */
export function computeFeatureBins(image: Image, texture: Plane, skinColor: Rgb): FeatureBins {
  const [red, green, blue] = image.channels.map((channel) => channel.data);
  const skinScale = 1 / (computeLuminance(...skinColor) + SHADOW_OFFSET);
  const skinRedness = (skinColor[0] - skinColor[1]) * skinScale;
  const skinYellowness = (skinColor[1] - skinColor[2]) * skinScale;
  const bins = new Uint16Array(red.length);
  for (let index = 0; index < bins.length; index++) {
    const luminance = computeLuminance(red[index], green[index], blue[index]);
    const scale = 1 / (luminance + SHADOW_OFFSET);
    let bin = quantizeValue(Math.sqrt(Math.abs(texture.data[index])), TEXTURE_BIN_COUNT);
    bin =
      bin * CHROMA_BIN_COUNT +
      quantizeChroma((green[index] - blue[index]) * scale - skinYellowness);
    bin =
      bin * CHROMA_BIN_COUNT + quantizeChroma((red[index] - green[index]) * scale - skinRedness);
    bins[index] =
      bin * LUMINANCE_BIN_COUNT + quantizeValue(Math.sqrt(luminance), LUMINANCE_BIN_COUNT);
  }
  return bins;
}

/** Returns the model of the pixels at `sampleIndices`; it is all zero if there are none. */
export function buildColorModel(bins: FeatureBins, sampleIndices: readonly number[]): ColorModel {
  let model = new Float32Array(CELL_COUNT);
  for (const index of sampleIndices) model[bins[index]] += 1 / sampleIndices.length;
  let stride = 1;
  for (const { binCount, spread } of AXES) {
    const smoothed = new Float32Array(CELL_COUNT);
    for (let cell = 0; cell < CELL_COUNT; cell++) {
      const mass = model[cell];
      if (mass === 0) continue;
      const bin = ((cell / stride) | 0) % binCount;
      smoothed[cell] += mass * (1 - 2 * spread);
      if (bin > 0) smoothed[cell - stride] += mass * spread;
      if (bin < binCount - 1) smoothed[cell + stride] += mass * spread;
    }
    model = smoothed;
    stride *= binCount;
  }
  return model;
}
