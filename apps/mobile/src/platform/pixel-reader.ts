import type { ChannelOrder, PixelBuffer } from "@facewise/face";
import { Images, type PixelFormat, type RawPixelData } from "react-native-nitro-image";

const BYTES_PER_PIXEL = 4;

/** `X` is an unused byte in the position of the alpha channel. */
const CHANNEL_ORDERS: Partial<Record<PixelFormat, ChannelOrder>> = {
  RGBA: "RGBA",
  RGBX: "RGBA",
  BGRA: "BGRA",
  BGRX: "BGRA",
  ARGB: "ARGB",
  XRGB: "ARGB",
  ABGR: "ABGR",
  XBGR: "ABGR",
};

/** `photoUri` must be an imported photo: nitro-image ignores EXIF orientation when reading pixels. */
export async function readPixels(photoUri: string): Promise<PixelBuffer> {
  const image = await Images.loadFromFileAsync(photoUri);
  const pixels = await image.toRawPixelDataAsync().finally(() => image.dispose());
  const channelOrder = CHANNEL_ORDERS[pixels.pixelFormat];
  if (!channelOrder) {
    throw new Error(`Unsupported pixelFormat "${pixels.pixelFormat}"`);
  }
  return {
    width: pixels.width,
    height: pixels.height,
    channelOrder,
    data: removeRowPadding(pixels),
  };
}

/** Android copies a bitmap's rows with their padding and does not report the stride. */
function removeRowPadding({ buffer, width, height }: RawPixelData): Uint8Array {
  const source = new Uint8Array(buffer);
  const rowByteCount = width * BYTES_PER_PIXEL;
  const stride = source.length / height;
  if (stride === rowByteCount) {
    return source;
  }
  if (!Number.isInteger(stride) || stride < rowByteCount) {
    throw new RangeError(`${source.length} bytes do not hold ${width}x${height} pixels`);
  }

  const packed = new Uint8Array(rowByteCount * height);
  for (let y = 0; y < height; y++) {
    packed.set(source.subarray(y * stride, y * stride + rowByteCount), y * rowByteCount);
  }
  return packed;
}
