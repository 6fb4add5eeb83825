/** A reconstructed surface at mask resolution, and its magnification into the photo. */
import { Box3, Vector3 } from "three";
import { compositeLayer } from "../image/compositor";
import { mapChannels, type Image } from "../image/image";
import type { Plane } from "../image/plane";
import { resamplePlane, type Grid, type Region } from "../image/resample";
import { sampleSkinTexture } from "../inpainting/skin-texture";
import type { Scene } from "../scene/scene";
import { createRegionViewport, getEnclosingRegion, getPhotoToGrid } from "../scene/viewport";

export interface Fill {
  readonly grid: Grid;
  readonly image: Image;
  readonly alpha: Plane;
}

interface FillOptions {
  /** A sharp mask of what lies in front of the fill. */
  readonly foreground?: { readonly grid: Grid; readonly mask: Plane };
  readonly skinTexture?: Plane;
  readonly grainSigma?: number;
}

const MIN_ALPHA = 0.004;

/** Returns the part of the photo in which `mask` is not zero, or undefined if there is none. */
export function findMaskRegion(
  scene: Scene,
  grid: Grid,
  mask: Plane,
  marginPx = 1,
): Region | undefined {
  const box = new Box3();
  const point = new Vector3();
  for (let row = 0; row < mask.height; row++) {
    const offset = row * mask.width;
    let first = 0;
    let last = mask.width - 1;
    while (first <= last && mask.data[offset + first] < MIN_ALPHA) first++;
    while (last > first && mask.data[offset + last] < MIN_ALPHA) last--;
    if (first <= last)
      box.expandByPoint(point.set(first, row, 0)).expandByPoint(point.set(last + 1, row + 1, 0));
  }
  if (box.isEmpty()) return undefined;
  return getEnclosingRegion(
    box.expandByScalar(marginPx).applyMatrix4(getPhotoToGrid(grid).invert()),
    scene.photo,
  );
}

export function compositeFill(
  scene: Scene,
  fill: Fill,
  { foreground, skinTexture, grainSigma }: FillOptions,
): void {
  const region = findMaskRegion(scene, fill.grid, fill.alpha, 0);
  if (!region) return;
  const viewport = createRegionViewport(scene.head, region);
  const alpha = resamplePlane(fill.alpha, fill.grid, viewport);
  const color = mapChannels(fill.image, (channel) => resamplePlane(channel, fill.grid, viewport));
  const occlusion = foreground && resamplePlane(foreground.mask, foreground.grid, viewport).data;
  const [red, green, blue] = color.channels.map((channel) => channel.data);
  for (let row = 0; row < viewport.height; row++) {
    for (let column = 0; column < viewport.width; column++) {
      const index = row * viewport.width + column;
      if (occlusion) alpha.data[index] *= 1 - occlusion[index];
      if (alpha.data[index] === 0) continue;
      const gain =
        alpha.data[index] * (skinTexture ? sampleSkinTexture(skinTexture, column, row) : 1);
      red[index] *= gain;
      green[index] *= gain;
      blue[index] *= gain;
    }
  }
  compositeLayer(scene.photo, viewport, { color, alpha }, grainSigma);
}
