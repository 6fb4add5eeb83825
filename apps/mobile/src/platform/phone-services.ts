import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { activateKeepAwake, deactivateKeepAwake } from "@sayem314/react-native-keep-awake";
import { Linking } from "react-native";
import BootSplash from "react-native-bootsplash";
import type { Billing } from "../app/services/billing";
import type { Services } from "../app/services/services";
import { createFaceLandmarker } from "../features/analysis/data/model-face-landmarker";
import { createPreviewClient } from "../features/previews/data/http-preview-client";
import { camera } from "./camera";
import { loadFaceModels } from "./face-models";
import { createFileStore } from "./file-store";
import { haptics } from "./haptics";
import { createNetworkStatus } from "./network-status";
import { photoImporter } from "./photo-importer";
import { photoPicker } from "./photo-picker";
import { readPixels } from "./pixel-reader";
import { sharing } from "./sharing";

/** Names the database file. Changing it loses every stored record. */
const DATABASE_NAME = "facewise";

interface PhoneServicesOptions {
  readonly serverUrl: string;
  readonly billing: Billing;
}

/** Sends no request and loads no model. */
export function createPhoneServices({ serverUrl, billing }: PhoneServicesOptions): Services {
  const fileStore = createFileStore();

  return {
    billing,
    camera,
    faceLandmarker: createFaceLandmarker({ loadModels: loadFaceModels, readPixels }),
    fileStore,
    haptics,
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    keyValueStore: createAsyncStorage(DATABASE_NAME),
    networkStatus: createNetworkStatus(),
    photoImporter,
    photoPicker,
    previewClient: createPreviewClient({ serverUrl, fileStore }),
    sharing,
    systemUi: {
      hideSplashScreen: () => BootSplash.hide({ fade: true }),
      openAppSettings: () => Linking.openSettings(),
    },
  };
}
