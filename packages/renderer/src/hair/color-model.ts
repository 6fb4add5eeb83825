/** Per-photo appearance models: kernel density estimates over colour and texture energy. */
import { computeLuminance, type Rgb } from "../image/color";
import type { Image } from "../image/image";
import type { Plane } from "../image/plane";
import { clamp } from "../math/scalar";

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

/** Added to the luminance that divides the chroma, which bounds its noise in shadows. */
const SHADOW_OFFSET = 0.2;
/** Half of the chroma bins lie within this distance of the skin's chroma. */
const CHROMA_HALF_RANGE = 0.16;

/** Returns the difference of two channels relative to `luminance`. */
export function computeChroma(
  firstChannel: number,
  secondChannel: number,
  luminance: number,
): number {
  return (firstChannel - secondChannel) / (luminance + SHADOW_OFFSET);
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
  const skinLuminance = computeLuminance(...skinColor);
  const skinRedness = computeChroma(skinColor[0], skinColor[1], skinLuminance);
  const skinYellowness = computeChroma(skinColor[1], skinColor[2], skinLuminance);
  const bins = new Uint16Array(red.length);
  for (let index = 0; index < bins.length; index++) {
    const luminance = computeLuminance(red[index], green[index], blue[index]);
    const redness = computeChroma(red[index], green[index], luminance);
    const yellowness = computeChroma(green[index], blue[index], luminance);
    let bin = quantizeValue(Math.sqrt(Math.abs(texture.data[index])), TEXTURE_BIN_COUNT);
    bin = bin * CHROMA_BIN_COUNT + quantizeChroma(yellowness - skinYellowness);
    bin = bin * CHROMA_BIN_COUNT + quantizeChroma(redness - skinRedness);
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
