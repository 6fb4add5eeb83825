/** A membrane solved on cells of several pixels: it follows only the low frequencies of an image. */
import { blurPlane } from "../image/blur";
import { createImage, mapChannels, type Image } from "../image/image";
import { createPlane, type Plane } from "../image/plane";
import { resizePlane } from "../image/resample";
import { fillSmooth } from "./smooth-fill";

const SIGMA_CELLS = 0.7;

/** Approximates `fillSmooth` followed by a blur of `sigmaPx`. `known` must be 0 or 1. */
export function fitCoarseMembrane(image: Image, known: Plane, sigmaPx: number): Image {
  const { width, height } = image;
  const cellPx = Math.max(1, sigmaPx / SIGMA_CELLS);
  const size = { width: Math.ceil(width / cellPx), height: Math.ceil(height / cellPx) };
  const cells = createImage(size);
  const weights = createPlane(size);
  for (let row = 0; row < height; row++) {
    const rowOffset = ((((row + 0.5) * size.height) / height) | 0) * size.width;
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      if (known.data[index] === 0) continue;
      const cell = rowOffset + ((((column + 0.5) * size.width) / width) | 0);
      weights.data[cell]++;
      for (let channelIndex = 0; channelIndex < 3; channelIndex++) {
        cells.channels[channelIndex].data[cell] += image.channels[channelIndex].data[index];
      }
    }
  }
  for (let cell = 0; cell < weights.data.length; cell++) {
    if (weights.data[cell] === 0) continue;
    for (const { data } of cells.channels) data[cell] /= weights.data[cell];
    weights.data[cell] = Math.min(1, weights.data[cell] / (cellPx * cellPx));
  }
  return mapChannels(fillSmooth(cells, weights), (channel) =>
    resizePlane(blurPlane(channel, SIGMA_CELLS), image),
  );
}
