import { createPlane, type Plane } from "../image/plane";
import type { Scene } from "../scene/scene";
import { readBust, type Bust } from "./bust";
import { estimateHairColors, type HairColor } from "./hair-color";
import { segmentHair, type Segmentation } from "./segment-hair";

/** `fine` resolves ears and outlines for hair removal; `coarse` is enough for colours and occlusion. */
const PIXELS_PER_MM = { coarse: 0.25, fine: 0.7 };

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

/** Call it before the photo is edited. */
export async function analyzeHair(scene: Scene, resolution: keyof typeof PIXELS_PER_MM = "fine"): Promise<HairAnalysis> {
  const bust = await readBust(scene, PIXELS_PER_MM[resolution]);
  const segmentation = segmentHair(bust, scene.skinColor);
  return { bust, ...segmentation, ...estimateHairColors(scene, bust, segmentation), coveringMask: createPlane(bust), isCovered: false, isBald: false, hairlineYMm: undefined, curliness: 0.2 };
}
