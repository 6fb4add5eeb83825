/**
 * Deep opacity map (Yuksel and Keyser 2008): the cumulative strand coverage along one light's rays,
 * in quadratically spaced layers behind the first strand of each cell.
 */
import { Matrix4, Vector3 } from "three";
import type { Region } from "../image/resample";
import { SAMPLE_LAYOUT, type CoverageSamples } from "./coverage-samples";

/** The region holds the cells of light space that contain hair. */
export interface OpacityMap extends Region {
  /** Column-major transform from image space to light space, in cells; z is toward the light. */
  readonly imageToLight: Float64Array;
  readonly frontDepths: Float32Array;
  readonly opacities: Float32Array;
}

const LAYER_COUNT = 12;
/** The layer index is this times the square root of the distance in cells from the first strand. */
const LAYERS_PER_SQRT_CELL = 2;
/** Interpolation reads the next layer too, so a position stays below the last one. */
const MAX_LAYER_POSITION = LAYER_COUNT - 1.001;
const EMPTY_DEPTH = -1e4;

function createImageToLight(direction: Vector3, cellSizePx: number): Float64Array {
  const right = new Vector3(0, 1, 0).cross(direction).normalize();
  const { elements } = new Matrix4()
    .makeBasis(right, direction.clone().cross(right), direction)
    .scale(new Vector3().setScalar(cellSizePx))
    .invert();
  return Float64Array.from(elements);
}

function transformAxis(
  matrix: Float64Array,
  axis: number,
  x: number,
  y: number,
  z: number,
): number {
  return matrix[axis] * x + matrix[axis + 4] * y + matrix[axis + 8] * z;
}

/** Returns one light-space coordinate of each sample, and the whole cells that they span. */
function projectSamples(values: Float32Array, matrix: Float64Array, axis: number) {
  const { stride } = SAMPLE_LAYOUT;
  const coordinates = new Float32Array(values.length / stride);
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < coordinates.length; index++) {
    const offset = index * stride;
    const x = values[offset];
    coordinates[index] = transformAxis(matrix, axis, x, values[offset + 1], values[offset + 2]);
    if (coordinates[index] < min) min = coordinates[index];
    if (coordinates[index] > max) max = coordinates[index];
  }
  const firstCell = Math.floor(min) | 0;
  return { coordinates, firstCell, cellCount: (Math.floor(max) | 0) - firstCell + 1 };
}

function accumulateLayers(opacities: Float32Array): void {
  for (let first = 0; first < opacities.length; first += LAYER_COUNT) {
    let sum = 0;
    for (let offset = first; offset < first + LAYER_COUNT; offset++) {
      sum += opacities[offset];
      opacities[offset] = sum;
    }
  }
}

/** `direction` points toward the light in image space, and must not be parallel to the y axis. */
export function createOpacityMap(
  { values, cellSizePx }: CoverageSamples,
  direction: Vector3,
): OpacityMap {
  const imageToLight = createImageToLight(direction, cellSizePx);
  const [x, y, z] = [0, 1, 2].map((axis) => projectSamples(values, imageToLight, axis));
  const { coordinates: columns, firstCell: left, cellCount: width } = x;
  const { coordinates: rows, firstCell: top, cellCount: height } = y;
  const depths = z.coordinates;
  const frontDepths = new Float32Array(width * height).fill(EMPTY_DEPTH);
  const cellIndices = new Int32Array(depths.length);
  for (let index = 0; index < depths.length; index++) {
    const cellIndex = ((rows[index] - top) | 0) * width + ((columns[index] - left) | 0);
    cellIndices[index] = cellIndex;
    if (depths[index] > frontDepths[cellIndex]) frontDepths[cellIndex] = depths[index];
  }

  const opacities = new Float32Array(frontDepths.length * LAYER_COUNT);
  const { stride, area } = SAMPLE_LAYOUT;
  const inverseCellArea = 1 / cellSizePx ** 2;
  for (let index = 0; index < depths.length; index++) {
    const distance = frontDepths[cellIndices[index]] - depths[index];
    // A sample counts from the layer after its nearest one, so that it does not shadow itself.
    const layer = Math.min(LAYER_COUNT - 1, (LAYERS_PER_SQRT_CELL * Math.sqrt(distance) + 1.5) | 0);
    opacities[cellIndices[index] * LAYER_COUNT + layer] +=
      values[index * stride + area] * inverseCellArea;
  }
  accumulateLayers(opacities);
  return { left, top, width, height, imageToLight, frontDepths, opacities };
}

/** Returns the number of full layers of hair between the image-space point and the light. */
export function sampleOpacity(map: OpacityMap, x: number, y: number, z: number): number {
  const { imageToLight, opacities, width } = map;
  const column = transformAxis(imageToLight, 0, x, y, z) - map.left;
  const row = transformAxis(imageToLight, 1, x, y, z) - map.top;
  if (column < 0 || row < 0 || column >= width || row >= map.height) return 0;
  const cellIndex = (row | 0) * width + (column | 0);
  const distance = map.frontDepths[cellIndex] - transformAxis(imageToLight, 2, x, y, z);
  if (distance <= 0) return 0;
  const position = Math.min(MAX_LAYER_POSITION, LAYERS_PER_SQRT_CELL * Math.sqrt(distance));
  const layer = position | 0;
  const offset = cellIndex * LAYER_COUNT + layer;
  const opacity = opacities[offset];
  return opacity + (opacities[offset + 1] - opacity) * (position - layer);
}
