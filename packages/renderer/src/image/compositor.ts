/** Every write to the photo. Inputs on a grid coarser than the photo are magnified bilinearly. */
import { createRandom, sampleNormal } from "../math/random";
import type { Rgb } from "./color";
import { mapChannels, type Image } from "./image";
import { BYTES_PER_PIXEL, type Photo } from "./photo";
import { multiplyPlanes, type Plane } from "./plane";
import { resizePlane, type Grid } from "./resample";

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

function magnifyToPhoto(plane: Plane, { region }: Grid): Float32Array {
  const hasPhotoResolution = plane.width === region.width && plane.height === region.height;
  return (hasPhotoResolution ? plane : resizePlane(plane, region)).data;
}

/** Draws `layer` over `photo` and adds noise of `grainSigma` (sRGB units) where it is opaque. */
export function compositeLayer(photo: Photo, grid: Grid, layer: Layer, grainSigma = 0): void {
  const { left, top, width, height } = grid.region;
  const alpha = magnifyToPhoto(layer.alpha, grid);
  const [red, green, blue] = layer.color.channels.map((channel) => magnifyToPhoto(channel, grid));
  const { data } = photo;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      if (alpha[index] < MIN_WEIGHT) continue;
      const offset = ((top + row) * photo.width + left + column) * BYTES_PER_PIXEL;
      const transmittance = 1 - alpha[index];
      const grain =
        GRAIN[(row * GRAIN_ROW_STRIDE + column) % GRAIN_PERIOD] * grainSigma * alpha[index];
      data[offset] = data[offset] * transmittance + (red[index] + grain) * 255;
      data[offset + 1] = data[offset + 1] * transmittance + (green[index] + grain) * 255;
      data[offset + 2] = data[offset + 2] * transmittance + (blue[index] + grain) * 255;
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

/** Multiplies each sRGB component of `photo` by `1 - shadow * absorption`. */
export function compositeShadow(
  photo: Photo,
  grid: Grid,
  shadow: Plane,
  absorption: Rgb = SKIN_SHADOW_ABSORPTION,
): void {
  const { left, top, width, height } = grid.region;
  const weights = magnifyToPhoto(shadow, grid);
  const [red, green, blue] = absorption;
  const { data } = photo;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const weight = weights[row * width + column];
      if (weight < MIN_WEIGHT) continue;
      const offset = ((top + row) * photo.width + left + column) * BYTES_PER_PIXEL;
      data[offset] *= 1 - weight * red;
      data[offset + 1] *= 1 - weight * green;
      data[offset + 2] *= 1 - weight * blue;
    }
  }
}
