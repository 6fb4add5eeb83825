import {
  UnreadablePhotoError,
  type PhotoImporter,
  type PhotoPicker,
} from "../../../apps/mobile/src/app/services/photos";
import { switchStore } from "../persistent-switches";
import { decodeImage, encodeJpeg } from "./canvas";
import { createTemporaryUri, type BrowserFileStore } from "./file-store";

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    if (switchStore.getState().library === "fails")
      throw new Error('The library switch is "fails"');
    const input = document.createElement("input");
    input.type = "file";
    input.accept = "image/*";
    await new Promise((resolve) => {
      input.addEventListener("change", resolve);
      input.addEventListener("cancel", resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file && createTemporaryUri(file);
  },
};

export function createPhotoImporter(fileStore: BrowserFileStore): PhotoImporter {
  return {
    async importPhoto(sourceUri, fileName) {
      const bitmap = await decodeImage(sourceUri).catch((cause: unknown) => {
        throw new UnreadablePhotoError("The browser cannot decode sourceUri", { cause });
      });
      await fileStore.writeFile(fileName, await encodeJpeg(bitmap));
    },
  };
}
