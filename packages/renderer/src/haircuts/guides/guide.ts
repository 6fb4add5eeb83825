import type { Vector3 } from "three";
import type { Hairline } from "../scalp/hairline";

/** Standard normal deviations of a guide from its section's shape. */
export interface Deviation {
  readonly length: number;
  readonly height: number;
  readonly turn: number;
}

/** The path and colour that a lock, or a card within it, follows. */
export interface Guide {
  readonly root: Vector3;
  readonly deviation: Deviation;
  /** Head-space xyz triples as the section's shape gives them. */
  readonly tracedPoints: Float32Array;
  /** The same after clumping and frizz. */
  readonly points: Float32Array;
  readonly lengthMm: number;
  /** Logarithm of the reflectance, relative to the person's colour. */
  readonly logTone: number;
}

/** What the growth of the hair depends on besides the style. Directions are head-space unit vectors. */
export interface GrowthContext {
  readonly hairline: Hairline;
  readonly partingXMm: number;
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

/** Returns the length of the segment that ends at `offset` in the xyz triples `points`. */
export function measureSegmentMm(points: Float32Array, offset: number): number {
  const x = points[offset] - points[offset - 3];
  const y = points[offset + 1] - points[offset - 2];
  const z = points[offset + 2] - points[offset - 1];
  return Math.sqrt(x * x + y * y + z * z);
}

export function measureLengthMm(points: Float32Array): number {
  let lengthMm = 0;
  for (let offset = 3; offset < points.length; offset += 3)
    lengthMm += measureSegmentMm(points, offset);
  return lengthMm;
}
