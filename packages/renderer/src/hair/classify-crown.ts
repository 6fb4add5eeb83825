/** Decides whether the top of the head shows full hair, thin hair, a bare scalp or fabric. */
import { computeQuantile } from "../math/statistics";
import type { Scene } from "../scene/scene";
import { detectBaldness, MAX_BARE_CROWN_Y_MM } from "./baldness";
import type { Bust } from "./bust";
import type { HairSample } from "./hair-samples";
import { measureCrownY, traceHairline } from "./hairline";
import { detectHeadCovering } from "./head-covering";
import type { Segmentation } from "./segment-hair";
import { measureStrandPattern } from "./strand-pattern";

export interface CrownState {
  readonly isCovered: boolean;
  /** Whether the scalp shows on top of the head. The sides may still have hair. */
  readonly isBald: boolean;
  /** Whether the hair on top is so sparse that the scalp tints it; `hairColor` is free of that tint. */
  readonly isThin: boolean;
  /** Head-space y of the hairline's middle; undefined if it is bald or hidden by a fringe. */
  readonly hairlineYMm: number | undefined;
}

/** Hair that begins lower than this is a fringe. */
const MIN_HAIRLINE_Y_MM = 84;
const RECEDED_HAIRLINE_Y_MM = 110;
/** The rank, among the heights across the forehead, that is taken as the hairline's middle. */
const HAIRLINE_QUANTILE = 0.6;

export function classifyCrown(
  scene: Scene,
  bust: Bust,
  { hairMask, hasLooseHair }: Segmentation,
  samples: readonly HairSample[],
): CrownState {
  const crown = {
    samples,
    pattern: measureStrandPattern(scene, samples),
    edgeYsMm: traceHairline(bust, hairMask),
  };
  const crownYMm = measureCrownY(bust);
  const hairlineYMm = computeQuantile(crown.edgeYsMm, HAIRLINE_QUANTILE);
  const isShort = !hasLooseHair.includes(true);
  const isThin = crownYMm < MAX_BARE_CROWN_Y_MM && hairlineYMm > RECEDED_HAIRLINE_Y_MM && isShort;
  const isBald = isShort && detectBaldness(scene, crownYMm, samples);
  const isCovered = !isBald && detectHeadCovering(scene, crown);
  const hasHairline = !isBald && !isCovered && hairlineYMm >= MIN_HAIRLINE_Y_MM;
  return { isCovered, isBald, isThin, hairlineYMm: hasHairline ? hairlineYMm : undefined };
}
