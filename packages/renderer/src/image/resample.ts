/** Separable resampling: bilinear when magnifying, area averaging when minifying. */
import { clamp } from "../math/scalar";
import { createPlane, type Plane, type Size } from "./plane";

/** In whole pixels. */
export interface Region extends Size {
  readonly left: number;
  readonly top: number;
}

/** A raster of `width` by `height` samples that covers `region`, given in photo pixels. */
export interface Grid extends Size {
  readonly region: Region;
}

/** For each target position, `tapCount` consecutive source indices and their weights. */
interface Taps {
  readonly tapCount: number;
  readonly indices: Int32Array;
  readonly weights: Float32Array;
}

/** Target position `i` covers the source interval from `start + i * step` to the next one. */
function computeTaps(
  sourceLength: number,
  targetLength: number,
  start: number,
  step: number,
): Taps {
  const footprint = Math.max(1, step);
  const tapCount = Math.ceil(footprint) + 1;
  const indices = new Int32Array(targetLength * tapCount);
  const weights = new Float32Array(indices.length);
  for (let position = 0; position < targetLength; position++) {
    const lower = start + (position + 0.5) * step - footprint / 2;
    for (let tap = 0; tap < tapCount; tap++) {
      const index = Math.floor(lower) + tap;
      const overlap = Math.min(index + 1, lower + footprint) - Math.max(index, lower);
      indices[position * tapCount + tap] = clamp(index, 0, sourceLength - 1);
      weights[position * tapCount + tap] = Math.max(0, overlap) / footprint;
    }
  }
  return { tapCount, indices, weights };
}

function resampleRows(source: Plane, width: number, start: number, step: number): Plane {
  const { tapCount, indices, weights } = computeTaps(source.width, width, start, step);
  const target = createPlane({ width, height: source.height });
  const input = source.data;
  const output = target.data;
  for (let row = 0; row < source.height; row++) {
    const sourceOffset = row * source.width;
    for (let column = 0; column < width; column++) {
      const first = column * tapCount;
      let sum =
        input[sourceOffset + indices[first]] * weights[first] +
        input[sourceOffset + indices[first + 1]] * weights[first + 1];
      for (let tap = first + 2; tap < first + tapCount; tap++) {
        sum += input[sourceOffset + indices[tap]] * weights[tap];
      }
      output[row * width + column] = sum;
    }
  }
  return target;
}

function resampleColumns(source: Plane, height: number, start: number, step: number): Plane {
  const { tapCount, indices, weights } = computeTaps(source.height, height, start, step);
  const { width, data: input } = source;
  const target = createPlane({ width, height });
  const output = target.data;
  for (let row = 0; row < height; row++) {
    const offset = row * width;
    const last = (row + 1) * tapCount - 1;
    // Taps are applied in pairs, so magnification writes each row once.
    for (let tap = row * tapCount; tap <= last; tap += 2) {
      const upperOffset = indices[tap] * width;
      const lowerOffset = indices[Math.min(tap + 1, last)] * width;
      const upperWeight = weights[tap];
      const lowerWeight = tap < last ? weights[tap + 1] : 0;
      for (let column = 0; column < width; column++) {
        output[offset + column] +=
          input[upperOffset + column] * upperWeight + input[lowerOffset + column] * lowerWeight;
      }
    }
  }
  return target;
}

/**
 * The target's pixels in the source's fractional coordinates. It is no `Region`, because one
 * fractional `Region` makes V8 store every width as a double, which slows all pixel indexing.
 */
interface Mapping {
  readonly startX: number;
  readonly startY: number;
  readonly stepX: number;
  readonly stepY: number;
}

function applyMapping(plane: Plane, mapping: Mapping, { width, height }: Size): Plane {
  const { startX, stepX, stepY } = mapping;
  const firstRow = clamp(mapping.startY - 1, 0, plane.height - 1) | 0;
  const endRow = clamp(mapping.startY + height * stepY + 2, firstRow + 1, plane.height) | 0;
  const data = plane.data.subarray(firstRow * plane.width, endRow * plane.width);
  const rows = { width: plane.width, height: endRow - firstRow, data };
  const startY = mapping.startY - firstRow;
  // The row pass is the slower one, so it runs on whichever plane has fewer rows.
  return height < rows.height
    ? resampleRows(resampleColumns(rows, height, startY, stepY), width, startX, stepX)
    : resampleColumns(resampleRows(rows, width, startX, stepX), height, startY, stepY);
}

export function resizePlane(plane: Plane, size: Size): Plane {
  const stepX = plane.width / size.width;
  const stepY = plane.height / size.height;
  return applyMapping(plane, { startX: 0, startY: 0, stepX, stepY }, size);
}

/** Transfers `plane` from the `source` grid to the `target` grid, with a clamped border. */
export function resamplePlane(plane: Plane, source: Grid, target: Grid): Plane {
  const scaleX = source.width / source.region.width;
  const scaleY = source.height / source.region.height;
  const mapping = {
    startX: (target.region.left - source.region.left) * scaleX,
    startY: (target.region.top - source.region.top) * scaleY,
    stepX: (target.region.width * scaleX) / target.width,
    stepY: (target.region.height * scaleY) / target.height,
  };
  return applyMapping(plane, mapping, target);
}
