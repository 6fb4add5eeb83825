import { detectFace, type FaceModels, type PixelBuffer } from "@facewise/face";
import { Mutex } from "async-mutex";
import type { FaceLandmarker } from "../../../app/services/face-landmarker";

interface FaceLandmarkerOptions {
  readonly loadModels: () => Promise<FaceModels>;
  readonly readPixels: (photoUri: string) => Promise<PixelBuffer>;
}

/** Loads the models once, on first use. A failed load is repeated by the next call. */
export function createFaceLandmarker({
  loadModels,
  readPixels,
}: FaceLandmarkerOptions): FaceLandmarker {
  // A model has one set of tensors, so its runs must not overlap.
  const modelMutex = new Mutex();
  let models: FaceModels | undefined;

  function getModels(): Promise<FaceModels> {
    return modelMutex.runExclusive(async () => (models ??= await loadModels()));
  }

  return {
    async loadModels() {
      await getModels();
    },
    async detectFace(photoUri) {
      const [pixels, loadedModels] = await Promise.all([readPixels(photoUri), getModels()]);
      return modelMutex.runExclusive(() => detectFace(pixels, loadedModels));
    },
  };
}
