import type { FinishId, LookId } from "@facewise/contract";
import sharp from "sharp";
import { drawLook } from "./draw-look";
import { encodePhoto } from "./image/codec";
import { loadSceneModels, readScene } from "./scene/read-scene";

export interface RenderRequest {
  /** An encoded photo. A long edge over `MAX_PHOTO_EDGE_PX` is reduced to it. */
  readonly photo: Uint8Array;
  readonly promptKey: LookId;
  /** Applies to frames only. The default is the frame's first finish. */
  readonly finishId?: FinishId;
}

export interface Renderer {
  /**
   * Returns an upright JPEG without metadata. Equal requests give equal bytes, and calls may
   * overlap. Rejects with `RenderError` if the photo is the cause.
   */
  renderLook(request: RenderRequest): Promise<Buffer>;
}

/** Loads the models. Call it once per thread and keep the result. */
export async function createRenderer(): Promise<Renderer> {
  // The operation cache of libvips would keep photos in memory after their render.
  sharp.cache(false);
  const models = await loadSceneModels();
  return {
    async renderLook({ photo, promptKey, finishId }) {
      const scene = await readScene(photo, models);
      await drawLook(scene, promptKey, finishId);
      return encodePhoto(scene.photo);
    },
  };
}
