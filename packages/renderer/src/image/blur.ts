/** Gaussian blur, approximated by two passes of an extended box filter (Gwosdek et al. 2011). */
import { clonePlane, type Plane } from "./plane";

const PASS_COUNT = 2;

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
  const radius = kernel.radius | 0;
  for (let first = 0; first < source.length; first += width) {
    const last = first + width - 1;
    let sum = radius * source[first];
    for (let offset = 0; offset <= radius; offset++) sum += source[Math.min(first + offset, last)];
    let previous = source[first];
    for (let index = first; index <= last; index++) {
      const next = source[Math.min(index + radius + 1, last)];
      target[index] = sum * innerWeight + (previous + next) * outerWeight;
      previous = source[Math.max(index - radius, first)];
      sum += next - previous;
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
  const kernel = createBoxKernel(sigmaPx ** 2 / PASS_COUNT);
  const output = clonePlane(plane);
  const intermediate = new Float32Array(plane.data.length);
  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
    filterRows(output.data, intermediate, plane.width, kernel);
    filterColumns(intermediate, output.data, plane.width, kernel);
  }
  return output;
}
