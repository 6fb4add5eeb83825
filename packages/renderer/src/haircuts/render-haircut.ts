import type { HaircutLookId } from "@facewise/contract";
import { analyzeHair } from "../hair/analyze-hair";
import { removeHair } from "../hair-removal/remove-hair";
import type { Scene } from "../scene/scene";
import { drawHaircut } from "./draw-haircut";
import { estimateOverheadIntensity } from "./hair-lights";
import { fitHairline } from "./hairline";
import { HAIRCUT_STYLES } from "./styles/haircut-styles";

/** Replaces the person's hair in `scene.photo`. Throws `RenderError` if it cannot be removed. */
export async function renderHaircut(scene: Scene, lookId: HaircutLookId): Promise<void> {
  const analysis = await analyzeHair(scene);
  const masks = removeHair(scene, analysis, HAIRCUT_STYLES[lookId].coverage);
  drawHaircut(scene, lookId, {
    masks,
    hairColor: analysis.hairColor,
    hairline: fitHairline(analysis),
    overheadIntensity: estimateOverheadIntensity(analysis),
  });
}
