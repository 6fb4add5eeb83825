import { isBeardLookId, isFrameLookId, HAIRCUT_LOOK_IDS } from "@facewise/contract";
import type { FinishId, LookId } from "@facewise/contract";
import { renderBeard } from "./beards/render-beard";
import { renderFrame } from "./frames/render-frame";
import { renderHaircut } from "./haircuts/render-haircut";
import type { Scene } from "./scene/scene";

/** Draws the look into `scene.photo`. Throws `RenderError` if the result would not look right. */
export async function drawLook(scene: Scene, lookId: LookId, finishId?: FinishId): Promise<void> {
  if (isBeardLookId(lookId)) return renderBeard(scene, lookId);
  if (isFrameLookId(lookId)) return renderFrame(scene, lookId, finishId);
  const haircutId = HAIRCUT_LOOK_IDS.find((id) => id === lookId);
  if (haircutId) return renderHaircut(scene, haircutId);
  throw new RangeError(`lookId=${lookId} has no renderer`);
}
