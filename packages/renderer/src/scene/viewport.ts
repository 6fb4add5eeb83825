import { Box3, Matrix4, Vector3 } from "three";
import { scaleSize, type Size } from "../image/plane";
import type { Grid, Region } from "../image/resample";
import { clamp } from "../math/scalar";
import { transformHead, type Head } from "./head";

/** A part of the photo at a working resolution. Planes made for it have its width and height. */
export interface Viewport extends Grid {
  /** The head in this viewport's pixels. */
  readonly head: Head;
}

/** The part of a `Scene` that determines its viewports. */
export interface SceneGeometry {
  readonly photo: Size;
  readonly head: Head;
}

type Interval = readonly [min: number, max: number];

/** A head-space box. */
export interface BoundsMm {
  readonly x: Interval;
  readonly y: Interval;
  readonly z: Interval;
}

/** Returns the whole pixels of `photoSize` that the image-space `box` covers; at least one. */
export function getEnclosingRegion({ min, max }: Box3, photoSize: Size): Region {
  const left = clamp(min.x, 0, photoSize.width - 1) | 0;
  const top = clamp(min.y, 0, photoSize.height - 1) | 0;
  const right = clamp(Math.ceil(max.x), left + 1, photoSize.width) | 0;
  const bottom = clamp(Math.ceil(max.y), top + 1, photoSize.height) | 0;
  return { left, top, width: right - left, height: bottom - top };
}

/** Returns the transform from the photo's image space to that of `grid`. */
export function getPhotoToGrid({ width, height, region }: Grid): Matrix4 {
  return new Matrix4()
    .makeScale(width / region.width, height / region.height, width / region.width)
    .multiply(new Matrix4().makeTranslation(-region.left, -region.top, 0));
}

/** Covers `region` at the photo's resolution, or at `maxPixelsPerMm` if that is coarser. */
export function createRegionViewport(
  photoHead: Head,
  region: Region,
  maxPixelsPerMm = Infinity,
): Viewport {
  const scale = Math.min(1, maxPixelsPerMm / photoHead.pixelsPerMm);
  const { width, height } = scaleSize(region, scale);
  const head = transformHead(photoHead, getPhotoToGrid({ width, height, region }));
  return { width, height, region, head };
}

/** Covers the projection of `bounds`, clipped to the photo. */
export function createViewport(
  { photo, head }: SceneGeometry,
  { x, y, z }: BoundsMm,
  maxPixelsPerMm = Infinity,
): Viewport {
  const box = new Box3(new Vector3(x[0], y[0], z[0]), new Vector3(x[1], y[1], z[1]));
  const region = getEnclosingRegion(box.applyMatrix4(head.headToImage), photo);
  return createRegionViewport(head, region, maxPixelsPerMm);
}
