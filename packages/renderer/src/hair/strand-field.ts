/** The direction of the strands at each pixel, from the structure tensor at strand scale. */
import { blurPlane } from "../image/blur";
import { BYTES_PER_PIXEL } from "../image/photo";
import { createPlane, type Plane } from "../image/plane";
import { clamp } from "../math/scalar";
import type { Scene } from "../scene/scene";
import type { Viewport } from "../scene/viewport";

/**
 * The direction as a vector at twice its angle from the image's x axis, so that opposite directions
 * are equal. Its length is the coherence: 1 for parallel strands and near 0 for coils or noise.
 */
export interface StrandField {
  readonly cosine: Plane;
  readonly sine: Plane;
  /** Mean gradient relative to the brightness, as a fraction of `MAX_CONTRAST`. */
  readonly contrast: Plane;
}

const SAMPLE_SPACING_MM = 1;
const GRADIENT_STEP_MM = 0.45;
const MIN_MASK_VALUE = 0.01;
const WINDOW_SIGMA_MM = 2.2;
/** In 8-bit levels. Added to the brightness that divides a gradient, which bounds noise in shadows. */
const SHADOW_OFFSET = 30;
/** Gradients are limited to this, so that one strong edge does not outweigh the strands near it. */
const MAX_CONTRAST = 0.12;
/** Quantization alone gives this fraction of `MAX_CONTRAST`, with no meaningful direction. */
const NOISE_CONTRAST = 0.06;

/** Returns the photo's pixel under each of `count` even steps, at least `margin` from its border. */
function listSamplePixels(
  start: number,
  span: number,
  count: number,
  margin: number,
  size: number,
) {
  return Int32Array.from({ length: count }, (_, index) =>
    clamp(start + ((index + 0.5) * span) / count, margin, size - 1 - margin),
  );
}

/** Measures the pixels of `viewport` at which `mask` is positive. */
export function measureStrandField(
  { photo, head }: Scene,
  viewport: Viewport,
  mask: Plane,
): StrandField {
  const { width, height, region } = viewport;
  const { data } = photo;
  const step = Math.max(1, Math.round(GRADIENT_STEP_MM * head.pixelsPerMm));
  const factor = Math.ceil(1 / (SAMPLE_SPACING_MM * viewport.head.pixelsPerMm));
  const xs = listSamplePixels(region.left, region.width, width * factor, step, photo.width);
  const ys = listSamplePixels(region.top, region.height, height * factor, step, photo.height);
  const right = step * BYTES_PER_PIXEL;
  const down = right * photo.width;
  const sums = [createPlane(viewport), createPlane(viewport), createPlane(viewport)];
  for (let index = 0; index < width * height; index++) {
    if (mask.data[index] < MIN_MASK_VALUE) continue;
    const firstColumn = (index % width) * factor;
    const firstRow = ((index / width) | 0) * factor;
    let cosine = 0;
    let sine = 0;
    let contrast = 0;
    for (let row = firstRow; row < firstRow + factor; row++) {
      for (let column = firstColumn; column < firstColumn + factor; column++) {
        const offset = (ys[row] * photo.width + xs[column]) * BYTES_PER_PIXEL + 1;
        const falling = data[offset + right + down] - data[offset];
        const rising = data[offset + right] - data[offset + down];
        const gradientX = falling + rising;
        const gradientY = falling - rising;
        const energy = gradientX * gradientX + gradientY * gradientY;
        if (energy === 0) continue;
        const weight = clamp(Math.sqrt(energy) / (MAX_CONTRAST * (data[offset] + SHADOW_OFFSET)));
        cosine += ((gradientY * gradientY - gradientX * gradientX) * weight) / energy;
        sine -= (2 * gradientX * gradientY * weight) / energy;
        contrast += weight;
      }
    }
    sums[0].data[index] = cosine / (factor * factor);
    sums[1].data[index] = sine / (factor * factor);
    sums[2].data[index] = contrast / (factor * factor);
  }
  const sigmaPx = WINDOW_SIGMA_MM * viewport.head.pixelsPerMm;
  const [cosine, sine, contrast] = sums.map((sum) => blurPlane(sum, sigmaPx));
  for (let index = 0; index < width * height; index++) {
    cosine.data[index] /= contrast.data[index] + NOISE_CONTRAST;
    sine.data[index] /= contrast.data[index] + NOISE_CONTRAST;
  }
  return { cosine, sine, contrast };
}
