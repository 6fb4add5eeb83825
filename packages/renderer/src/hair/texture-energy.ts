/** Texture energy: the local mean of a Laplacian, which is high on hair and low on skin. */
import { blurPlane } from "../image/blur";
import { BYTES_PER_PIXEL } from "../image/photo";
import { createPlane, type Plane } from "../image/plane";
import { clamp } from "../math/scalar";
import type { Scene } from "../scene/scene";
import type { Viewport } from "../scene/viewport";
import { computeGreenOffsets } from "./sample-offsets";

/** Added to the brightness that divides the Laplacian, which bounds its noise in shadows. */
const SHADOW_OFFSET = 0.2;
const TEXTURE_STEP_MM = 0.7;
const TEXTURE_SIGMA_MM = 1.5;
const MAX_TEXTURE_ENERGY = 0.07;

/** Returns the local mean of the green channel's relative Laplacian at strand scale, in [0, 1]. */
export function measureTexture({ photo, head }: Scene, viewport: Viewport): Plane {
  const { width, height } = viewport;
  const { data } = photo;
  const step = Math.max(1, Math.round(TEXTURE_STEP_MM * head.pixelsPerMm));
  const columnStride = step * BYTES_PER_PIXEL;
  const rowStride = columnStride * photo.width;
  const energy = createPlane(viewport);
  const { rowOffsets, columnOffsets } = computeGreenOffsets(photo, viewport, step);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const offset = rowOffsets[row] + columnOffsets[column];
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
