import { describe, expect, it } from "vitest";
import { SCORES_BY_SHAPE } from "../../../test";
import { classifyShape } from "../classify-shape";

describe("classifyShape", () => {
  it.each([
    // shape, metric, last matching value, first other value, shape at that value
    ["oblong", "lengthWidthRatio", 1.5, 1.49, "oval"],
    ["triangle", "jawCheekRatio", 1.01, 1, "oval"],
    ["triangle", "foreheadCheekRatio", 1.07, 1.08, "oval"],
    ["heart", "foreheadCheekRatio", 0.95, 0.94, "oval"],
    ["heart", "jawCheekRatio", 0.74, 0.75, "oval"],
    ["diamond", "foreheadCheekRatio", 0.84, 0.85, "oval"],
    ["diamond", "jawCheekRatio", 0.79, 0.8, "oval"],
    ["square", "lengthWidthRatio", 1.24, 1.25, "oval"],
    ["square", "jawCheekRatio", 0.9, 0.89, "oval"],
    ["square", "jawAngleDeg", 129, 130, "round"],
    ["round", "lengthWidthRatio", 1.24, 1.25, "oval"],
    ["round", "jawAngleDeg", 130, 129, "oval"],
  ])(
    "gives %s for %s %d but not for %d",
    (shape, metric, matchingValue, otherValue, otherShape) => {
      const scores = SCORES_BY_SHAPE[shape];

      expect(classifyShape({ ...scores, [metric]: matchingValue }).shape).toBe(shape);
      expect(classifyShape({ ...scores, [metric]: otherValue }).shape).toBe(otherShape);
    },
  );

  it.each([
    ["oblong", "triangle", { ...SCORES_BY_SHAPE.triangle, lengthWidthRatio: 1.6 }],
    ["oblong", "heart", { ...SCORES_BY_SHAPE.heart, lengthWidthRatio: 1.6 }],
    ["triangle", "square", { ...SCORES_BY_SHAPE.square, jawCheekRatio: 1.05 }],
    ["heart", "round", { ...SCORES_BY_SHAPE.heart, lengthWidthRatio: 1.1 }],
    ["diamond", "round", { ...SCORES_BY_SHAPE.diamond, lengthWidthRatio: 1.1 }],
  ])("evaluates %s before %s", (expectedShape, _laterShape, scores) => {
    expect(classifyShape(scores).shape).toBe(expectedShape);
  });

  it("compares scores at display precision", () => {
    const scores = { ...SCORES_BY_SHAPE.oval, lengthWidthRatio: 1.496 };

    expect(classifyShape(scores).shape).toBe("oblong");
  });

  it("marks the rules after the match as not checked", () => {
    const { ruleResults } = classifyShape(SCORES_BY_SHAPE.heart);

    expect(ruleResults.map(({ shape, status }) => [shape, status])).toEqual([
      ["oblong", "not_matched"],
      ["triangle", "not_matched"],
      ["heart", "matched"],
      ["diamond", "not_checked"],
      ["square", "not_checked"],
      ["round", "not_checked"],
      ["oval", "not_checked"],
    ]);
  });

  it("reports each condition of a rule that did not match", () => {
    const { ruleResults } = classifyShape(SCORES_BY_SHAPE.round);

    const squareResult = ruleResults.find(({ shape }) => shape === "square");
    expect(squareResult.conditions.map(({ isMet }) => isMet)).toEqual([true, false, false]);
  });
});
