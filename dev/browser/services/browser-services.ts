import type { Services } from "../../../apps/mobile/src/app/services/services";
import { createPreviewClient } from "../../../apps/mobile/src/features/previews/data/http-preview-client";
import { createFakeBilling } from "../../fake-billing";
import { switchStore } from "../persistent-switches";
import { browserCamera } from "./camera";
import { createBrowserFaceLandmarker } from "./face-landmarker";
import { BrowserFileStore } from "./file-store";
import { browserKeyValueStore } from "./key-value-store";
import { blockRequestsWhileOffline, browserNetworkStatus } from "./network";
import { createPhotoImporter, browserPhotoPicker } from "./photos";
import { assertStorageWritable } from "./storage-switch";

export async function createBrowserServices(): Promise<Services> {
  const serverUrl = import.meta.env.SERVER_URL;
  const [fileStore, faceLandmarker] = await Promise.all([
    BrowserFileStore.open(),
    createBrowserFaceLandmarker(),
  ]);
  blockRequestsWhileOffline(serverUrl);

  async function downloadImage(fileName: string): Promise<void> {
    assertStorageWritable();
    const link = document.createElement("a");
    link.href = fileStore.getUri(fileName);
    link.download = "Facewise.jpg";
    link.click();
  }

  return {
    billing: createFakeBilling(switchStore),
    camera: browserCamera,
    faceLandmarker,
    fileStore,
    haptics: { playEffect: () => undefined },
    keepAwake: { activate: () => undefined, deactivate: () => undefined },
    keyValueStore: browserKeyValueStore,
    networkStatus: browserNetworkStatus,
    photoImporter: createPhotoImporter(fileStore),
    photoPicker: browserPhotoPicker,
    previewClient: createPreviewClient({ serverUrl, fileStore }),
    sharing: {
      shareImage: downloadImage,
      saveImageToPhotos: (fileName) => downloadImage(fileName).then(() => "saved"),
    },
    systemUi: {
      hideSplashScreen: async () => undefined,
      openAppSettings: async () => alert("A phone opens its settings here. Use the camera switch."),
    },
  };
}
