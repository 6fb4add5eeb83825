import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { ASTRONAUT_PHOTO_PATH, GRACE_HOPPER_PHOTO_PATH } from "../../test/photos";
import { analyzeFace } from "../analyze-face";
import { detectFace } from "../detect-face";
import { toPixelPoint } from "../geometry/coordinates";
import { estimateHeadPose } from "../geometry/head-pose";
import { NOSE_TIP_INDEX } from "../landmarks/landmark-indices";
import { METRIC_NAMES } from "../measurement/metrics";
import { loadFaceModels, readPhoto } from "../node";

const MAX_RELATIVE_METRIC_ERROR = 0.02;
const NOSE_TIP = { x: 224, y: 130 };

const models = await loadFaceModels();
const pixels = await readPhoto(ASTRONAUT_PHOTO_PATH);
const detection = await detectFace(pixels, models);
const { analysis: expectedAnalysis } = analyzeFace(detection);

async function analyzeImage(image) {
  return analyzeFace(await detectFace(await readPhoto(await image.toBuffer()), models));
}

describe("detectFace with the real models", () => {
  it("locates the tip of the nose", () => {
    const [x, y] = detection.face.points[NOSE_TIP_INDEX];

    expect(Math.hypot(x * 512 - NOSE_TIP.x, y * 512 - NOSE_TIP.y)).toBeLessThan(5);
  });

  it("returns data that JSON preserves", () => {
    expect(JSON.parse(JSON.stringify(detection))).toEqual(detection);
  });

  it.each(["BGRA", "ARGB", "ABGR"])(
    "gives the same detection for %s pixels",
    async (channelOrder) => {
      const sourceOffsets = [...channelOrder].map((channel) => "RGBA".indexOf(channel));
      const data = pixels.data.map(
        (_, index) => pixels.data[index - (index % 4) + sourceOffsets[index % 4]],
      );

      expect(await detectFace({ ...pixels, data, channelOrder }, models)).toEqual(detection);
    },
  );

  it.each([
    ["enlarged", (image) => image.resize(2048).jpeg()],
    ["reduced", (image) => image.resize(384)],
    ["padded to landscape", (image) => image.extend({ left: 300, right: 98 })],
    ["padded to portrait", (image) => image.extend({ bottom: 398 })],
    ["mirrored", (image) => image.flop()],
    ["rolled clockwise", (image) => image.rotate(8)],
    ["rolled counterclockwise", (image) => image.rotate(-12)],
    ["underexposed", (image) => image.linear(0.5)],
    ["in greyscale", (image) => image.toColourspace("b-w")],
    ["heavily compressed", (image) => image.jpeg({ quality: 50 })],
  ])("measures the same face in a photo that is %s", async (_name, transformImage) => {
    const { analysis } = await analyzeImage(transformImage(sharp(ASTRONAUT_PHOTO_PATH)));

    for (const name of METRIC_NAMES) {
      const ratio = analysis.measuredMetrics[name] / expectedAnalysis.measuredMetrics[name];
      expect(Math.abs(ratio - 1), name).toBeLessThan(MAX_RELATIVE_METRIC_ERROR);
    }
  });

  it("gives a smile the smiling tip", () => {
    expect(expectedAnalysis.photoTips).toContain("smiling");
  });

  it.each([
    [[], (image) => image],
    [["dark"], (image) => image.linear(0.17)],
    [["blurred"], (image) => image.blur(4)],
    [["small"], (image) => image.resize(200)],
    [["cropped"], (image) => image.extract({ left: 0, top: 0, width: 512, height: 305 })],
  ])("finds the tips %o in a neutral portrait", async (expectedTips, transformImage) => {
    const { analysis } = await analyzeImage(transformImage(sharp(GRACE_HOPPER_PHOTO_PATH)));

    expect(analysis.photoTips).toEqual(expectedTips);
  });

  it.each([
    ["a background", { left: 300, top: 0, width: 212, height: 512 }],
    ["one row of pixels", { left: 0, top: 0, width: 512, height: 1 }],
    ["four pixels", { left: 0, top: 0, width: 2, height: 2 }],
  ])("finds no face in %s", async (_name, region) => {
    expect(await analyzeImage(sharp(ASTRONAUT_PHOTO_PATH).extract(region))).toEqual({
      status: "no_face",
    });
  });

  it.each([
    ["of the same size", 600],
    ["that is much smaller", 240],
  ])("rejects a second face %s", async (_name, height) => {
    const input = await sharp(GRACE_HOPPER_PHOTO_PATH).resize({ height }).toBuffer();
    const image = sharp(GRACE_HOPPER_PHOTO_PATH)
      .extend({ right: 512 })
      .composite([{ input, gravity: "east" }]);

    expect(await analyzeImage(image)).toEqual({ status: "multiple_faces" });
  });

  it("measures the subject when a second face is too distant to detect", async () => {
    const input = await sharp(GRACE_HOPPER_PHOTO_PATH).resize(24).toBuffer();
    const image = sharp(ASTRONAUT_PHOTO_PATH).composite([{ input, gravity: "northeast" }]);

    const { analysis } = await analyzeImage(image);

    expect(analysis.cheekWidth).toBeCloseTo(expectedAnalysis.cheekWidth, 0);
  });

  it("rejects a head tilted by 25 degrees", async () => {
    expect(await analyzeImage(sharp(ASTRONAUT_PHOTO_PATH).rotate(25))).toEqual({
      status: "not_frontal",
    });
  });

  it.each([-25, 25])("rejects the detected mesh when it is turned by %d degrees", (yawDeg) => {
    const cos = Math.cos((yawDeg * Math.PI) / 180);
    const sin = Math.sin((yawDeg * Math.PI) / 180);
    const turnedPoints = detection.face.points
      .map((point) => toPixelPoint(point, detection))
      .map(({ x, y, z }) => ({ x: x * cos - z * sin, y, z: x * sin + z * cos }));

    const face = { ...detection.face, ...estimateHeadPose(turnedPoints) };

    expect(face.yawDeg - detection.face.yawDeg).toBeCloseTo(yawDeg, 0);
    expect(analyzeFace({ ...detection, face })).toEqual({ status: "not_frontal" });
  });

  it("rejects pixel data whose length does not match the dimensions", async () => {
    await expect(detectFace({ ...pixels, width: 511 }, models)).rejects.toThrow(RangeError);
  });

  it("rejects when the two models are swapped", async () => {
    const swappedModels = { runDetector: models.runMesh, runMesh: models.runDetector };

    await expect(detectFace(pixels, swappedModels)).rejects.toThrow("No model output has length");
  });
});
