/** Draws layers and shadows into the photo. Inputs on a coarser grid are magnified bilinearly. */
import { createRandom, sampleNormal } from "../math/random";
import { scaleRgb, type Rgb } from "./color";
import { mapChannels, type Image } from "./image";
import { BYTES_PER_PIXEL, type Photo } from "./photo";
import { multiplyPlanes, type Plane } from "./plane";
import type { Grid } from "./resample";
import { createRowMagnifier } from "./row-magnifier";

export interface Layer {
  /** sRGB, premultiplied by `alpha`. */
  readonly color: Image;
  readonly alpha: Plane;
}

/** Smaller weights change no 8-bit value. */
const MIN_WEIGHT = 0.002;
/** Subsurface scattering makes a shadow on skin attenuate red least. */
const SKIN_SHADOW_ABSORPTION: Rgb = [0.9, 1, 1.03];
/** A prime, so that the pattern does not repeat at the same column. */
const GRAIN_PERIOD = 8191;
const GRAIN_ROW_STRIDE = 3089;
const grainRandom = createRandom(1);
const GRAIN = Float32Array.from({ length: GRAIN_PERIOD }, () => sampleNormal(grainRandom));

/** Draws `layer` over `photo` and adds noise of `grainSigma` (sRGB units) where it is opaque. */
export function compositeLayer(photo: Photo, grid: Grid, layer: Layer, grainSigma = 0): void {
  const { left, top, width, height } = grid.region;
  const readAlphaRow = createRowMagnifier(layer.alpha, grid.region);
  const colorReaders = layer.color.channels.map((channel) =>
    createRowMagnifier(channel, grid.region),
  );
  const { data } = photo;
  for (let row = 0; row < height; row++) {
    const alpha = readAlphaRow(row);
    let column = 0;
    while (column < width && alpha[column] < MIN_WEIGHT) column++;
    if (column === width) continue;
    const [red, green, blue] = colorReaders.map((readRow) => readRow(row));
    for (; column < width; column++) {
      const opacity = alpha[column];
      if (opacity < MIN_WEIGHT) continue;
      const offset = ((top + row) * photo.width + left + column) * BYTES_PER_PIXEL;
      const transmittance = 1 - opacity;
      const grain = GRAIN[(row * GRAIN_ROW_STRIDE + column) % GRAIN_PERIOD] * grainSigma * opacity;
      data[offset] = data[offset] * transmittance + (red[column] + grain) * 255;
      data[offset + 1] = data[offset + 1] * transmittance + (green[column] + grain) * 255;
      data[offset + 2] = data[offset + 2] * transmittance + (blue[column] + grain) * 255;
    }
  }
}

/** Like `compositeLayer`, for an `image` that is not premultiplied by `alpha`. */
export function compositeImage(
  photo: Photo,
  grid: Grid,
  image: Image,
  alpha: Plane,
  grainSigma = 0,
): void {
  const color = mapChannels(image, (channel) => multiplyPlanes(channel, alpha));
  compositeLayer(photo, grid, { color, alpha }, grainSigma);
}

/** Like `compositeImage`, for one sRGB `color` and without grain. */
export function compositeColor(photo: Photo, grid: Grid, color: Rgb, alpha: Plane): void {
  const { left, top, width, height } = grid.region;
  const readAlphaRow = createRowMagnifier(alpha, grid.region);
  const [red, green, blue] = scaleRgb(color, 255);
  const { data } = photo;
  for (let row = 0; row < height; row++) {
    const opacities = readAlphaRow(row);
    for (let column = 0; column < width; column++) {
      const opacity = opacities[column];
      if (opacity < MIN_WEIGHT) continue;
      const offset = ((top + row) * photo.width + left + column) * BYTES_PER_PIXEL;
      data[offset] += (red - data[offset]) * opacity;
      data[offset + 1] += (green - data[offset + 1]) * opacity;
      data[offset + 2] += (blue - data[offset + 2]) * opacity;
    }
  }
}

/** Multiplies each sRGB component of `photo` by `1 - shadow * absorption`. */
export function compositeShadow(
  photo: Photo,
  grid: Grid,
  shadow: Plane,
  absorption: Rgb = SKIN_SHADOW_ABSORPTION,
): void {
  const { left, top, width, height } = grid.region;
  const readShadowRow = createRowMagnifier(shadow, grid.region);
  const [red, green, blue] = absorption;
  const { data } = photo;
  for (let row = 0; row < height; row++) {
    const weights = readShadowRow(row);
    for (let column = 0; column < width; column++) {
      const weight = weights[column];
      if (weight < MIN_WEIGHT) continue;
      const offset = ((top + row) * photo.width + left + column) * BYTES_PER_PIXEL;
      data[offset] *= 1 - weight * red;
      data[offset + 1] *= 1 - weight * green;
      data[offset + 2] *= 1 - weight * blue;
    }
  }
}
