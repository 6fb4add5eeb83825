import type { PixelBuffer } from "../types";

/** Returns the luma, 0 to 255, at a position in image pixels. */
export type SampleLuma = (x: number, y: number) => number;

/** Interpolates Rec. 601 luma bilinearly and replicates the border. `pixels` is at least 2 x 2. */
export function createLumaSampler(pixels: PixelBuffer): SampleLuma {
  const { width, height, data, channelOrder } = pixels;
  const redOffset = channelOrder.indexOf("R");
  const greenOffset = channelOrder.indexOf("G");
  const blueOffset = channelOrder.indexOf("B");
  const stride = width * 4;
  const getLuma = (offset: number) =>
    0.299 * data[offset + redOffset] +
    0.587 * data[offset + greenOffset] +
    0.114 * data[offset + blueOffset];

  return (x, y) => {
    // The margin keeps the second tap of each axis inside the image.
    const column = clampCoordinate(x - 0.5, width - 1.001);
    const row = clampCoordinate(y - 0.5, height - 1.001);
    const rightWeight = column - (column | 0);
    const bottomWeight = row - (row | 0);
    const top = (row | 0) * stride + (column | 0) * 4;
    const bottom = top + stride;
    const topLuma = getLuma(top) * (1 - rightWeight) + getLuma(top + 4) * rightWeight;
    const bottomLuma = getLuma(bottom) * (1 - rightWeight) + getLuma(bottom + 4) * rightWeight;
    return topLuma * (1 - bottomWeight) + bottomLuma * bottomWeight;
  };
}

function clampCoordinate(value: number, max: number): number {
  if (value < 0) return 0;
  return value > max ? max : value;
}
