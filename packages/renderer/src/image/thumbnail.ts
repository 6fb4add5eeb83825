/** Reduces the photo by regular point sampling, at a cost that does not depend on the photo's size. */
import { createImage, type Image } from "./image";
import { BYTES_PER_PIXEL, type Photo } from "./photo";
import type { Grid } from "./resample";

function listSamplePixels(start: number, span: number, count: number): Int32Array {
  return Int32Array.from({ length: count }, (_, index) => start + ((index + 0.5) * span) / count);
}

/** Like `readImage`, but each pixel is the mean of only `samplesPerAxis` squared of the photo's. */
export function readThumbnail(photo: Photo, grid: Grid, samplesPerAxis: number): Image {
  const { width, height, region } = grid;
  const { data } = photo;
  const xs = listSamplePixels(region.left, region.width, width * samplesPerAxis);
  const ys = listSamplePixels(region.top, region.height, height * samplesPerAxis);
  const image = createImage(grid);
  const [red, green, blue] = image.channels.map((channel) => channel.data);
  const gain = 1 / (255 * samplesPerAxis ** 2);
  for (let sampleRow = 0; sampleRow < ys.length; sampleRow++) {
    const rowOffset = ys[sampleRow] * photo.width;
    let index = Math.floor(sampleRow / samplesPerAxis) * width;
    for (let first = 0; first < xs.length; first += samplesPerAxis, index++) {
      let redSum = 0;
      let greenSum = 0;
      let blueSum = 0;
      for (let sample = first; sample < first + samplesPerAxis; sample++) {
        const offset = (rowOffset + xs[sample]) * BYTES_PER_PIXEL;
        redSum += data[offset];
        greenSum += data[offset + 1];
        blueSum += data[offset + 2];
      }
      red[index] += redSum * gain;
      green[index] += greenSum * gain;
      blue[index] += blueSum * gain;
    }
  }
  return image;
}
