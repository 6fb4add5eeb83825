import { ASTRONAUT_PHOTO_PATH } from "@facewise/face/test/photos";
import sharp from "sharp";

export function createBlankImage(width = 64, height = 64) {
  return sharp({ create: { width, height, channels: 3, background: "gray" } });
}

export function createPortraitJpeg(edgePx: number): Promise<Buffer> {
  return sharp(ASTRONAUT_PHOTO_PATH).resize(edgePx).jpeg({ quality: 90 }).toBuffer();
}
