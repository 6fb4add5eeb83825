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
export const OPAQUE_ALPHA = 0.95;

const { stride: VERTEX_STRIDE, width: VERTEX_WIDTH } = VERTEX_LAYOUT;
const {
  stride: SHADING_STRIDE,
  pigment: PIGMENT,
  grey: GREY,
  specular: SPECULAR,
  alpha: ALPHA,
} = SHADING_LAYOUT;

const DEPTH_BUCKET_COUNT = 8192;
const DEPTH_BUCKETS_PER_PX = 0.5;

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
  for (let bucket = 0; bucket < DEPTH_BUCKET_COUNT; bucket++) {
    bucketStarts[bucket + 1] += bucketStarts[bucket];
  }
  const order = new Int32Array(bucketStarts[DEPTH_BUCKET_COUNT]);
  for (let index = 1; index < vertexCount; index++) {
    if (buckets[index] >= 0) order[bucketStarts[buckets[index]]++] = index;
  }
  return order;
}

/** The layer being drawn, and what every segment reads. */
interface RasterTarget extends Occluder {
  readonly pixels: Float32Array;
  /** 1 where `pixels` is opaque. Unlike `pixels`, it is small enough to stay in the cache. */
  readonly opaqueFlags: Uint8Array;
  readonly depthBiasPx: number;
}

/** Steps along the segment's major axis and covers a span of pixels on its minor axis. */
function drawSegment(
  target: RasterTarget,
  vertices: Float32Array,
  shading: Float32Array,
  endIndex: number,
): void {
  const { pixels, opaqueFlags } = target;
  const width = target.depth.width | 0;
  const height = target.depth.height | 0;
  const occluderDepths = target.depth.data;
  const occluderAlphas = target.alpha.data;
  const end = endIndex * VERTEX_STRIDE;
  const start = end - VERTEX_STRIDE;
  const deltaX = vertices[end] - vertices[start];
  const deltaY = vertices[end + 1] - vertices[start + 1];
  const isSteep = Math.abs(deltaY) > Math.abs(deltaX);
  const majorDelta = isSteep ? deltaY : deltaX;
  if (majorDelta === 0) return;

  const minorDelta = isSteep ? deltaX : deltaY;
  const majorStart = vertices[isSteep ? start + 1 : start];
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
    vertices[end + VERTEX_WIDTH] *
    Math.sqrt(deltaX * deltaX + deltaY * deltaY) *
    Math.abs(inverseDelta);
  // A strand thinner than a pixel is drawn one pixel wide and proportionally transparent.
  const span = Math.max(1, thickness);
  const opacity = Math.min(1, thickness);
  const minorStart = vertices[isSteep ? start : start + 1] - span / 2;
  const startDepth = vertices[start + 2] + target.depthBiasPx;
  const depthDelta = vertices[end + 2] - vertices[start + 2];
  const endShading = endIndex * SHADING_STRIDE;
  const startPigment = shading[endShading - SHADING_STRIDE + PIGMENT];
  const startGrey = shading[endShading - SHADING_STRIDE + GREY];
  const startSpecular = shading[endShading - SHADING_STRIDE + SPECULAR];
  const pigmentDelta = shading[endShading + PIGMENT] - startPigment;
  const greyDelta = shading[endShading + GREY] - startGrey;
  const specularDelta = shading[endShading + SPECULAR] - startSpecular;

  const majorEnd = (majorMax + 0.5) | 0;
  for (let major = (majorMin + 0.5) | 0; major < majorEnd; major++) {
    const fraction = (major + 0.5 - majorStart) * inverseDelta;
    const spanStart = minorStart + minorDelta * fraction;
    const minorMin = Math.max(0, spanStart);
    const minorMax = Math.min(minorLimit, spanStart + span);
    for (let minor = minorMin | 0; minor < minorMax; minor++) {
      const pixelIndex = (Math.imul(major, majorStride) + Math.imul(minor, minorStride)) | 0;
      if (opaqueFlags[pixelIndex] === 1) continue;
      const offset = Math.imul(pixelIndex, SHADING_STRIDE);
      const alpha = pixels[offset + ALPHA];
      let weight =
        (1 - alpha) * opacity * (Math.min(minor + 1, minorMax) - Math.max(minor, minorMin));
      const occlusion =
        startDepth + depthDelta * fraction < occluderDepths[pixelIndex]
          ? occluderAlphas[pixelIndex]
          : 0;
      if (occlusion >= 1) continue;
      weight *= 1 - occlusion;
      pixels[offset + PIGMENT] += weight * (startPigment + pigmentDelta * fraction);
      pixels[offset + GREY] += weight * (startGrey + greyDelta * fraction);
      pixels[offset + SPECULAR] += weight * (startSpecular + specularDelta * fraction);
      pixels[offset + ALPHA] = alpha + weight;
      if (alpha + weight >= OPAQUE_ALPHA) opaqueFlags[pixelIndex] = 1;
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
  { depth, alpha }: Occluder,
  depthBiasPx: number,
): Float32Array {
  const pixels = new Float32Array(depth.data.length * SHADING_STRIDE);
  const target = {
    depth,
    alpha,
    pixels,
    opaqueFlags: new Uint8Array(depth.data.length),
    depthBiasPx,
  };
  const order = sortSegments(strands);
  for (let rank = 0; rank < order.length; rank++) {
    drawSegment(target, strands.vertices, shading, order[rank]);
  }
  return pixels;
}
