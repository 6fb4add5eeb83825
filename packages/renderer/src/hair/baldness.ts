/** A bare or shaved scalp adds no height, is nearly skin-coloured, and has no strand direction. */
import { computeTrimmedMean, getLuminance } from "../image/color";
import { evaluateCurve, type Curve } from "../math/scalar";
import { projectToImage } from "../scene/head";
import { getPatchPositions, readColors, type Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";
import { OUTLINE_Z_MM } from "./bust";
import { LUMINANCE_RANKS, type HairSample } from "./hair-samples";
import { getRelativeSaturation } from "./relative-color";
import { measureStrandPattern } from "./strand-pattern";

export const MAX_BARE_CROWN_Y_MM = 145;

const MIN_HAIR_SAMPLE_COUNT = 25;
/** The shine on a bare scalp is taken for hair, but only above this height. */
const SIDES_MAX_Y_MM = 95;
const TOP_PATCH: Patch = { halfWidthMm: 32, halfHeightMm: 7, stepMm: 3.5 };
/** From the top of the silhouette to the centre of `TOP_PATCH`. */
const TOP_DEPTH_MM = 17;
const MIN_LUMINANCE_PER_SKIN = 0.46;
/** Over the saturation relative to the skin's. Shine makes a scalp as neutral as grey hair. */
const MAX_COHERENCE_CURVE: Curve = [
  [0.12, 0],
  [0.2, 0.22],
  [0.5, 0.41],
];

export function detectBaldness(
  scene: Scene,
  crownYMm: number,
  samples: readonly HairSample[],
): boolean {
  if (samples.length < MIN_HAIR_SAMPLE_COUNT) return true;
  if (crownYMm >= MAX_BARE_CROWN_Y_MM) return false;
  if (samples.filter(({ yMm }) => yMm < SIDES_MAX_Y_MM).length < MIN_HAIR_SAMPLE_COUNT) return true;
  const center = projectToImage(scene.head, 0, crownYMm - TOP_DEPTH_MM, OUTLINE_Z_MM);
  const positions = getPatchPositions(scene.head, center, TOP_PATCH);
  const color = computeTrimmedMean(readColors(scene.photo, positions), ...LUMINANCE_RANKS.median);
  const maxCoherence = evaluateCurve(MAX_COHERENCE_CURVE, getRelativeSaturation(scene, color));
  return (
    getLuminance(color) > MIN_LUMINANCE_PER_SKIN * getLuminance(scene.skinColor) &&
    measureStrandPattern(scene, positions).coherence < maxCoherence
  );
}
