import { spawnSync } from "node:child_process";
import { dirname } from "node:path";
import { FACE_SHAPES } from "@facewise/face";
import { ASTRONAUT_PHOTO_PATH } from "@facewise/face/test/photos";
import { describe, expect, it } from "vitest";

const PROJECT_DIRECTORY = `${import.meta.dirname}/../../..`;

function runAnalyze(photoPaths) {
  return spawnSync(
    "npm",
    ["--prefix", PROJECT_DIRECTORY, "run", "-s", "analyze", "--", ...photoPaths],
    {
      cwd: dirname(ASTRONAUT_PHOTO_PATH),
      encoding: "utf8",
    },
  );
}

describe("npm run analyze", () => {
  it("prints one JSON line for each path, relative to the caller's directory", () => {
    const { stdout } = runAnalyze(["missing.jpg", "astronaut.png"]);

    const results = stdout
      .trimEnd()
      .split("\n")
      .map((line) => JSON.parse(line));
    expect(results).toEqual([
      { photoPath: "missing.jpg", status: "unreadable_photo", durationMs: expect.any(Number) },
      {
        photoPath: "astronaut.png",
        status: "ok",
        shape: expect.toBeOneOf([...FACE_SHAPES]),
        lengthWidthRatio: expect.any(Number),
        jawCheekRatio: expect.any(Number),
        foreheadCheekRatio: expect.any(Number),
        jawAngleDeg: expect.any(Number),
        durationMs: expect.any(Number),
      },
    ]);
  });

  it("exits with its usage when given no photo", () => {
    expect(runAnalyze([])).toMatchObject({ status: 2, stderr: expect.stringContaining("Usage") });
  });
});
