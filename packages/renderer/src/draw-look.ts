import { isBeardLookId, isFrameLookId, type FinishId, type LookId } from "@facewise/contract";
import { renderBeard } from "./beards/render-beard";
import { renderFrame } from "./frames/render-frame";
import { eraseGlasses } from "./glasses/erase-glasses";
import { renderHaircut } from "./haircuts/render-haircut";
import { clonePhoto } from "./image/photo";
import { detectToning, toneChangedPixels } from "./scene/monochrome";
import type { Scene } from "./scene/scene";

async function drawInColor(scene: Scene, lookId: LookId, finishId?: FinishId): Promise<void> {
  if (isFrameLookId(lookId)) {
    eraseGlasses(scene);
    renderFrame(scene, lookId, finishId);
  } else if (isBeardLookId(lookId)) {
    await renderBeard(scene, lookId);
  } else {
    await renderHaircut(scene, lookId);
  }
}

/** Draws the look into `scene.photo`. Throws `RenderError` if the result would not look right. */
export async function drawLook(scene: Scene, lookId: LookId, finishId?: FinishId): Promise<void> {
  const toning = detectToning(scene);
  if (!toning) return drawInColor(scene, lookId, finishId);

  const original = clonePhoto(scene.photo);
  await drawInColor(scene, lookId, finishId);
  toneChangedPixels(scene.photo, original, toning);
}
