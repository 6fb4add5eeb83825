import { expect } from "@playwright/test";
import sharp from "sharp";
import { APP_URL } from "./support/environment";
import { test } from "./support/fixtures";
import {
  createFile,
  createNoFaceFile,
  createPortraitFile,
  createTiltedFile,
  createTruncatedFile,
  createTwoFaceFile,
} from "./support/photos";
import { listFileNames, listRecordKeys, readFile } from "./support/stored-data";

const GPS_TAGS = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } };

/** As a phone camera saves it: 12 MP, sideways, with an orientation tag and a location. */
async function createCameraFile() {
  const image = sharp((await createPortraitFile()).buffer)
    .rotate(-90)
    .resize({ width: 4032 });
  return createFile(
    await image.withExif(GPS_TAGS).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
}

test.beforeEach(({ app }) => app.passWelcome());

test("a chosen photo leads to a shape, four scores and suggestions, with no network request", async ({
  app,
  page,
}) => {
  const requestUrls: string[] = [];
  page.on("request", (request) => requestUrls.push(request.url()));

  await app.analyzePhoto(await createPortraitFile());

  await expect(page.getByRole("group", { name: /: score \d/ })).toHaveCount(4);
  await expect(page.getByRole("heading", { name: /^(Frames|Beards|Haircuts)$/ })).toHaveCount(3);
  const isBundledFile = (url: string) =>
    url.startsWith("blob:") || (url.startsWith(APP_URL) && url.includes("/assets/"));
  expect(requestUrls.filter((url) => !isBundledFile(url))).toEqual([]);
});

test("a photo from the camera leads to Result", async ({ app }) => {
  await app.setSwitches({ camera: "sample photo" });

  await app.pressControl("Take photo");
  await app.pressControl("Shutter");

  await expect(app.getControl(/: Matched/, "group")).toBeVisible();
});

test("one face gives one shape, however the photo was saved", async ({ app }) => {
  const cleanFile = await createPortraitFile();
  const savedFiles = [
    await createCameraFile(),
    createFile(await sharp(cleanFile.buffer).ensureAlpha().png().toBuffer(), "Фото 1 (copy).JPEG"),
    createFile(
      await sharp(cleanFile.buffer).extend({ left: 500, right: 500 }).webp().toBuffer(),
      "wide.webp",
    ),
  ];
  const expectedShape = await app.analyzePhoto(cleanFile);

  for (const file of savedFiles) {
    await app.returnToTabs();
    expect(await app.analyzePhoto(file), file.name).toBe(expectedShape);
  }
});

test("the stored photo is upright, at most 1024 px and without EXIF data", async ({
  app,
  page,
}) => {
  await app.analyzePhoto(await createCameraFile());

  const [fileName] = await listFileNames(page);
  const { format, width, height, exif } = await sharp(await readFile(page, fileName)).metadata();
  expect({ format, width, height, exif }).toEqual({
    format: "jpeg",
    width: 768,
    height: 1024,
    exif: undefined,
  });
});

test("a refused photo gets its own message and leaves no record or file", async ({ app, page }) => {
  const refusals = [
    { file: await createTruncatedFile(), message: "That photo could not be opened." },
    { file: await createNoFaceFile(), message: "No face found — use a clear, front-facing photo." },
    { file: await createTwoFaceFile(), message: "One face only." },
    { file: await createTiltedFile(), message: "Face the camera straight on." },
    { file: createFile(Buffer.alloc(0)), message: "That photo could not be opened." },
  ];

  for (const { file, message } of refusals) {
    await app.choosePhoto(file);
    await expect(app.getControl(message, "heading")).toBeVisible();
  }

  expect(await listRecordKeys(page)).toEqual(["install"]);
  expect(await listFileNames(page)).toEqual([]);
});
