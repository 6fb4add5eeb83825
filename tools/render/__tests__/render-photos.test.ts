import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { ASTRONAUT_PHOTO_PATH } from "@facewise/face/test/photos";
import sharp from "sharp";
import { afterAll, expect, it } from "vitest";
import { writeContactSheet } from "../contact-sheet";
import { renderPhotos } from "../render-photos";
import { createReportTiles } from "../report-tiles";

const directory = await mkdtemp(join(tmpdir(), "facewise-render-"));
const outputDirectory = join(directory, "renders");
const photoPaths = [ASTRONAUT_PHOTO_PATH, join(directory, "missing.jpg"), ASTRONAUT_PHOTO_PATH];
const reports = [];
for await (const report of renderPhotos({
  photoPaths,
  outputDirectory,
  variants: [{ lookId: "frame-oval" }],
})) {
  reports.push(report);
}

afterAll(() => rm(directory, { recursive: true }));

it("continues after an unreadable photo", () => {
  expect(reports.map((report) => report.status)).toEqual(["ok", "invalid_photo", "ok"]);
});

it("keeps the results of photos that have the same file name", async () => {
  expect(await readdir(outputDirectory)).toEqual([
    "astronaut-2.frame-oval.jpg",
    "astronaut.frame-oval.jpg",
  ]);
});

it("writes a contact sheet with a 390 px tile per render", async () => {
  const path = join(directory, "sheet.jpg");

  await writeContactSheet(path, await createReportTiles(reports));

  expect((await sharp(path).metadata()).width).toBe(780);
});
