/**
 * A hair card is a textured triangle strip that faces the camera. The two triangles that meet across
 * a vertex are drawn together, so a change in the order of two cards runs obliquely, as hairs do.
 */
import { getPixelIndex } from "../image/plane";
import { ATLAS_COLUMN_COUNT, TEXEL_LAYOUT } from "./card-atlas";
import { OPAQUE_ALPHA, type RasterTarget } from "./raster-target";
import { SHADING_LAYOUT } from "./shade-strands";
import { VERTEX_LAYOUT, type StrandBuffer } from "./strand-buffer";

const VERTEX_STRIDE = VERTEX_LAYOUT.stride;
const { width: WIDTH, cardWidth: CARD_WIDTH, atlasRow: ATLAS_ROW } = VERTEX_LAYOUT;
const SHADING_STRIDE = SHADING_LAYOUT.stride;
const { pigment: PIGMENT, grey: GREY, specular: SPECULAR, alpha: ALPHA } = SHADING_LAYOUT;
const { stride: TEXEL_STRIDE, density: DENSITY, reflectance: REFLECTANCE } = TEXEL_LAYOUT;

/** Keeps the slope of a horizontal edge finite. */
const EPSILON = 1e-9;
/** Alpha converges on this instead of 1, so a pixel is opaque before its faintest layers are drawn. */
const LIMIT_ALPHA = 1.25;
const MIN_DETERMINANT = 0.01;

/** Fills the triangle between both edges at `baseIndex` and one edge at the adjacent `apexIndex`. */
function drawTriangle(
  target: RasterTarget,
  { vertices, atlas: { texels } }: StrandBuffer,
  shading: Float32Array,
  baseIndex: number,
  apexIndex: number,
  edgeOffsets: Float32Array,
): void {
  const { pixels, opaqueFlags } = target;
  const width = target.depth.width | 0;
  const occluderDepths = target.depth.data;
  const occluderAlphas = target.alpha.data;
  const base = baseIndex * VERTEX_STRIDE;
  const apex = apexIndex * VERTEX_STRIDE;
  const side = apexIndex - baseIndex;
  const acrossX = -2 * side * edgeOffsets[2 * baseIndex];
  const acrossY = -2 * side * edgeOffsets[2 * baseIndex + 1];
  const cornerX = vertices[base] - acrossX / 2;
  const cornerY = vertices[base + 1] - acrossY / 2;
  const alongX = vertices[apex] + side * edgeOffsets[2 * apexIndex] - cornerX;
  const alongY = vertices[apex + 1] + side * edgeOffsets[2 * apexIndex + 1] - cornerY;
  const determinant = acrossX * alongY - acrossY * alongX;
  if (Math.abs(determinant) < MIN_DETERMINANT) return;

  // The barycentric coordinates u and v run from the corner across and along the card.
  const uPerX = alongY / determinant || EPSILON;
  const uPerY = -alongX / determinant;
  const vPerX = -acrossY / determinant || EPSILON;
  const vPerY = acrossX / determinant;
  const sumPerX = uPerX + vPerX || EPSILON;
  const edgeSlope = -uPerY / uPerX;
  const baseSlope = -vPerY / vPerX;
  const diagonalSlope = -(uPerY + vPerY) / sumPerX;
  const cardWidth = vertices[base + CARD_WIDTH];
  const opacity = vertices[Math.max(base, apex) + WIDTH] / Math.abs(LIMIT_ALPHA * cardWidth);
  const atlasColumnDelta = (side * cardWidth > 0 ? 1 : -1) * (ATLAS_COLUMN_COUNT - 1);
  const baseAtlasColumn = (ATLAS_COLUMN_COUNT - atlasColumnDelta) / 2;
  const baseAtlasRow = vertices[base + ATLAS_ROW];
  const atlasRowDelta = vertices[apex + ATLAS_ROW] - baseAtlasRow;
  const baseDepth = vertices[base + 2] + target.depthBiasPx / 2;
  const depthDelta = vertices[apex + 2] - vertices[base + 2];
  const basePigment = shading[baseIndex * SHADING_STRIDE + PIGMENT];
  const baseGrey = shading[baseIndex * SHADING_STRIDE + GREY];
  const baseSpecular = shading[baseIndex * SHADING_STRIDE + SPECULAR];
  const pigmentDelta = shading[apexIndex * SHADING_STRIDE + PIGMENT] - basePigment;
  const greyDelta = shading[apexIndex * SHADING_STRIDE + GREY] - baseGrey;
  const specularDelta = shading[apexIndex * SHADING_STRIDE + SPECULAR] - baseSpecular;

  const firstRow = Math.max(target.firstRow, cornerY + Math.min(0, acrossY, alongY) + 0.5) | 0;
  const endRow = Math.min(target.endRow, cornerY + Math.max(0, acrossY, alongY) + 0.5) | 0;
  for (let row = firstRow; row < endRow; row++) {
    const y = row + 0.5 - cornerY;
    const edgeX = cornerX + y * edgeSlope;
    const baseX = cornerX + y * baseSlope;
    const diagonalX = cornerX + acrossX + (y - acrossY) * diagonalSlope;
    let minX = 0;
    let maxX = width;
    if (uPerX > 0 && edgeX > minX) minX = edgeX;
    if (uPerX < 0 && edgeX < maxX) maxX = edgeX;
    if (vPerX > 0 && baseX > minX) minX = baseX;
    if (vPerX < 0 && baseX < maxX) maxX = baseX;
    if (sumPerX < 0 && diagonalX > minX) minX = diagonalX;
    if (sumPerX > 0 && diagonalX < maxX) maxX = diagonalX;
    if (minX >= maxX) continue;
    const firstColumn = (minX + 0.5) | 0;
    const previousX = firstColumn - 0.5 - cornerX;
    let u = previousX * uPerX + y * uPerY;
    let v = previousX * vPerX + y * vPerY;
    const endIndex = (row * width + maxX + 0.5) | 0;
    for (let pixelIndex = row * width + firstColumn; pixelIndex < endIndex; pixelIndex++) {
      u += uPerX;
      v += vPerX;
      if (opaqueFlags[pixelIndex] === 1) continue;
      const atlasColumn = (baseAtlasColumn + atlasColumnDelta * u) | 0;
      const atlasRow = (baseAtlasRow + atlasRowDelta * v) | 0;
      const texel = Math.imul(Math.imul(atlasRow, ATLAS_COLUMN_COUNT) + atlasColumn, TEXEL_STRIDE);
      const density = texels[texel + DENSITY];
      if (density === 0) continue;
      const offset = Math.imul(pixelIndex, SHADING_STRIDE);
      const alpha = pixels[offset + ALPHA];
      let weight = (LIMIT_ALPHA - alpha) * (opacity * density < 1 ? opacity * density : 1);
      const penetrationDepth = occluderDepths[pixelIndex] - baseDepth - depthDelta * v;
      if (penetrationDepth > 0) {
        // A hard depth test would cut a straight edge where the card enters the head.
        weight *=
          1 - occluderAlphas[pixelIndex] * Math.min(1, penetrationDepth / target.depthBiasPx);
      }
      const reflected = weight * texels[texel + REFLECTANCE];
      pixels[offset + PIGMENT] += reflected * (basePigment + pigmentDelta * v);
      pixels[offset + GREY] += reflected * (baseGrey + greyDelta * v);
      pixels[offset + SPECULAR] += reflected * (baseSpecular + specularDelta * v);
      pixels[offset + ALPHA] = alpha + weight;
      if (alpha + weight >= OPAQUE_ALPHA) opaqueFlags[pixelIndex] = 1;
    }
  }
}

