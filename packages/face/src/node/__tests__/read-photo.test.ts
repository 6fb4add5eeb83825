import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { GRACE_HOPPER_PHOTO_PATH } from "../../../test/photos";
import { readPhoto } from "../read-photo";

/** Allows for lossy compression. A wrong orientation gives more than 20. */
const MAX_MEAN_BYTE_DIFFERENCE = 4;

const jpegBytes = await readFile(GRACE_HOPPER_PHOTO_PATH);
const pngBytes = await sharp(jpegBytes).resize(256).png().toBuffer();
const expectedPixels = await readPhoto(pngBytes);

function expectOriginalPixels(
  { width, height, data },
  maxMeanDifference = MAX_MEAN_BYTE_DIFFERENCE,
) {
  const differenceSum = data.reduce(
    (sum, byte, index) => sum + Math.abs(byte - expectedPixels.data[index]),
    0,
  );

  expect([width, height, data.length]).toEqual([256, 300, 256 * 300 * 4]);
  expect(differenceSum / data.length).toBeLessThan(maxMeanDifference);
}

describe("readPhoto", () => {
  it.each([
    [1, 0, false],
    [2, 0, true],
    [3, 180, false],
    [4, 180, true],
    [5, 270, true],
    [6, 270, false],
    [7, 90, true],
    [8, 90, false],
  ])("applies EXIF orientation %d", async (orientation, storedRotationDeg, isMirrored) => {
    const image = sharp(pngBytes).flop(isMirrored).rotate(storedRotationDeg);
    const bytes = await image.withMetadata({ orientation }).jpeg({ quality: 95 }).toBuffer();

    expectOriginalPixels(await readPhoto(bytes));
  });

  it.each([
    ["progressive JPEG", (image) => image.jpeg({ progressive: true, quality: 95 })],
    ["16-bit PNG", (image) => image.toColourspace("rgb16").png()],
    ["palette PNG", (image) => image.png({ palette: true, effort: 1 })],
    ["WebP", (image) => image.webp({ quality: 95 })],
    ["AVIF", (image) => image.avif({ quality: 90, effort: 0 })],
  ])("decodes %s", async (_name, encodeImage) => {
    expectOriginalPixels(await readPhoto(await encodeImage(sharp(pngBytes)).toBuffer()));
  });

  it("converts Display P3 to sRGB", async () => {
    const bytes = await sharp(pngBytes).withIccProfile("p3").toBuffer();

    expectOriginalPixels(await readPhoto(bytes), 0.5);
  });

  it("converts CMYK to sRGB, within the gamut of CMYK", async () => {
    const bytes = await sharp(pngBytes).toColourspace("cmyk").jpeg({ quality: 95 }).toBuffer();

    expectOriginalPixels(await readPhoto(bytes), 12);
  });

  it("decodes a JPEG with trailing data, as in a motion photo", async () => {
    const bytes = Buffer.concat([jpegBytes, Buffer.alloc(1000, 1)]);

    expect(await readPhoto(bytes)).toMatchObject({ width: 512, height: 600 });
  });

  it("flattens transparency onto white", async () => {
    const create = { width: 2, height: 1, channels: 4, background: "transparent" };

    const { data } = await readPhoto(await sharp({ create }).png().toBuffer());

    expect([...data]).toEqual(Array(8).fill(255));
  });

  it("limits the long edge to 1024 px", async () => {
    const bytes = await sharp(jpegBytes).resize(1500, 2000).toBuffer();

    expect(await readPhoto(bytes)).toMatchObject({ width: 768, height: 1024 });
  });

  it.each([
    ["a missing file", `${GRACE_HOPPER_PHOTO_PATH}.missing`],
    ["an empty file", Buffer.alloc(0)],
    ["text", Buffer.from("not a photo")],
    ["a truncated JPEG", jpegBytes.subarray(0, jpegBytes.length / 2)],
    ["a truncated PNG", pngBytes.subarray(0, pngBytes.length / 2)],
  ])("rejects %s", async (_name, source) => {
    await expect(readPhoto(source)).rejects.toThrow();
  });
});
