/**
 * Edge-directed interpolation for narrow holes. A pixel is interpolated along the lines whose two
 * ends have the most similar colours, which continues outlines and strands across the hole.
 */
import { createImage, type Image } from "../image/image";
import { createPlane, type Plane } from "../image/plane";
import { lerp } from "../math/scalar";

interface DirectionalFill {
  readonly image: Image;
  /** 1 where a short line joins equal colours, 0 where no line is usable. */
  readonly confidence: Plane;
}

export interface FillDirection {
  /** Unit vector in pixels. */
  readonly x: number;
  readonly y: number;
  readonly weight: number;
}

/** Squared sRGB distance below which two colours count as equal. */
const COLOR_TOLERANCE = 0.004;
/** The total weight of the lines that gives a confidence of 0.5. */
const HALF_CONFIDENCE_WEIGHT = 0.002;

/** Returns the steps to the first known pixel, or `maxStepCount` if there is none within reach. */
function countStepsToKnown(
  { width, height, data }: Plane,
  index: number,
  stepX: number,
  stepY: number,
  maxStepCount: number,
): number {
  const startX = (index % width) + 0.5;
  const startY = ((index / width) | 0) + 0.5;
  for (let step = 1; step <= maxStepCount; step++) {
    const x = startX + step * stepX;
    const y = startY + step * stepY;
    if (x < 0 || y < 0 || x >= width || y >= height) break;
    if (data[(y | 0) * width + (x | 0)] > 0.5) return step;
  }
  return maxStepCount;
}

/** Fills the pixels where `target` is positive along lines of at most `maxLengthPx`. */
export function fillAlongEdges(
  source: Image,
  known: Plane,
  target: Plane,
  directions: readonly FillDirection[],
  maxLengthPx: number,
): DirectionalFill {
  const image = createImage(source);
  const confidence = createPlane(source);
  const [red, green, blue] = source.channels.map(({ data }) => data);
  const maxStepCount = Math.ceil(maxLengthPx) | 0;
  for (let index = 0; index < target.data.length; index++) {
    if (target.data[index] === 0) continue;
    let totalWeight = 0;
    let redSum = 0;
    let greenSum = 0;
    let blueSum = 0;
    for (const { x, y, weight } of directions) {
      const ahead = countStepsToKnown(known, index, x, y, maxStepCount);
      const behind = countStepsToKnown(known, index, -x, -y, maxStepCount - ahead);
      const length = ahead + behind;
      if (length >= maxStepCount) continue;
      const end = index + Math.round(ahead * y) * source.width + Math.round(ahead * x);
      const start = index + Math.round(-behind * y) * source.width + Math.round(-behind * x);
      const squaredDistance =
        (red[end] - red[start]) ** 2 +
        (green[end] - green[start]) ** 2 +
        (blue[end] - blue[start]) ** 2;
      const quality = (1 - length / maxLengthPx) / (1 + squaredDistance / COLOR_TOLERANCE);
      const lineWeight = weight * quality * quality;
      totalWeight += lineWeight;
      redSum += lineWeight * lerp(red[start], red[end], behind / length);
      greenSum += lineWeight * lerp(green[start], green[end], behind / length);
      blueSum += lineWeight * lerp(blue[start], blue[end], behind / length);
    }
    if (totalWeight === 0) continue;
    image.channels[0].data[index] = redSum / totalWeight;
    image.channels[1].data[index] = greenSum / totalWeight;
    image.channels[2].data[index] = blueSum / totalWeight;
    confidence.data[index] = totalWeight / (totalWeight + HALF_CONFIDENCE_WEIGHT);
  }
  return { image, confidence };
}
