import { createPlane, generatePlane, type Plane } from "../image/plane";
import type { Scene } from "../scene/scene";
import { readBust, type Bust, type Resolution } from "./bust";
import { classifyCrown, type CrownState } from "./classify-crown";
import { detectCoilyBeard } from "./coils";
import { measureCurliness } from "./curliness";
import { measureHairColor, type HairColor } from "./hair-color";
import { findHairSamples } from "./hair-samples";
import { deriveBeardColor, inferHairColor } from "./inferred-color";
import { findPartingX } from "./parting";
import { segmentHair, type Segmentation } from "./segment-hair";
import { measureStrandField } from "./strand-field";

const MIN_CUT_OFF_WIDTH_MM = 5;

/** The person's own hair. Every mask lies on the grid of `bust`. */
export interface HairAnalysis extends Segmentation, CrownState {
  readonly bust: Bust;
  /** A hat or a headscarf, with the clothes that it runs into; all zero unless `isCovered`. */
  readonly coveringMask: Plane;
  /** Head-space x of the parting at the hairline; undefined if none shows. */
  readonly partingXMm: number | undefined;
  /** 0 for straight hair, about 0.3 for wavy, 0.6 for curly and 1 for coily hair. */
  readonly curliness: number;
  readonly hairColor: HairColor;
  readonly beardColor: HairColor;
}

/** Returns whether hair runs over the lower edge of `bust` into the rest of the photo. */
function isHairCutOff({ photo }: Scene, { region, head, width }: Bust, hairMask: Plane): boolean {
  if (region.top + region.height >= photo.height) return false;
  const widthPx = hairMask.data.subarray(-width).filter((value) => value > 0.5).length;
  return widthPx / head.pixelsPerMm > MIN_CUT_OFF_WIDTH_MM;
}

/** Segments and measures the person's hair. `scene.photo` must be unedited. */
export async function analyzeHair(
  scene: Scene,
  resolution: Resolution = "fine",
): Promise<HairAnalysis> {
  const bust = await readBust(scene, resolution);
  const strands = measureStrandField(scene, bust, bust.personMask);
  const segmentation = segmentHair(bust, strands, scene.skinColor);
  const { hairMask, clothingMask } = segmentation;
  if (resolution === "fine" && isHairCutOff(scene, bust, hairMask)) {
    return analyzeHair(scene, "extended");
  }
  const samples = findHairSamples(scene, bust, hairMask);
  const { isCovered, isBald, isThin, hairlineYMm } = classifyCrown(
    scene,
    bust,
    segmentation,
    samples,
  );
  const isHairVisible = !isBald && !isCovered;
  const hairColor = isHairVisible
    ? measureHairColor(scene, samples, isThin)
    : inferHairColor(scene, isCovered ? [] : samples, segmentation.hasBeard);
  const curliness =
    isBald && segmentation.hasBeard
      ? Number(detectCoilyBeard(scene, bust))
      : measureCurliness(scene, bust, hairMask);

  return {
    bust,
    ...segmentation,
    coveringMask: isCovered
      ? generatePlane(bust, (index) => hairMask.data[index] + clothingMask.data[index])
      : createPlane(bust),
    isCovered,
    isBald,
    isThin,
    hairlineYMm,
    partingXMm: isHairVisible ? findPartingX(bust, strands, hairMask) : undefined,
    curliness: isCovered ? 0 : curliness,
    hairColor,
    beardColor: deriveBeardColor(scene, hairColor),
  };
}
