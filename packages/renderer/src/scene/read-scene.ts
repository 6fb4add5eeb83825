import { detectLandmarks, type FaceModels, type RunModel } from "@facewise/face";
import { loadFaceModels, loadModel } from "@facewise/face/node";
import { decodePhoto } from "../image/codec";
import { RenderError } from "../render-error";
import { estimateScene, type Scene } from "./scene";

export interface SceneModels extends FaceModels {
  readonly runSegmenter: RunModel;
}

const SEGMENTER_URL = new URL("../../models/selfie-segmentation.tflite", import.meta.url);

export async function loadSceneModels(): Promise<SceneModels> {
  return { ...(await loadFaceModels()), runSegmenter: await loadModel(SEGMENTER_URL) };
}

/** Throws `RenderError` unless `photoBytes` decodes to a photo of exactly one face. */
export async function readScene(photoBytes: Uint8Array, models: SceneModels): Promise<Scene> {
  const photo = await decodePhoto(photoBytes);
  const { faceCount, points } = await detectLandmarks({ ...photo, channelOrder: "RGBA" }, models);
  if (!points) {
    const code = faceCount === 0 ? "no_face" : "multiple_faces";
    throw new RenderError(code, `faceCount=${faceCount}; expected 1`);
  }
  return estimateScene(photo, points, models.runSegmenter);
}
