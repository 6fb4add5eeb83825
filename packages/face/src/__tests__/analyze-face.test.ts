import { describe, expect, it } from "vitest";
import { createFaceDetection, SCORES_BY_SHAPE } from "../../test";
import { analyzeFace } from "../analyze-face";
import { FACE_SHAPES } from "../types";

const analyzeSyntheticFace = (options) => analyzeFace(createFaceDetection(options));

describe("analyzeFace", () => {
  it.each(FACE_SHAPES)(
    "derives the scores and the shape of a %s face from its geometry",
    (shape) => {
      const scores = SCORES_BY_SHAPE[shape];

      expect(analyzeSyntheticFace({ scores }).analysis).toMatchObject({ ...scores, shape });
    },
  );

  it("classifies a measured lengthWidthRatio of 1.6 as oblong", () => {
    const { analysis } = analyzeSyntheticFace({ measuredMetrics: { lengthWidthRatio: 1.6 } });

    expect(analysis.faceLength / analysis.cheekWidth).toBeCloseTo(1.6);
    expect(analysis.shape).toBe("oblong");
  });

  it("gives the same scores in a landscape image", () => {
    const { analysis } = analyzeSyntheticFace({ imageWidth: 1024, imageHeight: 400 });

    expect(analysis).toMatchObject(SCORES_BY_SHAPE.oval);
  });

  it.each([
    [{ faceCount: 0 }, "no_face"],
    [{ faceCount: 2 }, "multiple_faces"],
    [{ yawDeg: 15.1 }, "not_frontal"],
    [{ yawDeg: -15.1 }, "not_frontal"],
    [{ rollDeg: 15.1 }, "not_frontal"],
    [{ rollDeg: -15.1 }, "not_frontal"],
    [{ yawDeg: 15, rollDeg: -15 }, "ok"],
  ])("gives %o the status %s", (options, expectedStatus) => {
    expect(analyzeSyntheticFace(options).status).toBe(expectedStatus);
  });

  it.each([
    [{}, []],
    [{ isSmiling: true }, ["smiling"]],
    [{ isMouthOpen: true }, ["mouth_open"]],
    [{ pitchDeg: -15 }, ["chin_up"]],
    [{ pitchDeg: 20 }, ["chin_down"]],
    [{ isSmall: true }, ["small"]],
    [{ isDark: true, isBlurred: true }, ["dark", "blurred"]],
  ])("gives %o the tips %o", (options, expectedTips) => {
    expect(analyzeSyntheticFace(options).analysis.photoTips).toEqual(expectedTips);
  });

  it.each(["foreheadWidth", "cheekWidth", "jawWidth"])(
    "draws %s left to right at its measured length",
    (name) => {
      const { analysis, overlay } = analyzeSyntheticFace();

      const [[startX], [endX]] = overlay[name];
      expect((endX - startX) * analysis.imageWidth).toBeCloseTo(analysis[name]);
    },
  );

  it("draws faceLength top to bottom at its measured length", () => {
    const { analysis, overlay } = analyzeSyntheticFace();

    const [[, startY], [, endY]] = overlay.faceLength;
    expect((endY - startY) * analysis.imageHeight).toBeCloseTo(analysis.faceLength);
  });
});
