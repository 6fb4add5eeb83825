import type { FinishId, LookId } from "@facewise/contract";
import type { Scene } from "./scene/scene";

/** Draws the look into `scene.photo`. Throws `RenderError` if the result would not look right. */
export async function drawLook(scene: Scene, lookId: LookId, finishId?: FinishId): Promise<void> {
  throw new RangeError(`lookId=${lookId} has no renderer`);
}
