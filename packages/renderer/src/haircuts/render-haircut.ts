import type { HaircutLookId } from "@facewise/contract";
import { copyGlasses } from "../glasses/copy-glasses";
import { analyzeHair } from "../hair/analyze-hair";
import { removeHair } from "../hair-removal/remove-hair";
import { compositeImage } from "../image/compositor";
import type { Scene } from "../scene/scene";
import { measureSkullExcessMm } from "./guides/crown-fit";
import { drawHaircut } from "./draw-haircut";
import { fitHairline } from "./scalp/hairline";
import { estimateOverheadIntensity } from "./overhead-light";
import { copyHairlineStrip } from "./scalp/own-hairline";
import { removeScalpTint } from "./scalp-tint";
import { HAIRCUT_STYLES } from "./styles/haircut-styles";

/** Replaces the person's hair in `scene.photo`. Throws `RenderError` if it cannot be removed. */
export async function renderHaircut(scene: Scene, lookId: HaircutLookId): Promise<void> {
  const style = HAIRCUT_STYLES[lookId];
  const analysis = await analyzeHair(scene);
  const hairline = fitHairline(analysis);
  const keepsHairline = style.keepsOwnHairline && analysis.hairlineYMm !== undefined;
  const strip = keepsHairline && copyHairlineStrip(scene, analysis, hairline, style);
  const glasses = copyGlasses(scene);
  const masks = removeHair(scene, analysis, style.coverage);
  for (const copy of [strip, glasses]) {
    if (copy) compositeImage(scene.photo, copy.grid, copy.image, copy.alpha);
  }
  drawHaircut(scene, lookId, {
    masks,
    hairline,
    hairColor: removeScalpTint(analysis.hairColor, scene.skinColor),
    curliness: analysis.curliness,
    partingXMm: analysis.partingXMm,
    skullExcessMm: measureSkullExcessMm(analysis.bust),
    overheadIntensity: estimateOverheadIntensity(analysis),
  });
}
