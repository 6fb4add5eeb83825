/** Bilinear magnification one row at a time, which needs no plane at the larger size. */
import { clamp } from "../math/scalar";
import type { Plane, Size } from "./plane";

/** Returns the values of one row. The array is valid until the next call. */
type RowReader = (row: number) => Float32Array;

/** Writes to `output` the values of `plane` at the fractional row index `y`. */
export function blendAdjacentRows({ width, data }: Plane, y: number, output: Float32Array): void {
  const upperOffset = (y | 0) * width;
  const lowerOffset = (Math.ceil(y) | 0) * width;
  const fraction = y - (y | 0);
  for (let column = 0; column < width; column++) {
    const upper = data[upperOffset + column];
    output[column] = upper + (data[lowerOffset + column] - upper) * fraction;
  }
}

function interpolateColumns(
  input: Float32Array,
  positions: Float64Array,
  output: Float32Array,
): void {
  for (let column = 0; column < output.length; column++) {
    const position = positions[column];
    const index = position | 0;
    output[column] = input[index] + (input[index + 1] - input[index]) * (position - index);
  }
}

/** Reads `plane` as if it had `size`. */
export function createRowMagnifier(plane: Plane, { width, height }: Size): RowReader {
  if (plane.width === width && plane.height === height) {
    return (row) => plane.data.subarray(row * width, (row + 1) * width);
  }
  const positions = new Float64Array(width).map((_, column) =>
    clamp(((column + 0.5) * plane.width) / width - 0.5, 0, plane.width - 1),
  );
  const coarseRow = new Float32Array(plane.width + 1);
  const output = new Float32Array(width);
  return (row) => {
    const y = clamp(((row + 0.5) * plane.height) / height - 0.5, 0, plane.height - 1);
    blendAdjacentRows(plane, y, coarseRow);
    interpolateColumns(coarseRow, positions, output);
    return output;
  };
}
