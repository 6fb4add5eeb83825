/** Orientation statistics of the hair from the structure tensor of small patches. */
import { readPhotoGreen } from "../image/photo";
import type { Point } from "../image/plane";
import { computeQuantile } from "../math/statistics";
import { getPatchPositions, type Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";

const PATCH: Patch = { halfWidthMm: 5, halfHeightMm: 5, stepMm: 1.25 };
const PATCH_COUNT = 40;
const GRADIENT_STEP_MM = 0.5;
const SHADOW_OFFSET = 0.08;

export interface StrandPattern {
  /** 1 if the strands within a patch are parallel, and near 0 if they point everywhere. */
  readonly coherence: number;
  /** Median gradient at strand scale, relative to the brightness. */
  readonly contrast: number;
}

function measurePatch(
  { photo, head }: Scene,
  center: Point,
  offsets: readonly Point[],
): StrandPattern {
  const step = Math.max(1, Math.round(GRADIENT_STEP_MM * head.pixelsPerMm));

  let anisotropy = 0;
  let shear = 0;
  let energy = Number.EPSILON;
  const contrasts = offsets.map((offset) => {
    const x = center.x + offset.x;
    const y = center.y + offset.y;
    const gradientX = readPhotoGreen(photo, x + step, y) - readPhotoGreen(photo, x - step, y);
    const gradientY = readPhotoGreen(photo, x, y + step) - readPhotoGreen(photo, x, y - step);
    // Dividing by the magnitude keeps one strong edge, such as the hairline, from dominating.
    const magnitude = Math.sqrt(gradientX ** 2 + gradientY ** 2) + Number.EPSILON;
    anisotropy += (gradientX ** 2 - gradientY ** 2) / magnitude;
    shear += (2 * gradientX * gradientY) / magnitude;
    energy += magnitude;
    return magnitude / (readPhotoGreen(photo, x, y) + SHADOW_OFFSET);
  });
  return {
    coherence: Math.hypot(anisotropy, shear) / energy,
    contrast: computeQuantile(contrasts, 0.5),
  };
}

/** Returns the median pattern of patches spread evenly over `positions`. */
export function measureStrandPattern(scene: Scene, positions: readonly Point[]): StrandPattern {
  const offsets = getPatchPositions(scene.head, { x: 0, y: 0 }, PATCH);
  const stride = Math.ceil(positions.length / PATCH_COUNT);
  const patterns = positions
    .filter((_, index) => index % stride === 0)
    .map((center) => measurePatch(scene, center, offsets));
  return {
    coherence: computeQuantile(
      patterns.map(({ coherence }) => coherence),
      0.5,
    ),
    contrast: computeQuantile(
      patterns.map(({ contrast }) => contrast),
      0.5,
    ),
  };
}
