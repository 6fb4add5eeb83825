import ImageResizer from "@bam.tech/react-native-image-resizer";
import { UnreadablePhotoError } from "../app/services/photos";
import type { DownscaleOptions } from "./photo-downscaler";

/** The resizer gives decoding and write failures the same error code. */
const DECODING_ERROR_PATTERN =
  /Unable to load source image|Error decoding image file|not enough memory/;
const ROTATION_DEG = 0;
/** `null` selects the cache directory. */
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

/** `sourceUri` must have a scheme: the resizer ignores the EXIF orientation of a bare path. */
export async function downscalePhoto(
  sourceUri: string,
  { maxEdgePx, jpegQuality }: DownscaleOptions,
): Promise<string> {
  try {
    const image = await ImageResizer.createResizedImage(
      sourceUri,
      maxEdgePx,
      maxEdgePx,
      "JPEG",
      jpegQuality,
      ROTATION_DEG,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: "contain", onlyScaleDown: true },
    );
    return image.path;
  } catch (error) {
    if (DECODING_ERROR_PATTERN.test(String(error))) {
      throw new UnreadablePhotoError(`Failed to decode ${sourceUri}`, { cause: error });
    }
    throw error;
  }
}
