/** A smooth fill from the locally dominant colours, which leaves out letters, logos and lamps. */
import type { Image } from "../image/image";
import { generatePlane, getPixelIndex, type Plane } from "../image/plane";
import { fillSmooth } from "./smooth-fill";

const WINDOW_RADIUS_PX = 9;
const WINDOW_STRIDE_PX = 3;
/** Summed over the channels. */
const MAX_COLOR_DIFFERENCE = 0.2;
const SHARE_EXPONENT = 4;

/** Returns the fraction of the known pixels around a pixel that have its colour. */
function measureColorShare(image: Image, known: Plane, column: number, row: number): number {
  const [red, green, blue] = image.channels;
  const center = row * image.width + column;
  let knownCount = 0;
  let similarCount = 0;
  for (let y = row - WINDOW_RADIUS_PX; y <= row + WINDOW_RADIUS_PX; y += WINDOW_STRIDE_PX) {
    for (let x = column - WINDOW_RADIUS_PX; x <= column + WINDOW_RADIUS_PX; x += WINDOW_STRIDE_PX) {
      const index = getPixelIndex(image, x, y);
      if (known.data[index] === 0) continue;
      const difference =
        Math.abs(red.data[index] - red.data[center]) +
        Math.abs(green.data[index] - green.data[center]) +
        Math.abs(blue.data[index] - blue.data[center]);
      knownCount++;
      if (difference < MAX_COLOR_DIFFERENCE) similarCount++;
    }
  }
  return similarCount / knownCount;
}

export function fillDominantColors(image: Image, known: Plane): Image {
  const weights = generatePlane(image, (index, column, row) =>
    known.data[index] > 0 ? measureColorShare(image, known, column, row) ** SHARE_EXPONENT : 0,
  );
  return fillSmooth(image, weights);
}
