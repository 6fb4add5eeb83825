import { FACE_SHAPES } from "@facewise/face";
import { SHAPE_INFO } from "../shape-info";

describe.each(FACE_SHAPES)("SHAPE_INFO.%s", (shape) => {
  const { summary, explanation } = SHAPE_INFO[shape];

  it("has a summary of at most 50 characters", () => {
    expect(summary.length).toBeLessThanOrEqual(50);
  });

  it("has an explanation of at most 230 characters", () => {
    expect(explanation.length).toBeLessThanOrEqual(230);
  });

  it("has an explanation of two or three sentences", () => {
    expect(explanation).toMatch(/^([^.]+\.){2,3}$/);
  });
});
