import type { Billing } from "./billing";
import type { Camera } from "./camera";
import type { Haptics, KeepAwake, NetworkStatus, Sharing, SystemUi } from "./device";
import type { FaceLandmarker } from "./face-landmarker";
import type { PhotoImporter, PhotoPicker } from "./photos";
import type { PreviewClient } from "./preview-client";
import type { FileStore, KeyValueStore } from "./storage";

/** Everything that the app needs from outside JavaScript. An entry point passes it to `App`. */
export interface Services {
  readonly billing: Billing;
  readonly camera: Camera;
  readonly faceLandmarker: FaceLandmarker;
  readonly fileStore: FileStore;
  readonly haptics: Haptics;
  readonly keepAwake: KeepAwake;
  readonly keyValueStore: KeyValueStore;
  readonly networkStatus: NetworkStatus;
  readonly photoImporter: PhotoImporter;
  readonly photoPicker: PhotoPicker;
  readonly previewClient: PreviewClient;
  readonly sharing: Sharing;
  readonly systemUi: SystemUi;
}
