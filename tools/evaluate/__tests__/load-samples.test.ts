import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { ASTRONAUT_PHOTO_PATH } from "@facewise/face/test/photos";
import sharp from "sharp";
import { beforeAll, describe, expect, it } from "vitest";
import { loadSamples } from "../load-samples";

describe("loadSamples", () => {
  let samples;

  beforeAll(async () => {
    const directory = await mkdtemp(join(tmpdir(), "facewise-dataset-"));
    const photoDirectory = join(directory, "london/neutral");
    await mkdir(photoDirectory, { recursive: true });
    await sharp(ASTRONAUT_PHOTO_PATH).resize(2048).toFile(join(photoDirectory, "1.jpg"));
    await writeFile(join(photoDirectory, "1.tem"), "2\r\n10\t20\r\n30.5 40\r\n44\r\n");
    await writeFile(join(photoDirectory, "2.jpg"), "");
    samples = await loadSamples(directory);
    return () => rm(directory, { recursive: true });
  });

  it("detects the face again in the mirrored and the half-size photo", () => {
    const { face, mirroredFace, halfSizeFace } = samples[0];

    expect(mirroredFace.points[0].x).toBeCloseTo(1024 - face.points[0].x, -1);
    expect(halfSizeFace.points[0].x).toBeCloseTo(face.points[0].x / 2, -1);
  });

  it("scales template points to the analysed size", () => {
    expect(samples[0].reference.templatePoints).toEqual([
      { x: 5, y: 10, z: 0 },
      { x: 15.25, y: 20, z: 0 },
    ]);
  });

  it("keeps an unreadable photo as a sample without a face", () => {
    expect(samples[1]).toEqual({ path: "london/neutral/2.jpg" });
  });
});
