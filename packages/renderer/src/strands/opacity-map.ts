/**
 * Deep opacity map (Yuksel and Keyser 2008): the cumulative strand coverage that one light meets,
 * in quadratically spaced layers behind the first strand of each cell.
 */
import { Matrix4, Vector3 } from "three";
import { VERTEX_LAYOUT, type StrandBuffer } from "./strand-buffer";

export interface OpacityMap {
  /** Column-major transform from image space to cells; z increases toward the light. */
  readonly imageToMap: Float64Array;
  readonly frontDepths: Float32Array;
  readonly opacities: Float32Array;
}

/** A power of two: cell coordinates wrap around. */
const RESOLUTION = 256;
const LAYER_COUNT = 12;
const LAYERS_PER_ROOT_CELL = 2;
const SAMPLE_SPACING_CELLS = 5;
const EMPTY_DEPTH = -1e4;

/** Points at regular distances along the strands, each with the area in pixels that it stands for. */
export interface CoverageSamples {
  /** x, y, z and area per sample. */
  readonly values: Float32Array;
  readonly cellSizePx: number;
}

function computeSegmentLengths({ vertices, vertexCount }: StrandBuffer): Float32Array {
  const { stride, width } = VERTEX_LAYOUT;
  const lengths = new Float32Array(vertexCount);
  for (let index = 1; index < vertexCount; index++) {
    const end = index * stride;
    if (vertices[end + width] === 0) continue;
    const deltaX = vertices[end] - vertices[end - stride];
    const deltaY = vertices[end + 1] - vertices[end - stride + 1];
    const deltaZ = vertices[end + 2] - vertices[end - stride + 2];
    lengths[index] = Math.sqrt(deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ);
  }
  return lengths;
}

export function sampleCoverage(strands: StrandBuffer, cellSizePx: number): CoverageSamples {
  const { stride, width } = VERTEX_LAYOUT;
  const { vertices } = strands;
  const lengths = computeSegmentLengths(strands);
  let totalLength = 0;
  for (let index = 0; index < lengths.length; index++) totalLength += lengths[index];
  if (totalLength === 0) return { values: new Float32Array(0), cellSizePx };

  // Strands shorter than the regular spacing still get one sample for every second vertex.
  const spacing = Math.min(SAMPLE_SPACING_CELLS * cellSizePx, (2 * totalLength) / lengths.length);
  const values = new Float32Array((Math.ceil(totalLength / spacing) + 1) * 4);
  let offset = 0;
  let distance = 0;
  for (let index = 1; index < lengths.length; index++) {
    const end = index * stride;
    const start = end - stride;
    for (; distance < lengths[index]; distance += spacing) {
      const fraction = distance / lengths[index];
      for (let axis = 0; axis < 3; axis++) {
        values[offset++] =
          vertices[start + axis] + (vertices[end + axis] - vertices[start + axis]) * fraction;
      }
      values[offset++] = vertices[end + width] * spacing;
    }
    distance -= lengths[index];
  }
  return { values: values.subarray(0, offset), cellSizePx };
}

function getCellIndex(matrix: Float64Array, x: number, y: number, z: number): number {
  const column = (matrix[0] * x + matrix[4] * y + matrix[8] * z + matrix[12]) & (RESOLUTION - 1);
  const row = (matrix[1] * x + matrix[5] * y + matrix[9] * z + matrix[13]) & (RESOLUTION - 1);
  return row * RESOLUTION + column;
}

function getDepth(matrix: Float64Array, x: number, y: number, z: number): number {
  return matrix[2] * x + matrix[6] * y + matrix[10] * z + matrix[14];
}

function createImageToMap(direction: Vector3, center: Vector3, cellSizePx: number): Float64Array {
  const right = new Vector3(0, 1, 0).cross(direction).normalize();
  const { elements } = new Matrix4()
    .makeBasis(right, direction.clone().cross(right), direction)
    .scale(new Vector3().setScalar(cellSizePx))
    .setPosition(center)
    .multiply(new Matrix4().makeTranslation(-RESOLUTION / 2, -RESOLUTION / 2, 0))
    .invert();
  return Float64Array.from(elements);
}

/** `direction` points toward the light and `center` is the middle of the hair, both in image space. */
export function createOpacityMap(
  { values, cellSizePx }: CoverageSamples,
  direction: Vector3,
  center: Vector3,
): OpacityMap {
  const imageToMap = createImageToMap(direction, center, cellSizePx);
  const frontDepths = new Float32Array(RESOLUTION ** 2).fill(EMPTY_DEPTH);
  const cellIndices = new Int32Array(values.length / 4);
  const depths = new Float32Array(cellIndices.length);
  for (let index = 0; index < depths.length; index++) {
    const x = values[index * 4];
    const y = values[index * 4 + 1];
    const z = values[index * 4 + 2];
    const cellIndex = getCellIndex(imageToMap, x, y, z);
    cellIndices[index] = cellIndex;
    depths[index] = getDepth(imageToMap, x, y, z);
    frontDepths[cellIndex] = Math.max(frontDepths[cellIndex], depths[index]);
  }

  const opacities = new Float32Array(frontDepths.length * LAYER_COUNT);
  const inverseCellArea = 1 / cellSizePx ** 2;
  for (let index = 0; index < depths.length; index++) {
    const distance = frontDepths[cellIndices[index]] - depths[index];
    // A sample counts from the layer after its nearest one, so that it does not shadow itself.
    const layer = Math.min(LAYER_COUNT - 1, (LAYERS_PER_ROOT_CELL * Math.sqrt(distance) + 1.5) | 0);
    opacities[cellIndices[index] * LAYER_COUNT + layer] += values[index * 4 + 3] * inverseCellArea;
  }
  for (let cellIndex = 0; cellIndex < frontDepths.length; cellIndex++) {
    if (frontDepths[cellIndex] === EMPTY_DEPTH) continue;
    const first = cellIndex * LAYER_COUNT;
    for (let offset = first + 1; offset < first + LAYER_COUNT; offset++)
      opacities[offset] += opacities[offset - 1];
  }
  return { imageToMap, frontDepths, opacities };
}

/** Returns the number of full layers of hair between the image-space point and the light. */
export function sampleOpacity(map: OpacityMap, x: number, y: number, z: number): number {
  const { imageToMap, frontDepths, opacities } = map;
  const cellIndex = getCellIndex(imageToMap, x, y, z);
  const distance = frontDepths[cellIndex] - getDepth(imageToMap, x, y, z);
  if (distance <= 0) return 0;
  const position = Math.min(LAYER_COUNT - 1.001, LAYERS_PER_ROOT_CELL * Math.sqrt(distance));
  const layer = position | 0;
  const offset = cellIndex * LAYER_COUNT + layer;
  return opacities[offset] + (opacities[offset + 1] - opacities[offset]) * (position - layer);
}
