/** Antialiased line drawing with analytic coverage, front to back, skipping opaque pixels. */
import type { Plane } from "../image/plane";
import { BAND_ROW_COUNT, binSegments } from "./bin-segments";
import { OPAQUE_ALPHA, type RasterTarget } from "./raster-target";
import { computeEdgeOffsets, drawCardVertex } from "./rasterize-card";
import { SHADING_LAYOUT } from "./shade-strands";
import { sortSegments } from "./sort-segments";
import { VERTEX_LAYOUT, type StrandBuffer } from "./strand-buffer";

/** The surface that hides strands behind it and receives their shadows, in a viewport's pixels. */
export interface Occluder {
  readonly depth: Plane;
  readonly alpha: Plane;
}

const { stride: VERTEX_STRIDE, width: VERTEX_WIDTH } = VERTEX_LAYOUT;
const SHADING_STRIDE = SHADING_LAYOUT.stride;
const { pigment: PIGMENT, grey: GREY, specular: SPECULAR, alpha: ALPHA } = SHADING_LAYOUT;

/** Steps along the segment's major axis and covers a span of pixels on its minor axis. */
function drawLineSegment(
  target: RasterTarget,
  vertices: Float32Array,
  shading: Float32Array,
  endIndex: number,
): void {
  const { pixels, opaqueFlags, firstRow, endRow } = target;
  const width = target.depth.width | 0;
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
  const minorLimit = isSteep ? width : endRow;
  const majorMin = Math.max(isSteep ? firstRow : 0, majorStart + Math.min(0, majorDelta));
  const majorMax = Math.min(isSteep ? endRow : width, majorStart + Math.max(0, majorDelta));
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
    const minorMin = Math.max(isSteep ? 0 : firstRow, spanStart);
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
  const opaqueFlags = new Uint8Array(depth.data.length);
  const edgeOffsets = computeEdgeOffsets(strands);
  binSegments(strands, sortSegments(strands, depth), depth.height).forEach((indices, band) => {
    const firstRow = band * BAND_ROW_COUNT;
    const endRow = Math.min(depth.height, firstRow + BAND_ROW_COUNT) | 0;
    const target = { depth, alpha, pixels, opaqueFlags, depthBiasPx, firstRow, endRow };
    for (const index of indices) {
      if (strands.vertices[index * VERTEX_STRIDE + VERTEX_LAYOUT.cardWidth] === 0) {
        drawLineSegment(target, strands.vertices, shading, index);
      } else {
        drawCardVertex(target, strands, shading, index, edgeOffsets);
      }
    }
  });
  return pixels;
}
