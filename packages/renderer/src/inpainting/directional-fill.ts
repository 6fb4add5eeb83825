/**
 * Edge-directed interpolation for narrow holes. A pixel is interpolated along the lines whose two
 * ends have the most similar colours, which continues outlines and strands across the hole.
 */
import { createImage, type Image } from "../image/image";
import { createPlane, type Plane } from "../image/plane";
import { lerp } from "../math/scalar";

export interface DirectionalFill {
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

/** Returns the steps to the first known pixel, or `Infinity` if there is none within reach. */
function countStepsToKnown(
  { width, height, data }: Plane,
  index: number,
  stepX: number,
  stepY: number,
  maxStepCount: number,
): number {
  const startColumn = index % width;
  const startRow = (index / width) | 0;
  for (let step = 1; step <= maxStepCount; step++) {
    const column = startColumn + Math.round(step * stepX);
    const row = startRow + Math.round(step * stepY);
    if (column < 0 || row < 0 || column >= width || row >= height) break;
    if (data[row * width + column] > 0.5) return step;
  }
  return Infinity;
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
  for (let index = 0; index < target.data.length; index++) {
    if (target.data[index] === 0) continue;
    let totalWeight = 0;
    for (const { x, y, weight } of directions) {
      const ahead = countStepsToKnown(known, index, x, y, maxLengthPx);
      const behind = countStepsToKnown(known, index, -x, -y, maxLengthPx - ahead);
      if (ahead + behind >= maxLengthPx) continue;
      const endIndex = index + Math.round(ahead * y) * source.width + Math.round(ahead * x);
      const startIndex = index + Math.round(-behind * y) * source.width + Math.round(-behind * x);
      let squaredDistance = 0;
      for (const { data } of source.channels)
        squaredDistance += (data[endIndex] - data[startIndex]) ** 2;
      const quality =
        (1 - (ahead + behind) / maxLengthPx) / (1 + squaredDistance / COLOR_TOLERANCE);
      const lineWeight = weight * quality * quality;
      totalWeight += lineWeight;
      for (let channel = 0; channel < 3; channel++) {
        const { data } = source.channels[channel];
        const value = lerp(data[startIndex], data[endIndex], behind / (ahead + behind));
        const mean = image.channels[channel].data;
        mean[index] = lerp(mean[index], value, lineWeight / totalWeight);
      }
    }
    confidence.data[index] = totalWeight / (totalWeight + HALF_CONFIDENCE_WEIGHT);
  }
  return { image, confidence };
}
