import { isBeardLookId, isFrameLookId, type FinishId, type LookId } from "@facewise/contract";
import { renderBeard } from "./beards/render-beard";
import { renderFrame } from "./frames/render-frame";
import { eraseGlasses } from "./glasses/erase-glasses";
import { renderHaircut } from "./haircuts/render-haircut";
import { desaturatePhoto } from "./image/compositor";
import { isGreyscalePhoto } from "./image/photo";
import type { Scene } from "./scene/scene";

/** Draws the look into `scene.photo`. Throws `RenderError` if the result would not look right. */
export async function drawLook(scene: Scene, lookId: LookId, finishId?: FinishId): Promise<void> {
  const isGreyscale = isGreyscalePhoto(scene.photo);
  if (isFrameLookId(lookId)) {
    eraseGlasses(scene);
    renderFrame(scene, lookId, finishId);
  } else if (isBeardLookId(lookId)) {
    await renderBeard(scene, lookId);
  } else {
    await renderHaircut(scene, lookId);
  }
  // A coloured frame would be the only colour in the picture.
  if (isGreyscale) desaturatePhoto(scene.photo);
}
