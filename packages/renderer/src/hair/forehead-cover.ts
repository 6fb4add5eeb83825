/** A quick test for hair or cloth low on the forehead, which spares most photos a segmentation. */
import { getLuminance } from "../image/color";
import { readPhotoColor } from "../image/photo";
import { computeMean } from "../math/statistics";
import { UPPER_BROW_INDICES } from "../scene/face-regions";
import { projectToImage } from "../scene/head";
import { getPatchPositions, type Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";

const FOREHEAD_PATCH: Patch = { halfWidthMm: 20, halfHeightMm: 5, stepMm: 2 };
const PATCH_X_MM = [-24, 24];
const PATCH_ABOVE_BROWS_MM = 11;
const FOREHEAD_Z_MM = 55;
/** Relative to the luminance of lit skin. Fair hair differs from skin only by its strands. */
const MAX_HAIR_LUMINANCE = 0.55;
const MIN_STRAND_CONTRAST = 0.09;
const NOISE_FLOOR = 0.05;
const STRAND_SPACING_MM = 1.5;
const MIN_COVERED_SHARE = 0.33;

/** Returns whether a cover reaches one eyebrow, from the skin that should lie above it. */
export function isForeheadCovered({ photo, head, skinColor }: Scene, side: number): boolean {
  const browTopY = Math.max(...UPPER_BROW_INDICES.flat().map((index) => head.points[index].y));
  const center = projectToImage(
    head,
    PATCH_X_MM[side],
    browTopY + PATCH_ABOVE_BROWS_MM,
    FOREHEAD_Z_MM,
  );
  const skinLuminance = getLuminance(skinColor);
  const minStrandStep = Math.max(MIN_STRAND_CONTRAST * skinLuminance, NOISE_FLOOR);
  const coverage = getPatchPositions(head, center, FOREHEAD_PATCH).map(({ x, y }) => {
    const luminance = getLuminance(readPhotoColor(photo, x, y));
    const neighbor = getLuminance(
      readPhotoColor(photo, x + STRAND_SPACING_MM * head.pixelsPerMm, y),
    );
    const isStrand =
      Math.min(luminance, neighbor) < skinLuminance &&
      Math.abs(luminance - neighbor) > minStrandStep;
    return Number(isStrand || luminance < MAX_HAIR_LUMINANCE * skinLuminance);
  });
  return computeMean(coverage) > MIN_COVERED_SHARE;
}

export function hasFringe(scene: Scene): boolean {
  return isForeheadCovered(scene, 0) || isForeheadCovered(scene, 1);
}
