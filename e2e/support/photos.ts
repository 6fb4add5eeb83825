import { ASTRONAUT_PHOTO_PATH, GRACE_HOPPER_PHOTO_PATH } from "@facewise/face/test/photos";
import sharp, { type Sharp } from "sharp";

/** Head and shoulders, 3:4, as in a selfie. */
const PORTRAIT_REGION = { left: 105, top: 0, width: 240, height: 320 };

function loadPortrait(): Sharp {
  return sharp(ASTRONAUT_PHOTO_PATH).extract(PORTRAIT_REGION).resize({ height: 1024 });
}

export function createFile(buffer: Buffer, name = "photo.jpg") {
  return { name, mimeType: "image/jpeg", buffer };
}

export async function createPortraitFile() {
  return createFile(await loadPortrait().jpeg({ quality: 95 }).toBuffer());
}

export async function createTwoFaceFile() {
  const images = sharp([ASTRONAUT_PHOTO_PATH, GRACE_HOPPER_PHOTO_PATH], { join: { across: 2 } });
  return createFile(await images.jpeg().toBuffer());
}

export async function createNoFaceFile() {
  const image = sharp({ create: { width: 600, height: 800, channels: 3, background: "teal" } });
  return createFile(await image.jpeg().toBuffer());
}

export async function createTiltedFile() {
  return createFile(await sharp(GRACE_HOPPER_PHOTO_PATH).rotate(28).jpeg().toBuffer());
}

export async function createTruncatedFile() {
  return createFile((await createPortraitFile()).buffer.subarray(0, 600));
}
