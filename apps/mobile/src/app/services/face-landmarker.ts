import type { FaceDetection } from "@facewise/face";

export interface FaceLandmarker {
  /** Loads the models unless they are loaded. `detectFace` also does so; this call only starts it earlier. */
  loadModels(): Promise<void>;
  /** `photoUri` is an imported photo. Rejects when the models fail to load or run. */
  detectFace(photoUri: string): Promise<FaceDetection>;
}
