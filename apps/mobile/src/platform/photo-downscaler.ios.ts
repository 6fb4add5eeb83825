import { Images, type Image } from "react-native-nitro-image";
import { UnreadablePhotoError } from "../app/services/photos";
import type { DownscaleOptions } from "./photo-downscaler";

export async function downscalePhoto(
  sourceUri: string,
  { maxEdgePx, jpegQuality }: DownscaleOptions,
): Promise<string> {
  const image = await loadUprightImage(sourceUri, maxEdgePx).catch((error: unknown) => {
    throw new UnreadablePhotoError(`Failed to decode ${sourceUri}`, { cause: error });
  });
  try {
    return await image.saveToTemporaryFileAsync("jpg", jpegQuality);
  } finally {
    image.dispose();
  }
}

async function loadUprightImage(sourceUri: string, maxEdgePx: number): Promise<Image> {
  const source = await Images.loadFromFileAsync(sourceUri);
  try {
    const scale = Math.min(1, maxEdgePx / Math.max(source.width, source.height));
    // Also required at scale 1: only `resizeAsync` applies the EXIF orientation to the pixels.
    return await source.resizeAsync(
      Math.max(1, Math.round(source.width * scale)),
      Math.max(1, Math.round(source.height * scale)),
    );
  } finally {
    source.dispose();
  }
}
