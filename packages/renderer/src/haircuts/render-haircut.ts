import type { HaircutLookId } from "@facewise/contract";
import { copyGlasses } from "../glasses/copy-glasses";
import { analyzeHair } from "../hair/analyze-hair";
import { removeHair } from "../hair-removal/remove-hair";
import { compositeImage } from "../image/compositor";
import type { Scene } from "../scene/scene";
import { measureHairTraits } from "./bald-person";
import { drawHaircut } from "./draw-haircut";
import { copyKeptHair } from "./scalp/own-hairline";
import { HAIRCUT_STYLES } from "./styles/haircut-styles";

/** Replaces the person's hair in `scene.photo`. Throws `RenderError` if it cannot be removed. */
export async function renderHaircut(scene: Scene, lookId: HaircutLookId): Promise<void> {
  const style = HAIRCUT_STYLES[lookId];
  const analysis = await analyzeHair(scene);
  const traits = measureHairTraits(scene, analysis);
  const keptHair = copyKeptHair(scene, analysis, traits.hairline, style);
  const glasses = copyGlasses(scene);
  const masks = await removeHair(scene, analysis, style.coverage);
  for (const copy of [...keptHair, glasses]) {
    if (copy) compositeImage(scene.photo, copy.grid, copy.image, copy.alpha);
  }
  drawHaircut(scene, lookId, { masks, hairColor: analysis.hairColor, ...traits });
}
