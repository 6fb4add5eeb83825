import { describe, expect, it } from "vitest";
import { SCORES_BY_SHAPE } from "../../../test";
import { FACE_SHAPES } from "../../types";
import { findNearestAlternativeShape } from "../nearest-alternative-shape";

describe("findNearestAlternativeShape", () => {
  it.each(FACE_SHAPES)("returns undefined for a clear %s", (shape) => {
    expect(findNearestAlternativeShape(SCORES_BY_SHAPE[shape])).toBeUndefined();
  });

  it.each([
    ["oblong", { ...SCORES_BY_SHAPE.oval, lengthWidthRatio: 1.49 }],
    ["oval", { ...SCORES_BY_SHAPE.oblong, lengthWidthRatio: 1.5 }],
    ["round", { ...SCORES_BY_SHAPE.square, jawAngleDeg: 129 }],
    ["triangle", { ...SCORES_BY_SHAPE.square, jawCheekRatio: 1 }],
  ])("returns %s from across the adjacent threshold", (expectedShape, scores) => {
    expect(findNearestAlternativeShape(scores)).toBe(expectedShape);
  });

  it("ignores a near threshold that does not decide the shape", () => {
    const scores = { ...SCORES_BY_SHAPE.oblong, jawAngleDeg: 130, jawCheekRatio: 1 };

    expect(findNearestAlternativeShape(scores)).toBeUndefined();
  });

  it("prefers the nearer of two thresholds", () => {
    const scores = { ...SCORES_BY_SHAPE.oval, lengthWidthRatio: 1.46, jawCheekRatio: 1 };

    expect(findNearestAlternativeShape(scores)).toBe("triangle");
  });
});
