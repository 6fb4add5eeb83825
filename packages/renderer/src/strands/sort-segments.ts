/**
 * Counting sort of segments by depth. Cards are sorted relative to the hair's smoothed front surface:
 * that depth hardly changes along a slanted segment, so layers of hair keep their order.
 */
import { blurWeighted } from "../image/blur";
import {
  createPlane,
  generatePlane,
  getPixelIndex,
  samplePlane,
  scaleSize,
  type Plane,
  type Size,
} from "../image/plane";
import { VERTEX_LAYOUT, type StrandBuffer } from "./strand-buffer";

const SURFACE_CELL_MM = 6;
const SURFACE_SIGMA_CELLS = 1.5;
/** Hair that is nearer by this distance weighs e times as much, so the surface ignores hair far behind. */
const SURFACE_DEPTH_SCALE_MM = 25;
const BUCKET_COUNT = 8192;
/** A wrong order shows between cards, but not between thin lines. */
const CARD_BUCKETS_PER_PX = 2;
const LINE_BUCKETS_PER_PX = 0.5;

function computeFrontSurface(strands: StrandBuffer, size: Size, cellsPerPx: number): Plane {
  const { vertices, vertexCount } = strands;
  const depth = createPlane(scaleSize(size, cellsPerPx));
  const occupancy = createPlane(depth);
  for (let index = 0; index < vertexCount; index++) {
    const offset = index * VERTEX_LAYOUT.stride;
    const cellIndex = getPixelIndex(
      depth,
      vertices[offset] * cellsPerPx,
      vertices[offset + 1] * cellsPerPx,
    );
    if (occupancy.data[cellIndex] === 1 && vertices[offset + 2] < depth.data[cellIndex]) continue;
    occupancy.data[cellIndex] = 1;
    depth.data[cellIndex] = vertices[offset + 2];
  }
  const frontDepth = depth.data.reduce((max, value) => Math.max(max, value));
  const scalePx = SURFACE_DEPTH_SCALE_MM * strands.pixelsPerMm;
  const weights = generatePlane(
    depth,
    (index) => occupancy.data[index] * Math.exp((depth.data[index] - frontDepth) / scalePx),
  );
  return blurWeighted(depth, weights, SURFACE_SIGMA_CELLS);
}

/** Returns the depth of the middle of the segment that ends at each vertex. */
function computeSegmentDepths({ vertices, vertexCount }: StrandBuffer): Float32Array {
  const { stride } = VERTEX_LAYOUT;
  const depths = new Float32Array(vertexCount);
  for (let index = 1; index < vertexCount; index++) {
    depths[index] = (vertices[index * stride + 2] + vertices[(index - 1) * stride + 2]) / 2;
  }
  return depths;
}

/** Returns the depth of each vertex relative to the front surface. */
function computeRelativeDepths(strands: StrandBuffer, size: Size): Float32Array {
  const { vertices, vertexCount, pixelsPerMm } = strands;
  const cellsPerPx = 1 / (SURFACE_CELL_MM * pixelsPerMm);
  const surface = computeFrontSurface(strands, size, cellsPerPx);
  const depths = new Float32Array(vertexCount);
  for (let index = 0; index < vertexCount; index++) {
    const offset = index * VERTEX_LAYOUT.stride;
    depths[index] =
      vertices[offset + 2] -
      samplePlane(surface, vertices[offset] * cellsPerPx, vertices[offset + 1] * cellsPerPx);
  }
  return depths;
}

/** Returns each card vertex and the end of each line segment, nearest first. `size` is the viewport's. */
export function sortSegments(strands: StrandBuffer, size: Size): Int32Array {
  const { vertices, vertexCount, atlas } = strands;
  const { stride, width, cardWidth } = VERTEX_LAYOUT;
  const hasCards = atlas.texels.length > 0;
  const bucketsPerPx = hasCards ? CARD_BUCKETS_PER_PX : LINE_BUCKETS_PER_PX;
  const depths = hasCards ? computeRelativeDepths(strands, size) : computeSegmentDepths(strands);
  const buckets = new Int16Array(vertexCount).fill(-1);
  const bucketStarts = new Int32Array(BUCKET_COUNT + 1);
  for (let index = 0; index < vertexCount; index++) {
    if (vertices[index * stride + width] === 0 && vertices[index * stride + cardWidth] === 0)
      continue;
    buckets[index] = (BUCKET_COUNT / 2 - depths[index] * bucketsPerPx) & (BUCKET_COUNT - 1);
    bucketStarts[buckets[index] + 1]++;
  }
  for (let bucket = 0; bucket < BUCKET_COUNT; bucket++) {
    bucketStarts[bucket + 1] += bucketStarts[bucket];
  }
  const order = new Int32Array(bucketStarts[BUCKET_COUNT]);
  for (let index = 0; index < vertexCount; index++) {
    if (buckets[index] >= 0) order[bucketStarts[buckets[index]]++] = index;
  }
  return order;
}
