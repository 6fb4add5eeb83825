import { readPhoto } from "@facewise/face/node";
import sharp from "sharp";
import { RenderError } from "../render-error";
import { BYTES_PER_PIXEL, type Photo } from "./photo";

/** Full chroma resolution keeps the colour of wire rims and single hairs. */
const JPEG_OPTIONS = { quality: 92, chromaSubsampling: "4:4:4", optimiseCoding: false };

/** Returns upright pixels. Throws `RenderError` if `bytes` is not a complete image. */
export async function decodePhoto(bytes: Uint8Array): Promise<Photo> {
  try {
    const { width, height, data } = await readPhoto(bytes);
    return {
      width,
      height,
      data: new Uint8ClampedArray(data.buffer, data.byteOffset, data.length),
    };
  } catch (cause) {
    throw new RenderError("invalid_photo", `photo of ${bytes.length} bytes fails to decode`, {
      cause,
    });
  }
}

/** Returns a JPEG without metadata. */
export function encodePhoto({ width, height, data }: Photo): Promise<Buffer> {
  return sharp(data, { raw: { width, height, channels: BYTES_PER_PIXEL } })
    .removeAlpha()
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}
