/** Tinted and mirrored lenses change the colour of the skin below both eyes. */
import { computeTrimmedMean, type Rgb } from "../image/color";
import { readLandmarkColors, type Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";
import { findBars } from "./bridge";

/** Each is `[left, right]`. No lens reaches the lower cheek. */
const UNDER_EYE_INDICES = [230, 450];
const LOWER_CHEEK_INDICES = [206, 426];
const PATCH: Patch = { halfWidthMm: 8, halfHeightMm: 3, stepMm: 1.5 };
/** A lens is tinted if it transmits less than this share of some sRGB component. */
const MIN_CLEAR_TRANSMITTANCE = 0.6;
const BLACK_OFFSET = 0.02;

function readSkin(scene: Scene, landmarkIndex: number): Rgb {
  return computeTrimmedMean(readLandmarkColors(scene, [landmarkIndex], PATCH), 0.6, 0.9);
}

function measureTransmittance(scene: Scene, side: number): number {
  const underEye = readSkin(scene, UNDER_EYE_INDICES[side]);
  const cheek = readSkin(scene, LOWER_CHEEK_INDICES[side]);
  return Math.min(
    ...underEye.map((value, index) => (value + BLACK_OFFSET) / (cheek[index] + BLACK_OFFSET)),
  );
}

export function hasTintedLenses(scene: Scene): boolean {
  const isTinted = [0, 1].every(
    (side) => measureTransmittance(scene, side) < MIN_CLEAR_TRANSMITTANCE,
  );
  // Overhead sunlight darkens the eye sockets too, but puts no bar across the nose.
  return isTinted && findBars(scene).length > 0;
}
