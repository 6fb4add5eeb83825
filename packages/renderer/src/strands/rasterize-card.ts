/** Scanline fill of one segment of a hair card: a textured ribbon with mitred joints that faces the camera. */
import { clamp } from "../math/scalar";
import { ATLAS_COLUMN_COUNT, TEXEL_LAYOUT } from "./card-atlas";
import { OPAQUE_ALPHA, type RasterTarget } from "./raster-target";
import { SHADING_LAYOUT } from "./shade-strands";
import { VERTEX_LAYOUT, type StrandBuffer } from "./strand-buffer";

const {
  stride: VERTEX_STRIDE,
  width: WIDTH,
  cardWidth: CARD_WIDTH,
  atlasRow: ATLAS_ROW,
} = VERTEX_LAYOUT;
const {
  stride: SHADING_STRIDE,
  pigment: PIGMENT,
  grey: GREY,
  specular: SPECULAR,
  alpha: ALPHA,
} = SHADING_LAYOUT;
const { stride: TEXEL_STRIDE, density: DENSITY, reflectance: REFLECTANCE } = TEXEL_LAYOUT;

/** A sharper joint is cut square, because its mitre would be a spike. */
const MIN_MITRE_COSINE = 0.2;
/** Keeps the slope of a horizontal edge finite. */
const EPSILON = 1e-6;

/** Returns the unit direction in the image plane of the segment that ends at each vertex; 0 at a root. */
export function computeCardDirections({ vertices, vertexCount }: StrandBuffer): Float32Array {
  const directions = new Float32Array(2 * (vertexCount + 1));
  for (let index = 1; index < vertexCount; index++) {
    const end = index * VERTEX_STRIDE;
    if (vertices[end + CARD_WIDTH] === 0 || vertices[end + WIDTH] === 0) continue;
    const deltaX = vertices[end] - vertices[end - VERTEX_STRIDE] || EPSILON;
    const deltaY = vertices[end + 1] - vertices[end - VERTEX_STRIDE + 1] || EPSILON;
    const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    directions[2 * index] = deltaX / length;
    directions[2 * index + 1] = deltaY / length;
  }
  return directions;
}

/** Returns one component of the normal of the joint between the segments `index` and `otherIndex`. */
function getJointNormal(
  directions: Float32Array,
  index: number,
  otherIndex: number,
  axis: number,
): number {
  const cosine =
    directions[2 * index] * directions[2 * otherIndex] +
    directions[2 * index + 1] * directions[2 * otherIndex + 1];
  const other = cosine > MIN_MITRE_COSINE ? directions[2 * otherIndex + axis] : 0;
  return directions[2 * index + axis] + other || EPSILON;
}

