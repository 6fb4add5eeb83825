import { MAX_PHOTO_EDGE_PX } from "@facewise/contract";

const JPEG_QUALITY = 0.92;

/** The browser applies the EXIF orientation. */
export async function decodeImage(uri: string): Promise<ImageBitmap> {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
}

/** Draws `bitmap` on white, with a long edge of at most `MAX_PHOTO_EDGE_PX`. */
export function drawBitmap(bitmap: ImageBitmap): OffscreenCanvasRenderingContext2D {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map((edge) =>
    Math.max(1, Math.round(edge * scale)),
  );
  const context = new OffscreenCanvas(width, height).getContext("2d");
  if (!context) throw new Error("The browser has no 2D canvas context");
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  return context;
}

export function encodeJpeg(bitmap: ImageBitmap): Promise<Blob> {
  return drawBitmap(bitmap).canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
}