/** Returns an xy pair per vertex. The card's edges are at plus and minus that offset in pixels. */
export function computeEdgeOffsets(strands: StrandBuffer): Float32Array {
  const { vertices, vertexCount } = strands;
  const edgeOffsets = new Float32Array(2 * vertexCount);
  for (let index = 0; index < vertexCount; index++) {
    const offset = index * VERTEX_STRIDE;
    if (vertices[offset + CARD_WIDTH] === 0) continue;
    const previous = strands.hasSegmentTo(index) ? offset - VERTEX_STRIDE : offset;
    const next = strands.hasSegmentTo(index + 1) ? offset + VERTEX_STRIDE : offset;
    const deltaX = vertices[next] - vertices[previous];
    const deltaY = vertices[next + 1] - vertices[previous + 1];
    const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY) + EPSILON;
    const scale = Math.abs(vertices[offset + CARD_WIDTH]) / (2 * length);
    edgeOffsets[2 * index] = scale * deltaY;
    edgeOffsets[2 * index + 1] = -scale * deltaX;
  }
  return edgeOffsets;
}

/** Whether five pixels across the card at its vertex `index` are opaque already. */
function isVertexHidden(
  { depth, opaqueFlags, firstRow }: RasterTarget,
  vertices: Float32Array,
  edgeOffsets: Float32Array,
  index: number,
): boolean {
  for (let step = -1; step <= 1; step += 0.5) {
    const x = vertices[index * VERTEX_STRIDE] + step * edgeOffsets[2 * index];
    const y = vertices[index * VERTEX_STRIDE + 1] + step * edgeOffsets[2 * index + 1];
    // The rows above are finished, so they are opaque even where this card is in front.
    if (y < firstRow || opaqueFlags[getPixelIndex(depth, x, y)] === 0) return false;
  }
  return true;
}

/** Draws the part of a card around its vertex `index`. */
export function drawCardVertex(
  target: RasterTarget,
  strands: StrandBuffer,
  shading: Float32Array,
  index: number,
  edgeOffsets: Float32Array,
): void {
  if (isVertexHidden(target, strands.vertices, edgeOffsets, index)) return;
  if (strands.hasSegmentTo(index)) {
    drawTriangle(target, strands, shading, index, index - 1, edgeOffsets);
  }
  if (strands.hasSegmentTo(index + 1)) {
    drawTriangle(target, strands, shading, index, index + 1, edgeOffsets);
  }
}
