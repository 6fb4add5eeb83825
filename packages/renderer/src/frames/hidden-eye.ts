/** Hair over an eye removes the contrast between its iris and its white. */
import { readPhotoGreen } from "../image/photo";
import { computeMean } from "../math/statistics";
import { RenderError } from "../render-error";
import { getEyeCenter } from "../scene/head";
import { getPatchPositions, type Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";
import { isForeheadCovered } from "../hair/forehead-cover";

const EYE_PATCH: Patch = { halfWidthMm: 10.5, halfHeightMm: 4.5, stepMm: 1.5 };
/** An eye in the shade of a side light keeps more. */
const MIN_CONTRAST_RATIO = 0.25;
const NOISE_FLOOR = 0.005;

function measureEyeContrast({ photo, head }: Scene, side: number): number {
  const positions = getPatchPositions(head, getEyeCenter(head, side), EYE_PATCH);
  const values = positions.map(({ x, y }) => readPhotoGreen(photo, x, y));
  const mean = computeMean(values);
  return computeMean(values.map((value) => Math.abs(value - mean))) + NOISE_FLOOR;
}

/** Throws `RenderError` if hair hides an eye, and would therefore hide half of the frame. */
export function assertEyesVisible(scene: Scene): void {
  const contrasts = [0, 1].map((side) => measureEyeContrast(scene, side));
  for (const side of [0, 1]) {
    const contrastRatio = contrasts[side] / contrasts[1 - side];
    if (contrastRatio >= MIN_CONTRAST_RATIO || !isForeheadCovered(scene, side)) continue;
    throw new RenderError(
      "face_covered",
      `contrastRatio=${contrastRatio.toFixed(2)} of the eye at side=${side} is below ${MIN_CONTRAST_RATIO}`,
    );
  }
}
