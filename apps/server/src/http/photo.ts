import { MAX_PHOTO_EDGE_PX } from "@facewise/contract";
import sharp from "sharp";
import { HttpError } from "./errors";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

async function readJpegSize(bytes: Buffer): Promise<{ width: number; height: number } | undefined> {
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) return undefined;
  // `metadata` decodes no pixels, so the pixel limit would only hide the size from the message.
  return sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
}

/**
 * Returns the bytes of `photoBase64`, or throws `invalid_photo`. Reads only the JPEG header: damage
 * after it fails the job when the worker decodes the photo.
 */
export async function parsePhoto(photoBase64: string): Promise<Buffer> {
  const photo = Buffer.from(photoBase64, "base64");
  const size = await readJpegSize(photo);
  if (!size) throw new HttpError("invalid_photo", "photoBase64 is not a base64-encoded JPEG");
  if (Math.max(size.width, size.height) > MAX_PHOTO_EDGE_PX) {
    throw new HttpError(
      "invalid_photo",
      `The photo is ${size.width} x ${size.height} px; the long edge must be at most ${MAX_PHOTO_EDGE_PX} px`,
    );
  }
  return photo;
}
