/** Gaussian blur, approximated by an extended box filter (Gwosdek et al. 2011). */
import type { Layer } from "./compositor";
import { mapChannels } from "./image";
import { clonePlane, multiplyPlanes, type Plane } from "./plane";

/** Up to this variance, one pass of three taps is already bell-shaped. */
export const MAX_SINGLE_PASS_VARIANCE = 0.55;
const MIN_WEIGHT_SUM = 1e-4;

/** `2 * radius + 1` taps of `innerWeight`, and one tap of `outerWeight` at each end. */
interface BoxKernel {
  readonly radius: number;
  readonly innerWeight: number;
  readonly outerWeight: number;
}

function createBoxKernel(variance: number): BoxKernel {
  const radius = Math.floor(Math.sqrt(12 * variance + 1) / 2 - 0.5);
  const outerFraction =
    ((2 * radius + 1) * (variance - (radius * (radius + 1)) / 3)) /
    (2 * ((radius + 1) ** 2 - variance));
  const innerWeight = 1 / (2 * radius + 1 + 2 * outerFraction);
  return { radius, innerWeight, outerWeight: outerFraction * innerWeight };
}

function filterRows(source: Float32Array, target: Float32Array, width: number, kernel: BoxKernel) {
  const { innerWeight, outerWeight } = kernel;
  const padding = (kernel.radius + 1) | 0;
  const span = 2 * padding;
  const padded = new Float32Array(width + span);
  for (let offset = 0; offset < source.length; offset += width) {
    padded.set(source.subarray(offset, offset + width), padding);
    for (let column = 0; column < padding; column++) {
      padded[column] = source[offset];
      padded[padding + width + column] = source[offset + width - 1];
    }
    let sum = 0;
    for (let column = 0; column < span; column++) sum += padded[column];
    for (let column = 0; column < width; column++) {
      const first = padded[column];
      const last = padded[column + span];
      target[offset + column] = (sum - first) * innerWeight + (first + last) * outerWeight;
      sum += last - first;
    }
  }
}

function filterColumns(
  source: Float32Array,
  target: Float32Array,
  width: number,
  kernel: BoxKernel,
) {
  const { innerWeight, outerWeight } = kernel;
  const radius = kernel.radius | 0;
  const lastRow = (source.length / width - 1) | 0;
  const sums = new Float64Array(width);
  for (let row = -radius; row <= radius; row++) {
    const offset = Math.min(Math.max(row, 0), lastRow) * width;
    for (let column = 0; column < width; column++) sums[column] += source[offset + column];
  }
  for (let row = 0; row <= lastRow; row++) {
    const offset = row * width;
    const previousOffset = Math.max(row - radius - 1, 0) * width;
    const firstOffset = Math.max(row - radius, 0) * width;
    const nextOffset = Math.min(row + radius + 1, lastRow) * width;
    for (let column = 0; column < width; column++) {
      const sum = sums[column];
      const next = source[nextOffset + column];
      target[offset + column] =
        sum * innerWeight + (source[previousOffset + column] + next) * outerWeight;
      sums[column] = sum + next - source[firstOffset + column];
    }
  }
}

/** Returns a blurred copy with a clamped border. The cost does not depend on `sigmaPx`. */
export function blurPlane(plane: Plane, sigmaPx: number): Plane {
  const passCount = sigmaPx ** 2 > MAX_SINGLE_PASS_VARIANCE ? 2 : 1;
  const kernel = createBoxKernel(sigmaPx ** 2 / passCount);
  const output = clonePlane(plane);
  const intermediate = new Float32Array(plane.data.length);
  for (let passIndex = 0; passIndex < passCount; passIndex++) {
    filterRows(output.data, intermediate, plane.width, kernel);
    filterColumns(intermediate, output.data, plane.width, kernel);
  }
  return output;
}

export function blurLayer({ color, alpha }: Layer, sigmaPx: number): Layer {
  return {
    color: mapChannels(color, (channel) => blurPlane(channel, sigmaPx)),
    alpha: blurPlane(alpha, sigmaPx),
  };
}

/**
 * Normalized convolution: each pixel contributes to the blur in proportion to its weight. All calls
 * of the result share one blur of `weights`. Far from any weight, its output tends to 0.
 */
export function createWeightedBlur(weights: Plane, sigmaPx: number): (plane: Plane) => Plane {
  const weightSums = blurPlane(weights, sigmaPx).data;
  return (plane) => {
    const output = blurPlane(multiplyPlanes(plane, weights), sigmaPx);
    const { data } = output;
    for (let index = 0; index < data.length; index++) {
      data[index] /= Math.max(weightSums[index], MIN_WEIGHT_SUM);
    }
    return output;
  };
}

/** Like `createWeightedBlur`, for one plane. */
export function blurWeighted(plane: Plane, weights: Plane, sigmaPx: number): Plane {
  return createWeightedBlur(weights, sigmaPx)(plane);
}
