/** Scanline triangle rasterizer with a z-buffer and deferred attribute interpolation. */
import type { Vector3Like } from "three";
import { createPlane, type Plane, type Size } from "../image/plane";

/** Depth of a pixel that no triangle covers. Larger depths are nearer to the camera. */
export const FAR_DEPTH = -1e5;
const NO_TRIANGLE = -1;

export interface Mesh {
  /** x and y in pixels, and depth, per vertex. */
  readonly positions: Float32Array;
  /** Three vertex indices per triangle, in either winding. */
  readonly indices: Uint32Array;
}

export interface Fragments {
  readonly mesh: Mesh;
  readonly depth: Plane;
  /** Per pixel, the offset in `mesh.indices` of the nearest triangle, or -1. */
  readonly triangleOffsets: Int32Array;
}

export function createMesh(points: readonly Vector3Like[], indices: ArrayLike<number>): Mesh {
  const positions = new Float32Array(points.length * 3);
  points.forEach(({ x, y, z }, index) => {
    positions[index * 3] = x;
    positions[index * 3 + 1] = y;
    positions[index * 3 + 2] = z;
  });
  return { positions, indices: new Uint32Array(indices) };
}

function drawTriangle({ mesh, depth, triangleOffsets }: Fragments, triangleOffset: number): void {
  const { positions, indices } = mesh;
  const { width, height, data } = depth;
  const first = indices[triangleOffset] * 3;
  const second = indices[triangleOffset + 1] * 3;
  const third = indices[triangleOffset + 2] * 3;
  let top = positions[first + 1] <= positions[second + 1] ? first : second;
  let bottom = first + second - top;
  if (positions[third + 1] < positions[top + 1]) top = third;
  else if (positions[third + 1] > positions[bottom + 1]) bottom = third;
  const middle = first + second + third - top - bottom;

  const topY = positions[top + 1];
  const startRow = Math.max(0, Math.ceil(topY - 0.5) | 0);
  const endRow = Math.min(height, Math.ceil(positions[bottom + 1] - 0.5) | 0);
  if (startRow >= endRow) return;

  // The other two vertices, relative to the top one.
  const topX = positions[top];
  const topZ = positions[top + 2];
  const middleX = positions[middle] - topX;
  const middleY = positions[middle + 1] - topY;
  const middleZ = positions[middle + 2] - topZ;
  const bottomX = positions[bottom] - topX;
  const bottomY = positions[bottom + 1] - topY;
  const bottomZ = positions[bottom + 2] - topZ;
  const determinant = middleX * bottomY - middleY * bottomX;
  if (determinant === 0) return;
  const slopeX = (middleZ * bottomY - bottomZ * middleY) / determinant;
  const slopeY = (bottomZ * middleX - middleZ * bottomX) / determinant;

  for (let row = startRow; row < endRow; row++) {
    const y = row + 0.5 - topY;
    const longEdgeX = (bottomX * y) / bottomY;
    const shortEdgeX =
      y < middleY
        ? (middleX * y) / middleY
        : middleX + ((bottomX - middleX) * (y - middleY)) / (bottomY - middleY);
    const leftX = determinant > 0 ? longEdgeX : shortEdgeX;
    const rightX = determinant > 0 ? shortEdgeX : longEdgeX;
    const startColumn = Math.max(0, Math.ceil(topX + leftX - 0.5) | 0);
    const endColumn = Math.min(width, Math.ceil(topX + rightX - 0.5) | 0);
    for (let column = startColumn; column < endColumn; column++) {
      const z = topZ + slopeY * y + slopeX * (column + 0.5 - topX);
      const index = row * width + column;
      if (z <= data[index]) continue;
      data[index] = z;
      triangleOffsets[index] = triangleOffset;
    }
  }
}

/** Finds the nearest triangle of `mesh` at each pixel centre. */
export function rasterizeMesh(size: Size, mesh: Mesh): Fragments {
  const depth = createPlane(size, FAR_DEPTH);
  const fragments = {
    mesh,
    depth,
    triangleOffsets: new Int32Array(depth.data.length).fill(NO_TRIANGLE),
  };
  for (let offset = 0; offset < mesh.indices.length; offset += 3) drawTriangle(fragments, offset);
  return fragments;
}

/** Writes to `weights` the barycentric coordinates of (x, y) in the triangle at `triangleOffset`. */
export function computeBarycentricWeights(
  { positions, indices }: Mesh,
  triangleOffset: number,
  x: number,
  y: number,
  weights: Float64Array,
): void {
  const first = indices[triangleOffset] * 3;
  const second = indices[triangleOffset + 1] * 3;
  const third = indices[triangleOffset + 2] * 3;
  const secondX = positions[second] - positions[first];
  const secondY = positions[second + 1] - positions[first + 1];
  const thirdX = positions[third] - positions[first];
  const thirdY = positions[third + 1] - positions[first + 1];
  const pointX = x - positions[first];
  const pointY = y - positions[first + 1];
  const inverseDeterminant = 1 / (secondX * thirdY - secondY * thirdX);
  weights[1] = (pointX * thirdY - pointY * thirdX) * inverseDeterminant;
  weights[2] = (secondX * pointY - secondY * pointX) * inverseDeterminant;
  weights[0] = 1 - weights[1] - weights[2];
}

/** Interpolates one value per vertex over the covered pixels; the others hold `emptyValue`. */
export function interpolateVertexValues(
  { mesh, depth, triangleOffsets }: Fragments,
  vertexValues: ArrayLike<number>,
  emptyValue = 0,
): Plane {
  const plane = createPlane(depth, emptyValue);
  const { width, height, data } = plane;
  const values = new Float32Array(vertexValues);
  const weights = new Float64Array(3);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const offset = triangleOffsets[row * width + column];
      if (offset === NO_TRIANGLE) continue;
      computeBarycentricWeights(mesh, offset, column + 0.5, row + 0.5, weights);
      data[row * width + column] =
        weights[0] * values[mesh.indices[offset]] +
        weights[1] * values[mesh.indices[offset + 1]] +
        weights[2] * values[mesh.indices[offset + 2]];
    }
  }
  return plane;
}
