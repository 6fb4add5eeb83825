/** Point samples of the photo, which keep the contrast between strands at any mask resolution. */
import type { Plane, Point } from "../image/plane";
import { createRange } from "../math/scalar";
import { projectToImage } from "../scene/head";
import type { Scene } from "../scene/scene";
import { OUTLINE_Z_MM, sampleOutlinePlane, type Bust } from "./bust";

const STEP_MM = 3.5;
const COLUMNS_MM = createRange(-110, 110, STEP_MM);
const ROWS_MM = createRange(0, 170, STEP_MM);
const MIN_HAIR_PROBABILITY = 0.6;
const MIN_PERSON_PROBABILITY = 0.97;

/** Quantile ranges for `computeTrimmedMean`, by the part of the samples that each selects. */
export const LUMINANCE_RANKS = {
  brow: [0.02, 0.15],
  shadow: [0.05, 0.25],
  dark: [0.1, 0.5],
  median: [0.3, 0.7],
  central: [0.2, 0.8],
  lit: [0.3, 0.8],
  beard: [0.3, 0.9],
  bright: [0.5, 0.95],
  highlight: [0.85, 0.96],
} as const;

/** A position in the photo's pixels, with its head-space coordinates. */
export interface HairSample extends Point {
  readonly xMm: number;
  readonly yMm: number;
}

/** Returns a regular lattice of the positions above the ear lobes that `hairMask` selects. */
export function findHairSamples({ photo, head }: Scene, bust: Bust, hairMask: Plane): HairSample[] {
  const samples: HairSample[] = [];
  for (const yMm of ROWS_MM) {
    for (const xMm of COLUMNS_MM) {
      if (sampleOutlinePlane(bust, hairMask, xMm, yMm) < MIN_HAIR_PROBABILITY) continue;
      if (sampleOutlinePlane(bust, bust.personMask, xMm, yMm) < MIN_PERSON_PROBABILITY) continue;
      const { x, y } = projectToImage(head, xMm, yMm, OUTLINE_Z_MM);
      if (x > 0 && y > 0 && x < photo.width && y < photo.height) samples.push({ x, y, xMm, yMm });
    }
  }
  return samples;
}
