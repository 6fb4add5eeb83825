import { MAX_PHOTO_EDGE_PX } from "@facewise/contract";
import sharp from "sharp";
import type { PixelBuffer } from "../types";

/**
 * Decodes `source`, a path or the file's bytes, to upright, opaque sRGB pixels in RGBA order with
 * a long edge of at most `MAX_PHOTO_EDGE_PX`. Rejects a missing, truncated or undecodable file.
 */
export async function readPhoto(source: string | Uint8Array): Promise<PixelBuffer> {
  // Some phone cameras write JPEG files that decode completely but with a warning.
  const { data, info } = await sharp(source, { autoOrient: true, failOn: "error" })
    .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, channelOrder: "RGBA", data };
}
