import type { Plane } from "../image/plane";

/** The layer being drawn, and the occluder's `depth` and `alpha`, which every segment reads. */
export interface RasterTarget {
  readonly depth: Plane;
  readonly alpha: Plane;
  /** Premultiplied `SHADING_LAYOUT` values. */
  readonly pixels: Float32Array;
  /** 1 where `pixels` is opaque. Unlike `pixels`, it is small enough to stay in the cache. */
  readonly opaqueFlags: Uint8Array;
  readonly depthBiasPx: number;
  /** Drawing is clipped to these rows. */
  readonly firstRow: number;
  readonly endRow: number;
}

/** A pixel takes no further strands once it has this alpha. */
export const OPAQUE_ALPHA = 0.95;
