/** Sobel gradients at strand scale, whose structure tensor gives the direction of the strands. */
import { BYTES_PER_PIXEL } from "../image/photo";
import type { Plane } from "../image/plane";
import type { Scene } from "../scene/scene";
import type { Viewport } from "../scene/viewport";
import { computeGreenOffsets } from "./sample-offsets";

/**
 * The gradient at each pixel's centre, which points across the strands. Its squared length is the
 * contrast relative to the brightness.
 */
export interface StrandField {
  readonly gradientX: Float32Array;
  readonly gradientY: Float32Array;
}

export const GRADIENT_STEP_MM = 0.5;
const MIN_MASK_VALUE = 0.1;
/** In 8-bit levels. Added to the brightness that divides a gradient, which bounds noise in shadows. */
const SHADOW_OFFSET = 30;
/** The contrast is limited to this, so that one strong edge does not outweigh the strands near it. */
const MAX_CONTRAST = 0.2;

/** Measures the pixels of `viewport` that `mask` selects; the others are zero. */
export function measureStrandField(
  { photo, head }: Scene,
  viewport: Viewport,
  mask: Plane,
): StrandField {
  const { width, height } = viewport;
  const { data } = photo;
  const step = Math.max(1, Math.round(GRADIENT_STEP_MM * head.pixelsPerMm));
  const right = step * BYTES_PER_PIXEL;
  const down = right * photo.width;
  const gradientX = new Float32Array(width * height);
  const gradientY = new Float32Array(width * height);
  const { rowOffsets, columnOffsets } = computeGreenOffsets(photo, viewport, step);
  for (let row = 0; row < height; row++) {
    for (let column = 0, index = row * width; column < width; column++, index++) {
      if (mask.data[index] < MIN_MASK_VALUE) continue;
      const offset = rowOffsets[row] + columnOffsets[column];
      const falling = data[offset + right + down] - data[offset - right - down];
      const rising = data[offset + right - down] - data[offset - right + down];
      const sobelX = (2 * (data[offset + right] - data[offset - right]) + falling + rising) / 4;
      const sobelY = (2 * (data[offset + down] - data[offset - down]) + falling - rising) / 4;
      const magnitude = Math.sqrt(sobelX * sobelX + sobelY * sobelY);
      if (magnitude === 0) continue;
      const contrast = Math.min(MAX_CONTRAST, magnitude / (data[offset] + SHADOW_OFFSET));
      const gain = Math.sqrt(contrast) / magnitude;
      gradientX[index] = sobelX * gain;
      gradientY[index] = sobelY * gain;
    }
  }
  return { gradientX, gradientY };
}
