/**
 * Orientation statistics of the hair from the structure tensor of small patches. They are read from
 * the photo, since `StrandField` has too few samples for them and depends on the bust's resolution.
 */
import { readPhotoGreen } from "../image/photo";
import type { Point } from "../image/plane";
import { computeQuantile } from "../math/statistics";
import type { Head } from "../scene/head";
import { getPatchPositions, type Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";
import { GRADIENT_STEP_MM } from "./strand-field";

const PATCH: Patch = { halfWidthMm: 5, halfHeightMm: 5, stepMm: 1.25 };
const PATCH_COUNT = 40;
const SHADOW_OFFSET = 0.08;

/**
 * The direction is a vector at twice the strands' angle from the image's x axis, so that opposite
 * directions are equal. Its length is 1 for parallel strands and near 0 for coils or noise.
 */
export interface StrandTensor {
  readonly cosine: number;
  readonly sine: number;
  /** Mean difference across 1 mm, in sRGB units. */
  readonly gradient: number;
  /** Typical gradient relative to the brightness; a few strong edges hardly raise it. */
  readonly contrast: number;
}

export interface StrandPattern {
  /** 1 if the strands within a patch are parallel, and near 0 if they point everywhere. */
  readonly coherence: number;
  /** As in `StrandTensor`. */
  readonly contrast: number;
}

function getGradientStepPx({ pixelsPerMm }: Head): number {
  return Math.max(1, Math.round(GRADIENT_STEP_MM * pixelsPerMm));
}

/** Returns the mean gradient of the photo at `offsets` pixels from `center`. */
export function measureShading(
  { photo, head }: Scene,
  center: Point,
  offsets: readonly Point[],
): Point {
  const step = getGradientStepPx(head);
  let sumX = 0;
  let sumY = 0;
  for (const offset of offsets) {
    const x = center.x + offset.x;
    const y = center.y + offset.y;
    sumX += readPhotoGreen(photo, x + step, y) - readPhotoGreen(photo, x - step, y);
    sumY += readPhotoGreen(photo, x, y + step) - readPhotoGreen(photo, x, y - step);
  }
  return { x: sumX / offsets.length, y: sumY / offsets.length };
}

/** Measures the gradients of the photo, less `shading`, at `offsets` pixels from `center`. */
export function measureStrandTensor(
  { photo, head }: Scene,
  center: Point,
  offsets: readonly Point[],
  shading: Point = { x: 0, y: 0 },
): StrandTensor {
  const step = getGradientStepPx(head);
  let cosine = 0;
  let sine = 0;
  let rootContrastSum = 0;
  let gradientSum = Number.EPSILON;
  for (const offset of offsets) {
    const x = center.x + offset.x;
    const y = center.y + offset.y;
    const gradientX =
      readPhotoGreen(photo, x + step, y) - readPhotoGreen(photo, x - step, y) - shading.x;
    const gradientY =
      readPhotoGreen(photo, x, y + step) - readPhotoGreen(photo, x, y - step) - shading.y;
    // Dividing by the magnitude keeps one strong edge, such as the hairline, from dominating.
    const magnitude = Math.sqrt(gradientX * gradientX + gradientY * gradientY) + Number.EPSILON;
    cosine += (gradientY * gradientY - gradientX * gradientX) / magnitude;
    sine -= (2 * gradientX * gradientY) / magnitude;
    gradientSum += magnitude;
    rootContrastSum += Math.sqrt(magnitude / (readPhotoGreen(photo, x, y) + SHADOW_OFFSET));
  }
  return {
    cosine: cosine / gradientSum,
    sine: sine / gradientSum,
    gradient: gradientSum / offsets.length,
    contrast: (rootContrastSum / offsets.length) ** 2,
  };
}

/** Returns the median pattern of patches spread evenly over `positions`. */
export function measureStrandPattern(scene: Scene, positions: readonly Point[]): StrandPattern {
  const offsets = getPatchPositions(scene.head, { x: 0, y: 0 }, PATCH);
  const stride = Math.ceil(positions.length / PATCH_COUNT);
  const tensors = positions
    .filter((_, index) => index % stride === 0)
    .map((center) => measureStrandTensor(scene, center, offsets));
  const coherences = tensors.map(({ cosine, sine }) => Math.hypot(cosine, sine));
  const contrasts = tensors.map(({ contrast }) => contrast);
  return { coherence: computeQuantile(coherences, 0.5), contrast: computeQuantile(contrasts, 0.5) };
}
