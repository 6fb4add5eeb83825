import ImageResizer from "@bam.tech/react-native-image-resizer";
import { launchImageLibrary } from "react-native-image-picker";
import { Images } from "react-native-nitro-image";
import { UnreadablePhotoError } from "../../app/services/photos";
import { downscalePhoto as downscaleOnAndroid } from "../photo-downscaler.android";
import { downscalePhoto as downscaleOnIos } from "../photo-downscaler.ios";
import { photoPicker } from "../photo-picker";
import { readPixels } from "../pixel-reader";

jest.mock("@bam.tech/react-native-image-resizer", () => ({ createResizedImage: jest.fn() }));
jest.mock("react-native-image-picker", () => ({ launchImageLibrary: jest.fn() }));
jest.mock("react-native-nitro-image", () => ({ Images: { loadFromFileAsync: jest.fn() } }));

const PHOTO_URI = "file:///temporary/photo.jpg";
const OPTIONS = { maxEdgePx: 1024, jpegQuality: 92 };
const WRITE_ERROR = new Error("No space left on device");

describe("pickPhoto", () => {
  it("returns the URI of the selected photo", async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: PHOTO_URI, fileSize: 100 }] });

    expect(await photoPicker.pickPhoto()).toBe(PHOTO_URI);
  });

  it("returns undefined when the user cancels", async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await photoPicker.pickPhoto()).toBeUndefined();
  });

  it("rejects when the response has an errorCode", async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: "others" });

    await expect(photoPicker.pickPhoto()).rejects.toThrow("others");
  });

  it("rejects when the asset has no file", async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: PHOTO_URI, width: 0 }] });

    await expect(photoPicker.pickPhoto()).rejects.toThrow("no file");
  });
});

describe("downscalePhoto on iOS", () => {
  function mockSourceImage(width, height) {
    const resized = { saveToTemporaryFileAsync: jest.fn(), dispose: jest.fn() };
    const source = { width, height, resizeAsync: jest.fn(async () => resized), dispose: jest.fn() };
    Images.loadFromFileAsync.mockResolvedValue(source);
    return { source, resized };
  }

  it.each([
    { size: [8064, 6048], expectedSize: [1024, 768] },
    { size: [1170, 2532], expectedSize: [473, 1024] },
    { size: [600, 800], expectedSize: [600, 800] },
    { size: [5000, 1], expectedSize: [1024, 1] },
  ])("redraws $size at $expectedSize", async ({ size, expectedSize }) => {
    const { source } = mockSourceImage(...size);

    await downscaleOnIos(PHOTO_URI, OPTIONS);

    expect(source.resizeAsync).toHaveBeenCalledWith(...expectedSize);
  });

  it("releases both native images", async () => {
    const { source, resized } = mockSourceImage(8064, 6048);

    await downscaleOnIos(PHOTO_URI, OPTIONS);

    expect(source.dispose).toHaveBeenCalled();
    expect(resized.dispose).toHaveBeenCalled();
  });

  it("reports a decoding failure as UnreadablePhotoError", async () => {
    Images.loadFromFileAsync.mockRejectedValue(new Error("Failed to read image from file"));

    await expect(downscaleOnIos(PHOTO_URI, OPTIONS)).rejects.toThrow(UnreadablePhotoError);
  });

  it("propagates a write failure", async () => {
    mockSourceImage(600, 800).resized.saveToTemporaryFileAsync.mockRejectedValue(WRITE_ERROR);

    await expect(downscaleOnIos(PHOTO_URI, OPTIONS)).rejects.toBe(WRITE_ERROR);
  });
});

describe("downscalePhoto on Android", () => {
  it("requests a JPEG without metadata or upscaling", async () => {
    ImageResizer.createResizedImage.mockResolvedValue({ path: "/temporary/output.JPEG" });

    await downscaleOnAndroid(PHOTO_URI, OPTIONS);

    const [, width, height, format, , , , keepMeta, options] =
      ImageResizer.createResizedImage.mock.lastCall;
    expect({ width, height, format, keepMeta, ...options }).toEqual({
      width: 1024,
      height: 1024,
      format: "JPEG",
      keepMeta: false,
      mode: "contain",
      onlyScaleDown: true,
    });
  });

  it.each([
    "Unable to load source image from path",
    "Unable to resize image. Most likely due to not enough memory.",
  ])("reports %j as UnreadablePhotoError", async (message) => {
    ImageResizer.createResizedImage.mockRejectedValue(new Error(message));

    await expect(downscaleOnAndroid(PHOTO_URI, OPTIONS)).rejects.toThrow(UnreadablePhotoError);
  });

  it("propagates a write failure", async () => {
    ImageResizer.createResizedImage.mockRejectedValue(WRITE_ERROR);

    await expect(downscaleOnAndroid(PHOTO_URI, OPTIONS)).rejects.toBe(WRITE_ERROR);
  });
});

describe("readPixels", () => {
  const BYTES = [1, 2, 3, 4, 5, 6, 7, 8];

  /** Mocks an image that is 1 pixel wide and 2 pixels high. */
  function mockRawPixels(pixelFormat, bytes) {
    const pixels = { width: 1, height: 2, pixelFormat, buffer: Uint8Array.from(bytes).buffer };
    Images.loadFromFileAsync.mockResolvedValue({
      toRawPixelDataAsync: async () => pixels,
      dispose: jest.fn(),
    });
  }

  it.each([
    ["RGBA", "RGBA"],
    ["BGRA", "BGRA"],
    ["ARGB", "ARGB"],
    ["ABGR", "ABGR"],
    ["RGBX", "RGBA"],
    ["BGRX", "BGRA"],
    ["XRGB", "ARGB"],
    ["XBGR", "ABGR"],
  ])("returns %s bytes unchanged as channelOrder %s", async (pixelFormat, channelOrder) => {
    mockRawPixels(pixelFormat, BYTES);

    const pixels = await readPixels(PHOTO_URI);

    expect(pixels).toEqual({ width: 1, height: 2, channelOrder, data: Uint8Array.from(BYTES) });
  });

  it("removes row padding", async () => {
    mockRawPixels("RGBA", [1, 2, 3, 4, 0, 0, 5, 6, 7, 8, 0, 0]);

    expect((await readPixels(PHOTO_URI)).data).toEqual(Uint8Array.from(BYTES));
  });

  it("rejects a buffer that is smaller than the image", async () => {
    mockRawPixels("RGBA", [1, 2, 3, 4]);

    await expect(readPixels(PHOTO_URI)).rejects.toThrow("4 bytes do not hold 1x2 pixels");
  });

  it("rejects an unknown pixelFormat", async () => {
    mockRawPixels("unknown", BYTES);

    await expect(readPixels(PHOTO_URI)).rejects.toThrow('Unsupported pixelFormat "unknown"');
  });
});
