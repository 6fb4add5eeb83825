import type { PixelBuffer } from "@facewise/face";
import { createLiteRtModel, loadLiteRt } from "@facewise/face/litert";
import detectorUrl from "@facewise/face/models/face-detector.tflite?url";
import meshUrl from "@facewise/face/models/face-mesh.tflite?url";
import type { FaceLandmarker } from "../../../apps/mobile/src/app/services/face-landmarker";
import { createFaceLandmarker } from "../../../apps/mobile/src/features/analysis/data/model-face-landmarker";
import { waitForSlowResponse } from "../../switch-store";
import { switchStore } from "../persistent-switches";
import { decodeImage, drawBitmap } from "./canvas";

async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  return new Uint8Array(await response.arrayBuffer());
}

async function readPixels(photoUri: string): Promise<PixelBuffer> {
  const { models } = switchStore.getState();
  if (models === "slow") await waitForSlowResponse();
  if (models === "fail") throw new Error('The models switch is "fail"');
  const context = drawBitmap(await decodeImage(photoUri));
  const { width, height, data } = context.getImageData(
    0,
    0,
    context.canvas.width,
    context.canvas.height,
  );
  return { width, height, data, channelOrder: "RGBA" };
}

/** Fetches the files that a phone has in its package, so that an analysis makes no request. */
export async function createBrowserFaceLandmarker(): Promise<FaceLandmarker> {
  const [detectorBytes, meshBytes] = await Promise.all([
    fetchBytes(detectorUrl),
    fetchBytes(meshUrl),
    loadLiteRt("/"),
  ]);
  return createFaceLandmarker({
    readPixels,
    loadModels: async () => ({
      runDetector: await createLiteRtModel(detectorBytes),
      runMesh: await createLiteRtModel(meshBytes),
    }),
  });
}
