import type { HairAnalysis } from "../hair/analyze-hair";
import type { HairColor } from "../hair/hair-color";
import { lerp } from "../math/scalar";
import type { Scene } from "../scene/scene";
import type { BustMasks } from "./bust-occluder";
import { createColorReference, type ColorReference } from "./color/color-reference";
import { measureSkullExcessMm } from "./guides/crown-fit";
import { AVERAGE_HAIRLINE, fitHairline, type Hairline } from "./scalp/hairline";
import { AVERAGE_OVERHEAD_INTENSITY, estimateOverheadIntensity } from "./overhead-light";

/** What a haircut adapts to, measured from the person's own hair before it is removed. */
export interface HairTraits {
  readonly hairline: Hairline;
  /** 0 for straight hair and 1 for coily hair. */
  readonly curliness: number;
  /** Head-space x of the parting at the hairline; undefined if none shows. */
  readonly partingXMm: number | undefined;
  /** Undefined if too little hair shows. */
  readonly colorReference: ColorReference | undefined;
  /** Height by which the generic skull exceeds the person's own. */
  readonly skullExcessMm: number;
  /** Of the light above the head, relative to the key light. */
  readonly overheadIntensity: number;
}

/** Missing traits default to `AVERAGE_TRAITS`. */
export interface BaldPerson extends Partial<HairTraits> {
  readonly masks: BustMasks;
  readonly hairColor: HairColor;
}

export const AVERAGE_TRAITS: HairTraits = {
  hairline: AVERAGE_HAIRLINE,
  curliness: 0,
  colorReference: undefined,
  partingXMm: undefined,
  skullExcessMm: 0,
  overheadIntensity: AVERAGE_OVERHEAD_INTENSITY,
};

export function measureHairTraits(scene: Scene, analysis: HairAnalysis): HairTraits {
  const colorReference = createColorReference(scene, analysis);
  const overheadIntensity = estimateOverheadIntensity(analysis.bust, colorReference.weight);
  return {
    hairline: fitHairline(analysis),
    curliness: analysis.curliness,
    colorReference: analysis.isBald ? undefined : colorReference,
    partingXMm: analysis.partingXMm,
    skullExcessMm: measureSkullExcessMm(analysis.bust, colorReference.fullness),
    // On sparse hair, the sheen is that of the scalp.
    overheadIntensity: lerp(AVERAGE_OVERHEAD_INTENSITY, overheadIntensity, colorReference.fullness),
  };
}
