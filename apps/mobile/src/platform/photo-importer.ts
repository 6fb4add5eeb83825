import { MAX_PHOTO_EDGE_PX } from "@facewise/contract";
import type { PhotoImporter } from "../app/services/photos";
import { moveToPhotoDirectory } from "./file-paths";
import { downscalePhoto } from "./photo-downscaler";

const JPEG_QUALITY = 92;

export const photoImporter: PhotoImporter = {
  async importPhoto(sourceUri, fileName) {
    const temporaryPath = await downscalePhoto(sourceUri, {
      maxEdgePx: MAX_PHOTO_EDGE_PX,
      jpegQuality: JPEG_QUALITY,
    });
    await moveToPhotoDirectory(temporaryPath, fileName);
  },
};
