import { LOOK_IDS } from "@facewise/contract";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { findChangedPixels } from "../../test/pixels";
import { openBareFacePhoto } from "../../test/scenes";
import { decodePhoto } from "../image/codec";
import { createRenderer } from "../index";

const ONE_LOOK_PER_CATEGORY = ["frame-round", "beard-full-beard", "haircut-buzz-cut"] as const;

const renderer = await createRenderer();
const photo = await openBareFacePhoto(320).jpeg().toBuffer();

it("renders a different picture for each of the 24 looks", async () => {
  const pictures = [];
  for (const promptKey of LOOK_IDS) {
    pictures.push(await decodePhoto(await renderer.renderLook({ photo, promptKey })));
  }

  const changedCounts = pictures.flatMap((picture, index) =>
    pictures.slice(index + 1).map((other) => findChangedPixels(picture, other, 12).length),
  );

  expect(Math.min(...changedCounts)).toBeGreaterThan(100);
});

it("gives overlapping calls the same bytes as consecutive ones", async () => {
  const requests = ONE_LOOK_PER_CATEGORY.map((promptKey) => ({ photo, promptKey }));
  const expected = [];
  for (const request of requests) expected.push(await renderer.renderLook(request));

  const actual = await Promise.all(requests.map((request) => renderer.renderLook(request)));

  expect(actual.map((bytes, index) => bytes.equals(expected[index]))).toEqual([true, true, true]);
});

it("returns an upright JPEG without metadata", async () => {
  const upright = sharp(await sharp(photo).resize(280, 320).toBuffer());
  const sideways = await upright.rotate(270).withMetadata({ orientation: 6 }).toBuffer();

  const result = await renderer.renderLook({ photo: sideways, promptKey: "frame-oval" });

  const { format, width, height, exif, icc } = await sharp(result).metadata();
  expect({ format, width, height, exif, icc }).toEqual({ format: "jpeg", width: 280, height: 320 });
});

it("draws a coloured frame in grey on a greyscale photo", async () => {
  const greyscale = await sharp(photo).greyscale().toBuffer();

  const result = await renderer.renderLook({
    photo: greyscale,
    promptKey: "frame-round",
    finishId: "honey",
  });

  const expected = await decodePhoto(await sharp(result).greyscale().png().toBuffer());
  expect(findChangedPixels(expected, await decodePhoto(result), 3)).toEqual([]);
});

describe.each([
  ["top left", { left: 112, top: 62, width: 200, height: 250 }],
  ["bottom right", { left: 0, top: 0, width: 208, height: 186 }],
])("a face at the %s corner", (_, region) => {
  it.each(ONE_LOOK_PER_CATEGORY)("gets %s", async (promptKey) => {
    const cropped = await sharp(photo).extract(region).toBuffer();

    const result = await renderer.renderLook({ photo: cropped, promptKey });

    const changedPixels = findChangedPixels(
      await decodePhoto(cropped),
      await decodePhoto(result),
      30,
    );
    expect(changedPixels.length).toBeGreaterThan(200);
  });
});

describe("failures", () => {
  const blank = sharp({ create: { width: 64, height: 64, channels: 3, background: "grey" } });

  it.each([
    ["an empty file", "invalid_photo", () => new Uint8Array()],
    ["a truncated JPEG", "invalid_photo", () => photo.subarray(0, photo.length * 0.8)],
    ["a blank photo", "no_face", () => blank.jpeg().toBuffer()],
    [
      "two faces",
      "multiple_faces",
      () =>
        sharp([photo, photo], { join: { across: 2 } })
          .jpeg()
          .toBuffer(),
    ],
  ])("rejects %s with %s", async (_, code, createPhoto) => {
    const request = { photo: await createPhoto(), promptKey: "frame-round" } as const;

    await expect(renderer.renderLook(request)).rejects.toMatchObject({ name: "RenderError", code });
  });
});
