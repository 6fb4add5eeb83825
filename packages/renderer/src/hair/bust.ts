import type { Image } from "../image/image";
import { readImage } from "../image/photo";
import { samplePlane, type Plane } from "../image/plane";
import { readThumbnail } from "../image/thumbnail";
import { computeCoronalCoordinates } from "../scene/head";
import type { Scene } from "../scene/scene";
import { createViewport, type Viewport } from "../scene/viewport";
import { measureTexture } from "./texture-energy";

/** Head-space z of the coronal plane through the ears, on which outlines are measured. */
export const OUTLINE_Z_MM = -30;
export const FOREHEAD_Z_MM = 40;

const OUTLINE_PLANE = [OUTLINE_Z_MM, OUTLINE_Z_MM] as const;
/**
 * `coarse` suffices for colours and for what hangs beside the jaw. `fine` resolves the ears, and
 * spans an afro and hair that reaches the chest. `extended` spans hair down to the waist.
 */
const RESOLUTIONS = {
  coarse: { pixelsPerMm: 0.25, boundsMm: { x: [-145, 145], y: [-205, 180], z: OUTLINE_PLANE } },
  fine: { pixelsPerMm: 0.6, boundsMm: { x: [-195, 195], y: [-300, 235], z: OUTLINE_PLANE } },
  extended: { pixelsPerMm: 0.6, boundsMm: { x: [-240, 240], y: [-440, 235], z: OUTLINE_PLANE } },
} as const;
const COARSE_SAMPLES_PER_AXIS = 3;

export type Resolution = keyof typeof RESOLUTIONS;

/** The head and shoulders at the resolution of the hair masks. */
export interface Bust extends Viewport {
  readonly image: Image;
  readonly texture: Plane;
  readonly personMask: Plane;
  /** Head-space coordinates in millimetres of each pixel, on the plane through the ears. */
  readonly x: Float32Array;
  readonly y: Float32Array;
  /** The same on the plane through the forehead. */
  readonly faceX: Float32Array;
  readonly faceY: Float32Array;
}

export async function readBust(scene: Scene, resolution: Resolution): Promise<Bust> {
  const { boundsMm, pixelsPerMm } = RESOLUTIONS[resolution];
  const viewport = createViewport(scene, boundsMm, pixelsPerMm);
  const outline = computeCoronalCoordinates(viewport.head, viewport, OUTLINE_Z_MM);
  const forehead = computeCoronalCoordinates(viewport.head, viewport, FOREHEAD_Z_MM);
  // A leading spread would give each bust its own hidden class, which deoptimizes all pixel loops.
  return {
    image:
      resolution === "coarse"
        ? readThumbnail(scene.photo, viewport, COARSE_SAMPLES_PER_AXIS)
        : readImage(scene.photo, viewport),
    texture: measureTexture(scene, viewport),
    personMask: await scene.readPersonMask(viewport),
    x: outline.x.data,
    y: outline.y.data,
    faceX: forehead.x.data,
    faceY: forehead.y.data,
    ...viewport,
  };
}

/** Samples `plane`, on the grid of `viewport`, at a head-space point of the plane through the ears. */
export function sampleOutlinePlane(
  viewport: Viewport,
  plane: Plane,
  xMm: number,
  yMm: number,
): number {
  const matrix = viewport.head.headToImage.elements;
  return samplePlane(
    plane,
    matrix[0] * xMm + matrix[4] * yMm + matrix[8] * OUTLINE_Z_MM + matrix[12],
    matrix[1] * xMm + matrix[5] * yMm + matrix[9] * OUTLINE_Z_MM + matrix[13],
  );
}

/** Returns 0 for a pixel left of the head's midline and 1 for a pixel right of it. */
export function getSideIndex(bust: Bust, index: number): number {
  return bust.x[index] > 0 ? 1 : 0;
}