export function drawCardSegment(
  target: RasterTarget,
  { vertices, atlas: { texels } }: StrandBuffer,
  shading: Float32Array,
  directions: Float32Array,
  endIndex: number,
): void {
  const { pixels, opaqueFlags } = target;
  const width = target.depth.width | 0;
  const occluderDepths = target.depth.data;
  const occluderAlphas = target.alpha.data;
  const end = endIndex * VERTEX_STRIDE;
  const start = end - VERTEX_STRIDE;
  // In these coordinates, the centre of a pixel is its column and row.
  const startX = vertices[start] - 0.5;
  const startY = vertices[start + 1] - 0.5;
  const deltaX = vertices[end] - vertices[start];
  const deltaY = vertices[end + 1] - vertices[start + 1];
  const directionX = directions[2 * endIndex];
  const directionY = directions[2 * endIndex + 1];
  const inverseLength = 1 / (deltaX * directionX + deltaY * directionY + EPSILON);
  const startNormalX = getJointNormal(directions, endIndex, endIndex - 1, 0);
  const endNormalX = getJointNormal(directions, endIndex, endIndex + 1, 0);
  const startSlope = -getJointNormal(directions, endIndex, endIndex - 1, 1) / startNormalX;
  const endSlope = -getJointNormal(directions, endIndex, endIndex + 1, 1) / endNormalX;
  const axisSlope = directionX / directionY;
  const halfWidth = Math.abs(vertices[end + CARD_WIDTH]) / 2;
  const halfSpan = halfWidth / Math.abs(directionY);
  const opacity = vertices[end + WIDTH] / (2 * halfWidth);
  const texelsPerPx = (ATLAS_COLUMN_COUNT - 1) / vertices[end + CARD_WIDTH];
  const startAtlasRow = vertices[start + ATLAS_ROW];
  const atlasRowDelta = vertices[end + ATLAS_ROW] - startAtlasRow;
  const startDepth = vertices[start + 2] + target.depthBiasPx;
  const depthDelta = vertices[end + 2] - vertices[start + 2];
  const endShading = endIndex * SHADING_STRIDE;
  const startPigment = shading[endShading - SHADING_STRIDE + PIGMENT];
  const startGrey = shading[endShading - SHADING_STRIDE + GREY];
  const startSpecular = shading[endShading - SHADING_STRIDE + SPECULAR];
  const pigmentDelta = shading[endShading + PIGMENT] - startPigment;
  const greyDelta = shading[endShading + GREY] - startGrey;
  const specularDelta = shading[endShading + SPECULAR] - startSpecular;

  const firstRow = Math.max(0, startY + Math.min(0, deltaY) - halfWidth + 1) | 0;
  const endRow = Math.min(target.depth.height, startY + Math.max(0, deltaY) + halfWidth + 1) | 0;
  for (let row = firstRow; row < endRow; row++) {
    const y = row - startY;
    const startJointX = y * startSlope;
    const endJointX = deltaX + (y - deltaY) * endSlope;
    let minX = y * axisSlope - halfSpan;
    let maxX = y * axisSlope + halfSpan;
    if (startNormalX > 0 && startJointX > minX) minX = startJointX;
    if (startNormalX < 0 && startJointX < maxX) maxX = startJointX;
    if (endNormalX < 0 && endJointX > minX) minX = endJointX;
    if (endNormalX > 0 && endJointX < maxX) maxX = endJointX;
    const endColumn = clamp(startX + maxX + 1, 0, width) | 0;
    for (let column = clamp(startX + minX + 1, 0, width) | 0; column < endColumn; column++) {
      const pixelIndex = (Math.imul(row, width) + column) | 0;
      if (opaqueFlags[pixelIndex] === 1) continue;
      const x = column - startX;
      const fraction = clamp((x * directionX + y * directionY) * inverseLength);
      const atlasColumn = ATLAS_COLUMN_COUNT / 2 + (x * directionY - y * directionX) * texelsPerPx;
      const atlasRow = (startAtlasRow + atlasRowDelta * fraction) | 0;
      const texel = (Math.imul(atlasRow, ATLAS_COLUMN_COUNT) + (atlasColumn | 0)) * TEXEL_STRIDE;
      let coverage = clamp(opacity * texels[texel + DENSITY]);
      if (startDepth + depthDelta * fraction < occluderDepths[pixelIndex]) {
        coverage *= 1 - occluderAlphas[pixelIndex];
      }
      if (coverage <= 0) continue;
      const offset = Math.imul(pixelIndex, SHADING_STRIDE);
      const alpha = pixels[offset + ALPHA];
      const weight = (1 - alpha) * coverage;
      const reflectance = texels[texel + REFLECTANCE];
      const reflected = weight * reflectance;
      pixels[offset + PIGMENT] += reflected * (startPigment + pigmentDelta * fraction);
      pixels[offset + GREY] += reflected * (startGrey + greyDelta * fraction);
      pixels[offset + SPECULAR] +=
        reflected * reflectance * (startSpecular + specularDelta * fraction);
      pixels[offset + ALPHA] = alpha + weight;
      if (alpha + weight >= OPAQUE_ALPHA) opaqueFlags[pixelIndex] = 1;
    }
  }
}
