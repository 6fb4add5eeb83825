/** A fake photo is the JSON of the face that it shows. It passes through the `FakeFileStore`. */
import { createFaceDetection, type FaceDetectionOptions } from "@facewise/face/test";
import type { FaceLandmarker } from "../../src/app/services/face-landmarker";
import {
  UnreadablePhotoError,
  type PhotoImporter,
  type PhotoPicker,
} from "../../src/app/services/photos";
import type { FakeFileStore } from "./fake-file-store";

export const UNREADABLE_PHOTO = "truncated";

export function createPhoto(face: FaceDetectionOptions = {}) {
  return JSON.stringify({ face });
}

export function createFakePhotoPicker() {
  return { pickPhoto: jest.fn<Promise<string | undefined>, []>() } satisfies PhotoPicker;
}

export function createFakePhotoImporter(fileStore: FakeFileStore) {
  return {
    importPhoto: jest.fn(async (sourceUri: string, fileName: string) => {
      const photo = fileStore.readUri(sourceUri);
      if (photo === undefined || photo === UNREADABLE_PHOTO) {
        throw new UnreadablePhotoError(`sourceUri "${sourceUri}" cannot be decoded`);
      }
      fileStore.files.set(fileName, photo);
    }),
  } satisfies PhotoImporter;
}

export function createFakeFaceLandmarker(fileStore: FakeFileStore) {
  return {
    loadModels: jest.fn(async () => undefined),
    detectFace: jest.fn(async (photoUri: string) => {
      const photo = fileStore.readUri(photoUri);
      if (photo === undefined) throw new Error(`photoUri "${photoUri}" does not exist`);
      return createFaceDetection(JSON.parse(photo).face);
    }),
  } satisfies FaceLandmarker;
}
