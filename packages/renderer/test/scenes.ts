import { ASTRONAUT_PHOTO_PATH, GRACE_HOPPER_PHOTO_PATH } from "@facewise/face/test/photos";
import sharp, { type Sharp } from "sharp";
import { clonePhoto } from "../src/image/photo";
import { loadSceneModels, readScene, type SceneModels } from "../src/scene/read-scene";
import type { Scene } from "../src/scene/scene";

let models: Promise<SceneModels> | undefined;

/** A smiling face without glasses, cropped to head and shoulders and `sizePx` square. */
export function openBareFacePhoto(sizePx = 512): Sharp {
  return sharp(ASTRONAUT_PHOTO_PATH)
    .extract({ left: 75, top: 0, width: 300, height: 300 })
    .resize(sizePx);
}

/** A face with wire glasses and a cap, 512 x 600. */
export function openGlassesAndCapPhoto(): Sharp {
  return sharp(GRACE_HOPPER_PHOTO_PATH);
}

export async function createScene(photo: Sharp = openBareFacePhoto()): Promise<Scene> {
  models ??= loadSceneModels();
  return readScene(await photo.png({ compressionLevel: 0 }).toBuffer(), await models);
}

/** Returns `scene` with its own copy of the photo, so that drawing leaves the original unchanged. */
export function cloneScene(scene: Scene): Scene {
  return { ...scene, photo: clonePhoto(scene.photo) };
}

/** Opens the current pixels of `scene`, for example to estimate a new scene from an edited photo. */
export function openScenePhoto({ photo: { width, height, data } }: Scene): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}
