/**
 * Darkens the gaps between locks with an exponential shadow map (Annen et al. 2008) seen from the
 * camera: a blurred, depth-weighted sum of the hair around and in front of each vertex.
 */
import { blurPlane } from "../image/blur";
import { createPlane, getPixelIndex, scaleSize } from "../image/plane";
import { lerp } from "../math/scalar";
import { projectToImage } from "../scene/head";
import { SKULL_CENTER_MM } from "../scene/skull";
import { VERTEX_LAYOUT } from "../strands/strand-buffer";
import type { GrownHair } from "./grow-strands";

const CELL_MM = 2;
const RADIUS_MM = 7;
/** Hair that is nearer by this distance weighs e times as much. */
const DEPTH_SCALE_MM = 9;
/** Weighted layers of hair that halve the ambient light. */
const HALF_EXPOSURE_LAYER_COUNT = 3.5;
/** The outline recedes but is open to the light, so height counts as depth, and this share of x. */
const LATERAL_DEPTH_GAIN = 0.7;
const MIN_EXPOSURE = 0.14;

export function applyAmbientOcclusion({
  strands,
  viewport,
}: Pick<GrownHair, "strands" | "viewport">): void {
  const { vertices, vertexCount } = strands;
  const { stride, width, exposure } = VERTEX_LAYOUT;
  const { head } = viewport;
  const cellsPerPx = 1 / (CELL_MM * head.pixelsPerMm);
  const sums = createPlane(scaleSize(viewport, cellsPerPx));
  const center = projectToImage(head, SKULL_CENTER_MM.x, SKULL_CENTER_MM.y, SKULL_CENTER_MM.z);
  const weights = new Float32Array(vertexCount);
  const cellIndices = new Int32Array(vertexCount);
  for (let index = 0; index < vertexCount; index++) {
    const offset = index * stride;
    const elevation = Math.max(0, center.y - vertices[offset + 1]);
    const lateral = LATERAL_DEPTH_GAIN * (vertices[offset] - center.x);
    const depth = vertices[offset + 2] - center.z + Math.sqrt(elevation ** 2 + lateral ** 2);
    weights[index] = Math.exp(depth / (DEPTH_SCALE_MM * head.pixelsPerMm));
    cellIndices[index] = getPixelIndex(
      sums,
      vertices[offset] * cellsPerPx,
      vertices[offset + 1] * cellsPerPx,
    );
    const isInside =
      vertices[offset] > 0 &&
      vertices[offset] < viewport.width &&
      vertices[offset + 1] > 0 &&
      vertices[offset + 1] < viewport.height;
    if (!isInside || vertices[offset + width] === 0) continue;
    const deltaX = vertices[offset] - vertices[offset - stride];
    const deltaY = vertices[offset + 1] - vertices[offset - stride + 1];
    const areaPx = vertices[offset + width] * Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    sums.data[cellIndices[index]] += weights[index] * areaPx * cellsPerPx * cellsPerPx;
  }
  const blurredSums = blurPlane(sums, RADIUS_MM / CELL_MM).data;
  for (let index = 0; index < vertexCount; index++) {
    const layerCount = Math.max(0, blurredSums[cellIndices[index]]) / weights[index];
    vertices[index * stride + exposure] *= lerp(
      MIN_EXPOSURE,
      1,
      1 / (1 + (layerCount / HALF_EXPOSURE_LAYER_COUNT) ** 2),
    );
  }
}
