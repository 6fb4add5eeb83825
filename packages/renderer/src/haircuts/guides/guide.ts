import type { Vector3 } from "three";
import type { Hairline } from "../scalp/hairline";

/** Standard normal deviations of a guide from its section's shape. */
export interface Deviation {
  readonly length: number;
  readonly height: number;
  readonly turn: number;
}

/** The path and colour that a lock, or a bundle of strands within it, follows. */
export interface Guide {
  readonly root: Vector3;
  readonly deviation: Deviation;
  /** Head-space xyz triples as the section's shape gives them. */
  readonly tracedPoints: Float32Array;
  /** The same after clumping and frizz. */
  readonly points: Float32Array;
  /** Logarithm of the reflectance, relative to the person's colour. */
  readonly logTone: number;
}

/** What the growth of the hair depends on besides the style. Directions are head-space unit vectors. */
export interface GrowthContext {
  readonly hairline: Hairline;
  readonly gravity: Vector3;
  readonly cameraDirection: Vector3;
  /** Heights above those of the average face. A fringe follows the brows, and hanging hair the chin. */
  readonly browOffsetMm: number;
  readonly chinOffsetMm: number;
  readonly skullExcessMm: number;
}

/** Returns the guide whose root is nearest to `root`, or undefined if `guides` is empty. */
export function findNearestGuide(guides: readonly Guide[], root: Vector3): Guide | undefined {
  let nearest: Guide | undefined;
  let maxCosine = -Infinity;
  for (const guide of guides) {
    const cosine = guide.root.dot(root);
    if (cosine <= maxCosine) continue;
    maxCosine = cosine;
    nearest = guide;
  }
  return nearest;
}

/** Writes to `distancesMm` the length of the polyline `points` up to each of its points. */
export function measureDistances(points: Float32Array, distancesMm: number[]): void {
  distancesMm[0] = 0;
  for (let offset = 3; offset < points.length; offset += 3) {
    const x = points[offset] - points[offset - 3];
    const y = points[offset + 1] - points[offset - 2];
    const z = points[offset + 2] - points[offset - 1];
    distancesMm[offset / 3] = distancesMm[offset / 3 - 1] + Math.sqrt(x * x + y * y + z * z);
  }
}
