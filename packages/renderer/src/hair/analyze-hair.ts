import { computeTrimmedMean, getLuminance } from "../image/color";
import { createPlane, type Plane } from "../image/plane";
import { computeQuantile } from "../math/statistics";
import { readColors } from "../scene/patches";
import type { Scene } from "../scene/scene";
import { readBust, type Bust } from "./bust";
import {
  deriveBeardColor,
  getRelativeSaturation,
  inferHairColor,
  measureHairColor,
  type HairColor,
} from "./hair-color";
import { findHairSamples, type HairSample } from "./hair-samples";
import { measureCrownY, traceHairline } from "./hairline";
import { segmentHair, type Segmentation } from "./segment-hair";
import { estimateCurliness, measureStrandPattern, type StrandPattern } from "./strand-pattern";

/** `fine` resolves ears and outlines for hair removal; `coarse` is enough for colours and occlusion. */
const PIXELS_PER_MM = { coarse: 0.25, fine: 0.7 };

const MIN_HAIR_SAMPLE_COUNT = 60;
/** A bare or shaved scalp adds no height, has no strand direction, and is nearly skin-coloured. */
const BARE_SCALP = {
  maxCrownYMm: 146,
  maxCoherence: 0.36,
  minLuminancePerSkin: 0.52,
  minRelativeSaturation: 0.35,
};
/** Hair that begins lower than this is a fringe. */
const MIN_HAIRLINE_Y_MM = 84;

/** The person's own hair. Every mask lies on the grid of `bust`. */
export interface HairAnalysis extends Segmentation {
  readonly bust: Bust;
  /** A hat or headscarf; all zero unless `isCovered`. */
  readonly coveringMask: Plane;
  readonly isCovered: boolean;
  /** Whether the top of the head is bare. The sides may still have hair. */
  readonly isBald: boolean;
  /** Head-space y of the hairline's middle; undefined if it is bald or hidden by a fringe. */
  readonly hairlineYMm: number | undefined;
  /** 0 for straight hair, about 0.5 for curly hair and 1 for coily hair. */
  readonly curliness: number;
  readonly hairColor: HairColor;
  readonly beardColor: HairColor;
}

function detectBaldness(
  scene: Scene,
  bust: Bust,
  samples: readonly HairSample[],
  { coherence }: StrandPattern,
): boolean {
  if (samples.length < MIN_HAIR_SAMPLE_COUNT) return true;
  const color = computeTrimmedMean(readColors(scene.photo, samples), 0.3, 0.7);
  return (
    measureCrownY(bust) < BARE_SCALP.maxCrownYMm &&
    coherence < BARE_SCALP.maxCoherence &&
    getLuminance(color) > BARE_SCALP.minLuminancePerSkin * getLuminance(scene.skinColor) &&
    getRelativeSaturation(scene, color) > BARE_SCALP.minRelativeSaturation
  );
}

/** Call it before the photo is edited. */
export async function analyzeHair(
  scene: Scene,
  resolution: keyof typeof PIXELS_PER_MM = "fine",
): Promise<HairAnalysis> {
  const bust = await readBust(scene, PIXELS_PER_MM[resolution]);
  const segmentation = segmentHair(bust, scene.skinColor);
  const samples = findHairSamples(scene, bust, segmentation.hairMask);
  const pattern = measureStrandPattern(scene, samples);
  const hairlineYMm = computeQuantile(traceHairline(bust, segmentation.hairMask), 0.6);
  const isCovered = false as boolean;
  const isBald = detectBaldness(scene, bust, samples, pattern);
  const hairColor =
    isBald || isCovered
      ? inferHairColor(scene, isCovered ? [] : samples)
      : measureHairColor(scene, samples);
  return {
    bust,
    ...segmentation,
    coveringMask: createPlane(bust),
    isCovered,
    isBald,
    hairlineYMm: isBald || isCovered || hairlineYMm < MIN_HAIRLINE_Y_MM ? undefined : hairlineYMm,
    curliness: isCovered ? 0 : estimateCurliness(pattern),
    hairColor,
    beardColor: deriveBeardColor(scene, hairColor),
  };
}
