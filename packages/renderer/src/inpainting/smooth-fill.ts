/** Membrane interpolation by a push-pull pyramid (Gortler et al. 1996), relaxed at each level. */
import { mapChannels, type Image } from "../image/image";
import { createPlane, multiplyPlanes, type Plane, type Size } from "../image/plane";

/** A coarse pixel whose known fraction reaches this value takes nothing from the level above. */
const SATURATION_WEIGHT = 0.6;
const MIN_WEIGHT = 1e-9;

/** Averages blocks of 2 by 2 pixels; several times faster than the general `resizePlane`. */
function halvePlane({ width, height, data }: Plane): Plane {
  const half = createPlane({ width: (width + 1) >> 1, height: (height + 1) >> 1 });
  const output = half.data;
  let index = 0;
  for (let row = 0; row < height; row += 2) {
    const upper = row * width;
    const lower = row + 1 < height ? upper + width : upper;
    for (let left = 0; left < width; left += 2) {
      const right = left + 1 < width ? left + 1 : left;
      output[index++] =
        (data[upper + left] + data[upper + right] + data[lower + left] + data[lower + right]) / 4;
    }
  }
  return half;
}

/** The bilinear inverse of `halvePlane`. */
function doublePlane(half: Plane, { width, height }: Size): Plane {
  const plane = createPlane({ width, height });
  const input = half.data;
  const output = plane.data;
  for (let row = 0; row < height; row++) {
    const near = (row >> 1) * half.width;
    const far =
      row % 2 === 0
        ? Math.max(0, near - half.width)
        : Math.min(input.length - half.width, near + half.width);
    let previous = 0.75 * input[near] + 0.25 * input[far];
    output[row * width] = previous;
    for (let column = 1; column < half.width; column++) {
      const next = 0.75 * input[near + column] + 0.25 * input[far + column];
      output[row * width + 2 * column - 1] = 0.75 * previous + 0.25 * next;
      output[row * width + 2 * column] = 0.25 * previous + 0.75 * next;
      previous = next;
    }
    if (width % 2 === 0) output[(row + 1) * width - 1] = previous;
  }
  return plane;
}

/** One red-black Gauss-Seidel pass of the Laplace equation, with known values as soft constraints. */
function relaxPlane({ width, height, data }: Plane, weighted: Float32Array, weights: Float32Array) {
  for (let parity = 0; parity < 2; parity++) {
    for (let row = 0; row < height; row++) {
      const upStep = row > 0 ? width : 0;
      const downStep = row < height - 1 ? width : 0;
      for (let column = (row + parity) % 2; column < width; column += 2) {
        const index = row * width + column;
        if (weights[index] >= SATURATION_WEIGHT) continue;
        const left = data[column > 0 ? index - 1 : index];
        const right = data[column < width - 1 ? index + 1 : index];
        const mean = (left + right + data[index - upStep] + data[index + downStep]) / 4;
        data[index] = mean + (weighted[index] - mean * weights[index]) / SATURATION_WEIGHT;
      }
    }
  }
}

function buildWeightPyramid(known: Plane): Plane[] {
  return known.data.length === 1 ? [known] : [known, ...buildWeightPyramid(halvePlane(known))];
}

function interpolateLevel(
  weighted: Plane,
  [{ data: weights }, ...coarserWeights]: readonly Plane[],
): Plane {
  if (coarserWeights.length === 0) {
    return createPlane(weighted, weighted.data[0] / Math.max(weights[0], MIN_WEIGHT));
  }
  const filled = doublePlane(interpolateLevel(halvePlane(weighted), coarserWeights), weighted);
  for (let index = 0; index < weights.length; index++) {
    if (weights[index] >= SATURATION_WEIGHT) {
      filled.data[index] = weighted.data[index] / weights[index];
    }
  }
  relaxPlane(filled, weighted.data, weights);
  return filled;
}

/** Keeps `plane` where `known` is 1 and interpolates it where `known` is 0. */
export function fillPlane(plane: Plane, known: Plane): Plane {
  return interpolateLevel(multiplyPlanes(plane, known), buildWeightPyramid(known));
}

/** Like `fillPlane`, for each channel. The result is black if no pixel is known. */
export function fillSmooth(image: Image, known: Plane): Image {
  const pyramid = buildWeightPyramid(known);
  return mapChannels(image, (channel) => interpolateLevel(multiplyPlanes(channel, known), pyramid));
}
