/** An opaque backing inside the hair's outline, which takes the place of the hidden inner strands. */
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { compositeImage } from "../image/compositor";
import { createImage } from "../image/image";
import { createPlane, generatePlane, getPixelIndex, type Plane } from "../image/plane";
import { resizePlane } from "../image/resample";
import { smoothstep } from "../math/scalar";
import type { Scene } from "../scene/scene";
import type { Viewport } from "../scene/viewport";
import { VERTEX_LAYOUT, type StrandBuffer } from "../strands/strand-buffer";

const CELL_MM = 2.5;
/** A cell with this many vertices is inside the hair; a flyaway alone has fewer. */
const FULL_CELL_VERTEX_COUNT = 8;
const EROSION_SIGMA_MM = 4;
const OCCUPANCY_RANGE = [0.72, 0.97] as const;

/** Paints `color` behind the dense part of `strands`, except over the person. */
export function paintHairBacking(
  scene: Scene,
  viewport: Viewport,
  { vertices, vertexCount }: StrandBuffer,
  personAlpha: Plane,
  color: Rgb,
): void {
  const cellPx = CELL_MM * viewport.head.pixelsPerMm;
  const occupancy = createPlane({
    width: Math.ceil(viewport.width / cellPx),
    height: Math.ceil(viewport.height / cellPx),
  });
  const scaleX = occupancy.width / viewport.width;
  const scaleY = occupancy.height / viewport.height;
  for (let index = 0; index < vertexCount; index++) {
    const offset = index * VERTEX_LAYOUT.stride;
    const cellIndex = getPixelIndex(
      occupancy,
      vertices[offset] * scaleX,
      vertices[offset + 1] * scaleY,
    );
    occupancy.data[cellIndex] = Math.min(1, occupancy.data[cellIndex] + 1 / FULL_CELL_VERTEX_COUNT);
  }
  const { data } = blurPlane(occupancy, EROSION_SIGMA_MM / CELL_MM);
  const interior = generatePlane(occupancy, (index) => smoothstep(...OCCUPANCY_RANGE, data[index]));
  const alpha = resizePlane(interior, viewport);
  for (let index = 0; index < alpha.data.length; index++) {
    alpha.data[index] *= 1 - personAlpha.data[index];
  }
  compositeImage(scene.photo, viewport, createImage(viewport, color), alpha, scene.grainSigma);
}
