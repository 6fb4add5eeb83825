/** Antialiased line drawing with analytic coverage, front to back, skipping opaque pixels. */
import type { Plane } from "../image/plane";
import { SHADING_LAYOUT } from "./shade-strands";
import { VERTEX_LAYOUT, type StrandBuffer } from "./strand-buffer";

/** The surface that hides strands behind it and receives their shadows, in a viewport's pixels. */
export interface Occluder {
  readonly depth: Plane;
  readonly alpha: Plane;
}

/** A pixel takes no further strands once it has this alpha. */
export const OPAQUE_ALPHA = 0.985;

const DEPTH_BUCKET_COUNT = 8192;
const DEPTH_BUCKETS_PER_PX = 1;

/** Counting sort. Returns the end vertex of each segment, nearest segment first. */
function sortSegments({ vertices, vertexCount }: StrandBuffer): Int32Array {
  const { stride, width } = VERTEX_LAYOUT;
  const buckets = new Int16Array(vertexCount).fill(-1);
  const bucketStarts = new Int32Array(DEPTH_BUCKET_COUNT + 1);
  for (let index = 1; index < vertexCount; index++) {
    const end = index * stride;
    if (vertices[end + width] === 0) continue;
    const depth = (vertices[end + 2] + vertices[end - stride + 2]) / 2;
    buckets[index] =
      (DEPTH_BUCKET_COUNT / 2 - depth * DEPTH_BUCKETS_PER_PX) & (DEPTH_BUCKET_COUNT - 1);
    bucketStarts[buckets[index] + 1]++;
  }
  for (let bucket = 0; bucket < DEPTH_BUCKET_COUNT; bucket++)
    bucketStarts[bucket + 1] += bucketStarts[bucket];
  const order = new Int32Array(bucketStarts[DEPTH_BUCKET_COUNT]);
  for (let index = 1; index < vertexCount; index++) {
    if (buckets[index] >= 0) order[bucketStarts[buckets[index]]++] = index;
  }
  return order;
}

/** Steps along the segment's major axis and covers a span of pixels on its minor axis. */
function drawSegment(
  pixels: Float32Array,
  vertices: Float32Array,
  shading: Float32Array,
  endIndex: number,
  occluder: Occluder,
  depthBiasPx: number,
): void {
  const { stride } = VERTEX_LAYOUT;
  const { stride: shadingStride, pigment, grey, specular, alpha } = SHADING_LAYOUT;
  const { width, height, data: occluderDepths } = occluder.depth;
  const end = endIndex * stride;
  const start = end - stride;
  const deltaX = vertices[end] - vertices[start];
  const deltaY = vertices[end + 1] - vertices[start + 1];
  const isSteep = Math.abs(deltaY) > Math.abs(deltaX);
  const majorDelta = isSteep ? deltaY : deltaX;
  if (majorDelta === 0) return;

  const minorDelta = isSteep ? deltaX : deltaY;
  const majorStart = vertices[isSteep ? start + 1 : start];
  const minorStart = vertices[isSteep ? start : start + 1];
  const majorStride = isSteep ? width : 1;
  const minorStride = isSteep ? 1 : width;
  const minorLimit = isSteep ? width : height;
  const majorMin = Math.max(0, Math.min(majorStart, majorStart + majorDelta));
  const majorMax = Math.min(
    isSteep ? height : width,
    Math.max(majorStart, majorStart + majorDelta),
  );
  const inverseDelta = 1 / majorDelta;
  const thickness =
    vertices[end + VERTEX_LAYOUT.width] *
    Math.sqrt(deltaX * deltaX + deltaY * deltaY) *
    Math.abs(inverseDelta);
  // A strand thinner than a pixel is drawn one pixel wide and proportionally transparent.
  const halfSpan = Math.max(1, thickness) / 2;
  const opacity = Math.min(1, thickness);
  const startDepth = vertices[start + 2] + depthBiasPx;
  const depthDelta = vertices[end + 2] - vertices[start + 2];
  const endShading = endIndex * shadingStride;
  const startShading = endShading - shadingStride;

  for (let major = majorMin | 0; major < majorMax; major++) {
    const entry = Math.max(major, majorMin);
    const exit = Math.min(major + 1, majorMax);
    const fraction = ((entry + exit) / 2 - majorStart) * inverseDelta;
    const center = minorStart + minorDelta * fraction;
    const minorMin = Math.max(0, center - halfSpan);
    const minorMax = Math.min(minorLimit, center + halfSpan);
    for (let minor = minorMin | 0; minor < minorMax; minor++) {
      const pixelIndex = major * majorStride + minor * minorStride;
      const target = pixelIndex * shadingStride;
      if (pixels[target + alpha] >= OPAQUE_ALPHA) continue;
      const area = (exit - entry) * (Math.min(minor + 1, minorMax) - Math.max(minor, minorMin));
      let weight = (1 - pixels[target + alpha]) * opacity * area;
      if (startDepth + depthDelta * fraction < occluderDepths[pixelIndex])
        weight *= 1 - occluder.alpha.data[pixelIndex];
      const endWeight = weight * fraction;
      const startWeight = weight - endWeight;
      pixels[target + pigment] +=
        startWeight * shading[startShading + pigment] + endWeight * shading[endShading + pigment];
      pixels[target + grey] +=
        startWeight * shading[startShading + grey] + endWeight * shading[endShading + grey];
      pixels[target + specular] +=
        startWeight * shading[startShading + specular] + endWeight * shading[endShading + specular];
      pixels[target + alpha] += weight;
    }
  }
}

/**
 * Returns premultiplied `SHADING_LAYOUT` values per pixel of `occluder`. A strand stays visible up to
 * `depthBiasPx` behind the occluder.
 */
export function rasterizeStrands(
  strands: StrandBuffer,
  shading: Float32Array,
  occluder: Occluder,
  depthBiasPx: number,
): Float32Array {
  const pixels = new Float32Array(occluder.depth.data.length * SHADING_LAYOUT.stride);
  const order = sortSegments(strands);
  for (let rank = 0; rank < order.length; rank++) {
    drawSegment(pixels, strands.vertices, shading, order[rank], occluder, depthBiasPx);
  }
  return pixels;
}
