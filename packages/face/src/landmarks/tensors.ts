// Builds model inputs by bilinear sampling. These loops dominate the JavaScript time of an
// analysis on Hermes, which has no JIT, so they avoid calls and allocation.

import type { PixelBuffer } from "../types";

/** Both models take a square RGB tensor with this edge length. */
export const TENSOR_SIZE = 192;
const TENSOR_ROW_LENGTH = TENSOR_SIZE * 3;

/** A rotated square in image pixels. */
export interface Region {
  readonly centerX: number;
  readonly centerY: number;
  readonly size: number;
  /** Clockwise in the image. */
  readonly rotationRad: number;
}

interface SamplingOptions {
  /** The tensor value of black. White is 1. */
  readonly blackValue: number;
  /** The value of samples outside the image. */
  readonly border: "black" | "replicate";
}

/** Samples `region` of `pixels` into an RGB tensor. `pixels` must be at least 2 x 2. */
export function sampleRegion(
  pixels: PixelBuffer,
  region: Region,
  { blackValue, border }: SamplingOptions,
): Float32Array {
  const { width, height, data, channelOrder } = pixels;
  const redOffset = channelOrder.indexOf("R");
  const channelStep = channelOrder.indexOf("G") - redOffset;
  const stride = width * 4;
  const diagonalStride = stride + 4;
  // The margin keeps the second tap of each axis inside the image.
  const maxX = width - 1.001;
  const maxY = height - 1.001;
  const stepX = (Math.cos(region.rotationRad) * region.size) / TENSOR_SIZE;
  const stepY = (Math.sin(region.rotationRad) * region.size) / TENSOR_SIZE;
  const origin = 0.5 - TENSOR_SIZE / 2;
  const gain = (1 - blackValue) / 255;
  const hasBlackBorder = border === "black";
  const tensor = new Float32Array(TENSOR_SIZE * TENSOR_ROW_LENGTH).fill(blackValue);

  for (let row = 0; row < TENSOR_SIZE; row++) {
    const rowX = region.centerX - 0.5 + origin * stepX - (origin + row) * stepY;
    const rowY = region.centerY - 0.5 + origin * stepY + (origin + row) * stepX;
    const rowOffset = row * TENSOR_ROW_LENGTH;
    for (let column = 0; column < TENSOR_SIZE; column++) {
      let x = rowX + column * stepX;
      let y = rowY + column * stepY;
      if (x < 0 || y < 0 || x > maxX || y > maxY) {
        if (hasBlackBorder && (x < -1 || y < -1 || x > width || y > height)) continue;
        x = Math.min(Math.max(x, 0), maxX);
        y = Math.min(Math.max(y, 0), maxY);
      }
      const left = x | 0;
      const top = y | 0;
      const rightWeight = (x - left) * gain;
      const bottomRightWeight = rightWeight * (y - top);
      const bottomLeftWeight = (y - top) * gain - bottomRightWeight;
      const topRightWeight = rightWeight - bottomRightWeight;
      const topLeftWeight = gain - rightWeight - bottomLeftWeight;

      let source = top * stride + left * 4 + redOffset;
      const firstTarget = rowOffset + column * 3;
      for (let target = firstTarget; target < firstTarget + 3; target++) {
        tensor[target] =
          blackValue +
          data[source] * topLeftWeight +
          data[source + 4] * topRightWeight +
          data[source + stride] * bottomLeftWeight +
          data[source + diagonalStride] * bottomRightWeight;
        source += channelStep;
      }
    }
  }
  return tensor;
}

/** Returns a copy of `tensor` flipped left to right. */
export function mirrorTensor(tensor: Float32Array): Float32Array {
  const mirroredTensor = new Float32Array(tensor.length);
  for (let rowStart = 0; rowStart < tensor.length; rowStart += TENSOR_ROW_LENGTH) {
    let source = rowStart;
    for (let target = rowStart + TENSOR_ROW_LENGTH - 3; target >= rowStart; target -= 3) {
      mirroredTensor[target] = tensor[source];
      mirroredTensor[target + 1] = tensor[source + 1];
      mirroredTensor[target + 2] = tensor[source + 2];
      source += 3;
    }
  }
  return mirroredTensor;
}

/** Identifies a model output by its `length`, because runtimes order outputs differently. */
export function selectOutput(outputs: readonly Float32Array[], length: number): Float32Array {
  const output = outputs.find((candidate) => candidate.length === length);
  if (!output) {
    const actualLengths = outputs.map((candidate) => candidate.length).join(", ");
    throw new Error(`No model output has length=${length}; lengths=[${actualLengths}]`);
  }
  return output;
}
