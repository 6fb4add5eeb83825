import { MAX_PHOTO_EDGE_PX } from "@facewise/contract";
import { UnreadablePhotoError, type PhotoImporter } from "../app/services/photos";
import { moveToPhotoDirectory, toFilePath } from "./file-paths";
import { isTruncatedJpeg } from "./jpeg-truncation";
import { downscalePhoto } from "./photo-downscaler";

const JPEG_QUALITY = 92;

export const photoImporter: PhotoImporter = {
  async importPhoto(sourceUri, fileName) {
    // Both platforms decode such a file without an error and leave the missing rows blank.
    if (await isTruncatedJpeg(toFilePath(sourceUri))) {
      throw new UnreadablePhotoError(`${sourceUri} is truncated`);
    }
    const temporaryPath = await downscalePhoto(sourceUri, {
      maxEdgePx: MAX_PHOTO_EDGE_PX,
      jpegQuality: JPEG_QUALITY,
    });
    await moveToPhotoDirectory(temporaryPath, fileName);
  },
};
