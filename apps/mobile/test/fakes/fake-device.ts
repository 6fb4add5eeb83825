import type { SaveOutcome } from "../../src/app/services/device";
import type { Services } from "../../src/app/services/services";
import { createPreviewClient } from "../../src/features/previews/data/http-preview-client";
import { FakeBilling } from "./fake-billing";
import { createFakeCamera } from "./fake-camera";
import { FakeFileStore } from "./fake-file-store";
import { FakeKeyValueStore } from "./fake-key-value-store";
import { FakeNetwork } from "./fake-network";
import {
  createFakeFaceLandmarker,
  createFakePhotoImporter,
  createFakePhotoPicker,
} from "./fake-photos";
import { FakePreviewServer } from "./fake-preview-server";

export type FakeDevice = ReturnType<typeof createDevice>;

/**
 * Returns the services of a phone on which the app has never run. Their state outlives the app, so
 * it survives a restart. Routes the global `fetch` to `server`.
 */
export function createDevice() {
  const fileStore = new FakeFileStore();
  const server = new FakePreviewServer();
  const network = new FakeNetwork(server.handleRequest);
  jest.mocked(fetch).mockImplementation(network.fetch);

  const services = {
    billing: new FakeBilling(),
    camera: createFakeCamera(fileStore),
    faceLandmarker: createFakeFaceLandmarker(fileStore),
    fileStore,
    haptics: { playEffect: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    keyValueStore: new FakeKeyValueStore(),
    networkStatus: network,
    photoImporter: createFakePhotoImporter(fileStore),
    photoPicker: createFakePhotoPicker(),
    previewClient: createPreviewClient({ serverUrl: "https://server.test", fileStore }),
    sharing: {
      shareImage: jest.fn(async () => undefined),
      saveImageToPhotos: jest.fn(async (): Promise<SaveOutcome> => "saved"),
    },
    systemUi: {
      hideSplashScreen: jest.fn(async () => undefined),
      openAppSettings: jest.fn(async () => undefined),
    },
  } satisfies Services;
  return { ...services, network, server };
}
